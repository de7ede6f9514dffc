import type { CellEdit } from '../../ports/records/edit';
import type { Filter } from '../../ports/records/view';

/** Whether a formula below the last row has a range that was written under other filters. */
export function totalsOtherRows(edit: CellEdit, filters: Filter[]): boolean {
  const ranges = edit.references
    .filter(({ sheetId }) => sheetId === edit.sheetId)
    .map(({ rows }) => rows)
    .filter(
      rows =>
        rows.kind !== 'span' || (rows.first >= 0 && rows.first !== rows.last),
    );

  return (
    edit.row < 0 &&
    ranges.some(rows => {
      const written = rows.kind === 'pinned' ? rows.view.filters : [];
      return JSON.stringify(written) !== JSON.stringify(filters);
    })
  );
}
