import { useTranslation } from 'react-i18next';
import { Button, DownloadCard, SectionTitle, Stack } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import type { Activity } from './activity';
import { ImportCard } from './ImportCard';

const MOST_SHOWN = 3;

export function ActivityCard({ activity }: { activity: Activity }) {
  return 'job' in activity ? (
    <ImportCard job={activity.job} />
  ) : (
    <DownloadCard download={activity.download} />
  );
}

/** The first few imports and downloads, and the way to the rest. */
export function ActivityCards({ activities }: { activities: Activity[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  if (activities.length === 0) {
    return null;
  }

  return (
    <Stack gap="sm">
      <SectionTitle>{t('library.activity.title')}</SectionTitle>
      {activities.slice(0, MOST_SHOWN).map(activity => (
        <ActivityCard key={activity.id} activity={activity} />
      ))}
      {activities.length > MOST_SHOWN && (
        <Button
          compact
          variant="soft"
          label={t('library.activity.seeAll')}
          onPress={() => navigation.navigate('Imports')}
        />
      )}
    </Stack>
  );
}
