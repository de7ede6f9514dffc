import type { ColumnName, Link } from '../../../ports/ModelRunner';

/** Each key, followed by the columns that point at it. Any two of them join. */
export function linkGroups(links: Link[]): ColumnName[][] {
  const groups = new Map<string, ColumnName[]>();

  for (const { from, to } of links) {
    const key = JSON.stringify(to);
    groups.set(key, [...(groups.get(key) ?? [to]), from]);
  }

  return [...groups.values()];
}
