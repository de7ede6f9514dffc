import type { LogFormatName } from '../../../../ports/records/log';

/** What a pattern's groups captured. Empty ones are left out. */
export type Captures = Record<string, string | undefined>;

/** A log format, as data. */
export interface LogDefinition {
  name: LogFormatName;
  /** In the order shown. */
  columns: string[];
  /** Those of `columns` that a sheet has only once a line fills them. */
  optional: string[];
  /** Each is imported by the tests, and must give its cells. */
  samples: { text: string; cells: Record<string, string | number | null> }[];
}

/** A format whose entries are read by one pattern. */
export interface PatternDefinition extends LogDefinition {
  /**
   * Matches the start of an entry, in both JavaScript and RE2. Groups are named
   * after columns or the parts of a stamp, and those of one name are joined.
   */
  pattern: string;
  /** The stamps with a year that `time` may hold. */
  stamps: string[];
  /** The column for whatever follows the match. */
  rest: string;
  /**
   * When given, a line starts an entry only if one of these and a stamp begin
   * it. They may use classes, `?`, `*` and `{n}`, but no alternatives.
   */
  leads?: string[];
  /** SQL for columns that are not shown as they were captured. */
  decode?: Record<string, (captured: string) => string>;
  shortcut?: Shortcut;
}

/** A faster way to the same captures, for the lines that pass `applies`. */
export interface Shortcut {
  /** Select lists over `entry`, each of which may use those before it. */
  steps: string[];
  applies: string;
  captures: Captures;
}
