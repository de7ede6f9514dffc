import pLimit from 'p-limit';
import type { FormulaColumn, ResultCensus } from '../../../ports/records/edit';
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
import { columnFor, type OverlaidSheet, type Piece } from '../Overlay';
import { writeCopies, type ComputedColumn } from '../writeCopies';
import type { RecalculationDeps } from './Inputs';
import { censusSql, resultType, storedResult } from './resultType';

interface Fill {
  sheet: OverlaidSheet;
  column: FormulaColumn;
  formula: Operand;
  /** The pieces to fill, in order, each with the stamp of its inputs. */
  stamps: Map<Piece, string>;
  onProgress(fraction: number): void;
}

/** A formula's values in a scratch file. */
interface Results {
  value: Value;
  /** Selects what `value` names, for a piece's rows in order. */
  of(piece: Piece): string;
}

/** Computes the values, judges their type, writes them, then swaps all the copies in at once. */
export async function fillColumn(
  deps: RecalculationDeps,
  work: Workspace,
  { sheet, column, formula, stamps, onProgress }: Fill,
): Promise<void> {
  const pieces = [...stamps.keys()];
  const results = await computeResults(work, sheet, pieces, formula);

  const inTurn = pLimit(deps.ports.device.cores);
  const censuses = await Promise.all(
    sheet.pieces.map(piece => {
      const kept = !stamps.has(piece) && piece.copy?.fills[column.col]?.census;
      return kept || inTurn(takeCensus, work, results, piece);
    }),
  );
  const typed = { ...column, sqlType: resultType(censuses, results.value) };

  let written = 0;
  const copies = await writeCopies(deps, work, sheet, pieces, {
    computed: computedColumn(sheet, typed, results),
    onWritten: () => onProgress(++written / pieces.length),
  });

  await deps.store.commit(column.sheetId, (_, revision) => ({
    columns: [{ ...typed, revision }],
    copies: [...stamps.values()].map((stamp, at) => {
      const copy = copies[at];
      const fill = { stamp, revision, census: censuses[copy.index] };

      return { ...copy, fills: { ...copy.fills, [column.col]: fill } };
    }),
  }));
}

/** One narrow query for all the pieces, so that a long lookup table is joined once. */
async function computeResults(
  work: Workspace,
  sheet: OverlaidSheet,
  pieces: Piece[],
  formula: Operand,
): Promise<Results> {
  const start = pieces[0]?.chunk.firstRow ?? 0;
  const end = Math.max(
    0,
    ...pieces.map(({ chunk }) => chunk.firstRow + chunk.rowCount),
  );

  const scope = new Scope(sheet.sql({ rows: { start, end } }));
  const computed = finite(formula.read(scope, 0), scope);
  const { written } = computed;
  const { columns, readBack } = tabulate(
    written
      ? { written }
      : { ...computed, error: codeOf(slotOf(computed, 'error')) },
  );

  let file = await work.write(scope.select([ROW, ...columns].join(', ')));
  if (!scope.keepsOrder) {
    // In one query, the joins and the sort would compete for memory.
    file = await work.write(`SELECT * FROM ${file.sql} ORDER BY ${ROW}`);
  }

  return {
    value: readBack(name => name),
    of: ({ chunk: { firstRow, rowCount } }) =>
      `SELECT * FROM ${file.sql} WHERE ${ROW} >= ${firstRow} AND ${ROW} < ${firstRow + rowCount}`,
  };
}

async function takeCensus(work: Workspace, results: Results, piece: Piece) {
  const [census] = await work.rows<ResultCensus>(
    `SELECT ${censusSql(results.value)} FROM (${results.of(piece)})`,
    { lane: 'chunk' },
  );
  return census;
}

function computedColumn(
  { layout }: OverlaidSheet,
  column: FormulaColumn,
  results: Results,
): ComputedColumn {
  const index = layout.importedCount + column.slot;

  return {
    column: columnFor(column, index),
    cellsSql(piece) {
      const scope = new Scope(results.of(piece));
      const { value, spelling } = storedResult(
        results.value,
        column.sqlType,
        scope,
      );

      return scope.select(`${value} AS value, ${spelling} AS spelling`);
    },
  };
}
