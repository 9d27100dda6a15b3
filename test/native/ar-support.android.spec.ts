import { nativeAr } from '@/services/device/native/ar/native-ar';
import { viroModules } from '@/test/native/support/native-viro';

jest.useFakeTimers();

/** ARCore gives each answer in turn and then repeats the last. */
async function checkSupport(...answers: string[]) {
  viroModules.VRTARSceneNavigatorModule.isARSupportedOnDevice.mockImplementation((callback) =>
    callback(answers.length > 1 ? answers.shift() : answers[0]),
  );
  const result = nativeAr.isSupported();
  await jest.runAllTimersAsync();
  return result;
}

it.each([
  ['SUPPORTED', true],
  ['UNSUPPORTED', false],
  ['UNKNOWN', false],
])('reports %s as %p', async (answer, expected) => {
  expect(await checkSupport(answer)).toBe(expected);
});

it('retries while ARCore is still checking', async () => {
  expect(await checkSupport('TRANSIENT', 'TRANSIENT', 'SUPPORTED')).toBe(true);
});

it('stops retrying when the check never ends', async () => {
  expect(await checkSupport('TRANSIENT')).toBe(false);
});
