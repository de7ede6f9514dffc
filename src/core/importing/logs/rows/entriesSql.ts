import { sqlText, sqlTextList } from '../../../engine/sql';
import { openingPattern } from '../patterns';
import type { LogText } from './LogRows';

/** Put between entries, to split on. No log holds this run of controls. */
const BREAK = '\x1e\x1d\x1e';

/** More than the lines of any text. */
const AFTER_STRAYS = 100_000_000;

/** A crash leaves NUL bytes for the lines that were never flushed to disk. */
const CONTENT_WITHOUT_NUL_RUNS = String.raw`CASE WHEN contains(content, chr(0))
  THEN regexp_replace(content, '(?m)^\x00+', '', 'g') ELSE content END`;

/**
 * A table of the texts' entries, in order: `entry`, `piece` (which text, from
 * 1), `place` (rising within a text), `line`, `file` and `year_start`. With no
 * `leads`, each line that is not blank is an entry, and `place` counts lines.
 */
export function entriesSql(texts: LogText[], leads?: string[]): string {
  const paths = sqlTextList(texts.map(({ path }) => path));
  const own = (pick: (text: LogText) => string | number) =>
    `[${texts.map(pick).join(', ')}][piece]`;

  const bodies = `(SELECT list_position(${paths}, filename) AS piece,
    ${own(text => text.firstLine)} AS first_line,
    ${own(text => sqlText(text.log.name))} AS file,
    epoch_ms(${own(text => text.log.yearStart)}::BIGINT) AS year_start,
    CASE WHEN contains(content, chr(13))
      THEN replace(content || chr(10), chr(13) || chr(10), chr(10)) ELSE content END AS body
    FROM (SELECT filename, ${CONTENT_WITHOUT_NUL_RUNS} AS content FROM read_text(${paths})))`;

  const entries = leads
    ? joinedEntriesSql(bodies, leads)
    : `(SELECT *, first_line + place AS line FROM ${splitSql(bodies, 'string_split(body, chr(10))', 'place')})`;

  return String.raw`(SELECT body AS entry, piece, place, line, file, year_start FROM ${entries}
    WHERE CASE WHEN body >= '!' THEN true ELSE regexp_matches(body, '\S') END)`;
}

/** Lines above the first entry belong to none, so each stands alone. */
function joinedEntriesSql(bodies: string, leads: string[]): string {
  const beforeEntry = String.raw`(?:^|\n+)(${openingPattern(leads)}|$)`;
  const marked = `regexp_replace(body, ${sqlText(beforeEntry)}, '${BREAK}\\1', 'g')`;

  const parts = splitSql(bodies, `string_split(${marked}, '${BREAK}')`, 'part');
  const strays = 'if(part = 0, string_split(body, chr(10)), [body])';

  return `(SELECT *, if(part = 0, stray, ${AFTER_STRAYS} + part) AS place,
    if(part = 0, first_line + stray, NULL) AS line FROM ${splitSql(parts, strays, 'stray')})`;
}

/** A row for each item of a list, as its `body`, numbered from 0. */
function splitSql(from: string, list: string, number: string): string {
  return `(SELECT * EXCLUDE (items), unnest(items) AS body, unnest(range(len(items))) AS ${number}
    FROM (SELECT * EXCLUDE (body), ${list} AS items FROM ${from}))`;
}
