import { CutAction, type CutTable } from '../../../src/ports/ByteMover';
import { Leaps } from './Leaps';

/* eslint-disable no-bitwise -- Steps are packed so that a byte costs little. */

const { Confirm, Mark } = CutAction;

const ROW_MASK = 0xfff00;
const LINE_FEED = 1 << 20;
const ACTION_SHIFT = 21;

const LEAP_AFTER_BYTES = 300_000;

/** A cut table, laid out for the scanner's loops. */
export interface Steps {
  /** The next state's row, with a line feed's flag and the action above it. */
  moves: Int32Array;
  /** Up to two bytes to write, with their count above them. */
  writes: Int32Array | null;
  /** For a state that only one byte disturbs, that byte. Otherwise -1. */
  awaited: Int16Array;
  /** Made on first use: they take longer to make than a small chunk to scan. */
  leaps(): Leaps | null;
}

export function packSteps({ next, action, output }: CutTable): Steps {
  const moves = new Int32Array(next).map(
    (state, at) =>
      (state << 8) |
      ((at & 0xff) === 0x0a ? LINE_FEED : 0) |
      (action[at] << ACTION_SHIFT),
  );

  const writes =
    output &&
    new Int32Array(output).map(bytes =>
      bytes < 0 ? 0 : bytes | ((bytes > 0xff ? 2 : 1) << 16),
    );

  const awaited = new Int16Array(moves.length >> 8).map((_, state) => {
    const row = moves.subarray(state << 8, (state + 1) << 8);
    const disturbs = (move: number) => move !== state << 8;

    return row.filter(disturbs).length === 1 ? row.findIndex(disturbs) : -1;
  });

  let leaps: Leaps | null | undefined;
  const makeLeaps = () => (leaps = writes && Leaps.over(moves, writes));

  return {
    moves,
    writes,
    awaited,
    leaps: () => (leaps === undefined ? makeLeaps() : leaps),
  };
}

/** How far a chunk has come. */
export interface Tally {
  bytes: number;
  written: number;
  records: number;
  lineFeeds: number;
  state: number;
}

/** Runs a state table over the bytes of one chunk. */
export class Scanner {
  /** As it stood after the latest piece. */
  tally: Tally;
  /** Set once the chunk's last record has ended. */
  cut: Tally | null = null;
  /** An unconfirmed mark past the target: the cut, if it is confirmed. */
  candidate: Tally | null = null;

  private isMarked = false;
  private inputAt = 0;
  private outputAt = 0;

  constructor(
    private readonly steps: Steps,
    state: number,
    private readonly targetBytes: number,
  ) {
    this.tally = { bytes: 0, written: 0, records: 0, lineFeeds: 0, state };
  }

  /** Stops early at the cut. Gives the bytes to write, which may lie in `output`. */
  scan(input: Buffer, output: DataView): Uint8Array {
    const { writes } = this.steps;
    const isLong = Math.min(input.length, this.targetBytes) > LEAP_AFTER_BYTES;
    const leaps = isLong ? this.steps.leaps() : null;
    const words = new DataView(input.buffer, input.byteOffset, input.length);

    this.inputAt = 0;
    this.outputAt = 0;

    while (!this.cut && this.inputAt < input.length) {
      if (!writes) {
        this.pass(input);
      } else if (!leaps) {
        this.rewrite(input, input.length, writes, output);
      } else {
        this.leap(words, input.length, leaps, output);
        const end = Math.min(this.inputAt + 4, input.length);
        this.rewrite(input, end, writes, output);
      }
    }

    this.tally = this.tallyHere(this.tally.records);
    return (writes ? new Uint8Array(output.buffer) : input).subarray(
      0,
      this.outputAt,
    );
  }

  /** Goes on to the next line feed or action. */
  private pass(input: Buffer): void {
    const { moves, awaited } = this.steps;
    const { state } = this.tally;
    const end = input.length;
    let move = state << 8;
    let at = this.inputAt;

    if (awaited[state] >= 0) {
      const found = input.indexOf(awaited[state], at);
      at = found < 0 ? end - 1 : found;
    }

    do {
      move = moves[move | input[at++]];
    } while (move < moves.length && at < end);

    this.arrive(move, at, at);
  }

  /** The same as `pass`, writing each step's output. */
  private rewrite(
    input: Buffer,
    end: number,
    writes: Int32Array,
    output: DataView,
  ): void {
    const { moves } = this.steps;
    let { inputAt, outputAt } = this;
    let move = this.tally.state << 8;

    do {
      const step = move | input[inputAt++];
      move = moves[step];
      output.setUint16(outputAt, writes[step], true);
      outputAt += writes[step] >> 16;
    } while (move < moves.length && inputAt < end);

    this.arrive(move, inputAt, outputAt);
  }

  /** Takes four bytes at a time while it can, and always leaves at least one. */
  private leap(input: DataView, end: number, leaps: Leaps, output: DataView) {
    const { pairs, entries } = leaps;
    const pairCount = leaps.pairCount | 0;
    const rowLength = leaps.rowLength | 0;
    const last = (end - 4) | 0;

    let inputAt = this.inputAt | 0;
    let outputAt = this.outputAt | 0;
    let row = Math.imul(this.tally.state + 1, rowLength);

    while (inputAt < last) {
      const word = input.getInt32(inputAt, true);
      const column =
        Math.imul(pairs[word & 0xffff], pairCount) + pairs[word >>> 16];
      const entry = (row + (column << 2)) | 0;

      if (entries[entry] <= 0) {
        leaps.learn(entry, word);
        break;
      }

      row = entries[entry];
      const written = (word & entries[entry | 1]) | entries[entry | 2];
      output.setInt32(outputAt, written, true);
      inputAt = (inputAt + 4) | 0;
      outputAt = (outputAt + 4) | 0;
    }

    this.arrive((((row / rowLength) | 0) - 1) << 8, inputAt, outputAt);
  }

  private arrive(move: number, inputAt: number, outputAt: number): void {
    this.inputAt = inputAt;
    this.outputAt = outputAt;
    this.tally.state = (move & ROW_MASK) >> 8;
    this.tally.lineFeeds += move & LINE_FEED ? 1 : 0;

    const action: CutAction = move >> ACTION_SHIFT;
    if (action) {
      this.act(action);
    }
  }

  private act(action: CutAction): void {
    const { tally } = this;

    if (action !== Confirm) {
      this.isMarked = true;
      if (tally.bytes + this.inputAt >= this.targetBytes) {
        this.candidate = this.tallyHere(tally.records + 1);
      }
    }

    if (action !== Mark && this.isMarked) {
      this.isMarked = false;
      this.cut = this.candidate;
      tally.records++;
    }
  }

  /** Spelled out, since a spread would give the hot loops objects of many shapes. */
  private tallyHere(records: number): Tally {
    const { bytes, written, lineFeeds, state } = this.tally;

    return {
      bytes: bytes + this.inputAt,
      written: written + this.outputAt,
      records,
      lineFeeds,
      state,
    };
  }
}
