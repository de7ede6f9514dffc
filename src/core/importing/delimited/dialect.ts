import { CutAction, type Cut, type CutTable } from '../../../ports/ByteMover';
import { buildCutTable, type CutStep } from '../sources/cutTables';

export interface Dialect {
  /** One ASCII character. */
  separator: string;
  /** Spaces follow each separator, and belong to no cell. */
  isPadded: boolean;
}

// The cut table is the only parser of quotes. It rewrites every dialect as one
// line a record with no quoting, which is then split on FIELD_END alone.
export const FIELD_END = '\x1f';
export const ESCAPE = '\x1e';

/** Stands where text follows a closing quote, as in `"quiet" fan`. */
export const EARLY_QUOTE = '\x1d';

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
}

const PLACES = 5;

/** The most that the source has needed so far. A state holds this and a Place. */
export enum Escaping {
  None,
  LineBreaks,
  Any,
}

const ESCAPINGS = 3;

interface Move {
  to: Place;
  write: string;
}

const tables = new Map<string, CutTable>();

export function cutTableOf(dialect: Dialect): CutTable {
  const key = dialect.separator + dialect.isPadded;
  const table =
    tables.get(key) ??
    buildCutTable(PLACES * ESCAPINGS, (state, byte) =>
      step(dialect, state, byte),
    );

  tables.set(key, table);
  return table;
}

export function escapingOf(state: number): Escaping {
  return Math.floor(state / PLACES);
}

export function isInQuotes(state: number): boolean {
  return state % PLACES === Place.Quoted;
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

function step(dialect: Dialect, state: number, byte: number): CutStep {
  const { to, write } = move(
    dialect,
    state % PLACES,
    String.fromCharCode(byte),
  );

  return {
    next: to + PLACES * Math.max(escapingOf(state), escapingIn(write)),
    action: write === '\n' ? CutAction.End : CutAction.None,
    write: write.split('').map(character => character.charCodeAt(0)),
  };
}

function move(
  { separator, isPadded }: Dialect,
  from: Place,
  character: string,
): Move {
  const code = ESCAPE_CODES.get(character);
  const literal = code ? ESCAPE + code : character;
  const isQuote = character === '"';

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

function escapingIn(written: string): Escaping {
  if (written.length < 2) {
    return Escaping.None;
  }

  return written === `${ESCAPE}n` || written === `${ESCAPE}r`
    ? Escaping.LineBreaks
    : Escaping.Any;
}
