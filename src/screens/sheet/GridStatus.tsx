import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../components';
import { useGridMetrics } from '../../components/grid/Grid';
import { useWatched } from '../../hooks/useWatched';
import { makeStyles } from '../../theme';
import { WorkPill } from './bars/WorkPill';
import { useOpenSheet } from './SheetContext';

/** Lies over the grid while it waits for rows, or has none. */
export function GridStatus({ hasFailed }: { hasFailed: boolean }) {
  const { t } = useTranslation();
  const { table, feed, view, setView, rowCount } = useOpenSheet();
  const awaitedPage = useWatched(feed.pages.awaited);

  if (view !== table.view && !hasFailed) {
    const work = view.filters === table.view.filters ? 'sorting' : 'filtering';
    return (
      <WorkPill
        label={t(`sheet.work.${work}`)}
        onCancel={() => setView(table.view)}
      />
    );
  }

  // Past its first rows, a sorted view waits for the order of them all.
  if (awaitedPage !== undefined && view.sort.length > 0) {
    return (
      <WorkPill
        key={awaitedPage}
        label={t('sheet.work.sorting')}
        onCancel={() => setView({ ...view, sort: [] })}
      />
    );
  }
  return rowCount === 0 && <NoRows />;
}

function NoRows() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { view, setView, isPartial } = useOpenSheet();
  const top = useGridMetrics().headerHeight;

  return (
    <ScrollView
      style={[styles.cover, { top }]}
      contentContainerStyle={styles.content}
    >
      {view.filters.length > 0 ? (
        <EmptyState
          icon="filter-off-outline"
          title={t('sheet.states.noMatch')}
          message={t(isPartial ? 'sheet.partial' : 'sheet.states.noMatchHint')}
          action={{
            label: t('sheet.states.clearFilters'),
            onPress: () => setView({ ...view, filters: [] }),
          }}
        />
      ) : (
        <EmptyState
          icon="table-large"
          tone="neutral"
          title={t('sheet.states.noRows')}
          message={t('sheet.states.noRowsHint')}
        />
      )}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  cover: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  content: { flexGrow: 1, padding: spacing.md },
}));
