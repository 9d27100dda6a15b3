import { expect, it, onTestFinished, vi } from 'vitest';
import { offsetPoint } from '@/domain/geo/point';
import { createLocationDevice } from '@/test/support/location-device';
import { POINT_400_M_AWAY, SITE_POINT } from '@/test/support/push-items';
import {
  MAX_RECENT_POSITION_AGE_MS,
  recentPositionStore,
  trackRecentPosition,
} from '@/services/location/recent-position';

const getFix = () => recentPositionStore.getState().fix;

async function trackFromSite() {
  const gps = createLocationDevice();
  onTestFinished(trackRecentPosition(gps.device));
  await gps.emitReading();
  return gps;
}

it('follows a move', async () => {
  await (await trackFromSite()).emitReading(POINT_400_M_AWAY);
  expect(getFix()).toMatchObject(POINT_400_M_AWAY);
});

it('ignores jitter', async () => {
  await (await trackFromSite()).emitReading(offsetPoint(SITE_POINT, 1, 1));
  expect(getFix()).toMatchObject(SITE_POINT);
});

it('expires a position that is not renewed', async () => {
  await trackFromSite();
  await vi.advanceTimersByTimeAsync(MAX_RECENT_POSITION_AGE_MS);
  expect(getFix()).toBeNull();
});

it('expires a position that aged while timers were suspended', async () => {
  const gps = await trackFromSite();
  vi.setSystemTime(Date.now() + MAX_RECENT_POSITION_AGE_MS + 1);
  gps.returnToForeground();
  expect(getFix()).toBeNull();
});

it('shares one watch, which stops with the last subscriber', async () => {
  const gps = createLocationDevice();
  const untrackFirst = trackRecentPosition(gps.device);
  const untrackSecond = trackRecentPosition(gps.device);
  await gps.emitReading();
  untrackFirst();
  expect(gps.getWatchCount()).toBe(1);
  untrackSecond();
  expect(gps.getWatchCount()).toBe(0);
});
