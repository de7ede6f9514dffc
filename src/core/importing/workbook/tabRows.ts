import { fromCol } from '@borgar/fx';
import { newId } from '../../common/ids';
import { sqlText, sqlTextList } from '../../engine/sql';
import type { ImportTools } from '../Format';
import { readLinesSql } from '../sources/readLinesSql';
import type { Piece } from '../sources/Segment';
import { cellTextSql, kindOf } from './cellTextSql';
import type { NumberStyles } from './numberStyles';
import { SharedStrings, STRINGS_PER_BLOCK } from './SharedStrings';
import { damagedWorkbook } from './WorkbookParts';
import { MARKS } from './xmlMachine';
import type { SourceRange } from '../../../ports/records/sheet';

/** What all of a workbook's tabs are read by. */
export interface Workbook {
  strings: SourceRange | null;
  styles: NumberStyles;
  is1904: boolean;
}

export interface TabRows {
  /** A SELECT of the filled cells: `line`, which counts saved rows, `col` from 0, and `text`. */
  cellsSql: string;
  /** The columns that hold a cell, in order. */
  columns: number[];
  /** Those that hold a number with decimals. */
  decimalColumns: number[];
}

export type Lines = Pick<Piece, 'path' | 'cut' | 'firstLine'>;

/** Lends `work` the cells of a piece, from line `firstLine` of the tab on. */
export async function withTabRows<T>(
  piece: Lines,
  firstLine: number,
  workbook: Workbook,
  tools: ImportTools,
  work: (rows: TabRows) => Promise<T>,
): Promise<T> {
  const { database, signal } = tools;
  const table = `cells_${newId()}`;

  try {
    await database.query(
      `CREATE TABLE ${table} AS ${savedCellsSql(piece, firstLine)}`,
      { lane: 'chunk', signal },
    );
    return await work(await readCells(table, workbook, tools));
  } finally {
    await database.query(`DROP TABLE IF EXISTS ${table}`, { lane: 'chunk' });
  }
}

/** Excel's `number` for each `line`. A row that names none follows the row before it. */
export function rowNumbersSql({ path, cut, firstLine }: Lines): string {
  return `
    SELECT line, line + coalesce(max(named - line) OVER (ORDER BY line), 0) AS number FROM (
      SELECT ${firstLine} + row_number() OVER () - 1 AS line,
        TRY_CAST(split_part(written, ${sqlText(MARKS.cell)}, 1) AS INTEGER) AS named
      FROM ${readLinesSql(path, cut.bytes)} AS lines(written))`;
}

/** Where a cell has both a value and inline text, the text comes last and counts. */
function savedCellsSql(
  { path, cut, firstLine }: Lines,
  minLine: number,
): string {
  return `
    SELECT line, parts[1] AS label, parts[greatest(len(parts), 2)] AS value
    FROM (
      SELECT line, string_split(unnest(cells), ${sqlText(MARKS.value)}) AS parts
      FROM (
        SELECT string_split(written, ${sqlText(MARKS.cell)})[2:] AS cells,
          (${firstLine} + row_number() OVER () - 1)::INTEGER AS line
        FROM ${readLinesSql(path, cut.bytes)} AS lines(written))
      WHERE line >= ${minLine})`;
}

/** Few labels differ, so they are read here and the query only looks them up. */
async function readCells(
  table: string,
  workbook: Workbook,
  tools: ImportTools,
): Promise<TabRows> {
  const strings = await SharedStrings.of(workbook.strings, tools);
  const rows = <Row extends (string | number)[]>(sql: string) =>
    tools.database.rows<Row>(sql, { lane: 'chunk', signal: tools.signal });

  const labels = (
    await rows<[string]>(`SELECT DISTINCT label FROM ${table}`)
  ).flat();
  const { placed, kinds } = placedCellsSql(table, labels, workbook);

  const used = await rows<[column: number, lastId: number, decimals: number]>(
    `SELECT col, coalesce(max(id), -1),
      count(*) FILTER (kind = ${kinds.indexOf('number')} AND contains(value, '.'))
    FROM (${placed}) GROUP BY col, id // ${STRINGS_PER_BLOCK} ORDER BY col`,
  );
  if (used.some(([, id]) => id >= strings.count)) {
    throw damagedWorkbook();
  }

  const blocks = new Set(
    used.map(([, id]) => Math.floor(id / STRINGS_PER_BLOCK)),
  );
  const texts = kinds.map(
    (kind, at) => `WHEN ${at} THEN ${cellTextSql(kind, workbook.is1904)}`,
  );

  return {
    columns: [...new Set(used.map(([column]) => column))],
    decimalColumns: used.flatMap(([column, , decimals]) =>
      decimals > 0 ? column : [],
    ),
    cellsSql: `
      SELECT line, col, nullif(text, '') AS text FROM (
        SELECT line, col, coalesce(CASE kind ${texts.join(' ')} END, value) AS text
        FROM (${placed}) LEFT JOIN ${strings.tableSql([...blocks])} USING (id))`,
  };
}

/** The filled cells, each with its `col`, its place in `kinds`, and any string's `id`. */
function placedCellsSql(table: string, labels: string[], { styles }: Workbook) {
  const labelKinds = labels.map(label => kindOf(label, styles));
  const kinds = [...new Set(['shared' as const, ...labelKinds])];
  const letters = labels.map(label => label.replace(/[^A-Z]/g, ''));

  // A cell that names no column follows the cell before it.
  const hasUnnamedCells = letters.includes('');
  const column = hasUnnamedCells
    ? 'position + coalesce(max(named - position) OVER (PARTITION BY line ORDER BY position), 0)'
    : 'named';
  const cells = hasUnnamedCells
    ? `(SELECT *, row_number() OVER (PARTITION BY line ORDER BY rowid)::INTEGER - 1 AS position FROM ${table})`
    : table;

  const meanings = `SELECT unnest(${sqlTextList(labels)}::VARCHAR[]) AS label,
    unnest([${letters.map(name => (name ? fromCol(name) : 'NULL'))}]::INTEGER[]) AS named,
    unnest([${labelKinds.map(kind => kinds.indexOf(kind))}]::INTEGER[]) AS kind`;

  const placed = `
    SELECT *, CASE WHEN kind = 0 THEN TRY_CAST(value AS INTEGER) END AS id FROM (
      SELECT line, ${column} AS col, kind, value FROM ${cells} JOIN (${meanings}) USING (label))
    WHERE value <> ''`;

  return { placed, kinds };
}
