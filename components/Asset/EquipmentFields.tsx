import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CatalogField } from '@/components/Asset/CatalogField';
import { SerialField, type SerialFieldProps } from '@/components/Asset/SerialField';
import { ChoiceField } from '@/components/Input/ChoiceField';
import { Controlled } from '@/components/Input/Controlled';
import type { EquipmentValues } from '@/domain/assets/equipment-form';
import type { AssetType } from '@/domain/records/asset';

type EquipmentFieldsProps = SerialFieldProps & { readonly types: readonly AssetType[] };

/** Needs a `FormProvider` whose values include `EquipmentValues`. */
export function EquipmentFields({ types, ...serialProps }: EquipmentFieldsProps): ReactElement {
  const { t } = useTranslation(['assets', 'labels']);
  const { control } = useFormContext<EquipmentValues>();
  return (
    <>
      <SerialField {...serialProps} />
      <Controlled control={control} name="type">
        {(input) => (
          <ChoiceField
            {...input}
            isRequired
            label={t('field.type')}
            options={types.map((value) => ({ value, label: t(`labels:assetType.${value}`) }))}
          />
        )}
      </Controlled>
      <CatalogField name="make" types={types} />
      <CatalogField name="model" types={types} />
    </>
  );
}
