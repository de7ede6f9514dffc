import type { Calculation } from '../Calculation';
import { fail } from '../faults';
import {
  columnOf,
  constants,
  CURRENT_ROW_NUMBER,
  numberConstant,
  requireFixed,
  requireNoError,
  type Operand,
} from '../Operand';
import { find, type Search } from '../ranges/find';
import { pick } from '../ranges/pick';
import { LOGICAL, WHOLE } from '../sql/coercions';
import { choose, has } from '../sql/Value';
import type { FunctionDefinition, FunctionTable } from './define';
import { isNotAvailable } from './logic';

type Direction = 'down' | 'across';

const EXACT: Search = { match: 'wildcard', tie: 'first' };
const ASCENDING: Search = { match: 'below', tie: 'last' };
const DESCENDING: Search = { match: 'above', tie: 'last' };

const MATCH_MODES: Partial<Record<number, Search['match']>> = {
  [-1]: 'below',
  0: 'exact',
  1: 'above',
  2: 'wildcard',
};

const FIRST = numberConstant(1);
const ALL = numberConstant(0);

/** The cell at a position along one direction, in the given line of the other. */
function pickAlong(
  calculation: Calculation,
  table: Operand,
  direction: Direction,
  [position, line]: Operand[],
): Promise<Operand> {
  return direction === 'down'
    ? pick(calculation, table, position, line)
    : pick(calculation, table, line, position);
}

async function firstLine(
  calculation: Calculation,
  table: Operand,
  direction: Direction,
) {
  requireFixed(table);
  return direction === 'down' ? columnOf(table, 0) : calculation.row(table, 0);
}

function directionOf(line: Operand): Direction {
  if (line.width > 1 && line.height > 1) {
    fail('notOneLine');
  }
  return line.width > 1 ? 'across' : 'down';
}

/** An argument left empty between commas takes its default. */
function given(operand: Operand | undefined): Operand | undefined {
  return operand?.known?.kind === 'blank' ? undefined : operand;
}

const tableLookup = (
  direction: Direction,
  lineName: string,
): FunctionDefinition => ({
  signature: `value, table, ${lineName}, [nearest]`,
  readsOrder: true,
  async call([sought, table, line, nearest], calculation) {
    const isSorted = await calculation.option<boolean>(nearest, LOGICAL, true);
    const keys = await firstLine(calculation, table, direction);
    const position = await find(
      calculation,
      sought,
      keys,
      isSorted ? ASCENDING : EXACT,
    );

    return pickAlong(calculation, table, direction, [position, line]);
  },
});

const measuring = (size: 'height' | 'width'): FunctionDefinition => ({
  signature: 'range',
  async call([range]) {
    requireNoError(range);
    return numberConstant(range[size]);
  },
});

function referenceOf(operand: Operand) {
  requireNoError(operand);
  return operand.reference ?? fail('badArgument');
}

export const LOOKUP: FunctionTable = {
  VLOOKUP: tableLookup('down', 'column'),
  HLOOKUP: tableLookup('across', 'row'),

  XLOOKUP: {
    signature:
      'value, look_in, results, [if_missing], [match_mode], [search_mode]',
    readsOrder: true,
    async call([sought, keys, results, ifMissing, mode, order], calculation) {
      [keys, results].forEach(requireNoError);

      const match =
        MATCH_MODES[await calculation.option(given(mode), WHOLE, 0)];
      const searchMode = await calculation.option<number>(
        given(order),
        WHOLE,
        1,
      );
      if (!match || ![1, 2].includes(Math.abs(searchMode))) {
        fail('badArgument');
      }

      const direction = directionOf(keys);
      const length = direction === 'down' ? 'height' : 'width';
      if (keys[length] !== results[length]) {
        fail('sizesDiffer');
      }

      const tie = searchMode === -1 ? 'last' : 'first';
      const position = await find(calculation, sought, keys, { match, tie });
      const lines = results[direction === 'down' ? 'width' : 'height'];
      const found = await pickAlong(calculation, results, direction, [
        position,
        lines === 1 ? FIRST : ALL,
      ]);

      const fallback = given(ifMissing);
      if (!fallback) {
        return found;
      }

      return calculation.map(
        [sought, position, found, fallback],
        (values, scope) => {
          const [key, place, result, otherwise] = values;
          const isMissing = `${isNotAvailable(place)} AND NOT ${has(key, 'error')}`;

          return choose([[isMissing, otherwise]], result, scope);
        },
      );
    },
  },

  LOOKUP: {
    signature: 'value, look_in, [results]',
    readsOrder: true,
    async call([sought, table, results], calculation) {
      const direction = table.width > table.height ? 'across' : 'down';
      const keys = await firstLine(calculation, table, direction);
      const position = await find(calculation, sought, keys, ASCENDING);
      const last = numberConstant(Math.min(table.width, table.height));

      return results
        ? pickAlong(calculation, results, directionOf(results), [
            position,
            FIRST,
          ])
        : pickAlong(calculation, table, direction, [position, last]);
    },
  },

  MATCH: {
    signature: 'value, look_in, [match_type]',
    readsOrder: true,
    async call([sought, line, type], calculation) {
      const order = await calculation.option<number>(type, WHOLE, 1);
      const nearest = order > 0 ? ASCENDING : DESCENDING;

      if (line.width > 1 && line.height > 1) {
        fail('noMatch');
      }
      return find(calculation, sought, line, order === 0 ? EXACT : nearest);
    },
  },

  INDEX: {
    signature: 'range, row, [column]',
    readsOrder: true,
    call([table, row, column], calculation) {
      return !column && table.height === 1
        ? pick(calculation, table, FIRST, row)
        : pick(
            calculation,
            table,
            row,
            column ?? (table.width > 1 ? ALL : FIRST),
          );
    },
  },

  ROWS: measuring('height'),
  COLUMNS: measuring('width'),

  ROW: {
    signature: '[cell]',
    readsOrder: true,
    async call([cells], { home }) {
      if (cells) {
        return referenceOf(cells).rowNumbers;
      }
      return home.row === null
        ? CURRENT_ROW_NUMBER
        : numberConstant(home.row + 1);
    },
  },

  COLUMN: {
    signature: '[cell]',
    async call([cells], { home }) {
      const left = cells ? referenceOf(cells).left : home.col;
      const numbers = Array.from({ length: cells?.width ?? 1 }, (_, index) => ({
        kind: 'number' as const,
        value: left + index + 1,
      }));

      return constants([numbers]);
    },
  },
};
