/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle's builder types are only inferable. */
import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { AssetStatus, AssetType } from '@/domain/records/asset';
import type { Candidate } from '@/domain/records/candidate';
import type { EntityRecord } from '@/domain/records/entities';
import type { EntityName } from '@/domain/records/entity-name';
import type { HistoryEntry } from '@/domain/records/history';
import type { JobStatus, JobType } from '@/domain/records/job';
import type { JobAssetAction } from '@/domain/records/job-asset';
import type { NotificationKind } from '@/domain/records/notification';
import type { PhotoParentType } from '@/domain/records/photo';
import type { SurveyResponse } from '@/domain/records/survey-response';
import type { Role } from '@/domain/records/user';
import type { Severity, ViolationCategory } from '@/domain/records/violation';

const STORED = { mode: 'stored' } as const;

const extractField = (field: string) => sql.raw(`data ->> '${field}'`);
const generateText = <Value extends string = string>(field: string) =>
  text(field).$type<Value>().generatedAlwaysAs(extractField(field), STORED);
const generateNumber = (field: string) =>
  real(field).generatedAlwaysAs(extractField(field), STORED);

const createRecordColumns = <Entity extends EntityName>() => ({
  id: text().primaryKey(),
  /** The `generation` of the pull that last delivered the record. */
  generation: integer().notNull().default(0),
  /** The server's copy with the outbox laid over it. The other columns are generated from it. */
  data: text({ mode: 'json' }).$type<EntityRecord<Entity>>().notNull(),
});

export const orgs = sqliteTable('org', createRecordColumns<'org'>());

export const users = sqliteTable('user', {
  name: generateText('name').notNull(),
  role: generateText<Role>('role').notNull(),
  ...createRecordColumns<'user'>(),
});

export const sites = sqliteTable(
  'site',
  {
    code: generateText('code').notNull(),
    codeKey: generateText('codeKey').notNull(),
    name: generateText('name').notNull(),
    plannedLat: generateNumber('plannedLat').notNull(),
    plannedLng: generateNumber('plannedLng').notNull(),
    ...createRecordColumns<'site'>(),
  },
  (table) => [
    // Also covers the site search.
    index('site_codeKey').on(table.codeKey, table.code, table.name),
    index('site_position').on(table.plannedLat, table.plannedLng),
  ],
);

export const candidates = sqliteTable(
  'candidate',
  {
    siteId: generateText('siteId').notNull(),
    kind: generateText<Candidate['kind']>('kind').notNull(),
    plannedLat: generateNumber('plannedLat').notNull(),
    plannedLng: generateNumber('plannedLng').notNull(),
    surveyedLat: generateNumber('surveyedLat'),
    surveyedLng: generateNumber('surveyedLng'),
    ...createRecordColumns<'candidate'>(),
  },
  (table) => [index('candidate_siteId').on(table.siteId)],
);

export const jobs = sqliteTable(
  'job',
  {
    siteId: generateText('siteId').notNull(),
    type: generateText<JobType>('type').notNull(),
    status: generateText<JobStatus>('status').notNull(),
    assigneeId: generateText('assigneeId').notNull(),
    dueDate: generateText('dueDate').notNull(),
    ...createRecordColumns<'job'>(),
  },
  (table) => [
    index('job_siteId').on(table.siteId, table.status, table.dueDate),
    index('job_status').on(table.status, table.dueDate),
    index('job_assigneeId').on(table.assigneeId, table.status, table.dueDate),
  ],
);

export const formTemplates = sqliteTable('formTemplate', {
  type: generateText<JobType>('type').notNull(),
  version: generateNumber('version').notNull(),
  ...createRecordColumns<'formTemplate'>(),
});

export const surveyResponses = sqliteTable(
  'surveyResponse',
  {
    jobId: generateText('jobId').notNull(),
    siteId: generateText('siteId'),
    candidateId: generateText('candidateId').notNull(),
    authorId: generateText('authorId').notNull(),
    status: generateText<SurveyResponse['status']>('status').notNull(),
    deletedAt: generateText('deletedAt'),
    ...createRecordColumns<'surveyResponse'>(),
  },
  (table) => [
    index('surveyResponse_jobId').on(table.jobId),
    index('surveyResponse_siteId').on(table.siteId),
    index('surveyResponse_status').on(table.status),
  ],
);

export const assets = sqliteTable(
  'asset',
  {
    siteId: generateText('siteId').notNull(),
    type: generateText<AssetType>('type').notNull(),
    status: generateText<AssetStatus>('status').notNull(),
    serialKey: generateText('serialKey').notNull(),
    mac: generateText('mac'),
    make: generateText('make').notNull(),
    model: generateText('model').notNull(),
    lat: generateNumber('lat'),
    lng: generateNumber('lng'),
    ...createRecordColumns<'asset'>(),
  },
  (table) => [
    index('asset_siteId').on(table.siteId),
    index('asset_serialKey').on(table.serialKey),
    index('asset_catalog').on(table.make, table.model, table.serialKey, table.mac, table.type),
    index('asset_mac')
      .on(table.mac)
      .where(sql`mac is not null`),
  ],
);

export const wifiDetails = sqliteTable(
  'wifiDetail',
  {
    mac: generateText('mac').notNull(),
    ...createRecordColumns<'wifiDetail'>(),
  },
  (table) => [index('wifiDetail_mac').on(table.mac)],
);

export const violations = sqliteTable(
  'violation',
  {
    siteId: generateText('siteId').notNull(),
    candidateId: generateText('candidateId'),
    category: generateText<ViolationCategory>('category').notNull(),
    severity: generateText<Severity>('severity').notNull(),
    voidReason: generateText('voidReason'),
    createdAt: generateText('createdAt').notNull(),
    ...createRecordColumns<'violation'>(),
  },
  (table) => [index('violation_siteId').on(table.siteId)],
);

export const messages = sqliteTable(
  'message',
  {
    siteId: generateText('siteId').notNull(),
    sentAt: generateText('sentAt').notNull(),
    ...createRecordColumns<'message'>(),
  },
  (table) => [index('message_siteId').on(table.siteId, table.sentAt)],
);

export const photos = sqliteTable(
  'photo',
  {
    parentType: generateText<PhotoParentType>('parentType').notNull(),
    parentId: generateText('parentId').notNull(),
    fileId: generateText('fileId').notNull(),
    remoteUrl: generateText('remoteUrl'),
    takenAt: generateText('takenAt').notNull(),
    voidReason: generateText('voidReason'),
    deletedAt: generateText('deletedAt'),
    ...createRecordColumns<'photo'>(),
  },
  (table) => [index('photo_parentId').on(table.parentId), index('photo_fileId').on(table.fileId)],
);

export const jobAssets = sqliteTable(
  'jobAsset',
  {
    jobId: generateText('jobId').notNull(),
    assetId: generateText('assetId').notNull(),
    action: generateText<JobAssetAction>('action').notNull(),
    ...createRecordColumns<'jobAsset'>(),
  },
  (table) => [index('jobAsset_jobId').on(table.jobId), index('jobAsset_assetId').on(table.assetId)],
);

export const notifications = sqliteTable(
  'notification',
  {
    kind: generateText<NotificationKind>('kind').notNull(),
    refId: generateText('refId').notNull(),
    read: integer({ mode: 'boolean' }).generatedAlwaysAs(extractField('read'), STORED).notNull(),
    createdAt: generateText('createdAt').notNull(),
    ...createRecordColumns<'notification'>(),
  },
  (table) => [
    index('notification_createdAt').on(table.createdAt),
    index('notification_read').on(table.read, table.refId),
  ],
);

export const history = sqliteTable(
  'history',
  {
    entity: generateText<EntityName>('entity').notNull(),
    entityId: generateText('entityId').notNull(),
    action: generateText<HistoryEntry['action']>('action').notNull(),
    actorId: generateText('actorId').notNull(),
    createdAt: generateText('createdAt').notNull(),
    ...createRecordColumns<'history'>(),
  },
  (table) => [
    index('history_entityId').on(table.entityId),
    index('history_actorId').on(table.actorId, table.action),
  ],
);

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
} as const satisfies Record<EntityName, unknown>;
