import {
  withAndroidManifest,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const HTTPS_INTENT = {
  action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
  category: [{ $: { 'android:name': 'android.intent.category.BROWSABLE' } }],
  data: [{ $: { 'android:scheme': 'https' } }],
};

/** Viro replaces the manifest's `<queries>` with its own entry for ARCore. */
const withHttpsQuery: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest.queries = [{ ...manifest.queries[0], intent: [HTTPS_INTENT] }];
    return mod;
  });

/** Viro adds the camera permission even if it is present. */
const withUniquePermissions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const permissionsByName = new Map(
      manifest['uses-permission']?.map((permission) => [permission.$['android:name'], permission]),
    );
    manifest['uses-permission'] = [...permissionsByName.values()];
    return mod;
  });

/** Viro always declares these for its video recorder, which the app does not use. */
const withoutRecordingUsage: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.NSMicrophoneUsageDescription;
    delete mod.modResults.NSPhotoLibraryAddUsageDescription;
    return mod;
  });

/** Mods run in reverse order, so this plugin must be listed before Viro's. */
const withViroCorrections: ConfigPlugin = (config) =>
  withPlugins(config, [withHttpsQuery, withUniquePermissions, withoutRecordingUsage]);

export default withViroCorrections;
