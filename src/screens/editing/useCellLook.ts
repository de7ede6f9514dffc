import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { isSameCell } from '../../components/grid/layout/selection';
import type {
  CellLook,
  CellLookup,
  Selection,
} from '../../components/grid/types';
import { typeOfEdit } from '../../core/editing/editTypes';
import { placeKey } from '../../core/editing/SheetEdits';
import { shownText } from '../../core/editing/shownText';
import { isErrorCode } from '../../core/formulas/faults';
import { extent, findReferences } from '../../core/formulas/syntax/references';
import type { SheetSnapshot } from '../../core/sheets/SheetSnapshot';
import type { CellEdit } from '../../ports/records/edit';
import { useOpenSheet } from '../sheet/SheetContext';
import type { Draft } from './useDraft';
import { useTotalsOtherRows } from './useTotalsOtherRows';

/** Shows the draft, edits and margin cells without waiting for the table's next page. */
export function useCellLook(
  snapshot: SheetSnapshot | undefined,
  draft: Draft | null,
): CellLookup {
  const { t } = useTranslation();
  const { feed, rowCount } = useOpenSheet();
  const totalsOtherRows = useTotalsOtherRows();

  const typedCell = draft?.target.kind === 'cell' ? draft.target.cell : null;
  const typedText = typedCell && draft?.text;

  return useCallback<CellLookup>(
    cell => {
      if (typedCell && isSameCell(cell, typedCell)) {
        return { text: typedText, align: 'left' };
      }
      if (!snapshot?.sheet.edited) {
        return undefined;
      }

      const { edits, layout, columns } = snapshot;
      const row = cell.sourceRow ?? rowCount - 1 - cell.row;
      const edit = edits.cells.get(
        placeKey({ row, col: layout.lastingCol(cell.column) }),
      );

      if (edit) {
        return {
          text:
            edit.formula && !edit.stamp
              ? t('editing.pending')
              : shownText(edit, columns[cell.column]),
          mark: totalsOtherRows(edit)
            ? 'faded'
            : markOf(edit, layout.isInMargin(edit)),
          align: alignmentOf(edit),
        };
      }

      const hasFailed =
        layout.formulaColumnAt(cell.column) &&
        isErrorCode(feed.pages.text(cell.row, cell.column));
      return hasFailed ? { mark: 'error' } : undefined;
    },
    [snapshot, typedCell, typedText, feed, rowCount, totalsOtherRows, t],
  );
}

/** The cells on screen that a formula being typed refers to. */
export function referencedAreas(
  draft: Draft | null,
  rowCount: number,
): Selection[] | undefined {
  if (!draft?.text.startsWith('=')) {
    return undefined;
  }

  return findReferences(draft.text)
    .filter(({ sheetName, cols }) => sheetName === null && cols.length > 0)
    .map(({ rows, cols }) => {
      const [top, bottom] = rows.length > 0 ? extent(rows) : [0, rowCount - 1];
      const [left, right] = extent(cols);

      return {
        anchor: { row: top, column: left },
        focus: { row: bottom, column: right },
      };
    });
}

/** An error lines up with its column. */
function alignmentOf(edit: CellEdit): CellLook['align'] {
  if (edit.typed.kind === 'error') {
    return undefined;
  }
  return typeOfEdit(edit) === 'number' ? 'right' : 'left';
}

function markOf(edit: CellEdit, isInMargin: boolean): CellLook['mark'] {
  if (edit.typed.kind === 'error') {
    return 'error';
  }
  if (isInMargin) {
    return edit.formula ? 'total' : undefined;
  }
  return 'edited';
}
