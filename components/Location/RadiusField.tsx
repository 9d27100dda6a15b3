import type { ReactElement } from 'react';
import { NumberField } from '@/components/Input/NumberField';
import type { TextFieldProps } from '@/components/Input/TextField';
import type { UnitSystem } from '@/domain/records/org';

/** Holds the text as typed. The form parses it with `parseRadius` in the same `units`. */
export function RadiusField({
  units,
  ...props
}: TextFieldProps & { readonly units: UnitSystem }): ReactElement {
  return <NumberField {...props} unit={units === 'metric' ? 'm' : 'ft'} />;
}
