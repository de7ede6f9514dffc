import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, IconButton, Screen } from '../../components';
import { useRouteParams } from '../../navigation/hooks';
import { PivotEditor } from './components/PivotEditor';
import { RecentPivots } from './components/RecentPivots';
import { usePivotLayout } from './hooks/usePivotLayout';
import { useSteadySnapshot } from './hooks/useSteadySnapshot';

export function PivotScreen() {
  const { t } = useTranslation();
  const { sheetId, filters, layout } = useRouteParams<'Pivot'>();

  const [showsBuilder, setShowsBuilder] = useState(true);
  const [showsRecent, setShowsRecent] = useState(false);

  const snapshot = useSteadySnapshot(sheetId);
  const pivot = usePivotLayout(sheetId, layout);
  const { current, open } = pivot;

  const failed = [snapshot, pivot].find(({ error }) => error);
  if (failed) {
    return (
      <Screen title={t('pivot.title')}>
        <ErrorState error={failed.error} onRetry={failed.retry} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('pivot.title')}
      subtitle={snapshot.data?.sheet.name}
      width="full"
      scroll={false}
      actions={
        <>
          <IconButton
            icon="history"
            label={t('pivot.recent')}
            onPress={() => setShowsRecent(true)}
          />
          <IconButton
            icon={showsBuilder ? 'arrow-expand' : 'tune-variant'}
            label={t(showsBuilder ? 'pivot.hideFields' : 'pivot.showFields')}
            onPress={() => setShowsBuilder(!showsBuilder)}
          />
        </>
      }
    >
      {snapshot.data && current && (
        <PivotEditor
          snapshot={snapshot.data}
          layout={current.layout}
          initialFilters={filters}
          showsBuilder={showsBuilder}
          onChange={changed => open({ id: current.id, layout: changed })}
        />
      )}

      {showsRecent && current && (
        <RecentPivots
          sheetId={sheetId}
          currentId={current.id}
          onOpen={open}
          onClose={() => setShowsRecent(false)}
        />
      )}
    </Screen>
  );
}
