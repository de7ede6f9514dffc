import { t } from '../../i18n';
import type { SampleDataset } from '../../ports/SampleDataset';
import type { DownloadTask } from '../downloads/Download';
import type { Downloads } from '../downloads/Downloads';
import type { Foundation } from '../Foundation';
import type { Importer } from '../importing/Importer';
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

/** Imports files from elsewhere: through the download queue, within the plan. */
export class Remote {
  constructor(
    private readonly deps: Foundation & {
      downloads: Downloads;
      imports: Importer;
      plans: Plans;
    },
  ) {}

  /** Gives the import's job id once downloaded, or null when given up. */
  async import(
    remote: RemoteFile,
    destination: () => Promise<string | null>,
  ): Promise<string | null> {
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
          resolve(imports.start({ source: { file }, folderId, origin }).jobId);
        },
      });
    });
  }

  /** A sample of several files gets a folder of its own when the first arrives. */
  importSample(
    sample: SampleDataset,
    folderId: string | null,
  ): Promise<(string | null)[]> {
    let ownFolder: Promise<{ id: string }> | undefined;

    const destination = async () => {
      if (sample.files.length === 1) {
        return folderId;
      }

      ownFolder ??= this.deps.library.createFolder(
        t(`downloads.samples.${sample.id}.name`),
      );
      return (await ownFolder).id;
    };

    return Promise.all(
      sample.files.map(({ name, url, size }) =>
        this.import(
          {
            id: url,
            name,
            size,
            target: async () => ({ url, headers: {} }),
            origin: { type: 'sample', uri: url },
          },
          destination,
        ),
      ),
    );
  }
}
