import { t } from '../../i18n';
import type { Network } from '../../ports/Network';
import type { ObjectStore } from '../../ports/ObjectStore';
import { parseTypedAddress, withoutQuery } from '../common/webAddress';
import type { ConnectionForm } from './connectionForm';
import { Refusal } from './failures';
import { amazonDialect } from './providers/amazon';
import { createAzureStore } from './providers/azure';
import {
  accountWithKey,
  parseConnectionString,
  parseSasUrl,
  type AzureAccount,
} from './providers/azureAccount';
import {
  hmacDialect,
  parseKeyFile,
  serviceAccountDialect,
} from './providers/google';
import { createS3ProtocolStore, type S3Dialect } from './providers/s3Protocol';

export function openStore(
  network: Network,
  form: ConnectionForm,
  bucket: string,
): ObjectStore {
  const s3 = (dialect: S3Dialect) =>
    createS3ProtocolStore(network, dialect, bucket);
  const azure = (account: AzureAccount | null) =>
    createAzureStore(network, usable(account), bucket);

  switch (form.method) {
    case 's3': {
      const url = parseTypedAddress(form.endpoint);
      return s3(
        amazonDialect({ ...form, endpoint: url ? withoutQuery(url) : '' }),
      );
    }
    case 'hmac':
      return s3(hmacDialect(form));
    case 'serviceAccount':
      return s3(
        serviceAccountDialect(network, usable(parseKeyFile(form.keyFile))),
      );
    case 'accountKey':
      return azure(accountWithKey(form.account, form.accountKey));
    case 'connectionString':
      return azure(parseConnectionString(form.connectionString));
    case 'sas':
      return azure(parseSasUrl(form.sasUrl));
  }
}

function usable<T>(credentials: T | null): T {
  if (!credentials) {
    throw new Refusal(t('cloud.secretsGone'));
  }
  return credentials;
}
