import pLimit from 'p-limit';
import { t } from '../../../i18n';
import type {
  ModelRunner,
  SystemModelStatus,
} from '../../../ports/ModelRunner';
import type { ModelConfig, ModelKind } from '../../../ports/records/ask';
import { UserError } from '../../common/errors';
import { Watched } from '../../common/Watched';
import { runWithTimeout } from '../../common/runWithTimeout';
import type { Service } from '../../Foundation';
import { ModelDownload, type ModelDeps } from './ModelDownload';
import { ModelServer } from './ModelServer';
import type { ServerAddress, ServerSettings } from './serverSettings';

const CONNECTION_TEST_MS = 10_000;

/** A key is filed under its server's address, so no other server can be sent it. */
const keyNameFor = (serverUrl: string) => `model-server ${serverUrl}`;

/** Which model writes Ask's queries, and its settings. */
export class Models implements Service {
  readonly config = new Watched<ModelConfig>({
    kind: 'system',
    serverUrl: null,
    modelName: null,
    agreedServerUrl: null,
    agreedToUsageReports: false,
    downloadedPath: null,
    downloadState: 'none',
    downloadId: null,
  });

  readonly download: ModelDownload;

  private readonly inTurn = pLimit(1);

  constructor(private readonly deps: ModelDeps) {
    this.download = new ModelDownload(deps, this.config, changes =>
      this.save(changes),
    );
  }

  async load(): Promise<void> {
    const [stored] = await this.deps.ports.store.list('modelConfig');
    this.config.patch(stored ?? {});
  }

  async choose(kind: ModelKind): Promise<void> {
    const { plans } = this.deps;

    if (kind !== 'downloaded' || (await plans.require({ feature: 'model' }))) {
      await this.save({ kind });
    }
  }

  /** The chosen model, or a UserError that says why it cannot be used. */
  async current(): Promise<{ name: string; runner: ModelRunner }> {
    const { paths, ports } = this.deps;
    const { system, downloadable } = ports.models;
    const { kind, downloadedPath } = this.config.get();

    if (kind === 'system') {
      const status = await this.systemStatus();
      if (status !== 'ready') {
        throw new UserError(
          t(`models.system.${status}`, { name: system.name }),
        );
      }
      return { name: system.name, runner: system };
    }

    if (kind === 'downloaded') {
      if (!downloadedPath) {
        throw new UserError(t('models.download.missing'));
      }
      const path = `${paths.models}/${downloadedPath}`;
      return { name: downloadable.name, runner: downloadable.runnerFor(path) };
    }

    const { modelName, ...address } = await this.serverSettings();
    if (!modelName) {
      throw new UserError(t('models.server.missing'));
    }
    const server = new ModelServer(ports.network, address);
    return { name: modelName, runner: server.runner(modelName) };
  }

  /** A model that reports its use is not even asked until the user has agreed. */
  async systemStatus(): Promise<SystemModelStatus | 'needsConsent'> {
    const { system } = this.deps.ports.models;

    return system.reportsUsage && !this.config.get().agreedToUsageReports
      ? 'needsConsent'
      : system.status();
  }

  agreeToUsageReports(agreed: boolean): Promise<void> {
    return this.save({ agreedToUsageReports: agreed });
  }

  async serverSettings(): Promise<ServerSettings> {
    const { serverUrl, modelName } = this.config.get();
    const { keychain } = this.deps.ports;
    const key = serverUrl && (await keychain.getItem(keyNameFor(serverUrl)));

    return {
      serverUrl: serverUrl ?? '',
      modelName: modelName ?? '',
      key: key ?? '',
    };
  }

  async saveServer({ key, ...server }: ServerSettings): Promise<void> {
    const { keychain } = this.deps.ports;
    const earlier = this.config.get().serverUrl;

    if (key) {
      await keychain.setItem(keyNameFor(server.serverUrl), key);
    }
    await this.save({ kind: 'server', ...server });

    if (earlier && (earlier !== server.serverUrl || !key)) {
      await keychain.removeItem(keyNameFor(earlier));
    }
  }

  /** "Test connection": the models that the server offers. It sends no data. */
  listServerModels(
    address: ServerAddress,
    signal?: AbortSignal,
  ): Promise<string[]> {
    const server = new ModelServer(this.deps.ports.network, address);
    const { serverUrl } = address;
    const message = t('models.fault.unreachable', { serverUrl });

    return runWithTimeout(
      { ms: CONNECTION_TEST_MS, message, signal },
      limited => server.listModels(limited),
    );
  }

  /** The chosen server, while the user has yet to see what it will be sent. */
  serverAwaitingConsent(): string | null {
    const { kind, serverUrl, agreedServerUrl } = this.config.get();
    return kind === 'server' && serverUrl !== agreedServerUrl
      ? serverUrl
      : null;
  }

  agreeTo(serverUrl: string): Promise<void> {
    return this.save({ agreedServerUrl: serverUrl });
  }

  private save(changes: Partial<ModelConfig>): Promise<void> {
    return this.inTurn(async () => {
      const record = { ...this.config.get(), ...changes };

      await this.deps.ports.store.commit([{ put: 'modelConfig', record }]);
      this.config.set(record);
    });
  }
}
