import { sqlText } from './sql';

/** A text expression with each `[from, to]` pair replaced, in order. */
export function replaceAllSql(text: string, replacements: string[][]): string {
  return replacements.reduce(
    (sql, [from, to]) => `replace(${sql}, ${sqlText(from)}, ${sqlText(to)})`,
    text,
  );
}
