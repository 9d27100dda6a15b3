import { z } from 'zod';
import { inviteSchema, passwordSchema } from '@/domain/accounts/requests';
import { idSchema } from '@/domain/records/fields';
import type { User } from '@/domain/records/user';
import { deleteCodes } from '@/server/accounts/codes';
import { listAccounts, type Account } from '@/server/auth/accounts';
import { hashPassword, storePasswordHash } from '@/server/auth/passwords';
import type { Database } from '@/server/database/connection';
import { runTransaction } from '@/server/database/transaction';
import { ApiError } from '@/server/http/api-error';
import { parseInput } from '@/server/http/parse-input';
import { writeRecords, type WriteContext } from '@/server/records/write-records';

export const newUserSchema = inviteSchema.extend({
  orgId: idSchema,
  authorized: z.boolean().default(true),
});

const newAccountSchema = newUserSchema.extend({ password: passwordSchema });

export function createEmailTakenError(email: string): ApiError {
  return new ApiError('email_taken', `${email} already has an account.`);
}

export function putNewUser(
  { records, now, createId }: WriteContext,
  fields: z.output<typeof newUserSchema>,
): Account['user'] {
  const user = { ...fields, id: createId(), createdAt: now, updatedAt: now, pushToken: null };
  records.putRecord('user', user);
  return user;
}

/** Creates a user who can sign in at once. */
export async function addUser(
  database: Database,
  account: z.input<typeof newAccountSchema>,
): Promise<User> {
  const { password, ...fields } = parseInput(newAccountSchema, account);
  const newHash = await hashPassword(password);
  return runTransaction(database, async (transaction) => {
    const newUser = await writeRecords(transaction, fields.orgId, async (context) => {
      const accounts = await listAccounts(transaction, fields.email);
      if (accounts.some(({ user, passwordHash }) => passwordHash || user.orgId === fields.orgId)) {
        throw createEmailTakenError(fields.email);
      }
      return putNewUser(context, fields);
    });
    await deleteCodes(transaction, fields.email);
    await storePasswordHash(transaction, newUser, newHash);
    return newUser;
  });
}
