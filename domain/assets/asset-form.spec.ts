import { expect, it } from 'vitest';
import {
  createAssetFormSchema,
  pickEditedFields,
  toAssetFormValues,
} from '@/domain/assets/asset-form';

const schema = createAssetFormSchema('imperial');
const initialValues = toAssetFormValues(
  {
    siteId: '7b0c1c53-4f0e-4c55-9c1c-2f4f4a1d8a11',
    type: 'radio',
    make: 'Kestrel',
    model: 'SC-4800',
    serial: 'KR1',
    mountHeightM: 7.5,
    heightMethod: 'ar',
  },
  'imperial',
);

function getEditedFields(changes: object) {
  const values = { ...initialValues, ...changes };
  return pickEditedFields(schema.parse(values).fields, initialValues, values);
}

it('writes only the edited field, so that a height is not rounded to inches', () => {
  expect(getEditedFields({ make: ' Northwave ' })).toEqual({ make: 'Northwave' });
});

it('makes the method manual when a second height is typed', () => {
  expect(getEditedFields({ deviceHeightM: `18' 6"` })).toEqual({
    deviceHeightM: 5.6388,
    heightMethod: 'manual',
  });
});

it('clears the method with the last height', () => {
  expect(getEditedFields({ mountHeightM: '' })).toEqual({ mountHeightM: null, heightMethod: null });
});

it('writes both coordinates of a new position', () => {
  expect(getEditedFields({ position: { lat: 1, lng: 2 } })).toEqual({ lat: 1, lng: 2 });
});
