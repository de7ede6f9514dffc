import type { Cut, CutTable, TextEncoding } from '../../../ports/ByteMover';
import type { SourceRange } from '../../../ports/records/sheet';
import type { WriteCells } from '../Format';

/** One stretch of bytes that feeds a table. Formats add their own fields. */
export interface Segment {
  range: SourceRange;
  encoding: TextEncoding;
  /** Decoded bytes before the first record, a byte-order mark included. */
  skip: number;
  /** The line that the first record is on, from 1. */
  firstLine: number;
}

/** Whole records of one segment, in a scratch file, as its table wrote them. */
export interface Piece<S extends Segment = Segment> {
  segment: S;
  path: string;
  /** Decoded bytes of the segment before this piece. */
  offset: number;
  firstLine: number;
  /** Differs from the segment's once that has proved wrong. */
  encoding: TextEncoding;
  cut: Cut;
}

/** How a format that is cut from bytes reads its segments. */
export interface SegmentRules<S extends Segment> {
  table(segment: S): CutTable;
  /** Limits the next batch, for content that needs more memory than its size suggests. */
  getMaxBatchBytes?(): number;
  /**
   * As `Batch.convert`. Small segments share a batch, so there may be several
   * pieces. Let the engine's complaints about invalid UTF-8 through: the batch
   * is then cut again in the right encoding.
   */
  convert(pieces: Piece<S>[], write: WriteCells): Promise<void>;
  /**
   * Sees each piece in order, before the usual refusals of `tooLong`,
   * `truncated` and `corrupt`. Throws to refuse it in the format's own words.
   */
  check?(piece: Piece<S>): void | Promise<void>;
  /** A segment that is `truncated` or `corrupt` then just ends. */
  keepsDamaged?: boolean;
  /** The lines that a cut passed. Its line feeds unless given. */
  countLines?(cut: Cut, startState: number): number;
}
