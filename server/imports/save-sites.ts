import { sql } from 'drizzle-orm';
import type { ImportPlan } from '@/domain/imports/plan-import';
import type { ImportedSite } from '@/domain/imports/protocol';
import type { Actor } from '@/domain/records/user';
import { applyPush } from '@/domain/sync/apply-push';
import { listValidItems, parsePushEntry } from '@/domain/sync/parse-push';
import { prefetchItems } from '@/domain/sync/prefetch-items';
import { buildCreate, type Write } from '@/domain/sync/write';
import type { Transaction } from '@/server/database/connection';
import { ConcurrentWriteError, type BatchWriter } from '@/server/records/write-in-batches';

/** Small enough that the rules for one batch hold the event loop for only a few milliseconds. */
const BATCH_SIZE = 250;

function buildSiteWrite(
  site: ImportedSite,
  storedId: string | undefined,
  createId: () => string,
): Write {
  const { row, outcome, previous = {}, ...fields } = site;
  if (!storedId) {
    return buildCreate('site', createId(), fields);
  }
  const payload = Object.fromEntries(Object.entries(fields).filter(([field]) => field in previous));
  return { entity: 'site', entityId: storedId, op: 'update', payload };
}

/** Moving a site also moves its primary candidate. */
async function lockSites(transaction: Transaction, siteIds: readonly string[]): Promise<void> {
  const ids = sql.param(siteIds);
  await transaction.execute(sql`select from sites where id = any(${ids}) for no key update`);
  await transaction.execute(
    sql`select from candidates where site_id = any(${ids}) for no key update`,
  );
}

/** Writes the created and updated sites of `plan` as a push by `actor` would. */
export async function saveSites(
  transaction: Transaction,
  writeBatch: BatchWriter,
  actor: Actor,
  { sites, storedIds }: ImportPlan,
): Promise<void> {
  // Updates go last, so that their row locks are held for the shortest time.
  const changedSites = ['created', 'updated'].flatMap((outcome) =>
    sites.filter((site) => site.outcome === outcome),
  );
  for (let offset = 0; offset < changedSites.length; offset += BATCH_SIZE) {
    const batch = changedSites.slice(offset, offset + BATCH_SIZE);
    const updatedIds = batch.flatMap((site) => storedIds.get(site) ?? []);
    if (updatedIds.length > 0) {
      await lockSites(transaction, updatedIds);
    }
    await writeBatch(async (context) => {
      const entries = batch.map((site) =>
        parsePushEntry({
          ...buildSiteWrite(site, storedIds.get(site), context.createId),
          updatedAt: context.now,
        }),
      );
      await prefetchItems(listValidItems(entries), { ...context, actor });
      const { results } = await applyPush(entries, new Map(), { ...context, actor });
      // The plan has validated every site, so only a write made since then can cause a failure.
      const failure = results.find(({ status }) => status !== 'ok');
      if (failure) {
        throw new ConcurrentWriteError(`An imported site was refused: ${failure.message}`);
      }
    });
  }
}
