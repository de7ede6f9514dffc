import { sqlText, sqlTextList } from '../../../engine/sql';
import { openingPattern } from '../patterns';
import type { LogText } from './LogRows';

/** Put between entries, to split on. No log holds this run of controls. */
const BREAK = '\x1e\x1d\x1e';

/**
 * A table of the texts' entries, in order: `entry`, `piece` (which text, from
 * 1), `place` (in that text, from 0), `line`, `file` and `year_start`. With no
 * `leads`, each line that is not blank is an entry.
 */
export function entriesSql(texts: LogText[], leads?: string[]): string {
  const paths = sqlTextList(texts.map(({ path }) => path));
  const own = (pick: (text: LogText) => string | number) =>
    `[${texts.map(pick).join(', ')}][piece]`;

  const contents = `SELECT list_position(${paths}, filename) AS piece,
    CASE WHEN contains(content, chr(13))
      THEN replace(content || chr(10), chr(13) || chr(10), chr(10)) ELSE content END AS body
    FROM read_text(${paths})`;
  const lists = leads
    ? joinedEntriesSql(contents, leads)
    : `SELECT piece, string_split(body, chr(10)) AS entries, NULL AS numbered FROM (${contents})`;

  const labelled = `SELECT *, ${own(text => text.firstLine)} AS first_line,
    ${own(text => sqlText(text.log.name))} AS file,
    epoch_ms(${own(text => text.log.yearStart)}::BIGINT) AS year_start FROM (${lists})`;

  return String.raw`(SELECT entry, piece, place, file, year_start,
      if(place >= numbered, NULL, first_line + place) AS line
    FROM (SELECT * EXCLUDE (entries), unnest(entries) AS entry, unnest(range(len(entries))) AS place
      FROM (${labelled}))
    WHERE CASE WHEN entry >= '!' THEN true ELSE regexp_matches(entry, '\S') END)`;
}

/** Lines above the first entry belong to none, so each stands alone. */
function joinedEntriesSql(contents: string, leads: string[]): string {
  const beforeEntry = String.raw`\n+(${openingPattern(leads)}|$)`;
  const marked = `regexp_replace(chr(10) || body, ${sqlText(beforeEntry)}, '${BREAK}\\1', 'g')`;

  return `SELECT piece, list_concat(strays, parts[2:]) AS entries, len(strays) AS numbered
    FROM (SELECT *, string_split(parts[1], chr(10))[2:] AS strays
      FROM (SELECT piece, string_split(${marked}, '${BREAK}') AS parts FROM (${contents})))`;
}
