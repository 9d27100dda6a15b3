import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { createTemporaryDirectory, runExpoCommand } from '@/scripts/expo-cli';

type PlatformFiles = { bundle: string; assets: { path: string; ext: string }[] };

const APP_FONTS = [
  'Inter_400Regular',
  'Inter_600SemiBold',
  'Inter_800ExtraBold',
  'Ionicons',
  'JetBrainsMono_500Medium',
];
const EXPECTED_FONTS = {
  ios: APP_FONTS,
  // On Android, expo-router always imports this font for its native tabs.
  android: [...APP_FONTS, 'MaterialSymbols_400Regular'],
};
const EXCLUDED_SOURCE_PATTERN = /^\/(dev|test|server)\/|\.spec\.tsx?$/;
const BYTES_PER_MEGABYTE = 1_000_000;

const outputDirectory = createTemporaryDirectory();

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8'));
}

function formatTotalSize(filePaths: readonly string[]): string {
  const byteCount = [...new Set(filePaths)].reduce(
    (total, filePath) => total + statSync(path.join(outputDirectory, filePath)).size,
    0,
  );
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

runExpoCommand([
  'expo',
  'export',
  '--platform=android',
  '--platform=ios',
  '--source-maps',
  '--dump-assetmap',
  `--output-dir=${outputDirectory}`,
]);

const { fileMetadata } = readJson<{ fileMetadata: Record<'android' | 'ios', PlatformFiles> }>(
  'metadata.json',
);
const assetsByHash = readJson<Record<string, { name: string }>>('assetmap.json');

for (const platform of ['android', 'ios'] as const) {
  describe(`the ${platform} bundle`, () => {
    const { bundle, assets } = fileMetadata[platform];
    const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);

    it('compiles to Hermes bytecode', (context) => {
      assert.equal(path.extname(bundle), '.hbc');
      const assetPaths = assets.map((asset) => asset.path);
      context.diagnostic(
        `bytecode ${formatTotalSize([bundle])}, assets ${formatTotalSize(assetPaths)}, ${sources.length} modules`,
      );
    });

    it('contains the native adapters', () => {
      assert.ok(sources.includes('/services/device/native/native-services.ts'));
    });

    it('contains nothing from dev/, test/ or server/', () => {
      assert.deepEqual(
        sources.filter((source) => EXCLUDED_SOURCE_PATTERN.test(source)),
        [],
      );
    });

    it('contains only the expected fonts', () => {
      const fontNames = assets
        .filter(({ ext }) => ext === 'ttf' || ext === 'otf')
        .map((asset) => assetsByHash[path.basename(asset.path)]?.name);
      assert.deepEqual(fontNames.sort(), EXPECTED_FONTS[platform]);
    });
  });
}

it('refuses to bundle a release for a plain-HTTP server', () => {
  const command = ['expo', 'export', `--output-dir=${createTemporaryDirectory()}`];
  const env = { SERVER_URL: 'http://mastline.example.com' };
  assert.throws(() => runExpoCommand(command, { env }), /SERVER_URL must use https/);
});
