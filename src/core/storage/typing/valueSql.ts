import type { Reading } from '../../../ports/records/sheet';
import { t } from '../../../i18n';
import { sqlText } from '../../engine/sql';
import { FLAG } from '../rowColumns';
import { dateSql } from './dateSql';
import { matchesSql } from './matchesSql';
import { numberSql } from './numberSql';
import { partsOf } from './readings';

/** Around a placeholder or alone, as in `-inf`, `$ -` and `..`. */
const PUNCTUATION = ' \t\u00a0-–—+=_.…:*?!#()<>$€£¥';

const PLACEHOLDERS = [
  '',
  '0000-00-00 00:00:00',
  ...String.raw`n/a na n.a n/d n.d n/v nv nan nat null \n none nil blank missing
    unknown undefined tba tbc tbd inf infinity 0000-00-00 total totals subtotal
    name div/0 value ref num spill calc wert valeur`.split(/\s+/),
  'grand total',
  'not available',
  'not applicable',
];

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
  // One literal binds much sooner than a list of them, in a thousand columns.
  const placeholders = `string_split(${sqlText(PLACEHOLDERS.join('|'))}, '|')`;

  return `CASE WHEN ${text} IS NULL THEN false
    WHEN list_contains(${placeholders}, lower(trim(${text}, ${sqlText(PUNCTUATION)}))) THEN false
    WHEN ${FLAG} IS NULL THEN true
    WHEN ${isAsideSql()} THEN false
    ELSE regexp_matches(lower(${text}), '[0-9]|true|false') END`;
}

/** A row that is set aside shows its cells, but gives them no values. */
export function unlessAsideSql(value: string): string {
  return `CASE WHEN ${isAsideSql()} THEN NULL ELSE ${value} END`;
}

function isAsideSql(): string {
  const flags = [t('importing.flags.note'), t('importing.flags.totalsAside')];
  return `${FLAG} IN (${flags.map(sqlText).join(', ')})`;
}

/** The text, but only where the value would print differently. */
export function spellingSql(value: string, text: string): string {
  return `CASE WHEN CAST(${value} AS VARCHAR) = ${text} THEN NULL ELSE ${text} END`;
}
