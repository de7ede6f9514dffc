import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';
import { fonts, useTheme } from '../../theme';
import { LABEL_MARGIN, type Plot } from './layOutPlot';
import type { ChartType } from './plotTypes';

interface DrawingProps {
  plot: Plot;
  type: ChartType;
  /** One for each of the chart's series. */
  colors: readonly string[];
}

const DENSE_STEP = 2;

/** The axes and the series. It is not drawn again while a finger moves over it. */
export const PlotDrawing = memo(function Drawing({
  plot,
  type,
  colors,
}: DrawingProps) {
  const areaOpacity = plot.isStacked ? 0.6 : 0.18;

  return (
    <Svg width={plot.width} height={plot.height} style={styles.layer}>
      <ValueAxis plot={plot} />

      {plot.marks.map(({ series, fill, stroke, dots }) => (
        <G key={series} testID="chart-series">
          {!!fill && (
            <Path
              d={fill}
              fill={colors[series]}
              fillOpacity={type === 'bar' ? 1 : areaOpacity}
            />
          )}
          {!!stroke && (
            <Path
              d={stroke}
              fill="none"
              stroke={colors[series]}
              strokeWidth={plot.stepWidth < DENSE_STEP ? 1 : 2}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
          )}
          {!!dots && <Path d={dots} fill={colors[series]} />}
        </G>
      ))}

      <XAxis plot={plot} />
    </Svg>
  );
});

/** Marks the point that the tooltip reads. */
export function PointMarker({
  plot,
  type,
  colors,
  point,
}: DrawingProps & { point: number }) {
  const theme = useTheme();
  const { top, bottom } = plot.frame;

  const x = plot.xOf(point);
  const isWide = type === 'bar' && plot.stepWidth > 2 * DENSE_STEP;
  const width = isWide ? plot.stepWidth : 1;

  return (
    <Svg width={plot.width} height={plot.height} style={styles.layer}>
      <Rect
        x={x - width / 2}
        y={top}
        width={width}
        height={bottom - top}
        fill={theme.colors.text}
        fillOpacity={isWide ? 0.08 : 0.5}
      />
      {type !== 'bar' &&
        plot
          .spotsAt(point)
          .map(({ series, y }) => (
            <Circle
              key={series}
              cx={x}
              cy={y}
              r={5}
              fill={colors[series]}
              stroke={theme.colors.surface}
              strokeWidth={2}
            />
          ))}
    </Svg>
  );
}

function ValueAxis({ plot }: { plot: Plot }) {
  const { chart } = useTheme();
  const font = useAxisFont(plot);
  const { left, right } = plot.frame;

  return (
    <G testID="chart-y-axis">
      {plot.yTicks.map(({ at, label }) => (
        <G key={at}>
          <Line x1={left} x2={right} y1={at} y2={at} stroke={chart.gridline} />
          <Text
            {...font}
            x={left - LABEL_MARGIN}
            y={at + plot.fontSize / 3}
            textAnchor="end"
          >
            {label}
          </Text>
        </G>
      ))}
    </G>
  );
}

function XAxis({ plot }: { plot: Plot }) {
  const { chart } = useTheme();
  const font = useAxisFont(plot);

  const { baseline, fontSize, frame, xTicks } = plot;
  const { left, right, bottom } = frame;
  const y = bottom + LABEL_MARGIN + fontSize * (xTicks.isSlanted ? 0.5 : 1);

  return (
    <G testID="chart-x-axis">
      <Line
        x1={left}
        x2={right}
        y1={baseline}
        y2={baseline}
        stroke={chart.axis}
      />

      {xTicks.ticks.map(({ at, label }) => (
        <G key={at}>
          <Line
            x1={at}
            x2={at}
            y1={bottom}
            y2={bottom + 4}
            stroke={chart.axis}
          />
          <Text
            {...font}
            textAnchor={xTicks.isSlanted ? 'end' : 'middle'}
            transform={
              xTicks.isSlanted
                ? `translate(${at + fontSize / 4}, ${y}) rotate(-45)`
                : `translate(${at}, ${y})`
            }
          >
            {label}
          </Text>
        </G>
      ))}
    </G>
  );
}

function useAxisFont({ fontSize }: Plot) {
  return {
    fontSize,
    fontFamily: fonts.mono,
    fill: useTheme().colors.textSecondary,
  };
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});
