import { Buffer } from 'buffer';
import { Inflate, Z_SYNC_FLUSH } from 'pako';
import type { ByteRange } from '../../../ports/ByteMover';
import type { Files } from '../../../ports/Files';

const READ_BYTES = 64 * 1024;

// Deflate can expand a thousandfold, so it is fed in small steps.
const STEP_BYTES = 2 * 1024;

/**
 * The first bytes of a range, inflated. Damage only shortens the result: the
 * import that follows reports it, with its line.
 */
export async function readHead(
  files: Files,
  range: ByteRange,
  wanted: number,
): Promise<Uint8Array> {
  const { uri, offset, length, compression } = range;
  if (compression === 'none') {
    return files.readBytes(uri, offset, Math.min(wanted, length));
  }

  const head = new InflatedHead(compression === 'deflate', wanted);

  for (let at = 0; at < length && !head.isDone; at += READ_BYTES) {
    const size = Math.min(READ_BYTES, length - at);
    head.add(await files.readBytes(uri, offset + at, size));
  }

  return head.bytes();
}

class InflatedHead {
  private readonly pieces: Uint8Array[] = [];
  private inflater: Inflate | null = null;
  private size = 0;

  constructor(
    private readonly raw: boolean,
    private readonly wanted: number,
  ) {}

  get isDone(): boolean {
    return this.size >= this.wanted || Boolean(this.inflater?.err);
  }

  add(stored: Uint8Array): void {
    for (let at = 0; at < stored.length && !this.isDone; at += STEP_BYTES) {
      this.current().push(stored.subarray(at, at + STEP_BYTES), Z_SYNC_FLUSH);
    }
  }

  bytes(): Uint8Array {
    return Buffer.concat(this.pieces, Math.min(this.size, this.wanted));
  }

  /** A gzip member that ends exactly with a step needs a new inflater after it. */
  private current(): Inflate {
    if (!this.inflater || this.inflater.ended) {
      this.inflater = new Inflate({ raw: this.raw });
      this.inflater.onData = piece => {
        this.pieces.push(piece);
        this.size += piece.length;
      };
    }
    return this.inflater;
  }
}
