import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  IconButton,
  ListCard,
  useToast,
} from '../../components';
import { useServices } from '../../context/ServicesContext';
import { formatSize } from '../../core/common/format';
import type { ImportJob } from '../../core/importing/Importer';
import { useAppNavigation } from '../../navigation/hooks';
import { isActive } from './activity';
import { ImportProgress } from './ImportProgress';
import { isOpenable, openImported } from './openImported';
import { SkippedFiles } from './SkippedFiles';
import { TableChooser } from './TableChooser';
import { useImports } from './useImports';

const LOOKS = {
  queued: { icon: 'clock-outline', tone: 'neutral' },
  running: { icon: 'table-arrow-down', tone: 'primary' },
  asking: { icon: 'folder-zip-outline', tone: 'warning' },
  done: { icon: 'check', tone: 'success' },
  failed: { icon: 'file-alert-outline', tone: 'danger' },
} as const;

export function ImportCard({ job }: { job: ImportJob }) {
  const { t } = useTranslation();
  const { imports, library } = useServices();
  const navigation = useAppNavigation();
  const toast = useToast();

  const { id, name, status, rowCount, byteSize, skipped } = job;
  const facts = [
    byteSize > 0 && formatSize(byteSize),
    status !== 'running' && t(`library.activity.${status}`),
  ];

  return (
    <ListCard
      {...LOOKS[status]}
      title={name}
      figure={
        rowCount > 0 && status !== 'failed'
          ? t('common.rows', { count: rowCount })
          : undefined
      }
      subtitle={facts.filter(Boolean).join(' · ')}
      onPress={
        isOpenable(library, job)
          ? () => openImported(navigation, job)
          : undefined
      }
      accessory={
        isActive(job) ? (
          <IconButton
            icon="close"
            label={t('library.activity.cancel', { name })}
            onPress={() => imports.cancel(id).catch(toast.error)}
          />
        ) : (
          <IconButton
            icon="close"
            label={t('library.activity.dismiss', { name })}
            onPress={() => imports.dismiss(id)}
          />
        )
      }
    >
      {status === 'running' && <ImportProgress job={job} />}
      {status === 'asking' && <TableChooser key={id} job={job} />}
      {status === 'failed' && <Failure job={job} />}
      {skipped.length > 0 && <SkippedFiles job={job} />}
    </ListCard>
  );
}

function Failure({ job }: { job: ImportJob }) {
  const { t } = useTranslation();
  const { imports } = useServices();
  const { pickFiles } = useImports(job.folderId);

  function pickAnother() {
    imports.dismiss(job.id);
    void pickFiles();
  }

  return (
    <>
      <Banner tone="danger" message={job.message ?? t('errors.unexpected')} />
      <Button
        compact
        variant="soft"
        label={t('library.activity.pickAnother')}
        onPress={pickAnother}
      />
    </>
  );
}
