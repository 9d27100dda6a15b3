import { sql } from 'drizzle-orm';
import type { User } from '@/domain/records/user';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { users } from '@/services/database/record-tables';

const NO_USERS: readonly User[] = [];

/** Every account of the org, sorted by name. Empty while it loads. */
export function useUsers(): readonly User[] {
  const { data } = useLocalQuery({
    key: ['users'],
    entities: ['user'],
    query: async (db) => {
      const rows = await db
        .select({ user: users.data })
        .from(users)
        .orderBy(sql`${users.name} collate nocase`);
      return rows.map(({ user }) => user);
    },
  });
  return data ?? NO_USERS;
}
