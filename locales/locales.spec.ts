import { expect, it } from 'vitest';
import { ENGLISH_NAMESPACES } from '@/locales/en/namespaces';
import { SPANISH_NAMESPACES } from '@/locales/es/namespaces';

function flattenTexts(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text: string) {
  return [...new Set([...text.matchAll(/\{\{(\w+)/g)].map(([, name]) => name))].sort();
}

const englishTexts = new Map(flattenTexts(ENGLISH_NAMESPACES));
const spanishTexts = new Map(flattenTexts(SPANISH_NAMESPACES));

it('has the same keys in English and Spanish', () => {
  expect([...spanishTexts.keys()].sort()).toEqual([...englishTexts.keys()].sort());
});

it('uses the same placeholders in English and Spanish', () => {
  const mismatchedKeys = [...spanishTexts]
    .filter(
      ([key, text]) =>
        `${listPlaceholders(text)}` !== `${listPlaceholders(englishTexts.get(key) ?? '')}`,
    )
    .map(([key]) => key);
  expect(mismatchedKeys).toEqual([]);
});
