import { selectionText } from '../../core/sheets/selectionText';
import type { CellRange, Table } from '../../core/sheets/Table';
import { useToast } from '../../context/ToastContext';
import { useCopy } from '../../hooks/useCopy';

/** Copies cells as text that pastes into any spreadsheet. */
export function useCopyCells(
  table: Pick<Table, 'page'>,
): (range: CellRange) => void {
  const copy = useCopy();
  const toast = useToast();

  return range => selectionText(table, range).then(copy, toast.error);
}
