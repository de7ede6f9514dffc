import type { ByteRange, TextEncoding } from '../ByteMover';
import type { SourceFile } from '../Files';

export type ColumnType = 'text' | 'number' | 'date' | 'bool';

export interface Column {
  index: number;
  /** Never empty, and unique in its sheet whatever the letter case. */
  name: string;
  type: ColumnType;
  isFileColumn: boolean;
  /** The engine's type for the column's values. */
  sqlType: SqlType;
  /** Set when the source gave time zones, so the times are in UTC. */
  isUtc?: boolean;
  /** Set in a snapshot where the cells are written like `12%`, as figures then are. */
  isPercent?: boolean;
  /** How an imported column's text becomes its values. */
  reading?: Reading;
  /** Set while the column is shown as text because it can be read two ways. */
  question?: ColumnQuestion;
}

/** A notation and a precision, such as `comma:2` or `dmy:time`. */
export type Reading =
  | 'blank'
  | 'text'
  | 'bool'
  | `${NumberNotation}:${number | 'float'}`
  | `${DateNotation}:${DatePrecision}`
  | `given:${SqlType}`;

/** `1234.5`, `$1,234.50`, `1234,5`, `1.234,50 €` and, only when asked for, `001234`. */
export type NumberNotation =
  'plain' | 'point' | 'commaPlain' | 'comma' | 'padded';

/**
 * `dmy` and `mdy` accept every spelling, and differ only on `01/02/2024`. `ymd`
 * accepts the numeric spellings that start with the year, such as `24-02-01`.
 */
export type DateNotation = 'iso' | 'dmy' | 'mdy' | 'ymd';

export type DatePrecision = 'date' | 'time' | 'zoned';

export type Notation = 'bool' | NumberNotation | DateNotation;

export interface ColumnQuestion {
  /** A cell that the readings disagree on, or the units that the column mixes. */
  example: string;
  /** The first is `text` when the column mixes units. */
  readings: Reading[];
}

export type SqlType =
  | 'VARCHAR'
  | 'BIGINT'
  | `DECIMAL(${number},${number})`
  | 'DOUBLE'
  | 'DATE'
  | 'TIMESTAMP'
  | 'BOOLEAN';

export type SourceType = 'file' | 'folder_logs' | 'url' | 'cloud' | 'sample';

export interface Sheet {
  id: string;
  name: string;
  folderId: string | null;
  sourceType: SourceType;
  sourceUri: string;
  byteSize: number;
  /** The rows indexed so far, until the sheet is ready. */
  rowCount: number;
  /** Rows that were kept although they were short, long or malformed. */
  flaggedCount: number;
  /** Set until the user dismisses the notice that the encoding is a guess. */
  hasGuessedEncoding?: boolean;
  columns: Column[];
  status: 'importing' | 'ready' | 'failed';
  errorMessage: string | null;
  edited: boolean;
  createdAt: string;
  /** Grows whenever the stored rows or their types change. */
  dataRevision: number;
  /** Grows with every edit and recalculation. */
  editRevision: number;
  /** The sheet that this one reads again, and takes the place of when ready. */
  replaces?: string;
}

/** One entry of the row-offset index. */
export interface Chunk {
  sheetId: string;
  index: number;
  /** Inside the sheet's own folder. */
  fileName: string;
  firstRow: number;
  rowCount: number;
  flaggedCount: number;
  firstByte: number;
  firstLine: number;
  /** Each column's reading, with `+` where spellings are stored too. */
  layout: string;
  /** The file's SHA-256. A preview of the first rows has none. */
  checksum?: string;
}

/** How a sheet is read from its source, so that an import can carry on. */
export interface ImportRecipe {
  sheetId: string;
  /** Shared by the sheets that came from one pick. */
  jobId: string;
  /** The picked file or folder, or the downloaded copy. */
  pickedUri: string;
  /** The files as they were when the import began. */
  files: SourceFile[];
  /** The entry that holds the table. Null when several feed it. */
  entry: SourceEntry | null;
  format: string;
  plan: TablePlan;
  options: ReadOptions;
  /** Where the next chunk starts. Null before the first and after the last. */
  next: SourcePosition | null;
  columns: ColumnEvidence[];
}

/** Bytes of a source. With `within`, offsets count in that range, inflated. */
export interface SourceRange extends ByteRange {
  within?: SourceRange;
}

/** A picked file, or a file inside a picked folder or archive. */
export interface SourceEntry {
  /** With its folders. Only ever shown, never used as a path. */
  name: string;
  range: SourceRange;
  /** Inflated, where the container says; otherwise as stored. */
  size: number;
  mtime: number;
}

/** One sheet to make. It is stored as JSON. */
export interface TablePlan<Settings = unknown> {
  /** A tab's name. Null takes the file's. */
  name: string | null;
  settings: Settings;
  /** Columns to judge that are known before any row, as a header's are. */
  columns?: { key: string; name: string }[];
  /** What was found for each option that the user may overrule. */
  detected?: ReadOptions;
  /** Unset where a bare `1.234` may be one of the format's own numbers. */
  decimalPoint?: DecimalPoint;
}

/** How likely `1.234` is to mean little more than one, before any cell is seen. */
export type DecimalPoint = 'likely' | 'unknown';

/** How a quote is written inside quotes, or `none` where quotes are only text. */
export type Quoting = 'doubled' | 'backslash' | 'none';

export interface ReadOptions {
  separator?: string;
  quoting?: Quoting;
  encoding?: TextEncoding;
  /** Counted from 1, blank rows included. 0 means that there is no header. */
  headerRow?: number;
}

export interface SourcePosition {
  segment: number;
  /** Decoded bytes into the segment, or rows where a format cuts no bytes. */
  offset: number;
  line: number;
  /** The cut table's state, once the segment has been begun. */
  state?: number;
  /** By segment, where the planned encoding proved wrong. */
  encodings?: Record<number, TextEncoding>;
}

/** What a column's cells have shown so far. It only ever grows. */
export interface ColumnEvidence {
  key: string;
  name: string;
  isFileColumn?: boolean;
  isUtc?: boolean;
  /** The format vouches that a point in this column marks decimals. */
  hasDecimalPoint?: boolean;
  /** The user's choice, which overrules all else. */
  chosen?: Reading;
  /** What the format vouches for, so that the cells have no say. */
  given?: Reading;
  /** The notations that fit every cell examined. Unset while all are blank. */
  fits?: Partial<Record<Notation, NotationFit>>;
  /** Set once a cell is written otherwise than its value prints. */
  isSpelled?: boolean;
  /** A cell that two notations would read differently. */
  doubt?: string;
  /** A date whose two-digit year may be its first field or its last. */
  ambiguousYearDate?: string;
  /** The units of the column's numbers, such as `$` and `€`, if it has several. */
  mixedUnits?: string[];
}

export interface NotationFit {
  /** Decimal places; for dates, 0 for days, 1 for times and 2 for zones. */
  precision: number;
  /** Digits before the decimal mark. */
  digits: number;
}
