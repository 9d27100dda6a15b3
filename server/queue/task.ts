import type { Expo } from 'expo-server-sdk';
import type { FastifyBaseLogger } from 'fastify';
import type { ServerContext } from '@/server/context';
import type { Mailer } from '@/server/mail/mailer';

export type TaskName =
  | 'send_code'
  | 'send_pushes'
  | 'check_push_receipts'
  | 'release_abandoned_jobs'
  | 'delete_expired_data';

export type TaskContext = Pick<ServerContext, 'settings' | 'database' | 'media'> & {
  readonly mailer: Mailer;
  readonly expo: Expo;
  readonly logger: FastifyBaseLogger;
};

/** A task that rejects runs again with the same payload. */
export type Task = (context: TaskContext, payload: unknown) => Promise<void>;
