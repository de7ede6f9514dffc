import { t } from '../../../i18n';
import type { ColumnFacts } from '../../../ports/records/ask';
import type { Column, Reading } from '../../../ports/records/sheet';
import { textOf, valueOf } from '../../storage/rowColumns';
import { sqlTypeOf } from '../../storage/typing/readings';
import { valueSql } from '../../storage/typing/valueSql';
import { hasIdName } from '../knowledge/roles';
import type { ScopeColumn, ScopeTable } from './Scope';

/** One sheet's part of a union's column. */
export type Namesake = Column & { facts: ColumnFacts; tableName: string };

export interface UnionColumn extends ScopeColumn {
  /** The cell, over the rows of one of the stacked sheets. */
  cellSql(tableName: string): string;
}

type Settled = Namesake & { value: string };

const WIDEST_TYPES_FIRST = ['DOUBLE', 'DECIMAL', 'TIMESTAMP', ''];
const MAX_NOTES = 2;
const DAY_PAST_TWELFTH = /^\d{4}-\d\d-(1[3-9]|[23]\d)/;

export function mergeColumn(namesakes: Namesake[]): UnionColumn {
  const settled = namesakes.map(own => withDateOrder(own, namesakes));
  const merged = commonColumn(settled);

  function cellSql(tableName: string): string {
    const own = settled.find(column => column.tableName === tableName);

    if (own?.type === merged.type) {
      return own.value;
    }
    return own && merged.type === 'text' ? textOf(own.index) : 'NULL';
  }

  return { ...merged, cellSql };
}

/** Names the sheets whose text keeps a union's column from being numbers or dates. */
export function textNotes({ name: table, columns }: ScopeTable): string[] {
  return columns
    .filter(column => column.textIn?.length && !hasIdName(column))
    .slice(0, MAX_NOTES)
    .map(({ name: column, textIn }) =>
      t('ask.reading.textColumn', { table, column, names: textIn?.join(', ') }),
    );
}

/** A month that ends by the 12th has the date order that the others prove. */
function withDateOrder(own: Namesake, namesakes: Namesake[]): Settled {
  const orderOf = (reading?: Reading) => reading?.split(':')[0];
  const isProven = (reading: Reading) =>
    namesakes.some(
      other =>
        other.type === 'date' &&
        orderOf(other.reading) === orderOf(reading) &&
        other.facts.values.some(value => DAY_PAST_TWELFTH.test(value)),
    );

  const [reading, rival] = own.question?.readings.filter(isProven) ?? [];
  if (!reading || rival) {
    return { ...own, value: valueOf(own.index) };
  }

  return {
    ...own,
    type: 'date',
    sqlType: sqlTypeOf(reading),
    facts: { ...own.facts, low: null, high: null },
    value: valueSql(textOf(own.index), reading),
  };
}

function commonColumn(namesakes: Settled[]): ScopeColumn {
  // A column left empty for a month reads as text, and must not decide the type.
  const filled = namesakes.filter(column => !column.facts.isBlank);
  if (filled.length === 0) {
    return namesakes[0];
  }

  const { name } = namesakes[0];
  const facts = mergeFacts(filled.map(column => column.facts));
  const [{ type, sqlType }] = WIDEST_TYPES_FIRST.flatMap(prefix =>
    filled.filter(column => column.sqlType.startsWith(prefix)),
  );

  if (filled.every(column => column.type === type)) {
    return { name, facts, type, sqlType };
  }

  const textIn = filled
    .filter(column => column.type === 'text')
    .map(column => column.tableName);

  return { name, facts, type: 'text', sqlType: 'VARCHAR', textIn };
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
