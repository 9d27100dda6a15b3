import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card/Card';
import { RowGroup } from '@/components/Card/RowGroup';
import { Section } from '@/components/Card/Section';
import { SwitchRow } from '@/components/Card/SwitchRow';
import { ChoiceField } from '@/components/Input/ChoiceField';
import { Controlled } from '@/components/Input/Controlled';
import { LengthField } from '@/components/Input/LengthField';
import { NumberField } from '@/components/Input/NumberField';
import { TextField } from '@/components/Input/TextField';
import { OptionsField } from '@/components/screens/Templates/OptionsField';
import { LIMIT_NAMES, type FieldOutput, type FieldValues } from '@/domain/forms/editing/field-form';
import { isNumericField } from '@/domain/forms/typed-answer';

const FORMATS = { text: ['multiline', 'mac'], number: ['length'] } as const;
const SENSORS = ['azimuth', 'downtilt'] as const;

type SettingsProps = { readonly control: Control<FieldValues, unknown, FieldOutput> };

function FormatChoice({
  control,
  kind,
}: SettingsProps & { readonly kind: keyof typeof FORMATS }): ReactElement {
  const { t } = useTranslation('templates');
  // The kind itself stands for having no format.
  const options = [kind, ...FORMATS[kind]].map((value) => ({ value, label: t(`format.${value}`) }));
  return (
    <Controlled control={control} name="format">
      {({ value: format, onChange }) => (
        <ChoiceField
          label={t('field.format')}
          options={options}
          value={options.find(({ value }) => value === format)?.value ?? kind}
          onChange={(choice) => onChange(choice === 'text' || choice === 'number' ? null : choice)}
        />
      )}
    </Controlled>
  );
}

function PlainNumberSettings({ control }: SettingsProps): ReactElement {
  const { t } = useTranslation('templates');
  return (
    <>
      <Card>
        <Controlled control={control} name="unit">
          {(input) => (
            <TextField
              {...input}
              label={t('field.unit')}
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
        </Controlled>
        <Controlled control={control} name="sensor">
          {(input) => (
            <ChoiceField
              {...input}
              label={t('field.sensor')}
              options={SENSORS.map((value) => ({ value, label: t(`sensor.${value}`) }))}
              onClear={() => input.onChange(null)}
            />
          )}
        </Controlled>
      </Card>
      <RowGroup>
        <Controlled control={control} name="integer">
          {(input) => <SwitchRow {...input} label={t('field.integer')} />}
        </Controlled>
      </RowGroup>
    </>
  );
}

/** The part of the field editor that depends on the field's kind. */
export function KindSettings({ control }: SettingsProps): ReactElement {
  const { t } = useTranslation('templates');
  const [kind, format] = useWatch({ control, name: ['kind', 'format'] });
  const isPlainNumber = kind === 'number' && format !== 'length';
  return (
    <>
      {kind === 'select' && (
        <Section title={t('options.title')}>
          <Controlled control={control} name="options">
            {(input) => <OptionsField {...input} />}
          </Controlled>
        </Section>
      )}
      {(kind === 'text' || kind === 'number') && (
        <Card>
          <FormatChoice control={control} kind={kind} />
        </Card>
      )}
      {isPlainNumber && <PlainNumberSettings control={control} />}
      {isNumericField({ kind }) && (
        <Section title={t('limits.title')} footnote={t('limits.footnote')}>
          <Card>
            {LIMIT_NAMES.map((name) => (
              <Controlled key={name} control={control} name={name}>
                {(input) =>
                  isPlainNumber ? (
                    <NumberField {...input} isSigned label={t(`limits.${name}`)} />
                  ) : (
                    <LengthField {...input} label={t(`limits.${name}`)} />
                  )
                }
              </Controlled>
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
