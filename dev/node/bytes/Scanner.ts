import { CutAction, type CutTable } from '../../../src/ports/ByteMover';

/* eslint-disable no-bitwise -- A step is packed into one integer, so that a byte costs one lookup. */

const ROW_MASK = 0xfff00;
const WRITES_SHIFT = 20;
const LINE_FEED = 1 << 21;
const ACTION_SHIFT = 22;

/** How far a chunk has come. */
export interface Tally {
  bytes: number;
  written: number;
  records: number;
  lineFeeds: number;
  state: number;
}

/** Each step holds its output byte, the next state's row, and flags above those. */
export function packSteps({ next, action, output }: CutTable): Int32Array {
  return Int32Array.from(next, (state, index) => {
    const byte = index & 0xff;
    const written = output ? output[index] : byte;

    return (
      (written < 0 ? 0 : written | (1 << WRITES_SHIFT)) |
      (state << 8) |
      (byte === 0x0a ? LINE_FEED : 0) |
      (action[index] << ACTION_SHIFT)
    );
  });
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
    private readonly steps: Int32Array,
    state: number,
    private readonly targetBytes: number,
  ) {
    this.tally = { bytes: 0, written: 0, records: 0, lineFeeds: 0, state };
  }

  /** Stops early at the cut. Without `output`, the input is the output. */
  scan(input: Buffer, output: Buffer | null): void {
    const { tally } = this;
    const firstByte = tally.bytes;
    const firstWritten = tally.written;

    while (!this.cut && tally.bytes - firstByte < input.length) {
      const from = tally.bytes - firstByte;
      const step = output
        ? this.rewrite(input, from, output, tally.written - firstWritten)
        : this.pass(input, from);

      if (step & LINE_FEED) {
        tally.lineFeeds++;
      }
      this.act(step >> ACTION_SHIFT);
    }
  }

  /** Goes on to the next line feed or action, and gives the last step taken. */
  private pass(input: Buffer, from: number): number {
    const { steps, tally } = this;
    const end = input.length;
    let step = tally.state << 8;
    let at = from;

    do {
      step = steps[(step & ROW_MASK) | input[at++]];
    } while (step < LINE_FEED && at < end);

    return this.advance(step, at - from, at - from);
  }

  /** The same as `pass`, writing each step's output. */
  private rewrite(
    input: Buffer,
    from: number,
    output: Buffer,
    outputFrom: number,
  ): number {
    const { steps, tally } = this;
    const end = input.length;
    let step = tally.state << 8;
    let at = from;
    let outputAt = outputFrom;

    do {
      step = steps[(step & ROW_MASK) | input[at++]];
      output[outputAt] = step;
      outputAt += (step >> WRITES_SHIFT) & 1;
    } while (step < LINE_FEED && at < end);

    return this.advance(step, at - from, outputAt - outputFrom);
  }

  private advance(step: number, read: number, written: number): number {
    this.tally.bytes += read;
    this.tally.written += written;
    this.tally.state = (step & ROW_MASK) >> 8;
    return step;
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
