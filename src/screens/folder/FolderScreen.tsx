import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, Screen, SearchBar } from '../../components';
import { canRescan } from '../../core/logs/Logs';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { Folder } from '../../ports/records/folder';
import { useAppSelector } from '../../redux/store';
import { FolderLinks } from '../ask/components/FolderLinks';
import { useImports } from '../importing/useImports';
import { AddButton } from '../library/AddButton';
import { FolderMenu } from '../library/FolderMenu';
import { SelectionHeader } from '../library/SelectionHeader';
import { describeTotals, totalsOf } from '../library/shelf';
import { ShelfList } from '../library/ShelfList';
import { useShelf } from '../library/useShelf';
import { RescanCard } from '../logs/rescan/RescanCard';
import { AskCard } from './AskCard';

const SEARCH_FROM_SHEETS = 8;

export function FolderScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { folderId } = useRouteParams<'Folder'>();
  const folder = useAppSelector(state =>
    state.library.folders.find(({ id }) => id === folderId),
  );

  useEffect(() => {
    if (!folder && isFocused) {
      navigation.goBack();
    }
  }, [folder, isFocused, navigation]);

  return folder ? (
    <FolderContents folder={folder} />
  ) : (
    <Screen title={t('folder.title')} />
  );
}

function FolderContents({ folder }: { folder: Folder }) {
  const { t } = useTranslation();
  const shelf = useShelf(folder.id);
  const { pickFiles } = useImports(folder.id);
  const [menuOpen, setMenuOpen] = useState(false);

  const sheets = useAppSelector(state => state.library.sheets).filter(
    sheet => sheet.folderId === folder.id,
  );
  const showsSearch =
    sheets.length >= SEARCH_FROM_SHEETS || shelf.search !== '';

  return (
    <Screen
      title={folder.name}
      subtitle={describeTotals(totalsOf(sheets))}
      actions={
        <>
          <IconButton
            icon="dots-vertical"
            label={t('folder.options')}
            onPress={() => setMenuOpen(true)}
          />
          <AddButton folder={folder} />
        </>
      }
      header={shelf.selecting ? <SelectionHeader shelf={shelf} /> : undefined}
      scroll={shelf.isEmpty}
    >
      {shelf.isEmpty ? (
        <EmptyState
          icon="folder-open-outline"
          tone="violet"
          title={t('folder.empty.title')}
          message={t('folder.empty.message')}
          action={{
            label: t('library.empty.import'),
            icon: 'tray-arrow-down',
            onPress: pickFiles,
          }}
        />
      ) : (
        <ShelfList
          shelf={shelf}
          footer={shelf.search === '' && <FolderLinks folderId={folder.id} />}
          header={
            <>
              {sheets.filter(canRescan).map(sheet => (
                <RescanCard key={sheet.id} sheet={sheet} />
              ))}
              {sheets.length > 0 && (
                <AskCard folderId={folder.id} sheetCount={sheets.length} />
              )}
              {showsSearch && (
                <SearchBar
                  label={t('folder.search')}
                  value={shelf.search}
                  onChangeText={shelf.setSearch}
                />
              )}
            </>
          }
        />
      )}

      {menuOpen && (
        <FolderMenu
          folder={folder}
          onSelect={shelf.startSelecting}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
