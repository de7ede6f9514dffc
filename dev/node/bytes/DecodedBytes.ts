import type { Transform } from 'node:stream';
import { crc32, createGunzip, createInflateRaw } from 'node:zlib';
import type { Cut, StreamSpec } from '../../../src/ports/ByteMover';
import type { Sources } from '../Sources';
import { storedSlices } from './storedSlices';

/** Small enough to scan or decode without holding up the event loop. */
export const PIECE_BYTES = 1024 * 1024;

const INFLATERS = { gzip: createGunzip, deflate: createInflateRaw };

const FAULTS: Record<string, Cut['stop'] | undefined> = {
  Z_BUF_ERROR: 'truncated',
  Z_DATA_ERROR: 'corrupt',
  Z_NEED_DICT: 'corrupt',
};

type Pieces = AsyncGenerator<Buffer>;

/** A range of a source as UTF-8, a piece at a time. */
export class DecodedBytes {
  /** Why `read` has nothing more to give. */
  ending: Cut['stop'] = 'end';

  private readonly pieces: Pieces;
  private readonly returned: Buffer[] = [];
  private storedTaken = 0;
  private toSkip: number;

  constructor(
    sources: Sources,
    private readonly spec: StreamSpec,
  ) {
    const { uri, offset, length, compression } = spec.range;
    const isChecked = spec.range.crc32 !== undefined;
    const sought = this.isPlain && !isChecked ? Math.min(spec.skip, length) : 0;

    this.storedTaken = sought;
    this.toSkip = spec.skip - sought;

    const slices = storedSlices(sources, uri, offset + sought, offset + length);
    const raw =
      compression === 'none'
        ? this.split(slices)
        : this.inflate(slices, compression);
    const checked = isChecked ? this.check(raw) : raw;

    this.pieces = spec.encoding === 'utf-8' ? checked : this.convert(checked);
  }

  get storedBytesRead(): number {
    const unread = this.returned.reduce((sum, { length }) => sum + length, 0);
    return this.storedTaken - (this.isPlain ? unread : 0);
  }

  /** A piece stays valid until the second one after it is asked for. */
  async read(): Promise<Buffer | undefined> {
    while (this.returned.length === 0) {
      const { done, value } = await this.pieces.next();
      if (done) {
        return undefined;
      }

      const skipped = Math.min(this.toSkip, value.length);
      this.toSkip -= skipped;
      this.giveBack([value.subarray(skipped)]);
    }

    return this.returned.shift();
  }

  giveBack(pieces: Buffer[]): void {
    this.returned.unshift(...pieces.filter(piece => piece.length > 0));
  }

  async close(): Promise<void> {
    await this.pieces.return(undefined);
  }

  private get isPlain(): boolean {
    const { range, encoding } = this.spec;
    return range.compression === 'none' && encoding === 'utf-8';
  }

  private async *split(slices: Pieces): Pieces {
    for await (const slice of slices) {
      for (let start = 0; start < slice.length; start += PIECE_BYTES) {
        const piece = slice.subarray(start, start + PIECE_BYTES);
        this.storedTaken += piece.length;
        yield piece;
      }
    }
  }

  private async *inflate(slices: Pieces, kind: keyof typeof INFLATERS): Pieces {
    const inflater = INFLATERS[kind]({ chunkSize: PIECE_BYTES });
    feed(inflater, slices).catch(error => inflater.destroy(error));

    try {
      for await (const piece of inflater) {
        this.storedTaken = inflater.bytesWritten;
        yield piece;
      }
    } catch (error) {
      const fault = FAULTS[(error as NodeJS.ErrnoException).code ?? ''];
      if (!fault) {
        throw error;
      }

      this.ending = fault;
      yield inflater.read() ?? Buffer.alloc(0);
    }
  }

  private async *check(pieces: Pieces): Pieces {
    let checksum = 0;

    for await (const piece of pieces) {
      checksum = crc32(piece, checksum);
      yield piece;
    }

    if (this.ending === 'end' && checksum !== this.spec.range.crc32) {
      this.ending = 'corrupt';
    }
  }

  private async *convert(pieces: Pieces): Pieces {
    const { encoding } = this.spec;
    const label = encoding === 'utf-8-repaired' ? 'utf-8' : encoding;
    const decoder = new TextDecoder(label, { ignoreBOM: true });

    for await (const piece of pieces) {
      yield Buffer.from(decoder.decode(piece, { stream: true }));
    }
    yield Buffer.from(decoder.decode());
  }
}

/** Waits for each write, since the slices share their buffers. */
async function feed(inflater: Transform, slices: Pieces): Promise<void> {
  for await (const slice of slices) {
    await new Promise(resolve => inflater.write(slice, resolve));
    if (inflater.destroyed) {
      return;
    }
  }
  inflater.end();
}
