import type { Calculation } from '../Calculation';
import { fault } from '../faults';
import {
  constant,
  numberConstant,
  requireNoError,
  type Operand,
} from '../Operand';
import { POSITION, type Scope } from '../sql/Scope';
import {
  errorWhen,
  firstOf,
  has,
  literal,
  unless,
  type Value,
} from '../sql/Value';
import {
  equalsSql,
  joinOnKeys,
  keyColumns,
  keyList,
  listKeyNames,
  orderKey,
  type Sought,
} from './matching';
import { scanCells, type CellScan } from './scanCells';

export interface Search {
  /** `below` and `above` settle for the nearest value of the same type. */
  match: 'exact' | 'wildcard' | 'below' | 'above';
  /** Which of several equal cells is meant. */
  tie: 'first' | 'last';
}

type Finder = (sought: Value, scope: Scope) => string;

const ORDERED_SLOTS = ['number', 'text', 'bool'] as const;

/** Where a value stands in one row or column, from 1, or #N/A. */
export async function find(
  calculation: Calculation,
  sought: Operand,
  line: Operand,
  search: Search,
): Promise<Operand> {
  const settled = await calculation.settle(sought);
  [settled, line].forEach(requireNoError);

  const scan = scanCells([line]);
  const { known } = settled;

  if (known) {
    const isSought = known.kind !== 'blank' && known.kind !== 'error';
    const [[position] = [null]] = isSought
      ? await calculation.rows<[number | null]>(findSql(known, scan, search))
      : [];

    return position === null ? notFound() : numberConstant(position + 1);
  }

  const finder = await (isNearest(search) ? nearestFinder : equalFinder)(
    calculation,
    scan,
    search,
  );

  return calculation.map([settled], ([value], scope) => {
    const position = finder(value, scope);
    const missing = `${position} IS NULL`;
    const isPattern =
      search.match === 'wildcard' &&
      value.text &&
      `contains(${value.text}, '*')`;

    const error = errorWhen(
      [`${missing} AND ${isPattern || 'false'}`, 'patternFromRow'],
      [missing, 'noMatch'],
    );
    const found = { number: `${position} + 1`, neverBlank: true };
    return unless([value.error, error], found, scope);
  });
}

function findSql(sought: Sought, scan: CellScan, search: Search): string {
  const { scope } = scan;
  const [cell] = scan.cells;

  if (!isNearest(search)) {
    const matches = equalsSql(cell, sought, search.match === 'wildcard', scope);
    return `${scope.select(tieBreak(search))} WHERE ${matches}`;
  }

  const key = orderKey(cell, sought.kind);
  const limit = orderKey(literal(sought), sought.kind);
  const isBelow = search.match === 'below';

  return `${scope.select(POSITION)} WHERE ${key} ${isBelow ? '<=' : '>='} ${limit}
    ORDER BY ${key} ${isBelow ? 'DESC' : 'ASC'},
      ${POSITION} ${search.tie === 'last' ? 'DESC' : 'ASC'} LIMIT 1`;
}

/** Indexes the line once, so that many values are found by one join. */
async function equalFinder(
  calculation: Calculation,
  { scope, cells: [cell], rowCount }: CellScan,
  search: Search,
): Promise<Finder> {
  const keys = keyList(cell, cell, scope);
  const index = await calculation.writeGroups({
    input: `${scope.select([...keyColumns(keys), POSITION].join(', '))}
      WHERE ${has(cell, ...ORDERED_SLOTS)}`,
    rowCount,
    keys: listKeyNames(keys),
    aggregates: [tieBreak(search)],
  });

  return (sought, rows) =>
    joinOnKeys(index, keyList(sought, cell, rows), rows)('found');
}

async function nearestFinder(
  calculation: Calculation,
  { scope, cells: [cell], rowCount }: CellScan,
  search: Search,
): Promise<Finder> {
  const indexes = await Promise.all(
    ORDERED_SLOTS.filter(slot => cell[slot]).map(async slot => ({
      slot,
      table: await calculation.writeGroups({
        input: `${scope.select(`${orderKey(cell, slot)} AS key, ${POSITION}`)}
          WHERE ${has(cell, slot)}`,
        rowCount,
        keys: ['key'],
        aggregates: [tieBreak(search)],
      }),
    })),
  );
  const comparator = search.match === 'below' ? '>=' : '<=';

  return (sought, rows) => {
    const candidates = indexes
      .filter(({ slot }) => sought[slot])
      .map(({ slot, table }) => {
        const key = rows.bind(orderKey(sought, slot));
        const on = (alias: string) => `${key} ${comparator} ${alias}.key`;

        return rows.join('ASOF LEFT', table, on)('found');
      });

    return firstOf(...candidates) ?? 'NULL';
  };
}

function notFound(): Operand {
  return constant(fault('noMatch'));
}

function isNearest({ match }: Search): boolean {
  return match === 'below' || match === 'above';
}

function tieBreak({ tie }: Search): string {
  return `${tie === 'first' ? 'min' : 'max'}(${POSITION}) AS found`;
}
