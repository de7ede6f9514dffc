import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Chip,
  EmptyState,
  ErrorState,
  Screen,
  SectionTitle,
  Skeleton,
  Stack,
} from '../../components';
import { useServices } from '../../context/ServicesContext';
import {
  loadOverview,
  type Overview,
} from '../../core/logs/overview/loadOverview';
import { describeFilter } from '../../core/sheets/filters/describeFilter';
import { useQuery } from '../../hooks/useQuery';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { Filter } from '../../ports/records/view';
import { radii, spacing } from '../../theme';
import { useSteadySnapshot } from '../pivot/hooks/useSteadySnapshot';
import { Figures } from './overview/Figures';
import { RankingCard } from './overview/RankingCard';
import { TrafficCard } from './overview/TrafficCard';
import { usePivotActions } from './usePivotActions';

const SKELETON_HEIGHTS = [160, 320, 240];

export function LogOverviewScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const { sheetId, filters } = useRouteParams<'LogOverview'>();

  const taking = useSteadySnapshot(sheetId);
  const snapshot = taking.data;
  const loading = useQuery(
    useCallback(
      async (signal: AbortSignal) =>
        snapshot && loadOverview(services, snapshot, filters, signal),
      [services, snapshot, filters],
    ),
  );
  const failed = [taking, loading].find(({ error }) => error);

  return (
    <Screen
      title={t('logs.overview.title')}
      subtitle={snapshot?.sheet.name}
      width="list"
    >
      {snapshot?.sheet.status === 'importing' && (
        <Banner message={t('logs.overview.partial')} />
      )}
      {snapshot && filters.length > 0 && (
        <Banner
          icon="filter-outline"
          message={filters
            .map(filter => describeFilter(filter, snapshot.columns))
            .join(' · ')}
        />
      )}

      {failed && (
        <ErrorState
          title={t('logs.overview.failed')}
          error={failed.error}
          onRetry={failed.retry}
        />
      )}
      {!failed &&
        (loading.data ? <Sections overview={loading.data} /> : <Loading />)}
    </Screen>
  );
}

function Sections({ overview }: { overview: Overview }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sheetId, filters } = useRouteParams<'LogOverview'>();

  const { columns, roles, rowCount, traffic, rankings } = overview;
  const pivots = usePivotActions(sheetId, columns, filters);
  const showRows = (...more: Filter[]) =>
    navigation.push('Sheet', { sheetId, filters: [...filters, ...more] });

  if (rowCount === 0) {
    return (
      <EmptyState
        icon="chart-box-outline"
        title={t('logs.overview.empty.title')}
        message={t(
          filters.length > 0
            ? 'logs.overview.empty.filtered'
            : 'logs.overview.empty.message',
        )}
      />
    );
  }

  return (
    <>
      <Figures overview={overview} showRows={showRows} />
      {roles.time && traffic.starts.length > 0 && (
        <TrafficCard
          overview={overview}
          time={roles.time}
          showRows={showRows}
        />
      )}

      <Stack>
        <SectionTitle>{t('logs.pivots.title')}</SectionTitle>
        <Stack row wrap style={styles.pivots}>
          {pivots.map(pivot => (
            <Chip key={pivot.label} {...pivot} />
          ))}
        </Stack>
      </Stack>

      {rankings.map(ranking => (
        <RankingCard key={ranking.role} ranking={ranking} showRows={showRows} />
      ))}
    </>
  );
}

function Loading() {
  const { t } = useTranslation();

  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      gap="md"
    >
      {SKELETON_HEIGHTS.map(height => (
        <Skeleton key={height} height={height} radius={radii.group} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ pivots: { columnGap: spacing.sm } });
