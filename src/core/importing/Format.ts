import type { TextEncoding } from '../../ports/ByteMover';
import type { Files, SourceFile } from '../../ports/Files';
import type {
  ReadOptions,
  SourceEntry,
  SourcePosition,
  TablePlan,
} from '../../ports/records/sheet';
import type { Change } from '../../ports/SheetStore';
import type { Database } from '../engine/Database';
import type { Cells } from '../storage/Cells';
import type { SourceReader } from './sources/SourceReader';

/** What a kind of file supplies to the import pipeline. */
export interface Format<Settings = unknown> {
  /** Stored with each sheet's recipe. */
  name: string;
  recognises(input: Input): boolean;
  /** Finds the file's tables, quickly. Several become a folder of sheets. */
  survey(
    input: Input,
    tools: ImportTools,
    options: ReadOptions,
  ): Promise<TablePlan<Settings>[]>;
  /** When present, a folder's or archive's files of this format make one sheet. */
  surveyTogether?(
    inputs: Input[],
    tools: ImportTools,
    container: Container,
  ): Promise<TablePlan<Settings>>;
  /** Does any preparing. `from` is the `end` of the last batch that was stored. */
  open(
    settings: Settings,
    tools: ImportTools,
    from: SourcePosition | null,
  ): Promise<TableReader>;
}

/** A picked folder or archive. */
export interface Container {
  uri: string;
  /** For a folder, every file in it that could be opened. */
  files: SourceFile[] | null;
}

/** An entry with its first few kilobytes, inflated. */
export interface Input extends SourceEntry {
  headBytes: Uint8Array;
  /** The same bytes as text, without a byte-order mark. */
  headText: string;
  encoding: TextEncoding;
}

export interface ImportTools {
  sources: SourceReader;
  /** Query on the `chunk` lane, with `signal`. */
  database: Database;
  files: Files;
  signal: AbortSignal;
  /** A path for a scratch file, which is removed when the job ends. */
  newScratch(): string;
  /** Does the work once for all of a job's tables, and undoes it at the end. */
  shared<T>(
    key: string,
    make: () => Promise<T>,
    dispose?: (made: T) => Promise<unknown>,
  ): Promise<T>;
}

export interface TableReader {
  /** The next batch, of about this much source. One call at a time. */
  next(targetBytes: number): Promise<Batch | null>;
  /** Records to store in the transaction that completes the import or append. */
  bookkeeping?(sheetId: string): Promise<Change[]>;
  /** Files that were left out or read only in part, known by the end. */
  passedOver?(): SkippedFile[];
  /** Tables that came to light only at the end of this one. They are read next. */
  laterTables?(): Promise<TablePlan[]>;
  close(): Promise<void>;
}

/** The part of a source that becomes one chunk. */
export interface Batch {
  start: SourcePosition;
  end: SourcePosition;
  /** How much of the table has been read by the end of this batch, 0 to 1. */
  progress: number;
  /**
   * Runs beside other batches. It may query first, to discover columns, and
   * may call `write` again with another query when `write` rejects.
   */
  convert(write: WriteCells): Promise<void>;
  /**
   * Offered a failure of `convert`, once every earlier batch is stored. Gives
   * a position to open the table again at, or null to let the import fail.
   */
  recover?(error: unknown): Promise<SourcePosition | null>;
}

export type WriteCells = (cells: Cells) => Promise<{ rowCount: number }>;

/** What is inside a picked file. */
export interface Unpacked {
  /** True for a ZIP of files. A plain or gzipped file is its own one entry. */
  isArchive: boolean;
  entries: SourceEntry[];
  skipped: SkippedFile[];
}

export interface SkippedFile {
  name: string;
  reason: string;
}
