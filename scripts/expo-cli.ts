import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** The build settings of the checks. They take precedence over the environment. */
export const CHECK_SETTINGS = {
  SERVER_URL: 'https://mastline.example.com',
  IOS_BUNDLE_ID: 'com.example.mastline.ios',
  ANDROID_PACKAGE: 'com.example.mastline',
  BUILD_NUMBER: '42',
  GOOGLE_MAPS_API_KEY: 'example-maps-key',
  EXPO_PROJECT_ID: '00000000-0000-4000-8000-000000000000',
  GOOGLE_SERVICES_FILE: '',
};

type CommandOptions = { readonly cwd?: string; readonly env?: Partial<typeof CHECK_SETTINGS> };

/** Runs an installed Expo command without network access. A failure throws with its stderr. */
export function runExpoCommand(
  command: readonly string[],
  { cwd, env }: CommandOptions = {},
): void {
  execFileSync('npx', ['--no', '--', ...command], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      ...CHECK_SETTINGS,
      ...env,
      CI: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
  });
}

/** The directory is removed when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'mastline-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}
