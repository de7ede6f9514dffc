import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, MenuRow, useToast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import type { Folder } from '../../ports/records/folder';
import { closing } from './closing';
import { MenuDialog } from './MenuDialog';
import { useLibraryActions } from './useLibraryActions';

interface FolderMenuProps {
  folder: Folder;
  /** Given inside the folder, where its sheets are in view. */
  onSelect?(): void;
  onClose(): void;
}

export function FolderMenu({ folder, onSelect, onClose }: FolderMenuProps) {
  const { t } = useTranslation();
  const { library } = useServices();
  const { renameFolder } = useLibraryActions();
  const toast = useToast();
  const [deleting, setDeleting] = useState(false);

  const count = library.sheetsIn(folder.id).length;

  const closeAnd = closing(onClose);
  const remove = (sheets: 'keep' | 'delete') =>
    closeAnd(() => library.deleteFolder(folder.id, sheets).catch(toast.error));

  if (deleting) {
    return (
      <MenuDialog
        icon="folder-remove-outline"
        tone="danger"
        title={t('library.deleteFolder.title', { name: folder.name })}
        message={
          count === 0
            ? t('library.deleteFolder.empty')
            : t('library.deleteFolder.message', { count })
        }
        onClose={onClose}
        footer={
          count === 0 ? (
            <Button
              tone="danger"
              label={t('common.delete')}
              onPress={remove('keep')}
            />
          ) : (
            <>
              <Button
                label={t('library.deleteFolder.keep')}
                onPress={remove('keep')}
              />
              <Button
                variant="soft"
                tone="danger"
                label={t('library.deleteFolder.all')}
                onPress={remove('delete')}
              />
            </>
          )
        }
      />
    );
  }

  return (
    <MenuDialog title={folder.name} onClose={onClose}>
      <MenuRow
        icon="pencil-outline"
        label={t('library.menu.rename')}
        onPress={closeAnd(() => renameFolder(folder))}
      />
      {onSelect && count > 0 && (
        <MenuRow
          icon="checkbox-multiple-marked-outline"
          tone="neutral"
          label={t('library.selection.start')}
          onPress={closeAnd(onSelect)}
        />
      )}
      <MenuRow
        icon="trash-can-outline"
        tone="danger"
        label={t('common.delete')}
        onPress={() => setDeleting(true)}
      />
    </MenuDialog>
  );
}
