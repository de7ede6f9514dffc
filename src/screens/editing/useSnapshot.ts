import { useCallback } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { SheetSnapshot } from '../../core/sheets/SheetSnapshot';
import { useQuery } from '../../hooks/useQuery';
import { useOpenSheet } from '../sheet/SheetContext';

/** The open sheet with its edits, as of its latest change. */
export function useSnapshot(): SheetSnapshot | undefined {
  const { sheets } = useServices();
  const { sheet } = useOpenSheet();

  return useQuery(useCallback(() => sheets.snapshot(sheet.id), [sheets, sheet]))
    .data;
}
