import { expect, it } from 'vitest';
import type { DraftState } from '@/domain/forms/draft-state';
import type { FormDefinition } from '@/domain/forms/layout';
import { removeInstance } from '@/domain/forms/repeat-instances';
import type { Photo } from '@/domain/records/photo';

const SECTION = { key: 'antenna', title: 'Antennas', repeatLabel: 'Sector' };
const FORM: FormDefinition = {
  sections: [SECTION],
  fields: [
    { key: 'note', label: 'Note', kind: 'text', required: false },
    { key: 'height', label: 'Height', kind: 'height', required: false, section: 'antenna' },
    { key: 'view', label: 'View', kind: 'photo', required: false, section: 'antenna' },
  ],
};
const DRAFT: DraftState = {
  values: { note: 'Shared', height: 1, height__2: 2, height__3: 3 },
  heightMethods: { height__2: 'manual', height__3: 'ar' },
  repeatCounts: { antenna: 3 },
};
const PHOTOS = ['view', 'view__2', 'view__3'].map(
  (fieldKey, index) => ({ id: `photo${index + 1}`, fieldKey }) as Photo,
);

const removal = removeInstance(FORM, { draft: DRAFT, photos: PHOTOS }, SECTION, 1);

it('moves the answers and height methods of later instances up', () => {
  expect(removal.draft).toEqual({
    values: { note: 'Shared', height: 1, height__2: 3 },
    heightMethods: { height__2: 'ar' },
    repeatCounts: { antenna: 2 },
  });
});

it("deletes the instance's photos and moves those of later instances up", () => {
  expect(removal.photoWrites).toMatchObject([
    { entityId: 'photo2', op: 'delete' },
    { entityId: 'photo3', op: 'update', payload: { fieldKey: 'view__2' } },
  ]);
});
