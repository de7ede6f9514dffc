import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Text } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { lastPart } from '../../core/cloud/keys';
import { formatSize } from '../../core/common/format';
import { useRouteParams } from '../../navigation/hooks';
import type { StoredObject } from '../../ports/ObjectStore';
import { RecentActivity } from '../importing/RecentActivity';
import { useRemoteImport } from '../importing/useRemoteImport';
import { useCloudNavigation } from './useCloudNavigation';

/** Opens an object, and follows it through its download and import. */
export function ObjectSheet({
  object,
  onClose,
}: {
  object: StoredObject;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { cloud } = useServices();
  const { folderId, ...ref } = useRouteParams<'CloudObjects'>();
  const { importFile } = useRemoteImport(folderId);
  const { edit } = useCloudNavigation();
  const [opening, setOpening] = useState(false);

  async function open(): Promise<void> {
    setOpening(true);
    await importFile(
      cloud.file(ref, object, refusal =>
        edit(ref.connectionId, 'replace', refusal),
      ),
    );
    setOpening(false);
  }

  const openButton = (
    <Button
      icon="tray-arrow-down"
      label={t('cloud.objects.openSized', { size: formatSize(object.size) })}
      onPress={open}
    />
  );

  return (
    <BottomSheet
      title={lastPart(object.key)}
      subtitle={`${ref.bucket}/${object.key}`}
      footer={!opening && openButton}
      onClose={onClose}
    >
      <Text tone="secondary">{t('cloud.objects.openHint')}</Text>
      <RecentActivity />
    </BottomSheet>
  );
}
