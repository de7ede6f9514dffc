import { group } from 'd3-array';
import type { Operand } from '../../formulas/Operand';
import { Scope } from '../../formulas/sql/Scope';
import {
  codeOf,
  finite,
  slotOf,
  tabulate,
  type Value,
} from '../../formulas/sql/Value';
import type { Workspace } from '../../sheets/Workspace';
import { ROW } from '../../storage/rowColumns';
import { rowsOfPieces, type OverlaidSheet, type Piece } from '../Overlay';

/** A formula's values, in scratch files. */
export interface Results {
  value: Value;
  /** Selects what `value` names, for a piece's rows in order. */
  of(piece: Piece): string;
}

/** Each batch reads the lookup tables again, and must be sorted in little memory. */
const ROWS_PER_BATCH = 500_000;

export async function computeResults(
  work: Workspace,
  sheet: OverlaidSheet,
  pieces: Piece[],
  formula: Operand,
  onProgress: (fraction: number) => void,
): Promise<Results> {
  const tables = new Map<Piece, string>();
  let value: Value = {};

  for (const batch of batchesOf(pieces)) {
    const scope = new Scope(sheet.sql({ rows: rowsOfPieces(batch) }));
    const { columns, readBack } = tabulate(
      storable(finite(formula.read(scope, 0), scope)),
    );

    let file = await work.write(scope.select([ROW, ...columns].join(', ')));
    if (!scope.keepsOrder) {
      // In one query, the joins and the sort would compete for memory.
      file = await work.write(`SELECT * FROM ${file.sql} ORDER BY ${ROW}`);
    }

    value = readBack(name => name);
    batch.forEach(piece => tables.set(piece, file.sql));
    onProgress(tables.size / pieces.length);
  }

  return {
    value,
    of(piece) {
      const { start, end } = rowsOfPieces([piece]);
      return `SELECT * FROM ${tables.get(piece)} WHERE ${ROW} >= ${start} AND ${ROW} < ${end}`;
    },
  };
}

/** Cells taken from a text column stay text, and an error keeps only its code. */
function storable(value: Value): Value {
  const { written } = value;
  return written
    ? { written }
    : { ...value, error: codeOf(slotOf(value, 'error')) };
}

function batchesOf(pieces: Piece[]): Piece[][] {
  const batches = group(pieces, ({ chunk }) =>
    Math.floor(chunk.firstRow / ROWS_PER_BATCH),
  );
  return [...batches.values()];
}
