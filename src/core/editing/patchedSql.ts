import type { Column } from '../../ports/records/sheet';
import { sqlText } from '../engine/sql';
import {
  FLAG,
  LINE,
  ROW,
  spellingOf,
  textOf,
  valueOf,
} from '../storage/rowColumns';

/** A cell that differs from what its chunk's file holds. */
export interface Patch {
  row: number;
  col: number;
  text: string | null;
  /** Casts to the column's type. Null when the cell is not of that type. */
  value: string | null;
}

interface PatchedColumn {
  column: Column;
  /** The column's index in `rowsSql`. */
  storedAs: number;
  /** In row order. */
  patches: Patch[];
}

/** Uses no join, which would give up the rows' order. */
export function patchedSql(rowsSql: string, columns: PatchedColumn[]): string {
  const lookups = columns
    .filter(({ patches }) => patches.length > 0)
    .map(({ column, patches }) => {
      const rows = patches.map(patch => patch.row);
      return `${rankAmong(ROW, rows)} AS patch${column.index}`;
    });

  return `SELECT ${[ROW, FLAG, LINE, ...columns.flatMap(cellsOf)].join(', ')}
    FROM (SELECT ${['*', ...lookups].join(', ')} FROM (${rowsSql})) AS stored`;
}

/** Which of some ascending rows a row is, from 1, or NULL: a binary search. */
export function rankAmong(row: string, rows: number[], first = 1): string {
  if (rows.length === 1) {
    return `CASE WHEN ${row} = ${rows[0]} THEN ${first} END`;
  }

  const half = Math.floor(rows.length / 2);
  return `CASE WHEN ${row} < ${rows[half]}
    THEN ${rankAmong(row, rows.slice(0, half), first)}
    ELSE ${rankAmong(row, rows.slice(half), first + half)} END`;
}

function cellsOf({ column, storedAs, patches }: PatchedColumn): string[] {
  const { index, sqlType } = column;
  const patched = (field: 'text' | 'value') => {
    const items = patches.map(patch => patch[field]);
    const list = items.map(item => (item === null ? 'NULL' : sqlText(item)));
    return `([${list.join(', ')}]::VARCHAR[])[patch${index}]`;
  };

  const select = (name: typeof valueOf, replacement: string | null) =>
    replacement && patches.length > 0
      ? `CASE WHEN patch${index} IS NULL THEN stored.${name(storedAs)}
          ELSE ${replacement} END AS ${name(index)}`
      : `stored.${name(storedAs)} AS ${name(index)}`;

  return [
    select(valueOf, `TRY_CAST(${patched('value')} AS ${sqlType})`),
    select(textOf, patched('text')),
    select(spellingOf, sqlType === 'VARCHAR' ? null : patched('text')),
  ];
}
