import type { AxiosInstance } from 'axios';
import { settleAll } from '@/domain/settle-all';
import { fetchChanges } from '@/services/api/sync-api';
import type { LocalDatabase } from '@/services/database/local-database';
import { readCheckpoint } from '@/services/sync/checkpoint';
import { serializePage, storePage, type Page } from '@/services/sync/engine/pull';
import { pushOutbox } from '@/services/sync/engine/push';
import type { LocalStore } from '@/services/sync/local-store';
import { PENDING_STATES, hasItems } from '@/services/sync/outbox/items';
import { retryWaitingEntries } from '@/services/sync/queue/requeue';

/** Bounds the memory of a pull. */
const MAX_BUFFERED_PAGE_COUNT = 8;

type SyncRun = {
  readonly store: LocalStore;
  readonly api: AxiosInstance;
  readonly onRecordsPulled: (recordCount: number) => void;
};

type PageBatch = { readonly pages: readonly Page[]; readonly lastPage: Page };

/** Fetches the page after `cursor`, and further pages for as long as `shouldContinue` returns true. */
async function fetchBatch(
  { store, api }: SyncRun,
  cursor: string | null,
  shouldContinue: () => boolean,
): Promise<PageBatch> {
  const pages: Page[] = [];
  let lastPage: Page | undefined;
  do {
    lastPage = serializePage(await fetchChanges(api, lastPage?.cursor ?? cursor));
    store.clock.setServerTime(lastPage.serverTime);
    pages.push(lastPage);
  } while (lastPage.hasMore && pages.length < MAX_BUFFERED_PAGE_COUNT && shouldContinue());
  return { pages, lastPage };
}

/**
 * Stores pages until a screen needs the database, so that a large pull never blocks the app.
 * Returns how many it stored, or null if a replay is due.
 */
function storePages(database: LocalDatabase, pages: readonly Page[]): Promise<number | null> {
  return database.runTransaction(async (transaction) => {
    for (const [index, page] of pages.entries()) {
      if (page.hasMore && database.hasWaitingOperation()) {
        return index;
      }
      if (!(await storePage(transaction, page))) {
        return null;
      }
    }
    return pages.length;
  });
}

async function storeBatch(
  { store, onRecordsPulled }: SyncRun,
  { pages }: PageBatch,
): Promise<boolean> {
  const remainingPages = [...pages];
  while (remainingPages.length > 0) {
    const storedCount = await storePages(store.database, remainingPages);
    if (storedCount === null) {
      return false;
    }
    for (const { changes } of remainingPages.splice(0, storedCount)) {
      onRecordsPulled(changes.reduce((total, { ids }) => total + ids.length, 0));
    }
  }
  await store.reloadUser();
  return true;
}

/**
 * Pulls every page and returns the last cursor, or null if a replay is due. The pages that arrive
 * during one transaction share the next, because each commit encrypts most index pages again.
 */
async function pullChanges(run: SyncRun): Promise<string | null> {
  const { cursor } = await readCheckpoint(run.store.db);
  let batch = await fetchBatch(run, cursor, () => false);
  while (batch.lastPage.hasMore) {
    let isStoring = true;
    const [nextBatch, isStored] = await settleAll([
      fetchBatch(run, batch.lastPage.cursor, () => isStoring),
      storeBatch(run, batch).finally(() => (isStoring = false)),
    ]);
    if (!isStored) {
      return null;
    }
    batch = nextBatch;
  }
  return (await storeBatch(run, batch)) ? batch.lastPage.cursor : null;
}

/**
 * Pulls, and if there is anything to push, pushes and pulls again. The first pull detects a
 * restored server, so that the journal is replayed before the newer items that build on it.
 */
export async function syncRecords(run: SyncRun): Promise<void> {
  const { store, api } = run;
  const cursor = await pullChanges(run);
  if (cursor !== null) {
    await store.database.runTransaction((transaction) =>
      retryWaitingEntries(transaction, store, cursor),
    );
    if (!(await hasItems(store.db, PENDING_STATES))) {
      return;
    }
  }
  do {
    await pushOutbox(store, api);
  } while ((await pullChanges(run)) === null);
}
