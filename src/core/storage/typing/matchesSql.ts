import { sqlText } from '../../engine/sql';

/** True when the whole of `text` matches an RE2 pattern. */
export function matchesSql(text: string, pattern: string): string {
  return `regexp_full_match(${text}, ${sqlText(pattern)})`;
}

export function anyOf(...patterns: (string | false)[]): string {
  return `(?:${patterns.filter(pattern => pattern !== false).join('|')})`;
}
