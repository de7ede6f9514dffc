import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  DestructiveRow,
  DownloadCard,
  ListCard,
  useConfirm,
  useToast,
} from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { userMessage } from '../../../core/common/errors';
import { formatSize } from '../../../core/common/format';
import { useWatched } from '../../../hooks/useWatched';
import { useAppSelector } from '../../../redux/store';

export function DownloadedModel() {
  const { t } = useTranslation();
  const { models, ports } = useServices();
  const confirm = useConfirm();
  const toast = useToast();
  const [isStarting, setStarting] = useState(false);
  const [problem, setProblem] = useState<string>();

  const { downloadState, downloadId } = useWatched(models.config);
  const queued = useAppSelector(state =>
    state.downloads.find(({ id }) => id === downloadId),
  );

  const { name, file } = ports.models.downloadable;
  const size = formatSize(file.size);
  const isReady = downloadState === 'ready';
  const startLabel = t(
    downloadState === 'downloading'
      ? 'models.download.resume'
      : 'models.download.start',
  );

  async function start(): Promise<void> {
    setProblem(undefined);
    setStarting(true);
    await models.download
      .start()
      .catch(error => setProblem(userMessage(error)));
    setStarting(false);
  }

  async function remove(): Promise<void> {
    const isSure = await confirm({
      icon: 'trash-can-outline',
      tone: 'danger',
      title: t('models.download.deleteTitle'),
      message: t('models.download.deleteMessage', { size }),
      confirmLabel: t('common.delete'),
    });

    if (isSure) {
      await models.download.remove().catch(toast.error);
    }
  }

  if (queued) {
    return <DownloadCard download={queued} />;
  }

  return (
    <>
      <ListCard
        icon={isReady ? 'check-decagram-outline' : 'cube-outline'}
        tone={isReady ? 'success' : 'violet'}
        title={name}
        figure={size}
        subtitle={t(`models.download.${downloadState}`)}
      >
        {downloadState === 'failed' && (
          <Banner tone="danger" message={t('models.download.damaged')} />
        )}
        {!!problem && <Banner tone="danger" message={problem} />}
        {!isReady && (
          <Button
            icon="download"
            label={problem ? t('common.retry') : startLabel}
            loading={isStarting}
            onPress={start}
          />
        )}
      </ListCard>

      {(isReady || downloadState === 'downloading') && (
        <DestructiveRow
          icon="trash-can-outline"
          label={t('models.download.delete')}
          onPress={remove}
        />
      )}
    </>
  );
}
