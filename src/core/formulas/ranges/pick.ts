import type { Calculation } from '../Calculation';
import { fail } from '../faults';
import { columnOf, columnsOf, type Operand } from '../Operand';
import { WHOLE } from '../sql/coercions';
import { POSITION, type Scope } from '../sql/Scope';
import { choose, errorWhen, tabulate, unless, type Value } from '../sql/Value';
import { scanCells } from './scanCells';

/** Gives the cell at a position, counting across then down from 0. */
type CellReader = (position: string, scope: Scope) => Value;

/** The cell at a row and column of a table, from 1. A known 0 means all of them. */
export async function pick(
  calculation: Calculation,
  table: Operand,
  ...place: [row: Operand, column: Operand]
): Promise<Operand> {
  const [row, column] = await Promise.all(
    place.map(each => calculation.settle(each)),
  );

  const failed = [table, row, column].find(
    each => each.known?.kind === 'error',
  );
  if (failed) {
    return failed;
  }

  const knownIndex = async (operand: Operand, size: number) => {
    const index = await calculation.option<number>(operand, WHOLE, 0);
    if (index < 0 || index > size) {
      fail(index < 0 ? 'badArgument' : 'outsideRange');
    }
    return index - 1;
  };

  const left = column.known ? await knownIndex(column, table.width) : -1;
  const narrowed = left < 0 ? table : columnOf(table, left);

  if (row.known && column.known) {
    const top = await knownIndex(row, table.height);
    return top < 0 || table.perRow ? narrowed : calculation.row(narrowed, top);
  }

  const cellAt = await cellReader(calculation, narrowed);

  return calculation.map([row, column], (values, scope) => {
    const [down, across] = values.map(value => WHOLE(value, scope));
    const offset = left < 0 ? across.sql : '1';

    const outside = errorWhen(
      [`${down.sql} < 1 OR ${offset} < 1`, 'badArgument'],
      [
        `${down.sql} > ${table.height} OR ${offset} > ${table.width}`,
        'outsideRange',
      ],
    );
    const position = scope.bind(
      `(${down.sql} - 1) * ${narrowed.width} + ${offset} - 1`,
    );
    return unless(
      [down.error, across.error, outside],
      cellAt(position, scope),
      scope,
    );
  });
}

async function cellReader(
  calculation: Calculation,
  table: Operand,
): Promise<CellReader> {
  if (table.perRow) {
    return (position, scope) =>
      choose(
        columnsOf(table).map((column, index) => [
          `${position} = ${index}`,
          column.read(scope, 0),
        ]),
        {},
        scope,
      );
  }

  const scan = scanCells([table]);
  const { columns, readBack } = tabulate(scan.cells[0]);
  const cells = await calculation.table(
    scan.scope.select([POSITION, ...columns].join(', ')),
  );

  return (position, scope) => {
    const on = (alias: string) => `${alias}.${POSITION} = ${position}`;
    return readBack(scope.join('LEFT', cells, on));
  };
}
