import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/Card/RowGroup';
import { ValueRow } from '@/components/Card/ValueRow';
import { Banner } from '@/components/Status/Banner';
import { formatPoint, getDistanceM, type Point } from '@/domain/geo/point';
import { formatDistance } from '@/domain/units/length';
import { useUnits } from '@/hooks/useUnits';

type FixDetailsProps = Point & {
  readonly accuracyM: number | null;
  readonly isMocked: boolean;
  readonly plannedPoint: Point | null;
  /** Further rows. */
  readonly children?: ReactNode;
};

export function FixDetails({
  lat,
  lng,
  accuracyM,
  isMocked,
  plannedPoint,
  children,
}: FixDetailsProps): ReactElement {
  const { t } = useTranslation('location');
  const units = useUnits();
  return (
    <>
      <RowGroup>
        <ValueRow isMono label={t('position')} value={formatPoint({ lat, lng })} />
        {accuracyM !== null && (
          <ValueRow
            label={t('accuracy')}
            value={`±${formatDistance(Math.ceil(accuracyM), units)}`}
          />
        )}
        {plannedPoint && (
          <ValueRow
            label={t('distanceFromPlanned')}
            value={formatDistance(getDistanceM({ lat, lng }, plannedPoint), units)}
          />
        )}
        {children}
      </RowGroup>
      {isMocked && (
        <Banner tone="warning" title={t('mocked.title')} message={t('mocked.message')} />
      )}
    </>
  );
}
