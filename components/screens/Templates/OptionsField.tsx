import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { IconButton } from '@/components/Button/IconButton';
import { Card } from '@/components/Card/Card';
import { TextField } from '@/components/Input/TextField';
import type { FieldValues } from '@/domain/forms/editing/field-form';
import { MAX_IDENTIFIER_LENGTH } from '@/domain/limits';

type Options = FieldValues['options'];

type OptionsFieldProps = {
  readonly value: Options;
  readonly error?: string;
  readonly onChange: (options: Options) => void;
};

export function OptionsField({ value: options, error, onChange }: OptionsFieldProps): ReactElement {
  const { t } = useTranslation('templates');

  function renameOption(renamedIndex: number, label: string): void {
    onChange(
      options.map((option, index) => (index === renamedIndex ? { ...option, label } : option)),
    );
  }

  return (
    <Card>
      {options.map(({ label }, index) => (
        <TextField
          key={index}
          label={t('options.label', { number: index + 1 })}
          error={index === 0 ? error : null}
          maxLength={MAX_IDENTIFIER_LENGTH}
          value={label}
          onChange={(text) => renameOption(index, text)}
          trailing={
            <IconButton
              icon="close"
              label={t('options.remove', { number: index + 1 })}
              isDisabled={options.length === 1}
              onPress={() => onChange(options.filter((_, otherIndex) => otherIndex !== index))}
            />
          }
        />
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={t('options.add')}
        onPress={() => onChange([...options, { value: '', label: '' }])}
      />
    </Card>
  );
}
