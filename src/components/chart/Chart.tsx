import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChartData } from '../../core/charts/ChartData';
import { useTheme } from '../../theme';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { axisTitle } from './axisTitle';
import { Legend } from './Legend';
import type { ChartType } from './plotTypes';
import { TouchablePlot } from './TouchablePlot';
import { useSize } from './useSize';

interface ChartProps {
  /** Has at least one point. */
  data: ChartData;
  type: ChartType;
  /** One for each series, in place of the theme's. */
  colors?: readonly string[];
  /** Called with the point where a finger lifts, which then keeps no tooltip. */
  onPressPoint?(point: number): void;
}

/** A plot with its legend. It fills its parent. */
export function Chart({ data, colors: given, ...props }: ChartProps) {
  const { t } = useTranslation();
  const { chart } = useTheme();
  const [size, measure] = useSize();
  const [hidden, setHidden] = useState<number[]>([]);

  const palette = given ?? chart.series;
  const colors = useMemo(
    () => data.series.map((_, at) => palette[at % palette.length]),
    [data, palette],
  );
  const shown = useMemo(
    () => [...data.series.keys()].filter(at => !hidden.includes(at)),
    [data, hidden],
  );

  const toggle = (series: number) =>
    setHidden(
      hidden.includes(series)
        ? hidden.filter(other => other !== series)
        : [...hidden, series],
    );

  return (
    <Stack grow gap="xs">
      <View style={styles.plot} onLayout={measure}>
        {shown.length === 0 ? (
          <Text tone="secondary" align="center">
            {t('chart.allHidden')}
          </Text>
        ) : (
          size && (
            <TouchablePlot {...{ data, size, shown, colors }} {...props} />
          )
        )}
      </View>

      <Text variant="caption" tone="secondary" align="center" numberOfLines={1}>
        {axisTitle(data)}
      </Text>
      <Legend
        series={data.series}
        colors={colors}
        shown={shown}
        onToggle={toggle}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1, justifyContent: 'center', minHeight: 120 },
});
