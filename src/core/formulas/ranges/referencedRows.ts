import type { PinnedRows, Reference } from '../../../ports/records/edit';
import type { Layout } from '../../editing/Layout';
import type { OverlaidSheet } from '../../editing/Overlay';
import { readFilesSql } from '../../storage/chunkFiles';
import { ROW } from '../../storage/rowColumns';
import type { Calculation } from '../Calculation';
import { POSITION, type RowSource } from '../sql/Scope';

/** The rows of a range, in order. */
export interface RangeRows extends RowSource {
  height: number;
  top: number | null;
  /** No row lies outside these source rows. `end` is excluded. */
  bounds: { start: number; end: number };
  sourceRowAt(position: number): Promise<number>;
}

/** So few pinned rows are fetched by number, rather than by scanning the sheet. */
const MAX_LISTED_ROWS = 200;

/** The first and last column index. Null when either has been removed. */
export function columnSpan(
  { cols }: Reference,
  layout: Layout,
): [number, number] | null {
  const [first, last] = cols.map(col => layout.columnIndex(col));
  return first === null || last === null ? null : [first, last];
}

export function pinnedRowsSql(
  { folder }: OverlaidSheet,
  rows: PinnedRows,
): string {
  return `SELECT file_row_number AS ${POSITION}, ${ROW}
    FROM ${readFilesSql([`${folder}/${rows.fileName}`])}`;
}

export function spanRows(
  sheet: OverlaidSheet,
  start: number,
  end: number,
): RangeRows {
  const marginStart = Math.max(start, sheet.layout.rowCount);

  return {
    key: `${sheet.sheet.id} ${start} ${end}`,
    height: end - start,
    top: start,
    bounds: { start, end },
    sourceRowAt: async position => start + position,
    sql: columns =>
      withMargin(
        `SELECT ${ROW} - ${start} AS ${POSITION}, *
         FROM (${sheet.sql({ columns, rows: { start, end } })})`,
        { start: marginStart, end, position: marginStart - start },
      ),
  };
}

export async function pinnedRows(
  sheet: OverlaidSheet,
  pinned: PinnedRows,
  calculation: Calculation,
  isOrderFree: boolean,
): Promise<RangeRows> {
  const { rowCount } = sheet.layout;
  const { count, below } = pinned;
  const order = pinnedRowsSql(sheet, pinned);

  const rowsWhere = async (condition: string) => {
    const sql = `SELECT ${ROW} FROM (${order}) WHERE ${condition}`;
    return (await calculation.rows<[number]>(sql, 'page')).flat();
  };
  const rows = count <= MAX_LISTED_ROWS ? await rowsWhere('true') : undefined;
  const margin = { start: rowCount, end: rowCount + below, position: count };

  // One bit for each row takes far less memory than a join.
  const bits = `SELECT bitstring_agg(${ROW}, 0, ${rowCount}) FROM (${order})`;
  const unorderedSql = (columns: number[]) =>
    withMargin(
      `SELECT ${ROW} AS ${POSITION}, * FROM (${sheet.sql({ columns })})
       WHERE get_bit((${bits}), ${ROW}::INTEGER) = 1`,
      margin,
    );

  return {
    key: `${pinned.fileName} ${below}`,
    height: count + below,
    top: null,
    bounds: { start: 0, end: rowCount + below },
    sourceRowAt: async position =>
      position < count
        ? (await rowsWhere(`${POSITION} = ${position}`))[0]
        : rowCount + position - count,
    sql: columns =>
      withMargin(
        `SELECT * FROM (${sheet.sql({ columns, rows })}) JOIN (${order}) USING (${ROW})`,
        margin,
      ),
    unorderedSql: isOrderFree && !rows ? unorderedSql : undefined,
  };
}

/** Adds blank rows for the part of a range that lies below the data. */
function withMargin(
  dataSql: string,
  { start, end, position }: { start: number; end: number; position: number },
): string {
  return start < end
    ? `${dataSql} UNION ALL BY NAME
       SELECT range - ${start} + ${position} AS ${POSITION}, range AS ${ROW}
       FROM range(${start}, ${end})`
    : dataSql;
}
