import { expect, it } from 'vitest';
import { SITE_POINT } from '@/test/support/push-items';
import { evaluateReading } from '@/domain/geo/gps-fix';

const NOW_MS = Date.parse('2027-03-01T12:00:00Z');
const HOUR_MS = 3_600_000;

function buildReading(fields: object = {}) {
  return {
    ...SITE_POINT,
    accuracyM: 5,
    isMocked: false,
    timestampMs: NOW_MS,
    receivedAtMs: NOW_MS,
    ...fields,
  };
}

it('accepts an accuracy of exactly 50 m', () => {
  expect(evaluateReading(buildReading({ accuracyM: 50 }), null)).toEqual({
    status: 'ready',
    fix: { ...SITE_POINT, accuracyM: 50, isMocked: false },
  });
});

it.each([50.1, null])('refuses an accuracy of %s', (accuracyM) => {
  expect(evaluateReading(buildReading({ accuracyM }), null)).toEqual({
    status: 'inaccurate',
    accuracyM,
  });
});

it('keeps the mocked flag', () => {
  expect(evaluateReading(buildReading({ isMocked: true }), null)).toMatchObject({
    fix: { isMocked: true },
  });
});

it('refuses a cached reading', () => {
  expect(evaluateReading(buildReading({ timestampMs: NOW_MS - HOUR_MS }), null).status).toBe(
    'cached',
  );
});

it('refuses a cached reading that is delivered again', () => {
  const first = buildReading({ timestampMs: NOW_MS - HOUR_MS });
  expect(evaluateReading({ ...first, receivedAtMs: NOW_MS + 1000 }, first).status).toBe('cached');
});

it('refuses cached readings that are delivered in one batch', () => {
  const first = buildReading({ timestampMs: NOW_MS - HOUR_MS });
  const second = buildReading({ timestampMs: first.timestampMs + 1000, receivedAtMs: NOW_MS + 5 });
  expect(evaluateReading(second, first).status).toBe('cached');
});

it.each([-72, 72])('accepts live readings when the phone clock is off by %d hours', (hours) => {
  const first = buildReading({ receivedAtMs: NOW_MS + hours * HOUR_MS });
  const second = buildReading({
    timestampMs: NOW_MS + 1000,
    receivedAtMs: first.receivedAtMs + 1080,
  });
  expect(evaluateReading(second, first).status).toBe('ready');
});
