import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  IconButton,
  MenuRow,
  ProBadge,
  Stack,
  TintedCard,
  TintedCards,
} from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useAppNavigation } from '../../navigation/hooks';
import type { Folder } from '../../ports/records/folder';
import { useImports } from '../importing/useImports';
import { closing } from './closing';
import { useLibraryActions } from './useLibraryActions';

/** The + button and its menu. With a folder, imports go straight into it. */
export function AddButton({ folder }: { folder?: Folder }) {
  const { t } = useTranslation();
  const { plans } = useServices();
  const navigation = useAppNavigation();
  const [open, setOpen] = useState(false);

  const folderId = folder?.id ?? null;
  const { pickFiles, pickFolder } = useImports(folderId);
  const { createFolder } = useLibraryActions();

  const closeAnd = closing(() => setOpen(false));

  async function openCloud() {
    if (await plans.require({ feature: 'cloud' })) {
      navigation.navigate('Cloud', { folderId });
    }
  }

  return (
    <>
      <IconButton
        variant="solid"
        icon="plus"
        label={t('library.add.button')}
        onPress={() => setOpen(true)}
      />
      <BottomSheet
        visible={open}
        title={
          folder
            ? t('library.add.titleInFolder', { name: folder.name })
            : t('library.add.title')
        }
        subtitle={t('library.add.formats')}
        onClose={() => setOpen(false)}
      >
        <TintedCards>
          <TintedCard
            tone="primary"
            icon="file-table-outline"
            label={t('library.add.file')}
            onPress={closeAnd(pickFiles)}
          />
          <TintedCard
            tone="violet"
            icon="folder-open-outline"
            label={t('library.add.folder')}
            onPress={closeAnd(pickFolder)}
          />
          <TintedCard
            tone="success"
            icon="link-variant"
            label={t('library.add.link')}
            onPress={closeAnd(() =>
              navigation.navigate('WebLink', { folderId }),
            )}
          />
        </TintedCards>

        <Stack>
          <MenuRow
            icon="cloud-outline"
            label={t('library.add.cloud')}
            description={t('library.add.cloudHint')}
            trailing={<ProBadge feature="cloud" />}
            onPress={closeAnd(openCloud)}
          />
          <MenuRow
            icon="flask-outline"
            tone="success"
            label={t('library.add.samples')}
            description={t('library.add.samplesHint')}
            onPress={closeAnd(() =>
              navigation.navigate('Samples', { folderId }),
            )}
          />
          {!folder && (
            <MenuRow
              icon="folder-plus-outline"
              tone="violet"
              label={t('library.add.newFolder')}
              description={t('library.add.newFolderHint')}
              onPress={closeAnd(createFolder)}
            />
          )}
          <MenuRow
            icon="book-open-page-variant-outline"
            tone="neutral"
            label={t('library.add.guide')}
            description={t('library.add.guideHint')}
            onPress={closeAnd(() => navigation.navigate('Guide'))}
          />
        </Stack>
      </BottomSheet>
    </>
  );
}
