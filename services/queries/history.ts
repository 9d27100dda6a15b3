import { and, desc, eq } from 'drizzle-orm';
import { tagRecord } from '@/domain/records/entities';
import type { FormTemplate } from '@/domain/records/form-template';
import type { HistoryEntry } from '@/domain/records/history';
import type { Db } from '@/services/database/local-database';
import { history } from '@/services/database/record-tables';
import { findRecord, listRecords } from '@/services/database/records';
import { getRecordName } from '@/utils/get-record-name';

const REFERENCED_ENTITIES = {
  siteId: 'site',
  assigneeId: 'user',
  candidateId: 'candidate',
  replacedById: 'asset',
} as const;

type HistoryReferences = {
  /** By the id of each record that the entry refers to. */
  readonly names: Readonly<Record<string, string | null>>;
  /** For an entry of a survey, its form. */
  readonly template: FormTemplate | null;
};

async function listEntries(db: Db, condition: ReturnType<typeof and>): Promise<HistoryEntry[]> {
  const rows = await db
    .select({ entry: history.data })
    .from(history)
    .where(condition)
    .orderBy(desc(history.createdAt));
  return rows.map(({ entry }) => entry);
}

/** Newest first. An asset's entries include those of its Wi-Fi details, which share its id. */
export function listHistory(db: Db, entityId: string): Promise<HistoryEntry[]> {
  return listEntries(db, eq(history.entityId, entityId));
}

/** The changes of `userId` that lost a conflict, newest first. */
export function listConflicts(db: Db, userId: string): Promise<HistoryEntry[]> {
  return listEntries(db, and(eq(history.actorId, userId), eq(history.action, 'conflict')));
}

export async function loadHistoryReferences(
  db: Db,
  entry: HistoryEntry,
): Promise<HistoryReferences> {
  const names: Record<string, string | null> = {};
  for (const [field, entity] of Object.entries(REFERENCED_ENTITIES)) {
    const ids = [entry.previousValues[field], entry.values[field]].filter(
      (id) => typeof id === 'string',
    );
    for (const record of ids.length > 0 ? await listRecords(db, entity, 'id', ids) : []) {
      names[record.id] = getRecordName(tagRecord(entity, record));
    }
  }
  const survey =
    entry.entity === 'surveyResponse'
      ? await findRecord(db, 'surveyResponse', entry.entityId)
      : null;
  return { names, template: survey && (await findRecord(db, 'formTemplate', survey.templateId)) };
}
