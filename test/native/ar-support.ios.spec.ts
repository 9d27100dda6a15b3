import { NativeModules } from 'react-native';
import { nativeAr } from '@/services/device/native/ar/native-ar';
import { viroModules } from '@/test/native/support/native-viro';

beforeEach(() => Object.assign(NativeModules, viroModules));

it.each([true, false])("reports ARKit's answer %p", async (isARSupported) => {
  viroModules.VRTARUtils.isARSupported.mockImplementation((callback) =>
    callback(null, { isARSupported }),
  );
  expect(await nativeAr.isSupported()).toBe(isARSupported);
});

it('reports a failed check as unsupported', async () => {
  viroModules.VRTARUtils.isARSupported.mockImplementation((callback) =>
    callback(new Error('ARKit failed')),
  );
  expect(await nativeAr.isSupported()).toBe(false);
});

it('reports a build without the native module as unsupported', async () => {
  NativeModules.VRTARUtils = undefined;
  expect(await nativeAr.isSupported()).toBe(false);
});
