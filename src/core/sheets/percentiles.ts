import { writeGroups } from './grouped';
import type { ScratchFile, Workspace } from './Workspace';

/**
 * An exact percentile for each group, interpolated as spreadsheets do. The
 * engine's own keeps every value in memory; this sorts them, which can spill.
 *
 * `rows` selects the groups' `keys` and a `value`. The result has the keys and
 * the `figure`.
 */
export async function writePercentiles(
  work: Workspace,
  rows: string,
  keys: readonly string[],
  fraction: number,
): Promise<ScratchFile> {
  const leading = keys.map(key => `${key}, `).join('');

  const sorted = await work.write(
    `SELECT ${leading} value FROM (${rows}) WHERE value IS NOT NULL ORDER BY ALL`,
    { isLargeSort: true },
  );

  const places = await writeGroups(work, {
    input: `SELECT ${leading} file_row_number AS place FROM ${sorted.sql}`,
    rowCount: sorted.rowCount,
    keys,
    aggregates: [`min(place) + (count(*) - 1) * ${fraction} AS wanted`],
  });

  const values = `(SELECT file_row_number AS place, value::DOUBLE AS value FROM ${sorted.sql})`;
  return work.write(`
    SELECT ${leading} below.value + (above.value - below.value) * (wanted % 1) AS figure
    FROM ${places.sql}
      JOIN ${values} AS below ON below.place = floor(wanted)::BIGINT
      JOIN ${values} AS above ON above.place = ceil(wanted)::BIGINT`);
}
