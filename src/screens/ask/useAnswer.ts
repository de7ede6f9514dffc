import { useCallback } from 'react';
import { useServices } from '../../context/ServicesContext';
import { withFigures } from '../../core/ask/answerFigures';
import { onAbort } from '../../core/common/cancellation';
import { useQuery } from '../../hooks/useQuery';
import { useWatched } from '../../hooks/useWatched';

/** A request's result, and its table while this is on screen. */
export function useAnswer(requestId: string) {
  const { ask, sheets } = useServices();
  const answer = useWatched(ask.answers.state).get(requestId);
  const { parquetPath = '', aggregations } = answer ?? {};

  const open = useCallback(
    async (signal: AbortSignal) => {
      const table = await sheets.openResult(parquetPath);
      onAbort(signal, () => table.close());
      return withFigures(table, aggregations);
    },
    [sheets, parquetPath, aggregations],
  );

  return { answer, table: useQuery(answer ? open : null) };
}
