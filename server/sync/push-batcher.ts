import { MAX_PUSH_ITEM_COUNT } from '@/domain/limits';
import type { PushResponse } from '@/domain/sync/protocol';
import type { Database } from '@/server/database/connection';
import { commitPushes, type Push } from '@/server/sync/push-items';

type QueuedPush = Push & {
  readonly resolve: (response: PushResponse) => void;
  readonly reject: (error: unknown) => void;
};
type Batch = [QueuedPush, ...QueuedPush[]];

/** Removes from `queue` the pushes that fit in one batch after `first`. */
function takeBatch(first: QueuedPush, queue: QueuedPush[]): Batch {
  let itemCount = first.entries.length;
  let pushCount = 0;
  for (const { entries } of queue) {
    itemCount += entries.length;
    if (itemCount > MAX_PUSH_ITEM_COUNT) {
      break;
    }
    pushCount += 1;
  }
  return [first, ...queue.splice(0, pushCount)];
}

/**
 * Group commit. An org's writes are serial, so the pushes that arrive during one transaction share
 * the next: they need one lock, one connection and one disk flush between them.
 */
export class PushBatcher {
  private readonly queuesByOrg = new Map<string, QueuedPush[]>();

  constructor(private readonly database: Database) {}

  /** Resolves once `push` is committed. */
  submitPush(push: Push): Promise<PushResponse> {
    return new Promise((resolve, reject) => {
      const queuedPush = { ...push, resolve, reject };
      const queue = this.queuesByOrg.get(push.actor.orgId);
      if (queue) {
        queue.push(queuedPush);
      } else {
        void this.drainQueue(push.actor.orgId, [queuedPush]);
      }
    });
  }

  private async drainQueue(orgId: string, queue: QueuedPush[]): Promise<void> {
    this.queuesByOrg.set(orgId, queue);
    for (let first = queue.shift(); first; first = queue.shift()) {
      await this.commitBatch(takeBatch(first, queue));
    }
    this.queuesByOrg.delete(orgId);
  }

  private async commitBatch(batch: Batch): Promise<void> {
    try {
      const responses = await commitPushes(this.database, batch);
      responses.forEach((response, index) => batch[index]?.resolve(response));
    } catch (error) {
      if (batch.length === 1) {
        batch[0].reject(error);
        return;
      }
      // Retried separately, so that one push cannot fail another.
      await Promise.all(batch.map((push) => this.commitBatch([push])));
    }
  }
}
