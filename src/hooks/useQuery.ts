import { useCallback, useEffect, useState } from 'react';

type Load<T> = (signal: AbortSignal) => Promise<T>;

export interface Query<T> {
  /** The latest result, kept while the next one loads. */
  data: T | undefined;
  error: unknown;
  loading: boolean;
  retry(): void;
}

interface Settled<T> {
  load: Load<T>;
  attempt: number;
  data?: T;
  error?: unknown;
}

/**
 * Runs `load` whenever it changes, so wrap it in `useCallback`. The work is
 * aborted when it is replaced or the screen closes. Null loads nothing.
 */
export function useQuery<T>(load: Load<T> | null): Query<T> {
  const [settled, setSettled] = useState<Settled<T>>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!load) {
      return;
    }

    const controller = new AbortController();
    const settle = (outcome: { data: T } | { error: unknown }) => {
      if (!controller.signal.aborted) {
        setSettled({ load, attempt, ...outcome });
      }
    };

    load(controller.signal).then(
      data => settle({ data }),
      error => settle({ error }),
    );
    return () => controller.abort();
  }, [load, attempt]);

  const retry = useCallback(() => setAttempt(count => count + 1), []);
  const isCurrent = settled?.load === load && settled.attempt === attempt;

  return {
    data: load ? settled?.data : undefined,
    error: isCurrent ? settled.error : undefined,
    loading: load !== null && !isCurrent,
    retry,
  };
}
