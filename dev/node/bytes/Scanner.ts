import { CutAction } from '../../../src/ports/ByteMover';
import { ACTION_SHIFT, LINE_FEED, ROW_MASK, type Steps } from './steps';

/* eslint-disable no-bitwise -- Steps are packed so that a byte costs little. */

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
  readonly tally: Tally;
  /** Set once the chunk's last record has ended. */
  cut: Tally | null = null;
  /** An unconfirmed mark past the target: the cut, if it is confirmed. */
  candidate: Tally | null = null;

  private isMarked = false;

  constructor(
    private readonly steps: Steps,
    state: number,
    private readonly targetBytes: number,
  ) {
    this.tally = { bytes: 0, written: 0, records: 0, lineFeeds: 0, state };
  }

  /** Stops early at the cut. Gives the bytes to write, which may lie in `spare`. */
  scan(input: Buffer, spare: DataView): Uint8Array {
    const { tally } = this;
    const { writes } = this.steps;
    const firstByte = tally.bytes;
    const firstWritten = tally.written;

    while (!this.cut && tally.bytes - firstByte < input.length) {
      const from = tally.bytes - firstByte;

      if (writes) {
        this.rewrite(input, from, writes, spare, tally.written - firstWritten);
      } else {
        this.pass(input, from);
      }
    }

    const output = writes ? new Uint8Array(spare.buffer) : input;
    return output.subarray(0, tally.written - firstWritten);
  }

  /** Goes on to the next line feed or action. */
  private pass(input: Buffer, from: number): void {
    const { moves, awaited } = this.steps;
    const { state } = this.tally;
    const flagged = LINE_FEED;
    const end = input.length;
    let move = state << 8;
    let at = from;

    if (awaited[state] >= 0) {
      const found = input.indexOf(awaited[state], from);
      at = found < 0 ? end - 1 : found;
    }

    do {
      move = moves[move | input[at++]];
    } while (move < flagged && at < end);

    this.advance(move, at - from, at - from);
  }

  /** The same as `pass`, writing each step's output. */
  private rewrite(
    input: Buffer,
    from: number,
    writes: Int32Array,
    output: DataView,
    outputFrom: number,
  ): void {
    const { moves } = this.steps;
    const flagged = LINE_FEED;
    const end = input.length;
    let move = this.tally.state << 8;
    let at = from | 0;
    let outputAt = outputFrom | 0;

    do {
      const step = move | input[at];
      const write = writes[step];

      move = moves[step];
      output.setUint16(outputAt, write, true);
      outputAt = (outputAt + (write >> 16)) | 0;
      at = (at + 1) | 0;
    } while (move < flagged && at < end);

    this.advance(move, at - from, outputAt - outputFrom);
  }

  private advance(move: number, read: number, written: number): void {
    const { tally } = this;

    tally.bytes += read;
    tally.written += written;
    tally.lineFeeds += move & LINE_FEED ? 1 : 0;
    tally.state = (move & ROW_MASK) >> 8;
    this.act(move >> ACTION_SHIFT);
  }

  private act(action: CutAction): void {
    const { tally } = this;

    if (action === CutAction.End || action === CutAction.Mark) {
      this.isMarked = true;
      if (tally.bytes >= this.targetBytes) {
        this.candidate = { ...tally, records: tally.records + 1 };
      }
    }

    const confirms = action === CutAction.End || action === CutAction.Confirm;
    if (confirms && this.isMarked) {
      this.isMarked = false;
      this.cut = this.candidate;
      tally.records++;
    }
  }
}
