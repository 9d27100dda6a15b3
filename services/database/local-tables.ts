import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { EntityRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import type { Operation, Payload, PushResult } from '@/domain/sync/protocol';

/**
 * - `queued`: never sent, so it may still be changed or removed.
 * - `sent`: the server may have applied it.
 * - `acknowledged`: the server has its result, and the next pull delivers the effect.
 * - `attention`: rejected, and waiting for the user.
 * - `journal`: complete, and kept in case the server is restored from an older backup.
 * - `replay`: a journal item to send again.
 */
export type OutboxState = 'queued' | 'sent' | 'acknowledged' | 'attention' | 'journal' | 'replay';

export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    state: text().$type<OutboxState>().notNull().default('queued'),
    id: text().notNull(),
    entity: text().$type<EntityName>().notNull(),
    entityId: text().notNull(),
    op: text().$type<Operation>().notNull(),
    groupId: text(),
    updatedAt: text().notNull(),
    attempts: integer().notNull().default(0),
    lastError: text(),
    /** The server time at which the item was first accepted. */
    acknowledgedAt: text(),
    /** The pull cursor at the last automatic retry of a rejected item. */
    retryCursor: text(),
    /** Why the item needs attention. */
    result: text({ mode: 'json' }).$type<PushResult>(),
    payload: text({ mode: 'json' }).$type<Payload>().notNull(),
  },
  (table) => [index('outbox_state').on(table.state), index('outbox_entityId').on(table.entityId)],
);
export type OutboxItem = typeof outbox.$inferSelect;

/** The server's copy of each record that has outbox items laid over it. A new record has none. */
export const serverCopies = sqliteTable(
  'serverCopy',
  {
    entity: text().$type<EntityName>().notNull(),
    entityId: text().notNull(),
    data: text({ mode: 'json' }).$type<EntityRecord>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.entity, table.entityId] })],
);

export type UploadState = 'pending' | 'uploaded' | 'failed';

/** Why sending the same file again cannot succeed. */
export type UploadProblem = 'missing' | 'invalid' | 'too_large' | 'forbidden';

/** The photo files that were captured on this phone. */
export const uploads = sqliteTable(
  'upload',
  {
    fileId: text().primaryKey(),
    state: text().$type<UploadState>().notNull().default('pending'),
    /** Set while the file waits for the user instead of being retried. */
    problem: text().$type<UploadProblem>(),
  },
  (table) => [index('upload_state').on(table.state)],
);

/** The photo files that were stored ahead of their records, until the next start of a session. */
export const stagedFiles = sqliteTable('stagedFile', { fileId: text().primaryKey() });

/** Preferences and other small values that never sync. */
export const localValues = sqliteTable('localValue', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
