import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card/Card';
import { Section } from '@/components/Card/Section';
import { ChoiceField } from '@/components/Input/ChoiceField';
import { Controlled } from '@/components/Input/Controlled';
import { ConditionField } from '@/components/screens/Templates/ConditionField';
import { listConditionSources } from '@/domain/forms/editing/field-dependencies';
import type { FieldOutput, FieldValues } from '@/domain/forms/editing/field-form';
import type { FormDefinition } from '@/domain/forms/layout';

type FieldRulesProps = {
  readonly control: Control<FieldValues, unknown, FieldOutput>;
  readonly form: FormDefinition;
  readonly fieldKey: string;
};

/** The part of the field editor that says where and when the field is asked. */
export function FieldRules({ control, form, fieldKey }: FieldRulesProps): ReactElement {
  const { t } = useTranslation('templates');
  const [sectionKey, isRequired] = useWatch({ control, name: ['section', 'required'] });
  const sources = listConditionSources(form, sectionKey || undefined, fieldKey);
  const sectionOptions = form.sections.map(({ key, title }) => ({ value: key, label: title }));
  return (
    <Section title={t('field.rules')}>
      <Card>
        <Controlled control={control} name="showWhen">
          {(input) => (
            <ConditionField
              {...input}
              label={t('condition.show')}
              noneLabel={t('condition.always')}
              sources={sources}
            />
          )}
        </Controlled>
        {!isRequired && (
          <Controlled control={control} name="requiredWhen">
            {(input) => (
              <ConditionField
                {...input}
                label={t('condition.require')}
                noneLabel={t('condition.never')}
                sources={sources}
              />
            )}
          </Controlled>
        )}
        <Controlled control={control} name="section">
          {(input) => (
            <ChoiceField {...input} label={t('field.section')} options={sectionOptions} />
          )}
        </Controlled>
      </Card>
    </Section>
  );
}
