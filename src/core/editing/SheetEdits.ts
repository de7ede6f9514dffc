import type {
  CellEdit,
  FormulaColumn,
  Place,
  WorkingCopy,
} from '../../ports/records/edit';
import type { Change } from '../../ports/SheetStore';

/** All that has been laid over one sheet. It is replaced, never changed. */
export interface SheetEdits {
  /** By `placeKey`. */
  cells: ReadonlyMap<string, CellEdit>;
  /** From left to right. */
  columns: readonly FormulaColumn[];
  /** By chunk index. */
  copies: ReadonlyMap<number, WorkingCopy>;
}

export interface EditChanges {
  cells?: CellEdit[];
  removedCells?: Place[];
  columns?: FormulaColumn[];
  removedColumns?: number[];
  copies?: WorkingCopy[];
  removedCopies?: number[];
}

export const NO_EDITS: SheetEdits = {
  cells: new Map(),
  columns: [],
  copies: new Map(),
};

export function placeKey({ row, col }: Place): string {
  return `${row}:${col}`;
}

export function placeFromKey(key: string): Place {
  const [row, col] = key.split(':').map(Number);
  return { row, col };
}

export function latestRevision(cells: CellEdit[]): number {
  return cells.reduce((latest, cell) => Math.max(latest, cell.revision), 0);
}

export function withChanges(
  edits: SheetEdits,
  changes: EditChanges,
): SheetEdits {
  const byCol = new Map(edits.columns.map(column => [column.col, column]));
  const columns = changed(
    byCol,
    column => column.col,
    changes.columns,
    changes.removedColumns,
  );

  return {
    cells: changed(
      edits.cells,
      placeKey,
      changes.cells,
      changes.removedCells?.map(placeKey),
    ),
    columns: [...columns.values()].sort((a, b) => a.col - b.col),
    copies: changed(
      edits.copies,
      copy => copy.index,
      changes.copies,
      changes.removedCopies,
    ),
  };
}

export function storeChanges(sheetId: string, changes: EditChanges): Change[] {
  const { cells = [], columns = [], copies = [] } = changes;
  const {
    removedCells = [],
    removedColumns = [],
    removedCopies = [],
  } = changes;

  return [
    ...removedCells.map(({ row, col }): Change => ({
      remove: 'cellEdits',
      where: { sheetId, row, col },
    })),
    ...removedColumns.map((col): Change => ({
      remove: 'formulaColumns',
      where: { sheetId, col },
    })),
    ...removedCopies.map((index): Change => ({
      remove: 'workingCopies',
      where: { sheetId, index },
    })),
    ...cells.map((record): Change => ({ put: 'cellEdits', record })),
    ...columns.map((record): Change => ({ put: 'formulaColumns', record })),
    ...copies.map((record): Change => ({ put: 'workingCopies', record })),
  ];
}

function changed<Key, Item>(
  items: ReadonlyMap<Key, Item>,
  keyOf: (item: Item) => Key,
  added: Item[] = [],
  removed: Key[] = [],
): ReadonlyMap<Key, Item> {
  const result = new Map(items);

  removed.forEach(key => result.delete(key));
  added.forEach(item => result.set(keyOf(item), item));
  return result;
}
