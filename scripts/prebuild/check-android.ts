import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { AndroidConfig, XML, type AndroidManifest } from 'expo/config-plugins';
import { CHECK_SETTINGS } from '@/scripts/expo-cli';
import type { GeneratedProject } from '@/scripts/prebuild/generated-project';
import { listLibraryPermissions } from '@/scripts/prebuild/library-permissions';

/** docs/phone-builds.md states what each one is for. */
const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

export function checkAndroidProject({ readText }: GeneratedProject): void {
  let root: AndroidManifest;
  before(async () => {
    const source = readText('android/app/src/main/AndroidManifest.xml');
    root = (await XML.parseXMLAsync(source)) as AndroidManifest;
  });

  function getMetaData(name: string): string | null {
    return AndroidConfig.Manifest.getMainApplicationMetaDataValue(root, name);
  }

  it('takes the application id, version code and Maps key from the settings', () => {
    const buildScript = readText('android/app/build.gradle');
    assert.ok(buildScript.includes(`applicationId '${CHECK_SETTINGS.ANDROID_PACKAGE}'`));
    assert.ok(buildScript.includes(`versionCode ${CHECK_SETTINGS.BUILD_NUMBER}`));
    assert.equal(getMetaData('com.google.android.geo.API_KEY'), CHECK_SETTINGS.GOOGLE_MAPS_API_KEY);
  });

  it('compiles SQLCipher', () => {
    assert.match(readText('android/gradle.properties'), /^expo\.sqlite\.useSQLCipher=true$/m);
  });

  it('links Viro', () => {
    for (const moduleName of ["':react_viro'", "':viro_renderer'", "':arcore_client'"]) {
      assert.ok(readText('android/settings.gradle').includes(moduleName), moduleName);
      assert.ok(readText('android/app/build.gradle').includes(moduleName), moduleName);
    }
  });

  it('registers Viro for AR only', () => {
    const packagePath = CHECK_SETTINGS.ANDROID_PACKAGE.replaceAll('.', '/');
    const source = readText(`android/app/src/main/java/${packagePath}/MainApplication.kt`);
    assert.deepEqual(source.match(/ViroPlatform\.\w+/g), ['ViroPlatform.AR']);
  });

  it('installs on phones without ARCore', () => {
    assert.equal(getMetaData('com.google.ar.core'), 'optional');
  });

  it('has no key for a hosted AR service', () => {
    assert.equal(getMetaData('com.reactvision.RVApiKey'), null);
    assert.equal(getMetaData('com.google.android.ar.API_KEY'), null);
  });

  it('can query both ARCore and https handlers', () => {
    const [queries] = root.manifest.queries;
    assert.equal(queries?.package?.[0]?.$['android:name'], 'com.google.ar.core');
    assert.equal(queries.intent?.[0]?.data?.[0]?.$['android:scheme'], 'https');
  });

  it('requests exactly the permissions that the app uses', async () => {
    const permissions = new Set(await listLibraryPermissions());
    for (const { $: attributes } of root.manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
    assert.deepEqual([...permissions].sort(), EXPECTED_PERMISSIONS);
  });

  it('disables backups', () => {
    const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(root);
    assert.equal(attributes['android:allowBackup'], 'false');
  });

  it('leaves files out of a device-to-device transfer', () => {
    const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(root);
    const resource = attributes['android:dataExtractionRules']?.replace('@', '');
    const rules = readText(`node_modules/expo-secure-store/android/src/main/res/${resource}.xml`);
    const transferRules = rules.split('<device-transfer>')[1];
    assert.deepEqual(transferRules?.match(/(?<=<include domain=")\w+/g), ['sharedpref']);
  });

  it('has an adaptive icon with a monochrome layer', () => {
    assert.match(
      readText('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'),
      /<monochrome/,
    );
  });
}
