import { useTranslation } from 'react-i18next';
import { useToast, type IconName } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { isInSharedFolder } from '../../core/sharing/access/Access';
import type { Folder } from '../../ports/records/folder';
import type { Sheet } from '../../ports/records/sheet';
import { useAppSelector } from '../../redux/store';
import type { Tone } from '../../theme';
import { useShareSession } from './useShareSession';

export interface Shareable {
  id: string;
  look: { label: string; description: string; icon: IconName; tone?: Tone };
  isInFolder: boolean;
  isChosen: boolean;
  /** Shared whether chosen or not, because its folder is. */
  isIncluded: boolean;
  choose(isChosen: boolean): void;
}

/** Each folder followed by its sheets, then the sheets that are in none. */
export function useShareables(): Shareable[] {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const toast = useToast();
  const session = useShareSession();
  const { folders, sheets } = useAppSelector(state => state.library);

  const choice = (list: 'sheetIds' | 'folderIds', id: string) => ({
    id,
    isChosen: session[list].includes(id),
    choose: (isChosen: boolean) =>
      sharing.session.setShared(list, id, isChosen).catch(toast.error),
  });

  function ofSheet(sheet: Sheet): Shareable {
    const isIncluded = isInSharedFolder(session, sheet);
    const description = isIncluded
      ? t('sharing.shared.withFolder')
      : t('common.rows', { count: sheet.rowCount });

    return {
      ...choice('sheetIds', sheet.id),
      look: { label: sheet.name, description, icon: 'table-large' },
      isInFolder: sheet.folderId !== null,
      isIncluded,
    };
  }

  function sheetsIn(folderId: string | null): Shareable[] {
    return sheets
      .filter(sheet => sheet.folderId === folderId && sheet.status !== 'failed')
      .map(ofSheet);
  }

  function withItsSheets({ id, name }: Folder): Shareable[] {
    const members = sheetsIn(id);
    const description = t('common.sheets', { count: members.length });

    const own: Shareable = {
      ...choice('folderIds', id),
      look: { label: name, description, icon: 'folder', tone: 'violet' },
      isInFolder: false,
      isIncluded: false,
    };
    return [own, ...members];
  }

  return [...folders.flatMap(withItsSheets), ...sheetsIn(null)];
}
