import { expect, it } from 'vitest';
import { readBuildSettings } from '@/plugins/build-settings';

const ENV = {
  SERVER_URL: 'https://mastline.example.com',
  IOS_BUNDLE_ID: 'com.example.mastline',
  ANDROID_PACKAGE: 'com.example.mastline',
};

it('names every missing setting', () => {
  expect(() => readBuildSettings({})).toThrow(
    'SERVER_URL is required; IOS_BUNDLE_ID is required; ANDROID_PACKAGE is required',
  );
});

it('treats an empty variable as unset', () => {
  const settings = readBuildSettings({ ...ENV, BUILD_NUMBER: '', GOOGLE_MAPS_API_KEY: ' ' });
  expect(settings).toEqual({ ...ENV, BUILD_NUMBER: '1' });
});

it.each([
  ['SERVER_URL', 'mastline.example.com'],
  ['SERVER_URL', 'https://user:secret@example.com'],
  ['IOS_BUNDLE_ID', 'mastline'],
  ['ANDROID_PACKAGE', 'com.my-company.mastline'],
  ['BUILD_NUMBER', '1.2'],
  ['EXPO_PROJECT_ID', 'mastline'],
])('rejects %s=%s', (name, value) => {
  expect(() => readBuildSettings({ ...ENV, [name]: value })).toThrow(`${name} must be`);
});

it.each(['http://example.com', 'HTTP://example.com', 'http://localhost:3000'])(
  'refuses %s for a release',
  (url) => {
    expect(() => readBuildSettings({ ...ENV, SERVER_URL: url, NODE_ENV: 'production' })).toThrow(
      'must use https',
    );
  },
);

it('accepts plain HTTP for development', () => {
  const settings = readBuildSettings({
    ...ENV,
    SERVER_URL: 'http://192.0.2.1:3000',
    NODE_ENV: 'development',
  });
  expect(settings.SERVER_URL).toBe('http://192.0.2.1:3000');
});
