import { t } from '../../i18n';
import type { SampleDataset, SampleFile } from '../../ports/SampleDataset';
import type { DownloadTask } from '../downloads/Download';
import type { Downloads } from '../downloads/Downloads';
import type { Foundation } from '../Foundation';
import type { Importer, ImportOutcome } from '../importing/Importer';
import type { Plans } from '../plans/Plans';
import type { SourceType } from '../../ports/records/sheet';
import type { SourceFile } from '../../ports/Files';

export interface RemoteFile extends Pick<
  DownloadTask,
  'id' | 'name' | 'size' | 'nameFromReply' | 'target' | 'explain'
> {
  /** Stored with the sheet, so it holds nothing secret. */
  origin: { type: SourceType; uri: string };
  /** Throws when what arrived is not worth importing. */
  inspect?(file: SourceFile): Promise<void>;
}

export type StartedImport = ReturnType<Importer['start']>;

/** Imports files from elsewhere: through the download queue, within the plan. */
export class Remote {
  constructor(
    private readonly deps: Foundation & {
      downloads: Downloads;
      imports: Importer;
      plans: Plans;
    },
  ) {}

  /** Gives the import once the file is downloaded, or null when given up. */
  async import(
    remote: RemoteFile,
    destination: () => Promise<string | null>,
  ): Promise<StartedImport | null> {
    const { downloads, imports, plans } = this.deps;
    const { name, size, origin } = remote;

    const limit = {
      allows: (bytes: number) => plans.allows({ bytes, name }),
      raise: (bytes: number) => plans.require({ bytes, name }),
    };
    if (size !== null && !limit.allows(size) && !(await limit.raise(size))) {
      return null;
    }

    return new Promise(resolve => {
      downloads.add({
        ...remote,
        limit,
        onCancelled: () => resolve(null),

        async deliver(file) {
          await remote.inspect?.(file);

          const folderId = await destination();
          resolve(imports.start({ source: { file }, folderId, origin }));
        },
      });
    });
  }

  /**
   * A sample of several files gets a folder of its own when the first arrives.
   * Gives what was made, or null when any file was not imported.
   */
  async importSample(
    sample: SampleDataset,
    folderId: string | null,
  ): Promise<Pick<ImportOutcome, 'sheetIds' | 'newFolderId'> | null> {
    let newFolderId: string | null = null;

    // Downloads take turns, so this never runs twice at once.
    const destination = async () => {
      if (sample.files.length > 1 && !newFolderId) {
        const name = t(`downloads.samples.${sample.id}.name`);
        newFolderId = (await this.deps.library.createFolder(name)).id;
      }
      return newFolderId ?? folderId;
    };

    const outcomes = await Promise.all(
      sample.files.map(
        async file =>
          (await this.import(sampleFile(file), destination))?.finished,
      ),
    );

    const sheetIds = outcomes.flatMap(outcome => outcome?.sheetIds ?? []);
    return outcomes.every(outcome => outcome?.status === 'done')
      ? { sheetIds, newFolderId }
      : null;
  }
}

function sampleFile({ name, url, size }: SampleFile): RemoteFile {
  return {
    id: url,
    name,
    size,
    origin: { type: 'sample', uri: url },
    target: async () => ({ url, headers: {} }),
  };
}
