import type { ModelConfig } from '../../../ports/records/ask';
import type { Watchable } from '../../common/Watched';
import type { Downloads } from '../../downloads/Downloads';
import type { Foundation } from '../../Foundation';
import type { Plans } from '../../plans/Plans';

export type ModelDeps = Foundation & { downloads: Downloads; plans: Plans };

const STORED_NAME = 'model.gguf';

/** Fetches, verifies and deletes the large model's file. */
export class ModelDownload {
  constructor(
    private readonly deps: ModelDeps,
    private readonly config: Watchable<ModelConfig>,
    private readonly save: (changes: Partial<ModelConfig>) => Promise<void>,
  ) {}

  /** Queues the download, which carries on from wherever it last stopped. */
  async start(): Promise<void> {
    const { downloads, plans, ports } = this.deps;
    const { name, file } = ports.models.downloadable;
    const { url, size, sha256 } = file;

    if (!(await plans.require({ feature: 'model' }))) {
      return;
    }

    const id = `model-${sha256}`;

    const { downloadId: earlier } = this.config.get();
    if (earlier && earlier !== id) {
      await downloads.cancel(earlier);
    }

    await this.save({ downloadState: 'downloading', downloadId: id });
    downloads.add({
      id,
      name,
      size,
      target: async () => ({ url, headers: {} }),
      deliver: ({ uri }) => this.install(uri, sha256),
      onCancelled: () => this.forget(),
    });
  }

  /** Deletes the model, or as much of it as has arrived. */
  async remove(): Promise<void> {
    const { downloads, paths, ports } = this.deps;
    const { downloadId } = this.config.get();

    if (downloadId) {
      await downloads.cancel(downloadId);
    }
    await ports.files.remove(paths.models);
    await this.forget();
  }

  private async install(path: string, sha256: string): Promise<void> {
    const { paths, ports } = this.deps;

    if ((await ports.files.sha256(path)) !== sha256) {
      await ports.files.remove(path);
      await this.save({ downloadState: 'failed', downloadId: null });
      return;
    }

    await ports.files.makeFolder(paths.models);
    await ports.files.move(path, `${paths.models}/${STORED_NAME}`);
    await this.save({
      downloadState: 'ready',
      downloadedPath: STORED_NAME,
      downloadId: null,
    });
  }

  private forget(): Promise<void> {
    return this.save({
      downloadState: 'none',
      downloadedPath: null,
      downloadId: null,
    });
  }
}
