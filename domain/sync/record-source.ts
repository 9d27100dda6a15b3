import type { EntityRecord, TaggedRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';

/** Besides `id`, the fields that rules look records up by. Both databases index them. */
export const LOOKUP_FIELDS = {
  org: [],
  user: ['role'],
  site: ['codeKey'],
  candidate: ['siteId'],
  job: ['siteId'],
  formTemplate: ['type'],
  surveyResponse: ['jobId'],
  asset: ['siteId', 'serialKey'],
  wifiDetail: [],
  violation: [],
  message: ['siteId'],
  photo: ['parentId', 'fileId'],
  jobAsset: [],
  notification: [],
  history: ['entityId'],
} as const satisfies { [Entity in EntityName]: readonly (keyof EntityRecord<Entity>)[] };

export type LookupField<Entity extends EntityName = EntityName> =
  'id' | (typeof LOOKUP_FIELDS)[Entity][number];

/** The records of `entity` whose `field` equals `value`. */
export type Lookup = {
  readonly entity: EntityName;
  readonly field: LookupField;
  readonly value: string;
};

/** The records of `entity` whose `field` is one of `values`. */
export type RecordQuery = {
  readonly entity: EntityName;
  readonly field: LookupField;
  readonly values: readonly string[];
};

/** The storage that rules read: PostgreSQL on the server, SQLite on the phone. */
export type RecordSource = {
  /**
   * A query by `id` spans all orgs, so that a create cannot take another org's id.
   * Every other query is limited to the actor's org.
   */
  loadRecords(queries: readonly RecordQuery[]): Promise<readonly TaggedRecord[]>;
};
