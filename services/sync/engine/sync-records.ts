import type { AxiosInstance } from 'axios';
import type { PullResponse } from '@/domain/sync/protocol';
import { fetchChanges } from '@/services/api/sync-api';
import { readCheckpoint } from '@/services/sync/checkpoint';
import { storePage } from '@/services/sync/engine/pull';
import { pushOutbox } from '@/services/sync/engine/push';
import type { LocalStore } from '@/services/sync/local-store';
import { PENDING_STATES, hasItems } from '@/services/sync/outbox/items';
import { retryWaitingEntries } from '@/services/sync/queue/requeue';
import { settleAll } from '@/utils/settle-all';

type SyncRun = {
  readonly store: LocalStore;
  readonly api: AxiosInstance;
  readonly onRecordsPulled: (recordCount: number) => void;
};

async function fetchPage({ store, api }: SyncRun, cursor: string | null): Promise<PullResponse> {
  const page = await fetchChanges(api, cursor);
  store.clock.setServerTime(page.serverTime);
  return page;
}

async function applyPage(
  { store, onRecordsPulled }: SyncRun,
  page: PullResponse,
): Promise<boolean> {
  const isStored = await store.database.runTransaction((transaction) =>
    storePage(transaction, page),
  );
  if (isStored) {
    onRecordsPulled(Object.values(page.changes).reduce((total, { length }) => total + length, 0));
    await store.reloadUser();
  }
  return isStored;
}

/** Pulls every page, fetching the next while one is stored. Returns null if a replay is due. */
async function pullChanges(run: SyncRun): Promise<{ readonly cursor: string } | null> {
  let page = await fetchPage(run, (await readCheckpoint(run.store.db)).cursor);
  while (page.hasMore) {
    const [nextPage, isStored] = await settleAll([
      fetchPage(run, page.cursor),
      applyPage(run, page),
    ]);
    if (!isStored) {
      return null;
    }
    page = nextPage;
  }
  return (await applyPage(run, page)) ? page : null;
}

/**
 * Pulls, and if there is anything to push, pushes and pulls again. The first pull detects a
 * restored server, so that the journal is replayed before the newer items that build on it.
 */
export async function syncRecords(run: SyncRun): Promise<void> {
  const { store, api } = run;
  const pull = await pullChanges(run);
  if (pull) {
    await store.database.runTransaction((transaction) =>
      retryWaitingEntries(transaction, store, pull.cursor),
    );
    if (!(await hasItems(store.db, PENDING_STATES))) {
      return;
    }
  }
  do {
    await pushOutbox(store, api);
  } while (!(await pullChanges(run)));
}
