import { memo, useContext } from 'react';
import { Text, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { columnLetter } from '../../../core/editing/address';
import { t } from '../../../i18n';
import type { View as SheetView } from '../../../ports/records/view';
import { Icon } from '../../Icon';
import { columnIcon } from '../columnIcon';
import { sequence } from '../layout/numbers';
import type { Bounds } from '../layout/selection';
import { inBrowser } from './browserOnly';
import { DrawnContext } from './DrawnProvider';
import { KeptInSight } from './KeptInSight';
import { scrolledRowId, type Paint } from './Paint';

const HEADER_ROW = -1;

export interface HeadersProps {
  paint: Paint;
  view: SheetView | undefined;
  bounds: Bounds | null;
  showsLetters: boolean;
  scrollX: SharedValue<number>;
}

export function PinnedHeaders({
  hasCornerAction,
  ...props
}: HeadersProps & { hasCornerAction: boolean }) {
  const { paint } = props;
  const { styles, edges } = paint;

  return (
    <View
      role="row"
      {...inBrowser({
        'aria-rowindex': 1,
        'aria-owns': scrolledRowId(paint, HEADER_ROW),
      })}
      style={styles.headers}
    >
      <View
        accessible
        role="cell"
        aria-label={t(
          hasCornerAction ? 'sheet.goTo.title' : 'sheet.grid.rowNumbers',
        )}
        style={[styles.header, styles.corner, { width: edges[0] }]}
      >
        {hasCornerAction && <Icon name="arrow-expand-vertical" size={16} />}
      </View>
      {headersOf(props, 0, paint.frozenCount)}
    </View>
  );
}

export function ScrolledHeaders(props: HeadersProps) {
  const { drawn } = useContext(DrawnContext);

  return (
    <View
      id={scrolledRowId(props.paint, HEADER_ROW)}
      style={props.paint.styles.headers}
    >
      {headersOf(props, drawn.firstPlace, drawn.endPlace)}
    </View>
  );
}

function headersOf(
  { bounds, ...props }: HeadersProps,
  first: number,
  end: number,
) {
  return sequence(first, end).map(place => (
    <Header
      key={place}
      {...props}
      place={place}
      isSelected={!!bounds && bounds.left <= place && place <= bounds.right}
    />
  ));
}

interface HeaderProps extends Omit<HeadersProps, 'bounds'> {
  place: number;
  isSelected: boolean;
}

const Header = memo(function HeaderView({
  paint,
  view,
  showsLetters,
  scrollX,
  place,
  isSelected,
}: HeaderProps) {
  const { styles, edges } = paint;
  const column = paint.columns[place];
  const { direction, rank, isFiltered } = marksOf(view, column.index);

  const iconSize = paint.metrics.cellFont;
  const letter = columnLetter(column.index);
  const note = [
    showsLetters && letter,
    column.heading?.above,
    column.isUtc && t('sheet.grid.utc'),
  ];
  const hint = [
    t(`sheet.types.${column.type}`),
    direction && t(`sheet.sort.${direction}`),
    isFiltered && t('sheet.grid.filtered'),
  ];
  const box = { left: edges[place], width: edges[place + 1] - edges[place] };

  return (
    <View
      accessible
      role="columnheader"
      aria-label={column.name || letter}
      accessibilityHint={[...note, ...hint].filter(Boolean).join(', ')}
      {...inBrowser({ 'aria-colindex': place + 2, 'aria-sort': direction })}
      style={[styles.header, isSelected && styles.selected, box]}
    >
      <KeptInSight {...{ paint, place, scrollX }}>
        <View style={styles.headerMarks}>
          {!!column.name && <Icon name={columnIcon(column)} size={iconSize} />}
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.headerNote, styles.shrinking]}
          >
            {note.filter(Boolean).join(' · ')}
          </Text>
          <View style={styles.viewMarks}>
            {isFiltered && (
              <Icon name="filter" size={iconSize} tone="primary" />
            )}
            {direction && (
              <Icon
                name={
                  direction === 'ascending'
                    ? 'arrow-up-thick'
                    : 'arrow-down-thick'
                }
                size={iconSize}
                tone="primary"
              />
            )}
            {rank && (
              <Text allowFontScaling={false} style={styles.headerNote}>
                {rank}
              </Text>
            )}
          </View>
        </View>
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.headerName}
        >
          {column.heading?.name ?? column.name}
        </Text>
      </KeptInSight>
    </View>
  );
});

function marksOf(view: SheetView | undefined, column: number) {
  const { sort = [], filters = [] } = view ?? {};
  const key = sort.find(other => other.column === column);

  return {
    direction: key && (key.descending ? 'descending' : 'ascending'),
    rank: key && sort.length > 1 ? sort.indexOf(key) + 1 : undefined,
    isFiltered: filters.some(
      filter => 'column' in filter && filter.column === column,
    ),
  } as const;
}
