import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Input/Chip';
import { Controlled } from '@/components/Input/Controlled';
import { TextField } from '@/components/Input/TextField';
import { SPACING } from '@/constants/theme';
import { suggestEntries, type CatalogEntry, type CatalogFieldName } from '@/domain/assets/catalog';
import type { EquipmentValues } from '@/domain/assets/equipment-form';
import type { AssetType } from '@/domain/records/asset';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listCatalog } from '@/services/queries/asset-search';

type CatalogFieldProps = { readonly name: CatalogFieldName; readonly types: readonly AssetType[] };

/** A make or model input, with suggestions from the org's assets of `types`. */
export function CatalogField({ name, types }: CatalogFieldProps): ReactElement {
  const { t } = useTranslation('assets');
  const { control, setValue } = useFormContext<EquipmentValues>();
  const [type, make, model] = useWatch({ control, name: ['type', 'make', 'model'] });
  const { data = [] } = useLocalQuery({
    key: ['assetCatalog'],
    entities: ['asset'],
    query: listCatalog,
  });
  const catalog = data.filter((entry) => types.includes(entry.type));
  const suggestions = suggestEntries(catalog, name, { make, model });

  function applyEntry(entry: CatalogEntry): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('make', entry.make, options);
    if (name === 'model' || entry.model === model) {
      setValue('model', entry.model, options);
      setValue('type', type ?? entry.type, options);
    }
  }

  return (
    <View style={styles.spaced}>
      <Controlled control={control} name={name}>
        {(input) => (
          <TextField
            {...input}
            isRequired
            label={t(`field.${name}`)}
            autoCapitalize={name === 'make' ? 'words' : 'characters'}
            autoCorrect={false}
          />
        )}
      </Controlled>
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.spaced}
        >
          {suggestions.map((entry) => (
            <Chip key={entry[name]} label={entry[name]} onPress={() => applyEntry(entry)} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ spaced: { gap: SPACING.sm } });
