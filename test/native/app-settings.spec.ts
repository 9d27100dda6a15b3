import Constants from 'expo-constants';
import { readAppSettings } from '@/services/device/native/app-settings';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

function readServerUrl(serverUrl: string | undefined, { isRelease }) {
  Constants.expoConfig.extra = { serverUrl, hasGoogleMapsKey: false };
  jest.replaceProperty(globalThis, '__DEV__', !isRelease);
  return readAppSettings().serverUrl;
}

afterEach(() => jest.restoreAllMocks());

it('refuses plain HTTP in a release build', () => {
  expect(() => readServerUrl('http://mastline.example.com', { isRelease: true })).toThrow(
    'must use https',
  );
});

it('accepts plain HTTP in a development build', () => {
  expect(readServerUrl('http://192.0.2.1:3000', { isRelease: false })).toBe(
    'http://192.0.2.1:3000',
  );
});

it('removes a trailing slash', () => {
  expect(readServerUrl('https://example.com/mastline/', { isRelease: true })).toBe(
    'https://example.com/mastline',
  );
});

it('names a missing server address', () => {
  expect(() => readServerUrl(undefined, { isRelease: true })).toThrow('serverUrl');
});
