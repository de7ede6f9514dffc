import type { Column, ColumnType, SqlType } from '../../ports/records/sheet';
import type { MarginCell } from '../editing/Overlay';
import { sqlTextList } from '../engine/sql';
import type { Workspace } from '../sheets/Workspace';
import { ROW } from '../storage/rowColumns';
import type { ExportedTable } from './ExportedTable';

/** A cell's type, and expressions for what its `rowColumns` hold. */
export interface Cell extends Pick<Column, 'type' | 'sqlType'> {
  value: string;
  text: string;
  spelling: string;
}

/** How a format writes a cell. NULL for a blank. */
export type CellSql = (cell: Cell) => string;

type WrittenCell = MarginCell & { written: string };

const SQL_TYPES: Record<ColumnType, SqlType> = {
  text: 'VARCHAR',
  number: 'DOUBLE',
  date: 'DATE',
  bool: 'BOOLEAN',
};

/** The cells right of and below the data, as expressions that need only a ROW. */
export interface Margin {
  /** One for each column past the table's own. */
  right: string[];
  /** One for each of the file's columns. */
  below: string[];
  /** How many rows follow the data, blank ones between them included. */
  rowsBelow: number;
}

export async function marginOf(
  table: ExportedTable,
  cellSql: CellSql,
  work: Workspace,
): Promise<Margin> {
  const written = [...new Set(table.margin.map(sqlTypeOf))].map(sqlType =>
    writeCells(
      table.margin.filter(cell => sqlTypeOf(cell) === sqlType),
      cellSql,
      work,
    ),
  );
  const cells = (await Promise.all(written)).flat();

  const { rowCount } = table.snapshot.sheet;
  const width = cells.reduce(
    (most, { col }) => Math.max(most, col + 1),
    table.columns.length,
  );
  const lookups = (among: WrittenCell[]) =>
    Array.from({ length: width }, (_, col) =>
      lookupSql(among.filter(cell => cell.col === col)),
    );

  return {
    right: lookups(cells.filter(({ row }) => row < rowCount)).slice(
      table.columns.length,
    ),
    below: lookups(cells.filter(({ row }) => row >= rowCount)),
    rowsBelow: cells.reduce(
      (most, { row }) => Math.max(most, row + 1 - rowCount),
      0,
    ),
  };
}

/** Writes cells of one type as a column of that type would be written. */
async function writeCells(
  cells: MarginCell[],
  cellSql: CellSql,
  work: Workspace,
): Promise<WrittenCell[]> {
  const sqlType = sqlTypeOf(cells[0]);
  const names = { value: 'value', text: 'text', spelling: 'text' };
  const values = sqlTextList(cells.map(({ value }) => String(value)));
  const texts = sqlTextList(cells.map(({ text }) => text));

  const rows = await work.rows<[string]>(`
    SELECT ${cellSql({ ...names, sqlType, type: cells[0].type })} FROM (
      SELECT unnest([${cells.map(({ row }) => row)}]) AS ${ROW},
        TRY_CAST(unnest(${values}) AS ${sqlType}) AS value,
        unnest(${texts}) AS text)`);

  return cells.map((cell, at) => ({ ...cell, written: rows[at][0] }));
}

function sqlTypeOf({ type, value }: MarginCell): SqlType {
  return type === 'date' && String(value).includes(':')
    ? 'TIMESTAMP'
    : SQL_TYPES[type];
}

function lookupSql(cells: WrittenCell[]): string {
  const rows = cells.map(({ row }) => row).join(', ');
  const texts = sqlTextList(cells.map(({ written }) => written));

  return cells.length > 0
    ? `${texts}[list_position([${rows}], ${ROW})]`
    : 'NULL::VARCHAR';
}
