import { startBucketServer } from '../../../dev/standIns/bucket/bucketServer';
import { DEMO_LOGIN } from '../../../dev/standIns/bucket/demoLogin';
import { blankForm } from '../../../src/core/cloud/connectionForm';
import { TABLE_KEYS } from '../../../src/ports/SheetStore';
import { openCore } from '../../support/core';
import { halted, importedSheets } from '../../support/downloads';
import { cleanUpLater } from '../../support/scratch';

const { signal } = new AbortController();

async function connected() {
  const server = await startBucketServer();
  cleanUpLater(server.close);

  const core = await openCore();
  const form = { ...blankForm('s3'), ...DEMO_LOGIN, endpoint: server.url };
  const connection = await core.cloud.connect('s3', form, signal);
  const [bucket] = await core.cloud.listBuckets(connection.id, signal);

  return {
    core,
    form,
    connection,
    ref: { connectionId: connection.id, bucket },
  };
}

test('secrets live only in the keychain, and go with the connection', async () => {
  const { core, connection, ref } = await connected();
  const { keychain, store } = core.ports;

  const { objects } = await core.cloud.list(ref, 'sales/2025/', null, signal);
  await core.remote.import(
    core.cloud.file(ref, objects[0], jest.fn()),
    async () => null,
  );
  expect(await importedSheets(core, 1)).toMatchObject([
    { rowCount: 28, sourceType: 'cloud' },
  ]);

  const records = await Promise.all(
    Object.keys(TABLE_KEYS).map(table => store.list(table)),
  );
  expect(JSON.stringify(records)).not.toContain(DEMO_LOGIN.secret);
  expect(await keychain.getItem(connection.secretRef)).toContain(
    DEMO_LOGIN.secret,
  );

  await core.cloud.connections.remove(connection.id);
  expect(await keychain.getItem(connection.secretRef)).toBeNull();
  expect(await store.list('cloudConnections')).toEqual([]);
});

test('a refused edit leaves the working credentials in place', async () => {
  const { core, form, connection } = await connected();

  await expect(
    core.cloud.connect(
      's3',
      { ...form, secret: 'wrong' },
      signal,
      connection.id,
    ),
  ).rejects.toThrow(/secret does not match/);
  expect(await core.cloud.connections.form(connection.id)).toMatchObject(
    DEMO_LOGIN,
  );
});

test('a download that is refused reports the refusal', async () => {
  const { core, form, connection, ref } = await connected();
  const onRefused = jest.fn();
  await core.cloud.connections.save(
    's3',
    { ...form, keyId: 'REVOKED' },
    connection.id,
  );

  core.remote.import(
    core.cloud.file(ref, { key: 'stores.jsonl', size: 1 }, onRefused),
    async () => null,
  );

  expect((await halted(core)).message).toMatch(/does not know this key/);
  expect(onRefused).toHaveBeenCalledTimes(1);
});
