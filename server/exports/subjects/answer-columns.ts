import { isLengthField } from '@/domain/forms/format-answer';
import { getAnswerKey, getInstanceCount, listVisibleQuestions } from '@/domain/forms/layout';
import type { FormField, FormTemplate } from '@/domain/records/form-template';
import type { SurveyResponse } from '@/domain/records/survey-response';
import type { CellValue, ColumnDefinition } from '@/server/exports/export-table';

/** By the result of `getColumnId`. */
export type ExportedAnswers = ReadonlyMap<string, CellValue>;
type AnswerColumn = ColumnDefinition<{ readonly answers: ExportedAnswers }>;

function getUnit(field: FormField): string | undefined {
  return isLengthField(field) ? 'm' : field.unit;
}

/** Template versions share a column for a field, unless one of them changed its unit. */
function getColumnId(field: FormField, answerKey: string): string {
  const unit = getUnit(field);
  return unit ? `${answerKey} ${unit}` : answerKey;
}

/** The answers to the questions that were asked. A photo field gives its photo count. */
export function readAnswers(template: FormTemplate, survey: SurveyResponse): ExportedAnswers {
  return new Map(
    listVisibleQuestions(template, survey).map(({ field, answerKey }) => {
      const answer = survey.values[answerKey] ?? null;
      return [getColumnId(field, answerKey), Array.isArray(answer) ? answer.length : answer];
    }),
  );
}

function claimUniqueName(name: string, separator: string, usedNames: Set<string>): string {
  let uniqueName = name;
  for (let number = 2; usedNames.has(uniqueName); number += 1) {
    uniqueName = `${name}${separator}${number}`;
  }
  usedNames.add(uniqueName);
  return uniqueName;
}

/** A column for each field of `templates`, and of each instance of a repeating section. */
export function listAnswerColumns(
  templates: readonly FormTemplate[],
  repeatCounts: SurveyResponse['repeatCounts'],
  otherColumns: readonly ColumnDefinition<never>[],
): AnswerColumn[] {
  const usedKeys = new Set(otherColumns.map(([key]) => key));
  const usedHeaders = new Set(otherColumns.map(([, header]) => header));
  const columns = new Map<string, AnswerColumn>();

  function addColumn(
    field: FormField,
    instanceIndex: number,
    repeatLabel: string | undefined,
  ): void {
    const answerKey = getAnswerKey(field.key, instanceIndex);
    const columnId = getColumnId(field, answerKey);
    if (columns.has(columnId)) {
      return;
    }
    const unit = getUnit(field);
    const prefix = repeatLabel ? `${repeatLabel} ${instanceIndex + 1}: ` : '';
    columns.set(columnId, [
      claimUniqueName(answerKey, '_', usedKeys),
      claimUniqueName(`${prefix}${field.label}${unit ? ` (${unit})` : ''}`, ' ', usedHeaders),
      ({ answers }) => answers.get(columnId),
    ]);
  }

  for (const { sections, fields } of templates) {
    for (const section of [null, ...sections]) {
      const sectionFields = fields.filter((field) => field.section === section?.key);
      for (
        let index = 0;
        index < getInstanceCount(section, { values: {}, repeatCounts });
        index += 1
      ) {
        sectionFields.forEach((field) => addColumn(field, index, section?.repeatLabel));
      }
    }
  }
  return [...columns.values()];
}
