import { describe, expect, it } from 'vitest';
import { listCbrsWarnings } from '@/domain/cbrs/warnings';
import { CBRS_TEMPLATE, HMNO_TEMPLATE } from '@/domain/forms/built-in/templates';

const OUTDOOR_A = { cbsdCategory: 'A', indoorDeployment: false };

function listCodes(values, template = CBRS_TEMPLATE) {
  return listCbrsWarnings(template, { values, repeatCounts: {} }).map(({ code }) => code);
}

describe('listCbrsWarnings', () => {
  it.each([
    ['category_b_indoors', { cbsdCategory: 'B', indoorDeployment: true }],
    ['category_a_height', { ...OUTDOOR_A, antennaHeight: 6.1 }],
    ['eirp_above_ceiling', { cbsdCategory: 'A', eirpCapability: 31 }],
    ['vertical_accuracy', { verticalAccuracy: 3.1 }],
  ])('warns of %s', (code, values) => {
    expect(listCodes(values)).toEqual([code]);
  });

  it.each([
    ['an empty form', {}],
    ['values at the limits', { ...OUTDOOR_A, antennaHeight: 6, eirpCapability: 30 }],
    ['a high indoor radio', { cbsdCategory: 'A', indoorDeployment: true, antennaHeight: 40 }],
    ['Category B at full power', { cbsdCategory: 'B', antennaHeight: 40, eirpCapability: 47 }],
    ['unparsed text in a draft', { ...OUTDOOR_A, antennaHeight: '12.' }],
    [
      'a low antenna measured from sea level',
      { ...OUTDOOR_A, antennaHeight: 104, heightType: 'AMSL', groundElevation: 100 },
    ],
  ])('has no warning for %s', (_, values) => {
    expect(listCodes(values)).toEqual([]);
  });

  it('treats a strand mount as outdoors, whatever its hidden answer says', () => {
    const values = { mountType: 'strand', indoorDeployment: true, cbsdCategory: 'A' };
    expect(listCodes({ ...values, antennaHeight: 7 }, HMNO_TEMPLATE)).toEqual([
      'category_a_height',
    ]);
  });

  it('warns beside the sector that repeats a serial', () => {
    const values = { cbsdSerialNumber: 'R-1', sectorSerialNumber__2: 'R-2' };
    expect(listCbrsWarnings(CBRS_TEMPLATE, { values, repeatCounts: { antenna: 3 } })).toEqual([
      { code: 'shared_serial', field: 'sectorSerialNumber__3', params: { sector: 3, other: 1 } },
    ]);
  });
});
