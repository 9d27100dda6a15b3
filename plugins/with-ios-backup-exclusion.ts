import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const EXCLUDE_DOCUMENTS_SWIFT = `    do {
      var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not exclude Documents from backups: %@", error.localizedDescription)
    }`;

/**
 * Keeps Documents, which holds the databases and photos, out of iCloud and computer backups. No
 * Expo module exposes this attribute, so the app delegate sets it at each launch.
 */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'mastline-backup-exclusion',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS_SWIFT,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

export default withIosBackupExclusion;
