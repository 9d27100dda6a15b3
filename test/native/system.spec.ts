import { AppState, Linking } from 'react-native';
import { createNativeSystem } from '@/services/device/native/system';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

const system = createNativeSystem('https://mastline.example.com');

it("reports the build's version", () => {
  expect(system.appVersion).toBe('1.2.3');
});

it.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('reports the app state %s as isForeground %p', (state, expected) => {
  const listener = jest.fn();
  system.watchForeground(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  emitState(state);
  expect(listener).toHaveBeenCalledWith(expected);
});

it("opens the app's settings page", async () => {
  await system.openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});
