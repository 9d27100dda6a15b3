import { once } from 'node:events';
import { existsSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import type { DatabaseService, SqlConnection } from '@/services/device/database';
import { openSqlite } from '@/test/support/phone-sqlite.cjs';

const FILE_SUFFIXES = ['', '-wal', '-shm'];

export type OpenConnection = (path: string, hexKey: string) => SqlConnection;

/** Runs SQLite on the calling thread, which is the fastest for many small statements. */
export const openInlineConnection: OpenConnection = (path, hexKey) => {
  const connection = openSqlite(path, hexKey);
  return {
    async execute(sql, params) {
      // As on the phone, the event loop runs between statements.
      await setImmediate();
      return connection.execute(sql, params);
    },
    close: async () => connection.close(),
  };
};

/** Runs SQLite on a thread of its own, as expo-sqlite does. Use it to measure sync speed. */
export const openWorkerConnection: OpenConnection = (path, hexKey) => {
  const worker = new Worker(join(__dirname, 'phone-sqlite.cjs'), {
    workerData: { path, hexKey },
    execArgv: [],
  });
  async function callWorker(method: string, ...args: unknown[]) {
    worker.postMessage({ method, args });
    const [{ result, error }] = await once(worker, 'message');
    if (error) {
      throw Object.assign(new Error(), error);
    }
    return result;
  }
  return {
    execute: (sql, params) => callWorker('execute', sql, params),
    close: () => callWorker('close').finally(() => worker.terminate()),
  };
};

/** Encrypted SQLite databases in `directory`. */
export function createNodeDatabaseService(
  directory: string,
  openConnection = openInlineConnection,
): DatabaseService {
  const listFiles = (name: string) =>
    FILE_SUFFIXES.map((suffix) => join(directory, name + suffix)).filter((path) =>
      existsSync(path),
    );
  return {
    open: async (name, hexKey) => openConnection(join(directory, name), hexKey),
    exists: async (name) => existsSync(join(directory, name)),
    remove: async (name) => listFiles(name).forEach((path) => rmSync(path)),
    archive: async (name) =>
      listFiles(name).forEach((path) => renameSync(path, `${path}.archived`)),
  };
}
