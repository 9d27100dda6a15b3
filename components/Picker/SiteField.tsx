import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/Input/Field';
import { PickerField } from '@/components/Input/PickerField';
import { useRecord } from '@/hooks/useRecord';
import { SitePickerSheet } from '@/components/Picker/SitePickerSheet';

type SiteFieldProps = FieldProps & {
  readonly value: string | null;
  readonly onChange: (siteId: string) => void;
};

export function SiteField({ value, onChange, ...fieldProps }: SiteFieldProps): ReactElement {
  const { t } = useTranslation('sites');
  const site = useRecord('site', value).data;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PickerField
      {...fieldProps}
      placeholder={t('choose')}
      valueText={site ? `${site.code} · ${site.name}` : null}
      onPress={() => setIsOpen(true)}
    >
      {isOpen && (
        <SitePickerSheet onSelect={({ id }) => onChange(id)} onClose={() => setIsOpen(false)} />
      )}
    </PickerField>
  );
}
