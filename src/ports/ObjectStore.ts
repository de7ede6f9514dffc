import type { HttpHeaders, HttpTarget } from './Network';

/** One cloud account. `list` and `get` work in the bucket it was opened on. */
export interface ObjectStore {
  listBuckets(signal: AbortSignal): Promise<string[]>;
  /** One page of what lies directly under the prefix. */
  list(
    prefix: string,
    page: string | null,
    signal: AbortSignal,
  ): Promise<ObjectPage>;
  /** The signed request for an object, which the download queue streams. */
  get(key: string, rangeHeaders: HttpHeaders): Promise<HttpTarget>;
}

export interface ObjectPage {
  prefixes: string[];
  objects: StoredObject[];
  nextPage: string | null;
}

export interface StoredObject {
  key: string;
  size: number;
  /** Milliseconds since 1970. */
  modifiedAt: number;
}
