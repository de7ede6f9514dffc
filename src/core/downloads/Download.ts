import type { SourceFile } from '../../ports/Files';
import type { HttpHeaders, HttpReply, HttpTarget } from '../../ports/Network';

export interface DownloadTask {
  /** The same for the same object, so that it resumes even after a restart. */
  id: string;
  name: string;
  /** Null when only the reply can tell. */
  size: number | null;
  /** Prefer the name that the reply gives. */
  nameFromReply?: boolean;
  /** Asked before every attempt, with the headers that a signature must cover. */
  target(rangeHeaders: HttpHeaders): Promise<HttpTarget>;
  /** Words a reply that is not the file, where the status alone says too little. */
  explain?(reply: HttpReply): Error;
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
  raise(bytes: number): Promise<boolean>;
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
