import { useState } from 'react';
import { Stack } from '../../components';
import { useAppSelector } from '../../redux/store';
import { listActivity } from './activity';
import { ActivityCard } from './ActivityCards';

/** Downloads under way, and whatever has happened since this screen opened. */
export function RecentActivity() {
  const downloads = useAppSelector(state => state.downloads);
  const jobs = useAppSelector(state => state.imports.jobs);
  const [earlier] = useState(() => new Set(jobs.map(job => job.id)));
  const [failedEarlier] = useState(() =>
    downloads.filter(({ status }) => status === 'failed'),
  );

  const activities = listActivity(
    jobs.filter(job => !earlier.has(job.id)),
    downloads.filter(download => !failedEarlier.includes(download)),
  );
  if (activities.length === 0) {
    return null;
  }

  return (
    <Stack gap="sm">
      {activities.map(activity => (
        <ActivityCard key={activity.id} activity={activity} />
      ))}
    </Stack>
  );
}
