import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/Card/LinkRow';
import { RowGroup } from '@/components/Card/RowGroup';
import { Chip } from '@/components/Input/Chip';
import { PickerField } from '@/components/Input/PickerField';
import { WrapRow } from '@/components/Layout/WrapRow';
import { Sheet } from '@/components/Overlay/Sheet';
import type { FieldCondition, FormField } from '@/domain/records/form-template';
import { useFieldChoices } from '@/hooks/survey/useFieldChoices';

type ConditionFieldProps = {
  readonly label: string;
  /** The text for having no condition, such as "Always". */
  readonly noneLabel: string;
  /** The fields that the condition may read. */
  readonly sources: readonly FormField[];
  readonly value: FieldCondition | null;
  readonly onChange: (condition: FieldCondition | null) => void;
};

export function ConditionField({
  label,
  noneLabel,
  sources,
  value: condition,
  onChange,
}: ConditionFieldProps): ReactElement {
  const { t } = useTranslation('templates');
  const listChoices = useFieldChoices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const source = sources.find(({ key }) => key === condition?.key);
  const choices = source ? listChoices(source) : [];
  const sourceText = source ? t('condition.when', { label: source.label }) : t('condition.invalid');

  function chooseSource(field: FormField | null): void {
    setIsSheetOpen(false);
    const firstChoice = field && listChoices(field)[0];
    onChange(field && firstChoice ? { key: field.key, anyOf: [firstChoice.value] } : null);
  }

  function toggleAnswer({ key, anyOf }: FieldCondition, toggled: string | boolean): void {
    const answers = choices
      .map(({ value }) => value)
      .filter((value) => (value === toggled ? !anyOf.includes(value) : anyOf.includes(value)));
    if (answers.length > 0) {
      onChange({ key, anyOf: answers });
    }
  }

  return (
    <PickerField
      label={label}
      valueText={condition ? sourceText : noneLabel}
      onPress={() => setIsSheetOpen(true)}
    >
      {condition && (
        <WrapRow>
          {choices.map((choice) => (
            <Chip
              key={String(choice.value)}
              role="checkbox"
              label={choice.label}
              isSelected={condition.anyOf.includes(choice.value)}
              onPress={() => toggleAnswer(condition, choice.value)}
            />
          ))}
        </WrapRow>
      )}
      {isSheetOpen && (
        <Sheet title={t('condition.title')} onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            <LinkRow
              variant="action"
              label={t('condition.none')}
              onPress={() => chooseSource(null)}
            />
            {sources.map((field) => (
              <LinkRow key={field.key} label={field.label} onPress={() => chooseSource(field)} />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </PickerField>
  );
}
