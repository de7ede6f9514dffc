// The columns of any query that stands for a sheet's rows.

/** BIGINT: the source row, from 0. */
export const ROW = '_row';

/** VARCHAR: why the row is flagged, or NULL. */
export const FLAG = '_flag';

/** BIGINT: the source line of a flagged row, from 1, or NULL. */
export const LINE = '_line';

/** The cell as its column's `sqlType`. NULL when blank or not of that type. */
export const valueOf = (column: number): string => `v${column}`;

/** VARCHAR: the cell as it is shown, which is as written. NULL when blank. */
export const textOf = (column: number): string => `t${column}`;

/** VARCHAR: the cell's text, only where its value would print differently. */
export const spellingOf = (column: number): string => `s${column}`;
