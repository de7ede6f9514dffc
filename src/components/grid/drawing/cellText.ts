import type { MatchFinder } from '../types';

const LONGEST_DRAWN = 200;
const LEAD_IN = 4;

export interface Piece {
  text: string;
  isMatch: boolean;
}

/** As much of a text as the widest column shows, on one line. */
export function oneLine(text: string): string {
  return text.slice(0, LONGEST_DRAWN).replace(/[\t\n\r]/g, ' ');
}

/**
 * A text cut at its matches. When `capacity` characters would not reach the
 * first match, the text starts just before it instead.
 */
export function piecesOf(
  text: string,
  matches: ReturnType<MatchFinder>,
  capacity: number,
): Piece[] {
  const [first] = matches;
  const isOutOfSight = text.length > capacity && first.end >= capacity;
  const from = isOutOfSight
    ? Math.max(0, Math.min(first.start - LEAD_IN, text.length - capacity + 1))
    : 0;
  const shown = oneLine(text.slice(from));

  const pieces = [{ text: from > 0 ? '…' : '', isMatch: false }];
  let done = 0;
  for (const { start, end } of matches) {
    pieces.push(
      { text: shown.slice(done, start - from), isMatch: false },
      { text: shown.slice(start - from, end - from), isMatch: true },
    );
    done = end - from;
  }
  pieces.push({ text: shown.slice(done), isMatch: false });

  return pieces.filter(piece => piece.text !== '');
}

/** Only plain ASCII is known to take one place for each character. */
export function surelyFits(text: string, capacity: number): boolean {
  return text.length <= capacity && /^[ -~]*$/.test(text);
}
