import fc from 'fast-check';
import { layersOf } from '../../../src/components/chart/layers';
import { layOutPlot } from '../../../src/components/chart/layOutPlot';
import {
  CHART_TYPES,
  labelWidth,
} from '../../../src/components/chart/plotTypes';

const HOUR = 3_600_000;
const START = Date.UTC(2025, 2, 1);
const FONT_SIZE = 11;

const chartOf = (columns, { times = null, additive = true, ...rest } = {}) => ({
  xName: 'x',
  labels: columns[0].map((_, at) => `p${at}`),
  times,
  series: columns.map(values => ({ name: 'series', values, additive })),
  stacked: false,
  ...rest,
});

const plotOf = (data, type, width = 340) =>
  layOutPlot({
    data,
    type,
    shown: [...data.series.keys()],
    width,
    height: 400,
    fontSize: FONT_SIZE,
  });

const labelsOf = ticks => ticks.map(({ label }) => label);

test('whatever the data, marks stay in the frame and labels never collide', () => {
  const anyValue = fc.option(
    fc.oneof(
      fc.integer(),
      fc.nat(3),
      fc.nat(999).map(n => n / 1e5),
    ),
  );
  const anyPoint = fc.tuple(fc.string({ maxLength: 30 }), anyValue, anyValue);
  const anyStep = fc.constantFrom(
    null,
    null,
    1000,
    HOUR,
    24 * HOUR,
    9000 * HOUR,
  );

  const property = fc.property(
    fc.array(anyPoint, { minLength: 1, maxLength: 80, size: 'max' }),
    anyStep,
    fc.constantFrom(...CHART_TYPES),
    fc.integer({ min: 280, max: 1280 }),
    fc.boolean(),
    (points, step, type, width, stacked) => {
      const [labels, ...columns] = [0, 1, 2].map(at =>
        points.map(point => point[at]),
      );
      const times = step && points.map((_, at) => START + at * step);

      const plot = plotOf(
        chartOf(columns, { labels, times, stacked, additive: stacked }),
        type,
        width,
      );
      const { ticks, isSlanted } = plot.xTicks;

      for (const { y } of points.flatMap((_, at) => plot.spotsAt(at))) {
        expect(y).toBeGreaterThan(plot.frame.top - 0.01);
        expect(y).toBeLessThan(plot.frame.bottom + 0.01);
      }

      ticks.slice(1).forEach(({ at, label }, before) => {
        const needed = isSlanted
          ? FONT_SIZE * Math.SQRT2
          : labelWidth(label + ticks[before].label, FONT_SIZE) / 2;
        expect(at - ticks[before].at).toBeGreaterThan(needed);
      });

      expect(ticks.length).toBeGreaterThan(0);
      expect(new Set(labelsOf(plot.yTicks)).size).toBe(
        Math.max(2, plot.yTicks.length),
      );
      expect(JSON.stringify(plot.marks)).not.toContain('NaN');
    },
  );

  fc.assert(property, { seed: 9, numRuns: 300 });
});

test.each([
  [
    [1, 2],
    ['0', '1', '2'],
  ],
  [[0], ['0', '1']],
  [
    [-1_200_000, 900_000],
    ['−1.5M', '−1M', '−0.5M', '0', '0.5M', '1M'],
  ],
  [
    [-0.5, -0.2],
    ['−0.5', '−0.4', '−0.3', '−0.2', '−0.1', '0'],
  ],
])('bars of %j get round ticks that include zero', (values, expected) => {
  expect(labelsOf(plotOf(chartOf([values]), 'bar').yTicks)).toEqual(expected);
});

test('time ticks are never finer than the data', () => {
  const times = [0, 1, 2].map(day => START + day * 24 * HOUR);
  const plot = plotOf(chartOf([[1, 2, 3]], { times }), 'line', 1200);

  expect(labelsOf(plot.xTicks.ticks)).toEqual(['Mar 1', 'Mar 2', 'Mar 3']);
});

test('missing periods are zero for a count and a gap for an average', () => {
  const times = [0, 1, 5, 6].map(hour => START + hour * HOUR);
  const tops = additive =>
    layersOf(
      chartOf([[1, 2, 3, 4]], { times, additive }),
      [0],
      false,
    ).layers[0].bands.map(band => band?.to);

  expect(tops(true)).toEqual([1, 2, 0, 0, 3, 4]);
  expect(tops(false)).toEqual([1, 2, undefined, undefined, 3, 4]);
});

test('negative parts pile up below zero', () => {
  const { layers } = layersOf(chartOf([[5], [-2], [3]]), [0, 1, 2], true);

  expect(layers.flatMap(({ bands }) => bands)).toEqual([
    { from: 0, to: 5 },
    { from: 0, to: -2 },
    { from: 5, to: 8 },
  ]);
});

test('a single point is a dot in the middle', () => {
  const plot = plotOf(chartOf([[7]], { times: [START] }), 'area');

  expect(plot.xOf(0)).toBeCloseTo((plot.frame.left + plot.frame.right) / 2);
  expect(plot.marks[0].dots).not.toBe('');
});
