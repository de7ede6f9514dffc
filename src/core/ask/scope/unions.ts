import { sum } from 'd3-array';
import { sqlName, sqlText } from '../../engine/sql';
import { uniqueName } from '../../library/names';
import type { SheetSnapshot } from '../../sheets/SheetSnapshot';
import type { SheetPart } from '../../storage/storedRowsSql';
import { NO_FACTS } from '../knowledge/studySheet';
import { GENERIC_NAMES, wordsOf } from '../knowledge/words';
import type { ScopeColumn, ScopeTable } from './Scope';
import { mergeColumn, type Namesake, type UnionColumn } from './unionColumns';

export interface Member {
  table: ScopeTable;
  snapshot: SheetSnapshot;
}

// Monthly exports gain or lose a column now and then.
const LEAST_SHARED_COLUMNS = 0.75;

const keyOf = (column: { name: string }) => column.name.toLowerCase();

/** The sets of two or more sheets that have the same columns, in any order. */
export function groupByShape(members: Member[]): Member[][] {
  const groups: { shape: Set<string>; members: Member[] }[] = [];

  for (const member of members) {
    const keys = member.table.columns.map(keyOf);
    const group = groups.find(({ shape }) => isSameShape(shape, keys));

    if (group) {
      group.members.push(member);
    } else {
      groups.push({ shape: new Set(keys), members: [member] });
    }
  }

  return groups.map(group => group.members).filter(group => group.length > 1);
}

function isSameShape(shape: Set<string>, keys: string[]): boolean {
  const shared = keys.filter(key => shape.has(key));
  const total = shape.size + keys.length - shared.length;

  // Two lists of `id, name` are seldom lists of the same thing.
  return (
    shared.length / total >= LEAST_SHARED_COLUMNS &&
    shared.some(key => !GENERIC_NAMES.has(key))
  );
}

/** Stacks the sheets by column name, under a column that names each sheet. */
export function unionTable(
  members: Member[],
  claimName: (wanted: string) => string,
): ScopeTable {
  const tables = members.map(member => member.table);
  const columns = mergeColumns(members);

  const sheetColumn: ScopeColumn = {
    name: uniqueName('sheet', columns.map(keyOf)),
    type: 'text',
    sqlType: 'VARCHAR',
    facts: NO_FACTS,
  };

  return {
    name: claimName(unionName(tables)),
    sheetIds: tables.flatMap(table => table.sheetIds),
    rowCount: sum(tables, table => table.rowCount),
    columns: [sheetColumn, ...columns],
    unionOf: tables.map(table => table.name),
    sql: members
      .map(member => memberSql(member, sheetColumn.name, columns))
      .join(' UNION ALL '),
    headSql: end =>
      memberSql(members[0], sheetColumn.name, columns, { start: 0, end }),
  };
}

/** `sales_jan` and `sales_feb` make `all_sales`, even once `March` joins them. */
function unionName(tables: ScopeTable[]): string {
  const names = tables.map(table => wordsOf(table.name));
  const isInMost = (word: string) =>
    names.filter(words => words.includes(word)).length > names.length / 2;

  const shared = [...new Set(names.flat())].filter(
    word => !/^\d/.test(word) && isInMost(word),
  );

  return `all_${shared.join('_') || 'sheets'}`;
}

function mergeColumns(members: Member[]): UnionColumn[] {
  const namesakes = new Map<string, Namesake[]>();

  for (const { table, snapshot } of members) {
    snapshot.columns.forEach((column, at) => {
      const key = keyOf(column);
      const { facts } = table.columns[at];
      const own = { ...column, facts, tableName: table.name };

      namesakes.set(key, [...(namesakes.get(key) ?? []), own]);
    });
  }

  return [...namesakes.values()].map(mergeColumn);
}

function memberSql(
  { table, snapshot }: Member,
  sheetColumn: string,
  columns: UnionColumn[],
  rows?: SheetPart['rows'],
): string {
  const cells = columns.map(
    column => `${column.cellSql(table.name)} AS ${sqlName(column.name)}`,
  );

  return `SELECT ${sqlText(table.name)} AS ${sqlName(sheetColumn)}, ${cells.join(', ')}
    FROM (${snapshot.sql({ rows })})`;
}
