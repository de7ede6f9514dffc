import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { List, SectionTitle, Stack } from '../../components';
import type { Folder } from '../../ports/records/folder';
import type { Sheet } from '../../ports/records/sheet';
import { spacing } from '../../theme';
import { ActivityCards } from '../importing/ActivityCards';
import { FolderCard } from './FolderCard';
import { FolderMenu } from './FolderMenu';
import { NoMatches } from './NoMatches';
import { SheetCard } from './SheetCard';
import { SheetMenu } from './SheetMenu';
import type { ShelfItem } from './shelf';
import { SwipeToDelete } from './SwipeToDelete';
import { useLibraryActions } from './useLibraryActions';
import type { Shelf } from './useShelf';

interface ShelfListProps {
  shelf: Shelf;
  /** Scrolls away above the cards. */
  header: ReactNode;
  footer?: ReactNode;
}

export function ShelfList({ shelf, header, footer }: ShelfListProps) {
  const { t } = useTranslation();
  const { deleteSheets } = useLibraryActions();
  const [menuSheet, setMenuSheet] = useState<Sheet | null>(null);
  const [menuFolder, setMenuFolder] = useState<Folder | null>(null);
  const { selecting, search } = shelf;

  function renderItem({ item }: { item: ShelfItem }) {
    if (item.kind === 'heading') {
      return (
        <View style={styles.heading}>
          <SectionTitle>{t(`library.${item.id}`)}</SectionTitle>
        </View>
      );
    }
    if (item.kind === 'folder') {
      return (
        <FolderCard
          folder={item.folder}
          totals={item.totals}
          disabled={selecting}
          onMenu={setMenuFolder}
        />
      );
    }

    const card = (
      <SheetCard
        sheet={item.sheet}
        folderName={item.folderName}
        checked={selecting ? shelf.selectedIds.has(item.id) : undefined}
        onToggle={shelf.toggle}
        onMenu={setMenuSheet}
      />
    );

    return shelf.folderId && !selecting ? (
      <SwipeToDelete onSwiped={() => deleteSheets([item.sheet])}>
        {card}
      </SwipeToDelete>
    ) : (
      card
    );
  }

  return (
    <>
      <List
        data={shelf.items}
        keyExtractor={item => item.id}
        renderItem={renderItem}
        ListHeaderComponent={
          <Stack gap="md" style={styles.header}>
            {header}
            <ActivityCards activities={shelf.activities} />
          </Stack>
        }
        ListFooterComponent={
          footer ? <View style={styles.footer}>{footer}</View> : null
        }
        ListEmptyComponent={
          search === '' ? null : (
            <NoMatches search={search} onClear={() => shelf.setSearch('')} />
          )
        }
      />

      {menuSheet && (
        <SheetMenu
          sheet={menuSheet}
          onSelect={() => shelf.startSelecting([menuSheet.id])}
          onClose={() => setMenuSheet(null)}
        />
      )}
      {menuFolder && (
        <FolderMenu folder={menuFolder} onClose={() => setMenuFolder(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  heading: { paddingTop: spacing.sm },
  footer: { paddingTop: spacing.md },
});
