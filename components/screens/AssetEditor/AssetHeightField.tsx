import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MeasureHeightButton } from '@/components/Capture/MeasureHeightButton';
import { Controlled } from '@/components/Input/Controlled';
import { LengthField } from '@/components/Input/LengthField';
import type { AssetFormValues, HeightField } from '@/domain/assets/asset-form';
import type { HeightMethod } from '@/domain/records/fields';
import { formatLength } from '@/domain/units/length';
import { useUnits } from '@/hooks/useUnits';

export function AssetHeightField({ name }: { readonly name: HeightField }): ReactElement {
  const { t } = useTranslation(['assets', 'labels']);
  const units = useUnits();
  const { control } = useFormContext<AssetFormValues>();
  const { field: measuredFields } = useController({ control, name: 'measuredFields' });
  const label = t(`field.${name}`);

  function setMethod(method: HeightMethod): void {
    const otherFields = measuredFields.value.filter((field) => field !== name);
    measuredFields.onChange(method === 'ar' ? [...otherFields, name] : otherFields);
  }

  return (
    <Controlled control={control} name={name}>
      {(input) => (
        <LengthField
          {...input}
          label={label}
          hint={measuredFields.value.includes(name) ? t('labels:heightMethod.ar') : null}
          onChange={(text) => {
            setMethod('manual');
            input.onChange(text);
          }}
          trailing={
            <MeasureHeightButton
              label={label}
              onMeasure={({ heightM, method }) => {
                setMethod(method);
                input.onChange(formatLength(heightM, units));
              }}
            />
          }
        />
      )}
    </Controlled>
  );
}
