import { replaceAllSql } from '../../engine/replaceAllSql';

// Characters set aside for private use hold the escaped ones meanwhile.
const ESCAPES = [
  ['~~', '\ue000', '~'],
  ['~*', '\ue001', '\\*'],
  ['~?', '\ue002', '\\?'],
];

export const WILDCARD = /[*?~]/;

export function hasWildcards(text: string): string {
  return `(contains(${text}, '*') OR contains(${text}, '?') OR contains(${text}, '~'))`;
}

/** The regular expression for a text with Excel's `*`, `?` and `~`. */
export function wildcardRegex(pattern: string): string {
  const held = replaceAllSql(
    pattern,
    ESCAPES.map(([written, holder]) => [written, holder]),
  );

  return replaceAllSql(`regexp_escape(replace(${held}, '~', ''))`, [
    ['\\*', '(?s:.*)'],
    ['\\?', '(?s:.)'],
    ...ESCAPES.map(([, holder, regex]) => [holder, regex]),
  ]);
}
