import {
  and,
  count,
  eq,
  exists,
  inArray,
  isNotNull,
  isNull,
  notExists,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Photo } from '@/domain/records/photo';
import type { Db, Transaction } from '@/services/database/local-database';
import {
  outbox,
  uploads,
  type OutboxState,
  type UploadProblem,
  type UploadState,
} from '@/services/database/local-tables';
import { photos } from '@/services/database/record-tables';
import { INCOMPLETE_STATES, UNSYNCED_STATES } from '@/services/sync/outbox/items';

/** A file that the server lacks, with a photo record of it that the server has. */
export type ReadyUpload = { readonly photo: Photo; readonly state: UploadState };

export type RefusedUpload = { readonly photo: Photo; readonly problem: UploadProblem };

const IS_UNCONFIRMED = inArray(uploads.state, ['pending', 'failed']);
const IS_RETRYABLE = and(IS_UNCONFIRMED, isNull(uploads.problem));

function selectItemsOfPhoto(states: OutboxState[], condition?: SQL): SQL {
  const hasState = inArray(sql`+${outbox.state}`, states);
  return sql`(select 1 from ${outbox} where ${and(eq(outbox.entityId, photos.id), hasState, condition)})`;
}

function selectPhotosOfFile(condition: SQL | undefined): SQL {
  return sql`(select 1 from ${photos} where ${and(eq(photos.fileId, uploads.fileId), condition)})`;
}

const IS_PHOTO_ON_SERVER = and(
  isNull(photos.deletedAt),
  notExists(selectItemsOfPhoto(UNSYNCED_STATES, eq(outbox.op, 'create'))),
);

/** A deletion may be refused or lose a conflict, so it counts only once a pull has delivered it. */
const IS_PHOTO_IN_USE = or(isNull(photos.deletedAt), exists(selectItemsOfPhoto(INCOMPLETE_STATES)));

/** Oldest first, and files that have failed last, so that they hold up no other. */
export function listReadyUploads(db: Db): Promise<ReadyUpload[]> {
  return db
    .select({ photo: photos.data, state: uploads.state })
    .from(uploads)
    .innerJoin(photos, eq(photos.fileId, uploads.fileId))
    .where(and(IS_RETRYABLE, IS_PHOTO_ON_SERVER))
    .groupBy(uploads.fileId)
    .orderBy(eq(uploads.state, 'failed'), photos.takenAt);
}

export async function countReadyUploads(db: Db): Promise<number> {
  const [row] = await db
    .select({ count: count() })
    .from(uploads)
    .where(and(IS_RETRYABLE, exists(selectPhotosOfFile(IS_PHOTO_ON_SERVER))));
  return row?.count ?? 0;
}

export function listRefusedUploads(db: Db): Promise<RefusedUpload[]> {
  return db
    .select({ photo: photos.data, problem: sql<UploadProblem>`${uploads.problem}` })
    .from(uploads)
    .innerJoin(photos, eq(photos.fileId, uploads.fileId))
    .where(and(eq(uploads.state, 'failed'), isNotNull(uploads.problem), isNull(photos.deletedAt)))
    .groupBy(uploads.fileId)
    .orderBy(photos.takenAt);
}

/** Null for a file that was not captured on this phone. */
export async function findUploadState(db: Db, fileId: string): Promise<UploadState | null> {
  const [upload] = await db.select().from(uploads).where(eq(uploads.fileId, fileId));
  return upload?.state ?? null;
}

export async function setUploadState(
  transaction: Transaction,
  fileId: string,
  state: UploadState,
  problem: UploadProblem | null = null,
): Promise<void> {
  await transaction.db.update(uploads).set({ state, problem }).where(eq(uploads.fileId, fileId));
  transaction.markChanged('outbox');
}

/** Queues again the uploaded files that the pulled photo records show as missing on the server. */
export async function requeueLostUploads(transaction: Transaction): Promise<void> {
  await transaction.db
    .update(uploads)
    .set({ state: 'pending' })
    .where(
      and(eq(uploads.state, 'uploaded'), exists(selectPhotosOfFile(isNull(photos.remoteUrl)))),
    );
  transaction.markChanged('outbox');
}

async function listFileIds(db: Db, condition: SQL | undefined): Promise<string[]> {
  const rows = await db.select({ fileId: uploads.fileId }).from(uploads).where(condition);
  return rows.map(({ fileId }) => fileId);
}

/** The uploaded files that no photo record shows as missing on the server, as after a restore. */
export function listConfirmedFileIds(db: Db): Promise<string[]> {
  const mayBeLost = or(
    isNull(photos.remoteUrl),
    exists(selectItemsOfPhoto(UNSYNCED_STATES, eq(outbox.op, 'create'))),
  );
  return listFileIds(
    db,
    and(eq(uploads.state, 'uploaded'), notExists(selectPhotosOfFile(mayBeLost))),
  );
}

/** The files that were never uploaded because the user deleted or discarded all of their photos. */
export function listUnusedFileIds(db: Db): Promise<string[]> {
  return listFileIds(db, and(IS_UNCONFIRMED, notExists(selectPhotosOfFile(IS_PHOTO_IN_USE))));
}

/** The files that a photo may still need, and of which this phone has the only copy. */
export function listUnsyncedFileIds(db: Db): Promise<string[]> {
  return listFileIds(db, and(IS_UNCONFIRMED, exists(selectPhotosOfFile(IS_PHOTO_IN_USE))));
}

export async function deleteUpload(db: Db, fileId: string): Promise<void> {
  await db.delete(uploads).where(eq(uploads.fileId, fileId));
}
