import type { SourceFile } from '../../../ports/Files';
import type { ImportRecipe } from '../../../ports/records/sheet';
import { t } from '../../../i18n';
import { UserError } from '../../common/errors';
import { newId } from '../../common/ids';
import type { Foundation } from '../../Foundation';
import { currentUri, lastingUri } from '../sources/lastingUris';

/**
 * Holds sources for as long as they are needed: a downloaded copy until its
 * import ends, and the right to read a picked file until its last sheet goes.
 */
export class SourceKeeper {
  private readonly inUse: string[] = [];

  constructor(private readonly deps: Foundation) {
    deps.library.beforeSheetDeleted(async ({ id }) => {
      const [recipe] = await deps.ports.store.list('importRecipes', {
        sheetId: id,
      });
      await this.letGo(recipe?.pickedUri, id);
    });
  }

  /** Moves a download to where it outlasts a restart. */
  async adopt(file: SourceFile): Promise<SourceFile> {
    const { ports, paths } = this.deps;
    const uri = `${paths.downloads}/${newId()}`;

    await ports.files.makeFolder(paths.downloads);
    await ports.files.move(file.uri, uri);
    return { ...file, uri };
  }

  /** Keeps a source for a job. The job calls the result when it has ended. */
  hold(uri: string): () => Promise<void> {
    const pickedUri = lastingUri(uri, this.deps.paths);
    this.inUse.push(pickedUri);

    return () => {
      this.inUse.splice(this.inUse.indexOf(pickedUri), 1);
      return this.letGo(pickedUri);
    };
  }

  /** Removes the downloads that a kill left without an import to finish. */
  async sweep(unfinished: ImportRecipe[]): Promise<void> {
    const { ports, paths } = this.deps;
    const needed = new Set(
      unfinished.map(({ pickedUri }) => currentUri(pickedUri, paths)),
    );

    for (const name of await ports.files.list(paths.downloads)) {
      if (!needed.has(`${paths.downloads}/${name}`)) {
        await ports.files.remove(`${paths.downloads}/${name}`);
      }
    }
  }

  /** A recipe's file as it is now. A lapsed right to read it counts as gone. */
  async find({ uri: lasting, name }: SourceFile): Promise<SourceFile | null> {
    const uri = currentUri(lasting, this.deps.paths);
    const stat = await this.deps.ports.files.stat(uri).catch(() => null);

    return stat && { ...stat, uri, name };
  }

  /** Throws unless the files are still what an import began with. */
  async verify(
    files: readonly SourceFile[],
    { mayGrow }: { mayGrow: boolean },
  ): Promise<void> {
    await Promise.all(
      files.map(async file => {
        const { uri, name, size, mtime } = file;
        const now = await this.find(file);
        if (!now) {
          throw new UserError(t('importing.sourceGone', { name }));
        }

        const isSame =
          now.size === size && (now.mtime === mtime || this.isDownload(uri));
        if (mayGrow ? now.size < size : !isSame) {
          throw new UserError(t('importing.sourceChanged', { name }));
        }
      }),
    );
  }

  private async letGo(
    pickedUri: string | undefined,
    leavingSheetId?: string,
  ): Promise<void> {
    const { ports, paths } = this.deps;
    if (!pickedUri || this.inUse.includes(pickedUri)) {
      return;
    }

    const uri = currentUri(pickedUri, paths);
    if (this.isDownload(pickedUri)) {
      return ports.files.remove(uri);
    }

    const recipes = await ports.store.list('importRecipes');
    if (
      !recipes.some(
        other =>
          other.pickedUri === pickedUri && other.sheetId !== leavingSheetId,
      )
    ) {
      // A right that has already lapsed must not keep a sheet from being deleted.
      await Promise.allSettled([ports.files.release(uri)]);
    }
  }

  private isDownload(uri: string): boolean {
    const { paths } = this.deps;
    return currentUri(uri, paths).startsWith(`${paths.downloads}/`);
  }
}
