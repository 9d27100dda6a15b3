import { eq } from 'drizzle-orm';
import type { User } from '@/domain/records/user';
import type { Queryable } from '@/server/database/connection';
import { getRecordColumns } from '@/server/database/record-tables';
import { passwords } from '@/server/database/schema/auth';
import { users } from '@/server/database/schema/orgs';

type Account = { readonly user: User; readonly passwordHash: string | null };

export async function findAccount(
  database: Queryable,
  email: string,
): Promise<Account | undefined> {
  const [account] = await database
    .select({ user: getRecordColumns(users), passwordHash: passwords.hash })
    .from(users)
    .leftJoin(passwords, eq(passwords.userId, users.id))
    .where(eq(users.email, email));
  return account;
}
