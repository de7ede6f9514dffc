import type { TextEncoding } from '../ByteMover';

/** nginx and Apache write the same lines, so both are `access`. */
export type LogFormatName = 'access' | 'w3c' | 'syslog' | 'plain' | 'lines';

/** What has been read of a folder of logs. */
export interface LogSource {
  sheetId: string;
  folderUri: string;
  /** The files at the last scan. Rescan opens only those that differ. */
  knownFiles: KnownFile[];
  /** That of the newest log. */
  format: LogFormatName;
  logs: KnownLog[];
}

export interface KnownFile {
  path: string;
  size: number;
  mtime: number;
}

/** One run of lines, followed by its content through renames and compression. */
export interface KnownLog {
  /** The file that held it at the last scan. Empty when none did. */
  path: string;
  /** As the `file` column shows it. In an archive, this differs from `path`. */
  name: string;
  size: number;
  isCompressed: boolean;
  fingerprint: Fingerprint;
  format: LogFormatName;
  /** Stamps with no year lie in the twelve months from this time. */
  yearStart: number;
  end: LogEnd;
  /** Its latest row is the last with this `file`, among rows under `below`. */
  lastRow: { file: string; below?: number };
}

/** Stands for the first `length` bytes of a log. */
export interface Fingerprint {
  length: number;
  hash: string;
}

/** How far a log has been read. */
export interface LogEnd {
  /** In decoded bytes. */
  offset: number;
  line: number;
  encoding: TextEncoding;
  directives?: W3cDirectives;
  /** Its compressed data breaks off here. */
  isDamaged?: boolean;
}

/** The latest `#Fields` and `#Date`, without their labels. */
export interface W3cDirectives {
  fields?: string;
  date?: string;
}
