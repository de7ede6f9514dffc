import { useCallback, useMemo, useState, type ReactNode } from 'react';
import type { TableFeed } from '../../../components/grid/data/TableFeed';
import type { CellPosition } from '../../../components/grid/types';
import type { SheetTable } from '../../../core/sheets/SheetTable';
import { useWatched } from '../../../hooks/useWatched';
import type { Sheet } from '../../../ports/records/sheet';
import type { Panel } from '../panels/Panel';
import { SheetContext, type OpenSheet } from '../SheetContext';
import { arrangeColumns, type Arrangement } from './useArrangement';
import { useCursor } from './useCursor';

interface OpenSheetProviderProps {
  sheet: Sheet;
  feed: TableFeed<SheetTable>;
  arrangement: Arrangement;
  children: ReactNode;
}

export function OpenSheetProvider({
  sheet,
  feed,
  arrangement,
  children,
}: OpenSheetProviderProps) {
  const { table } = feed;
  const { view, setView, hiddenColumns, frozenColumns } = arrangement;
  const { columns: allColumns, rowCount, revision } = useWatched(feed.state);

  const columns = useMemo(
    () => arrangeColumns(allColumns, hiddenColumns, frozenColumns),
    [allColumns, hiddenColumns, frozenColumns],
  );

  const [panel, openPanel] = useState<Panel | null>(null);
  const closePanel = useCallback(() => openPanel(null), []);

  const hiddenRows = sheet.rowCount - rowCount;
  const readCell = useCallback(
    async ({ row, column }: CellPosition, signal?: AbortSignal) => {
      const isBeside = column >= table.columns.length;
      const cell =
        row < rowCount
          ? await feed.read(row, isBeside ? 0 : column, signal)
          : undefined;

      return {
        sourceRow: cell?.sourceRow ?? row + hiddenRows,
        text: isBeside ? null : (cell?.text ?? null),
      };
    },
    [feed, table, rowCount, hiddenRows],
  );
  const cursor = useCursor(table, columns, arrangement, readCell);

  const coveredRows =
    table.view.filters.length > 0 ? table.coveredRows : rowCount;
  const isPartial =
    sheet.status === 'importing' || coveredRows < sheet.rowCount;

  const open: OpenSheet = {
    ...{ sheet, table, feed, rowCount, columns, isPartial, readCell },
    ...{ view, setView, arrangement, panel, openPanel, closePanel },
    ...cursor,
    settledRevision: isPartial ? -1 : revision,
  };

  return <SheetContext value={open}>{children}</SheetContext>;
}
