import {
  getAnswerKey,
  listVisibleQuestions,
  type FormDefinition,
  type FormState,
} from '@/domain/forms/layout';
import type { Answer } from '@/domain/records/survey-response';

/** One sector's answers, by field key. A field outside the repeating section is shared by all. */
export type Sector = {
  /** Null when the form does not ask the field, or hides it. */
  getAnswerKey(fieldKey: string): string | null;
  getText(fieldKey: string): string | undefined;
  getNumber(fieldKey: string): number | undefined;
  readonly isIndoor: boolean | undefined;
  readonly serial: string | undefined;
};

const SECTOR_SECTION_KEY = 'antenna';

export function listSectors(form: FormDefinition, state: FormState): Sector[] {
  const visibleKeys = new Set(listVisibleQuestions(form, state).map(({ answerKey }) => answerKey));
  const hasIndoorField = form.fields.some(({ key }) => key === 'indoorDeployment');

  function buildSector(sectorIndex: number): Sector {
    function findAnswerKey(fieldKey: string): string | null {
      const answerKeys = [getAnswerKey(fieldKey, sectorIndex), fieldKey];
      return answerKeys.find((answerKey) => visibleKeys.has(answerKey)) ?? null;
    }

    function getAnswer(fieldKey: string): Answer | undefined {
      const answerKey = findAnswerKey(fieldKey);
      return answerKey === null ? undefined : state.values[answerKey];
    }

    function getText(fieldKey: string): string | undefined {
      const answer = getAnswer(fieldKey);
      return (typeof answer === 'string' && answer.trim()) || undefined;
    }

    function getNumber(fieldKey: string): number | undefined {
      const answer = getAnswer(fieldKey);
      return typeof answer === 'number' ? answer : undefined;
    }

    // The HMNO form hides the question for mounts that are always outdoors.
    const isIndoorHidden = hasIndoorField && findAnswerKey('indoorDeployment') === null;
    const indoorAnswer = isIndoorHidden ? false : getAnswer('indoorDeployment');
    return {
      getAnswerKey: findAnswerKey,
      getText,
      getNumber,
      isIndoor: typeof indoorAnswer === 'boolean' ? indoorAnswer : undefined,
      serial: getText('sectorSerialNumber') ?? getText('cbsdSerialNumber'),
    };
  }

  const sectorCount = state.repeatCounts[SECTOR_SECTION_KEY] ?? 1;
  return Array.from({ length: sectorCount }, (_, sectorIndex) => buildSector(sectorIndex));
}
