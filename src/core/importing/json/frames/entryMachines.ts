import { machineOf, type Move } from '../../sources/namedStates';
import {
  depthChange,
  isSpace,
  JSON_ALPHABET,
  MAX_NESTING,
  quotingAfter,
  type Quoting,
} from '../syntax';

type State = { quoting: Quoting; depth: number } | 'closed' | 'invalid';

/** Replaces the colon after an entry's key. JSON has no raw control characters. */
export const KEY_END = '\x02';

/**
 * Each writes a frame's entries one to a line, as `"key" KEY_END value`, or as
 * `value` for an array's items. An entry is a row, or one cell of a column. A
 * line with no value starts a series of entries, and has the column's key.
 */
export const ENTRY_MACHINES = {
  rows: createMachine(1),
  columns: createMachine(2),
};

function createMachine(entryDepth: number) {
  const start: State = { quoting: 'bare', depth: 0 };

  return machineOf<State>(start, `${JSON_ALPHABET}:`, (state, char) => {
    if (typeof state === 'string') {
      const next = isSpace(char) ? state : 'invalid';
      return { next, write: '', endsRecord: true };
    }
    if (state.quoting === 'bare') {
      return moveOutsideString(state.depth, char, entryDepth);
    }
    if (char === '\n' || char === '\r') {
      return { next: 'invalid' };
    }
    return { next: { ...state, quoting: quotingAfter(state.quoting, char) } };
  });
}

function moveOutsideString(
  previousDepth: number,
  char: string,
  entryDepth: number,
): Move<State> {
  const depth = previousDepth + depthChange(char);
  const next: State =
    depth > 0 ? { quoting: quotingAfter('bare', char), depth } : 'closed';

  if (depth > entryDepth + MAX_NESTING) {
    return { next: 'invalid' };
  }
  if (char === '"') {
    return { next };
  }
  if (isSpace(char)) {
    return { next, write: ' ' };
  }
  if (previousDepth < entryDepth && depth === entryDepth) {
    return { next, write: `${KEY_END}\n` };
  }
  if (previousDepth < entryDepth) {
    return { next: '{:,}'.includes(char) ? next : 'invalid', write: '' };
  }
  if (depth < entryDepth || (depth === entryDepth && char === ',')) {
    return { next, write: '\n', endsRecord: true };
  }
  return { next, write: depth === entryDepth && char === ':' ? KEY_END : char };
}
