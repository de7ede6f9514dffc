import { t } from '../../i18n';
import type { Ports } from '../../ports';
import type { CloudConnection, CloudProvider } from '../../ports/records/cloud';
import { UserError } from '../common/errors';
import { newId } from '../common/ids';
import { Watched } from '../common/Watched';
import { uniqueName } from '../library/names';
import type { ConnectionForm } from './connectionForm';
import { parseSasUrl } from './providers/azureAccount';

/** Saved connections. What signs a request is in the keychain and nowhere else. */
export class Connections {
  readonly state = new Watched<CloudConnection[]>([]);

  constructor(private readonly ports: Pick<Ports, 'keychain' | 'store'>) {}

  async load(): Promise<void> {
    const stored = await this.ports.store.list('cloudConnections');
    this.state.set(stored.sort((a, b) => a.label.localeCompare(b.label)));
  }

  get(id: string): CloudConnection {
    const connection = this.state.get().find(other => other.id === id);
    if (!connection) {
      throw new UserError(t('cloud.connectionGone'));
    }
    return connection;
  }

  /** Null when the keychain has lost the secrets. */
  async form(id: string): Promise<ConnectionForm | null> {
    const { secretRef, label, bucket } = this.get(id);
    const secrets = await this.ports.keychain.getItem(secretRef);

    return secrets ? { ...JSON.parse(secrets), label, bucket } : null;
  }

  async save(
    provider: CloudProvider,
    form: ConnectionForm,
    id = newId(),
  ): Promise<CloudConnection> {
    const bucket = bucketOf(form);
    const otherLabels = this.state
      .get()
      .filter(other => other.id !== id)
      .map(other => other.label);

    const record = {
      id,
      provider,
      label: uniqueName(
        form.label || bucket || t(`cloud.providers.${provider}`),
        otherLabels,
      ),
      region: form.region || null,
      bucket,
      secretRef: `cloud-${id}`,
    };

    // The record comes first and goes last, so no secret is ever left unlisted.
    await this.ports.store.commit([{ put: 'cloudConnections', record }]);
    await this.ports.keychain.setItem(record.secretRef, JSON.stringify(form));
    await this.load();
    return record;
  }

  async remove(id: string): Promise<void> {
    await this.ports.keychain.removeItem(this.get(id).secretRef);
    await this.ports.store.commit([
      { remove: 'cloudConnections', where: { id } },
    ]);
    await this.load();
  }
}

/** The bucket that was typed, or the one that a SAS address names. */
export function bucketOf({ bucket, sasUrl }: ConnectionForm): string {
  return bucket || parseSasUrl(sasUrl)?.container || '';
}
