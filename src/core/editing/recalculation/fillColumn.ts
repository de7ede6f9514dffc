import type { FormulaColumn, ResultCensus } from '../../../ports/records/edit';
import type { Operand } from '../../formulas/Operand';
import { Scope } from '../../formulas/sql/Scope';
import { finite } from '../../formulas/sql/Value';
import type { Workspace } from '../../sheets/Workspace';
import { ROW } from '../../storage/rowColumns';
import { columnFor, type OverlaidSheet, type Piece } from '../Overlay';
import { rowsOf, writeCopies, type ComputedColumn } from '../writeCopies';
import type { RecalculationDeps } from './Inputs';
import { censusSql, resultType, storedResult } from './resultType';

export interface Fill {
  sheet: OverlaidSheet;
  column: FormulaColumn;
  result: Operand;
  /** The pieces to fill, each with the stamp of its inputs. */
  stamps: Map<Piece, string>;
  onProgress(fraction: number): void;
}

const JUDGING_SHARE = 0.15;

/** Judges the results' type, writes them, then swaps all the new copies in at once. */
export async function fillColumn(
  deps: RecalculationDeps,
  work: Workspace,
  { sheet, column, result, stamps, onProgress }: Fill,
): Promise<void> {
  const pieces = [...stamps.keys()];
  const scope = new Scope(sheet.sql());
  const value = finite(result.read(scope, 0), scope);

  let done = 0;
  const advance = (share: number) =>
    onProgress((done += share / pieces.length));

  const censuses = await Promise.all(
    sheet.pieces.map(async piece => {
      const kept = !stamps.has(piece) && piece.copy?.fills[column.col]?.census;
      if (kept) {
        return kept;
      }

      const sql = scope.select(censusSql(value), rowsOf(sheet, piece));
      const [census] = await work.rows<ResultCensus>(sql, { lane: 'chunk' });
      advance(JUDGING_SHARE);
      return census;
    }),
  );

  const typed = { ...column, sqlType: resultType(censuses, value) };
  const computed: ComputedColumn = {
    column: columnFor(typed, sheet.layout.importedCount + column.slot),
    ...storedResult(value, typed.sqlType, scope),
    select: (list, rows) =>
      scope.select(list, rows) + (scope.keepsOrder ? '' : ` ORDER BY ${ROW}`),
  };
  const copies = await writeCopies(deps, work, sheet, pieces, {
    computed,
    onWritten: () => advance(1 - JUDGING_SHARE),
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
