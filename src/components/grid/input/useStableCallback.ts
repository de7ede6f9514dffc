import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's life, so worklets that hold it last too. */
export function useStableCallback<Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(callback);

  useLayoutEffect(() => {
    latest.current = callback;
  });

  return useCallback((...args) => latest.current(...args), []);
}
