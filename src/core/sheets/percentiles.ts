import { writeGroups } from './grouped';
import type { ScratchFile, Workspace } from './Workspace';

/**
 * An exact percentile for each group, interpolated as spreadsheets do. The
 * engine's own keeps every value in memory; this sorts them, which can spill.
 *
 * `counts` selects the groups' `keys`, a `value` and the `amount` of rows that
 * hold it. The result has the keys and the `figure`.
 */
export async function writePercentiles(
  work: Workspace,
  counts: string,
  keys: readonly string[],
  fraction: number,
): Promise<ScratchFile> {
  const leading = keys.map(key => `ranked.${key}, `).join('');

  // One running count through all groups streams. One for each group would not.
  const ranked = await work.write(`
    SELECT *, (sum(amount) OVER (ROWS UNBOUNDED PRECEDING))::BIGINT AS reached
    FROM (SELECT ${leading} value::DOUBLE AS number, amount FROM (${counts}) AS ranked
      WHERE value IS NOT NULL ORDER BY ${leading} number)`);

  const places = await writeGroups(work, {
    input: `FROM ${ranked.sql}`,
    rowCount: ranked.rowCount,
    keys,
    aggregates: [
      'min(reached - amount) AS before',
      `(sum(amount) - 1) * ${fraction}::DOUBLE AS place`,
    ],
  });

  const isBeside = [
    ...keys.map(key => `ranked.${key} IS NOT DISTINCT FROM places.${key}`),
    'reached - before > floor(place)',
    'reached - before - amount <= ceil(place)',
  ];
  const neighbours = `SELECT ${leading} number, place
    FROM ${ranked.sql} AS ranked JOIN ${places.sql} AS places ON ${isBeside.join(' AND ')}`;

  return writeGroups(work, {
    input: neighbours,
    rowCount: places.rowCount * 2,
    keys,
    aggregates: [
      'min(number) + (max(number) - min(number)) * (min(place) % 1) AS figure',
    ],
  });
}
