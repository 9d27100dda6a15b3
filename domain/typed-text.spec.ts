import { expect, it } from 'vitest';
import { validateSchema } from '@/domain/problems';
import { allowNull, heightSchema } from '@/domain/records/fields';
import { fromTypedText } from '@/domain/typed-text';
import { parseDecimal } from '@/domain/units/decimal';

const requiredHeight = fromTypedText(heightSchema, parseDecimal);

it('gives the parsed value', () => {
  expect(validateSchema(requiredHeight, '5,6')).toEqual({ isValid: true, value: 5.6 });
});

it('reads blank text as null in an optional field', () => {
  const optionalHeight = fromTypedText(allowNull(heightSchema), parseDecimal);
  expect(validateSchema(optionalHeight, ' ')).toEqual({ isValid: true, value: null });
});

it.each([
  ['', 'required'],
  ['1,250', 'ambiguous_number'],
  ['151', 'too_large'],
])('reports %j as %s', (text, code) => {
  expect(validateSchema(requiredHeight, text)).toMatchObject({ problems: [{ code }] });
});
