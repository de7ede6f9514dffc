import { t } from '../../../i18n';
import { replaceAllSql } from '../../engine/replaceAllSql';
import { sqlText } from '../../engine/sql';
import { readLinesSql } from '../sources/readLinesSql';
import type { Piece, Segment } from '../sources/Segment';
import { LINE_MARK, type Layout } from './recordMachines';

/** Where a table's records are, and how they are laid out. */
export interface JsonSegment extends Segment {
  layout: Layout;
  /** Set when each record is an array of cells. */
  header?: { names: string[]; firstDataRow: number };
}

type JsonPiece = Piece<JsonSegment>;

const IS_FILLED = String.raw`(ends_with(text, '}') OR regexp_matches(text, '\S'))`;

/** A piece's records as objects, for a piece that is expected to hold no surprise. */
export function quickRecordsSql({ path, cut, segment }: JsonPiece): string {
  return `SELECT ${objectSql(segment)} AS record
    FROM ${readLinesSql(path, cut.bytes)} AS lines(text) WHERE ${IS_FILLED}`;
}

/**
 * The same, with each record's `number` and source `line`. Where `is_valid` is
 * false, the record's one key holds the text as it stands.
 */
export function carefulRecordsSql(piece: JsonPiece): string {
  const { header } = piece.segment;
  const key = sqlText(t('formats.json.unreadColumn'));
  const headerRows =
    header && piece.offset === piece.segment.skip ? header.firstDataRow : 0;

  return `
    SELECT number, line, json_valid(text) AS is_valid,
      CASE WHEN is_valid THEN ${objectSql(piece.segment)}
        ELSE json_object(${key}, text)::VARCHAR END AS record
    FROM (${numberedTextsSql(piece)}) OFFSET ${headerRows}`;
}

/** Each record's `text`, with its `number` and the source `line` that it starts on. */
export function numberedTextsSql({
  path,
  firstLine,
  segment,
}: JsonPiece): string {
  const linesBefore =
    segment.layout === 'lines'
      ? 'number - 1'
      : `sum(${lineMarksSql('text')}) OVER (ROWS UNBOUNDED PRECEDING) - ${lineMarksSql('text')}`;

  return `
    SELECT number, line, ${mendedSql('text')} AS text FROM (
      SELECT *, ${firstLine} + ${linesBefore} AS line FROM (
        SELECT unnest(texts) AS text, generate_subscripts(texts, 1) AS number FROM (
          SELECT string_split(replace(replace(content, e'\\r\\n', e'\\n'), e'\\r', e'\\n'), e'\\n') AS texts
          FROM read_text(${sqlText(path)}))))
    WHERE ${IS_FILLED}`;
}

export function lineMarksSql(text: string): string {
  return `(strlen(${text}) - strlen(replace(${text}, ${sqlText(LINE_MARK)}, '')))`;
}

/** Any record as an object: cells under their positions, or else one value. */
function objectSql({ header }: JsonSegment): string {
  const key = sqlText(t('formats.json.valueColumn'));
  const positions = 'range(json_array_length(text)::BIGINT)::VARCHAR[]';
  const cells = String.raw`WHEN regexp_matches(text, '^\s*\[')
    THEN to_json(map(${positions}, json_transform(text, '["JSON"]')))::VARCHAR`;

  return String.raw`CASE WHEN ends_with(text, '}') OR regexp_matches(text, '^\s*\{') THEN text
    ${header ? cells : ''}
    ELSE json_object(${key}, text::JSON)::VARCHAR END`;
}

/** JSON allows half an emoji, as in text that was cut short. The engine does not. */
function mendedSql(text: string): string {
  // Whole pairs and escaped backslashes match first, and are put back as they were.
  const escapes = String.raw`(?i)(\\\\|\\ud[89ab]..\\ud[c-f]..)|(\\u)d[89a-f]..`;
  const marked = String.raw`regexp_replace(${text}, '${escapes}', '\1\2' || chr(1), 'g')`;

  const mended = replaceAllSql(marked, [
    ['\\u\x01', '\uFFFD'],
    ['\x01', ''],
  ]);
  return `CASE WHEN json_valid(${text}) THEN ${text} ELSE ${mended} END`;
}
