import { sum } from 'd3-array';
import type { ByteStream, Cut } from '../../../ports/ByteMover';
import type { SourcePosition } from '../../../ports/records/sheet';
import { t } from '../../../i18n';
import { UserError } from '../../common/errors';
import { formatCount, formatSize } from '../../common/format';
import type { Batch, ImportTools, TableReader } from '../Format';
import { MAX_RECORD_BYTES } from '../limits';
import { recoverEncodings } from './recoverEncodings';
import type { Piece, Segment, SegmentRules } from './Segment';

const MAX_PIECES = 256;

/** Opening a file takes longer than copying a small one, so several are begun early. */
const SEGMENTS_AHEAD = 8;
const BYTES_AHEAD = 1_000_000;

interface Taken {
  stream: ByteStream | null;
  path: string;
  cut: Cut;
}

/** Cuts segments into batches at their record ends, one segment after another. */
export class SegmentReader<S extends Segment> implements TableReader {
  private position: SourcePosition;
  private stream: ByteStream | null = null;
  private readonly ahead = new Map<number, Promise<Taken>>();
  private readonly totalBytes: number;
  private storedBytesRead = 0;

  constructor(
    private readonly segments: readonly S[],
    private readonly rules: SegmentRules<S>,
    private readonly tools: ImportTools,
    from: SourcePosition | null,
  ) {
    this.position = from ?? this.startOf(0);
    this.totalBytes = storedSize(segments);
  }

  async next(targetBytes: number): Promise<Batch | null> {
    const { files } = this.tools;
    const start = this.position;

    const maxBytes = this.rules.getMaxBatchBytes?.() ?? Infinity;
    const pieces = await this.cutPieces(Math.min(targetBytes, maxBytes));
    if (pieces.length === 0) {
      return null;
    }

    const passed = storedSize(this.segments.slice(0, this.position.segment));
    return {
      start,
      end: this.position,
      progress: (passed + this.storedBytesRead) / this.totalBytes,
      convert: async write => {
        await this.rules.convert(pieces, write);
        await Promise.all(pieces.map(({ path }) => files.remove(path)));
      },
      recover: error =>
        recoverEncodings(
          error,
          { start, pieces, segments: this.segments },
          this.tools,
        ),
    };
  }

  async close(): Promise<void> {
    const begun = [...this.ahead.values()];

    await this.stream?.close();
    await Promise.allSettled(
      begun.map(async taken => (await taken).stream?.close()),
    );
  }

  private async cutPieces(targetBytes: number): Promise<Piece<S>[]> {
    const pieces: Piece<S>[] = [];
    let wanted = targetBytes;

    while (
      wanted > 0 &&
      pieces.length < MAX_PIECES &&
      this.segments[this.position.segment]
    ) {
      this.beginAhead(Math.min(targetBytes, BYTES_AHEAD));
      const piece = await this.cutPiece(wanted);

      wanted -= piece.cut.bytes;
      if (piece.cut.bytes > 0) {
        pieces.push(piece);
      }
    }

    return pieces;
  }

  private beginAhead(targetBytes: number): void {
    const { segment, encodings } = this.position;
    const last = Math.min(segment + SEGMENTS_AHEAD, this.segments.length - 1);

    for (let index = segment + 1; index <= last; index++) {
      if (!this.ahead.has(index)) {
        const taken = this.take(
          { ...this.startOf(index), encodings },
          targetBytes,
          null,
        );

        // Its failure is thrown when its turn comes.
        taken.catch(() => {});
        this.ahead.set(index, taken);
      }
    }
  }

  /** Gives the stream back only if there is more in it. */
  private async take(
    position: SourcePosition,
    targetBytes: number,
    open: ByteStream | null,
  ): Promise<Taken> {
    const { segment, encoding, table, start } = this.readingAt(position);
    const stream =
      open ??
      (await this.tools.sources.openStream({
        range: segment.range,
        encoding,
        skip: position.offset,
        table: start === table.start ? table : { ...table, start },
      }));

    const path = this.tools.newScratch();
    const maxBytes = targetBytes + MAX_RECORD_BYTES;
    let hasMore = false;

    try {
      const cut = await stream.next({ path, targetBytes, maxBytes });
      hasMore = cut.stop === 'cut';
      return { stream: hasMore ? stream : null, path, cut };
    } finally {
      if (!hasMore) {
        await stream.close();
      }
    }
  }

  private readingAt({ segment: index, encodings, state }: SourcePosition) {
    const segment = this.segments[index];
    const encoding = encodings?.[index] ?? segment.encoding;
    const table = this.rules.table(segment);

    return { segment, encoding, table, start: state ?? table.start };
  }

  private async cutPiece(targetBytes: number): Promise<Piece<S>> {
    const { segment: index, offset, line, encodings } = this.position;
    const { segment, encoding, start } = this.readingAt(this.position);

    const { stream, path, cut } = await (this.ahead.get(index) ??
      this.take(this.position, targetBytes, this.stream));
    this.ahead.delete(index);
    this.stream = stream;

    const piece = { segment, path, offset, firstLine: line, encoding, cut };
    const lastLine =
      line + (this.rules.countLines?.(cut, start) ?? cut.lineFeeds);

    await this.rules.check?.(piece);
    if (cut.stop === 'tooLong' || !this.rules.keepsDamaged) {
      refuseFault(piece, lastLine);
    }

    if (cut.stop === 'cut') {
      const reached = {
        offset: offset + cut.bytes,
        line: lastLine,
        state: cut.state,
      };
      this.position = { ...this.position, ...reached };
      this.storedBytesRead = cut.storedBytesRead;
    } else {
      this.position = { ...this.startOf(index + 1), encodings };
      this.storedBytesRead = 0;
    }

    return piece;
  }

  private startOf(segment: number): SourcePosition {
    const { skip = 0, firstLine = 1 } = this.segments[segment] ?? {};
    return { segment, offset: skip, line: firstLine };
  }
}

function storedSize(segments: readonly Segment[]): number {
  return sum(segments, ({ range }) => range.length);
}

function refuseFault({ cut }: Piece, lastLine: number): void {
  const line = formatCount(lastLine);

  if (cut.stop === 'tooLong') {
    throw new UserError(
      t('importing.rowTooLong', { line, limit: formatSize(MAX_RECORD_BYTES) }),
    );
  }
  if (cut.stop === 'truncated' || cut.stop === 'corrupt') {
    throw new UserError(t(`importing.${cut.stop}`, { line }));
  }
}
