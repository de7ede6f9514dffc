import type { ColumnFacts } from '../../../ports/records/ask';
import { sqlName, sqlText } from '../../engine/sql';
import { uniqueName } from '../../library/names';
import type { SheetSnapshot } from '../../sheets/SheetSnapshot';
import { textOf, valueOf } from '../../storage/rowColumns';
import type { SheetPart } from '../../storage/storedRowsSql';
import { NO_FACTS } from '../knowledge/studySheet';
import { GENERIC_NAMES, wordsOf } from '../knowledge/words';
import type { ScopeColumn, ScopeTable } from './Scope';

export interface Member {
  table: ScopeTable;
  snapshot: SheetSnapshot;
}

// Monthly exports gain or lose a column now and then.
const LEAST_SHARED_COLUMNS = 0.75;

const WIDEST_TYPES_FIRST = ['DOUBLE', 'DECIMAL', 'TIMESTAMP', ''];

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
  const columns = mergeColumns(tables);

  const sheetColumn: ScopeColumn = {
    name: uniqueName('sheet', columns.map(keyOf)),
    type: 'text',
    sqlType: 'VARCHAR',
    facts: NO_FACTS,
  };

  return {
    name: claimName(unionName(tables)),
    sheetIds: tables.flatMap(table => table.sheetIds),
    rowCount: tables.reduce((sum, table) => sum + table.rowCount, 0),
    columns: [sheetColumn, ...columns],
    unionOf: tables.map(table => table.name),
    sql: members
      .map(member => memberSql(member, sheetColumn.name, columns))
      .join(' UNION ALL '),
    headSql: end =>
      memberSql(members[0], sheetColumn.name, columns, { start: 0, end }),
  };
}

/** `sales_jan` and `sales_feb` make `all_sales`. */
function unionName(tables: ScopeTable[]): string {
  const [first, ...others] = tables.map(table => wordsOf(table.name));
  const shared = first.filter(
    word => !/^\d/.test(word) && others.every(words => words.includes(word)),
  );

  return `all_${shared.join('_') || 'sheets'}`;
}

function mergeColumns(tables: ScopeTable[]): ScopeColumn[] {
  const namesakes = new Map<string, ScopeColumn[]>();

  for (const column of tables.flatMap(table => table.columns)) {
    const key = keyOf(column);
    namesakes.set(key, [...(namesakes.get(key) ?? []), column]);
  }

  return [...namesakes.values()].map(mergeColumn);
}

function mergeColumn(namesakes: ScopeColumn[]): ScopeColumn {
  // A column left empty for a month reads as text, and must not decide the type.
  const filled = namesakes.filter(column => !column.facts.isBlank);
  if (filled.length === 0) {
    return namesakes[0];
  }

  const [widest] = WIDEST_TYPES_FIRST.flatMap(prefix =>
    filled.filter(column => column.sqlType.startsWith(prefix)),
  );
  const agree = filled.every(column => column.type === widest.type);

  return {
    name: namesakes[0].name,
    type: agree ? widest.type : 'text',
    sqlType: agree ? widest.sqlType : 'VARCHAR',
    facts: mergeFacts(filled.map(column => column.facts)),
  };
}

function mergeFacts(all: ColumnFacts[]): ColumnFacts {
  const fullest = all.reduce((a, b) => (b.filled > a.filled ? b : a));
  const extremes = all
    .flatMap(facts => [facts.low, facts.high])
    .filter(value => value !== null)
    .sort();

  return {
    ...fullest,
    low: extremes.at(0) ?? null,
    high: extremes.at(-1) ?? null,
  };
}

function memberSql(
  { table, snapshot }: Member,
  sheetColumn: string,
  columns: ScopeColumn[],
  rows?: SheetPart['rows'],
): string {
  const owned = new Map(snapshot.columns.map(own => [keyOf(own), own]));

  function cellSql(column: ScopeColumn): string {
    const own = owned.get(keyOf(column));

    if (own?.type === column.type) {
      return valueOf(own.index);
    }
    return own && column.type === 'text' ? textOf(own.index) : 'NULL';
  }

  const cells = columns.map(
    column => `${cellSql(column)} AS ${sqlName(column.name)}`,
  );

  return `SELECT ${sqlText(table.name)} AS ${sqlName(sheetColumn)}, ${cells.join(', ')}
    FROM (${snapshot.sql({ rows })})`;
}
