import { Buffer } from 'buffer';
import forge from 'node-forge';
import { z } from 'zod';
import { t } from '../../../i18n';
import type { Network } from '../../../ports/Network';
import { UserError } from '../../common/errors';
import { refusal } from '../failures';
import { encodeQuery, send } from '../requests';
import type { S3Dialect } from './s3Protocol';
import { signV4, type AccessKey } from './signV4';

const STORAGE = 'https://storage.googleapis.com';
const TOKEN_URL = 'https://oauth2.googleapis.com/token';
const READ_ONLY = 'https://www.googleapis.com/auth/devstorage.read_only';

const ASSERTION_SECONDS = 3600;
const RENEW_EARLY_SECONDS = 120;

const keyFileShape = z.object({
  client_email: z.string(),
  private_key: z.string(),
  project_id: z.string().regex(/^[\w.:-]+$/),
});

const tokenShape = z.object({
  access_token: z.string(),
  expires_in: z.number(),
});

export type ServiceAccount = z.infer<typeof keyFileShape>;

/** Null when the text is not a service account's key file. */
export function parseKeyFile(text: string): ServiceAccount | null {
  try {
    const account = keyFileShape.parse(JSON.parse(text));
    forge.pki.privateKeyFromPem(account.private_key);
    return account;
  } catch {
    return null;
  }
}

const addressOf = (bucket: string) =>
  bucket ? `${STORAGE}/${bucket}` : STORAGE;

export function hmacDialect(key: AccessKey): S3Dialect {
  return {
    addressOf,
    authorize: (address, query) => signV4(key, 'auto', address, query),
  };
}

export function serviceAccountDialect(
  network: Network,
  account: ServiceAccount,
): S3Dialect {
  let token = { value: '', renewAt: 0 };

  return {
    addressOf,

    async authorize() {
      if (Date.now() >= token.renewAt) {
        token = await fetchToken(network, account);
      }
      return {
        authorization: `Bearer ${token.value}`,
        'x-goog-project-id': account.project_id,
      };
    },
  };
}

async function fetchToken(network: Network, account: ServiceAccount) {
  const reply = await send(network, {
    method: 'POST',
    url: TOKEN_URL,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: encodeQuery({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion: signedAssertion(account),
    }),
  });

  if ([400, 401, 403].includes(reply.status)) {
    throw refusal(reply, 'unknownKey');
  }
  if (reply.status !== 200) {
    throw new UserError(t('cloud.failed', { status: reply.status }));
  }

  const granted = tokenShape.parse(JSON.parse(reply.body));
  return {
    value: granted.access_token,
    renewAt: Date.now() + (granted.expires_in - RENEW_EARLY_SECONDS) * 1000,
  };
}

/** A JSON Web Token, signed with RS256. */
function signedAssertion(account: ServiceAccount): string {
  const now = Math.floor(Date.now() / 1000);
  const claims = {
    iss: account.client_email,
    scope: READ_ONLY,
    aud: TOKEN_URL,
    iat: now,
    exp: now + ASSERTION_SECONDS,
  };

  const payload = [{ alg: 'RS256', typ: 'JWT' }, claims]
    .map(part => base64Url(Buffer.from(JSON.stringify(part))))
    .join('.');
  const signature = forge.pki
    .privateKeyFromPem(account.private_key)
    .sign(forge.md.sha256.create().update(payload));

  return `${payload}.${base64Url(Buffer.from(signature, 'binary'))}`;
}

function base64Url(bytes: Buffer): string {
  return bytes
    .toString('base64')
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}
