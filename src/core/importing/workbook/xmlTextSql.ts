import { replaceAllSql } from '../../engine/replaceAllSql';
import { MARKS } from './xmlMachine';

const { ampersand, carriageReturn, lineFeed, sectionEnd } = MARKS;

/** XML reads every line ending as a line feed. */
const UNMARKED = [
  [carriageReturn + lineFeed, '\n'],
  [carriageReturn, '\n'],
  [lineFeed, '\n'],
  [`]]${sectionEnd}`, ''],
  [ampersand, '&amp;'],
];

const ENTITIES = [
  ['&lt;', '<'],
  ['&gt;', '>'],
  ['&quot;', '"'],
  ['&apos;', "'"],
  ['&amp;', '&'],
];

/** A character by its number: XML's two ways, and Excel's own `_x000D_`. */
const NUMBERED = '&#[0-9]+;|&#x[0-9A-Fa-f]+;|_x[0-9A-Fa-f]{4}_';

/** The text that the machine's output stands for. */
export function xmlTextSql(written: string): string {
  const unmarked = replaceAllSql(written, UNMARKED);

  return `CASE
    WHEN NOT regexp_matches(${written}, '[&${lineFeed}-${sectionEnd}]|_x') THEN ${written}
    WHEN NOT regexp_matches(${written}, '${NUMBERED}') THEN ${replaceAllSql(unmarked, ENTITIES)}
    ELSE ${replaceAllSql(withoutNumberedSql(unmarked), ENTITIES)} END`;
}

function withoutNumberedSql(text: string): string {
  const code = `TRY_CAST(replace(trim(part, '&#;_'), 'x', '0x') AS INTEGER)`;
  const isCharacter = `regexp_full_match(part, '${NUMBERED}')
    AND (${code} < 55296 OR ${code} BETWEEN 57344 AND 1114111)`;

  return `array_to_string(list_transform(
    regexp_extract_all(${text}, '${NUMBERED}|[^&_]+|.'),
    lambda part: CASE WHEN ${isCharacter} THEN replace(chr(${code}), '&', '&amp;') ELSE part END), '')`;
}
