import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components';
import type { CellPosition } from '../../components/grid/types';
import { useServices } from '../../context/ServicesContext';
import { placeKey } from '../../core/editing/SheetEdits';
import {
  autoFormula,
  numbersAbove,
  type NumberRun,
} from '../../core/formulas/writing/autoSum';
import { Workspace } from '../../core/sheets/Workspace';
import { useOpenSheet } from '../sheet/SheetContext';

type Write = (cell: CellPosition, input: string) => Promise<void>;

/** Sums the numbers above a cell, the selected rows, or a column that the user picks. */
export function useAutoSum(write: Write) {
  const { t } = useTranslation();
  const services = useServices();
  const { sheet, table, columns, rowCount, selection, reveal } = useOpenSheet();
  const toast = useToast();
  const [isChoosing, setChoosing] = useState(false);

  const numberColumns = columns.filter(column => column.type === 'number');

  async function sumAbove(cell: CellPosition) {
    const snapshot = await services.sheets.snapshot(sheet.id);
    const run = await Workspace.during(services, undefined, work =>
      numbersAbove(
        { work, sheet: snapshot, table, col: cell.column },
        cell.row,
      ),
    );

    if (run) {
      await write(cell, autoFormula(cell.column, run));
    } else {
      toast.show(t('editing.autoSum.noNumbers'), { tone: 'warning' });
    }
  }

  async function sumAtFoot(column: number, run: NumberRun) {
    const { edits, layout } = await services.sheets.snapshot(sheet.id);
    const col = layout.lastingCol(column);

    let taken = 0;
    while (edits.cells.has(placeKey({ row: -1 - taken, col }))) {
      taken++;
    }

    const cell = { row: rowCount + taken, column };
    reveal(cell);
    await write(cell, autoFormula(column, run));
  }

  function start() {
    if (selection) {
      const { anchor, focus } = selection;
      const [first, last] = [anchor.row, focus.row].sort((a, b) => a - b);
      const summing =
        first === last
          ? sumAbove(anchor)
          : sumAtFoot(anchor.column, { first, last });

      summing.catch(toast.error);
    } else if (numberColumns.length > 0 && rowCount > 0) {
      setChoosing(true);
    } else {
      toast.show(t('editing.autoSum.noColumns'), { tone: 'warning' });
    }
  }

  function choose(column: number) {
    setChoosing(false);
    sumAtFoot(column, { first: 0, last: rowCount - 1 }).catch(toast.error);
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
