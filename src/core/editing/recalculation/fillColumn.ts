import pLimit from 'p-limit';
import type { FormulaColumn, ResultCensus } from '../../../ports/records/edit';
import type { Operand } from '../../formulas/Operand';
import { Scope } from '../../formulas/sql/Scope';
import type { Workspace } from '../../sheets/Workspace';
import { columnFor, type OverlaidSheet, type Piece } from '../Overlay';
import { writeCopies, type ComputedColumn } from '../writeCopies';
import { computeResults, type Results } from './computeResults';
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

const COMPUTING_SHARE = 0.3;

/** Computes the values, judges their type, writes them, then swaps all the copies in at once. */
export async function fillColumn(
  deps: RecalculationDeps,
  work: Workspace,
  { sheet, column, formula, stamps, onProgress }: Fill,
): Promise<void> {
  const pieces = [...stamps.keys()];
  const results = await computeResults(work, sheet, pieces, formula, fraction =>
    onProgress(fraction * COMPUTING_SHARE),
  );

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
    onWritten: () =>
      onProgress(
        COMPUTING_SHARE + (++written / pieces.length) * (1 - COMPUTING_SHARE),
      ),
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
