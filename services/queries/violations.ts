import { desc, eq } from 'drizzle-orm';
import type { Violation } from '@/domain/records/violation';
import type { Db } from '@/services/database/local-database';
import { violations } from '@/services/database/record-tables';

/** Newest first, including voided ones. */
export async function listSiteViolations(db: Db, siteId: string): Promise<Violation[]> {
  const rows = await db
    .select({ violation: violations.data })
    .from(violations)
    .where(eq(violations.siteId, siteId))
    .orderBy(desc(violations.createdAt));
  return rows.map(({ violation }) => violation);
}
