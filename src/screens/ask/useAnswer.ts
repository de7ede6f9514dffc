import { useCallback } from 'react';
import { useServices } from '../../context/ServicesContext';
import { onAbort } from '../../core/common/cancellation';
import { useQuery } from '../../hooks/useQuery';
import { useWatched } from '../../hooks/useWatched';

/** A request's result, and its table while this is on screen. */
export function useAnswer(requestId: string) {
  const { ask, sheets } = useServices();
  const answer = useWatched(ask.answers.state).get(requestId);
  const path = answer?.parquetPath ?? '';

  const open = useCallback(
    async (signal: AbortSignal) => {
      const table = await sheets.openResult(path);
      onAbort(signal, () => table.close());
      return table;
    },
    [sheets, path],
  );

  return { answer, table: useQuery(answer ? open : null) };
}
