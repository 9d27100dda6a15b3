import { eq } from 'drizzle-orm';
import type { Db } from '@/services/database/local-database';
import { localValues } from '@/services/database/local-tables';

export async function findLocalValue<Value>(db: Db, key: string): Promise<Value | null> {
  const [row] = await db.select().from(localValues).where(eq(localValues.key, key));
  return row ? (row.value as Value) : null;
}

/** Stores `value` as JSON. Null or undefined removes the key. */
export async function putLocalValue(db: Db, key: string, value: unknown): Promise<void> {
  if (value === null || value === undefined) {
    await db.delete(localValues).where(eq(localValues.key, key));
    return;
  }
  await db
    .insert(localValues)
    .values({ key, value })
    .onConflictDoUpdate({ target: localValues.key, set: { value } });
}
