import {
  createContext,
  startTransition,
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useWatched } from '../../../hooks/useWatched';
import type { Column } from '../../../ports/records/sheet';
import type { TableFeed } from '../data/TableFeed';
import type { Scroll } from '../input/useScroll';
import {
  viewportAt,
  windowFor,
  type DrawnWindow,
  type Viewport,
} from '../layout/drawnWindow';
import type { Geometry } from '../layout/geometry';
import { clamp } from '../layout/numbers';

interface Drawn {
  drawn: DrawnWindow;
  /** The indexes of the table's columns that are drawn. */
  columns: number[];
  filledRows: number;
  arrivals: number;
}

export const DrawnContext = createContext<Drawn>(null as never);

interface DrawnProviderProps {
  feed: TableFeed;
  columns: Column[];
  geometry: Geometry;
  scroll: Scroll;
  /** Tells the UI thread which rows exist. */
  committed: SharedValue<DrawnWindow | null>;
  children: ReactNode;
}

/** Decides what is drawn. Scrolling renders only those who read its context. */
export function DrawnProvider({
  feed,
  columns,
  geometry,
  scroll,
  committed,
  children,
}: DrawnProviderProps) {
  const viewport = useViewport(geometry, scroll);
  const arrivals = useWatched(feed.arrivals);
  const filledRows = useWatched(feed.state).rowCount;
  const previous = useRef<DrawnWindow>(undefined);

  const value = useMemo(() => {
    const drawn = windowFor(geometry, viewport, previous.current);
    const indexes = [
      ...columns.slice(0, geometry.frozenCount),
      ...columns.slice(drawn.firstPlace, drawn.endPlace),
    ].flatMap(column => (column.name ? column.index : []));

    // Rows must load even when only the margin is on screen.
    return {
      drawn,
      columns: indexes.length > 0 ? indexes : [0],
      filledRows,
      arrivals,
    };
  }, [geometry, viewport, columns, filledRows, arrivals]);

  useLayoutEffect(() => {
    previous.current = value.drawn;
    committed.set(value.drawn);
  }, [value.drawn, committed]);

  useEffect(() => {
    const { firstRow: start, endRow } = value.drawn;
    const end = Math.min(endRow, value.filledRows);

    feed.pages.show({ start, end, columns: value.columns }, value.filledRows);
  }, [feed, value]);

  return <DrawnContext value={value}>{children}</DrawnContext>;
}

/**
 * How far the layer of rows is moved: a small number, wherever the scroll is.
 * It never leaves the rows that exist, so a busy JavaScript thread shows as a
 * pause and not as an empty screen.
 */
export function useRowShift({ y, geometry }: Scroll) {
  const committed = useSharedValue<DrawnWindow | null>(null);

  const shift = useDerivedValue(() => {
    const drawn = committed.get();
    if (!drawn) {
      return 0;
    }

    const { rowHeight, bodyHeight } = geometry.get();
    const shown = clamp(
      y.get(),
      drawn.firstRow * rowHeight,
      drawn.endRow * rowHeight - bodyHeight,
    );
    return drawn.origin * rowHeight - shown;
  });

  return { committed, shift };
}

function useViewport(
  grid: Geometry,
  { x, y, geometry, start }: Scroll,
): Viewport {
  const [viewport, setViewport] = useState(() => viewportAt(grid, start));

  // As a transition, the work of a new column is spread over several frames.
  const report = useCallback(
    (next: Viewport) => startTransition(() => setViewport(next)),
    [],
  );

  useAnimatedReaction(
    () => viewportAt(geometry.get(), { x: x.get(), y: y.get() }),
    (now, before) => {
      if (
        now.topRow !== before?.topRow ||
        now.firstPlace !== before.firstPlace ||
        now.endPlace !== before.endPlace
      ) {
        scheduleOnRN(report, now);
      }
    },
  );

  return viewport;
}
