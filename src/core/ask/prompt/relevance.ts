import type { Link, ModelQuestion } from '../../../ports/ModelRunner';
import { GENERIC_NAMES, stemsOf } from '../knowledge/words';
import type { ScopeTable, TableColumn } from '../scope/Scope';

const LEAST_PART_LENGTH = 4;

/** Every column, from the one that the question most needs to the least. */
export function byRelevance(
  tables: ScopeTable[],
  links: Link[],
  { text, earlier }: ModelQuestion,
): TableColumn[] {
  const asked = [...new Set(stemsOf(`${text} ${earlier?.query ?? ''}`))];

  const mentions = new Map(
    tables.map(table => [table.name, tableMention(table, asked)]),
  );

  const scored = tables.flatMap(table => {
    const ends = links.flatMap(({ from, to }) => [
      ...(from.table === table.name ? [{ own: from, other: to }] : []),
      ...(to.table === table.name ? [{ own: to, other: from }] : []),
    ]);

    // A sheet that the question never names may still be the way between two.
    const neighbour = Math.max(
      0,
      ...ends.map(({ other }) => mentions.get(other.table) ?? 0),
    );
    const tableScore = (mentions.get(table.name) ?? 0) + neighbour / 3;

    return table.columns.map((column, at) => {
      const isLinked = ends.some(({ own }) => own.column === column.name);
      const score =
        tableScore +
        3 * mention(column.name, asked) +
        (isLinked ? 1 : 0) +
        (column.type === 'date' ? 0.5 : 0) +
        1 / (at + 1);

      return { table, column, score };
    });
  });

  return scored.sort((a, b) => b.score - a.score);
}

function tableMention(table: ScopeTable, asked: string[]): number {
  const best = (names: string[]) =>
    Math.max(...names.map(name => mention(name, asked)));

  return (
    2 * best([table.name, ...table.unionOf]) +
    best(table.columns.map(column => column.name))
  );
}

/** The share of a name's words that the question uses. */
function mention(name: string, asked: string[]): number {
  const words = stemsOf(name);

  const used = words.filter(word =>
    asked.some(
      other =>
        word === other ||
        (other.length >= LEAST_PART_LENGTH && word.includes(other)) ||
        (word.length >= LEAST_PART_LENGTH && other.startsWith(word)),
    ),
  );
  const weight = used.every(word => GENERIC_NAMES.has(word)) ? 0.3 : 1;

  return (weight * used.length) / Math.max(words.length, 1);
}
