/**
 * One source that has no batches makes the engine write the rows of `select` as
 * they come, on one core. `columnName` is any of its columns.
 */
export function buildStreamedSql(select: string, columnName: string): string {
  return `FROM (${select}) UNION ALL BY NAME SELECT NULL AS ${columnName} FROM range(0)`;
}
