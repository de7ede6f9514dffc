import type { Reading } from '../../../ports/records/sheet';
import { FLAG } from '../rowColumns';
import { dateSql } from './dateSql';
import { anyOf, matchesSql } from './matchesSql';
import { numberSql } from './numberSql';
import { partsOf } from './readings';

const NO_VALUE = anyOf(
  String.raw`n/?a|n\.a\.?|<na>|nan|nat|\(?null\)?|\\n|none|nil|\(blank\)`,
  'missing|unknown|undefined|tb[acd]|-?inf(?:inity)?|(?:grand |sub)?totals?:?',
  String.raw`(?:[$£€] *)?-{1,3}|[–—.?]|0000-00-00(?: 00:00:00)?`,
  String.raw`#(?:n/a|name\?|(?:div/0|value|ref|num|null|spill|calc)!)`,
);

/** The value that a reading finds in `text`, or NULL when it finds none. */
export function valueSql(text: string, reading: Reading): string {
  const parts = partsOf(reading);

  switch (parts.kind) {
    case 'text':
      return text;
    case 'bool':
      return `CASE WHEN ${matchesSql(text, '(?i) *true *')} THEN true
        WHEN ${matchesSql(text, '(?i) *false *')} THEN false END`;
    case 'number':
      return numberSql(text, parts.notation, parts.places);
    case 'date':
      return dateSql(text, parts.notation, parts.precision);
    case 'given':
      return `TRY_CAST(${text} AS ${parts.sqlType})`;
  }
}

/** False for `N/A` and the like, and for stray words in flagged rows. */
export function tellsTypeSql(text: string): string {
  const isPlaceholder = matchesSql(
    text,
    String.raw`(?i)[\s\x{a0}]*${NO_VALUE}?\s*`,
  );

  return `(NOT ${isPlaceholder}
    AND (${FLAG} IS NULL OR regexp_matches(${text}, '(?i)[0-9]|true|false')))`;
}

/** The text, but only where the value would print differently. */
export function spellingSql(value: string, text: string): string {
  return `CASE WHEN CAST(${value} AS VARCHAR) = ${text} THEN NULL ELSE ${text} END`;
}
