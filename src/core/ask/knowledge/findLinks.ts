import { group } from 'd3-array';
import type { ColumnName, Link } from '../../../ports/ModelRunner';
import type { Database } from '../../engine/Database';
import { sqlName, sqlTextList } from '../../engine/sql';
import { mainTables, type ScopeTable } from '../scope/Scope';
import {
  linkCandidates,
  NameMatch,
  type LinkCandidate,
} from './linkCandidates';
import type { LinkEnd } from './linkEnds';

/** The less the names say, the more of the values must be found. */
const LEAST_OVERLAP = {
  [NameMatch.Same]: 0.25,
  [NameMatch.Qualified]: 0.5,
  [NameMatch.SharedEnding]: 0.7,
  [NameMatch.None]: 0.8,
};

/** For each column that points at another sheet, the column that it points at. */
export async function findLinks(
  database: Database,
  tables: ScopeTable[],
): Promise<Link[]> {
  const main = mainTables(tables);
  const byTarget = group(linkCandidates(main), candidate => candidate.to);

  const confirmed = await Promise.all(
    [...byTarget].map(([to, candidates]) => confirm(database, to, candidates)),
  );
  const bestFirst = confirmed
    .flat()
    .sort((a, b) => strengthOf(b) - strengthOf(a));

  return main
    .flatMap(table => table.columns)
    .flatMap(
      column => bestFirst.find(({ from }) => from.column === column) ?? [],
    )
    .map(({ from, to }) => ({ from: nameOf(from), to: nameOf(to) }));
}

/** Looks for every candidate's values in one pass over the whole target. */
async function confirm(
  database: Database,
  { table, column, identifies }: LinkEnd,
  candidates: LinkCandidate[],
): Promise<LinkCandidate[]> {
  const valuesOf = ({ from }: LinkCandidate) =>
    from.column.facts.values.map(withoutZeroFraction);
  const sought = [...new Set(candidates.flatMap(valuesOf))];
  const key = sqlName(column.name);

  const rows = await database.rows<[string]>(
    `SELECT DISTINCT ${key}::VARCHAR FROM (${table.sql})
     WHERE ${key} IN (
       SELECT TRY_CAST(unnest(${sqlTextList(sought)}) AS ${column.sqlType}))`,
  );
  const found = new Set(rows.flat().map(withoutZeroFraction));

  return candidates.filter(candidate => {
    const values = valuesOf(candidate);
    const shared = values.filter(value => found.has(value));

    // Two sheets may each have a `last_name` without being linked by it.
    const match = identifies ? candidate.match : NameMatch.None;
    return shared.length / values.length >= LEAST_OVERLAP[match];
  });
}

function withoutZeroFraction(value: string): string {
  return value.replace(/^(-?\d+)\.0+$/, '$1');
}

function strengthOf({ to, match }: LinkCandidate): number {
  return (match === NameMatch.None ? 0 : 1000) + match * 10 + to.standing;
}

function nameOf({ table, column }: LinkEnd): ColumnName {
  return { table: table.name, column: column.name };
}
