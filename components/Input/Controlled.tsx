import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';

type ControlledInputProps<Value> = {
  readonly ref: RefCallBack;
  readonly value: Value;
  readonly error: string | undefined;
  readonly onChange: (value: Value) => void;
  readonly onBlur: () => void;
};

type ControlledProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> = {
  readonly control: Control<Values, unknown, Output>;
  readonly name: Name;
  readonly children: (input: ControlledInputProps<FieldPathValue<Values, Name>>) => ReactElement;
};

/** Connects one of the kit's fields to a form: `{(input) => <TextField {...input} label=… />}`. */
export function Controlled<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  children,
}: ControlledProps<Values, Name, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return children({ ref, value, onChange, onBlur, error: fieldState.error?.message });
}
