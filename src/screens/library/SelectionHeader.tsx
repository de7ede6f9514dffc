import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, IconButton } from '../../components';
import { useDismissKey } from '../../hooks/useDismissKey';
import { MenuDialog } from './MenuDialog';
import { MoveTargets } from './MoveTargets';
import { useLibraryActions } from './useLibraryActions';
import type { Shelf } from './useShelf';

/** Takes the header's place while sheets are being selected. */
export function SelectionHeader({ shelf }: { shelf: Shelf }) {
  const { t } = useTranslation();
  const { deleteSheets } = useLibraryActions();
  const [moving, setMoving] = useState(false);

  const { items, selected, startSelecting, stopSelecting } = shelf;
  const count = selected.length;
  const selectAll = () =>
    startSelecting(
      items.filter(item => item.kind === 'sheet').map(item => item.id),
    );

  useDismissKey(useIsFocused(), stopSelecting);

  return (
    <>
      <Header
        title={t('library.selection.count', { count })}
        leading={
          <IconButton
            icon="close"
            label={t('library.selection.stop')}
            onPress={stopSelecting}
          />
        }
        actions={
          <>
            <IconButton
              variant="soft"
              icon="check-all"
              label={t('library.selection.all')}
              onPress={selectAll}
            />
            <IconButton
              variant="soft"
              tone="danger"
              icon="trash-can-outline"
              label={t('library.selection.delete')}
              disabled={count === 0}
              onPress={() => deleteSheets(selected, stopSelecting)}
            />
            <IconButton
              variant="solid"
              icon="folder-move-outline"
              label={t('library.selection.move')}
              disabled={count === 0}
              onPress={() => setMoving(true)}
            />
          </>
        }
      />

      <MenuDialog
        visible={moving && count > 0}
        title={t('library.move.title')}
        message={t('common.sheets', { count })}
        onClose={() => setMoving(false)}
      >
        <MoveTargets
          sheets={selected}
          onChosen={() => setMoving(false)}
          onMoved={stopSelecting}
        />
      </MenuDialog>
    </>
  );
}
