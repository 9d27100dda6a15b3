import { afterEach, expect, it, vi } from 'vitest';
import { toCalendarDate } from '@/utils/to-calendar-date';

afterEach(() => vi.unstubAllEnvs());

it('gives the local day when it is already the next day in UTC', () => {
  vi.stubEnv('TZ', 'America/Denver');
  expect(toCalendarDate(new Date('2027-03-02T03:00:00Z'))).toBe('2027-03-01');
});
