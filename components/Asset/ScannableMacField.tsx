import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScanButton } from '@/components/Capture/ScanButton';
import { Controlled } from '@/components/Input/Controlled';
import { MacField } from '@/components/Input/MacField';
import { useApplyLabel } from '@/hooks/assets/useApplyLabel';

export function ScannableMacField({ isRequired }: { readonly isRequired?: boolean }): ReactElement {
  const { t } = useTranslation('assets');
  const { control } = useFormContext<{ mac: string }>();
  const applyLabel = useApplyLabel();
  return (
    <Controlled control={control} name="mac">
      {(input) => (
        <MacField
          {...input}
          isRequired={isRequired}
          label={t('field.mac')}
          trailing={<ScanButton label={t('field.mac')} target="mac" onScan={applyLabel} />}
        />
      )}
    </Controlled>
  );
}
