import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChartData } from '../../core/charts/ChartData';
import { formatCount } from '../../core/common/format';
import { percentText, readableNumber } from '../../core/sheets/figures';
import { makeStyles } from '../../theme';
import { Stack } from '../Stack';
import { Text } from '../Text';
import type { Plot } from './layOutPlot';

interface TooltipProps {
  data: ChartData;
  plot: Plot;
  point: number;
  shown: readonly number[];
  colors: readonly string[];
}

const MAX_LINES = 10;
const GAP_TO_POINT = 14;

export function Tooltip({ data, plot, point, shown, colors }: TooltipProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  const valueOf = (series: number) => data.series[series].values[point];
  const sizeOf = (series: number) => Math.abs(valueOf(series) ?? 0);

  const room = Math.floor(plot.frame.bottom / (plot.fontSize * 2)) - 3;
  const lines = Math.max(1, Math.min(MAX_LINES, room));
  const listed =
    shown.length > lines
      ? shown
          .filter(sizeOf)
          .sort((a, b) => sizeOf(b) - sizeOf(a))
          .slice(0, lines)
      : shown;

  // The card sits beside the point, on the roomier side, and slides over it to fit.
  const x = plot.xOf(point);
  const isOnLeft = x > plot.width / 2;
  const flexBasis = (isOnLeft ? plot.width - x : x) + GAP_TO_POINT;

  return (
    <View style={[styles.track, isOnLeft && styles.reversed]}>
      <View style={[styles.spacer, { flexBasis }]} />
      <View role="tooltip" style={styles.card}>
        <Text variant="captionStrong" numberOfLines={2}>
          {data.labels[point]}
        </Text>

        {listed.map(series => (
          <Stack key={series} row gap="sm">
            <View style={[styles.dot, { backgroundColor: colors[series] }]} />
            <Text
              variant="caption"
              tone="secondary"
              numberOfLines={1}
              style={styles.name}
            >
              {data.series[series].name}
            </Text>
            <Text variant="mono">
              {readValue(data, series, point) ?? t('chart.noValue')}
            </Text>
          </Stack>
        ))}

        {listed.length < shown.length && (
          <Text variant="caption" tone="secondary">
            {t('chart.moreSeries', {
              amount: formatCount(shown.length - listed.length),
            })}
          </Text>
        )}
      </View>
    </View>
  );
}

export function readValue(
  data: ChartData,
  series: number,
  point: number,
): string | null {
  const { values, additive, isPercent } = data.series[series];
  const value = values[point] ?? (additive ? 0 : null);
  const write = isPercent ? percentText : readableNumber;

  return value === null ? null : write(value);
}

const useStyles = makeStyles(({ colors, radii, shadows, spacing }) => ({
  track: {
    position: 'absolute',
    top: spacing.xs,
    left: 0,
    right: 0,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  reversed: { flexDirection: 'row-reverse' },
  spacer: { flexShrink: 1 },
  card: {
    gap: 2,
    maxWidth: 260,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  name: { flexGrow: 1, flexShrink: 1 },
}));
