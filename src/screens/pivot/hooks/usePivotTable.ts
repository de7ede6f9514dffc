import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { Cancelled } from '../../../core/common/errors';
import { isEmptyLayout } from '../../../core/pivots/layout';
import type { PivotRequest } from '../../../core/pivots/PivotPlan';
import { useQuery } from '../../../hooks/useQuery';

export type PivotQuery = ReturnType<typeof usePivotTable>;

/** Computes the pivot again whenever the request changes. */
export function usePivotTable(request: PivotRequest) {
  const { pivots } = useServices();
  const [cancelled, setCancelled] = useState<PivotRequest>();
  const isCancelled = cancelled === request;

  const load = useCallback(
    (signal: AbortSignal) => pivots.open(request, signal),
    [pivots, request],
  );
  const query = useQuery(
    isCancelled || isEmptyLayout(request.layout) ? null : load,
  );

  // The query keeps its last table through an idle spell, by when it is closed.
  const table = query.data?.isClosed ? undefined : query.data;
  useEffect(
    () => () => {
      void table?.close();
    },
    [table],
  );

  return {
    table,
    loading: query.loading,
    error: isCancelled ? new Cancelled() : query.error,
    cancel: () => setCancelled(request),

    retry() {
      setCancelled(undefined);
      query.retry();
    },
  };
}
