import { open, type FileHandle } from 'node:fs/promises';
import type { Cut, CutRequest, StreamSpec } from '../../../src/ports/ByteMover';
import type { Sources } from '../Sources';
import { DecodedBytes, PIECE_BYTES } from './DecodedBytes';
import { packSteps, Scanner, type Steps } from './Scanner';

/** Cuts one stream into chunk files. */
export class ChunkWriter {
  private readonly input: DecodedBytes;
  private readonly steps: Steps;
  /** Two, taking turns: one fills while the other goes to disk. */
  private readonly outputs: DataView[];
  private state: number;
  private working: Promise<Cut> | null = null;
  private isClosed = false;

  constructor(sources: Sources, spec: StreamSpec) {
    this.input = new DecodedBytes(sources, spec);
    this.steps = packSteps(spec.table);
    this.state = spec.table.start;

    const size = spec.table.output ? 2 * PIECE_BYTES : 0;
    this.outputs = [0, 1].map(() => new DataView(new ArrayBuffer(size)));
  }

  next(request: CutRequest): Promise<Cut> {
    this.working = this.writeChunk(request);
    return this.working;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.allSettled([this.working]);
    await this.input.close();
  }

  private async writeChunk(request: CutRequest): Promise<Cut> {
    this.throwIfClosed();

    const scanner = new Scanner(this.steps, this.state, request.targetBytes);
    const file = await open(request.path, 'w');

    try {
      const stop = await this.fill(file, scanner, request.maxBytes);
      const { written, ...taken } = scanner.cut ?? scanner.tally;

      if (written < scanner.tally.written) {
        await file.truncate(written);
      }

      this.state = taken.state;
      return { ...taken, stop, storedBytesRead: this.input.storedBytesRead };
    } finally {
      await file.close();
    }
  }

  private async fill(
    file: FileHandle,
    scanner: Scanner,
    maxBytes: number,
  ): Promise<Cut['stop']> {
    let writing: Promise<unknown> | undefined;

    // What follows an unconfirmed mark may belong to the next chunk.
    let afterMark: Buffer[] = [];

    try {
      for (let read; (read = await this.input.read());) {
        this.throwIfClosed();

        const start = scanner.tally.bytes;
        if (start >= maxBytes) {
          return 'tooLong';
        }

        const piece = read.subarray(0, Math.min(PIECE_BYTES, maxBytes - start));
        const output = scanner.scan(piece, this.outputs.reverse()[0]);
        this.input.giveBack([read.subarray(piece.length)]);

        await writing;
        writing = file.writeFile(output);
        // Its failure is thrown by the next `await writing`.
        writing.catch(() => {});

        if (scanner.candidate) {
          const markAt = scanner.candidate.bytes - start;
          const rest = Buffer.from(piece.subarray(Math.max(markAt, 0)));
          afterMark = markAt > 0 ? [rest] : [...afterMark, rest];
        }
        if (scanner.cut) {
          this.input.giveBack(afterMark);
          return 'cut';
        }
      }

      return this.input.ending;
    } finally {
      await writing;
    }
  }

  private throwIfClosed(): void {
    if (this.isClosed) {
      throw new Error('The byte stream is closed');
    }
  }
}
