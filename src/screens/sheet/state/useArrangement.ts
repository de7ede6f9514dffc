import { useEffect, useMemo, useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useToast } from '../../../components';
import type { ScrollPosition } from '../../../components/grid/types';
import { useServices } from '../../../context/ServicesContext';
import { moveViewColumns } from '../../../core/logs/shiftView';
import type { Column } from '../../../ports/records/sheet';
import type { SavedView, View } from '../../../ports/records/view';
import { useViewAcrossRescans } from '../../logs/rescan/useViewAcrossRescans';

const SAVE_AFTER_MS = 400;

export type Arrangement = ReturnType<typeof useArrangement>;

/** The view, widths, hidden and frozen columns and position, saved as they change. */
export function useArrangement(initial: SavedView, isKept: boolean) {
  const { sheets } = useServices();
  const toast = useToast();
  const [shown, setShown] = useState(initial);

  // Scrolling changes only this, and renders nothing.
  const latest = useRef(initial);

  const save = useDebouncedCallback(
    () => isKept && sheets.saveView(latest.current).catch(toast.error),
    SAVE_AFTER_MS,
    { leading: true },
  );
  useEffect(
    () => () => {
      void save.flush();
    },
    [save],
  );

  const actions = useMemo(() => {
    function remember(changes: Partial<SavedView>) {
      latest.current = { ...latest.current, ...changes };
      void save();
    }

    function change(changes: Partial<SavedView>) {
      remember(changes);
      setShown(latest.current);
    }

    const listing =
      (list: 'hiddenColumns' | 'frozenColumns') =>
      (column: number, isListed: boolean) => {
        const others = latest.current[list].filter(other => other !== column);
        change({ [list]: isListed ? [...others, column] : others });
      };

    return {
      setView: (view: View) => change({ view }),
      update: (update: (saved: SavedView) => SavedView) =>
        change(update(latest.current)),
      setHidden: listing('hiddenColumns'),
      setFrozen: listing('frozenColumns'),
      showAll: () => change({ hiddenColumns: [] }),
      getPosition: () => latest.current.position,
      setPosition: (position: ScrollPosition) => remember({ position }),

      /** `move` gives a column's new index, or null when it is gone. */
      moveColumns(move: (column: number) => number | null) {
        change(moveViewColumns(latest.current, move));
      },

      /** Null fits the column to its content again. */
      setWidth(column: number, width: number | null) {
        const widths = { ...latest.current.widths };
        delete widths[column];
        change({
          widths: width === null ? widths : { ...widths, [column]: width },
        });
      },
    };
  }, [save]);

  useViewAcrossRescans(initial.sheetId, actions.update);

  return useMemo(() => {
    const { view, widths, hiddenColumns, frozenColumns } = shown;
    return { view, widths, hiddenColumns, frozenColumns, ...actions };
  }, [shown, actions]);
}

/** Frozen columns come first. Were every column hidden, all are shown. */
export function arrangeColumns(
  all: Column[],
  hidden: number[],
  frozen: number[],
): Column[] {
  const visible = all.filter(({ index }) => !hidden.includes(index));
  const shown = visible.length > 0 ? visible : all;

  return [
    ...shown.filter(({ index }) => frozen.includes(index)),
    ...shown.filter(({ index }) => !frozen.includes(index)),
  ];
}
