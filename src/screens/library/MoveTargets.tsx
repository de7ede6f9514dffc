import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components';
import type { Folder } from '../../ports/records/folder';
import type { Sheet } from '../../ports/records/sheet';
import { useAppSelector } from '../../redux/store';
import { byName } from './shelf';
import { useLibraryActions } from './useLibraryActions';

interface MoveTargetsProps {
  sheets: Sheet[];
  onChosen(): void;
  onMoved?(): void;
}

/** Every place that the sheets could move to. */
export function MoveTargets({ sheets, onChosen, onMoved }: MoveTargetsProps) {
  const { t } = useTranslation();
  const actions = useLibraryActions();
  const folders = useAppSelector(state => state.library.folders);

  const isElsewhere = (folderId: string | null) =>
    sheets.some(sheet => sheet.folderId !== folderId);

  function moveTo(folder: Folder | null) {
    onChosen();
    void actions.move(sheets, folder, onMoved);
  }

  function createAndMove() {
    onChosen();
    actions.createAndMove(sheets, onMoved);
  }

  return (
    <>
      <MenuRow
        icon="folder-plus-outline"
        label={t('library.menu.createAndMove')}
        onPress={createAndMove}
      />
      {isElsewhere(null) && (
        <MenuRow
          icon="folder-off-outline"
          tone="neutral"
          label={t('library.move.root')}
          description={t('library.move.rootHint')}
          onPress={() => moveTo(null)}
        />
      )}
      {folders
        .filter(folder => isElsewhere(folder.id))
        .sort(byName)
        .map(folder => (
          <MenuRow
            key={folder.id}
            icon="folder"
            tone="violet"
            label={folder.name}
            onPress={() => moveTo(folder)}
          />
        ))}
    </>
  );
}
