import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const DEV_PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** Runs the Expo CLI on the dev project, without any use of the internet. */
export function spawnExpo(
  args: readonly string[],
  variables: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: DEV_PROJECT_DIRECTORY,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...variables,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Builds the dev entry for the browser, and returns the directory of the static files. */
export async function exportWebApp(): Promise<string> {
  const [exitCode] = await once(
    spawnExpo(['export', '--platform', 'web', '--output-dir', 'dist']),
    'exit',
  );
  if (exitCode !== 0) {
    throw new Error(`expo export exited with code ${exitCode}.`);
  }
  return path.join(DEV_PROJECT_DIRECTORY, 'dist');
}
