import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { useQuery } from '../../hooks/useQuery';
import type { Sheet } from '../../ports/records/sheet';
import { useAppSelector } from '../../redux/store';

/** The tables and links of the ready sheets that pass the test. */
export function useScope(test: (sheet: Sheet) => boolean) {
  const { queries } = useServices().ask;
  const read = useSheets(sheet => sheet.status === 'ready' && test(sheet));

  const scope = useQuery(
    useCallback(
      () => queries.describe(read.map(sheet => sheet.id)),
      [queries, read],
    ),
  );
  return { scope, scopeSheetIds: read.map(sheet => sheet.id) };
}

export function useSheets(test: (sheet: Sheet) => boolean): Sheet[] {
  return useAppSelector(
    state => state.library.sheets.filter(test),
    shallowEqual,
  );
}
