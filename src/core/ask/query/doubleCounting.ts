import { t } from '../../../i18n';
import type { Database } from '../../engine/Database';
import { sqlName } from '../../engine/sql';
import { wordSet } from '../knowledge/words';
import type { ScopeColumn, ScopeTable } from '../scope/Scope';
import { aggregatesIn } from './outline';
import { ownNodesOf, type SqlNode } from './parseTree';
import { resolveColumn, type Select, type Source } from './selects';

const SWAYED_BY_REPEATS = wordSet('sum avg mean median count count_star');

/** Past this, a key that is unique in the sample is taken to be unique. */
const MAX_CHECKED_ROWS = 1_000_000;

type Repeats = (table: ScopeTable, key: ScopeColumn[]) => Promise<boolean>;

/** Notes on totals whose rows a join would feed in more than once. */
export async function doubleCountWarnings(
  database: Database,
  selects: Select[],
  signal?: AbortSignal,
): Promise<string[]> {
  const repeats = repeatChecker(database, signal);
  const warnings = new Set<string>();

  for (const select of selects) {
    for (const total of aggregatesIn(select.node).filter(isSwayedByRepeats)) {
      const causes = await Promise.all(
        sourcesBehind(total, select).map(source =>
          whyRepeated(source, select, repeats),
        ),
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

function sourcesBehind(total: SqlNode, { sources }: Select): Source[] {
  const named = (total.children ?? [])
    .flatMap(ownNodesOf)
    .flatMap(node => resolveColumn(node, sources)?.source ?? []);

  return named.length > 0 ? named : sources;
}

/** Walks the joins outwards, looking for one that finds several rows. */
async function whyRepeated(
  start: Source,
  select: Select,
  repeats: Repeats,
): Promise<string | undefined> {
  const sheet = start.table?.name ?? start.name;
  const reached = [start.name];
  const unreached = () =>
    multipliers(select).filter(({ name }) => !reached.includes(name));

  for (let at = 0; at < reached.length; at++) {
    for (const { name, table } of unreached()) {
      const key = joinKey(select, reached[at], name);
      if (key.length === 0) {
        continue;
      }

      reached.push(name);
      const columns = key.flatMap(end => end.column ?? []);

      if (table && (await repeats(table, columns))) {
        const column = key.map(end => end.name).join(', ');
        return t('ask.outline.repeated', { sheet, other: table.name, column });
      }
    }
  }

  const loose = unreached().find(({ table }) => table && table.rowCount > 1);
  return (
    loose && t('ask.outline.unlinked', { sheet, other: loose.table?.name })
  );
}

/** A semi or anti join only tests for a match, so it never adds rows. */
function multipliers({ node, sources }: Select): Source[] {
  const tested = ownNodesOf(node)
    .filter(({ join_type: type }) => type === 'SEMI' || type === 'ANTI')
    .map(({ right }) => right?.alias ?? right?.table_name);

  return sources.filter(source => !tested.includes(source.name));
}

/** The columns of source `to` that are joined to source `from`. */
function joinKey({ joins }: Select, from: string, to: string) {
  return joins
    .filter(join => join.some(end => end.source.name === from))
    .flatMap(join => join.filter(end => end.source.name === to));
}

function repeatChecker(database: Database, signal?: AbortSignal): Repeats {
  const asked = new Map<string, Promise<unknown[]>>();

  return async (table, key) => {
    if (key.length === 1 && key[0].facts.distinct < key[0].facts.filled) {
      return true;
    }
    if (table.rowCount > MAX_CHECKED_ROWS) {
      return false;
    }

    const names = key.map(column => sqlName(column.name));
    const sql = `SELECT 1 FROM (${table.sql})
      WHERE ${names.map(name => `${name} IS NOT NULL`).join(' AND ')}
      GROUP BY ${names.join()} HAVING count(*) > 1 LIMIT 1`;

    const found = asked.get(sql) ?? database.rows(sql, { signal });
    asked.set(sql, found);
    return (await found).length > 0;
  };
}
