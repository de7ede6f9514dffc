import { matchesSql } from '../../storage/typing/matchesSql';
import { MAX_NESTING } from './syntax';

const NON_BRACKET = String.raw`[^"\[\]{}]|"(?:[^"\\]|\\.)*"`;

/** Whether `json` is valid and nested more than `MAX_NESTING` levels deep. */
export function isTooDeepSql(json: string): string {
  // Over half of the levels open with the same bracket, which LIKE rules out quickly.
  const hasMany = (bracket: string) =>
    `${json} LIKE '%${`${bracket}%`.repeat(MAX_NESTING / 2 + 1)}'`;

  return `CASE WHEN ${hasMany('[')} OR ${hasMany('{')}
    THEN CASE WHEN ${matchesSql(json, buildNestingPattern(MAX_NESTING))} THEN false ELSE json_valid(${json}) END
    ELSE false END`;
}

/** Matches JSON that is nested at most `maxDepth` levels deep. */
function buildNestingPattern(maxDepth: number): string {
  return maxDepth === 0
    ? `(?:${NON_BRACKET})*`
    : String.raw`(?:${NON_BRACKET}|[\[{]${buildNestingPattern(maxDepth - 1)}[\]}])*`;
}
