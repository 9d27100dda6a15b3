import { and, eq, notExists, sql } from 'drizzle-orm';
import type { Db } from '@/services/database/local-database';
import { localValues, stagedFiles, uploads } from '@/services/database/local-tables';

/** A local value, such as an unsent message, keeps its photo across a restart. */
const IS_UNREFERENCED = notExists(
  sql`(select 1 from ${localValues} where instr(${localValues.value}, ${stagedFiles.fileId}))`,
);

export async function insertStagedFile(db: Db, fileId: string): Promise<void> {
  await db.insert(stagedFiles).values({ fileId }).onConflictDoNothing();
}

/** The staged files that neither a saved photo nor a local value refers to. */
export async function listAbandonedFileIds(db: Db): Promise<string[]> {
  const upload = db.select().from(uploads).where(eq(uploads.fileId, stagedFiles.fileId));
  const rows = await db
    .select()
    .from(stagedFiles)
    .where(and(IS_UNREFERENCED, notExists(upload)));
  return rows.map(({ fileId }) => fileId);
}

export async function deleteUnreferencedStagedFiles(db: Db): Promise<void> {
  await db.delete(stagedFiles).where(IS_UNREFERENCED);
}
