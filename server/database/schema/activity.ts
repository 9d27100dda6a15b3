import { sql } from 'drizzle-orm';
import { boolean, index, json, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ENTITY_NAMES } from '@/domain/records/entity-name';
import { HISTORY_ACTIONS, type HistoryEntry } from '@/domain/records/history';
import { NOTIFICATION_KINDS } from '@/domain/records/notification';
import { createStampIndex, instant, recordColumns } from '@/server/database/columns';
import { jobStatus } from '@/server/database/schema/jobs';
import { users } from '@/server/database/schema/orgs';
import { sites } from '@/server/database/schema/sites';

export const notificationKind = pgEnum('notification_kind', NOTIFICATION_KINDS);
export const entityName = pgEnum('entity_name', ENTITY_NAMES);
export const historyAction = pgEnum('history_action', HISTORY_ACTIONS);

export const messages = pgTable(
  'messages',
  {
    ...recordColumns,
    siteId: uuid()
      .notNull()
      .references(() => sites.id),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    text: text().notNull(),
    /** No foreign key: the photo is a child of the message, and may arrive in a later push. */
    photoId: uuid(),
    sentAt: instant().notNull(),
  },
  (table) => [createStampIndex(table, 'messages'), index('messages_site_index').on(table.siteId)],
);

export const notifications = pgTable(
  'notifications',
  {
    ...recordColumns,
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: notificationKind().notNull(),
    refId: uuid().notNull(),
    read: boolean().notNull(),
    actorId: uuid().references(() => users.id),
    jobStatus: jobStatus(),
    excerpt: text().notNull(),
  },
  (table) => [createStampIndex(table, 'notifications')],
);

/** Notifications whose push message has not been handed to Expo yet. */
export const pendingPushes = pgTable('pending_pushes', {
  notificationId: uuid()
    .primaryKey()
    .references(() => notifications.id),
  queuedAt: instant()
    .notNull()
    .default(sql`statement_timestamp()`),
});

export const history = pgTable(
  'history',
  {
    ...recordColumns,
    entity: entityName().notNull(),
    entityId: uuid().notNull(),
    action: historyAction().notNull(),
    actorId: uuid()
      .notNull()
      .references(() => users.id),
    previousValues: json().$type<HistoryEntry['previousValues']>().notNull(),
    values: json().$type<HistoryEntry['values']>().notNull(),
  },
  (table) => [createStampIndex(table, 'history'), index('history_entity_index').on(table.entityId)],
);
