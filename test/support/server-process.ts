import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { ServerEnvironment } from '@/test/support/server-environment';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const SERVER_COMMAND = [process.execPath, '--import', 'tsx', 'server/main.ts'];

type ProcessOptions = { variables?: Record<string, string>; command?: string[] };

/** The real server as a child process. Several can share one `environment`. */
export async function startServerProcess(
  environment: ServerEnvironment,
  { variables = {}, command: [executable, ...args] = SERVER_COMMAND }: ProcessOptions = {},
) {
  const child = spawn(executable!, args, {
    cwd: REPOSITORY_ROOT,
    // The address is read from a log line at level `info`.
    env: { ...process.env, ...environment.variables, LOG_LEVEL: 'info', ...variables },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findAddress() {
      const address = /listening at (http:[^"]+)"/.exec(output)?.[1];
      if (address) {
        child.stdout.off('data', findAddress);
        resolve(address);
      }
    });
    child.once('close', () => reject(new Error(`The server exited before listening:\n${output}`)));
  });
  return {
    url,
    pid: child.pid,
    database: environment.database,
    getOutput: () => output,
    /** Resolves to the exit code, which is null if `signal` killed the process. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
