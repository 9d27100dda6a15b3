import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { buildDraftCopy } from '@/domain/forms/draft-copy';
import { RuleError } from '@/domain/rules/rule-error';
import type { PushResponse, PushResult } from '@/domain/sync/protocol';
import type { Transaction } from '@/services/database/local-database';
import { outbox, type OutboxItem } from '@/services/database/local-tables';
import { findRecord, listRecords, putRecords } from '@/services/database/records';
import { splitIntoGroups, type BatchItem } from '@/services/sync/engine/push-batch';
import {
  UNSYNCED_STATES,
  deleteItems,
  isSameRecord,
  listItems,
  matchItems,
  matchRecordItems,
  updateItem,
} from '@/services/sync/outbox/items';
import { editOverlay } from '@/services/sync/outbox/overlay';
import { saveGroups, type Author } from '@/services/sync/outbox/save-writes';

/** Excludes the items that the user queued again or removed while the request was in flight. */
function matchInFlight(items: readonly BatchItem[]): SQL | undefined {
  return and(matchItems(items), inArray(sql`+${outbox.state}`, ['sent', 'replay']));
}

/** Keeps the phone's version of a survey that was submitted elsewhere as a new draft. */
async function copySurveyToDraft(
  transaction: Transaction,
  author: Author,
  item: OutboxItem,
  { server }: PushResult,
): Promise<void> {
  const { db } = transaction;
  const surveyItems = await listItems(
    db,
    matchRecordItems('surveyResponse', [item.entityId], UNSYNCED_STATES),
  );
  const survey = await findRecord(db, 'surveyResponse', item.entityId);
  if (surveyItems.length === 0 || !survey) {
    return;
  }
  try {
    if (survey.deletedAt === null) {
      const photos = await listRecords(db, 'photo', 'parentId', [survey.id]);
      const writes = buildDraftCopy(survey, photos, author.createId);
      await saveGroups(
        transaction,
        author,
        writes.map((write) => [write]),
      );
    }
    await editOverlay(transaction, surveyItems, () => deleteItems(transaction, surveyItems));
    // Until the next pull, the pulled copy would look like an editable draft with old answers.
    await putRecords(transaction, 'surveyResponse', server ? [server] : []);
  } catch (error) {
    // If the rules refuse the copy, the survey's items stay under "Needs attention".
    if (!(error instanceof RuleError)) {
      throw error;
    }
  }
}

function isSavedAfter(item: OutboxItem, refused: OutboxItem): boolean {
  // A resend or a merge keeps `sequence`, so `refused` may hold newer values than a replayed item.
  const mayBeOlder = item.acknowledgedAt !== null && refused.acknowledgedAt === null;
  return item.sequence > refused.sequence && !mayBeOlder;
}

/** A refused item must not hide the values of a later item that the server accepted. */
async function supersedeRefusedItem(
  transaction: Transaction,
  refused: OutboxItem,
  acceptedItems: readonly OutboxItem[],
): Promise<void> {
  const laterItems = acceptedItems.filter(
    (item) => isSameRecord(item, refused) && isSavedAfter(item, refused),
  );
  if (laterItems.length === 0) {
    return;
  }
  const acceptedFields = Object.assign({}, ...laterItems.map(({ payload }) => payload));
  const remainingFields = Object.entries(refused.payload).filter(
    ([field]) => !(field in acceptedFields),
  );
  await editOverlay(transaction, [refused], () =>
    remainingFields.length === 0
      ? deleteItems(transaction, [refused])
      : updateItem(transaction, {
          sequence: refused.sequence,
          payload: Object.fromEntries(remainingFields),
        }),
  );
}

async function acknowledgeItems(
  transaction: Transaction,
  items: readonly BatchItem[],
  serverTime: string,
): Promise<void> {
  const { db } = transaction;
  const refusedItems = await listItems(
    db,
    and(eq(outbox.state, 'attention'), eq(outbox.op, 'update')),
  );
  const acceptedItems = refusedItems.length > 0 ? await listItems(db, matchInFlight(items)) : [];
  await db
    .update(outbox)
    .set({
      state: sql`iif(state = 'replay', 'journal', 'acknowledged')`,
      acknowledgedAt: sql`coalesce(acknowledgedAt, ${serverTime})`,
      // The server clamped a timestamp from the future, and a replay must not undo that.
      updatedAt: sql`min(updatedAt, ${serverTime})`,
    })
    .where(matchInFlight(items));
  for (const refused of refusedItems) {
    await supersedeRefusedItem(transaction, refused, acceptedItems);
  }
  transaction.markChanged('outbox');
}

function isSubmittedSurveyConflict({ problems }: PushResult): boolean {
  return problems?.some(({ code }) => code === 'survey_submitted') ?? false;
}

/** The loser of any other conflict is in the server's history, so the phone need not keep it. */
function isKeptByServer(result: PushResult): boolean {
  return result.status !== 'rejected' && !isSubmittedSurveyConflict(result);
}

export async function storePushResults(
  transaction: Transaction,
  author: Author,
  batch: readonly BatchItem[],
  { results, serverTime }: PushResponse,
): Promise<void> {
  const resultsBySequence = new Map(batch.map(({ sequence }, index) => [sequence, results[index]]));
  const getResult = ({ sequence }: Pick<BatchItem, 'sequence'>): PushResult =>
    resultsBySequence.get(sequence) as PushResult;
  const failedItems = new Set(
    splitIntoGroups(batch)
      .filter((group) => !group.map(getResult).every(isKeptByServer))
      .flat(),
  );

  const refusedItems =
    failedItems.size > 0 ? await listItems(transaction.db, matchInFlight([...failedItems])) : [];
  await editOverlay(transaction, refusedItems, async () => {
    for (const item of refusedItems) {
      await updateItem(transaction, {
        sequence: item.sequence,
        state: 'attention',
        result: getResult(item),
      });
    }
  });
  await acknowledgeItems(
    transaction,
    batch.filter((item) => !failedItems.has(item)),
    serverTime,
  );
  for (const item of refusedItems) {
    if (isSubmittedSurveyConflict(getResult(item))) {
      await copySurveyToDraft(transaction, author, item, getResult(item));
    }
  }
}
