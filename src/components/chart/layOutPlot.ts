import { scaleLinear } from 'd3-scale';
import type { ChartData } from '../../core/charts/ChartData';
import { layersOf } from './layers';
import { barMarks, lineMarks, type Mark } from './marks';
import { labelWidth, type ChartType, type Size, type Tick } from './plotTypes';
import { valueAxis } from './valueAxis';
import { categoryTicks, timeTicks, type XTicks } from './xTicks';

export interface PlotRequest extends Size {
  data: ChartData;
  type: ChartType;
  /** The series that the legend has not hidden. */
  shown: readonly number[];
  fontSize: number;
}

/** Where everything in a chart goes, in points. */
export interface Plot extends Size {
  frame: { left: number; right: number; top: number; bottom: number };
  fontSize: number;
  xTicks: XTicks;
  yTicks: Tick[];
  /** Where zero is, or the bottom when zero is off the axis. */
  baseline: number;
  marks: Mark[];
  isStacked: boolean;
  /** The width that belongs to one point. */
  stepWidth: number;
  xOf(point: number): number;
  /** Where each shown series is at a point. */
  spotsAt(point: number): { series: number; y: number }[];
  nearestPoint(x: number): number;
}

export const LABEL_MARGIN = 8;

const EDGE = 10;

export function layOutPlot(request: PlotRequest): Plot {
  const { data, type, shown, width, height, fontSize } = request;

  const isStacked = data.stacked && canStack(request);
  const layers = layersOf(data, shown, isStacked);
  const isPercent = shown.every(series => data.series[series].isPercent);
  const values = valueAxis(layers.layers, type, height, isPercent);

  const widths = values.ticks.map(({ label }) => labelWidth(label, fontSize));
  const left = Math.max(0, ...widths) + LABEL_MARGIN + 2;

  const places = data.times ?? [...data.labels.keys()];
  const isInset = type === 'bar' || !data.times || places.length === 1;
  const inset = isInset ? layers.step / 2 : 0;

  // A line's last point is at the very edge, and its label needs room there.
  const right = width - (isInset ? EDGE : fontSize * 2);
  const x = scaleLinear()
    .domain([places[0] - inset, places[places.length - 1] + inset])
    .range([left, right]);

  const room = { width, fontSize, maxHeight: Math.min(height / 4, 96) };
  const xTicks = data.times
    ? timeTicks(x, data.times, layers.step, room)
    : categoryTicks(x, data.labels, room);

  const bottom = height - xTicks.height - LABEL_MARGIN - 4;
  const y = values.scale.range([bottom, EDGE]);

  return {
    width,
    height,
    fontSize,
    frame: { left, right, top: EDGE, bottom },
    xTicks,
    yTicks: values.ticks.map(({ value, label }) => ({ at: y(value), label })),
    baseline: y(0) < EDGE ? bottom : Math.min(y(0), bottom),
    marks:
      type === 'bar'
        ? barMarks(layers, { x, y }, isStacked)
        : lineMarks(layers, { x, y }, type === 'area'),
    isStacked: isStacked && shown.length > 1,
    stepWidth: x(layers.step) - x(0),
    xOf: point => x(places[point]),

    spotsAt(point) {
      const at = layers.places.indexOf(places[point]);
      return layers.layers.flatMap(({ series, bands: { [at]: band } }) =>
        band ? { series, y: y(band.to) } : [],
      );
    },

    nearestPoint(at) {
      const distances = places.map(place => Math.abs(x(place) - at));
      return distances.indexOf(Math.min(...distances));
    },
  };
}

/** Bars pile up both ways from zero, but piled areas would cross each other. */
function canStack({ type, data, shown }: PlotRequest): boolean {
  const hasNegatives = (series: number) =>
    data.series[series].values.some(value => (value ?? 0) < 0);

  return type === 'bar' || (type === 'area' && !shown.some(hasNegatives));
}
