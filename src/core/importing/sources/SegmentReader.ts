import type { ByteStream } from '../../../ports/ByteMover';
import type { SourcePosition } from '../../../ports/records/sheet';
import { t } from '../../../i18n';
import { rawMessage, UserError } from '../../common/errors';
import { formatCount, formatSize } from '../../common/format';
import { sqlText } from '../../engine/sql';
import type { Batch, ImportTools, TableReader } from '../Format';
import { MAX_RECORD_BYTES } from '../limits';
import { encodingAfterFault } from './encodings';
import type { Piece, Segment, SegmentRules } from './Segment';

const MAX_PIECES = 256;

const NOT_UTF8 = /invalid unicode|(?:in)?valid utf-?8/i;

/** Cuts segments into batches at their record ends, one segment after another. */
export class SegmentReader<S extends Segment> implements TableReader {
  private position: SourcePosition;
  private stream: ByteStream | null = null;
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
    const { files, newScratch } = this.tools;
    const start = this.position;
    const folder = newScratch();

    await files.makeFolder(folder);
    const pieces = await this.cutPieces(folder, targetBytes);
    if (pieces.length === 0) {
      return null;
    }

    const passed = storedSize(this.segments.slice(0, this.position.segment));
    return {
      start,
      end: this.position,
      progress: (passed + this.storedBytesRead) / this.totalBytes,
      convert: write =>
        this.rules.convert(pieces, write).then(() => files.remove(folder)),
      recover: async error =>
        NOT_UTF8.test(rawMessage(error))
          ? this.withRightEncodings(start, pieces)
          : null,
    };
  }

  async close(): Promise<void> {
    await this.stream?.close();
    this.stream = null;
  }

  private async cutPieces(
    folder: string,
    targetBytes: number,
  ): Promise<Piece<S>[]> {
    const pieces: Piece<S>[] = [];
    let wanted = targetBytes;

    while (
      wanted > 0 &&
      pieces.length < MAX_PIECES &&
      this.segments[this.position.segment]
    ) {
      const piece = await this.cutPiece(`${folder}/${pieces.length}`, wanted);

      wanted -= piece.cut.bytes;
      if (piece.cut.bytes > 0) {
        pieces.push(piece);
      }
    }

    return pieces;
  }

  private async cutPiece(path: string, targetBytes: number): Promise<Piece<S>> {
    const { segment: index, offset, line, encodings } = this.position;
    const segment = this.segments[index];
    const encoding = encodings?.[index] ?? segment.encoding;
    const table = this.rules.table(segment);
    const start = this.position.state ?? table.start;

    this.stream ??= await this.tools.sources.openStream({
      range: segment.range,
      encoding,
      skip: offset,
      table: start === table.start ? table : { ...table, start },
    });

    const maxBytes = targetBytes + MAX_RECORD_BYTES;
    const cut = await this.stream.next({ path, targetBytes, maxBytes });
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
      await this.close();
    }

    return piece;
  }

  private startOf(segment: number): SourcePosition {
    const { skip = 0, firstLine = 1 } = this.segments[segment] ?? {};
    return { segment, offset: skip, line: firstLine };
  }

  private async withRightEncodings(
    start: SourcePosition,
    pieces: Piece<S>[],
  ): Promise<SourcePosition | null> {
    const corrected: SourcePosition['encodings'] = {};

    for (const { segment, encoding, path } of pieces) {
      if (encoding === 'utf-8' && !(await this.isUtf8(path))) {
        corrected[this.segments.indexOf(segment)] = await encodingAfterFault(
          segment.range,
          this.tools.sources,
        );
      }
    }

    return Object.keys(corrected).length > 0
      ? { ...start, encodings: { ...start.encodings, ...corrected } }
      : null;
  }

  private isUtf8(path: string): Promise<boolean> {
    const { database, signal } = this.tools;

    return database
      .query(`SELECT strlen(content) FROM read_text(${sqlText(path)})`, {
        lane: 'chunk',
        signal,
      })
      .then(
        () => true,
        error => !NOT_UTF8.test(rawMessage(error)),
      );
  }
}

function storedSize(segments: readonly Segment[]): number {
  return segments.reduce((sum, { range }) => sum + range.length, 0);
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
