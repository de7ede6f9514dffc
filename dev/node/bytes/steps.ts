import type { CutTable } from '../../../src/ports/ByteMover';

/* eslint-disable no-bitwise -- Steps are packed so that a byte costs little. */

export const ROW_MASK = 0xfff00;
export const LINE_FEED = 1 << 20;
export const ACTION_SHIFT = 21;

/** A cut table, laid out for the scanner's loops. */
export interface Steps {
  /** The next state's row, with a line feed's flag and the action above it. */
  moves: Int32Array;
  /** Up to two bytes to write, with their count above them. */
  writes: Int32Array | null;
  /** For a state that only one byte disturbs, that byte. Otherwise -1. */
  awaited: Int16Array;
}

export function packSteps({ next, action, output }: CutTable): Steps {
  const moves = Int32Array.from(next).map(
    (state, at) =>
      (state << 8) |
      ((at & 0xff) === 0x0a ? LINE_FEED : 0) |
      (action[at] << ACTION_SHIFT),
  );

  const writes =
    output &&
    Int32Array.from(output).map(bytes =>
      bytes < 0 ? 0 : bytes | ((bytes > 0xff ? 2 : 1) << 16),
    );

  const awaited = new Int16Array(moves.length >> 8).map((_, state) => {
    const row = moves.subarray(state << 8, (state + 1) << 8);
    const disturbs = (move: number) => move !== state << 8;

    return row.filter(disturbs).length === 1 ? row.findIndex(disturbs) : -1;
  });

  return { moves, writes, awaited };
}
