import { CutAction, type Cut, type CutTable } from '../../../ports/ByteMover';
import type { Quoting } from '../../../ports/records/sheet';
import { buildCutTable } from '../sources/cutTables';

export interface Dialect {
  /** One ASCII character. */
  separator: string;
  /** Spaces follow each separator, and belong to no cell. */
  isPadded: boolean;
  quoting: Quoting;
}

// The cut table is the only parser of quotes. It rewrites every dialect as one
// line a record with no quoting, which is then split on FIELD_END alone.
export const FIELD_END = '\x1f';
export const ESCAPE = '\x1e';

/** Stands where text follows a closing quote, as in `"quiet" fan`. */
export const EARLY_QUOTE = '\x1d';

/** A pattern. Spaces alone after a closing quote are only padding. */
export const STRAY_QUOTE = `${EARLY_QUOTE} *[^ ${FIELD_END}]`;

/** What follows ESCAPE in place of each character. Undo them in this order. */
export const ESCAPE_CODES = new Map([
  ['\n', 'n'],
  ['\r', 'r'],
  [FIELD_END, 'f'],
  [EARLY_QUOTE, 'q'],
  [ESCAPE, 'e'],
]);

enum Place {
  FieldStart,
  AfterReturn,
  Unquoted,
  Quoted,
  AfterQuote,
  AfterBackslash,
}

const PLACES = 6;

/**
 * A state holds a Place, and how far down ESCAPE_CODES the source has needed so
 * far: not at all, for line feeds, for returns too, or for anything.
 */
const ESCAPINGS = 4;
const ANY_ESCAPE = ESCAPINGS - 1;

interface Move {
  to: Place;
  write: string;
}

const tables = new Map<string, CutTable>();

export function cutTableOf(dialect: Dialect): CutTable {
  const key = dialect.separator + dialect.isPadded + dialect.quoting;
  const table = tables.get(key) ?? buildDialectTable(dialect);

  tables.set(key, table);
  return table;
}

/** The characters that may have been escaped on the way to this state. */
export function escapedBy(state: number): string[] {
  return [...ESCAPE_CODES.keys()].slice(
    0,
    mayBeMalformed(state) ? undefined : escapingOf(state),
  );
}

export function mayBeMalformed(state: number): boolean {
  return escapingOf(state) === ANY_ESCAPE;
}

export function isInQuotes(state: number): boolean {
  return [Place.Quoted, Place.AfterBackslash].includes(state % PLACES);
}

/** A cut falls between the two bytes of CRLF, and a lone CR ends a line too. */
export function countLines(
  cut: Pick<Cut, 'lineFeeds' | 'records' | 'state'>,
  startState: number,
): number {
  const owed = (state: number) => Number(state % PLACES === Place.AfterReturn);
  return Math.max(
    cut.records,
    cut.lineFeeds + owed(cut.state) - owed(startState),
  );
}

function buildDialectTable(dialect: Dialect): CutTable {
  const base = buildCutTable(PLACES, (place, byte) => {
    const { to, write } = move(dialect, place, String.fromCharCode(byte));

    return {
      next: to + PLACES * escapingIn(write),
      action: write === '\n' ? CutAction.End : CutAction.None,
      write: [write.charCodeAt(0), write.charCodeAt(1)].slice(0, write.length),
    };
  });

  const forEachEscaping = <T>(part: (escaping: number) => T[]) =>
    ([] as T[]).concat(
      ...Array.from({ length: ESCAPINGS }, (_, escaping) => part(escaping)),
    );

  return {
    start: base.start,
    next: forEachEscaping(escaping =>
      base.next.map(state =>
        Math.max(state, (state % PLACES) + PLACES * escaping),
      ),
    ),
    action: forEachEscaping(() => base.action),
    output: forEachEscaping(() => base.output ?? []),
  };
}

function move(
  { separator, isPadded, quoting }: Dialect,
  from: Place,
  character: string,
): Move {
  const code = ESCAPE_CODES.get(character);
  const literal = code ? ESCAPE + code : character;
  const isQuote = character === '"' && quoting !== 'none';
  const isBackslash = character === '\\' && quoting === 'backslash';

  if (from === Place.AfterBackslash) {
    const isEscaped = isQuote || isBackslash || code;
    return { to: Place.Quoted, write: isEscaped ? literal : `\\${literal}` };
  }
  if (from === Place.Quoted && isBackslash) {
    return { to: Place.AfterBackslash, write: '' };
  }
  if (from === Place.Quoted) {
    return isQuote
      ? { to: Place.AfterQuote, write: '' }
      : { to: from, write: literal };
  }
  if (character === separator) {
    return { to: Place.FieldStart, write: FIELD_END };
  }
  if (character === '\r') {
    return { to: Place.AfterReturn, write: '\n' };
  }
  if (character === '\n') {
    return {
      to: Place.FieldStart,
      write: from === Place.AfterReturn ? '' : '\n',
    };
  }
  if (from === Place.Unquoted) {
    return { to: from, write: literal };
  }
  if (isQuote) {
    return { to: Place.Quoted, write: from === Place.AfterQuote ? '"' : '' };
  }
  if (from === Place.AfterQuote) {
    return {
      to: Place.Unquoted,
      write: code ? literal : EARLY_QUOTE + literal,
    };
  }

  return isPadded && character === ' '
    ? { to: Place.FieldStart, write: '' }
    : { to: Place.Unquoted, write: literal };
}

function escapingOf(state: number): number {
  return Math.floor(state / PLACES);
}

function escapingIn(written: string): number {
  return written.length < 2
    ? 0
    : [`${ESCAPE}n`, `${ESCAPE}r`].indexOf(written) + 1 || ANY_ESCAPE;
}
