import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm, useNamePrompt, useToast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import type { Folder } from '../../ports/records/folder';
import type { Sheet } from '../../ports/records/sheet';

const idsOf = (sheets: Sheet[]) => sheets.map(sheet => sheet.id);

const wordsFor = (sheets: Sheet[]) => ({
  count: sheets.length,
  name: sheets[0].name,
});

/** Changes to the library, each with its question and its report. */
export function useLibraryActions() {
  const { t } = useTranslation();
  const { library } = useServices();
  const confirm = useConfirm();
  const askName = useNamePrompt();
  const toast = useToast();

  return useMemo(() => {
    const reportMove = (folder: Folder | null) =>
      toast.show(
        t('library.move.done', {
          name: folder?.name ?? t('library.move.root'),
        }),
      );

    async function create(name: string, sheets: Sheet[] = []) {
      library.refuseTakenFolderName(name);
      return library.createFolder(name, idsOf(sheets));
    }

    async function rename({ id }: Folder, name: string) {
      library.refuseTakenFolderName(name, id);
      return library.renameFolder(id, name);
    }

    return {
      renameSheet: (sheet: Sheet) =>
        askName({
          title: t('library.naming.renameSheet'),
          label: t('library.naming.sheet'),
          initialName: sheet.name,
          confirmLabel: t('common.save'),
          onSubmit: name => library.updateSheet(sheet.id, { name }),
        }),

      renameFolder: (folder: Folder) =>
        askName({
          title: t('library.naming.renameFolder'),
          label: t('library.naming.folder'),
          initialName: folder.name,
          confirmLabel: t('common.save'),
          onSubmit: name => rename(folder, name),
        }),

      createFolder: () =>
        askName({
          title: t('library.add.newFolder'),
          label: t('library.naming.folder'),
          confirmLabel: t('library.naming.create'),
          onSubmit: name => create(name),
        }),

      createAndMove: (sheets: Sheet[], onMoved?: () => void) =>
        askName({
          title: t('library.add.newFolder'),
          message: t('library.naming.moveHint', wordsFor(sheets)),
          label: t('library.naming.folder'),
          confirmLabel: t('library.menu.createAndMove'),
          onSubmit: name => create(name, sheets).then(reportMove).then(onMoved),
        }),

      move: (sheets: Sheet[], folder: Folder | null, onMoved?: () => void) =>
        library
          .moveSheets(idsOf(sheets), folder?.id ?? null)
          .then(() => reportMove(folder))
          .then(onMoved, toast.error),

      async deleteSheets(sheets: Sheet[], onConfirmed?: () => void) {
        const confirmed = await confirm({
          icon: 'trash-can-outline',
          tone: 'danger',
          title: t('library.delete.title', wordsFor(sheets)),
          message: t('library.delete.message', wordsFor(sheets)),
          confirmLabel: t('common.delete'),
        });

        if (confirmed) {
          onConfirmed?.();
          await Promise.all(
            sheets.map(sheet => library.deleteSheet(sheet.id)),
          ).catch(toast.error);
        }
      },
    };
  }, [askName, confirm, library, t, toast]);
}
