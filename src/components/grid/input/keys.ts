import type { Spot } from '../layout/geometry';
import { clamp } from '../layout/numbers';
import type { KeyPress } from '../types';

export interface Extent {
  /** The last cell that holds data. */
  lastFilled: Spot;
  /** The last cell of the margins. */
  last: Spot;
  pageRows: number;
}

/** Where a key leads from a cell, as in any spreadsheet. Null for other keys. */
export function spotAfterKey(
  press: KeyPress,
  { row, place }: Spot,
  { lastFilled, last, pageRows }: Extent,
): Spot | null {
  const isFar = press.ctrlKey || press.metaKey;

  const moves: Record<string, Partial<Spot> | undefined> = {
    ArrowUp: { row: isFar ? 0 : row - 1 },
    ArrowDown: { row: isFar ? lastFilled.row : row + 1 },
    ArrowLeft: { place: isFar ? 0 : place - 1 },
    ArrowRight: { place: isFar ? lastFilled.place : place + 1 },
    PageUp: { row: row - pageRows },
    PageDown: { row: row + pageRows },
    Home: { row: isFar ? 0 : row, place: 0 },
    End: { row: isFar ? lastFilled.row : row, place: lastFilled.place },
  };

  const move = moves[press.key];
  if (!move || press.altKey) {
    return null;
  }

  return {
    row: clamp(move.row ?? row, 0, last.row),
    place: clamp(move.place ?? place, 0, last.place),
  };
}

/** The letter held with Control or Command, if any. */
export function shortcutOf({ key, ctrlKey, metaKey }: KeyPress): string | null {
  return ctrlKey || metaKey ? key.toLowerCase() : null;
}
