import type { DateBucket } from '../../../ports/records/pivot';
import type { Column } from '../../../ports/records/sheet';
import type {
  ConditionFilter,
  Filter,
  GroupFilter,
  ValueFilter,
} from '../../../ports/records/view';
import { sqlText } from '../../engine/sql';
import { FLAG, spellingOf, textOf, valueOf } from '../../storage/rowColumns';
import { groupValueSql, labelledValueSql, straySql } from '../cellSql';
import { containsSql, foldCase } from '../search/foldCase';
import { parseNumber, parsePeriod } from './operands';

/** The comparisons of a cell with one operand. */
interface Bound {
  below: string;
  from: string;
  upTo: string;
  above: string;
}

// The engine widens a column to fit an exact literal, and a longer one could overflow.
const MAX_EXACT_LENGTH = 20;

const MAX_SHORT_LIST = 3;

/** A WHERE condition over the `rowColumns` that every filter must pass. */
export function filtersSql(filters: Filter[], columns: Column[]): string {
  const tests = filters.map(filter => `(${filterSql(filter, columns)})`);
  return tests.join(' AND ') || 'true';
}

/** The engine tests a long list by a join, after which rows come in any order. */
export function keepFileOrder(filters: Filter[]): boolean {
  return filters.every(
    filter =>
      filter.kind !== 'values' || filter.values.length <= MAX_SHORT_LIST,
  );
}

function filterSql(filter: Filter, columns: Column[]): string {
  if (filter.kind === 'flagged') {
    return `${FLAG} IS NOT NULL`;
  }

  if (filter.kind === 'condition') {
    const test = conditionSql(filter, columns[filter.column]);
    return filter.negated ? oppositeSql(test) : test;
  }

  const test =
    filter.kind === 'values'
      ? listedSql(filter, columns[filter.column])
      : groupsSql(filter, columns);
  return filter.mode === 'except' ? oppositeSql(test) : test;
}

/** Keeps exactly the other rows, blank cells included. */
function oppositeSql(test: string): string {
  return `(${test}) IS NOT TRUE`;
}

function groupsSql(filter: GroupFilter, columns: Column[]): string {
  const tests = filter.groups.map(labels =>
    labels
      .map((label, at) =>
        inGroupSql(columns[filter.columns[at]], filter.dateBucket, label),
      )
      .join(' AND '),
  );
  return tests.join(' OR ') || 'false';
}

function inGroupSql(column: Column, bucket: DateBucket, label: string | null) {
  if (label === null) {
    return blankSql(column);
  }

  const value = labelledValueSql(column, bucket, sqlText(label));
  return `(${groupValueSql(column, bucket)} = ${value} OR ${straySql(column)} = ${sqlText(label)})`;
}

function listedSql(filter: ValueFilter, column: Column): string {
  const texts = filter.values.filter(value => value !== null).map(sqlText);

  const tests = [
    ...(texts.length > 0 ? [shownAsSql(texts, column)] : []),
    ...(filter.values.includes(null) ? [blankSql(column)] : []),
  ];
  return tests.join(' OR ') || 'false';
}

function shownAsSql(texts: string[], column: Column): string {
  const { index, sqlType, type } = column;
  const isListed = `IN (${texts.join(', ')})`;

  if (type === 'text') {
    return `${textOf(index)} ${isListed}`;
  }

  // Comparing values first spares printing every number and date.
  const values = texts.map(text => `TRY_CAST(${text} AS ${sqlType})`);
  return `CASE WHEN ${valueOf(index)} IN (${values.join(', ')})
    OR ${spellingOf(index)} IS NOT NULL THEN ${textOf(index)} ${isListed} END`;
}

function blankSql({ index }: Column): string {
  return `(${valueOf(index)} IS NULL AND ${spellingOf(index)} IS NULL)`;
}

function conditionSql(filter: ConditionFilter, column: Column): string {
  const text = textOf(column.index);
  const [term = ''] = filter.operands;

  switch (filter.test) {
    case 'empty':
      return blankSql(column);
    case 'contains':
      return containsSql(text, term);
    case 'startsWith':
      return `starts_with(lower(${text}), ${sqlText(foldCase(term))})`;
    default:
      return rangeSql(filter, column);
  }
}

/** Matches nothing once the column's type no longer fits the operands. */
function rangeSql({ test, operands }: ConditionFilter, column: Column): string {
  const [first, second] = operands.map(typed => boundOf(column, typed));

  if (test === 'between') {
    return first && second ? `${first.from} AND ${second.upTo}` : 'false';
  }
  return (test === 'before' ? first?.below : first?.above) ?? 'false';
}

function boundOf(
  { index, type, reading }: Column,
  typed: string,
): Bound | null {
  const value = valueOf(index);
  const digits = type === 'number' ? parseNumber(typed, reading) : null;
  const period = type === 'date' ? parsePeriod(typed, reading) : null;

  if (digits !== null) {
    const number =
      digits.length > MAX_EXACT_LENGTH ? `${sqlText(digits)}::DOUBLE` : digits;

    return {
      below: `${value} < ${number}`,
      from: `${value} >= ${number}`,
      upTo: `${value} <= ${number}`,
      above: `${value} > ${number}`,
    };
  }

  return (
    period && {
      below: `${value} < epoch_ms(${Number(period.start)})`,
      from: `${value} >= epoch_ms(${Number(period.start)})`,
      upTo: `${value} < epoch_ms(${Number(period.end)})`,
      above: `${value} >= epoch_ms(${Number(period.end)})`,
    }
  );
}
