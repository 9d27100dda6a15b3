import type { FindCurrentSite } from '@/dev/panel/current-site';
import { getPlannedPoint } from '@/domain/geo/point';
import type { Site } from '@/domain/records/site';
import { createDb, type Db } from '@/services/database/local-database';
import { listRecords } from '@/services/database/records';
import type { DatabaseService } from '@/services/device/database';
import { readCheckpoint } from '@/services/sync/checkpoint';

const UUID_PATTERN = /[0-9a-f]{8}-[0-9a-f-]{27}/g;
const SITE_CHILD_ENTITIES = ['job', 'candidate', 'surveyResponse', 'asset', 'violation'] as const;

/** Reads the signed-in user's database from outside the app, for the dev panel and browser tests. */
type DatabaseInspector = {
  /** The service to hand to the app. */
  readonly service: DatabaseService;
  readonly findCurrentSite: FindCurrentSite;
  hasCompletedSync(): Promise<boolean>;
};

declare global {
  interface Window {
    mastlineDatabase: DatabaseInspector;
  }
}

async function findSiteOfRecords(db: Db, ids: readonly string[]): Promise<Site | undefined> {
  const children = await Promise.all(
    SITE_CHILD_ENTITIES.map((entity) => listRecords(db, entity, 'id', ids)),
  );
  const siteIds = [...ids, ...children.flat().flatMap(({ siteId }) => siteId ?? [])];
  return (await listRecords(db, 'site', 'id', siteIds))[0];
}

export function inspectDatabase(service: DatabaseService): DatabaseInspector {
  let db: Db | null = null;
  return {
    service: {
      ...service,
      async open(name, hexKey) {
        const connection = await service.open(name, hexKey);
        db = createDb(connection.execute);
        return {
          ...connection,
          close() {
            db = null;
            return connection.close();
          },
        };
      },
    },
    async findCurrentSite() {
      const site = db && (await findSiteOfRecords(db, location.href.match(UUID_PATTERN) ?? []));
      return site ? { name: site.name, ...getPlannedPoint(site) } : null;
    },
    hasCompletedSync: async () => db !== null && (await readCheckpoint(db)).lastSyncAt !== null,
  };
}
