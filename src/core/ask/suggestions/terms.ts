import { t } from '../../../i18n';
import { singular, stemsOf, wordsOf } from '../knowledge/words';
import { readableName } from '../scope/identifiers';
import type { ScopeColumn, ScopeTable } from '../scope/Scope';
import { isAdditive, isAveraged, type Ingredients } from './ingredients';

/** A part of a question, in words and as an output column. */
export interface Term {
  words: string;
  sql: string;
  /** Tells apart two things that have the same name. */
  key?: string;
}

const NAMING_WORDS = ['full', 'name', 'title'];

/** `total_amount` reads as `total amount`, and `qSpecies` as `species`. */
export function spoken(name: string): string {
  const isAcronym = /^[A-Z]{2,4}$/.test(name) || /^(ip|url)$/.test(name);
  const words = wordsOf(name.replace(/^[a-z](?=[A-Z][a-z])/, ''));

  return isAcronym ? name.toUpperCase() : words.join(' ') || name;
}

/** The figure that suits a sheet: amounts add up, and prices do not. */
export function figureOf(sheet: Ingredients, prefix = ''): Term {
  const [measure] = sheet.measures;

  // In a log, the rows themselves are what people count.
  if (!measure || sheet.status) {
    return rowCount(sheet);
  }
  if (!isAdditive(measure)) {
    return isAveraged(measure) ? average(measure, prefix) : rowCount(sheet);
  }

  const name = spoken(measure.name);
  const words = /\btot(al)?\b/.test(name)
    ? name
    : t('ask.suggest.total', { name });

  return named(words, `sum(${prefix}${readableName(measure.name)})`);
}

export function average(measure: ScopeColumn, prefix = ''): Term {
  return named(
    t('ask.suggest.average', { name: spoken(measure.name) }),
    `round(avg(${prefix}${readableName(measure.name)}), ${measure.sqlType === 'DOUBLE' ? 6 : 2})`,
  );
}

/** A sheet called "Street trees" has a number of street trees. */
export function rowCount({ table, status }: Ingredients): Term {
  const name = spoken(table.name).replace(/^all /, '');
  const isPlural =
    /^([a-z]+ )?[a-z]{3,}$/.test(name) && singular(name) !== name;

  const rows = isPlural ? name : t('ask.suggest.rows');
  const things = status ? t('ask.suggest.requests') : rows;

  return {
    ...named(things, 'count(*)'),
    words: t('ask.suggest.count', { things }),
  };
}

export function groupOf(
  column: ScopeColumn,
  table: ScopeTable,
  prefix = '',
): Term {
  // In a sheet of customers, "name" means "customer".
  const words = /^(name|title)$/i.test(column.name)
    ? singular(spoken(table.name))
    : spoken(column.name).replace(/^(?!last|full)(.+) name$/, '$1');

  return { words, sql: prefix + readableName(column.name) };
}

/** Each row of a lookup sheet, if this column holds the rows' own names. */
export function rowOf(
  label: ScopeColumn,
  key: ScopeColumn,
  table: ScopeTable,
  prefix: string,
): Term | undefined {
  const tableWords = stemsOf(table.name);
  const isOwnName = stemsOf(label.name).every(
    word => NAMING_WORDS.includes(word) || tableWords.includes(word),
  );
  if (!isOwnName) {
    return undefined;
  }

  // `Customer ID` in "Customer list (final)" says what a row is.
  const thing = stemsOf(key.name).filter(word => tableWords.includes(word));
  const { words, sql } = groupOf(label, table, prefix);

  return {
    words: thing.join(' ') || words,
    sql,
    key: prefix + readableName(key.name),
  };
}

function named(words: string, sql: string): Term {
  return {
    words,
    sql: `${sql} AS ${readableName(words.replaceAll(' ', '_'))}`,
  };
}
