import type { AxiosInstance } from 'axios';
import { settleAll } from '@/domain/settle-all';
import type { PushResponse, PushResult } from '@/domain/sync/protocol';
import { ApiError } from '@/services/api/api-error';
import { postItems } from '@/services/api/sync-api';
import { claimBatch, splitIntoGroups, type BatchItem } from '@/services/sync/engine/push-batch';
import { storePushResults } from '@/services/sync/engine/push-results';
import type { LocalStore } from '@/services/sync/local-store';

const TOO_LARGE_RESULT: PushResult = {
  status: 'rejected',
  reason: 'limit',
  problems: [{ code: 'change_too_large' }],
};

/** A proxy may have a lower size limit than the server. A batch that it refuses is sent in halves. */
async function sendBatch(
  store: LocalStore,
  api: AxiosInstance,
  batch: readonly BatchItem[],
): Promise<PushResponse> {
  try {
    return await postItems(
      api,
      batch.map(({ json }) => json),
    );
  } catch (error) {
    if (!(error instanceof ApiError) || error.status !== 413) {
      throw error;
    }
    const groups = splitIntoGroups(batch);
    if (groups.length === 1) {
      return { results: batch.map(() => TOO_LARGE_RESULT), serverTime: store.getNow() };
    }
    const middleIndex = Math.floor(groups.length / 2);
    const first = await sendBatch(store, api, groups.slice(0, middleIndex).flat());
    const second = await sendBatch(store, api, groups.slice(middleIndex).flat());
    return { ...second, results: [...first.results, ...second.results] };
  }
}

/**
 * Sends the pending items in order, one request at a time. While a batch is in flight, the phone
 * stores the results of the previous batch and prepares the next.
 */
export async function pushOutbox(store: LocalStore, api: AxiosInstance): Promise<void> {
  const { database } = store;
  let batch = await database.runTransaction((transaction) => claimBatch(transaction, 0));
  let storingResults = Promise.resolve();
  while (batch.length > 0) {
    const sentBatch = batch;
    const lastSequence = Math.max(...sentBatch.map(({ sequence }) => sequence));
    const [response, nextBatch] = await settleAll([
      sendBatch(store, api, sentBatch),
      storingResults.then(() =>
        database.runTransaction((transaction) => claimBatch(transaction, lastSequence)),
      ),
    ]);
    storingResults = database.runTransaction((transaction) =>
      storePushResults(transaction, store, sentBatch, response),
    );
    batch = nextBatch;
  }
  await storingResults;
}
