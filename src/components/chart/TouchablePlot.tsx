import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import type { ChartData } from '../../core/charts/ChartData';
import { layOutPlot } from './layOutPlot';
import { PlotDrawing, PointMarker } from './PlotDrawing';
import { AXIS_FONT_SIZE, type ChartType, type Size } from './plotTypes';
import { readValue, Tooltip } from './Tooltip';

interface TouchablePlotProps {
  data: ChartData;
  type: ChartType;
  size: Size;
  shown: readonly number[];
  colors: readonly string[];
  onPressPoint?(point: number): void;
}

const MAX_FONT_SCALE = 1.5;

const STEPS: Record<string, number | undefined> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowLeft: -1,
};

const ACTIONS = ['increment', 'decrement', 'activate'].map(name => ({ name }));

/** A touch, the arrow keys or a screen reader's swipe picks a point to read. */
export function TouchablePlot({
  data,
  type,
  size,
  shown,
  colors,
  onPressPoint,
}: TouchablePlotProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [picked, pick] = useState<number | null>(null);
  const pickedBeforeTouch = useRef(picked);

  const fontSize = AXIS_FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE);
  const plot = useMemo(
    () => layOutPlot({ ...size, data, type, shown, fontSize }),
    [size, data, type, shown, fontSize],
  );

  const last = data.labels.length - 1;
  const point = picked !== null && picked <= last ? picked : null;
  const pointAt = ({ nativeEvent }: GestureResponderEvent) =>
    plot.nearestPoint(nativeEvent.locationX);

  function touch(event: GestureResponderEvent) {
    pickedBeforeTouch.current = point;
    pick(pointAt(event));
  }

  function lift(event: GestureResponderEvent) {
    const at = pointAt(event);

    pick(onPressPoint || at === pickedBeforeTouch.current ? null : at);
    onPressPoint?.(at);
  }

  function command(name: string) {
    const step = STEPS[name];

    if (step) {
      pick(point === null ? 0 : Math.max(0, Math.min(last, point + step)));
    } else if (name === 'activate' || name === 'Enter') {
      onPressPoint?.(point ?? 0);
    }
  }

  const spoken = shown.map(
    series =>
      `${data.series[series].name}: ${readValue(data, series, point ?? 0) ?? t('chart.noValue')}`,
  );
  const keys = {
    onKeyDown: (event: NativeSyntheticEvent<{ key: string }>) =>
      command(event.nativeEvent.key),
  };

  return (
    <>
      <PlotDrawing {...{ plot, type, colors }} />
      {point !== null && <PointMarker {...{ plot, type, colors, point }} />}

      <View
        accessible
        focusable
        accessibilityRole="adjustable"
        aria-label={t('chart.plot', {
          type: t(`chart.types.${type}`),
          axis: data.xName,
        })}
        aria-valuemin={0}
        aria-valuemax={last}
        aria-valuenow={point ?? 0}
        aria-valuetext={[data.labels[point ?? 0], ...spoken].join(', ')}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={event => command(event.nativeEvent.actionName)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={event => pick(pointAt(event))}
        onResponderRelease={lift}
        onResponderTerminate={() => pick(pickedBeforeTouch.current)}
        style={StyleSheet.absoluteFill}
        {...keys}
      />

      {point !== null && <Tooltip {...{ data, plot, point, shown, colors }} />}
    </>
  );
}
