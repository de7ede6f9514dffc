import type { Column } from '../../../ports/records/sheet';
import { sqlText } from '../../engine/sql';
import { spellingOf, textOf } from '../../storage/rowColumns';
import { containsSql, foldCase } from './foldCase';
import { decodeTerm, escapePattern, variantPattern } from './variants';

/** Characters of a text, from 0. `end` is excluded. */
export interface TextRange {
  start: number;
  end: number;
}

/** One definition of a match, for the engine and for the screen. */
export interface Matcher {
  /** Whether a cell holds the term. NULL counts as no. */
  cellSql(column: Column): string;
  highlights(text: string): TextRange[];
}

/** Whether a term could be part of a printed value. */
const PRINTABLE = {
  number: (term: string) => /^[+-]?\d*\.?\d*(e[+-]?\d*)?$/.test(term),
  date: (term: string) =>
    '0000-00-00 00:00:00.000000'.includes(term.replace(/\d/g, '0')),
  bool: (term: string) => 'true'.includes(term) || 'false'.includes(term),
  text: () => true,
};

/** With `variants`, the term also matches however it is percent-encoded. */
export function createMatcher(term: string, variants: boolean): Matcher {
  const plain = foldCase(variants ? decodeTerm(term) : term);
  const source = variants ? variantPattern(term) : escapePattern(plain);
  const pattern = new RegExp(source, 'g');

  const spellings = variants
    ? [plain, plain.replaceAll('+', ' '), plain.replaceAll(' ', '+')]
    : [plain];

  return {
    cellSql({ index, type }) {
      // Printing numbers and dates is most of a search's work, and often needless.
      const text = spellings.some(PRINTABLE[type])
        ? textOf(index)
        : spellingOf(index);

      return variants
        ? variantSql(text, plain, source)
        : containsSql(text, plain);
    },

    highlights(text) {
      const found = term === '' ? [] : [...foldCase(text).matchAll(pattern)];
      return found.map(({ index, 0: { length } }) => ({
        start: index,
        end: index + length,
      }));
    },
  };
}

/** The pattern is slow, so it runs only on cells that could be encoded. */
function variantSql(text: string, plain: string, pattern: string): string {
  const matches = `regexp_matches(lower(${text}), ${sqlText(pattern)})`;
  const words = plain.split(/[ +]/);
  const hasWords = words.map(word => containsSql(text, word)).join(' AND ');

  return words.length === 1
    ? `CASE WHEN ${hasWords} THEN true WHEN contains(${text}, '%') THEN ${matches} END`
    : `CASE WHEN ${hasWords} OR contains(${text}, '%') THEN ${matches} END`;
}
