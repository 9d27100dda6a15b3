import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import type { Account } from '@/server/auth/accounts';
import type { Queryable } from '@/server/database/connection';
import { passwords } from '@/server/database/schema/auth';

/** Keyboards differ in how they encode an accented letter. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

/** Takes as long without a `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash === null) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, normalizePassword(password));
}

/** Within a transaction, the hash cannot change until that transaction ends. */
export async function findPasswordHash(
  database: Queryable,
  userId: string,
): Promise<string | null> {
  const [row] = await database
    .select()
    .from(passwords)
    .where(eq(passwords.userId, userId))
    .for('share');
  return row?.hash ?? null;
}

export async function storePasswordHash(
  database: Queryable,
  user: Account['user'],
  passwordHash: string,
): Promise<void> {
  await database
    .insert(passwords)
    .values({ userId: user.id, email: user.email, hash: passwordHash })
    .onConflictDoUpdate({ target: passwords.userId, set: { hash: passwordHash } });
}
