import type { Link } from '../../../ports/ModelRunner';
import type { ColumnFacts } from '../../../ports/records/ask';
import type { Column } from '../../../ports/records/sheet';

/** The tables that a query may read, as they stood at one moment. */
export interface Scope {
  /** One for each ready sheet, then one for each set of same-shaped sheets. */
  tables: ScopeTable[];
  links: Link[];
}

export interface ScopeTable {
  /** What queries call it. Unique in its scope, whatever the letter case. */
  name: string;
  sheetIds: string[];
  rowCount: number;
  columns: ScopeColumn[];
  /** The tables that this one stacks. Its first column names them. */
  unionOf: string[];
  /** A SELECT of its rows, edits included, under the columns' own names. */
  sql: string;
  /** The same for its first rows only. */
  headSql(rowCount: number): string;
}

export interface ScopeColumn extends Pick<Column, 'name' | 'type' | 'sqlType'> {
  isFileColumn?: boolean;
  facts: ColumnFacts;
  /** In a union whose sheets disagree on the type: those where it is text. */
  textIn?: string[];
}

export interface TableColumn {
  table: ScopeTable;
  column: ScopeColumn;
}

/** Every row once: a union stands in for the sheets that it stacks. */
export function mainTables(tables: ScopeTable[]): ScopeTable[] {
  const stacked = new Set(tables.flatMap(table => table.unionOf));
  return tables.filter(table => !stacked.has(table.name));
}
