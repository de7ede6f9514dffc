import type { Cut } from '../../../ports/ByteMover';
import { sqlText } from '../../engine/sql';
import type { ImportTools } from '../Format';
import { utf8Text } from '../sources/encodings';
import { machineOf, type Move } from '../sources/namedStates';
import type { Segment } from '../sources/Segment';
import {
  depthChange,
  isSpace,
  JSON_ALPHABET,
  MAX_NESTING,
  quotingAfter,
  type Quoting,
} from './syntax';

/** An array of objects or arrays, inside objects alone. */
export interface List {
  key: string;
  holdsObjects: boolean;
  /** Starts just after the `[`. */
  segment: Segment;
  bytes: number;
}

export interface Outline {
  lists: List[];
  bytes: number;
  /** What ended the search. */
  stop: 'end' | 'secondObject' | 'tooLong' | 'tooMany';
}

type State =
  | { quoting: Quoting; depth: number }
  | 'afterObject'
  | 'secondObject'
  | 'listStart';

const OUTSIDE = { quoting: 'bare', depth: 0 } as const;

const MOST_ARRAYS = 1000;
const KEY_BYTES = 512;

// JSON has no raw control characters, so one can mark where an array opens.
const OPENED = '\x01';

/** Copies the wrapper, cuts after each array, and keeps only its first character. */
const outlineMachine = machineOf<State>(OUTSIDE, JSON_ALPHABET, move);

function move(state: State, char: string): Move<State> {
  if (state === 'secondObject' || (state === 'afterObject' && char === '{')) {
    return { next: 'secondObject', endsRecord: true };
  }
  if (state === 'afterObject') {
    return isSpace(char) || char === ','
      ? { next: state }
      : move(OUTSIDE, char);
  }
  if (state === 'listStart') {
    const inside = move({ quoting: 'bare', depth: 1 }, char);
    return isSpace(char)
      ? { next: state, write: '' }
      : { ...inside, write: char };
  }

  const quoting = quotingAfter(state.quoting, char);
  const bareChar = state.quoting === 'bare' ? char : 'x';

  if (state.depth > 0) {
    const depth = Math.min(
      state.depth + depthChange(bareChar),
      MAX_NESTING + 2,
    );
    return { next: { quoting, depth }, write: '', endsRecord: depth === 0 };
  }
  if (bareChar === '[') {
    return { next: 'listStart', write: OPENED };
  }
  return { next: bareChar === '}' ? 'afterObject' : { quoting, depth: 0 } };
}

/** Finds the arrays in a wrapper object, looking through at most `maxBytes`. */
export async function findLists(
  wrapper: Segment,
  maxBytes: number,
  tools: ImportTools,
): Promise<Outline> {
  const { table, states } = outlineMachine();
  const stream = await tools.sources.openStream({ ...wrapper, table });
  const path = tools.newScratch();

  const lists: List[] = [];
  let { skip, firstLine } = wrapper;
  let arrays = 0;
  let cut: Cut;

  try {
    do {
      const left = maxBytes - (skip - wrapper.skip);
      cut = await stream.next({ path, targetBytes: 1, maxBytes: left });

      const from = { ...wrapper, skip, firstLine };
      lists.push(...(await listIn(path, cut, from, tools)));
      skip += cut.bytes;
      firstLine += cut.lineFeeds;
    } while (
      cut.stop === 'cut' &&
      states[cut.state] !== 'secondObject' &&
      ++arrays < MOST_ARRAYS
    );
  } finally {
    await stream.close();
  }

  return { lists, bytes: skip - wrapper.skip, stop: stopOf(cut) };
}

/** Damage counts as the end, since the import will report it. */
function stopOf({ state, stop }: Cut): Outline['stop'] {
  if (outlineMachine().states[state] === 'secondObject') {
    return 'secondObject';
  }
  if (stop === 'cut') {
    return 'tooMany';
  }
  return stop === 'tooLong' ? stop : 'end';
}

/** The list that a cut ends with, if it has one. */
async function listIn(
  path: string,
  cut: Cut,
  from: Segment,
  { database, files, signal }: ImportTools,
): Promise<List[]> {
  const size = (await files.stat(path))?.size ?? 0;
  const tail = await files.readBytes(
    path,
    Math.max(size - KEY_BYTES, 0),
    KEY_BYTES,
  );

  const opened = tail.lastIndexOf(OPENED.charCodeAt(0));
  const first = String.fromCharCode(tail[opened + 1]);
  if (opened < 0 || depthChange(first) <= 0) {
    return [];
  }

  const before = size - tail.length + opened + 1;
  const [[lineFeeds]] = await database.rows<[number]>(
    `SELECT len(string_split(content::VARCHAR, '\\x0A')) - 1 FROM read_blob(${sqlText(path)})`,
    { lane: 'chunk', signal },
  );

  const list = {
    key:
      /"([^"]*)"\s*:\s*$/.exec(utf8Text(tail.subarray(0, opened)))?.[1] ?? '',
    holdsObjects: first === '{',
    segment: {
      ...from,
      skip: from.skip + before,
      firstLine: from.firstLine + lineFeeds,
    },
    bytes: cut.bytes - before,
  };
  return [list];
}
