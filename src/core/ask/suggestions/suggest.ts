import { t } from '../../../i18n';
import type { Link } from '../../../ports/ModelRunner';
import { isKey } from '../knowledge/roles';
import { capitalised, plural } from '../knowledge/words';
import { readableName } from '../scope/identifiers';
import { mainTables, type Scope } from '../scope/Scope';
import {
  ingredientsOf,
  isAdditive,
  periodFor,
  type Ingredients,
} from './ingredients';
import {
  average,
  figureOf,
  groupOf,
  rowCount,
  rowOf,
  spoken,
  type Term,
} from './terms';

/** A question that carries its own query, so that it needs no model. */
export interface Suggestion {
  kind: 'breakdown' | 'ranking' | 'trend' | 'rows';
  question: string;
  sql: string;
  tables: string[];
}

/** What a query reads: its FROM clause and the tables in it. */
interface Reading {
  from: string;
  tables: string[];
}

type Idea = Suggestion | false | undefined;

const MAX_SUGGESTIONS = 6;
const TOP_COUNT = 10;

export function suggestQuestions(scope: Scope): Suggestion[] {
  const sheets = mainTables(scope.tables)
    .map(table => ingredientsOf(table, scope))
    .sort((a, b) => interestOf(b) - interestOf(a));

  const crossing = sheets.flatMap(facts => [
    ...sheets.flatMap(lookup => {
      const link = scope.links.find(
        ({ from, to }) =>
          from.table === facts.table.name && to.table === lookup.table.name,
      );
      return link ? [acrossLink(facts, lookup, link)] : [];
    }),
    acrossUnion(facts),
  ]);

  const all = [
    ...takeTurns(crossing).slice(0, MAX_SUGGESTIONS - 2),
    ...sheets.flatMap(withinSheet),
    ...sheets.map(size),
  ].filter(idea => !!idea);

  return all
    .filter(
      ({ question }, at) =>
        all.findIndex(other => other.question === question) === at,
    )
    .slice(0, MAX_SUGGESTIONS)
    .map(({ question, ...suggestion }) => ({
      ...suggestion,
      question: capitalised(question),
    }));
}

/** Sheets of events with amounts come before lists of things. */
function interestOf({ table, measures, time }: Ingredients): number {
  return (
    Math.log10(table.rowCount + 1) +
    (measures.length > 0 ? 0.5 : 0) +
    (measures.some(isAdditive) ? 1 : 0) +
    (time ? 0.5 : 0)
  );
}

/** The best idea of every list, then the second best, and so on. */
function takeTurns(lists: Idea[][]): Suggestion[] {
  return lists
    .flatMap(ideas =>
      ideas.filter(idea => !!idea).map((idea, turn) => ({ idea, turn })),
    )
    .sort((a, b) => a.turn - b.turn)
    .map(({ idea }) => idea);
}

function acrossLink(
  facts: Ingredients,
  lookup: Ingredients,
  { from, to }: Link,
): Idea[] {
  const key = lookup.table.columns.find(({ name }) => name === to.column);
  if (!key || !isKey(key)) {
    return [];
  }

  // A left join, so that rows with no match still count towards the totals.
  const reading = {
    from: `${readableName(from.table)} AS a LEFT JOIN ${readableName(to.table)} AS b ON a.${readableName(from.column)} = b.${readableName(to.column)}`,
    tables: [from.table, to.table],
  };

  const [category] = lookup.categories;
  const label = lookup.labels.find(column => column !== key);
  const figure = figureOf(facts, 'a.');

  const ranked =
    label &&
    (rowOf(label, key, lookup.table, 'b.') ??
      groupOf(label, lookup.table, 'b.'));

  return [
    category &&
      breakdown(reading, figure, groupOf(category, lookup.table, 'b.')),
    ranked && ranking(reading, figure, ranked),
  ];
}

function acrossUnion(sheet: Ingredients): Idea[] {
  const { table } = sheet;
  const group = groupOf(table.columns[0], table);

  return [
    table.unionOf.length > 0 &&
      breakdown(readingOf(sheet), figureOf(sheet), group, '1'),
  ];
}

function withinSheet(sheet: Ingredients): Idea[] {
  const { table, measures, categories, labels, time, status } = sheet;
  const reading = readingOf(sheet);

  const figure = figureOf(sheet);
  const [first, second = first] = categories.map(own => groupOf(own, table));
  const repeated = labels.filter(column => !isKey(column)).slice(0, 2);

  const errors: Term | undefined = status && {
    words: t('ask.suggest.serverErrors'),
    sql: `count(*) FILTER (WHERE ${readableName(status.name)} >= 500) AS server_errors`,
  };

  return [
    time && trend(reading, figure, time),
    time && errors && trend(reading, errors, time),
    first && breakdown(reading, figure, first),
    ...repeated.map(label => ranking(reading, figure, groupOf(label, table))),
    second && measures[0] && breakdown(reading, average(measures[0]), second),
    measures[0] && largestRows(reading, measures[0].name),
  ];
}

function size(sheet: Ingredients): Suggestion {
  const { from, tables } = readingOf(sheet);

  return {
    kind: 'rows',
    question: t('ask.suggest.size', { sheet: sheet.table.name }),
    sql: `SELECT ${rowCount(sheet).sql} FROM ${from}`,
    tables,
  };
}

function readingOf({ table }: Ingredients): Reading {
  return { from: readableName(table.name), tables: [table.name] };
}

function breakdown(
  { from, tables }: Reading,
  figure: Term,
  group: Term,
  order = '2 DESC',
): Suggestion {
  const keys = group.key ? `1, ${group.key}` : '1';

  return {
    kind: 'breakdown',
    question: t('ask.suggest.breakdown', { a: figure.words, b: group.words }),
    sql: `SELECT ${group.sql}, ${figure.sql} FROM ${from} GROUP BY ${keys} ORDER BY ${order}`,
    tables,
  };
}

function ranking(reading: Reading, figure: Term, group: Term): Suggestion {
  return {
    ...breakdown(reading, figure, group, `2 DESC LIMIT ${TOP_COUNT}`),
    kind: 'ranking',
    question: t('ask.suggest.ranking', {
      a: figure.words,
      b: plural(group.words),
      top: TOP_COUNT,
    }),
  };
}

function trend(
  { from, tables }: Reading,
  figure: Term,
  time: NonNullable<Ingredients['time']>,
): Suggestion {
  const period = periodFor(time);
  const column = readableName(time.name);

  return {
    kind: 'trend',
    question: t(`ask.suggest.trend.${period}`, { a: figure.words }),
    sql: `SELECT date_trunc('${period}', ${column}) AS ${period}, ${figure.sql} FROM ${from} WHERE ${column} IS NOT NULL GROUP BY 1 ORDER BY 1`,
    tables,
  };
}

function largestRows({ from, tables }: Reading, column: string): Suggestion {
  return {
    kind: 'rows',
    question: t('ask.suggest.largest', { a: spoken(column) }),
    sql: `SELECT * FROM ${from} ORDER BY ${readableName(column)} DESC LIMIT ${TOP_COUNT}`,
    tables,
  };
}
