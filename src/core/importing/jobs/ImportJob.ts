import type { SourceFolder } from '../../../ports/Documents';
import type { SourceFile } from '../../../ports/Files';
import type { SourceType } from '../../../ports/records/sheet';
import type { SkippedFile } from '../Format';

export interface ImportRequest {
  source: { file: SourceFile } | { folder: SourceFolder };
  folderId: string | null;
  /** For a download: where it came from. The importer then owns the copy. */
  origin?: { type: SourceType; uri: string };
  /** The source in each chunk. No result depends on it. */
  chunkBytes?: number;
}

export interface StartedImport {
  jobId: string;
  /** Never rejects. */
  finished: Promise<ImportOutcome>;
}

export interface ImportOutcome {
  /** `refused` is the plan's refusal. */
  status: 'done' | 'failed' | 'cancelled' | 'refused';
  sheetIds: string[];
  /** The folder that the import made, if it made one. */
  newFolderId: string | null;
  message: string | null;
}

export interface ImportJob {
  id: string;
  name: string;
  byteSize: number;
  /** Where the request was sent. */
  folderId: string | null;
  status: 'queued' | 'running' | 'asking' | 'done' | 'failed';
  /** From 0 to 1. */
  progress: number;
  rowCount: number;
  secondsLeft: number | null;
  sheetIds: string[];
  newFolderId: string | null;
  /** Why it failed. */
  message: string | null;
  /** Files of a folder or archive that were passed over, and why. */
  skipped: SkippedFile[];
  /** Set while `asking`: the tables of an archive to choose among. */
  choices: { name: string; size: number }[] | null;
}

export interface ImportsState {
  jobs: ImportJob[];
}
