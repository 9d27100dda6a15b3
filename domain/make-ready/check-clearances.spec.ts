import { describe, expect, it } from 'vitest';
import { HMNO_TEMPLATE } from '@/domain/forms/built-in/templates';
import { listShortfalls } from '@/domain/make-ready/check-clearances';
import { CLEARANCE_KEYS, formatClearance } from '@/domain/make-ready/clearances';
import type { Answers } from '@/domain/records/survey-response';

const toMetres = (inches: number) => inches * 0.0254;
const CABLE_M = toMetres(240);
const BONDED_NEUTRAL = { lowestPowerKind: 'neutral', isBonded: true };

function checkAnswers(answers: Answers, overrides = {}) {
  const values = { mountType: 'strand', ...answers };
  return listShortfalls(HMNO_TEMPLATE, { values, repeatCounts: {} }, overrides);
}

function buildGroundCase(key: string, feet: number) {
  const buildAnswers = (inches: number) => ({
    surfaceCrossed: key,
    midSpanHeight: toMetres(inches),
  });
  return { key, minimumIn: feet * 12, buildAnswers };
}

function buildSeparationCase(key: string, minimumIn: number, field: string, answers = {}) {
  const cable = { attachmentHeight: CABLE_M, midSpanHeight: CABLE_M, ...answers };
  const buildAnswers = (inches: number) => ({ ...cable, [field]: CABLE_M + toMetres(inches) });
  return { key, minimumIn, buildAnswers };
}

const CASES = [
  buildGroundCase('road', 15.5),
  buildGroundCase('rural_roadside', 13.5),
  buildGroundCase('home_driveway', 11.5),
  buildGroundCase('pedestrian', 9.5),
  buildGroundCase('railway', 23.5),
  buildGroundCase('water', 14),
  buildGroundCase('texas_highway', 18),
  buildSeparationCase('power_at_pole', 40, 'powerHeightAtPole'),
  buildSeparationCase('neutral_at_pole', 30, 'powerHeightAtPole', BONDED_NEUTRAL),
  buildSeparationCase('power_mid_span', 30, 'powerHeightMidSpan'),
  buildSeparationCase('neutral_mid_span', 12, 'powerHeightMidSpan', BONDED_NEUTRAL),
  buildSeparationCase('cable_at_pole', 12, 'neighborCableHeightAtPole'),
  buildSeparationCase('cable_mid_span', 4, 'neighborCableHeightMidSpan'),
  buildSeparationCase('drip_loop', 12, 'dripLoopHeight'),
  buildSeparationCase('covered_drip_loop', 3, 'dripLoopHeight', { isDripLoopCovered: true }),
  buildSeparationCase('light_bracket', 4, 'lightBracketHeight'),
];

it('has a case for each clearance', () => {
  expect(CASES.map(({ key }) => key)).toEqual(CLEARANCE_KEYS);
});

describe.each(CASES)('$key', ({ key, minimumIn, buildAnswers }) => {
  it('passes at exactly the minimum', () => {
    expect(checkAnswers(buildAnswers(minimumIn))).toEqual([]);
  });

  it('reports a measurement that is one inch short', () => {
    expect(checkAnswers(buildAnswers(minimumIn - 1))).toMatchObject([{ key, shortByM: 0.0254 }]);
  });
});

it('keeps the full clearance to a neutral if the strand is not bonded', () => {
  const answers = {
    ...BONDED_NEUTRAL,
    isBonded: false,
    attachmentHeight: 6,
    powerHeightAtPole: 6.9,
  };
  expect(checkAnswers(answers)).toMatchObject([{ key: 'power_at_pole' }]);
});

it('measures to power from the highest communication cable', () => {
  const answers = { attachmentHeight: 6, topCableHeightAtPole: 7, powerHeightAtPole: 7.5 };
  expect(checkAnswers(answers)).toMatchObject([{ measuredM: 0.5, field: 'topCableHeightAtPole' }]);
});

it('reports a cable that is above the power line', () => {
  const answers = { attachmentHeight: 9, powerHeightAtPole: 7 };
  expect(checkAnswers(answers)).toMatchObject([{ key: 'power_at_pole', measuredM: -2 }]);
});

it('accepts a neighboring cable that is far enough below', () => {
  expect(checkAnswers({ attachmentHeight: 6, neighborCableHeightAtPole: 5.5 })).toEqual([]);
});

it("uses the org's minimum", () => {
  const shortfalls = checkAnswers({ surfaceCrossed: 'road', midSpanHeight: 5 }, { road: 5.5 });
  expect(shortfalls).toMatchObject([{ requiredM: 5.5, shortByM: 0.5 }]);
});

it('ignores the answers of hidden sections', () => {
  const answers = { mountType: 'rooftop', surfaceCrossed: 'road', midSpanHeight: 1 };
  expect(checkAnswers(answers)).toEqual([]);
});

it.each([
  [1.016, 'imperial', '40 in'],
  [4.7244, 'imperial', '15 ft 6 in'],
  [4.7244, 'metric', '4.724 m'],
] as const)('formats %d m in %s units as %s', (metres, units, expected) => {
  expect(formatClearance(metres, units)).toBe(expected);
});
