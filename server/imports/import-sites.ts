import { eq } from 'drizzle-orm';
import { planImport, type ImportPlan, type StoredSite } from '@/domain/imports/plan-import';
import { WHOLE_FILE_ROW } from '@/domain/imports/problems';
import type {
  ColumnChoice,
  ImportOptions,
  ImportOutcome,
  ImportResponse,
} from '@/domain/imports/protocol';
import type { SiteList } from '@/domain/imports/site-list';
import type { Actor } from '@/domain/records/user';
import type { Database, Queryable } from '@/server/database/connection';
import { sites } from '@/server/database/schema/sites';
import { readSiteFile } from '@/server/imports/read-site-file';
import { saveSites } from '@/server/imports/save-sites';
import { writeInBatches } from '@/server/records/write-in-batches';

type ImportRequest = ImportOptions & { readonly file: Buffer; readonly columns: ColumnChoice };

/** Several times what a site takes on a loaded server. */
const MAX_MS_PER_SITE = 2;

function loadStoredSites(database: Queryable, orgId: string): Promise<StoredSite[]> {
  const { id, code, name, plannedLat, plannedLng, geofenceRadiusM } = sites;
  return database
    .select({ id, code, name, plannedLat, plannedLng, geofenceRadiusM })
    .from(sites)
    .where(eq(sites.orgId, orgId));
}

function shouldSave({ problems }: ImportPlan, { dryRun, skipProblemRows }: ImportOptions): boolean {
  return !dryRun && problems.every(({ row }) => skipProblemRows && row !== WHOLE_FILE_ROW);
}

async function applySiteList(
  database: Database,
  actor: Actor,
  list: SiteList,
  options: ImportOptions,
): Promise<ImportPlan> {
  if (options.dryRun) {
    return planImport(list, await loadStoredSites(database, actor.orgId), options);
  }
  const expectedDurationMs = list.sites.length * MAX_MS_PER_SITE;
  return writeInBatches(
    database,
    actor.orgId,
    expectedDurationMs,
    async (transaction, writeBatch) => {
      const plan = planImport(list, await loadStoredSites(transaction, actor.orgId), options);
      if (shouldSave(plan, options)) {
        await saveSites(transaction, writeBatch, actor, plan);
      }
      return plan;
    },
  );
}

export async function importSites(
  database: Database,
  actor: Actor,
  { file, columns, ...options }: ImportRequest,
): Promise<ImportResponse> {
  const { layout, list } = await readSiteFile(file, columns, options.sheet);
  const plan = await applySiteList(database, actor, list, options);
  const countSites = (outcome: ImportOutcome): number =>
    plan.sites.filter((site) => site.outcome === outcome).length;
  const saved = shouldSave(plan, options);
  const isRefused = !saved && !options.dryRun;
  return {
    created: isRefused ? 0 : countSites('created'),
    updated: isRefused ? 0 : countSites('updated'),
    unchanged: countSites('unchanged'),
    saved,
    ...layout,
    sites: plan.sites,
    problems: plan.problems,
  };
}
