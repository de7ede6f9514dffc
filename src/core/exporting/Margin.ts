import type { Column, ColumnType, SqlType } from '../../ports/records/sheet';
import type { MarginCell } from '../editing/Overlay';
import { sqlTextList } from '../engine/sql';
import type { Workspace } from '../sheets/Workspace';
import { ROW, spellingOf, textOf, valueOf } from '../storage/rowColumns';
import type { ExportedTable } from './ExportedTable';

/** How a format writes a cell, from its `rowColumns`. NULL for a blank. */
export type CellSql = (
  column: Pick<Column, 'index' | 'type' | 'sqlType'>,
) => string;

type WrittenCell = MarginCell & { written: string };

const SQL_TYPES: Record<ColumnType, SqlType> = {
  text: 'VARCHAR',
  number: 'DOUBLE',
  date: 'DATE',
  bool: 'BOOLEAN',
};

/** Lays a table's rows out together with the cells right of and below them. */
export class Margin {
  /** An expression over the `rowColumns` for each of the file's columns. */
  readonly rowCells: string[];
  /** The same for the rows below the data, which need only their ROW. */
  readonly belowCells: string[];
  /** How many rows follow the data, blank ones between them included. */
  readonly rowsBelow: number;

  private constructor(
    table: ExportedTable,
    cellSql: CellSql,
    cells: WrittenCell[],
  ) {
    const { rowCount } = table.snapshot.sheet;
    const width = cells.reduce(
      (most, { col }) => Math.max(most, col + 1),
      table.columns.length,
    );

    const lookups = (isBelow: boolean) =>
      Array.from({ length: width }, (_, col) =>
        lookupSql(
          cells.filter(
            cell => cell.col === col && cell.row >= rowCount === isBelow,
          ),
        ),
      );

    this.rowCells = [
      ...table.columns.map(cellSql),
      ...lookups(false).slice(table.columns.length),
    ];
    this.belowCells = lookups(true);
    this.rowsBelow = cells.reduce(
      (most, { row }) => Math.max(most, row + 1 - rowCount),
      0,
    );
  }

  static async around(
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

    return new Margin(table, cellSql, (await Promise.all(written)).flat());
  }
}

/** Writes cells of one type as a column of that type would be written. */
async function writeCells(
  cells: MarginCell[],
  cellSql: CellSql,
  work: Workspace,
): Promise<WrittenCell[]> {
  const column = {
    index: 0,
    type: cells[0].type,
    sqlType: sqlTypeOf(cells[0]),
  };
  const values = sqlTextList(cells.map(({ value }) => String(value)));
  const texts = sqlTextList(cells.map(({ text }) => text));

  const rows = await work.rows<[string]>(`
    SELECT ${cellSql(column)} FROM (
      SELECT unnest([${cells.map(({ row }) => row)}]) AS ${ROW},
        TRY_CAST(unnest(${values}) AS ${column.sqlType}) AS ${valueOf(0)},
        unnest(${texts}) AS ${textOf(0)}, unnest(${texts}) AS ${spellingOf(0)})`);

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
