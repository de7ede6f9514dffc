import { findFunction, FUNCTIONS } from '../functions';
import { argumentNames } from '../functions/define';
import { sheetPrefix, withoutQuoted } from '../syntax/references';

/** A text being typed, with its selection. */
export interface Typing {
  text: string;
  start: number;
  end: number;
}

export interface Suggestion {
  name: string;
  /** Null for a sheet. */
  signature: string | null;
  accepted: Typing;
}

export interface OpenCall {
  name: string;
  argumentNames: string[];
  /** Which of them the caret is in. */
  current: number;
}

const COMMON_FUNCTIONS = [
  'SUM',
  'IF',
  'VLOOKUP',
  'AVERAGE',
  'COUNTIF',
  'SUMIFS',
  'ROUND',
  'TEXT',
  'XLOOKUP',
];
const RANGE_ARGUMENT = /numbers|values|range|table|look_in|results/;

const BEFORE_OPERAND = /[-=+*/^&<>(,!]\s*$/;
const PARTIAL_NAME = /[-=+*/^&<>(,]\s*([A-Z][\w.]*)$/i;
const LAST_CELLS = /\$?\b([A-Z]{1,3}\$?\d+)(:[$A-Z\d]*)?$/i;
const LAST_COLUMNS = /\$?\b([A-Z]{1,3})(:[$A-Z]*)$/i;

export function typingAtEnd(text: string): Typing {
  return { text, start: text.length, end: text.length };
}

/** An input reports its caret after a keystroke, but not always after a paste. */
export function withText(typing: Typing, text: string): Partial<Typing> {
  if (Math.abs(text.length - typing.text.length) <= 1) {
    return { text };
  }

  const following = typing.text.slice(typing.end);
  const caret = text.length - (text.endsWith(following) ? following.length : 0);
  return { text, start: caret, end: caret };
}

/** Replaces the selection, and as many characters before it as `erased`. */
export function insertText(
  { text, start, end }: Typing,
  inserted: string,
  erased = 0,
): Typing {
  const head = text.slice(0, start - erased) + inserted;
  return { ...typingAtEnd(head), text: head + text.slice(end) };
}

/**
 * Puts in a tapped cell (`B2`) or column (`B:B`). A second tap stretches the
 * first where a range is wanted, and replaces it elsewhere. Null where no
 * reference can stand.
 */
export function insertReference(typing: Typing, tapped: string): Typing | null {
  const before = codeBefore(typing);
  if (BEFORE_OPERAND.test(before)) {
    return insertText(typing, tapped);
  }

  const [corner, isColumn] = tapped.split(':');
  const alike = (isColumn ? LAST_COLUMNS : LAST_CELLS).exec(before);
  if (alike && (before.endsWith(':') || wantsRange(typing))) {
    return insertText(typing, `:${corner}`, alike[2]?.length);
  }

  const previous = LAST_CELLS.exec(before) ?? LAST_COLUMNS.exec(before);
  return previous && insertText(typing, tapped, previous[0].length);
}

export function wantsRange(typing: Typing): boolean {
  const call = openCall(typing);
  return !!call && RANGE_ARGUMENT.test(call.argumentNames[call.current] ?? '');
}

/** Functions and sheets that start with the word being typed. */
export function suggestionsFor(
  typing: Typing,
  sheetNames: string[],
): Suggestion[] {
  const before = codeBefore(typing);
  const word = before === '=' ? '' : PARTIAL_NAME.exec(before)?.[1];
  if (word === undefined) {
    return [];
  }

  const starts = (name: string) =>
    name.toUpperCase().startsWith(word.toUpperCase());
  const names = new Set([
    ...COMMON_FUNCTIONS,
    ...(word ? FUNCTIONS.keys() : []),
  ]);

  return [
    ...[...names].filter(starts).map(name => ({
      name,
      signature: findFunction(name)?.signature ?? '',
      accepted: insertText(typing, `${name}(`, word.length),
    })),
    ...sheetNames.filter(starts).map(name => ({
      name,
      signature: null,
      accepted: insertText(typing, sheetPrefix(name), word.length),
    })),
  ];
}

/** The innermost function whose brackets the caret is in. */
export function openCall(typing: Typing): OpenCall | null {
  const open: { name: string; commas: number }[] = [];

  for (const [token] of codeBefore(typing).matchAll(/[\w.]*\(|[{}),]/g)) {
    if (/[({]$/.test(token)) {
      open.unshift({ name: token.slice(0, -1).toUpperCase(), commas: 0 });
    } else if (token !== ',') {
      open.shift();
    } else if (open[0]) {
      open[0].commas++;
    }
  }

  const call = open.find(({ name }) => name !== '');
  const definition = call && findFunction(call.name);
  if (!definition) {
    return null;
  }

  const names = argumentNames(definition);
  return {
    name: call.name,
    argumentNames: names,
    current: argumentAt(call.commas, call.name, names),
  };
}

/** Past the `…`, the last argument repeats, or the last two where they come in pairs. */
function argumentAt(index: number, name: string, names: string[]): number {
  const listed = names.indexOf('…');
  if (listed < 0 || index < listed) {
    return index;
  }

  const period = /IFS$|SWITCH/.test(name) ? 2 : 1;
  return listed - period + ((index - listed) % period);
}

/** The formula up to the caret, with quoted text blanked. Nothing for plain text. */
function codeBefore({ text, start }: Typing): string {
  return text.startsWith('=') ? withoutQuoted(text.slice(0, start)) : '';
}
