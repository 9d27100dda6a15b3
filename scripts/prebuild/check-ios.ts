import assert from 'node:assert/strict';
import { it } from 'node:test';
import { USAGE_DESCRIPTIONS } from '@/plugins/usage-descriptions';
import { CHECK_SETTINGS } from '@/scripts/expo-cli';
import type { GeneratedProject } from '@/scripts/prebuild/generated-project';

const PLIST_USAGE_PATTERN = /<key>(\w+UsageDescription)<\/key>\s*<string>(.*)<\/string>/g;
const STRINGS_ENTRY_PATTERN = /^(\w+) = "(.*)";$/gm;

function extractEntries(source: string, pattern: RegExp): Record<string, string> {
  return Object.fromEntries(Array.from(source.matchAll(pattern), ([, key, value]) => [key, value]));
}

export function checkIosProject({ readText }: GeneratedProject): void {
  const infoPlist = readText('ios/Mastline/Info.plist');
  const xcodeProject = readText('ios/Mastline.xcodeproj/project.pbxproj');

  it('takes the bundle id and build number from the settings', () => {
    assert.equal(
      /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/.exec(xcodeProject)?.[1],
      CHECK_SETTINGS.IOS_BUNDLE_ID,
    );
    assert.equal(
      /<key>CFBundleVersion<\/key>\s*<string>(\d+)/.exec(infoPlist)?.[1],
      CHECK_SETTINGS.BUILD_NUMBER,
    );
  });

  it('compiles SQLCipher', () => {
    assert.equal(
      JSON.parse(readText('ios/Podfile.properties.json'))['expo.sqlite.useSQLCipher'],
      'true',
    );
  });

  it('links Viro without the ARCore cloud pods', () => {
    assert.deepEqual(readText('ios/Podfile').match(/(?<=^\s*pod ')[^']+/gm), [
      'ViroReact',
      'ViroKit',
    ]);
  });

  it('installs on phones without ARKit', () => {
    assert.doesNotMatch(infoPlist, /<string>arkit<\/string>/);
  });

  it('has no key for a hosted AR service', () => {
    assert.doesNotMatch(infoPlist, /RVApiKey|GARAPIKey/);
  });

  it('describes exactly the permissions that the app uses', () => {
    const descriptions = extractEntries(infoPlist, PLIST_USAGE_PATTERN);
    delete descriptions.NSLocalNetworkUsageDescription;
    assert.deepEqual(descriptions, USAGE_DESCRIPTIONS.en);
  });

  it("strips the development client's local network permission from a release", () => {
    assert.match(xcodeProject, /Strip Local Network Keys for Release/);
  });

  for (const [language, expected] of Object.entries(USAGE_DESCRIPTIONS)) {
    it(`has each usage description in the language "${language}"`, () => {
      const source = readText(`ios/Mastline/Supporting/${language}.lproj/InfoPlist.strings`);
      assert.deepEqual(extractEntries(source, STRINGS_ENTRY_PATTERN), expected);
    });
  }

  it('excludes Documents from backups', () => {
    assert.match(readText('ios/Mastline/AppDelegate.swift'), /isExcludedFromBackup = true/);
  });

  it('does not expose Documents to the Files app', () => {
    assert.doesNotMatch(infoPlist, /UIFileSharingEnabled/);
  });
}
