import { setTimeout as delay } from 'node:timers/promises';
import { Expo } from 'expo-server-sdk';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type RunnerOptions } from 'graphile-worker';
import { Pool as HttpPool } from 'undici';
import type { ServerContext } from '@/server/context';
import { openDatabase } from '@/server/database/connection';
import { createMailer } from '@/server/mail/mailer';
import { CRONTAB, createTaskList } from '@/server/queue/task-list';

const CONCURRENCY = 2;
const POLL_INTERVAL_MS = 1000;
const RESTART_DELAY_MS = 1000;
const EXPO_TIMEOUT_MS = 15_000;

export type Queue = { stop(): Promise<void> };

/** A runner stops itself when it cannot record a job's result, as on a lost connection. */
async function runUntilAborted(
  options: RunnerOptions,
  signal: AbortSignal,
  logger: FastifyBaseLogger,
): Promise<void> {
  const aborted = new Promise<'aborted'>((resolve) =>
    signal.addEventListener('abort', () => resolve('aborted')),
  );
  while (!signal.aborted) {
    try {
      // Graphile Worker caches its state by options object.
      const runner = await run({ ...options });
      if ((await Promise.race([runner.promise, aborted])) === 'aborted') {
        return await runner.stop();
      }
    } catch (error) {
      logger.error({ err: error }, 'queue runner failed');
    }
    await delay(RESTART_DELAY_MS);
  }
}

/** Runs mail, push and cleanup jobs on a pool of their own, which a slow service cannot take from requests. */
export function startQueue({ settings, media }: ServerContext, logger: FastifyBaseLogger): Queue {
  // One connection listens for new jobs.
  const database = openDatabase(settings.DATABASE_URL, CONCURRENCY + 1);
  const mailer = createMailer(settings);
  // The SDK has no option for its address or timeouts. A pool sends every request to its own origin.
  const httpAgent = new HttpPool(new URL(settings.EXPO_BASE_URL).origin, {
    headersTimeout: EXPO_TIMEOUT_MS,
    bodyTimeout: EXPO_TIMEOUT_MS,
  });
  const expo = new Expo({ httpAgent, accessToken: settings.EXPO_ACCESS_TOKEN });
  const abortController = new AbortController();
  const options: RunnerOptions = {
    pgPool: database.$client,
    taskList: createTaskList({ settings, database, media, mailer, expo, logger }),
    crontab: CRONTAB,
    concurrency: CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => logger[level === 'error' ? 'warn' : 'debug'](message),
    ),
    // Without batching, a failure to record a result is an unhandled rejection that ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
  const stopped = runUntilAborted(options, abortController.signal, logger);
  return {
    async stop() {
      abortController.abort();
      await stopped;
      mailer.close();
      await Promise.all([httpAgent.close(), database.$client.end()]);
    },
  };
}
