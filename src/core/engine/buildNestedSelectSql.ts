/**
 * Wraps `table` in one SELECT per projection. A projection can reference the
 * columns of earlier ones, so no expression is evaluated twice.
 */
export function buildNestedSelectSql(
  table: string,
  projections: string[],
): string {
  return projections.reduce(
    (from, projection) => `(SELECT *, ${projection} FROM ${from})`,
    table,
  );
}
