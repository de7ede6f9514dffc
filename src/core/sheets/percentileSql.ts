/**
 * An exact percentile for each group, interpolated as spreadsheets do. The
 * engine's own keeps every value in memory; this sorts them, which can spill.
 *
 * `counts` has the groups' `keys`, a `value` and the `amount` of rows that hold
 * it. The result has the keys and `percentile`.
 */
export function percentileSql(
  counts: string,
  keys: readonly string[],
  fraction: number,
): string {
  const partition = keys.length > 0 ? `PARTITION BY ${keys.join(', ')}` : '';
  const leading = keys.map(key => `${key}, `).join('');

  const ranked = `
    SELECT ${leading} value::DOUBLE AS number,
      sum(amount) OVER (ordered ROWS UNBOUNDED PRECEDING)::BIGINT AS reached,
      (sum(amount) OVER (ordered ROWS BETWEEN UNBOUNDED PRECEDING AND UNBOUNDED FOLLOWING)::BIGINT - 1)
        * ${fraction}::DOUBLE AS place
    FROM (${counts}) WHERE value IS NOT NULL
    WINDOW ordered AS (${partition} ORDER BY value)`;

  const neighbours = `
    SELECT ${leading} any_value(place) % 1 AS share,
      min(number) FILTER (reached > floor(place)) AS below,
      min(number) FILTER (reached > ceil(place)) AS above
    FROM (${ranked}) GROUP BY ALL`;

  return `SELECT ${leading} below + (above - below) * share AS percentile
    FROM (${neighbours})`;
}
