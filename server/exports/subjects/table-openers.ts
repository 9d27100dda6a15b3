import type { ExportSubject } from '@/domain/downloads/protocol';
import type { Database } from '@/server/database/connection';
import type { ExportScope } from '@/server/exports/export-scope';
import type { ExportTable } from '@/server/exports/export-table';
import { openAssetTable } from '@/server/exports/subjects/assets';
import { openSiteTable } from '@/server/exports/subjects/sites';
import { openSurveyTable } from '@/server/exports/subjects/surveys';
import { openViolationTable } from '@/server/exports/subjects/violations';

type TableOpener = (database: Database, scope: ExportScope) => Promise<ExportTable>;

export const TABLE_OPENERS: Record<ExportSubject, TableOpener> = {
  sites: openSiteTable,
  assets: openAssetTable,
  violations: openViolationTable,
  surveys: openSurveyTable,
};
