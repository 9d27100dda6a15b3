import { expect, it } from 'vitest';
import { getSignalQuality } from '@/domain/assets/signal-quality';

it.each([
  [-45, 'strong'],
  [-67, 'good'],
  [-68, 'weak'],
  [-80, 'unreliable'],
  [-90, 'unusable'],
])('rates %i dBm as %s', (signalDbm, quality) => {
  expect(getSignalQuality(signalDbm)).toBe(quality);
});
