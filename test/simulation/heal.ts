import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import type { EntityRecord } from '@/domain/records/entities';
import { ENTITY_NAMES } from '@/domain/records/entity-name';
import type { QueueItem } from '@/services/sync/queue/attention-entries';
import type { SimulatedPhone } from '@/test/simulation/simulated-phone';
import type { Violation } from '@/test/simulation/violation';
import { signIn } from '@/test/support/server-org';

const MAX_SYNC_COUNT = 10;

/**
 * Syncs until the server accepts nothing more from `phone`. One sync can queue work for the next:
 * a new draft after a conflict, or the retry of an item whose parent has just arrived.
 */
async function syncUntilSettled(phone: SimulatedPhone, email: string) {
  for (let syncCount = 0; syncCount < MAX_SYNC_COUNT; syncCount += 1) {
    const { acceptedItemCount } = phone.network;
    const outcome = await phone.sync();
    await phone.network.heal();
    await phone.recover(email);
    const hasPushed = phone.network.acceptedItemCount > acceptedItemCount;
    if (outcome === 'completed' && !hasPushed && phone.status.pendingCount === 0) {
      return;
    }
  }
}

/** Signs in each user of `phone` in turn, syncs, and calls `visit`. */
async function visitAccounts(phone: SimulatedPhone, visit?: (email: string) => Promise<void>) {
  for (const email of phone.emails) {
    await phone.recover(email);
    if (phone.store.getUser().email !== email) {
      await phone.switchUser(email);
    }
    await syncUntilSettled(phone, email);
    await visit?.(email);
  }
}

/** Ends all faults, and lets every phone send what it holds. */
export async function healPhones(phones: readonly SimulatedPhone[]) {
  await Promise.all(
    phones.map(async (phone) => {
      phone.crashes.cancelCrash();
      await phone.network.heal();
      phone.device.setOnline(true);
      await visitAccounts(phone);
    }),
  );
}

async function findDivergence(phone: SimulatedPhone, serverUrl: string, email: string) {
  const { changes } = await (await signIn(serverUrl, email)).pullAll();
  const violations: Violation[] = [];
  for (const entity of ENTITY_NAMES) {
    const indexById = (records: readonly EntityRecord[]) =>
      new Map(records.map((record) => [record.id, record]));
    const onServer = indexById(changes[entity]);
    const onPhone = indexById(
      (await phone.listRecords(entity)).filter(
        (record) => !('kind' in record && record.kind === 'sync_error'),
      ),
    );
    for (const id of new Set([...onServer.keys(), ...onPhone.keys()])) {
      if (!isDeepStrictEqual(onPhone.get(id), onServer.get(id))) {
        violations.push({
          kind: 'diverged',
          details: {
            phoneIndex: phone.index,
            entity,
            onPhone: onPhone.get(id),
            onServer: onServer.get(id),
          },
        });
      }
    }
  }
  return violations;
}

/** Collects what is under "Needs attention", discards it, and compares each phone with the server. */
export async function inspectPhones(phones: readonly SimulatedPhone[], serverUrl: string) {
  const attentionItems: QueueItem[] = [];
  const attentionFiles = new Map<string, Buffer | null>();
  const violations: Violation[] = [];

  async function inspectAccount(phone: SimulatedPhone, email: string) {
    if (phone.status.pendingCount > 0) {
      violations.push({ kind: 'stuck', details: { phoneIndex: phone.index, ...phone.status } });
    }
    const entries = await phone.listAttentionEntries();
    const items = entries.flatMap((entry) => entry.items);
    attentionItems.push(...items);
    for (const { entityId: fileId } of items.filter(
      ({ entityId, payload }) => payload.fileId === entityId,
    )) {
      const uri = await phone.session.photos.findUri({ fileId, remoteUrl: null }, 'full');
      attentionFiles.set(fileId, uri === null ? null : readFileSync(uri));
    }
    // Offline, so that no upload changes the server while other phones are compared with it.
    phone.device.setOnline(false);
    await Promise.all(entries.toReversed().map(({ id }) => phone.session.queue.discard(id)));
    violations.push(...(await findDivergence(phone, serverUrl, email)));
  }

  await Promise.all(
    phones.map((phone) => visitAccounts(phone, (email) => inspectAccount(phone, email))),
  );
  // The photo of a discarded deletion needs its file on the server after all.
  await healPhones(phones);
  return { attentionItems, attentionFiles, violations };
}
