import { asc, desc, eq, type SQL } from 'drizzle-orm';
import type { User } from '@/domain/records/user';
import type { Queryable } from '@/server/database/connection';
import { getRecordColumns } from '@/server/database/record-tables';
import { passwords } from '@/server/database/schema/auth';
import { users } from '@/server/database/schema/orgs';

export type Account = {
  readonly user: User & { readonly email: string };
  /** Null until the user accepts the invitation. */
  readonly passwordHash: string | null;
};

function selectAccounts(database: Queryable, condition: SQL): Promise<Account[]> {
  return database
    .select({ user: getRecordColumns(users), passwordHash: passwords.hash })
    .from(users)
    .leftJoin(passwords, eq(passwords.userId, users.id))
    .where(condition)
    .orderBy(asc(passwords.userId), desc(users.createdAt));
}

/**
 * An address signs in to one org, but any org can invite it: a refusal would reveal its account.
 * The account with a password comes first, then invitations from newest to oldest.
 */
export function listAccounts(database: Queryable, email: string): Promise<Account[]> {
  return selectAccounts(database, eq(users.email, email));
}

export async function getAccount(database: Queryable, userId: string): Promise<Account> {
  const [account] = await selectAccounts(database, eq(users.id, userId));
  if (!account) {
    throw new Error(`No user has the id ${userId}.`);
  }
  return account;
}
