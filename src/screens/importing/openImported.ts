import type { ImportJob } from '../../core/importing/Importer';
import type { Services } from '../../core/services';
import type { useAppNavigation } from '../../navigation/hooks';

type Imported = Pick<ImportJob, 'sheetIds' | 'newFolderId'>;

type Started = ReturnType<Services['imports']['start']>;

/** True once an import has made its folder, or its sheet has something to show. */
export function isOpenable(
  library: Services['library'],
  { sheetIds, newFolderId }: Imported,
): boolean {
  if (newFolderId) {
    return !!library.findFolder(newFolderId);
  }

  const sheet = library.findSheet(sheetIds[0]);
  return (
    sheet?.status === 'ready' ||
    (sheet?.status === 'importing' && sheet.rowCount > 0)
  );
}

/** Resolves to null when the import ends with nothing to open. */
export function whenOpenable(
  { imports, library }: Services,
  { jobId, finished }: Started,
): Promise<Imported | null> {
  return new Promise(resolve => {
    const stops = [
      imports.state.subscribe(check),
      library.state.subscribe(check),
    ];

    function settle(imported: Imported | null) {
      stops.forEach(stop => stop());
      resolve(imported);
    }

    function check() {
      const job = imports.state.get().jobs.find(({ id }) => id === jobId);
      if (job && isOpenable(library, job)) {
        settle(job);
      }
    }

    void finished.then(outcome =>
      settle(isOpenable(library, outcome) ? outcome : null),
    );
  });
}

export function openImported(
  navigation: ReturnType<typeof useAppNavigation>,
  { sheetIds, newFolderId }: Imported,
): void {
  if (newFolderId) {
    navigation.push('Folder', { folderId: newFolderId });
  } else {
    navigation.push('Sheet', { sheetId: sheetIds[0] });
  }
}
