import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { Card } from '@/components/Card/Card';
import { Section } from '@/components/Card/Section';
import { Controlled } from '@/components/Input/Controlled';
import { parsePoint, type CoordinateTexts } from '@/domain/geo/parse-coordinate';
import type { Point } from '@/domain/geo/point';
import type { Site } from '@/domain/records/site';
import { toCoordinateTexts, type PlannedPointTexts } from '@/domain/sites/planned-point-form';
import { pointPickerRoute } from '@/hooks/map/pointPickerRoute';
import { requestPosition } from '@/store/position-request-store';
import { CoordinateField } from '@/components/Location/CoordinateField';

/** The `plannedLat` and `plannedLng` fields of the form in the enclosing `FormProvider`. */
export function PlannedPointFields({ site }: { readonly site: Site | null }): ReactElement {
  const { t } = useTranslation('location');
  const { control, getValues, setValue } = useFormContext<PlannedPointTexts>();

  function setTexts({ lat, lng }: CoordinateTexts): void {
    setValue('plannedLat', lat, { shouldDirty: true, shouldValidate: true });
    setValue('plannedLng', lng, { shouldDirty: true, shouldValidate: true });
  }

  function setPoint(point: Point | null): void {
    if (point) {
      setTexts(toCoordinateTexts(point));
    }
  }

  async function pickOnMap(): Promise<void> {
    const point = parsePoint({ lat: getValues('plannedLat'), lng: getValues('plannedLng') });
    setPoint(
      await pointPickerRoute.open({ initialPoint: point.isValid ? point.value : null, site }),
    );
  }

  return (
    <Section title={t('planned.title')} footnote={t('planned.footnote')}>
      <Card>
        <Controlled control={control} name="plannedLat">
          {(input) => <CoordinateField {...input} axis="lat" onPair={setTexts} />}
        </Controlled>
        <Controlled control={control} name="plannedLng">
          {(input) => <CoordinateField {...input} axis="lng" onPair={setTexts} />}
        </Controlled>
        <ButtonRow>
          <Button variant="secondary" label={t('planned.pickOnMap')} onPress={pickOnMap} />
          <Button
            variant="secondary"
            label={t('planned.useMyPosition')}
            onPress={async () => setPoint(await requestPosition({ needsConfirmation: true }))}
          />
        </ButtonRow>
      </Card>
    </Section>
  );
}
