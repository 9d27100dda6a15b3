import { groupBy } from '@/domain/group-by';
import { ENTITY_NAMES, type EntityName } from '@/domain/records/entity-name';
import type { Changes } from '@/domain/sync/protocol';
import { MARKER_PATTERN, type Ledger } from '@/test/simulation/ledger';
import type { Violation } from '@/test/simulation/violation';
import type { TestUser } from '@/test/support/server-org';

const SERVER_CREATED_ENTITIES: readonly EntityName[] = ['history', 'notification'];

function findDuplicates<Value>(values: readonly Value[], getKey: (value: Value) => unknown[]) {
  return [...groupBy(values, (value) => JSON.stringify(getKey(value))).values()].filter(
    ({ length }) => length > 1,
  );
}

/** Everything on the server: the union of what `users` receive. */
export async function readServerRecords(users: readonly TestUser[]): Promise<Changes> {
  const pulls = await Promise.all(users.map((user) => user.pullAll()));
  const entries = ENTITY_NAMES.map((entity) => {
    const records = pulls.flatMap<{ id: string }>(({ changes }) => changes[entity]);
    return [entity, [...new Map(records.map((record) => [record.id, record])).values()]];
  });
  return Object.fromEntries(entries);
}

export function findRepeatedEffects({ exchanges }: Ledger, server: Changes): Violation[] {
  const changedResults = findDuplicates(exchanges, ({ item }) => [item.id]).filter((repeats) =>
    repeats.some(({ result }) => result.status !== repeats[0].result.status),
  );
  const repeatedNotifications = findDuplicates(
    server.notification.filter(({ excerpt }) => MARKER_PATTERN.test(excerpt)),
    ({ userId, excerpt }) => [userId, excerpt],
  );
  const repeatedUpdates = findDuplicates(
    server.history.filter(
      ({ action, values }) => action === 'update' && MARKER_PATTERN.test(JSON.stringify(values)),
    ),
    ({ entityId, values }) => [entityId, values],
  );
  return [...changedResults, ...repeatedNotifications, ...repeatedUpdates].map((details) => ({
    kind: 'repeated',
    details,
  }));
}

/** Apart from one draft for each conflict on a submitted survey, only saves create records. */
export function findUnsavedRecords(
  ledger: Ledger,
  server: Changes,
  seedRecords: Changes,
): Violation[] {
  const knownIds = new Set([
    ...[...ledger.savedWrites, ...ledger.undeterminedWrites]
      .filter(({ op }) => op === 'create')
      .map(({ entityId }) => entityId),
    ...Object.values(seedRecords).flatMap((records) => records.map(({ id }) => id)),
  ]);
  const surveyConflicts = groupBy(
    ledger.exchanges.filter(({ result }) => result.problems?.[0].code === 'survey_submitted'),
    ({ phoneIndex, item }) => `${phoneIndex}/${item.entityId}`,
  );
  const unknownRecords = ENTITY_NAMES.filter(
    (entity) => !SERVER_CREATED_ENTITIES.includes(entity),
  ).flatMap((entity) => {
    const records =
      entity === 'photo' ? server.photo.filter(({ id, fileId }) => id === fileId) : server[entity];
    return [...records]
      .filter(({ id }) => !knownIds.has(id))
      .slice(entity === 'surveyResponse' ? surveyConflicts.size : 0);
  });
  return unknownRecords.map((details) => ({ kind: 'unsaved', details }));
}

export function findBrokenConstraints(server: Changes): Violation[] {
  const primaries = groupBy(
    server.candidate.filter(({ kind }) => kind === 'primary'),
    ({ siteId }) => siteId,
  );
  return [
    ...server.site.filter(({ id }) => primaries.get(id)?.length !== 1),
    ...findDuplicates(server.asset, ({ serial }) => [serial.trim().toLowerCase()]),
  ].map((details) => ({ kind: 'constraint', details }));
}

export async function findDamagedPhotos(
  { photoBytes, exchanges }: Ledger,
  server: Changes,
  users: readonly TestUser[],
  attentionFiles: ReadonlyMap<string, Buffer | null>,
): Promise<Violation[]> {
  const deletedIds = new Set(
    server.photo.filter(({ deletedAt }) => deletedAt !== null).map(({ id }) => id),
  );
  const files = [...attentionFiles];
  // The file of a photo that its author deleted in time is never uploaded.
  for (const { authorId, fileId, parentType, remoteUrl } of server.photo.filter(
    (photo) => photo.remoteUrl !== null || !deletedIds.has(photo.fileId),
  )) {
    const reader = users.find(({ user }) =>
      parentType === 'survey' ? user.id === authorId : user.role === 'admin',
    );
    files.push([fileId, remoteUrl && (await reader.requestBody('GET', remoteUrl))]);
  }
  return files
    .filter(([fileId, content]) => !content?.equals(photoBytes.get(fileId)))
    .map(([fileId, content]) => ({
      kind: 'photo',
      details: {
        fileId,
        byteCount: content?.length,
        photos: server.photo.filter((photo) => photo.fileId === fileId),
        exchanges: exchanges.filter(({ item }) => item.entityId === fileId),
      },
    }));
}
