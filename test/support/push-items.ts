import { randomUUID } from 'node:crypto';
import { offsetPoint } from '@/domain/geo/point';

export const SITE_POINT = { lat: 39.7525, lng: -104.995 };
export const POINT_400_M_AWAY = offsetPoint(SITE_POINT, 0, 400);

let lastTimeMs = 0;

/** The current time, and later than every instant returned before. */
export function createTimestamp() {
  lastTimeMs = Math.max(Date.now(), lastTimeMs + 1);
  return new Date(lastTimeMs).toISOString();
}

export function buildItem(entity: string, op: string, entityId: string, payload: object = {}) {
  return { id: randomUUID(), entity, entityId, op, payload, updatedAt: createTimestamp() };
}

export function buildCreateItem(entity: string, payload: object) {
  return buildItem(entity, 'create', randomUUID(), payload);
}

export function buildUpdateItem(entity: string, entityId: string, payload: object) {
  return buildItem(entity, 'update', entityId, payload);
}

export function groupItems<Item extends object>(items: readonly Item[]) {
  const groupId = randomUUID();
  return items.map((item) => ({ ...item, groupId }));
}

const PLANNED_POINT = { plannedLat: SITE_POINT.lat, plannedLng: SITE_POINT.lng };

export function buildSiteItem(fields: object = {}) {
  const code = `DEN-${randomUUID().slice(0, 8)}`;
  return buildCreateItem('site', { code, name: 'Larimer rooftop', ...PLANNED_POINT, ...fields });
}

export function buildCandidateItem(siteId: string, fields: object = {}) {
  const candidate = { siteId, kind: 'alternate', label: 'A', ...PLANNED_POINT };
  return buildCreateItem('candidate', { ...candidate, ...fields });
}

export function buildJobItem(siteId: string, assigneeId: string, fields: object = {}) {
  const job = { siteId, assigneeId, type: 'asset_audit', dueDate: '2027-03-01' };
  return buildCreateItem('job', { ...job, ...fields });
}

export function buildAssetItem(siteId: string, fields: object = {}) {
  const asset = { siteId, type: 'radio', make: 'Kestrel', model: 'SC-4800', serial: randomUUID() };
  return buildCreateItem('asset', { ...asset, ...fields });
}

export function buildWifiDetailItem(assetId: string, fields: object = {}) {
  return buildItem('wifiDetail', 'create', assetId, {
    ssid: 'Harbor-5G',
    band: '5',
    channel: 36,
    mac: '00:00:5E:00:53:A1',
    signalDbm: -55,
    downMbps: 240,
    upMbps: 35,
    ...fields,
  });
}

export function buildViolationItem(siteId: string, fields: object = {}) {
  const violation = { siteId, category: 'grounding', severity: 'high', description: 'No bond' };
  return buildCreateItem('violation', { ...violation, ...fields });
}

export function buildPhotoItem(parentType: string, parentId: string, fields: object = {}) {
  return buildCreateItem('photo', { parentType, parentId, ...fields });
}
