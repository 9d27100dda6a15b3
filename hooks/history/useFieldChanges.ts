import { useTranslation } from 'react-i18next';
import { formatAnswer, localizeTemplate } from '@/domain/forms/format-answer';
import { getAnswerKey } from '@/domain/forms/layout';
import { MAX_REPEAT_COUNT, type FormTemplate } from '@/domain/records/form-template';
import type { HistoryEntry } from '@/domain/records/history';
import type { Answers } from '@/domain/records/survey-response';
import type { Payload } from '@/domain/sync/protocol';
import { useFieldValueFormat } from '@/hooks/history/useFieldValueFormat';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useUnits } from '@/hooks/useUnits';
import { loadHistoryReferences } from '@/services/queries/history';

/** A review shows these on its map. */
const SUBMIT_POSITION_FIELDS = ['lat', 'lng'];

type FieldChange = {
  readonly key: string;
  readonly label: string;
  readonly previousText: string;
  readonly text: string;
};

/** The changes of a history entry in words. Fields with no label are bookkeeping, and left out. */
export function useFieldChanges(entry: HistoryEntry): FieldChange[] {
  const { t, i18n } = useTranslation(['history', 'labels']);
  const units = useUnits();
  const formatValue = useFieldValueFormat(entry.entity);
  const { data: references } = useLocalQuery({
    key: ['historyReferences', entry.id],
    entities: ['site', 'user', 'candidate', 'asset'],
    query: (db) => loadHistoryReferences(db, entry),
  });

  function buildChange(
    key: string,
    label: string,
    format: (values: Payload) => string | null,
  ): FieldChange {
    return {
      key,
      label,
      previousText: format(entry.previousValues) || t('noValue'),
      text: format(entry.values) || t('noValue'),
    };
  }

  function formatField(field: string, value: unknown): string | null {
    if (value === null || value === undefined) {
      return null;
    }
    if (!field.endsWith('Id')) {
      return formatValue(field, value);
    }
    // A primary candidate is the only referenced record without a name.
    const name = references?.names[String(value)];
    return name === null ? t('labels:candidateKind.primary') : (name ?? null);
  }

  function listAnswerChanges(template: FormTemplate): FieldChange[] {
    const format = { units, booleanLabels: t('labels:boolean', { returnObjects: true }) };
    return localizeTemplate(template, i18n.language).fields.flatMap((field) =>
      Array.from({ length: MAX_REPEAT_COUNT }, (_, index) => {
        const key = getAnswerKey(field.key, index);
        const label = index === 0 ? field.label : `${field.label} ${index + 1}`;
        return buildChange(key, label, ({ values }) =>
          formatAnswer(field, (values as Answers | undefined)?.[key], format),
        );
      }),
    );
  }

  const fieldChanges = Object.entries(t('fields', { returnObjects: true }))
    .filter(([field]) => entry.entity !== 'job' || !SUBMIT_POSITION_FIELDS.includes(field))
    .map(([field, label]) =>
      buildChange(`record.${field}`, label, (values) => formatField(field, values[field])),
    );
  const answerChanges = references?.template ? listAnswerChanges(references.template) : [];
  return [...fieldChanges, ...answerChanges].filter(
    ({ previousText, text }) => previousText !== text,
  );
}
