import { fromCol, MAX_COLS, toCol } from '@borgar/fx';

/** One end of a reference along one axis, from 0. */
export interface Edge {
  index: number;
  /** Written with a `$`. */
  fixed: boolean;
}

/** A reference as it stands in a formula's text. */
export interface WrittenReference {
  sheetName: string | null;
  /** One edge for a cell, two for a range, none for whole rows. */
  cols: Edge[];
  /** One edge for a cell, two for a range, none for whole columns. */
  rows: Edge[];
}

// The parser's own lexer stops at Excel's last row, so references are found here.
const WORD = String.raw`[\w.\u00a1-\uffff]`;
const COL = String.raw`\$?[A-Z]{1,3}`;
const ROW = String.raw`\$?[1-9]\d{0,9}`;
const SHEET = `'(?:[^']|'')+'|${WORD}+`;
const CELLS = `${COL}${ROW}(?::${COL}${ROW})?|${COL}:${COL}|${ROW}:${ROW}`;
const TOKEN = new RegExp(
  `"[^"]*"?|(?:(${SHEET})!)?(${CELLS})(?!${WORD}|[(!])|${WORD}+`,
  'gi',
);

export function replaceReferences(
  formula: string,
  replace: (reference: WrittenReference, index: number) => string,
): string {
  let count = 0;

  return formula.replace(TOKEN, (token, sheet?: string, cells?: string) => {
    const reference = cells ? readReference(sheet, cells) : null;
    const exists = reference?.cols.every(({ index }) => index <= MAX_COLS);

    return reference && exists ? replace(reference, count++) : token;
  });
}

export function findReferences(formula: string): WrittenReference[] {
  const found: WrittenReference[] = [];

  replaceReferences(formula, reference => {
    found.push(reference);
    return '';
  });
  return found;
}

export function writeReference(reference: WrittenReference): string {
  const { sheetName, cols, rows } = reference;
  const write = (edge: Edge | undefined, name: (index: number) => string) =>
    edge ? (edge.fixed ? '$' : '') + name(edge.index) : '';

  const cells = [0, 1]
    .map(end => write(cols[end], toCol) + write(rows[end], row => `${row + 1}`))
    .filter(Boolean)
    .join(':');

  return sheetName === null ? cells : `${sheetPrefix(sheetName)}${cells}`;
}

export function sheetPrefix(name: string): string {
  return /^[A-Z_][\w.]*$/i.test(name)
    ? `${name}!`
    : `'${name.replaceAll("'", "''")}'!`;
}

/** Leaves one quote mark for each text and quoted sheet name. */
export function withoutQuoted(formula: string): string {
  return formula.replace(/"[^"]*"?|'[^']*'?/g, '"');
}

/** The first and last index that the edges span, in whichever order written. */
export function extent(edges: Edge[]): [number, number] {
  const indexes = edges.map(edge => edge.index);
  return [Math.min(...indexes), Math.max(...indexes)];
}

function readReference(
  sheet: string | undefined,
  cells: string,
): WrittenReference {
  const edges = (pattern: RegExp, indexOf: (text: string) => number) =>
    [...cells.matchAll(pattern)].map(([, dollar, text]) => ({
      index: indexOf(text),
      fixed: dollar !== '',
    }));

  return {
    sheetName: sheet?.replace(/^'|'$/g, '').replaceAll("''", "'") ?? null,
    cols: edges(/(\$?)([A-Z]+)/gi, fromCol),
    rows: edges(/(\$?)(\d+)/g, digits => Number(digits) - 1),
  };
}
