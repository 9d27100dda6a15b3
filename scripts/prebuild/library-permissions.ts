import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig, XML, type AndroidManifest } from 'expo/config-plugins';
import { strFromU8, unzipSync } from 'fflate';

const VIRO_ANDROID_DIRECTORY = 'node_modules/@reactvision/react-viro/android';

function readPackageManifests(): string[] {
  const lockfile: { packages: object } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(lockfile.packages)
    .map((packagePath) => path.join(packagePath, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

/** Viro ships prebuilt Android archives, each with a plain-text manifest. */
function readViroManifests(): string[] {
  return readdirSync(VIRO_ANDROID_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.aar'))
    .map((filePath) => readFileSync(path.join(VIRO_ANDROID_DIRECTORY, filePath)))
    .map((archive) => unzipSync(archive, { filter: ({ name }) => name === 'AndroidManifest.xml' }))
    .flatMap((entries) => Object.values(entries).map((bytes) => strFromU8(bytes)));
}

/**
 * The permissions that Gradle merges into the app from npm packages. Those of Maven dependencies
 * show only in a real build.
 */
export async function listLibraryPermissions(): Promise<string[]> {
  const sources = [...readPackageManifests(), ...readViroManifests()];
  const manifests = await Promise.all(sources.map(XML.parseXMLAsync));
  return manifests.flatMap((manifest) =>
    AndroidConfig.Permissions.getPermissions(manifest as AndroidManifest),
  );
}
