import { expect, it, vi } from 'vitest';
import { MAX_FIX_AGE_MS } from '@/domain/geo/gps-fix';
import { createLocationDevice } from '@/test/support/location-device';
import { FIX_TIMEOUT_MS, watchFix, type LocationDevice } from '@/services/location/watch-fix';

async function startWatch(device: LocationDevice) {
  const statuses: string[] = [];
  watchFix(device, ({ status }) => statuses.push(status));
  await vi.advanceTimersByTimeAsync(0);
  return statuses;
}

it.each([
  ['denied', { isGranted: false }],
  ['disabled', { isEnabled: false, isGranted: false }],
  ['approximate', { isApproximate: true }],
])('reports %s for the settings %o', async (expectedStatus, settings) => {
  const statuses = await startWatch(createLocationDevice(settings).device);
  expect(statuses).toEqual(['searching', expectedStatus]);
});

it('starts again when the user returns from the settings', async () => {
  const gps = createLocationDevice({ isApproximate: true });
  const statuses = await startWatch(gps.device);
  gps.settings.isApproximate = false;
  gps.returnToForeground();
  await gps.emitReading();
  expect(statuses.at(-1)).toBe('ready');
});

it('times out without a reading, and still takes a late one', async () => {
  const gps = createLocationDevice();
  const statuses = await startWatch(gps.device);
  await vi.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);
  await gps.emitReading();
  expect(statuses).toEqual(['searching', 'unavailable', 'ready']);
});

it('withdraws a fix when the readings stop', async () => {
  const gps = createLocationDevice();
  const statuses = await startWatch(gps.device);
  await gps.emitReading();
  await vi.advanceTimersByTimeAsync(MAX_FIX_AGE_MS);
  expect(statuses).toEqual(['searching', 'ready', 'searching']);
});

it('reports a watch that the platform refuses', async () => {
  const { device } = createLocationDevice();
  vi.spyOn(device.location, 'watchPosition').mockRejectedValue(new Error('Unsatisfied settings'));
  expect(await startWatch(device)).toEqual(['searching', 'unavailable']);
});

it('stops a watch that is unsubscribed while it starts', async () => {
  const gps = createLocationDevice();
  watchFix(gps.device, vi.fn())();
  await vi.advanceTimersByTimeAsync(0);
  expect(gps.getWatchCount()).toBe(0);
});
