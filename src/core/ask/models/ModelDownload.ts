import { z } from 'zod';
import { t } from '../../../i18n';
import type { ModelConfig } from '../../../ports/records/ask';
import { OfflineError, UserError } from '../../common/errors';
import type { Watchable } from '../../common/Watched';
import type { Downloads } from '../../downloads/Downloads';
import type { Foundation } from '../../Foundation';
import type { Plans } from '../../plans/Plans';
import { readJson } from './readJson';
import { withDeadline } from './withDeadline';

export type ModelDeps = Foundation & { downloads: Downloads; plans: Plans };

const STORED_NAME = 'model.gguf';
const LISTING_MS = 20_000;

const Listing = z.array(
  z.object({
    path: z.string(),
    // For a large file, the Hub's object id is the SHA-256 of its contents.
    lfs: z
      .object({ oid: z.string().regex(/^[\da-f]{64}$/), size: z.number() })
      .nullish(),
  }),
);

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
    const { name, source } = ports.models.downloadable;

    if (!(await plans.require({ feature: 'model' }))) {
      return;
    }

    const { oid: sha256, size } = await this.published();
    const id = `model-${sha256}`;
    const url = `${source.hubUrl}/${source.repository}/resolve/main/${source.fileName}`;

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
      deliver: file => this.install(file.uri, sha256),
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

  private async published(): Promise<{ oid: string; size: number }> {
    const { models, network } = this.deps.ports;
    const { hubUrl, repository, fileName } = models.downloadable.source;
    const url = `${hubUrl}/api/models/${repository}/tree/main`;

    const reply = await withDeadline(
      { ms: LISTING_MS, message: t('errors.offline') },
      signal => network.request({ method: 'GET', url, headers: {} }, signal),
    ).catch(() => {
      throw new OfflineError();
    });

    const files = readJson(reply.body, Listing);
    const published = files?.find(({ path }) => path === fileName)?.lfs;

    if (!published) {
      throw new UserError(t('models.download.notListed'));
    }
    return published;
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
