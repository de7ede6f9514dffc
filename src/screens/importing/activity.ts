import type { Download } from '../../core/downloads/Download';
import type { ImportJob } from '../../core/importing/Importer';

export type Activity = { id: string } & (
  { job: ImportJob } | { download: Download }
);

export function isActive({ status }: ImportJob): boolean {
  return status !== 'done' && status !== 'failed';
}

/** A finished job keeps its card only when no sheet's card can speak for it. */
export function needsCard(job: ImportJob): boolean {
  return (
    isActive(job) ||
    job.skipped.length > 0 ||
    (job.status === 'failed' && job.sheetIds.length === 0)
  );
}

/** Work under way comes first, then what waits, then what has ended. */
export function listActivity(
  jobs: ImportJob[],
  downloads: Download[],
): Activity[] {
  const withStatus = (...statuses: ImportJob['status'][]) =>
    jobs
      .filter(job => statuses.includes(job.status))
      .map(job => ({ id: job.id, job }));

  return [
    ...withStatus('asking'),
    ...withStatus('running'),
    ...downloads.map(download => ({ id: download.id, download })),
    ...withStatus('queued'),
    ...withStatus('failed', 'done').reverse(),
  ];
}
