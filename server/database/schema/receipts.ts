import { sql } from 'drizzle-orm';
import { json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { PushResult } from '@/domain/sync/protocol';
import { instant } from '@/server/database/columns';

/** The first result of each push item, which a repeat of the item gets again. */
export const receipts = pgTable(
  'receipts',
  {
    userId: uuid().notNull(),
    itemId: text().notNull(),
    /** Null for `ok`. */
    result: json().$type<PushResult>(),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [primaryKey({ columns: [table.userId, table.itemId] })],
);
