import type { Sources } from '../Sources';

const FIRST_SLICE_BYTES = 256 * 1024;
const LARGEST_SLICE_BYTES = 4 * 1024 * 1024;

// One is being read, one scanned and one written.
const BUFFERS = 3;

/**
 * A stretch of a source, read one slice ahead. Slices start small, for the
 * first rows, and grow, since each read may be a round trip to the browser.
 * A slice stays valid until the second one after it is asked for.
 */
export async function* storedSlices(
  sources: Sources,
  uri: string,
  start: number,
  end: number,
): AsyncGenerator<Buffer> {
  const buffers: Buffer[] = [];
  let position = start;
  let count = 0;

  async function readSlice(): Promise<Buffer> {
    const size = Math.min(
      FIRST_SLICE_BYTES * 4 ** count,
      LARGEST_SLICE_BYTES,
      end - position,
    );
    if (size <= 0) {
      return Buffer.alloc(0);
    }

    const turn = count++ % BUFFERS;
    if (!buffers[turn] || buffers[turn].length < size) {
      buffers[turn] = Buffer.allocUnsafeSlow(size);
    }

    const into = buffers[turn].subarray(0, size);
    const length = await sources.read(uri, position, into);
    position += length;
    return into.subarray(0, length);
  }

  for (let slice = await readSlice(); slice.length > 0;) {
    const ahead = readSlice();

    // Nobody awaits the last read ahead when the reader stops early.
    ahead.catch(() => {});

    yield slice;
    slice = await ahead;
  }
}
