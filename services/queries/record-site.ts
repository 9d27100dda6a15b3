import type { EntityName } from '@/domain/records/entity-name';
import { PHOTO_PARENT_ENTITIES } from '@/domain/records/photo';
import type { Site } from '@/domain/records/site';
import type { Db } from '@/services/database/local-database';
import { findRecord } from '@/services/database/records';

/** The site that a record belongs to, directly or through its parent. */
export async function findParentSite(db: Db, entity: EntityName, id: string): Promise<Site | null> {
  const record = await findRecord(db, entity, id);
  if (!record) {
    return null;
  }
  if ('parentType' in record) {
    return findParentSite(db, PHOTO_PARENT_ENTITIES[record.parentType], record.parentId);
  }
  if ('assetId' in record) {
    return findParentSite(db, 'asset', record.assetId);
  }
  return 'siteId' in record && record.siteId ? findRecord(db, 'site', record.siteId) : null;
}
