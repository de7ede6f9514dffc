import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components';
import type { Sheet } from '../../ports/records/sheet';
import { closing } from './closing';
import { MenuDialog } from './MenuDialog';
import { MoveTargets } from './MoveTargets';
import { useLibraryActions } from './useLibraryActions';

interface SheetMenuProps {
  sheet: Sheet;
  onSelect(): void;
  onClose(): void;
}

export function SheetMenu({ sheet, onSelect, onClose }: SheetMenuProps) {
  const { t } = useTranslation();
  const actions = useLibraryActions();
  const [moving, setMoving] = useState(false);

  const closeAnd = closing(onClose);

  if (moving) {
    return (
      <MenuDialog
        title={t('library.move.title')}
        message={sheet.name}
        onClose={onClose}
      >
        <MoveTargets sheets={[sheet]} onChosen={onClose} />
      </MenuDialog>
    );
  }

  return (
    <MenuDialog title={sheet.name} onClose={onClose}>
      <MenuRow
        icon="pencil-outline"
        label={t('library.menu.rename')}
        onPress={closeAnd(() => actions.renameSheet(sheet))}
      />
      <MenuRow
        icon="folder-move-outline"
        tone="violet"
        label={t('library.menu.move')}
        onPress={() => setMoving(true)}
      />
      <MenuRow
        icon="folder-plus-outline"
        tone="violet"
        label={t('library.menu.createAndMove')}
        onPress={closeAnd(() => actions.createAndMove([sheet]))}
      />
      <MenuRow
        icon="checkbox-multiple-marked-outline"
        tone="neutral"
        label={t('library.menu.select')}
        onPress={closeAnd(onSelect)}
      />
      <MenuRow
        icon="trash-can-outline"
        tone="danger"
        label={t('common.delete')}
        onPress={closeAnd(() => actions.deleteSheets([sheet]))}
      />
    </MenuDialog>
  );
}
