import { sql } from 'drizzle-orm';
import { isOfficeRole, type User } from '@/domain/records/user';
import { users } from '@/services/database/record-tables';
import type { Db } from '@/services/database/local-database';
import { matchesSearch } from '@/services/queries/text-search';

/** The authorized users by name, crews before the office. */
export async function listAssignees(db: Db, search: string): Promise<User[]> {
  const rows = await db
    .select({ user: users.data })
    .from(users)
    .where(matchesSearch([users.name], search))
    .orderBy(sql`${users.name} collate nocase`);
  const assignees = rows.map(({ user }) => user).filter(({ authorized }) => authorized);
  return [
    ...assignees.filter(({ role }) => !isOfficeRole(role)),
    ...assignees.filter(({ role }) => isOfficeRole(role)),
  ];
}
