import { useTranslation } from 'react-i18next';
import { IconButton, ListCard } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import type { Folder } from '../../ports/records/folder';
import { describeTotals, type Totals } from './shelf';

interface FolderCardProps {
  folder: Folder;
  totals: Totals;
  disabled: boolean;
  onMenu(folder: Folder): void;
}

export function FolderCard({
  folder,
  totals,
  disabled,
  onMenu,
}: FolderCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ListCard
      icon="folder"
      tone="violet"
      title={folder.name}
      subtitle={describeTotals(totals)}
      disabled={disabled}
      accessory={
        !disabled && (
          <IconButton
            icon="dots-vertical"
            label={t('library.menu.open', { name: folder.name })}
            onPress={() => onMenu(folder)}
          />
        )
      }
      onPress={() => navigation.navigate('Folder', { folderId: folder.id })}
      onLongPress={() => onMenu(folder)}
    />
  );
}
