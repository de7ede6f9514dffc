import { sum } from 'd3-array';
import { formatSize } from '../../core/common/format';
import type { LibraryState } from '../../core/library/libraryState';
import { t } from '../../i18n';
import type { Folder } from '../../ports/records/folder';
import type { Sheet } from '../../ports/records/sheet';

export interface Totals {
  sheets: number;
  rows: number;
  bytes: number;
}

export type ShelfItem =
  | { kind: 'heading'; id: 'folders' | 'sheets' }
  | { kind: 'folder'; id: string; folder: Folder; totals: Totals }
  | { kind: 'sheet'; id: string; sheet: Sheet; folderName?: string };

const collator = new Intl.Collator('en', { numeric: true });

export function byName(a: { name: string }, b: { name: string }): number {
  return collator.compare(a.name, b.name);
}

export function totalsOf(sheets: Sheet[]): Totals {
  return {
    sheets: sheets.length,
    rows: sum(sheets, sheet => sheet.rowCount),
    bytes: sum(sheets, sheet => sheet.byteSize),
  };
}

export function describeTotals({ sheets, rows, bytes }: Totals): string {
  if (sheets === 0) {
    return t('library.emptyFolder');
  }

  return [
    t('common.sheets', { count: sheets }),
    t('common.rows', { count: rows }),
    formatSize(bytes),
  ].join(' · ');
}

/**
 * What a folder or the Library lists. A folder keeps its sheets in the order
 * that they came, like a workbook's tabs. The Library puts the newest first,
 * and its search looks inside folders too.
 */
export function listShelf(
  { sheets, folders }: LibraryState,
  folderId: string | null,
  search: string,
): ShelfItem[] {
  const wanted = search.trim().toLowerCase();
  const matches = ({ name }: { name: string }) =>
    name.toLowerCase().includes(wanted);
  const sheetsIn = (id: string | null) =>
    sheets.filter(sheet => sheet.folderId === id);

  if (folderId) {
    return section(
      'sheets',
      sheetsIn(folderId)
        .filter(matches)
        .map(sheet => ({ kind: 'sheet', id: sheet.id, sheet })),
    );
  }

  const folderNames = new Map<string | null, string>(
    folders.map(({ id, name }) => [id, name]),
  );
  const shownFolders = folders.filter(matches).sort(byName);
  const shownSheets = (
    wanted ? sheets.filter(matches) : sheetsIn(null)
  ).reverse();

  return [
    ...section(
      'folders',
      shownFolders.map(folder => ({
        kind: 'folder',
        id: folder.id,
        folder,
        totals: totalsOf(sheetsIn(folder.id)),
      })),
    ),
    ...section(
      'sheets',
      shownSheets.map(sheet => ({
        kind: 'sheet',
        id: sheet.id,
        sheet,
        folderName: folderNames.get(sheet.folderId),
      })),
    ),
  ];
}

function section(id: 'folders' | 'sheets', items: ShelfItem[]): ShelfItem[] {
  return items.length > 0 ? [{ kind: 'heading', id }, ...items] : [];
}
