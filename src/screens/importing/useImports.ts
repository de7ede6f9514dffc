import { useMemo } from 'react';
import { useToast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import type {
  ImportOutcome,
  ImportRequest,
} from '../../core/importing/Importer';
import { useAppNavigation } from '../../navigation/hooks';
import type { SourceFile } from '../../ports/Files';
import { openImported, whenOpenable } from './openImported';

/** Starts imports into a folder. A lone one opens as soon as it can. */
export function useImports(folderId: string | null) {
  const services = useServices();
  const navigation = useAppNavigation();
  const toast = useToast();

  return useMemo(() => {
    const { imports, ports } = services;

    async function importAndOpen(
      source: ImportRequest['source'],
      isAwaited: () => boolean,
    ) {
      const started = imports.start({ source, folderId });
      const imported = await whenOpenable(services, started);

      if (!imported) {
        reportFailedSheet(await started.finished);
      } else if (isAwaited()) {
        openImported(navigation, imported);
      }
    }

    /** Its card may be far down the list, out of sight. */
    function reportFailedSheet({ sheetIds, message }: ImportOutcome) {
      if (message && sheetIds.length > 0) {
        toast.show(message, { tone: 'danger' });
      }
    }

    async function importFiles(
      files: SourceFile[],
      isAwaited = navigation.isFocused,
    ) {
      if (files.length === 1) {
        await importAndOpen({ file: files[0] }, isAwaited);
      } else {
        files.forEach(file => imports.start({ source: { file }, folderId }));
      }
    }

    async function pickFolder() {
      const folder = await ports.documents.pickFolder();
      if (folder) {
        await importAndOpen({ folder }, navigation.isFocused);
      }
    }

    return {
      importFiles,
      pickFiles: () =>
        ports.documents.pickFiles().then(importFiles).catch(toast.error),
      pickFolder: () => pickFolder().catch(toast.error),
    };
  }, [folderId, navigation, services, toast]);
}
