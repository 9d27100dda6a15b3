import { expect, it } from 'vitest';
import { getRecordRoute } from '@/utils/get-record-route';

it.each([
  ['job', '/site/site-1?jobId=record-1'],
  ['asset', '/asset/record-1'],
  ['wifiDetail', '/asset/asset-1'],
])('opens a %s at %s', (entity, expected) => {
  const record = { id: 'record-1', siteId: 'site-1', assetId: 'asset-1' };
  expect(getRecordRoute({ entity, record })).toBe(expected);
});
