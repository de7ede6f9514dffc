import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { formatSize } from '../core/common/format';
import type { Download } from '../core/downloads/Download';
import { Banner } from './Banner';
import { IconButton } from './IconButton';
import { ListCard } from './ListCard';
import { ProgressBar } from './ProgressBar';

const SETBACKS = {
  offline: {
    icon: 'wifi-off',
    tone: 'warning',
    title: 'errors.offline',
    action: 'common.retry',
  },
  lowSpace: {
    icon: 'harddisk',
    tone: 'warning',
    title: 'library.activity.lowSpace',
    action: 'library.activity.downloadAnyway',
  },
  failed: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: 'library.activity.downloadFailed',
    action: 'common.retry',
  },
} as const;

export function DownloadCard({ download }: { download: Download }) {
  const { t } = useTranslation();
  const { downloads } = useServices();
  const toast = useToast();

  const { id, name, status, size, receivedBytes, message } = download;
  const setback =
    status === 'queued' || status === 'running' ? null : SETBACKS[status];

  function describe(): string | undefined {
    if (status === 'queued') {
      return t('library.activity.queued');
    }
    if (receivedBytes === 0) {
      return setback ? undefined : t('library.activity.starting');
    }

    const received = formatSize(receivedBytes);
    return size
      ? t('library.activity.received', { received, size: formatSize(size) })
      : received;
  }

  return (
    <ListCard
      icon="tray-arrow-down"
      tone={status === 'running' ? 'primary' : 'neutral'}
      title={name}
      subtitle={describe()}
      accessory={
        <IconButton
          icon="close"
          label={t('library.activity.cancel', { name })}
          onPress={() => downloads.cancel(id).catch(toast.error)}
        />
      }
    >
      {setback ? (
        <Banner
          icon={setback.icon}
          tone={setback.tone}
          title={t(setback.title)}
          message={
            status === 'offline' ? t('common.offlineHint') : (message ?? '')
          }
          action={{
            label: t(setback.action),
            onPress: () => downloads.retry(id),
          }}
        />
      ) : (
        status === 'running' && (
          <ProgressBar
            label={t('library.activity.progress', { name })}
            value={size ? receivedBytes / size : null}
          />
        )
      )}
    </ListCard>
  );
}
