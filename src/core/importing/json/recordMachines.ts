import { machineOf, type Move } from '../sources/namedStates';
import {
  depthChange,
  isSpace,
  JSON_ALPHABET,
  MAX_NESTING,
  quotingAfter,
  type Quoting,
} from './syntax';

/**
 * - `lines`: a record on each line
 * - `sequence`: records one after another, over any number of lines
 * - `array`: the file is an array of records, or several in a row
 * - `wrapped`: an array somewhere inside an object
 */
export type Layout = 'lines' | 'sequence' | 'array' | 'wrapped';

export type RecordState =
  | { quoting: Quoting; depth: number }
  | 'closed'
  | 'closedBeforeBracket'
  | 'closedBeforeList'
  | 'broken'
  | 'tooDeep';

/** Stands for a line feed inside a record, so that a fault can name its line. */
export const LINE_MARK = '\t';

const START: RecordState = { quoting: 'bare', depth: 0 };

/** Each writes one record to a line. Those for arrays start after the `[`. */
export const RECORD_MACHINES = {
  lines: machineOf<RecordState>(START, '\n', (next, char) => ({
    next,
    endsRecord: char === '\n',
  })),
  sequence: machineFor('sequence'),
  array: machineFor('array'),
  wrapped: machineFor('wrapped'),
};

export function isClosed(state: RecordState): boolean {
  return typeof state === 'string' && state.startsWith('closed');
}

/** Whether a file may end in this state. */
export function isComplete(state: RecordState, layout: Layout): boolean {
  if (typeof state === 'string' || layout === 'array' || layout === 'wrapped') {
    return isClosed(state);
  }
  return state.quoting === 'bare' && state.depth === 0;
}

function machineFor(layout: Layout) {
  return machineOf<RecordState>(START, JSON_ALPHABET, (state, char) => {
    if (typeof state === 'string') {
      return afterRecords(state, char, layout);
    }

    return state.quoting === 'bare'
      ? outsideString(state.depth, char, layout)
      : insideString(state.quoting, state.depth, char);
  });
}

function insideString(
  quoting: Quoting,
  depth: number,
  char: string,
): Move<RecordState> {
  if (char === '\n' || char === '\r') {
    return { next: 'broken', write: '' };
  }

  const next = { quoting: quotingAfter(quoting, char), depth };
  return { next, write: char === '\t' ? '\\t' : char };
}

function outsideString(
  before: number,
  char: string,
  layout: Layout,
): Move<RecordState> {
  const depth = before + depthChange(char);
  const next = { quoting: quotingAfter('bare', char), depth };

  if (depth > MAX_NESTING) {
    return { next: 'tooDeep' };
  }
  if (depth < 0) {
    return char === ']' && layout !== 'sequence'
      ? { next: 'closed', write: '\n', endsRecord: true }
      : { next: 'broken' };
  }
  if (depth === 0 && char === ',') {
    return { next, write: '\n', endsRecord: true };
  }
  if (depth === 0 && before === 1 && layout === 'sequence') {
    return { next, write: `${char}\n`, endsRecord: true };
  }

  return { next, write: isSpace(char) ? spaceFor(char) : char };
}

/** Keeps offering cuts, since what follows the records may be of any length. */
function afterRecords(
  state: RecordState,
  char: string,
  layout: Layout,
): Move<RecordState> {
  const rest = { next: state, write: '', endsRecord: ',\n'.includes(char) };

  if (!isClosed(state) || state === 'closedBeforeList') {
    return rest;
  }
  if (isSpace(char)) {
    return { ...rest, write: layout === 'array' ? spaceFor(char) : '' };
  }
  if (layout === 'array') {
    return { ...rest, next: char === '[' ? START : 'broken' };
  }
  if (state === 'closedBeforeBracket' && depthChange(char) > 0) {
    return { ...rest, next: 'closedBeforeList' };
  }

  return { ...rest, next: char === '[' ? 'closedBeforeBracket' : 'closed' };
}

function spaceFor(char: string): string {
  return char === '\n' ? LINE_MARK : ' ';
}
