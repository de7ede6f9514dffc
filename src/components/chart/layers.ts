import { millisecondsInDay } from 'date-fns/constants';
import type { ChartData } from '../../core/charts/ChartData';

/** One series at one place on the X axis. Null is a gap. */
export type Band = { from: number; to: number } | null;

export interface Layer {
  /** Its place among all of the chart's series, hidden ones included. */
  series: number;
  bands: Band[];
}

export interface Layers {
  /** Each band's time, or its number on a category axis. */
  places: number[];
  layers: Layer[];
  /** The least distance between two points. */
  step: number;
}

// Months differ in length by up to a ninth.
const STEP_TOLERANCE = 1.15;

/** What each shown series covers, piled up if `stacked`. */
export function layersOf(
  data: ChartData,
  shown: readonly number[],
  stacked: boolean,
): Layers {
  const { stops, step } = stopsOf(data);
  const piles = stops.map(() => ({ up: 0, down: 0 }));

  const layers = shown.map(series => {
    const { values, additive } = data.series[series];

    const bands = stops.map(({ point }, at): Band => {
      const value = point === null ? null : values[point];
      if (value === null && !additive) {
        return null;
      }

      const size = value ?? 0;
      const side = size < 0 ? 'down' : 'up';
      const from = stacked ? piles[at][side] : 0;

      piles[at][side] += size;
      return { from, to: from + size };
    });

    return { series, bands };
  });

  return { places: stops.map(({ place }) => place), layers, step };
}

/** The points, and an empty stop at each end of every run of missing periods. */
function stopsOf({ labels, times }: ChartData) {
  const places = times ?? [...labels.keys()];
  const gaps = places.slice(1).map((place, at) => place - places[at]);

  const step =
    gaps.length > 0 ? Math.min(...gaps) : times ? millisecondsInDay : 1;
  const isOneStep = (gap: number) => gap <= step * STEP_TOLERANCE;
  const isPeriodic = gaps.filter(isOneStep).length * 2 >= gaps.length;

  const stops = places.flatMap((place, point) => {
    const gap = gaps[point] ?? 0;
    const inset = Math.min(step, gap / 2);
    const missing =
      isPeriodic && gap > step * 1.5
        ? [place + inset, place + gap - inset]
        : [];

    return [
      { place, point },
      ...[...new Set(missing)].map(empty => ({ place: empty, point: null })),
    ];
  });

  return { stops, step };
}
