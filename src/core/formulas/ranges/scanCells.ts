import {
  columnsOf,
  requireFixed,
  requireSameSize,
  type Operand,
} from '../Operand';
import { POSITION, Scope } from '../sql/Scope';
import { slotOf, SLOTS, type Value } from '../sql/Value';

/** A query with one row for each cell, and `POSITION` counting across then down. */
export interface CellScan {
  scope: Scope;
  /** Each operand's value at that cell. */
  cells: Value[];
  rowCount: number;
}

export function scanCells(operands: Operand[]): CellScan {
  operands.forEach(requireFixed);
  requireSameSize(operands);

  const [{ height, width }] = operands;
  const rows = Scope.ofHeight(height);
  const rowCount = height * width;

  if (width === 1) {
    return {
      scope: rows,
      cells: operands.map(each => each.read(rows, 0)),
      rowCount,
    };
  }

  const unnested = [
    `${POSITION} * ${width} + unnest(range(${width})) AS ${POSITION}`,
  ];
  const cells = operands.map((operand, index) => {
    const values = columnsOf(operand).map(column => column.read(rows, 0));
    const [{ format }] = values;
    const cell: Value = values.every(value => value.format) ? { format } : {};

    for (const slot of SLOTS.filter(each =>
      values.some(value => value[each]),
    )) {
      const list = values.map(value => slotOf(value, slot)).join(', ');

      cell[slot] = `cell${index}_${slot}`;
      unnested.push(`unnest([${list}]) AS ${cell[slot]}`);
    }
    return cell;
  });

  return {
    scope: new Scope(rows.select(unnested.join(', '))),
    cells,
    rowCount,
  };
}
