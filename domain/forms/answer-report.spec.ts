import { expect, it } from 'vitest';
import { buildAnswerReport } from '@/domain/forms/answer-report';
import { CBRS_TEMPLATE } from '@/domain/forms/built-in/templates';

const EMPTY_VERSION = { values: {}, repeatCounts: {}, photos: [] };

function listRows(current: object, previous = current) {
  return buildAnswerReport(
    CBRS_TEMPLATE,
    { ...EMPTY_VERSION, ...current },
    { ...EMPTY_VERSION, ...previous },
  ).flatMap(({ rows }) => rows);
}

it('leaves out unanswered and hidden questions', () => {
  const values = { verdict: 'viable', verdictReason: 'Hidden', notes: ' ' };
  expect(listRows({ values })).toMatchObject([{ answerKey: 'verdict', change: null }]);
});

it('marks a changed answer with its previous value', () => {
  const rows = listRows({ values: { antennaGain: 18 } }, { values: { antennaGain: 16 } });
  expect(rows).toMatchObject([{ answer: 18, change: { previousAnswer: 16 } }]);
});

it('lists the answers of a removed sector', () => {
  const rows = listRows({}, { values: { antennaGain__2: 16 }, repeatCounts: { antenna: 2 } });
  expect(rows).toMatchObject([{ answerKey: 'antennaGain__2', answer: null }]);
});

it('does not mark a copied photo as a change', () => {
  const photos = [{ fieldKey: 'mountPhoto', fileId: 'file' }];
  const rows = listRows(
    { values: { mountPhoto: ['copy'] }, photos },
    { values: { mountPhoto: ['original'] }, photos },
  );
  expect(rows).toMatchObject([{ answerKey: 'mountPhoto', change: null }]);
});
