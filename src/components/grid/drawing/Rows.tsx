import { memo, useContext, type ComponentType } from 'react';
import { Text, View } from 'react-native';
import { formatCount } from '../../../core/common/format';
import { t } from '../../../i18n';
import { rowsBySlot } from '../layout/drawnWindow';
import { sequence } from '../layout/numbers';
import type { Selection } from '../types';
import { inBrowser } from './browserOnly';
import { Cell } from './Cell';
import { DrawnContext } from './DrawnProvider';
import { scrolledRowId, type Paint } from './Paint';

interface RowsProps {
  paint: Paint;
  selection: Selection | null | undefined;
  /** A row is drawn in two parts, one in each pane. */
  part: ComponentType<RowProps>;
}

interface RowProps {
  paint: Paint;
  row: number;
  top: number;
  firstPlace: number;
  endPlace: number;
  /** Null below the last row, and undefined until the row has loaded. */
  sourceRow: number | null | undefined;
  isFlagged: boolean;
  isSelected: boolean;
  activeColumn: number | undefined;
  /** Unread: a new one redraws the row with the cells that have arrived. */
  stamp: number;
}

export function Rows({ paint, selection, part: Part }: RowsProps) {
  const { drawn, columns, filledRows } = useContext(DrawnContext);
  const { anchor, focus } = selection ?? {};
  const isPinned = Part === PinnedRow;

  return rowsBySlot(drawn).map(({ slot, row }) => {
    const loaded = paint.pages.row(row, columns);

    return (
      <Part
        key={slot}
        paint={paint}
        row={row}
        top={(row - drawn.origin) * paint.metrics.rowHeight}
        firstPlace={isPinned ? 0 : drawn.firstPlace}
        endPlace={isPinned ? paint.frozenCount : drawn.endPlace}
        sourceRow={row < filledRows ? loaded?.sourceRow : null}
        isFlagged={!!loaded?.flag}
        isSelected={
          !!anchor && !!focus && isBetween(row, anchor.row, focus.row)
        }
        activeColumn={anchor?.row === row ? anchor.column : undefined}
        stamp={loaded?.stamp ?? 0}
      />
    );
  });
}

export const ScrolledRow = memo(function ScrolledRowView(props: RowProps) {
  const { paint, row, top } = props;

  return (
    <View
      id={scrolledRowId(paint, row)}
      style={[paint.styles.row, { top, left: paint.edges[props.firstPlace] }]}
    >
      {cellsOf(props, hasMatch(paint, row))}
    </View>
  );
});

/** The number, the frozen cells and the line under the whole row. */
export const PinnedRow = memo(function PinnedRowView(props: RowProps) {
  const { paint, row, top, isFlagged, isSelected } = props;
  const { styles, edges } = paint;
  const isLoading = props.sourceRow === undefined;
  const isMargin = props.sourceRow === null;
  const isMatched = hasMatch(paint, row);

  return (
    <View
      role="row"
      aria-busy={isLoading}
      {...inBrowser({
        'aria-rowindex': row + 2,
        'aria-owns': scrolledRowId(paint, row),
      })}
      style={[styles.row, styles.pinnedRow, { top }]}
    >
      <Text
        role="rowheader"
        aria-label={
          isFlagged ? t('sheet.grid.flaggedRow', { row: row + 1 }) : undefined
        }
        allowFontScaling={false}
        style={[
          styles.rowNumber,
          isFlagged && styles.flagged,
          isMatched && styles.match,
          isSelected && [styles.selected, styles.selectedNumber],
          { width: edges[0] },
        ]}
      >
        {isMargin && !isSelected ? '+' : formatCount(row + 1)}
      </Text>
      {cellsOf(props, isMatched)}
      {isFlagged && <View style={styles.flag} />}
      {isLoading && <View style={[styles.placeholder, { left: edges[0] }]} />}
      <View style={styles.rule} />
    </View>
  );
});

function cellsOf(props: RowProps, isMatched: boolean) {
  const { paint, row, sourceRow } = props;

  return sequence(props.firstPlace, props.endPlace).map(place => {
    const column = paint.columns[place].index;
    const look =
      sourceRow === undefined
        ? undefined
        : paint.cellLook?.({ row, column, sourceRow });

    return (
      <Cell
        key={place}
        paint={paint}
        place={place}
        text={
          look?.text === undefined ? paint.pages.text(row, column) : look.text
        }
        mark={look?.mark}
        align={look?.align}
        isActive={column === props.activeColumn}
        isInMatchedRow={isMatched}
      />
    );
  });
}

/** Looks in loaded cells that are out of sight too. */
function hasMatch({ columns, pages, findMatches }: Paint, row: number) {
  return (
    !!findMatches &&
    columns.some(({ index }) => {
      const text = pages.text(row, index);
      return !!text && findMatches(text, index).length > 0;
    })
  );
}

function isBetween(value: number, a: number, b: number): boolean {
  return Math.min(a, b) <= value && value <= Math.max(a, b);
}
