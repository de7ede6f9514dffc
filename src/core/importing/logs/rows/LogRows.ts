import type { KnownLog, W3cDirectives } from '../../../../ports/records/log';
import type { LogColumn } from '../logColumns';

/** Whole entries of one log, in a scratch file. */
export interface LogText {
  path: string;
  firstLine: number;
  log: Pick<KnownLog, 'name' | 'format' | 'yearStart'>;
  /** For W3C: what holds at the top, and after each line that changes it. */
  sections?: W3cSection[];
}

export interface W3cSection extends W3cDirectives {
  /** The lines of the text above it. */
  place: number;
}

/** Entries of one format, parsed. */
export interface LogRows {
  /**
   * Selects `piece`, `place`, `line`, `file`, `fits`, and each column under its
   * key. Only `time` is not text.
   */
  sql: string;
  always: LogColumn[];
  /** Shown only once some row fills them. */
  optional: LogColumn[];
}
