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
import { useAppNavigation } from '../../navigation/hooks';
import type { Folder } from '../../ports/records/folder';
import { closing } from './closing';
import { useLibraryActions } from './useLibraryActions';
import { useWaysIn } from './useWaysIn';

/** The + button and its menu. With a folder, imports go straight into it. */
export function AddButton({ folder }: { folder?: Folder }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [open, setOpen] = useState(false);

  const ways = useWaysIn(folder?.id ?? null);
  const { createFolder } = useLibraryActions();

  const closeAnd = closing(() => setOpen(false));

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
            onPress={closeAnd(ways.pickFiles)}
          />
          <TintedCard
            tone="violet"
            icon="folder-open-outline"
            label={t('library.add.folder')}
            onPress={closeAnd(ways.pickFolder)}
          />
          <TintedCard
            tone="success"
            icon="link-variant"
            label={t('library.add.link')}
            onPress={closeAnd(ways.openLink)}
          />
        </TintedCards>

        <Stack>
          <MenuRow
            icon="cloud-outline"
            label={t('library.add.cloud')}
            description={t('library.add.cloudHint')}
            trailing={<ProBadge feature="cloud" />}
            onPress={closeAnd(ways.openCloud)}
          />
          <MenuRow
            icon="flask-outline"
            tone="success"
            label={t('library.add.samples')}
            description={t('library.add.samplesHint')}
            onPress={closeAnd(ways.openSamples)}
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
