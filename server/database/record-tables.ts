import { getTableColumns } from 'drizzle-orm';
import type { EntityRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import { serverColumns } from '@/server/database/columns';
import { history, messages, notifications } from '@/server/database/schema/activity';
import { assets, jobAssets, wifiDetails } from '@/server/database/schema/assets';
import { formTemplates, jobs, surveyResponses } from '@/server/database/schema/jobs';
import { orgs, users } from '@/server/database/schema/orgs';
import { photos } from '@/server/database/schema/photos';
import { candidates, sites, violations } from '@/server/database/schema/sites';

/** `satisfies` makes a record field without a column a compile error. */
export const RECORD_TABLES = {
  org: orgs,
  user: users,
  site: sites,
  candidate: candidates,
  job: jobs,
  formTemplate: formTemplates,
  surveyResponse: surveyResponses,
  asset: assets,
  wifiDetail: wifiDetails,
  violation: violations,
  message: messages,
  photo: photos,
  jobAsset: jobAssets,
  notification: notifications,
  history,
} as const satisfies { [Entity in EntityName]: { $inferSelect: EntityRecord<Entity> } };

type RecordTable = (typeof RECORD_TABLES)[EntityName];
type RecordColumns<Table extends RecordTable> = Omit<
  Table['_']['columns'],
  keyof typeof serverColumns
>;

/** The selection that reads a row of `table` as its domain record. */
export function getRecordColumns<Table extends RecordTable>(table: Table): RecordColumns<Table> {
  const entries = Object.entries(getTableColumns(table)).filter(
    ([field]) => !(field in serverColumns),
  );
  return Object.fromEntries(entries) as RecordColumns<Table>;
}
