import type { SqlType } from '../../ports/records/sheet';

/** The rows of one chunk, as a query that is run once. */
export interface Cells {
  /** What follows FROM, giving the rows in file order. It may end in WHERE. */
  from: string;
  columns: CellColumn[];
  /** VARCHAR expression: why a row is flagged, in the user's words, or NULL. */
  flag?: string;
  /** The row's source line. It is kept only for flagged rows. */
  line?: string;
  /** Most cells are blank, so the chunk has far more cells than its size suggests. */
  isSparse?: boolean;
  /** The query fails with `message` at a row where `condition` is not true. */
  assertion?: { condition: string; message: string };
}

/**
 * With `text` alone, the type is judged from the whole column. With `value`,
 * the format vouches for the type (VARCHAR keeps text as text), and `text` is
 * needed only where a cell is shown differently from how its value prints.
 */
export interface CellColumn {
  /** The same in every chunk. A new key adds a column; a missing one is blank. */
  key: string;
  /** May be empty or repeated. */
  name: string;
  /** VARCHAR expression: the cell as written. NULL when blank, never ''. */
  text?: string;
  value?: { sql: string; sqlType: SqlType };
  isFileColumn?: boolean;
  isUtc?: boolean;
  /** Some cell is a number of the format's own, with a decimal point. */
  hasDecimalPoint?: boolean;
}
