import { expect, it } from 'vitest';
import { getRecordName } from '@/utils/get-record-name';

it('names an asset by its serial', () => {
  expect(getRecordName({ entity: 'asset', record: { serial: 'KR2419X' } })).toBe('KR2419X');
});

it('has no name for a photo without a caption', () => {
  expect(getRecordName({ entity: 'photo', record: { caption: '' } })).toBeNull();
});
