import { ENTITY_NAMES } from '@/domain/records/entity-name';
import type { Changes, Payload } from '@/domain/sync/protocol';
import type { Write } from '@/domain/sync/write';
import { formatRecordKey } from '@/services/sync/outbox/items';
import type { Ledger, SavedWrite } from '@/test/simulation/ledger';
import type { Violation } from '@/test/simulation/violation';
import { groupBy } from '@/utils/group-by';

/** Field values that are kept somewhere for a record. */
type Trace = Pick<Write, 'entity' | 'entityId' | 'payload'>;

/** Operations put the identifying value first in the payload. Later edits append to a text. */
function containsWrite(values: Payload, { payload }: Write): boolean {
  const [[field, expected]] = Object.entries(payload);
  const unwrapAnswers = (value: unknown) => (field === 'values' ? (value as Payload)?.note : value);
  const [actualValue, expectedValue] = [values[field], expected].map(unwrapAnswers);
  return typeof actualValue === 'string'
    ? actualValue.includes(expectedValue as string)
    : actualValue === expectedValue;
}

function listServerTraces(server: Changes): Trace[] {
  return [
    ...ENTITY_NAMES.flatMap((entity) =>
      server[entity].map((record) => ({ entity, entityId: record.id, payload: record })),
    ),
    ...server.history.flatMap(({ entity, entityId, values, previousValues }) =>
      [values, previousValues].map((payload) => ({ entity, entityId, payload })),
    ),
  ];
}

export function findLostWrites(
  ledger: Ledger,
  server: Changes,
  attentionItems: readonly Write[],
): Violation[] {
  const traces = groupBy(
    [...listServerTraces(server), ...attentionItems, ...ledger.discardedWrites],
    formatRecordKey,
  );
  const exchanges = groupBy(ledger.exchanges, ({ item }) => formatRecordKey(item));
  const writesByRecord = groupBy(ledger.savedWrites, formatRecordKey);

  function isKept(write: SavedWrite) {
    const ids = [write.entityId, ledger.mergedAssetIds.get(write.entityId)];
    return ids
      .flatMap((entityId) => traces.get(formatRecordKey({ ...write, entityId })) ?? [])
      .some(({ payload }) =>
        write.op === 'delete' ? Boolean(payload.deletedAt) : containsWrite(payload, write),
      );
  }

  function listResults(write: SavedWrite) {
    return (exchanges.get(formatRecordKey(write)) ?? [])
      .filter(({ phoneIndex }) => phoneIndex === write.phoneIndex)
      .filter(({ item }) =>
        write.op === 'delete' ? item.op === 'delete' : containsWrite(item.payload, write),
      )
      .map(({ result }) => result);
  }

  function listLaterWrites(write: SavedWrite) {
    const writes = writesByRecord.get(formatRecordKey(write));
    return writes
      .slice(writes.indexOf(write) + 1)
      .filter(({ phoneIndex }) => phoneIndex === write.phoneIndex);
  }

  /** History leaves out push tokens, deletions and drafts, so there a newer write leaves no trace. */
  function wasOverwrittenOnServer(write: SavedWrite) {
    const isSharedDraft =
      write.entity === 'surveyResponse' &&
      writesByRecord
        .get(formatRecordKey(write))
        .some(({ phoneIndex }) => phoneIndex !== write.phoneIndex);
    const statuses = listResults(write).map(({ status }) => status);
    return write.op === 'delete'
      ? statuses.some((status) => status !== 'rejected')
      : (isSharedDraft || 'pushToken' in write.payload) && statuses.includes('ok');
  }

  /** The server refused the value, and the user replaced it, by an edit or by merging a duplicate. */
  function wasCorrected(write: SavedWrite) {
    const [field] = Object.keys(write.payload);
    const mergedWrites = ledger.savedWrites.filter(
      ({ entityId, phoneIndex }) =>
        phoneIndex === write.phoneIndex && ledger.mergedAssetIds.get(entityId) === write.entityId,
    );
    return (
      listResults(write).some(({ status }) => status === 'rejected') &&
      [...listLaterWrites(write), ...mergedWrites].some(({ payload }) => field in payload)
    );
  }

  /** The user's other phone submitted the survey. The answers are copied unless the user deleted them. */
  function wasCopiedToDraft(write: SavedWrite) {
    const wasRefused = (exchanges.get(formatRecordKey(write)) ?? []).some(
      ({ phoneIndex, result }) =>
        phoneIndex === write.phoneIndex && result.problems?.[0].code === 'survey_submitted',
    );
    return (
      wasRefused &&
      (!('values' in write.payload) ||
        listLaterWrites(write).some(({ op }) => op === 'delete') ||
        server.surveyResponse.some((survey) => containsWrite(survey, write)))
    );
  }

  return ledger.savedWrites
    .filter(
      (write) =>
        ![isKept, wasOverwrittenOnServer, wasCorrected, wasCopiedToDraft].some((check) =>
          check(write),
        ),
    )
    .map((write) => ({
      kind: 'lost',
      details: { write, exchanges: exchanges.get(formatRecordKey(write)) },
    }));
}
