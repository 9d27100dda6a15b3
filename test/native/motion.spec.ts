import '@/test/native/support/linked-modules';
import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';
import { nativeMotion } from '@/services/device/native/motion';
import { DENIED, UNDETERMINED } from '@/test/native/support/permission-responses';

const subscription = { remove: jest.fn() };
const addListener = jest.spyOn(DeviceMotion, 'addListener').mockReturnValue(subscription);

function readGravity(measurement: object) {
  const listener = jest.fn();
  nativeMotion.watchGravity(listener);
  const [emitMeasurement] = addListener.mock.lastCall;
  emitMeasurement(measurement);
  return listener.mock.lastCall?.[0];
}

it("subtracts the hand's acceleration from the total", () => {
  const gravity = readGravity({
    accelerationIncludingGravity: { x: 0.5, y: -8.75, z: -2 },
    acceleration: { x: 0.5, y: 1, z: -1 },
  });
  expect(gravity).toEqual([0, -9.75, -1]);
});

it.each(['acceleration', 'accelerationIncludingGravity'])(
  'skips a measurement that has only %s',
  (key) => {
    expect(readGravity({ [key]: { x: 0, y: 0, z: 0 } })).toBeUndefined();
  },
);

it('stops the sensor on unsubscribe', () => {
  const unsubscribe = nativeMotion.watchGravity(jest.fn());
  unsubscribe();
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

it('prompts on iOS, and never asks Android for activity recognition', async () => {
  jest.spyOn(DeviceMotion, 'getPermissionsAsync').mockResolvedValue(UNDETERMINED);
  const prompt = jest.spyOn(DeviceMotion, 'requestPermissionsAsync').mockResolvedValue(DENIED);
  const status = await nativeMotion.permission.request();
  expect({ status, promptCount: prompt.mock.calls.length }).toEqual(
    Platform.select({
      ios: { status: 'denied', promptCount: 1 },
      android: { status: 'granted', promptCount: 0 },
    }),
  );
});
