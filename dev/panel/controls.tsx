import type { ReactElement } from 'react';
import type { DeviceState } from '@/dev/stand-ins/device-state';
import { getDeviceState, setDeviceState, useDeviceStore } from '@/dev/stand-ins/device-store';

type StateKey<Value> = {
  [Key in keyof DeviceState]: DeviceState[Key] extends Value ? Key : never;
}[keyof DeviceState];

type StateControlProps<Value> = { readonly label: string; readonly stateKey: StateKey<Value> };

type SelectControlProps<Option> = {
  readonly label: string;
  readonly options: readonly Option[];
  readonly value: Option;
  readonly onChange: (value: Option) => void;
};

export function CheckboxControl({ label, stateKey }: StateControlProps<boolean>): ReactElement {
  const isChecked = useDeviceStore((state) => state[stateKey]);
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={({ target }) => setDeviceState({ [stateKey]: target.checked })}
      />
    </label>
  );
}

export function NumberControl({ label, stateKey }: StateControlProps<number | null>): ReactElement {
  return (
    <label>
      {label}
      <input
        type="number"
        step="any"
        defaultValue={getDeviceState()[stateKey] ?? ''}
        onChange={({ target: { valueAsNumber } }) => {
          if (Number.isFinite(valueAsNumber)) setDeviceState({ [stateKey]: valueAsNumber });
        }}
      />
    </label>
  );
}

export function SelectControl<Option extends string>({
  label,
  options,
  value,
  onChange,
}: SelectControlProps<Option>): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={({ target }) => onChange(target.value as Option)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
