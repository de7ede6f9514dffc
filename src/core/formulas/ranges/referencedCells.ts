import type { CellEdit, Reference } from '../../../ports/records/edit';
import type { OverlaidSheet } from '../../editing/Overlay';
import { rankAmong } from '../../editing/patchedSql';
import { sqlText } from '../../engine/sql';
import { ROW, spellingOf, valueOf } from '../../storage/rowColumns';
import type { Calculation } from '../Calculation';
import { fault } from '../faults';
import { constant, type Operand } from '../Operand';
import type { Scope } from '../sql/Scope';
import { choose, literal, slotOf, SLOTS, type Value } from '../sql/Value';
import {
  columnSpan,
  pinnedRows,
  spanRows,
  type RangeRows,
} from './referencedRows';
import { storedValue } from './storedValue';

/** The operand for a reference. No cell is read until a query uses it. */
export async function referencedCells(
  sheet: OverlaidSheet | null,
  reference: Reference,
  calculation: Calculation,
  isOrderFree: boolean,
): Promise<Operand> {
  const span = sheet && columnSpan(reference, sheet.layout);
  if (!sheet || !span) {
    return constant(fault(sheet ? 'noColumn' : 'noSheet'));
  }

  const { rows } = reference;
  const { layout } = sheet;

  switch (rows.kind) {
    case 'current':
      return rectangle(sheet, span, null);
    case 'all':
      return rectangle(sheet, span, spanRows(sheet, 0, layout.rowCount));
    case 'pinned':
      return rectangle(
        sheet,
        span,
        await pinnedRows(sheet, rows, calculation, isOrderFree),
      );
    case 'span':
      return rectangle(
        sheet,
        span,
        spanRows(
          sheet,
          layout.sourceRow(rows.first),
          layout.sourceRow(rows.last) + 1,
        ),
      );
  }
}

/** Without `rows`, it is the row being filled, which the scope already has. */
function rectangle(
  sheet: OverlaidSheet,
  span: [number, number],
  rows: RangeRows | null,
): Operand {
  const [left, right] = span;
  const shape = { height: rows?.height ?? 1, perRow: !rows };
  const bounds = rows?.bounds ?? { start: 0, end: sheet.layout.rowCount };

  const namesIn = (scope: Scope, column: number | null) =>
    rows ? scope.read(rows, column) : (name: string) => name;

  function read(scope: Scope, offset: number): Value {
    const index = left + offset;
    const column = bounds.start < sheet.layout.rowCount && sheet.columns[index];
    const named = namesIn(scope, column ? index : null);

    const stored = column
      ? storedValue(
          column,
          named(valueOf(index)),
          named(spellingOf(index)),
          scope,
        )
      : {};
    return withOwnValues(
      stored,
      ownValues(sheet, index, bounds),
      named(ROW),
      scope,
    );
  }

  return {
    ...shape,
    width: right - left + 1,
    read,
    reference: {
      top: rows?.top ?? null,
      left,
      rowNumbers: {
        ...shape,
        width: 1,
        read: scope => ({
          number: scope.bind(`${namesIn(scope, null)(ROW)} + 1e0`),
        }),
      },
      async row(position) {
        const row = await rows?.sourceRowAt(position);
        return rectangle(
          sheet,
          span,
          row === undefined ? null : spanRows(sheet, row, row + 1),
        );
      },
    },
  };
}

/** Cells in the margins are in no file, and a formula's result has a type of its own. */
function ownValues(
  { edits, layout }: OverlaidSheet,
  index: number,
  { start, end }: RangeRows['bounds'],
): CellEdit[] {
  const col = layout.lastingCol(index);

  return [...edits.cells.values()]
    .filter(
      edit => edit.col === col && (edit.formula || layout.isInMargin(edit)),
    )
    .map(edit => ({ ...edit, row: layout.sourceRow(edit.row) }))
    .filter(({ row }) => row >= start && row < end)
    .sort((a, b) => a.row - b.row);
}

function withOwnValues(
  stored: Value,
  edits: CellEdit[],
  row: string,
  scope: Scope,
): Value {
  if (edits.length === 0) {
    return stored;
  }

  const rank = scope.bind(
    rankAmong(
      row,
      edits.map(edit => edit.row),
    ),
  );
  const ranked = (items: string[]) => `[${items.join(', ')}][${rank}]`;
  const values = edits.map(edit => literal(edit.typed));

  const own: Value = {
    format: stored.number
      ? stored.format
      : values.find(value => value.number)?.format,
  };
  for (const slot of SLOTS.filter(each => values.some(value => value[each]))) {
    own[slot] = ranked(values.map(value => slotOf(value, slot)));
  }

  const texts = ranked(edits.map(edit => sqlText(edit.value)));
  return {
    ...choose([[`${rank} IS NOT NULL`, own]], stored, scope),
    written:
      stored.written && scope.bind(`coalesce(${texts}, ${stored.written})`),
  };
}
