import { differenceInDays } from 'date-fns/differenceInDays';
import { parseISO } from 'date-fns/parseISO';
import { hasIdName, isKey, isQuantity } from '../knowledge/roles';
import { stemsOf } from '../knowledge/words';
import type { Scope, ScopeColumn, ScopeTable } from '../scope/Scope';

/** The columns of a table that make good questions, each list best first. */
export interface Ingredients {
  table: ScopeTable;
  measures: ScopeColumn[];
  /** Few enough values to chart them all. */
  categories: ScopeColumn[];
  /** Too many values to chart, but worth a top ten. */
  labels: ScopeColumn[];
  time?: ScopeColumn;
  /** Holds HTTP status codes. */
  status?: ScopeColumn;
}

const MAX_CATEGORIES = 30;
const MAX_LABEL_LENGTH = 80;
const MAX_COMMONEST_SHARE = 0.95;

// In each list, an earlier word makes a better question than a later one.
const ADDITIVE = words(`
  revenue total sale amount amt profit spend cost quantity qty unit byte volume
  count view click`);
const AVERAGED = words(`
  price salary rating score rate close duration latency distance temperature temp`);
const NOT_ADDITIVE = words('rate avg average mean per pct percent gpa');
const GROUPINGS = words(`
  category region country department product url path status type segment channel
  name title city state ip`);

const PERSONAL =
  /phone|e-?mail|address|(first|middle).?name|comment|text|note/i;

function words(list: string): string[] {
  return list.trim().split(/\s+/);
}

export function ingredientsOf(table: ScopeTable, scope: Scope): Ingredients {
  const isLinkedNumber = ({ name, type }: ScopeColumn) =>
    type === 'number' &&
    scope.links
      .flatMap(({ from, to }) => [from, to])
      .some(end => end.table === table.name && end.column === name);

  const varied = table.columns.filter(
    column =>
      column.facts.distinct > 1 &&
      !column.isFileColumn &&
      !isLinkedNumber(column),
  );
  const groups = varied.filter(canGroup);
  const isFew = (column: ScopeColumn) =>
    column.facts.distinct <=
    Math.min(MAX_CATEGORIES, 0.7 * column.facts.filled);

  const measures = varied.filter(
    column =>
      isQuantity(column) && !(column === table.columns[0] && isKey(column)),
  );

  return {
    table,
    measures: bestFirst(measures, [...ADDITIVE, ...AVERAGED]),
    categories: bestFirst(groups.filter(isFew), GROUPINGS),
    labels: bestFirst(
      groups.filter(column => !isFew(column) && column.type === 'text'),
      GROUPINGS,
    ),
    time: varied.find(
      column => column.type === 'date' && !/birth|dob/i.test(column.name),
    ),
    status: table.columns.find(holdsStatusCodes),
  };
}

export function isAdditive(measure: ScopeColumn): boolean {
  const has = (word: string) => hasWord(measure, word);
  const isUnitPrice = has('price') && !has('total') && !has('sale');

  return ADDITIVE.some(has) && !NOT_ADDITIVE.some(has) && !isUnitPrice;
}

export function isAveraged(measure: ScopeColumn): boolean {
  return AVERAGED.some(word => hasWord(measure, word));
}

/** A long word also counts at the end of a run-together name, as in `txamount`. */
function hasWord({ name }: ScopeColumn, word: string): boolean {
  return stemsOf(name).some(
    stem => stem === word || (word.length > 5 && stem.endsWith(word)),
  );
}

/** The unit that gives a chart of the column a readable number of points. */
export function periodFor({ facts, sqlType }: ScopeColumn) {
  const days = differenceInDays(
    parseISO(facts.high ?? ''),
    parseISO(facts.low ?? ''),
  );

  if (days < 5 && sqlType === 'TIMESTAMP') {
    return 'hour';
  }
  if (days < 180) {
    return 'day';
  }
  return days < 365 * 8 ? 'month' : 'year';
}

function canGroup(column: ScopeColumn): boolean {
  const { name, type, facts } = column;

  return (
    (type === 'text' ||
      (type === 'number' && /status|type|year/i.test(name))) &&
    !(hasIdName(column) && isKey(column)) &&
    !isQuantity(column) &&
    !PERSONAL.test(name) &&
    facts.meanLength <= MAX_LABEL_LENGTH &&
    facts.commonestShare <= MAX_COMMONEST_SHARE
  );
}

function holdsStatusCodes({ name, type, facts }: ScopeColumn): boolean {
  return (
    type === 'number' &&
    stemsOf(name).includes('status') &&
    facts.values.every(value => /^[1-5]\d\d$/.test(value))
  );
}

function bestFirst(columns: ScopeColumn[], favoured: string[]): ScopeColumn[] {
  function rankOf(column: ScopeColumn): number {
    const at = favoured.findIndex(word => hasWord(column, word));

    return (at < 0 ? favoured.length : at) + (hasIdName(column) ? 100 : 0);
  }

  return [...columns].sort((a, b) => rankOf(a) - rankOf(b));
}
