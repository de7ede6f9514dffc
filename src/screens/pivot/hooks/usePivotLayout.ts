import { useCallback, useState } from 'react';
import { useToast } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { newId } from '../../../core/common/ids';
import { EMPTY_LAYOUT } from '../../../core/pivots/layout';
import { useQuery } from '../../../hooks/useQuery';
import type { PivotLayout } from '../../../ports/records/pivot';

export interface OpenPivot {
  id: string;
  layout: PivotLayout;
}

/** The pivot being built: the one given, else the sheet's latest. Changes are kept. */
export function usePivotLayout(sheetId: string, given?: PivotLayout) {
  const { pivots } = useServices();
  const toast = useToast();
  const [changed, setChanged] = useState<OpenPivot>();

  const {
    data: first,
    error,
    retry,
  } = useQuery(
    useCallback(async (): Promise<OpenPivot> => {
      const [latest] = given ? [] : await pivots.remembered(sheetId);
      return {
        id: latest?.id ?? newId(),
        layout: given ?? latest ?? EMPTY_LAYOUT,
      };
    }, [pivots, sheetId, given]),
  );

  function open(pivot: OpenPivot) {
    setChanged(pivot);
    pivots.remember(sheetId, pivot.id, pivot.layout).catch(toast.error);
  }

  return { current: changed ?? first, open, error, retry };
}
