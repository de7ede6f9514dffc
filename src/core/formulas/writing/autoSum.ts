import { formatAddress } from '../../editing/address';
import { typeOfEdit } from '../../editing/editTypes';
import type { OverlaidSheet } from '../../editing/Overlay';
import { placeKey } from '../../editing/SheetEdits';
import type { SheetTable } from '../../sheets/SheetTable';
import type { Workspace } from '../../sheets/Workspace';
import { ROW, spellingOf, valueOf } from '../../storage/rowColumns';
import { storedValue } from '../ranges/storedValue';
import { Scope } from '../sql/Scope';
import { has } from '../sql/Value';
import { reorders } from './bindFormula';

export const AUTO_FUNCTIONS = [
  'SUM',
  'AVERAGE',
  'COUNT',
  'MIN',
  'MAX',
] as const;

type AutoFunction = (typeof AUTO_FUNCTIONS)[number];

/** Positions in the view. */
export interface NumberRun {
  first: number;
  last: number;
}

interface Above {
  work: Workspace;
  sheet: OverlaidSheet;
  table: SheetTable;
  col: number;
}

/** How far above the selection the numbers may end. */
const MAX_GAP = 100;

/** The unbroken run of numbers nearest above a position, or null. */
export async function numbersAbove(
  above: Above,
  position: number,
): Promise<NumberRun | null> {
  const shown = await above.table.rowCount();
  const inData = above.sheet.columns[above.col] ? Math.min(position, shown) : 0;
  const typed = await typedNumbers(above, shown, inData, position);

  async function lastBefore(end: number, isNumber: boolean, start: number) {
    for (let at = end - 1; at >= Math.max(start, inData); at--) {
      if (typed.has(at) === isNumber) {
        return at;
      }
    }
    return lastInData(above, { start, end: Math.min(end, inData) }, isNumber);
  }

  const last = await lastBefore(
    position,
    true,
    Math.max(position - MAX_GAP, 0),
  );
  return last < 0
    ? null
    : { first: (await lastBefore(last, false, 0)) + 1, last };
}

export function autoFormula(col: number, { first, last }: NumberRun): string {
  const [from, to] = [first, last].map(row => formatAddress({ row, col }));
  return `=SUM(${from}:${to})`;
}

/** The function of a formula that has AutoSum's form. */
export function autoFunctionOf(formula: string): AutoFunction | undefined {
  const name = /^=(\w+)\(\w+:\w+\)$/.exec(formula)?.[1].toUpperCase();
  return AUTO_FUNCTIONS.find(each => each === name);
}

export function withAutoFunction(formula: string, name: AutoFunction): string {
  return formula.replace(/\w+/, name);
}

/** The positions from `start` up to `end` that hold a number typed into a margin. */
async function typedNumbers(
  { sheet, table, col }: Above,
  shown: number,
  start: number,
  end: number,
) {
  const { edits, layout } = sheet;

  // A run of typed cells is no longer than there are edits.
  const from = Math.max(start, end - edits.cells.size - MAX_GAP);
  const dataRows =
    from < shown
      ? await table.sourceRows({ start: from, end: Math.min(end, shown) })
      : [];
  const positions = Array.from(
    { length: end - from },
    (_, offset) => from + offset,
  );

  return new Set(
    positions.filter((at, offset) => {
      const row = dataRows[offset] ?? layout.rowCount + at - shown;
      const edit = edits.cells.get(placeKey(layout.placeOf({ row, col })));

      return edit && typeOfEdit(edit) === 'number';
    }),
  );
}

/** The last position in the range that is, or is not, a number. -1 without one. */
async function lastInData(
  { work, sheet, table, col }: Above,
  range: { start: number; end: number },
  isNumber: boolean,
): Promise<number> {
  const column = sheet.columns[col];
  if (range.start >= range.end || column.type === 'date') {
    return -1;
  }

  const isReordered = reorders(table.view);
  const isShort = range.end - range.start <= MAX_GAP;
  const listed =
    isReordered && isShort ? await table.sourceRows(range) : undefined;

  const scope = new Scope(
    sheet.sql({ columns: [col], rows: isReordered ? listed : range }),
  );
  const value = storedValue(column, valueOf(col), spellingOf(col), scope);
  const matching = `${scope.select(ROW)} WHERE ${has(value, 'number')} = ${isNumber}`;

  const [[last]] = await work.rows<[number | null]>(
    isReordered
      ? `SELECT max(position) FROM (
           SELECT ${ROW}, row_number() OVER () - 1 + ${range.start} AS position
           FROM (${await table.orderSql(range)})) SEMI JOIN (${matching}) USING (${ROW})`
      : `SELECT max(${ROW}) FROM (${matching})`,
  );
  return last ?? -1;
}
