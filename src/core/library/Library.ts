import pLimit from 'p-limit';
import type { Files } from '../../ports/Files';
import type { Folder } from '../../ports/records/folder';
import type { Sheet } from '../../ports/records/sheet';
import type { Change, SheetStore } from '../../ports/SheetStore';
import { t } from '../../i18n';
import { isDiskFull, UserError } from '../common/errors';
import { newId } from '../common/ids';
import type { Paths } from '../common/Paths';
import { Watched } from '../common/Watched';
import { applyChange, type LibraryState } from './libraryState';
import { uniqueName } from './names';
import { byAge, removalsOf, sheetRecord, type NewSheet } from './records';

type SheetUpdate = Partial<Sheet> | ((current: Sheet) => Partial<Sheet>);

type DeleteListener = (sheet: Sheet) => void | Promise<void>;

/** The sheets and folders. A change is stored before anyone sees it. */
export class Library {
  readonly state = new Watched<LibraryState>({ sheets: [], folders: [] });

  // Each write reads the record it changes, so writes take turns.
  private readonly inTurn = pLimit(1);
  private readonly deleteListeners: DeleteListener[] = [];
  private lastCreated = 0;

  constructor(
    private readonly store: SheetStore,
    private readonly files: Files,
    private readonly paths: Paths,
  ) {}

  async load(): Promise<void> {
    const [sheets, folders] = await Promise.all([
      this.store.list('sheets'),
      this.store.list('folders'),
    ]);

    this.state.set({
      sheets: sheets.sort(byAge),
      folders: folders.sort(byAge),
    });
    await this.removeOrphanedFiles();
  }

  findSheet(id: string): Sheet | undefined {
    return this.state.get().sheets.find(sheet => sheet.id === id);
  }

  sheet(id: string): Sheet {
    const sheet = this.findSheet(id);
    if (!sheet) {
      throw new UserError(t('errors.sheetGone'));
    }
    return sheet;
  }

  sheetsIn(folderId: string | null): Sheet[] {
    return this.state.get().sheets.filter(sheet => sheet.folderId === folderId);
  }

  findFolder(id: string | null): Folder | undefined {
    return this.state.get().folders.find(folder => folder.id === id);
  }

  folder(id: string): Folder {
    const folder = this.findFolder(id);
    if (!folder) {
      throw new UserError(t('errors.folderGone'));
    }
    return folder;
  }

  /** Adds all of the sheets or none, in a new folder if one is named. */
  addSheets(
    added: NewSheet[],
    also: Change[] = [],
    newFolderName?: string,
  ): Promise<Sheet[]> {
    return this.inTurn(async () => {
      const folder = newFolderName ? this.newFolder(newFolderName) : undefined;
      const changes: Change[] = folder
        ? [{ put: 'folders', record: folder }]
        : [];

      const sheets = added.map(fields => ({
        ...sheetRecord(fields, this.nextCreatedAt()),
        // The folder may have been deleted while the import was waiting.
        folderId: (folder ?? this.findFolder(fields.folderId))?.id ?? null,
      }));

      for (const record of sheets) {
        await this.files.makeFolder(this.paths.sheet(record.id));
        changes.push({ put: 'sheets', record });
      }

      await this.commit([...changes, ...also]);
      return sheets;
    });
  }

  /** The only way to change a sheet's record. `also` joins the transaction. */
  updateSheet(
    id: string,
    update: SheetUpdate,
    also: Change[] = [],
  ): Promise<Sheet> {
    return this.inTurn(async () => {
      const current = this.sheet(id);
      const changes = typeof update === 'function' ? update(current) : update;
      const record = { ...current, ...changes };

      await this.commit([{ put: 'sheets', record }, ...also]);
      return record;
    });
  }

  moveSheets(sheetIds: string[], folderId: string | null): Promise<void> {
    return this.inTurn(() =>
      this.commit(this.moves(sheetIds, folderId && this.folder(folderId).id)),
    );
  }

  /** Lets a feature stop its work on a sheet before the sheet goes. */
  beforeSheetDeleted(listener: DeleteListener): void {
    this.deleteListeners.push(listener);
  }

  async deleteSheet(id: string): Promise<void> {
    const sheet = this.findSheet(id);
    if (!sheet) {
      return;
    }

    const removeFiles = () => this.files.remove(this.paths.sheet(id));

    await this.forget(sheet).catch(async error => {
      if (!isDiskFull(error)) {
        throw error;
      }

      // Even removing records takes space, so the files make room first.
      await removeFiles();
      await this.forget(sheet);
    });
    await removeFiles();
  }

  /** For a name that the user typed, which is not numbered behind their back. */
  refuseTakenFolderName(name: string, exceptId?: string): void {
    if (this.freeFolderName(name, exceptId) !== name) {
      throw new UserError(t('errors.folderNameTaken'));
    }
  }

  /** With sheet ids, this is "Create & Move", in one transaction. */
  createFolder(name: string, sheetIds: string[] = []): Promise<Folder> {
    return this.inTurn(async () => {
      const record = this.newFolder(name);

      await this.commit([
        { put: 'folders', record },
        ...this.moves(sheetIds, record.id),
      ]);
      return record;
    });
  }

  renameFolder(id: string, name: string): Promise<void> {
    return this.inTurn(() => {
      const record = {
        ...this.folder(id),
        name: this.freeFolderName(name, id),
      };
      return this.commit([{ put: 'folders', record }]);
    });
  }

  async deleteFolder(id: string, sheets: 'keep' | 'delete'): Promise<void> {
    if (sheets === 'delete') {
      for (const sheet of this.sheetsIn(id)) {
        await this.deleteSheet(sheet.id);
      }
    }

    await this.inTurn(() => {
      const remaining = this.sheetsIn(id).map(sheet => sheet.id);
      return this.commit([
        ...this.moves(remaining, null),
        { remove: 'folders', where: { id } },
      ]);
    });
  }

  private async forget(sheet: Sheet): Promise<void> {
    await Promise.all(this.deleteListeners.map(listener => listener(sheet)));
    await this.inTurn(() => this.commit(removalsOf(sheet.id)));
  }

  private newFolder(name: string): Folder {
    return {
      id: newId(),
      name: this.freeFolderName(name),
      createdAt: this.nextCreatedAt(),
    };
  }

  private moves(sheetIds: string[], folderId: string | null): Change[] {
    return sheetIds.map(id => ({
      put: 'sheets',
      record: { ...this.sheet(id), folderId },
    }));
  }

  private freeFolderName(name: string, ownId?: string): string {
    const others = this.state.get().folders.filter(({ id }) => id !== ownId);
    return uniqueName(
      name,
      others.map(folder => folder.name),
    );
  }

  /** Never repeats, so that a workbook's tabs keep their order. */
  private nextCreatedAt(): string {
    this.lastCreated = Math.max(Date.now(), this.lastCreated + 1);
    return new Date(this.lastCreated).toISOString();
  }

  private async commit(changes: Change[]): Promise<void> {
    await this.store.commit(changes);
    this.state.set(changes.reduce(applyChange, this.state.get()));
  }

  /** A kill between deleting a record and its files leaves the files behind. */
  private async removeOrphanedFiles(): Promise<void> {
    const known = new Set(this.state.get().sheets.map(sheet => sheet.id));

    for (const id of await this.files.list(this.paths.sheets)) {
      if (!known.has(id)) {
        await this.files.remove(this.paths.sheet(id));
      }
    }
  }
}
