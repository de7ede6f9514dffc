import type {
  CellEdit,
  FormulaColumn,
  WorkingCopy,
} from '../../ports/records/edit';
import type { Chunk, Column, ColumnType } from '../../ports/records/sheet';
import { uniqueName } from '../library/names';
import type { StoredSheet } from '../storage/ChunkIndex';
import { storedRowsSql, type SheetPart } from '../storage/storedRowsSql';
import { columnTypeOf } from '../storage/typing/readings';
import type { CellAddress } from './address';
import { typeOfEdit, widenedFor } from './editTypes';
import { Layout } from './Layout';
import { patchedSql, type Patch } from './patchedSql';
import type { SheetEdits } from './SheetEdits';

/** A stored sheet with its edits and formula columns laid over it. */
export interface Overlay {
  /** The imported columns, widened where an edit needs it, then formula columns. */
  columns: Column[];
  /** Has the same columns as `storedRowsSql`. Cells in the margins are left out. */
  sql(part?: SheetPart): string;
  /** By row, then column. */
  margin: MarginCell[];
  edits: SheetEdits;
  layout: Layout;
  /** One for each chunk. */
  pieces: Piece[];
}

export type OverlaidSheet = StoredSheet & Overlay;

/** A cell below or right of the data. */
export interface MarginCell extends CellAddress {
  text: string;
  type: ColumnType;
  /** A date is ISO text. */
  value: string | number | boolean;
}

export interface Piece {
  chunk: Chunk;
  /** What a copy's `origin` must be for it to stand in for the chunk. */
  origin: string;
  copy: WorkingCopy | undefined;
  edits: CellEdit[];
}

/** `restored` has the imported cells of edits that were put back after being copied. */
export function layOver(
  stored: StoredSheet,
  edits: SheetEdits,
  restored: Patch[],
): Overlay {
  const layout = new Layout(stored.sheet, edits.columns);
  const cells = [...edits.cells.values()];
  const body = cells.filter(edit => !layout.isInMargin(edit));
  const pieces = piecesOf(stored, edits, body);

  const columns = widenedColumns(stored.sheet.columns, body);
  for (const added of edits.columns) {
    const name = uniqueName(
      added.name,
      columns.map(column => column.name),
    );
    columns.push({ ...columnFor(added, columns.length), name });
  }

  const patches = pieces
    .flatMap(looseEdits)
    .map(edit => patchFor(edit, columns[edit.col]))
    .concat(restored)
    .sort((a, b) => a.row - b.row);

  const files = {
    sheet: { columns: storedColumns(columns, layout) },
    chunks: pieces.map(({ chunk, copy }) => copy?.chunk ?? chunk),
    folder: stored.folder,
  };

  function sql({
    columns: wanted = [...columns.keys()],
    rows,
  }: SheetPart = {}) {
    const inPart = patches.filter(rowTest(rows));
    const read = [...new Set(wanted)].map(index => ({
      column: columns[index],
      storedAs: storedIndex(index, layout),
      patches: inPart.filter(patch => patch.col === index),
    }));

    const rowsSql = storedRowsSql(files, {
      columns: read.map(each => each.storedAs),
      rows,
    });
    const isAsStored = read.every(
      each => each.patches.length === 0 && each.storedAs === each.column.index,
    );
    return isAsStored ? rowsSql : patchedSql(rowsSql, read);
  }

  return {
    columns,
    sql,
    margin: marginCells(cells, layout),
    edits,
    layout,
    pieces,
  };
}

/** From the first row of the first to the end of the last. */
export function rowsOfPieces(pieces: Piece[]): { start: number; end: number } {
  const last = pieces[pieces.length - 1].chunk;
  return {
    start: pieces[0].chunk.firstRow,
    end: last.firstRow + last.rowCount,
  };
}

/** The edits that are not in the piece's file yet. */
export function looseEdits({ copy, edits }: Piece): CellEdit[] {
  return copy ? edits.filter(edit => edit.revision > copy.revision) : edits;
}

export function columnFor(
  { name, sqlType }: FormulaColumn,
  index: number,
): Column {
  return {
    index,
    name,
    sqlType,
    type: columnTypeOf(sqlType),
    isFileColumn: false,
  };
}

/** Where working copies keep a column. A formula column stays put when another goes. */
export function storedIndex(index: number, layout: Layout): number {
  const added = layout.formulaColumnAt(index);
  return added ? layout.importedCount + added.slot : index;
}

/** By stored index, with gaps where formula columns were removed. */
function storedColumns(columns: Column[], layout: Layout): Column[] {
  const stored: Column[] = [];

  for (const column of columns) {
    const index = storedIndex(column.index, layout);
    stored[index] = { ...column, index };
  }
  return stored;
}

function piecesOf(
  { sheet, chunks }: StoredSheet,
  { copies }: SheetEdits,
  body: CellEdit[],
): Piece[] {
  const types = sheet.columns
    .map(({ reading, sqlType }) => `${reading}=${sqlType}`)
    .join(' ');
  const waiting = [...body].sort((a, b) => b.row - a.row);

  return chunks.map(chunk => {
    const origin = `${chunk.fileName} ${chunk.firstRow} ${types}`;
    const copy = copies.get(chunk.index);

    let kept = waiting.length;
    while (
      kept > 0 &&
      waiting[kept - 1].row < chunk.firstRow + chunk.rowCount
    ) {
      kept--;
    }

    return {
      chunk,
      origin,
      copy: copy?.origin === origin ? copy : undefined,
      edits: waiting.splice(kept),
    };
  });
}

function widenedColumns(columns: Column[], body: CellEdit[]): Column[] {
  const values = columns.map((): string[] => []);

  for (const edit of body) {
    if (typeOfEdit(edit) === columns[edit.col].type) {
      values[edit.col].push(edit.canonical);
    }
  }
  return columns.map(column => widenedFor(column, values[column.index]));
}

function patchFor(edit: CellEdit, { type }: Column): Patch {
  const text = edit.value || null;
  const typed = typeOfEdit(edit) === type ? edit.canonical : null;

  return {
    row: edit.row,
    col: edit.col,
    text,
    value: type === 'text' ? text : typed,
  };
}

function rowTest(rows: SheetPart['rows']): (patch: Patch) => boolean {
  if (!rows) {
    return () => true;
  }
  if ('start' in rows) {
    return ({ row }) => row >= rows.start && row < rows.end;
  }

  const listed = new Set(rows);
  return ({ row }) => listed.has(row);
}

function marginCells(cells: CellEdit[], layout: Layout): MarginCell[] {
  return cells
    .filter(edit => layout.isInMargin(edit) && edit.value !== '')
    .flatMap(edit => {
      const address = layout.addressOf(edit);
      const type = typeOfEdit(edit);
      const value = {
        text: edit.value,
        date: edit.canonical,
        number: Number(edit.canonical),
        bool: edit.canonical.toLowerCase() === 'true',
      }[type];

      return address ? { ...address, text: edit.value, type, value } : [];
    })
    .sort((a, b) => a.row - b.row || a.col - b.col);
}
