import { and, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { MAX_IDENTIFIER_LENGTH } from '@/domain/limits';

/** iOS types a curly apostrophe. */
const EQUIVALENT_CHARACTERS = ['aáàâäã', 'cç', 'eéèêë', 'iíìîï', 'nñ', 'oóòôöõ', 'uúùûü', "'’"];
const NEEDS_CHARACTER_CLASS = /[\p{L}'’*?[]/gu;
const NEEDS_WILDCARD = new RegExp(`[^a-z0-9]|[${EQUIVALENT_CHARACTERS.join('')}]`, 'gu');

/** GLOB with a character class for each letter, because LIKE ignores case only in ASCII. */
function buildGlobPattern(lowerCaseWord: string): string {
  const pattern = lowerCaseWord.replace(NEEDS_CHARACTER_CLASS, (character) => {
    const variants = EQUIVALENT_CHARACTERS.find((group) => group.includes(character)) ?? character;
    return `[${variants}${variants.toUpperCase()}]`;
  });
  return `*${pattern}*`;
}

/** LIKE is several times faster than GLOB, so a looser LIKE pattern rejects most rows first. */
function matchesWord(column: SQLWrapper, lowerCaseWord: string): SQL {
  const likePattern = `%${lowerCaseWord.replace(NEEDS_WILDCARD, '_')}%`;
  return sql`(${column} like ${likePattern} and ${column} glob ${buildGlobPattern(lowerCaseWord)})`;
}

/**
 * The condition that each word of `search` occurs literally in one of `columns`, ignoring case and
 * accents. Undefined for a blank search.
 */
export function matchesSearch(columns: readonly SQLWrapper[], search = ''): SQL | undefined {
  const words = search.slice(0, MAX_IDENTIFIER_LENGTH).toLowerCase().match(/\S+/g) ?? [];
  return and(...words.map((word) => or(...columns.map((column) => matchesWord(column, word)))));
}
