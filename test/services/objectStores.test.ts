import {
  BlobServiceClient,
  ContainerSASPermissions,
  AccountSASPermissions,
} from '@azure/storage-blob';
import { randomBytes } from 'node:crypto';
import pLimit from 'p-limit';
import {
  blankForm,
  connectionSchema,
} from '../../src/core/cloud/connectionForm';
import { Refusal } from '../../src/core/cloud/failures';
import { hmacDialect } from '../../src/core/cloud/providers/google';
import { createS3ProtocolStore } from '../../src/core/cloud/providers/s3Protocol';
import { openCore } from '../support/core';
import { download } from '../support/downloads';
import { scratchFolder } from '../support/scratch';
import { startProgram } from './servers';

const { signal } = new AbortController();

const BUCKET = 'exports';
const SECRET = randomBytes(30).toString('base64');
const WRONG_SECRET = randomBytes(30).toString('base64');

const MANY = Array.from(
  { length: 2500 },
  (_, index) => `many/${String(index).padStart(4, '0')}`,
);
const ODD_PREFIX = 'odd + ends/';
const ODD = [
  'two  spaces.csv',
  ' padded ',
  'a+b=c&d.csv',
  '100%25 #1?.csv',
  "it's (1)*!.csv",
  '<a>"b".csv',
  'Łódź 京都 🌿.csv',
  '007',
].map(name => ODD_PREFIX + name);

const contentOf = key =>
  `key,length\n${Buffer.from(key).toString('base64')},${key.length}\n`;
const KEYS = [...MANY, ...ODD, 'top.csv'];

let s3Url;
let azureUrl;

const connectionString = key =>
  `DefaultEndpointsProtocol=http;AccountName=acme;AccountKey=${key};BlobEndpoint=${azureUrl}/acme;`;
const azureClient = key =>
  BlobServiceClient.fromConnectionString(connectionString(key));
const inAnHour = () => new Date(Date.now() + 3_600_000);

beforeAll(async () => {
  const folder = scratchFolder(
    Object.fromEntries(KEYS.map(key => [`${BUCKET}/${key}`, contentOf(key)])),
  );
  s3Url = await startProgram('rclone', port => [
    'serve',
    's3',
    folder,
    `--addr=127.0.0.1:${port}`,
    `--auth-key=KEY,${SECRET}`,
  ]);

  process.env.AZURITE_ACCOUNTS = `acme:${SECRET}`;
  azureUrl = await startProgram('azurite-blob', port => [
    '--blobHost',
    '127.0.0.1',
    '--blobPort',
    port,
    '--disableTelemetry',
    '--inMemoryPersistence',
    '--skipApiVersionCheck',
    '--silent',
  ]);

  const { containerClient } = await azureClient(SECRET).createContainer(BUCKET);
  const limit = pLimit(8);
  await Promise.all(
    KEYS.map(key =>
      limit(() =>
        containerClient
          .getBlockBlobClient(key)
          .uploadData(Buffer.from(contentOf(key))),
      ),
    ),
  );
}, 300_000);

describe.each([
  ['S3', 's3', 's3', secret => ({ keyId: 'KEY', secret, endpoint: s3Url })],
  [
    'Azure, by key',
    'azure',
    'connectionString',
    key => ({ connectionString: connectionString(key) }),
  ],
  [
    'Azure, by account SAS',
    'azure',
    'sas',
    key => ({
      sasUrl: azureClient(key).generateAccountSasUrl(
        inAnHour(),
        AccountSASPermissions.parse('rl'),
      ),
    }),
  ],
])('%s', (_, provider, method, fieldsFor) => {
  const formFor = secret =>
    connectionSchema.parse({ ...blankForm(method), ...fieldsFor(secret) });

  let core;
  let ref;
  beforeAll(async () => {
    core = await openCore();
    const { id } = await core.cloud.connect(provider, formFor(SECRET), signal);
    ref = { connectionId: id, bucket: BUCKET };
  });

  test('lists buckets, prefixes and objects, and imports one', async () => {
    expect(await core.cloud.listBuckets(ref.connectionId, signal)).toEqual([
      BUCKET,
    ]);

    const { prefixes, objects } = await core.cloud.list(ref, '', null, signal);
    expect(prefixes.sort()).toEqual(['many/', ODD_PREFIX]);
    expect(objects).toMatchObject([
      { key: 'top.csv', size: contentOf('top.csv').length },
    ]);
    expect(Math.abs(objects[0].modifiedAt - Date.now())).toBeLessThan(
      3_600_000,
    );

    const started = await core.remote.import(
      core.cloud.file(ref, objects[0], jest.fn()),
      async () => null,
    );
    const { sheetIds } = await started.finished;
    expect(core.library.sheet(sheetIds[0])).toMatchObject({
      status: 'ready',
      rowCount: 1,
    });
  });

  test('pages through 2,500 keys', async () => {
    const pages = [];
    do {
      pages.push(
        await core.cloud.list(
          ref,
          'many/',
          pages.at(-1)?.nextPage ?? null,
          signal,
        ),
      );
    } while (pages.at(-1).nextPage);

    expect(pages).toHaveLength(3);
    expect(pages.flatMap(page => page.objects.map(({ key }) => key))).toEqual(
      MANY,
    );
  });

  test('lists and downloads awkward names', async () => {
    const { objects } = await core.cloud.list(ref, ODD_PREFIX, null, signal);
    expect(objects.map(({ key }) => key).sort()).toEqual([...ODD].sort());

    for (const object of objects) {
      const { id, target } = core.cloud.file(ref, object, jest.fn());
      const { bytes } = await download(core, id, { target });
      expect(String(bytes)).toBe(contentOf(object.key));
    }
  });

  test('signs a request that resumes', async () => {
    const range = { range: 'bytes=4-' };
    const { url, headers } = await core.cloud
      .file(ref, { key: 'top.csv' }, jest.fn())
      .target(range);

    const reply = await core.ports.network.request(
      { method: 'GET', url, headers: { ...range, ...headers } },
      signal,
    );
    expect(reply.body).toBe(contentOf('top.csv').slice(4));
  });

  test('refuses a wrong secret', async () => {
    await expect(
      core.cloud.connect(provider, formFor(WRONG_SECRET), signal),
    ).rejects.toThrow(Refusal);
  });
});

test('a SAS for one container opens that container', async () => {
  const { cloud } = await openCore();
  const sasUrl = await azureClient(SECRET)
    .getContainerClient(BUCKET)
    .generateSasUrl({
      expiresOn: inAnHour(),
      permissions: ContainerSASPermissions.parse('rl'),
    });

  const { id, bucket } = await cloud.connect(
    'azure',
    { ...blankForm('sas'), sasUrl },
    signal,
  );

  expect(
    (await cloud.list({ connectionId: id, bucket }, '', null, signal)).objects,
  ).toHaveLength(1);
  await expect(cloud.listBuckets(id, signal)).rejects.toThrow(
    /type the name of a bucket/,
  );
});

test("Google's HMAC signature passes an S3 server's check", async () => {
  const { network } = (await openCore()).ports;
  const storeFor = secret =>
    createS3ProtocolStore(
      network,
      {
        ...hmacDialect({ keyId: 'KEY', secret }),
        addressOf: bucket => `${s3Url}/${bucket}`,
      },
      BUCKET,
    );

  expect(
    (await storeFor(SECRET).list(ODD_PREFIX, null, signal)).objects,
  ).toHaveLength(ODD.length);
  await expect(storeFor(WRONG_SECRET).list('', null, signal)).rejects.toThrow(
    Refusal,
  );
});
