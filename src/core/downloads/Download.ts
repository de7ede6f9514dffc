import type { SourceFile } from '../../ports/Files';
import type { HttpTarget } from '../../ports/Network';

export interface DownloadTask {
  /** The same for the same object, so that it resumes even after a restart. */
  id: string;
  name: string;
  /** Null when only the reply can tell. */
  size: number | null;
  /** Prefer the name that the reply gives. */
  nameFromReply?: boolean;
  /** Asked before every attempt, since signatures expire. */
  target(): Promise<HttpTarget>;
  /** Asked as the size becomes known. No limit unless given. */
  limit?: SizeLimit;
  /** Takes over the whole file, which it must move or remove. */
  deliver(file: SourceFile): Promise<void>;
  /** Called when the download leaves the queue without its file. */
  onCancelled?(): void;
}

export interface SizeLimit {
  allows(bytes: number): boolean;
  /** Offers to lift the limit. True when the download may go on. */
  raise(bytes: number, name: string): Promise<boolean>;
}

/** A download stays in the queue until it is delivered or cancelled. */
export interface Download {
  id: string;
  name: string;
  /** `retry` carries on from the last three. */
  status: 'queued' | 'running' | 'lowSpace' | 'offline' | 'failed';
  receivedBytes: number;
  size: number | null;
  message: string | null;
}
