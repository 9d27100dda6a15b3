import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '@/server/database/columns';
import { users } from '@/server/database/schema/orgs';
import type { Language } from '@/server/http/language';

export const codePurpose = pgEnum('code_purpose', ['invitation', 'password_reset']);
export type CodePurpose = (typeof codePurpose.enumValues)[number];

/** An invited user has no row until the invitation is accepted. */
export const passwords = pgTable('passwords', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  /** The user's own. Several orgs may invite an address, but it signs in to only one. */
  email: text().notNull().unique(),
  hash: text().notNull(),
});

/** One sign-in. Deleting it revokes its access and refresh tokens. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The push token that this sign-in last registered, to revoke when it ends. */
    pushToken: text(),
    /** The language of the messages sent to `pushToken`. */
    language: text().$type<Language>(),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    hash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** The hash of the token that was exchanged for this one. */
    predecessorHash: text(),
  },
  (table) => [index('refresh_tokens_session_index').on(table.sessionId)],
);

export const accountCodes = pgTable(
  'account_codes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    purpose: codePurpose().notNull(),
    hash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.purpose] })],
);

export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});
