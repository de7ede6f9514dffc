import pLimit from 'p-limit';
import type { WorkingCopy } from '../../ports/records/edit';
import type { Column } from '../../ports/records/sheet';
import type { Workspace } from '../sheets/Workspace';
import { chunkCopy, sealFile } from '../storage/chunkFiles';
import { FLAG, LINE, spellingOf, valueOf } from '../storage/rowColumns';
import { newEditFileName } from './editFiles';
import type { EditDeps } from './EditStore';
import {
  rowsOfPieces,
  storedIndex,
  type OverlaidSheet,
  type Piece,
} from './Overlay';
import { latestRevision, placeKey } from './SheetEdits';

/** A column that is computed while the copies are written. */
export interface ComputedColumn {
  /** With its stored index. */
  column: Column;
  /** A SELECT of `value` and `spelling` for each of a piece's rows, in order. */
  cellsSql(piece: Piece): string;
}

interface StoredCells {
  column: Column;
  value: string;
  spelling: string;
}

interface CopyOptions {
  computed?: ComputedColumn;
  onWritten?(): void;
}

/** Writes pieces of a sheet as they read now. A failure leaves no file behind. */
export async function writeCopies(
  { ports }: EditDeps,
  work: Workspace,
  sheet: OverlaidSheet,
  pieces: Piece[],
  { computed, onWritten }: CopyOptions = {},
): Promise<WorkingCopy[]> {
  const stored = storedCells(sheet, computed);
  const cells = stored.flatMap(({ column: { index }, value, spelling }) => [
    `${value} AS ${valueOf(index)}`,
    `${spelling} AS ${spellingOf(index)}`,
  ]);
  const list = [FLAG, LINE, ...cells].join(', ');
  const paths: string[] = [];

  async function write(piece: Piece): Promise<WorkingCopy> {
    const fileName = newEditFileName('copy');
    const path = `${sheet.folder}/${fileName}`;
    const { sql, layout } = chunkCopy(
      `SELECT ${list} FROM ${rowsOf(sheet, piece, computed)}`,
      stored.map(each => each.column),
      path,
    );

    paths.push(path);
    await work.rows(sql, { lane: 'chunk' });
    const checksum = await sealFile(ports.files, path);
    onWritten?.();

    return {
      sheetId: sheet.sheet.id,
      index: piece.chunk.index,
      chunk: { ...piece.chunk, fileName, layout, checksum },
      origin: piece.origin,
      edits: piece.edits.map(placeKey),
      revision: latestRevision(piece.edits),
      fills: piece.copy?.fills ?? {},
    };
  }

  const inTurn = pLimit(ports.device.cores);
  const writes = pieces.map(piece => inTurn(write, piece));

  try {
    return await Promise.all(writes);
  } catch (error) {
    await work.close();
    await Promise.allSettled(writes);
    await Promise.all(paths.map(path => ports.files.remove(path)));
    throw error;
  }
}

function rowsOf(
  sheet: OverlaidSheet,
  piece: Piece,
  computed?: ComputedColumn,
): string {
  const rows = `(${sheet.sql({ rows: rowsOfPieces([piece]) })})`;

  return computed
    ? `${rows} POSITIONAL JOIN (${computed.cellsSql(piece)})`
    : rows;
}

/** By stored index. The place of a removed formula column holds blanks. */
function storedCells(
  { columns, layout }: OverlaidSheet,
  computed?: ComputedColumn,
) {
  const stored: StoredCells[] = [];

  for (const column of columns) {
    const index = storedIndex(column.index, layout);
    stored[index] = {
      column: { ...column, index },
      value: valueOf(column.index),
      spelling: spellingOf(column.index),
    };
  }
  if (computed) {
    const { column } = computed;
    stored[column.index] = { column, value: 'value', spelling: 'spelling' };
  }

  return Array.from(stored, (cells, index) => cells ?? blanks(index));
}

function blanks(index: number): StoredCells {
  return {
    column: {
      index,
      name: '',
      type: 'text',
      sqlType: 'VARCHAR',
      isFileColumn: false,
    },
    value: 'NULL::VARCHAR',
    spelling: 'NULL::VARCHAR',
  };
}
