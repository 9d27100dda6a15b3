import * as Location from 'expo-location';
import { nativeLocation } from '@/services/device/native/location';
import { DENIED, GRANTED } from '@/test/native/support/permission-responses';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

const subscription = { remove: jest.fn() };

beforeEach(() => {
  subscription.remove.mockClear();
  Location.watchPositionAsync.mockResolvedValue(subscription);
  Location.watchHeadingAsync.mockResolvedValue(subscription);
});

describe('watchPosition', () => {
  async function readPosition(accuracy: number | null, fields = {}) {
    const listener = jest.fn();
    await nativeLocation.watchPosition(listener);
    const [, emitLocation] = Location.watchPositionAsync.mock.lastCall;
    emitLocation({
      coords: { latitude: 39.7, longitude: -105, accuracy },
      timestamp: 1_000,
      ...fields,
    });
    return listener.mock.lastCall[0];
  }

  it('asks for the highest accuracy, also while the phone stands still', async () => {
    await nativeLocation.watchPosition(jest.fn());
    const [options] = Location.watchPositionAsync.mock.lastCall;
    expect(options).toMatchObject({ accuracy: Location.Accuracy.Highest, distanceInterval: 0 });
  });

  it('reports a fix with the time of its measurement', async () => {
    expect(await readPosition(4)).toEqual({
      lat: 39.7,
      lng: -105,
      accuracyM: 4,
      timestampMs: 1_000,
      isMocked: false,
    });
  });

  it.each([null, 0, -1])('reports the accuracy %p as unknown', async (accuracy) => {
    expect((await readPosition(accuracy)).accuracyM).toBeNull();
  });

  it('flags a mocked fix', async () => {
    expect((await readPosition(4, { mocked: true })).isMocked).toBe(true);
  });

  it('rejects without the permission', async () => {
    Location.watchPositionAsync.mockRejectedValue(new Error('Not authorized'));
    await expect(nativeLocation.watchPosition(jest.fn())).rejects.toThrow('Not authorized');
  });
});

describe('watchHeading', () => {
  async function readHeading(trueHeading: number, accuracy: number) {
    const listener = jest.fn();
    await nativeLocation.watchHeading(listener);
    const [emitHeading] = Location.watchHeadingAsync.mock.lastCall;
    emitHeading({ trueHeading, magHeading: 8, accuracy });
    return listener.mock.lastCall[0];
  }

  it.each([
    [120, 120],
    [0, 0],
    [-6.5, 353.5],
  ])('reports the true heading %p as %p', async (trueHeading, expected) => {
    expect((await readHeading(trueHeading, 3)).trueHeadingDegrees).toBe(expected);
  });

  it('does not fall back to magnetic north', async () => {
    expect((await readHeading(-1, 3)).trueHeadingDegrees).toBeNull();
  });

  it.each([
    [3, 20],
    [1, 50],
    [0, null],
  ])('reports calibration level %i as %p degrees', async (level, expected) => {
    expect((await readHeading(120, level)).accuracyDegrees).toBe(expected);
  });
});

it.each(['watchPosition', 'watchHeading'])('stops %s on unsubscribe', async (method) => {
  const unsubscribe = await nativeLocation[method](jest.fn());
  unsubscribe();
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

it.each([
  [true, { ...GRANTED, android: { accuracy: 'coarse' } }],
  [true, { ...GRANTED, ios: { accuracy: 'reduced' } }],
  [false, { ...GRANTED, android: { accuracy: 'fine' } }],
  [false, { ...GRANTED, ios: { accuracy: 'full' } }],
  [false, { ...DENIED, ios: { accuracy: 'reduced' } }],
])('reports isApproximate as %p for %j', async (expected, response) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await nativeLocation.isApproximate()).toBe(expected);
});
