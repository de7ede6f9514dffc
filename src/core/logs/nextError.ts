import type { Column } from '../../ports/records/sheet';
import type { Filter } from '../../ports/records/view';
import { LEVELS } from '../importing/logs/definitions/levels';
import type { SheetTable } from '../sheets/SheetTable';
import { logRoles } from './logRoles';
import { condition, oneOf, statusClass } from './logViews';

export interface FoundError {
  /** The position in the view, and the column that tells of the error. */
  row: number;
  column: number;
  /** Set when the view has no 5xx and no error level, so others were sought. */
  isLesser: boolean;
}

type Sign = [Column | undefined, (column: Column) => Filter];

const WORDS_OF_FAILURE = ['error', 'fail', 'exception'];

/** The first error below a position of the view, wrapping at the end. */
export async function nextError(
  table: SheetTable,
  after: number,
  signal?: AbortSignal,
): Promise<FoundError | null> {
  const { status, level, message } = logRoles(table.columns);

  const serious: Sign[] = [
    [status, column => statusClass(column, 5)],
    [level, column => oneOf(column, inEveryCase(LEVELS.error))],
  ];
  const lesser: Sign[] = [
    [status, column => statusClass(column, 4)],
    ...WORDS_OF_FAILURE.map((word): Sign => [
      message,
      column => condition(column, 'contains', word),
    ]),
  ];

  async function seek([column, filterOn]: Sign) {
    const row =
      column && (await table.nextMatching([filterOn(column)], after, signal));
    return column && typeof row === 'number'
      ? [{ row, column: column.index }]
      : [];
  }

  for (const signs of [serious, lesser]) {
    const found = (await Promise.all(signs.map(seek)))
      .flat()
      .sort((a, b) => a.row - b.row);

    if (found.length > 0) {
      const next = found.find(({ row }) => row > after) ?? found[0];
      return { ...next, isLesser: signs === lesser };
    }
  }

  return null;
}

/** `error`, `ERROR` and `Error`. */
function inEveryCase(levels: string[]): string[] {
  return levels.flatMap(level => [
    level,
    level.toUpperCase(),
    level[0].toUpperCase() + level.slice(1),
  ]);
}
