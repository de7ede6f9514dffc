import { useSyncExternalStore } from 'react';
import type { Watchable } from '../core/common/Watched';

/** Follows one feature's own state. What the whole app needs is in Redux. */
export function useWatched<T>(watched: Watchable<T>): T {
  return useSyncExternalStore(watched.subscribe, watched.get);
}
