/**
 * Streams a source into chunk files, off the JavaScript thread: read, inflate,
 * convert to UTF-8, then run a format's state table over every byte.
 */
export interface ByteMover {
  open(spec: StreamSpec): Promise<ByteStream>;
}

export type Compression = 'none' | 'gzip' | 'deflate';

/**
 * `utf-8` passes bytes through untouched, whether they are valid or not. The
 * others write U+FFFD for each invalid sequence.
 */
export type TextEncoding =
  'utf-8' | 'utf-8-repaired' | 'utf-16le' | 'utf-16be' | 'windows-1252';

/** A whole file, or one entry of an archive. */
export interface ByteRange {
  uri: string;
  offset: number;
  length: number;
  /** `gzip` may have several members. `deflate` is raw, as in a ZIP entry. */
  compression: Compression;
  /** A ZIP entry's checksum of its inflated bytes. A mismatch is `corrupt`. */
  crc32?: number;
}

export interface StreamSpec {
  range: ByteRange;
  encoding: TextEncoding;
  /** Decoded bytes to pass over first. Plain UTF-8 seeks instead of reading. */
  skip: number;
  table: CutTable;
}

/** A state machine over bytes. Each list is indexed by `state * 256 + byte`. */
export interface CutTable {
  start: number;
  /** At most 4,096 states. */
  next: number[];
  action: CutAction[];
  /**
   * The byte to write, or -1 for none. A value above 255 is two bytes, low byte
   * first. Null copies every byte as it is.
   */
  output: number[] | null;
}

export enum CutAction {
  None = 0,
  /** A record ends after this byte. */
  End = 1,
  /** A record may end after this byte; later bytes decide. */
  Mark = 2,
  /** The latest unconfirmed mark, if any, was the end of a record. */
  Confirm = 3,
}

export interface ByteStream {
  /** Writes the next chunk file. One call at a time. */
  next(request: CutRequest): Promise<Cut>;
  /** Also stops a `next` under way, which then rejects. */
  close(): Promise<void>;
}

export interface CutRequest {
  path: string;
  /** Cut at the first record end at or after this many decoded bytes. */
  targetBytes: number;
  /** Give up here when no such record end has come. */
  maxBytes: number;
}

/** What one chunk took from the decoded stream. */
export interface Cut {
  bytes: number;
  /** Record ends. A last record with no ending is not among them. */
  records: number;
  lineFeeds: number;
  /** The table's state at the cut. */
  state: number;
  /** Stored bytes of the range read so far, for progress. */
  storedBytesRead: number;
  /**
   * Why the chunk stops. The last two are faults of compressed data. The file
   * holds all that was read in every case, and only `cut` can be continued.
   */
  stop: 'cut' | 'end' | 'tooLong' | 'truncated' | 'corrupt';
}
