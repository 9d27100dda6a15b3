import { expect, it } from 'vitest';
import { CBRS_TEMPLATE, HMNO_TEMPLATE } from '@/domain/forms/built-in/templates';
import { EMPTY_DRAFT, addPhotoAnswers, copyAnswers, setAnswer } from '@/domain/forms/draft-state';

it('clears the method together with its height', () => {
  const draft = setAnswer(EMPTY_DRAFT, 'antennaHeight', 7.5, 'ar');
  expect(setAnswer(draft, 'antennaHeight', null, 'manual')).toEqual(EMPTY_DRAFT);
});

it('lists the photo ids of visible photo fields only', () => {
  const state = { values: { mountType: 'rooftop' }, repeatCounts: {} };
  const photos = [
    { id: 'first', fieldKey: 'mountPhoto' },
    { id: 'hidden', fieldKey: 'poleTagPhoto' },
    { id: 'second', fieldKey: 'mountPhoto' },
  ];
  expect(addPhotoAnswers(HMNO_TEMPLATE, state, photos)).toEqual({
    mountType: 'rooftop',
    mountPhoto: ['first', 'second'],
  });
});

it('copies neither photos, nor AR methods, nor answers that the form refuses', () => {
  const source = {
    values: { antennaHeight: 7.5, antennaGain__2: 18, mountPhoto: ['id'], verdict: 'obsolete' },
    repeatCounts: { antenna: 2 },
    heightMethods: { antennaHeight: 'ar' },
  };
  expect(copyAnswers(CBRS_TEMPLATE, source)).toEqual({
    values: { antennaHeight: 7.5, antennaGain__2: 18 },
    repeatCounts: { antenna: 2 },
    heightMethods: {},
  });
});
