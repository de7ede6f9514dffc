import type { KnownLog, LogSource } from '../../../ports/records/log';
import type { SourceRange } from '../../../ports/records/sheet';
import type { SkippedFile } from '../Format';
import type { LogColumn } from './logColumns';

/** One import or rescan of logs. */
export interface LogSettings {
  /** Every log of the sheet. Each is read on from its `end`. */
  logs: KnownLog[];
  /** Oldest first. `log` is an index into `logs`. */
  reads: { log: number; range: SourceRange; paddingBytes?: number }[];
  /** Those that are known before any row is read, in order. */
  columns: LogColumn[];
  passedOver: SkippedFile[];
  /** In a folder or archive, one damaged file does not cost all the others. */
  keepsDamaged: boolean;
  /** Set for a folder, which can be rescanned. */
  folder?: Pick<LogSource, 'folderUri' | 'knownFiles'>;
}
