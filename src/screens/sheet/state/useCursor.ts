import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useToast } from '../../../components';
import { useStableCallback } from '../../../components/grid/input/useStableCallback';
import { singleCell } from '../../../components/grid/layout/selection';
import type {
  CellPosition,
  GridHandle,
  ScrollTarget,
  Selection,
} from '../../../components/grid/types';
import type { SheetTable } from '../../../core/sheets/SheetTable';
import { useQuery } from '../../../hooks/useQuery';
import type { Column } from '../../../ports/records/sheet';
import type { View } from '../../../ports/records/view';
import type { Arrangement } from './useArrangement';

/** The selection, and the ways to move it. Another view starts from the top. */
export function useCursor(
  table: SheetTable,
  columns: Column[],
  arrangement: Arrangement,
  loadCell: (cell: CellPosition) => Promise<unknown>,
) {
  const grid = useRef<GridHandle>(null);
  const [chosen, choose] = useState<{
    table: SheetTable;
    selection: Selection | null;
  }>();

  const scrolledTable = useRef(table);
  useLayoutEffect(() => {
    if (scrolledTable.current !== table) {
      scrolledTable.current = table;
      grid.current?.scrollTo({ row: 0 });
    }
  }, [table]);

  // Loading a row can widen columns, which moves the revealed cell off screen.
  const revealedCell = useRef<CellPosition>(null);
  const scrollAfterLoad = useStableCallback(async (cell: CellPosition) => {
    revealedCell.current = cell;

    // The grid reports a failed load itself.
    await loadCell(cell).catch(() => {});
    await new Promise(requestAnimationFrame);

    if (revealedCell.current === cell) {
      grid.current?.scrollTo({ column: cell.column });
    }
  });

  const moves = useMemo(() => {
    const select = (selection: Selection | null) =>
      choose({ table, selection });
    const scrollTo = (target: ScrollTarget) => grid.current?.scrollTo(target);

    function reveal(cell: CellPosition) {
      select(singleCell(cell));
      scrollTo({ ...cell, align: 'middle' });
      void scrollAfterLoad(cell);
    }

    return {
      grid,
      select,
      scrollTo,
      reveal,
      focusGrid: () => grid.current?.focus(),
    };
  }, [table, scrollAfterLoad]);

  const revealRow = useStableCallback((row: number) =>
    moves.reveal({ row, column: leftmostColumn(columns, arrangement) }),
  );

  return {
    ...moves,
    selection: chosen?.table === table ? chosen.selection : null,
    revealSourceRow: useSourceRowSeeker(table, arrangement, revealRow),
  };
}

/** The first column on screen, so that selecting in it scrolls nothing. */
export function leftmostColumn(
  columns: Column[],
  { frozenColumns, getPosition }: Arrangement,
): number {
  const place = frozenColumns.includes(columns[0].index) ? 0 : getPosition().x;
  return columns[Math.min(place, columns.length - 1)].index;
}

function useSourceRowSeeker(
  table: SheetTable,
  { view, setView }: Arrangement,
  onFound: (row: number) => void,
) {
  const toast = useToast();
  const [sought, setSought] = useState<{ sourceRow: number; view: View }>();

  const seek = useStableCallback((sourceRow: number, within: View = view) => {
    setView(within);
    setSought({ sourceRow, view: within });
  });

  useQuery(
    useCallback(
      async (signal: AbortSignal) => {
        if (sought?.view !== table.view) {
          return;
        }

        try {
          const row = await table.positionOf(sought.sourceRow, signal);
          setSought(undefined);

          if (row !== null) {
            onFound(row);
          } else if (sought.view.filters.length > 0) {
            seek(sought.sourceRow, { ...sought.view, filters: [] });
          }
        } catch (error) {
          if (!signal.aborted) {
            toast.error(error);
          }
        }
      },
      [sought, table, onFound, seek, toast],
    ),
  );

  return seek;
}
