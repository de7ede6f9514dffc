import { t } from '../../../i18n';
import { replaceAllSql } from '../../engine/replaceAllSql';
import { sqlText } from '../../engine/sql';
import type { Cells } from '../../storage/Cells';
import { flagBranchesSql, needsFlagSql, type Heading } from '../flagSql';
import type { Piece } from '../sources/Segment';
import {
  EARLY_QUOTE,
  ESCAPE,
  ESCAPE_CODES,
  escapedBy,
  FIELD_END,
  STRAY_QUOTE,
} from './dialect';

/** Just over the engine's longest line. Its own default is 32 MB a file. */
const BUFFER_BYTES = 2_100_000;

/** A row of spaces, separators or DOS's end-of-file mark is a blank row. */
const CONTENT = sqlText(`[^ \t\x1a${FIELD_END}]`);

/** Empty fields at the end of a row are only trailing separators. */
const USED_FIELDS = `CASE WHEN fields[-1] <> '' THEN len(fields)
  WHEN fields[-2] <> '' THEN len(fields) - 1
  ELSE len(${splitSql(`rtrim(record, ${sqlText(FIELD_END)})`)}) END`;

export const columnKey = String;

/** The quick way, which the engine refuses unless every row is regular. */
export function regularCells({ path, cut }: Piece, heading: Heading): Cells {
  const { names } = heading;
  const fields = names.map((_, index) => `f${index}`);
  const escaped = escapedBy(cut.state);

  return {
    from: `read_csv(${sqlText(path)},
      columns = {${fields.map(field => `${field}: 'VARCHAR'`).join(', ')}},
      delim = ${sqlText(FIELD_END)}, quote = '', escape = '', new_line = '\\n',
      header = false, auto_detect = false, hive_partitioning = false,
      parallel = false, buffer_size = ${BUFFER_BYTES})
      WHERE CASE WHEN ${needsFlagSql(heading, at => fields[at])}
        THEN error('a row to flag')
        WHEN f0 >= '!' THEN true
        ELSE regexp_matches(concat(${fields.join(', ')}), ${CONTENT}) END`,
    columns: fields.map((field, index) => ({
      key: columnKey(index),
      name: names[index],
      text: unescapedSql(field, escaped),
    })),
  };
}

/** Takes rows of any shape. Fields past the header's get columns of their own. */
export function irregularCells(
  piece: Piece,
  heading: Heading,
  width: number,
): Cells {
  const { names } = heading;
  const escaped = escapedBy(piece.cut.state);
  const lineBreaks = `len(regexp_extract_all(record, ${sqlText(`${ESCAPE}r${ESCAPE}n|${ESCAPE}[rn]`)}))`;

  const records = `SELECT record,
    CASE WHEN contains(record, ${sqlText(ESCAPE)}) THEN 1 + ${lineBreaks} ELSE 1 END AS lines
    FROM ${recordsSql(piece)}`;
  const numbered = `SELECT record,
    ${piece.firstLine} + sum(lines) OVER (ROWS UNBOUNDED PRECEDING) - lines AS line,
    ${splitSql(requotedSql('record'))} AS fields
    FROM (${records})`;

  return {
    from: `(${numbered}) WHERE regexp_matches(record, ${CONTENT})`,
    flag: flagSql(heading),
    line: 'line',
    columns: Array.from(
      { length: Math.max(width, names.length) },
      (_, index) => {
        const text = unescapedSql(fieldSql(index), escaped);

        return { key: columnKey(index), name: names[index] ?? '', text };
      },
    ),
  };
}

/** The fewest fields that a row has, and the most that one uses. */
export function shapeSql(piece: Piece): string {
  return `SELECT coalesce(min(len(fields)), 0), coalesce(max(${USED_FIELDS}), 0)
    FROM (SELECT record, ${splitSql('record')} AS fields FROM ${recordsSql(piece)} WHERE record <> '')`;
}

function recordsSql({ path }: Piece): string {
  return `(SELECT unnest(string_split(content, chr(10))) AS record FROM read_text(${sqlText(path)}))`;
}

function flagSql(heading: Heading): string {
  const expected = heading.names.length;
  const reason = (kind: 'short' | 'long', found: string) => {
    const wording = t(`importing.flags.${kind}`, { found: '#', expected });
    return `replace(${sqlText(wording)}, '#', (${found})::VARCHAR)`;
  };

  const has = (pattern: string) =>
    `regexp_matches(record, ${sqlText(pattern)})`;

  return `CASE
    WHEN contains(record, ${sqlText(EARLY_QUOTE)}) AND ${has(STRAY_QUOTE)}
      THEN CASE WHEN ${has(`${ESCAPE}[rn][^${FIELD_END}]*${STRAY_QUOTE}`)}
        THEN ${sqlText(t('importing.flags.runawayQuote'))}
        ELSE ${sqlText(t('importing.flags.strayQuote'))} END
    ${flagBranchesSql(heading, fieldSql)}
    WHEN len(fields) = ${expected} THEN NULL
    WHEN len(fields) < ${expected} THEN ${reason('short', 'len(fields)')}
    WHEN ${USED_FIELDS} > ${expected} THEN ${reason('long', USED_FIELDS)} END`;
}

function fieldSql(index: number): string {
  return `nullif(fields[${index + 1}], '')`;
}

function splitSql(record: string): string {
  return `string_split(${record}, ${sqlText(FIELD_END)})`;
}

/** Spaces after a closing quote are padding. With other text, the quotes stay. */
function requotedSql(record: string): string {
  const padding = sqlText(`${EARLY_QUOTE} +(${FIELD_END}|$)`);
  const quoted = sqlText(`([^${FIELD_END}]*)${EARLY_QUOTE}`);

  return String.raw`CASE WHEN contains(${record}, ${sqlText(EARLY_QUOTE)})
    THEN regexp_replace(regexp_replace(${record}, ${padding}, '\1', 'g'), ${quoted}, '"\1"', 'g')
    ELSE ${record} END`;
}

function unescapedSql(field: string, characters: string[]): string {
  if (characters.length === 0) {
    return field;
  }

  const plain = replaceAllSql(
    field,
    characters.map(character => [
      ESCAPE + ESCAPE_CODES.get(character),
      character,
    ]),
  );

  return `CASE WHEN contains(${field}, ${sqlText(ESCAPE)}) THEN ${plain} ELSE ${field} END`;
}
