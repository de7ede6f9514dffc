import { UTCDate } from '@date-fns/utc';
import { millisecondsInSecond } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, RowGroup } from '../../../components';
import { Chart } from '../../../components/chart/Chart';
import type { ChartData } from '../../../core/charts/ChartData';
import {
  periodFilter,
  periodName,
  startLabel,
} from '../../../core/logs/overview/periods';
import {
  findWorstPeriod,
  type ClassName,
} from '../../../core/logs/overview/traffic';
import type { Column } from '../../../ports/records/sheet';
import { spacing, useTheme } from '../../../theme';
import type { OverviewProps } from './OverviewProps';

/** Places among the theme's chart colours: red, pink, amber, violet, blue, green, slate. */
export const CLASS_SERIES: Record<ClassName, number> = {
  failed: 6,
  error: 4,
  refused: 2,
  warning: 3,
  redirect: 0,
  success: 1,
  other: 9,
};

export function TrafficCard({
  overview,
  time,
  showRows,
}: OverviewProps & { time: Column }) {
  const { t } = useTranslation();
  const { chart } = useTheme();
  const { traffic, roles, surge } = overview;
  const { period, starts, classes } = traffic;

  const isUnclassed = classes.every(({ name }) => name === 'other');
  const data = useMemo(
    (): ChartData => ({
      xName: t(time.isUtc ? 'logs.overview.utc' : 'logs.overview.asLogged'),
      labels: starts.map(start => startLabel(period, start)),
      times: starts,
      stacked: true,
      series: classes.map(({ name, counts }) => ({
        name: t(`logs.classes.${isUnclassed ? 'all' : name}`),
        values: counts,
        additive: true,
      })),
    }),
    [t, time, period, starts, classes, isUnclassed],
  );

  const colors = classes.map(({ name }) => chart.series[CLASS_SERIES[name]]);
  const during = (start: number) => periodFilter(time, period, start);
  const worst = findWorstPeriod(traffic);

  return (
    <RowGroup
      title={t(
        roles.status ? 'logs.overview.traffic' : 'logs.overview.activity',
      )}
      footnote={t('logs.overview.period', { period: periodName(period) })}
    >
      <View style={styles.chart}>
        <Chart
          type="bar"
          data={data}
          colors={isUnclassed ? undefined : colors}
          onPressPoint={point => showRows(during(starts[point]))}
        />
      </View>

      {surge && (
        <Row
          icon="clock-alert-outline"
          tone="danger"
          label={t('logs.overview.surge', {
            time: format(new UTCDate(surge.start), 'MMM d, HH:mm'),
          })}
          description={t('logs.overview.surgeHint', {
            count: surge.errorCount,
            duration: formatDistanceStrict(
              surge.start,
              surge.end + millisecondsInSecond,
            ),
          })}
          onPress={() => showRows(...surge.filters)}
        />
      )}
      {!surge && worst && (
        <Row
          icon="chart-bell-curve"
          tone="danger"
          label={t('logs.overview.worst')}
          description={t('logs.overview.worstHint', {
            time: startLabel(period, worst.start),
            count: worst.count,
            period: periodName(period),
          })}
          onPress={() => showRows(worst.filter, during(worst.start))}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  chart: {
    height: 280,
    paddingTop: spacing.gap,
    paddingHorizontal: spacing.sm,
  },
});
