import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Banner,
  Card,
  EmptyState,
  ErrorState,
  Screen,
  SegmentedControl,
  Spinner,
  Stack,
  Text,
} from '../../components';
import { Chart } from '../../components/chart/Chart';
import { CHART_TYPES, type ChartType } from '../../components/chart/plotTypes';
import { useServices } from '../../context/ServicesContext';
import { loadChart } from '../../core/charts/loadChart';
import { useQuery } from '../../hooks/useQuery';
import { useRouteParams } from '../../navigation/hooks';
import { radii, spacing } from '../../theme';

const ICONS = {
  bar: 'chart-bar',
  line: 'chart-line-variant',
  area: 'chart-areaspline-variant',
} as const;

// From here the header has room for the chart types, which leaves the plot more height.
const WIDE = 640;

export function ChartScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const { title, source } = useRouteParams<'Chart'>();
  const isWide = useWindowDimensions().width >= WIDE;
  const [type, setType] = useState<ChartType>('bar');

  const {
    data: chart,
    error,
    retry,
  } = useQuery(
    useCallback(
      (signal: AbortSignal) => loadChart(services, source, signal),
      [services, source],
    ),
  );

  if (error || chart?.data.labels.length === 0) {
    return (
      <Screen title={title}>
        {error ? (
          <ErrorState title={t('chart.failed')} error={error} onRetry={retry} />
        ) : (
          <EmptyState
            icon="chart-bar"
            title={t('chart.empty.title')}
            message={t('chart.empty.message')}
          />
        )}
      </Screen>
    );
  }

  const types = (
    <View style={isWide && styles.typesInHeader}>
      <SegmentedControl<ChartType>
        label={t('chart.type')}
        options={CHART_TYPES.map(value => ({
          value,
          label: t(`chart.types.${value}`),
          icon: ICONS[value],
        }))}
        value={type}
        onChange={setType}
      />
    </View>
  );

  return (
    <Screen
      title={title}
      subtitle={t('chart.hint')}
      width="full"
      actions={isWide && types}
    >
      {!isWide && types}

      <Card flush style={styles.card}>
        {chart ? (
          <Chart data={chart.data} type={type} />
        ) : (
          <Stack grow center gap="sm">
            <Spinner />
            <Text tone="secondary">{t('chart.drawing')}</Text>
          </Stack>
        )}
      </Card>

      {!!chart?.notes.length && <Banner message={chart.notes.join(' ')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  typesInHeader: { width: 280, marginRight: spacing.sm },
  card: {
    flexGrow: 1,
    minHeight: 240,
    paddingTop: spacing.gap,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.group,
  },
});
