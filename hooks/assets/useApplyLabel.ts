import { useFormContext } from 'react-hook-form';
import type { ScannedLabel } from '@/domain/labels/label';

const LABEL_FIELDS = ['serial', 'mac', 'model', 'ssid'] as const;

/** Returns a function that fills every field of the surrounding form for which a label has a value. */
export function useApplyLabel(): (label: ScannedLabel) => void {
  const { getValues, setValue } = useFormContext();
  return (label) => {
    const fields = LABEL_FIELDS.filter((field) => label[field] && field in getValues());
    for (const field of fields) {
      setValue(field, label[field], { shouldDirty: true, shouldValidate: true });
    }
    if (fields.includes('serial')) {
      setValue('barcode', label.barcode ?? null);
    }
  };
}
