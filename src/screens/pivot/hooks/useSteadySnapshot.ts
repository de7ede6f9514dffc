import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { useQuery } from '../../../hooks/useQuery';
import type { Sheet } from '../../../ports/records/sheet';
import { useAppSelector } from '../../../redux/store';

/**
 * The sheet, taken again when its cells change. It stands still while the screen
 * is covered, and until an import ends, since each change costs a whole pivot.
 */
export function useSteadySnapshot(sheetId: string) {
  const { sheets } = useServices();
  const isFocused = useIsFocused();

  const stamp = useAppSelector(({ library }) =>
    stampOf(library.sheets.find(({ id }) => id === sheetId)),
  );
  const [seen, setSeen] = useState({ sheetId, stamp });

  if (isFocused && seen.stamp !== stamp) {
    setSeen({ sheetId, stamp });
  }

  return useQuery(
    useCallback(() => sheets.snapshot(seen.sheetId), [sheets, seen]),
  );
}

function stampOf(sheet: Sheet | undefined): string {
  const rows =
    sheet?.status === 'importing' ? sheet.status : sheet?.dataRevision;
  return [sheet?.id, rows, sheet?.editRevision].join(' ');
}
