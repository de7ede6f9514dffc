import { useTranslation } from 'react-i18next';
import { Button, EmptyState, List, Screen } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useAppSelector } from '../../redux/store';
import { isActive, listActivity } from './activity';
import { ActivityCard } from './ActivityCards';
import { useImports } from './useImports';

export function ImportsScreen() {
  const { t } = useTranslation();
  const { imports } = useServices();
  const { pickFiles } = useImports(null);
  const jobs = useAppSelector(state => state.imports.jobs);
  const downloads = useAppSelector(state => state.downloads);

  const activities = listActivity(jobs, downloads);
  const finished = jobs.filter(job => !isActive(job));

  return (
    <Screen
      title={t('library.activity.title')}
      scroll={activities.length === 0}
      actions={
        finished.length > 0 && (
          <Button
            compact
            variant="text"
            label={t('library.activity.clear')}
            onPress={() => finished.forEach(job => imports.dismiss(job.id))}
          />
        )
      }
    >
      {activities.length === 0 ? (
        <EmptyState
          icon="tray-arrow-down"
          title={t('library.activity.emptyTitle')}
          message={t('library.activity.emptyMessage')}
          action={{ label: t('library.add.file'), onPress: pickFiles }}
        />
      ) : (
        <List
          data={activities}
          keyExtractor={activity => activity.id}
          renderItem={({ item }) => <ActivityCard activity={item} />}
        />
      )}
    </Screen>
  );
}
