import type { ReactElement } from 'react';
import { Chip } from '@/components/Input/Chip';
import { Field, type FieldProps } from '@/components/Input/Field';
import { WrapRow } from '@/components/Layout/WrapRow';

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
  return (
    <Field {...fieldProps}>
      <WrapRow role="radiogroup" aria-label={fieldProps.label}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Chip
              key={String(option.value)}
              role="radio"
              label={option.label}
              isSelected={isSelected}
              onPress={isSelected && onClear ? onClear : () => onChange(option.value)}
            />
          );
        })}
      </WrapRow>
    </Field>
  );
}
