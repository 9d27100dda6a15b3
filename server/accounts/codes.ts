import { createHmac, randomInt } from 'node:crypto';
import { and, eq, gt, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { CODE_LENGTH } from '@/domain/accounts/requests';
import { offsetNow } from '@/server/database/columns';
import type { Database, Queryable, Transaction } from '@/server/database/connection';
import { accountCodes, type CodePurpose } from '@/server/database/schema/auth';
import { users } from '@/server/database/schema/orgs';

export const INVITATION_LIFETIME_DAYS = 7;
export const RESET_LIFETIME_MINUTES = 30;
const MAX_ATTEMPT_COUNT = 5;

const LIFETIME_SECONDS: Record<CodePurpose, number> = {
  invitation: INVITATION_LIFETIME_DAYS * 24 * 60 * 60,
  password_reset: RESET_LIFETIME_MINUTES * 60,
};

/** Keyed, because a plain hash of a short code could be reversed by trying every code. */
export function hashCode(secret: string, email: string, code: string): string {
  return createHmac('sha256', secret).update(`code ${email} ${code}`).digest('hex');
}

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Replaces the user's earlier code for the same purpose. */
export async function storeCode(
  database: Database,
  userId: string,
  purpose: CodePurpose,
  codeHash: string,
): Promise<void> {
  const fields = {
    hash: codeHash,
    attemptCount: 0,
    expiresAt: offsetNow(LIFETIME_SECONDS[purpose]),
  };
  await database
    .insert(accountCodes)
    .values({ userId, purpose, ...fields })
    .onConflictDoUpdate({ target: [accountCodes.userId, accountCodes.purpose], set: fields });
}

function matchEmail(database: Queryable, email: string): SQL {
  return inArray(
    accountCodes.userId,
    database.select({ id: users.id }).from(users).where(eq(users.email, email)),
  );
}

/** Spends one attempt of each valid code of `email`. Not in a transaction, which could refund it. */
export async function verifyCode(
  database: Database,
  email: string,
  codeHash: string,
): Promise<boolean> {
  const codes = await database
    .update(accountCodes)
    .set({ attemptCount: sql`${accountCodes.attemptCount} + 1` })
    .where(
      and(
        matchEmail(database, email),
        lt(accountCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(accountCodes.expiresAt, sql`now()`),
      ),
    )
    .returning();
  return codes.some(({ hash }) => hash === codeHash);
}

/** Deletes every code of `email`, and returns the deleted rows. */
export function deleteCodes(
  transaction: Transaction,
  email: string,
): Promise<(typeof accountCodes.$inferSelect)[]> {
  return transaction.delete(accountCodes).where(matchEmail(transaction, email)).returning();
}
