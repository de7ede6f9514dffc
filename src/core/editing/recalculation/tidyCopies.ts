import { sum } from 'd3-array';
import { Workspace } from '../../sheets/Workspace';
import { looseEdits, type OverlaidSheet, type Piece } from '../Overlay';
import { writeCopies } from '../writeCopies';
import type { RecalculationDeps } from './Inputs';

/** Up to this many edits cost less written into each query than into files. */
export const MAX_LOOSE_EDITS = 100;

/** Moves a backlog of edits into working copies, and drops copies that add nothing. */
export async function tidyCopies(
  deps: RecalculationDeps,
  sheet: OverlaidSheet,
  signal: AbortSignal,
): Promise<void> {
  const { edits, pieces } = sheet;
  const isNeeded = (piece: Piece) =>
    piece.edits.length + edits.columns.length > 0;
  const backlog = (piece: Piece) =>
    looseEdits(piece).length +
    (piece.copy?.edits.filter(key => !edits.cells.has(key)).length ?? 0);

  const behind = pieces.filter(piece => isNeeded(piece) && backlog(piece) > 0);
  const total = sum(behind, piece => backlog(piece));

  const removedCopies = [...edits.copies.keys()].filter(
    index => !pieces[index]?.copy || !isNeeded(pieces[index]),
  );
  const copies =
    total > MAX_LOOSE_EDITS
      ? await Workspace.during(deps, signal, work =>
          writeCopies(deps, work, sheet, behind),
        )
      : [];

  if (copies.length + removedCopies.length > 0) {
    await deps.store.commit(sheet.sheet.id, () => ({ copies, removedCopies }));
  }
}
