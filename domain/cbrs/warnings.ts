import { listSectors, type Sector } from '@/domain/cbrs/sectors';
import type { FormDefinition, FormState } from '@/domain/forms/layout';
import type { MessageParams } from '@/domain/interpolate-message';
import type englishMessages from '@/locales/en/cbrs.json';

/** The app shows it as `t('cbrs:warning.<code>', params)`. It never blocks a submission. */
export type CbrsWarning = {
  readonly code: keyof typeof englishMessages.warning;
  /** The answer key of the question to show it beside. */
  readonly field: string;
  readonly params?: MessageParams;
};

// 47 CFR 96.39, 96.41 and 96.43.
const MAX_EIRP_DBM: Readonly<Record<string, number>> = { A: 30, B: 47 };
const MAX_CATEGORY_A_HAAT_M = 6;
const MAX_VERTICAL_ACCURACY_M = 3;

function listRadioWarnings(radio: Sector): CbrsWarning[] {
  const warnings: CbrsWarning[] = [];
  const category = radio.getText('cbsdCategory') ?? '';
  const exceedsLimit = (fieldKey: string, limit: number): boolean =>
    (radio.getNumber(fieldKey) ?? limit) > limit;

  if (category === 'B' && radio.isIndoor) {
    warnings.push({ code: 'category_b_indoors', field: 'cbsdCategory' });
  }
  const groundM =
    radio.getText('heightType') === 'AMSL' ? (radio.getNumber('groundElevation') ?? 0) : 0;
  const isHigh = exceedsLimit('antennaHeight', groundM + MAX_CATEGORY_A_HAAT_M);
  if (category === 'A' && radio.isIndoor === false && isHigh) {
    warnings.push({ code: 'category_a_height', field: 'cbsdCategory' });
  }
  const max = MAX_EIRP_DBM[category];
  if (max !== undefined && exceedsLimit('eirpCapability', max)) {
    warnings.push({
      code: 'eirp_above_ceiling',
      field: 'eirpCapability',
      params: { category, max },
    });
  }
  if (exceedsLimit('verticalAccuracy', MAX_VERTICAL_ACCURACY_M)) {
    warnings.push({ code: 'vertical_accuracy', field: 'verticalAccuracy' });
  }
  return warnings;
}

function listSerialWarnings(sectors: readonly Sector[]): CbrsWarning[] {
  return sectors.flatMap((sector, index) => {
    const field = sector.getAnswerKey('sectorSerialNumber');
    const firstIndex = sectors.findIndex(({ serial }) => serial === sector.serial);
    return field && sector.serial && firstIndex < index
      ? [{ code: 'shared_serial', field, params: { sector: index + 1, other: firstIndex + 1 } }]
      : [];
  });
}

/** The answers that a SAS is likely to refuse. */
export function listCbrsWarnings(form: FormDefinition, state: FormState): CbrsWarning[] {
  const sectors = listSectors(form, state);
  const [firstSector] = sectors;
  return [...(firstSector ? listRadioWarnings(firstSector) : []), ...listSerialWarnings(sectors)];
}
