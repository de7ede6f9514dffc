import type { Ports } from '../ports';
import type { Paths } from './common/Paths';
import type { Database } from './engine/Database';
import type { Library } from './library/Library';

/** What every feature's service is built on. */
export interface Foundation {
  ports: Ports;
  paths: Paths;
  database: Database;
  library: Library;
}

export interface Service {
  /** Reads stored state. The app waits for this, so slow work is not awaited. */
  load?(): Promise<void>;
  /** Stops work under way, leaving it as a kill would: ready to carry on. */
  close?(): Promise<void>;
}
