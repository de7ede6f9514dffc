/* eslint-disable no-bitwise -- Four bytes are handled as one word. */

// That makes a row of a megabyte, but pages never touched take no memory.
const MOST_CLASSES = 16;

const IMPOSSIBLE = -1;

/**
 * Remembers what a table does with four bytes at once, which runs three times
 * as fast as one lookup after another. Bytes that the table treats alike form a
 * class. A leap is possible where each byte writes one byte and flags nothing.
 */
export class Leaps {
  /** The classes of two bytes, as one number below `pairCount`. */
  readonly pairs: Uint8Array;
  readonly pairCount: number;
  readonly rowLength: number;
  /**
   * Each leap holds where the next row starts, the bits kept and the bits set.
   * State 0 has the second row, so that a leap not yet learnt reads as zero.
   */
  readonly entries: Int32Array;

  private constructor(
    private readonly moves: Int32Array,
    private readonly writes: Int32Array,
    classes: number[],
  ) {
    const count = Math.max(...classes) + 1;

    this.pairs = new Uint8Array(0x10000);
    for (let pair = 0; pair < this.pairs.length; pair++) {
      this.pairs[pair] = classes[pair & 0xff] * count + classes[pair >> 8];
    }

    this.pairCount = count ** 2;
    this.rowLength = 4 * count ** 4;
    this.entries = new Int32Array(((moves.length >> 8) + 1) * this.rowLength);
  }

  /** Null for a table that tells too many bytes apart. */
  static over(moves: Int32Array, writes: Int32Array): Leaps | null {
    const classes = byteClasses(moves, writes);

    return Math.max(...classes) < MOST_CLASSES
      ? new Leaps(moves, writes, classes)
      : null;
  }

  learn(entry: number, word: number): void {
    if (this.entries[entry] === IMPOSSIBLE) {
      return;
    }

    let move = (Math.floor(entry / this.rowLength) - 1) << 8;
    let kept = 0;
    let set = 0;

    for (let shift = 0; shift < 32; shift += 8) {
      const step = move | ((word >> shift) & 0xff);
      const write = this.writes[step];
      move = this.moves[step];

      if (move >= this.moves.length || write >> 16 !== 1) {
        this.entries[entry] = IMPOSSIBLE;
        return;
      }

      if (copies(this.writes, step)) {
        kept |= 0xff << shift;
      } else {
        set |= (write & 0xff) << shift;
      }
    }

    this.entries.set([((move >> 8) + 1) * this.rowLength, kept, set], entry);
  }
}

function copies(writes: Int32Array, step: number): boolean {
  return writes[step] === ((step & 0xff) | (1 << 16));
}

function byteClasses(moves: Int32Array, writes: Int32Array): number[] {
  // Two-byte writes are all alike here, since no leap takes one.
  const effect = (step: number) =>
    copies(writes, step) ? -1 : Math.min(writes[step], 2 << 16);
  const rows = Array.from({ length: moves.length >> 8 }, (_, at) => at << 8);
  const examples: number[] = [];

  return Array.from({ length: 256 }, (_, byte) => {
    const known = examples.findIndex(example =>
      rows.every(
        row =>
          moves[row | byte] === moves[row | example] &&
          effect(row | byte) === effect(row | example),
      ),
    );

    return known >= 0 ? known : examples.push(byte) - 1;
  });
}
