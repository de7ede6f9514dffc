import type { CellEdit } from '../../ports/records/edit';
import type { Column } from '../../ports/records/sheet';
import { autoFunctionOf } from '../formulas/writing/autoSum';
import { exactText, roundedText, scaleOf } from '../sheets/figures';

/** An edit as the grid shows it. The total below a column is written like its numbers. */
export function shownText(edit: CellEdit, column: Column | undefined): string {
  const { value, typed, formula, references } = edit;
  const total = autoFunctionOf(formula ?? '');
  const isOwnTotal =
    edit.row < 0 &&
    total &&
    total !== 'COUNT' &&
    references[0]?.cols.every(col => col === edit.col);

  if (!isOwnTotal || typed.kind !== 'number' || column?.type !== 'number') {
    return value;
  }

  const padded = typed.value.toFixed(scaleOf(column));
  const text =
    total === 'AVERAGE'
      ? roundedText(typed.value, column)
      : exactText(Number(padded) === Number(value) ? padded : value, column);

  if (column.reading?.startsWith('comma')) {
    return text.replace(/[.,]/g, mark => (mark === '.' ? ',' : '.'));
  }

  // The latest year is 2024, and not 2,024.
  const isGrouped = total === 'SUM' || column.reading?.startsWith('point');
  return isGrouped ? text : text.replaceAll(',', '');
}
