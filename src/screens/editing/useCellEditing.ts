import { useTranslation } from 'react-i18next';
import { useToast } from '../../components';
import {
  isSameCell,
  selectedRange,
} from '../../components/grid/layout/selection';
import type { CellPosition, Selection } from '../../components/grid/types';
import { useServices } from '../../context/ServicesContext';
import { UserError } from '../../core/common/errors';
import { formatCount } from '../../core/common/format';
import type { Place } from '../../ports/records/edit';
import { useOpenSheet } from '../sheet/SheetContext';

const MAX_CLEARED_CELLS = 10_000;

export type CellEditing = ReturnType<typeof useCellEditing>;

/** Changes to cells, addressed as the grid shows them. */
export function useCellEditing() {
  const { t } = useTranslation();
  const { editor, sheets } = useServices();
  const { sheet, table, columns, rowCount, readCell, reveal } = useOpenSheet();
  const toast = useToast();

  async function addressOf(cell: CellPosition) {
    return { row: (await readCell(cell)).sourceRow, col: cell.column };
  }

  async function write(
    cell: CellPosition,
    input: string,
    signal?: AbortSignal,
  ) {
    await editor.setCell(sheet.id, await addressOf(cell), input, {
      table,
      signal,
    });
  }

  /** One step to undo. */
  async function writeAll(inputs: [CellPosition, string][]) {
    const cells = await Promise.all(
      inputs.map(async ([cell, input]) => ({
        ...(await addressOf(cell)),
        input,
      })),
    );
    await editor.setCells(sheet.id, cells, { table });
  }

  async function putBack(cell: CellPosition) {
    await editor.putBack(sheet.id, await addressOf(cell));
  }

  async function clear(selection: Selection) {
    if (isSameCell(selection.anchor, selection.focus)) {
      return write(selection.anchor, '');
    }

    const range = selectedRange(selection, columns, rowCount);
    if ((range.end - range.start) * range.columns.length > MAX_CLEARED_CELLS) {
      throw new UserError(
        t('editing.tooManyToClear', { limit: formatCount(MAX_CLEARED_CELLS) }),
      );
    }

    const rows = await table.sourceRows(range);
    await editor.setCells(
      sheet.id,
      rows.flatMap(row => range.columns.map(col => ({ row, col, input: '' }))),
    );
  }

  async function show(place: Place | undefined) {
    const { layout } = await sheets.snapshot(sheet.id);
    const column = place && layout.columnIndex(place.col);
    if (!place || typeof column !== 'number') {
      return;
    }

    const row =
      place.row < 0
        ? rowCount - 1 - place.row
        : await table.positionOf(place.row);
    if (row !== null) {
      reveal({ row, column });
    }
  }

  return {
    write,
    writeAll,
    putBack: (cell: CellPosition) => putBack(cell).catch(toast.error),
    clear: (selection: Selection) => clear(selection).catch(toast.error),
    undo: () => editor.undo(sheet.id).then(show).catch(toast.error),
    redo: () => editor.redo(sheet.id).then(show).catch(toast.error),
  };
}
