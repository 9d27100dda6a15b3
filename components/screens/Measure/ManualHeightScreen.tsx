import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Controlled } from '@/components/Input/Controlled';
import { LengthField } from '@/components/Input/LengthField';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import type { HeaderProps } from '@/components/Menu/StackHeader';
import { PermissionBlocked } from '@/components/Permission/PermissionBlocked';
import { Banner } from '@/components/Status/Banner';
import { heightSchema } from '@/domain/records/fields';
import { fromTypedText } from '@/domain/typed-text';
import { parseLength } from '@/domain/units/length';
import type { ArAvailability } from '@/hooks/capture/useArAvailability';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useUnits } from '@/hooks/useUnits';

type ManualHeightScreenProps = HeaderProps & {
  readonly availability: ArAvailability;
  readonly onAccept: (heightM: number) => void;
};

export function ManualHeightScreen({
  availability,
  onAccept,
  ...header
}: ManualHeightScreenProps): ReactElement {
  const { t } = useTranslation('capture');
  const units = useUnits();
  const { control, submitForm } = useEditorForm({
    schema: z.object({ heightM: fromTypedText(heightSchema, (text) => parseLength(text, units)) }),
    defaultValues: { heightM: '' },
  });
  const acceptHeight = (): Promise<boolean> => submitForm(async ({ heightM }) => onAccept(heightM));
  return (
    <ScrollScreen
      {...header}
      footer={<Button label={t('measure.accept')} onPress={acceptHeight} />}
    >
      {availability === 'unsupported' && (
        <Banner
          tone="info"
          title={t('measure.unsupported.title')}
          message={t('measure.unsupported.message')}
        />
      )}
      {availability === 'cameraDenied' && <PermissionBlocked permission="camera" />}
      {availability === 'motionDenied' && <PermissionBlocked permission="motion" />}
      <Card>
        <Controlled control={control} name="heightM">
          {(input) => (
            <LengthField
              {...input}
              isRequired
              autoFocus={availability === 'available' || availability === 'unsupported'}
              label={t('measure.height')}
              hint={input.value === '' ? t('measure.examples') : null}
              onSubmitEditing={acceptHeight}
            />
          )}
        </Controlled>
      </Card>
    </ScrollScreen>
  );
}
