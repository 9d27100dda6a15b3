import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Input/Chip';
import { Field, type FieldProps } from '@/components/Input/Field';
import { SPACING } from '@/constants/theme';
import { getColumnCount } from '@/utils/get-column-count';

/** Just under 100, so that rounding cannot wrap the last cell of a row. */
const ROW_WIDTH_PERCENT = 99.9;

type ChoiceFieldProps<Value> = FieldProps & {
  readonly options: readonly { readonly value: Value; readonly label: string }[];
  readonly value: Value | null;
  readonly onChange: (value: Value) => void;
  /** Called instead of `onChange` when the chosen option is pressed again. */
  readonly onClear?: () => void;
};

/** One choice among a few, all in view: one tap, with no menu to open in gloves. */
export function ChoiceField<Value extends string | number | boolean>({
  options,
  value,
  onChange,
  onClear,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactElement {
  const columnCount = getColumnCount(options.map(({ label }) => label));
  // A minimum, so that a long label or large text widens its cell instead of breaking a word.
  const minWidth = `${ROW_WIDTH_PERCENT / columnCount}%` as const;
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.grid}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <View key={String(option.value)} style={[styles.cell, { minWidth }]}>
              <Chip
                role="radio"
                label={option.label}
                isSelected={isSelected}
                onPress={isSelected && onClear ? onClear : () => onChange(option.value)}
              />
            </View>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { flexGrow: 1, maxWidth: '100%', padding: SPACING.xs },
});
