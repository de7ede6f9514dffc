import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { SignatureV4 } from '@smithy/signature-v4';
import type { HttpHeaders } from '../../../ports/Network';
import type { Query } from '../requests';

export interface AccessKey {
  keyId: string;
  secret: string;
  sessionToken?: string;
}

type Data = string | ArrayBuffer | ArrayBufferView;

function bytesOf(data: Data): Uint8Array {
  return typeof data === 'string'
    ? utf8ToBytes(data)
    : new Uint8Array(data as ArrayBuffer);
}

/** The hash in the form that the signer asks for. Hermes has no Web Crypto. */
class Sha256 {
  private readonly hash;

  constructor(secret?: Data) {
    this.hash = secret ? hmac.create(sha256, bytesOf(secret)) : sha256.create();
  }

  update(data: Data): void {
    this.hash.update(bytesOf(data));
  }

  async digest(): Promise<Uint8Array> {
    return this.hash.digest();
  }
}

/** The headers that sign a GET with AWS Signature Version 4. */
export async function signV4(
  key: AccessKey,
  region: string,
  address: string,
  query: Query,
  signingDate = new Date(),
): Promise<HttpHeaders> {
  const { protocol, host, hostname, pathname } = new URL(address);

  const signer = new SignatureV4({
    service: 's3',
    region,
    sha256: Sha256,
    uriEscapePath: false,
    credentials: {
      accessKeyId: key.keyId,
      secretAccessKey: key.secret,
      sessionToken: key.sessionToken || undefined,
    },
  });

  const { headers } = await signer.sign(
    {
      method: 'GET',
      protocol,
      hostname,
      // A key's slashes are signed bare, however they travel.
      path: pathname.replaceAll('%2F', '/'),
      query,
      headers: { host },
    },
    { signingDate },
  );

  // The system's HTTP client sets this itself.
  delete headers.host;
  return headers;
}
