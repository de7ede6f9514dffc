import type { Dispatch, Reducer } from '@reduxjs/toolkit';
import type { Watchable } from '../../core/common/Watched';

/** A slice that follows state which the core owns. */
export function mirrorSlice<T>(name: string, source: Watchable<T>) {
  const type = `${name}/changed`;

  const reducer: Reducer<T> = (state = source.get(), action) =>
    action.type === type ? (action.payload as T) : state;

  const follow = (dispatch: Dispatch) =>
    source.subscribe(() => dispatch({ type, payload: source.get() }));

  return { reducer, follow };
}
