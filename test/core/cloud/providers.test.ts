import { generateKeyPairSync, verify } from 'node:crypto';
import {
  blankForm,
  connectionSchema,
} from '../../../src/core/cloud/connectionForm';
import { openStore } from '../../../src/core/cloud/openStore';

const { signal } = new AbortController();

const LISTING = `<ListBucketResult><EncodingType>url</EncodingType>
  <Contents><Key>a+b%2Bc.csv</Key><Size>007</Size><LastModified>2025-01-02T03:04:05Z</LastModified></Contents>
  </ListBucketResult>`;

/** A store whose network gives these replies in turn and reaches nobody. */
function storeWith(method, fields, bucket, ...replies) {
  const sent = [];
  const network = {
    async request(request) {
      sent.push(request);
      if (replies.length === 0) {
        throw new Error('unreachable');
      }
      return { status: 200, headers: {}, body: '', ...replies.shift() };
    },
  };
  const form = connectionSchema.parse({ ...blankForm(method), ...fields });

  return { store: openStore(network, form, bucket), sent };
}

const s3With = (bucket, ...replies) =>
  storeWith('s3', { keyId: 'KEY', secret: 'hush' }, bucket, ...replies);

const errorReply = (status, code, headers = {}) => ({
  status,
  headers,
  body: `<Error><Code>${code}</Code><Message>KEY hush</Message></Error>`,
});

test('S3 finds the region of a bucket', async () => {
  const moved = errorReply(301, 'PermanentRedirect', {
    'x-amz-bucket-region': 'eu-west-1',
  });
  const { store, sent } = s3With('logs', moved, { body: LISTING });

  const { objects } = await store.list('', null, signal);

  expect(objects).toEqual([
    { key: 'a b+c.csv', size: 7, modifiedAt: Date.UTC(2025, 0, 2, 3, 4, 5) },
  ]);
  expect(sent[1].headers.authorization).toContain('/eu-west-1/s3/');
  expect((await store.get('a b+c.csv', {})).url).toBe(
    'https://logs.s3.eu-west-1.amazonaws.com/a%20b%2Bc.csv',
  );
});

test('dots in a bucket or a key never change where a request goes', async () => {
  const { url } = await s3With('my.logs').store.get('../other/a.csv', {});

  expect(new URL(url).href).toBe(
    'https://s3.us-east-1.amazonaws.com/my.logs/..%2Fother%2Fa.csv',
  );
});

test.each([
  [
    errorReply(403, 'SignatureDoesNotMatch'),
    'Refusal',
    /secret does not match/,
  ],
  [errorReply(400, 'ExpiredToken'), 'Refusal', /expired/],
  [errorReply(403, 'AccessDenied'), 'Refusal', /type the name of a bucket/],
  [
    errorReply(403, 'AuthenticationFailed', {
      date: new Date(0).toUTCString(),
    }),
    'Refusal',
    /clock/,
  ],
  [errorReply(503, 'SlowDown'), 'UserError', /503/],
  [{ body: '<html>Welcome</html>' }, 'UserError', /Check the endpoint/],
])(
  'a failure is explained in our own words (%#)',
  async (reply, name, message) => {
    const error = await s3With('', reply)
      .store.listBuckets(signal)
      .catch(thrown => thrown);

    expect(error.name).toBe(name);
    expect(error.message).toMatch(message);
    expect(error.message).not.toMatch(/KEY|hush/);
  },
);

test('an unreachable provider is "No connection"', async () => {
  await expect(s3With('').store.listBuckets(signal)).rejects.toThrow(
    'No connection',
  );
});

test('a service account trades a signed assertion for one token', async () => {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
  });
  const keyFile = JSON.stringify({
    client_email: 'reader@example.org',
    project_id: 'reports',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  });
  const grant = {
    body: JSON.stringify({ access_token: 'granted', expires_in: 3599 }),
  };
  const { store, sent } = storeWith(
    'serviceAccount',
    { keyFile },
    'logs',
    grant,
    { body: LISTING },
  );

  await store.list('', null, signal);
  const target = await store.get('a.csv', {});

  const [header, claims, signature] = new URLSearchParams(sent[0].body)
    .get('assertion')
    .split('.');
  expect(
    verify(
      'sha256',
      Buffer.from(`${header}.${claims}`),
      publicKey,
      Buffer.from(signature, 'base64url'),
    ),
  ).toBe(true);
  expect(JSON.parse(Buffer.from(claims, 'base64url'))).toMatchObject({
    iss: 'reader@example.org',
    aud: sent[0].url,
  });
  expect(target.headers.authorization).toBe('Bearer granted');
  expect(sent).toHaveLength(2);
});

test('Azure reads past an empty page, and decodes encoded names', async () => {
  const page = (containers, marker) => ({
    body: `\uFEFF<?xml version="1.0"?><EnumerationResults><Containers>${containers}</Containers><NextMarker>${marker}</NextMarker></EnumerationResults>`,
  });
  const { store, sent } = storeWith(
    'sas',
    { sasUrl: 'https://acme.blob.core.windows.net/?sv=1&ss=b&sig=a%2Bb' },
    '',
    page('', 'm/2'),
    page('<Container><Name Encoded="true">a%EF%BF%BF</Name></Container>', ''),
  );

  expect(await store.listBuckets(signal)).toEqual(['a\uFFFF']);
  expect(sent[1].url).toMatch(/marker=m%2F2&sv=1&ss=b&sig=a%2Bb$/);
});

test.each([
  ['s3', { keyId: 'K', secret: 's', region: 'x.example.org/' }, 'region'],
  ['s3', { keyId: 'K\r\nX: y', secret: 's' }, 'keyId'],
  ['hmac', { keyId: 'K', secret: 's', bucket: '../b' }, 'bucket'],
  ['serviceAccount', { keyFile: '{}' }, 'keyFile'],
  [
    'connectionString',
    { connectionString: 'AccountName=acme' },
    'connectionString',
  ],
  ['sas', { sasUrl: 'https://acme.blob.core.windows.net/logs' }, 'sasUrl'],
])('the %s form points at the wrong field (%#)', (method, fields, field) => {
  const { error } = connectionSchema.safeParse({
    ...blankForm(method),
    ...fields,
  });

  expect(error.issues.map(issue => issue.path)).toEqual([[field]]);
});
