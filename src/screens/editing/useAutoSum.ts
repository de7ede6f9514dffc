import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components';
import { selectedRange } from '../../components/grid/layout/selection';
import type { CellPosition, Selection } from '../../components/grid/types';
import { useServices } from '../../context/ServicesContext';
import { formatAddress } from '../../core/editing/address';
import { placeKey } from '../../core/editing/SheetEdits';
import {
  autoFormula,
  numbersAbove,
  type NumberRun,
} from '../../core/formulas/writing/autoSum';
import { Workspace } from '../../core/sheets/Workspace';
import { useOpenSheet } from '../sheet/SheetContext';
import type { CellEditing } from './useCellEditing';

/** Sums the numbers above the selection, the selected rows, or a column that the user picks. */
export function useAutoSum({ writeAll, undo }: CellEditing) {
  const { t } = useTranslation();
  const services = useServices();
  const { sheet, table, columns, rowCount, selection, readCell, reveal } =
    useOpenSheet();
  const toast = useToast();
  const [isChoosing, setChoosing] = useState(false);

  const numberColumns = columns.filter(column => column.type === 'number');
  const allRows = { first: 0, last: rowCount - 1 };

  async function write(row: number, runs: [column: number, run: NumberRun][]) {
    reveal({ row, column: runs[0][0] });
    await writeAll(
      runs.map(([column, run]) => [{ row, column }, autoFormula(column, run)]),
    );
  }

  async function sumAbove(cell: CellPosition) {
    const snapshot = await services.sheets.snapshot(sheet.id);
    const run = await Workspace.during(services, undefined, work =>
      numbersAbove(
        { work, sheet: snapshot, table, col: cell.column },
        cell.row,
      ),
    );
    if (!run) {
      return toast.show(t('editing.autoSum.noNumbers'), { tone: 'warning' });
    }

    const { text } = await readCell(cell);
    await write(cell.row, [[cell.column, run]]);

    if (cell.row < rowCount && text) {
      warnOfReplacing(cell);
    } else if (cell.row >= rowCount && run.first > 0 && run.first < rowCount) {
      offerWholeColumn(cell, run);
    }
  }

  function warnOfReplacing({ row, column }: CellPosition) {
    const address = formatAddress({ row, col: column });

    toast.show(t('editing.autoSum.replaced', { address }), {
      tone: 'warning',
      action: { label: t('sheet.undo'), onPress: undo },
    });
  }

  /** Under a long column, the gap that ended the run is far out of sight. */
  function offerWholeColumn(
    { row, column }: CellPosition,
    { first }: NumberRun,
  ) {
    const address = formatAddress({ row: first - 1, col: column });

    toast.show(t('editing.autoSum.stopped', { address }), {
      tone: 'warning',
      action: {
        label: t('editing.autoSum.allRows'),
        onPress: () => write(row, [[column, allRows]]).catch(toast.error),
      },
    });
  }

  async function sumAtFoot(indexes: number[], run: NumberRun) {
    const { edits, layout } = await services.sheets.snapshot(sheet.id);
    const isTaken = (below: number) =>
      indexes.some(index =>
        edits.cells.has(
          placeKey({ row: -1 - below, col: layout.lastingCol(index) }),
        ),
      );

    let below = 0;
    while (isTaken(below)) {
      below++;
    }

    // A selection that reaches into the margin must not take in its own total.
    const row = rowCount + below;
    const last = Math.min(run.last, row - 1);
    const summed = { first: Math.min(run.first, last), last };

    await write(
      row,
      indexes.map(index => [index, summed]),
    );
  }

  function sumSelected(selected: Selection) {
    const { anchor, focus } = selected;
    const [first, last] = [anchor.row, focus.row].sort((a, b) => a - b);
    const numbers = selectedRange(selected, columns, rowCount).columns.filter(
      index => table.columns[index].type === 'number',
    );

    if (first >= rowCount && numbers.length > 1) {
      return sumAtFoot(numbers, allRows);
    }
    return first === last
      ? sumAbove(anchor)
      : sumAtFoot(numbers.length > 0 ? numbers : [anchor.column], {
          first,
          last,
        });
  }

  function start() {
    if (selection) {
      sumSelected(selection).catch(toast.error);
    } else if (numberColumns.length > 0 && rowCount > 0) {
      setChoosing(true);
    } else {
      toast.show(t('editing.autoSum.noColumns'), { tone: 'warning' });
    }
  }

  function choose(column: number) {
    setChoosing(false);
    sumAtFoot([column], allRows).catch(toast.error);
  }

  return {
    start,
    chooser: isChoosing && {
      columns: numberColumns,
      onChoose: choose,
      onClose: () => setChoosing(false),
    },
  };
}
