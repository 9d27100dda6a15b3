import { z } from 'zod';
import { inviteSchema, passwordSchema } from '@/domain/accounts/requests';
import { idSchema } from '@/domain/records/fields';
import type { User } from '@/domain/records/user';
import { findAccount } from '@/server/auth/find-account';
import { hashPassword, storePasswordHash } from '@/server/auth/passwords';
import type { Database, Transaction } from '@/server/database/connection';
import { runTransaction } from '@/server/database/transaction';
import { ApiError } from '@/server/http/api-error';
import { parseInput } from '@/server/http/parse-input';
import { writeRecords } from '@/server/records/write-records';

export const newUserSchema = inviteSchema.extend({
  orgId: idSchema,
  authorized: z.boolean().default(true),
});

const newAccountSchema = newUserSchema.extend({ password: passwordSchema });

/** Creates a user who has no password yet. */
export function insertUser(
  transaction: Transaction,
  fields: z.output<typeof newUserSchema>,
): Promise<User> {
  return writeRecords(transaction, fields.orgId, async ({ records, now, createId }) => {
    if (await findAccount(transaction, fields.email)) {
      throw new ApiError('email_taken', `${fields.email} already has an account.`);
    }
    const user = { ...fields, id: createId(), createdAt: now, updatedAt: now, pushToken: null };
    records.putRecord('user', user);
    return user;
  });
}

export async function addUser(
  database: Database,
  account: z.input<typeof newAccountSchema>,
): Promise<User> {
  const { password, ...fields } = parseInput(newAccountSchema, account);
  const passwordHash = await hashPassword(password);
  return runTransaction(database, async (transaction) => {
    const user = await insertUser(transaction, fields);
    await storePasswordHash(transaction, user.id, passwordHash);
    return user;
  });
}
