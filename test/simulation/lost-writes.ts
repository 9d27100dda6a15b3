import { groupBy } from '@/domain/group-by';
import { ENTITY_NAMES } from '@/domain/records/entity-name';
import type { Changes, Payload } from '@/domain/sync/protocol';
import type { Write } from '@/domain/sync/write';
import { formatRecordKey } from '@/services/sync/outbox/items';
import type { Ledger, SavedWrite } from '@/test/simulation/ledger';
import type { Violation } from '@/test/simulation/violation';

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

  /** The key of the written record, and of the record that it was merged into. */
  function listRecordKeys({ entity, entityId }: SavedWrite) {
    const merge = ledger.merges.get(entityId);
    const ids = merge ? [entityId, merge.existingId] : [entityId];
    return ids.map((id) => formatRecordKey({ entity, entityId: id }));
  }

  function listExchanges(write: SavedWrite) {
    return listRecordKeys(write).flatMap((key) => exchanges.get(key) ?? []);
  }

  function listOwnExchanges(write: SavedWrite) {
    return listExchanges(write).filter(({ phoneIndex }) => phoneIndex === write.phoneIndex);
  }

  function isKept(write: SavedWrite) {
    return listRecordKeys(write)
      .flatMap((key) => traces.get(key) ?? [])
      .some(({ payload }) =>
        write.op === 'delete' ? Boolean(payload.deletedAt) : containsWrite(payload, write),
      );
  }

  function listResults(write: SavedWrite) {
    return listOwnExchanges(write)
      .filter(({ item }) =>
        write.op === 'delete' ? item.op === 'delete' : containsWrite(item.payload, write),
      )
      .map(({ result }) => result);
  }

  function listLaterWrites(write: SavedWrite) {
    const writes = writesByRecord.get(formatRecordKey(write));
    const merge = ledger.merges.get(write.entityId);
    const writesAfterMerge = merge
      ? ledger.savedWrites
          .slice(merge.savedWriteCount)
          .filter(
            ({ entity, entityId }) => entity === write.entity && entityId === merge.existingId,
          )
      : [];
    return [...writes.slice(writes.indexOf(write) + 1), ...writesAfterMerge].filter(
      ({ phoneIndex }) => phoneIndex === write.phoneIndex,
    );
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

  /** The user replaced a value that the server refused, or an unsent fix of a refused record. */
  function wasCorrected(write: SavedWrite) {
    const [field] = Object.keys(write.payload);
    const results = listResults(write);
    const recordResults = listOwnExchanges(write).map(({ result }) => result);
    return (
      (results.length > 0 ? results : recordResults).some(({ status }) => status === 'rejected') &&
      listLaterWrites(write).some(({ payload }) => field in payload)
    );
  }

  /** The user's other phone submitted the survey. The answers are copied unless the user deleted them. */
  function wasCopiedToDraft(write: SavedWrite) {
    const wasRefused = listOwnExchanges(write).some(
      ({ result }) => result.problems?.[0].code === 'survey_submitted',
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
      details: { write, laterWrites: listLaterWrites(write), exchanges: listExchanges(write) },
    }));
}
