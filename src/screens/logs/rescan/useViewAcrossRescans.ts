import { useEffect, useRef } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { readsFormulaColumn, shiftView } from '../../../core/logs/shiftView';
import type { SavedView } from '../../../ports/records/view';
import { useAppSelector } from '../../../redux/store';
import { hasChanges } from './describeRescan';

/** Keeps an open sheet's view right when a rescan adds columns or rows. */
export function useViewAcrossRescans(
  sheetId: string,
  updateView: (update: (saved: SavedView) => SavedView) => void,
): void {
  const { rescans } = useServices().logs;
  const columnCount = useAppSelector(
    ({ library }) =>
      library.sheets.find(({ id }) => id === sheetId)?.columns.length ?? 0,
  );

  const knownColumnCount = useRef(columnCount);
  useEffect(() => {
    const oldCount = knownColumnCount.current;
    knownColumnCount.current = columnCount;

    if (columnCount > oldCount) {
      updateView(saved => shiftView(saved, oldCount, columnCount));
    }
  }, [columnCount, updateView]);

  // New rows are ordered before their formulas have values. A rescan is done
  // once they do, and a new `view` object makes the grid order them again.
  useEffect(() => {
    let knownState = rescans.get()[sheetId];

    return rescans.subscribe(() => {
      const state = rescans.get()[sheetId];

      if (state !== knownState && hasChanges(state)) {
        updateView(saved =>
          readsFormulaColumn(saved.view, knownColumnCount.current)
            ? { ...saved, view: { ...saved.view } }
            : saved,
        );
      }
      knownState = state;
    });
  }, [rescans, sheetId, updateView]);
}
