import { t } from '../../../i18n';
import type { Database } from '../../engine/Database';
import { sqlName } from '../../engine/sql';
import { wordSet } from '../knowledge/words';
import type { ScopeColumn } from '../scope/Scope';
import { flatten, type Flat, type Leaf, type LeafColumn } from './flatten';
import { aggregatesIn } from './outline';
import type { SqlNode } from './parseTree';
import type { Select } from './selects';

const SWAYED_BY_REPEATS = wordSet('sum avg mean median count count_star');

/** Past this, a key that is unique in the sample is taken to be unique. */
const MAX_CHECKED_ROWS = 1_000_000;

type Repeats = (leaf: Leaf, key: LeafColumn[]) => Promise<boolean>;

/** Notes on totals whose rows a join would feed in more than once. */
export async function doubleCountWarnings(
  database: Database,
  selects: Select[],
  signal?: AbortSignal,
): Promise<string[]> {
  const repeats = repeatChecker(database, signal);
  const warnings = new Set<string>();

  for (const select of selects) {
    const rows = flatten(select, selects);

    for (const total of aggregatesIn(select.node).filter(isSwayedByRepeats)) {
      const causes = await Promise.all(
        leavesBehind(total, rows).map(leaf => whyRepeated(leaf, rows, repeats)),
      );

      // quantity × price is right as long as one of its sheets is read once.
      if (causes[0] && causes.every(Boolean)) {
        warnings.add(causes[0]);
      }
    }
  }

  return [...warnings];
}

function isSwayedByRepeats(total: SqlNode): boolean {
  return !total.distinct && SWAYED_BY_REPEATS.has(total.function_name ?? '');
}

function leavesBehind(total: SqlNode, { leaves, columnsIn }: Flat): Leaf[] {
  const named = (total.children ?? []).flatMap(columnsIn);

  return named.length > 0 ? named.map(({ leaf }) => leaf) : leaves;
}

/** Walks the joins outwards, looking for one that finds several rows. */
async function whyRepeated(
  start: Leaf,
  { leaves, joins }: Flat,
  repeats: Repeats,
): Promise<string | undefined> {
  const sheet = nameOf(start);
  const reached = [start];
  const unreached = () => leaves.filter(leaf => !reached.includes(leaf));

  for (let at = 0; at < reached.length; at++) {
    const ends = joins
      .filter(join => join.some(end => end.leaf === reached[at]))
      .flat();

    for (const leaf of unreached()) {
      const key = ends.filter(end => end.leaf === leaf);
      if (key.length === 0) {
        continue;
      }

      reached.push(leaf);

      if (await repeats(leaf, key)) {
        const column = key.map(end => end.name).join(', ');
        return t('ask.outline.repeated', {
          sheet,
          other: nameOf(leaf),
          column,
        });
      }
    }
  }

  const loose = unreached().find(({ table }) => table && table.rowCount > 1);
  return loose && t('ask.outline.unlinked', { sheet, other: nameOf(loose) });
}

function nameOf({ name }: Leaf): string {
  return name || t('ask.outline.inner');
}

function repeatChecker(database: Database, signal?: AbortSignal): Repeats {
  const asked = new Map<string, Promise<unknown[]>>();

  return async ({ table, groups }, ends) => {
    const key = ends.flatMap(end => (!end.isComputed && end.column) || []);
    const isUnknown = !table || key.length < ends.length;

    if (isUnknown || groups?.every(column => key.includes(column))) {
      return false;
    }

    const [{ facts }] = key;
    if (!groups && key.length === 1 && facts.distinct < facts.filled) {
      return true;
    }
    if (table.rowCount > MAX_CHECKED_ROWS) {
      return false;
    }

    const rows = groups
      ? `SELECT DISTINCT ${namesOf([...groups, ...key])} FROM (${table.sql})`
      : table.sql;
    const isFilled = namesOf(key).map(name => `${name} IS NOT NULL`);
    const sql = `SELECT 1 FROM (${rows}) WHERE ${isFilled.join(' AND ')}
      GROUP BY ${namesOf(key)} HAVING count(*) > 1 LIMIT 1`;

    const found = asked.get(sql) ?? database.rows(sql, { signal });
    asked.set(sql, found);
    return (await found).length > 0;
  };
}

function namesOf(columns: ScopeColumn[]): string[] {
  return [...new Set(columns)].map(column => sqlName(column.name));
}
