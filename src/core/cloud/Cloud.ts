import { t } from '../../i18n';
import type {
  ObjectPage,
  ObjectStore,
  StoredObject,
} from '../../ports/ObjectStore';
import type { CloudConnection, CloudProvider } from '../../ports/records/cloud';
import type { Foundation, Service } from '../Foundation';
import type { RemoteFile } from '../remote/Remote';
import type { ConnectionForm } from './connectionForm';
import { bucketOf, Connections } from './Connections';
import { explainFailure, Refusal } from './failures';
import { lastPart } from './keys';
import { openStore } from './openStore';

export interface BucketRef {
  connectionId: string;
  bucket: string;
}

/** Browses the user's own buckets. */
export class Cloud implements Service {
  readonly connections: Connections;

  // A store remembers its bucket's region and its access token.
  private readonly stores = new Map<string, ObjectStore>();

  constructor(private readonly deps: Foundation) {
    this.connections = new Connections(deps.ports);
    this.connections.state.subscribe(() => this.stores.clear());
  }

  load(): Promise<void> {
    return this.connections.load();
  }

  /** Saves a new or edited connection, once the provider has accepted it. */
  async connect(
    provider: CloudProvider,
    form: ConnectionForm,
    signal: AbortSignal,
    id?: string,
  ): Promise<CloudConnection> {
    const bucket = bucketOf(form);
    const store = openStore(this.deps.ports.network, form, bucket);

    await (bucket ? store.list('', null, signal) : store.listBuckets(signal));
    return this.connections.save(provider, form, id);
  }

  async listBuckets(
    connectionId: string,
    signal: AbortSignal,
  ): Promise<string[]> {
    const store = await this.store({ connectionId, bucket: '' });
    return store.listBuckets(signal);
  }

  /** The next page that holds anything. Azure may send empty ones on the way. */
  async list(
    ref: BucketRef,
    prefix: string,
    from: string | null,
    signal: AbortSignal,
  ): Promise<ObjectPage> {
    const page = await (await this.store(ref)).list(prefix, from, signal);

    // Consoles make a folder by storing an empty object under its name.
    const objects = page.objects.filter(({ key }) => key !== prefix);
    const isEmpty = objects.length + page.prefixes.length === 0;

    return isEmpty && page.nextPage
      ? this.list(ref, prefix, page.nextPage, signal)
      : { ...page, objects };
  }

  /** An object, ready to be imported. */
  file(
    ref: BucketRef,
    { key, size }: StoredObject,
    onRefused: (refusal: Refusal) => void,
  ): RemoteFile {
    const { provider } = this.connections.get(ref.connectionId);

    return {
      id: `${ref.connectionId}/${ref.bucket}/${key}`,
      name: lastPart(key),
      size,
      origin: { type: 'cloud', uri: `${provider}://${ref.bucket}/${key}` },
      target: async range => (await this.store(ref)).get(key, range),

      explain(reply) {
        const failure = explainFailure(reply);
        if (failure instanceof Refusal) {
          onRefused(failure);
        }
        return failure;
      },
    };
  }

  private async store({
    connectionId,
    bucket,
  }: BucketRef): Promise<ObjectStore> {
    const key = `${connectionId}/${bucket}`;
    const known = this.stores.get(key);
    if (known) {
      return known;
    }

    const form = await this.connections.form(connectionId);
    if (!form) {
      throw new Refusal(t('cloud.secretsGone'));
    }

    const store = openStore(this.deps.ports.network, form, bucket);
    this.stores.set(key, store);
    return store;
  }
}
