import type { BoundFormula } from '../../ports/records/edit';
import { newId } from '../common/ids';
import type { SheetEdits } from './SheetEdits';

/** In a sheet's folder: a working copy of a chunk, or the rows that a range pins. */
export function newEditFileName(kind: 'copy' | 'rows'): string {
  return `${kind}-${newId()}.parquet`;
}

/** What a kill, or a formula that was replaced, has left behind. */
export function unusedEditFiles(names: string[], edits: SheetEdits): string[] {
  const formulas = [...edits.cells.values(), ...edits.columns];
  const used = new Set([
    ...[...edits.copies.values()].map(copy => copy.chunk.fileName),
    ...formulas.flatMap(pinnedFiles),
  ]);

  return names.filter(name => /^(copy|rows)-/.test(name) && !used.has(name));
}

export function pinnedFiles({
  references,
}: Pick<BoundFormula, 'references'>): string[] {
  return references.flatMap(({ rows }) =>
    rows.kind === 'pinned' ? rows.fileName : [],
  );
}
