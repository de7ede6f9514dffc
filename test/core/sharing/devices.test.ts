import { randomBytes } from 'node:crypto';
import { createStandInBilling } from '../../../dev/standIns/billing';
import { isLogSheet } from '../../../src/core/logs/logRoles';
import { connectSchema } from '../../../src/core/sharing/copies/connectForm';
import { Unpaired } from '../../../src/core/sharing/copies/OtherDevice';
import { textOf, valueOf } from '../../../src/core/storage/rowColumns';
import { importText, openCore, testPorts, until } from '../../support/core';
import { halted } from '../../support/downloads';
import { accessLine } from '../logs/support';
import {
  approving,
  openOwner,
  requestsShown,
  sessionOf,
  share,
  urlOf,
  wrongCode,
} from './support';

const ORDERS = `zip,price,day,seen,paid,note
00501,"$1,234.50",31/01/2024,2024-01-31T10:00:00+02:00,TRUE,=1+1
10001,N/A,13/02/2024,2024-02-13T09:30:00Z,false,"two
lines"
,$7.00,,,,Tromsø 🌍
`;

async function connectGuest(owner, ports = testPorts()) {
  const core = await openCore(ports);
  const device = core.sharing.otherDevice;

  await device.connect({
    address: urlOf(owner),
    code: sessionOf(owner).pairingCode,
  });
  return { ...core, device };
}

/** Every cell's value and text, with the columns' types and the margin. */
async function contentsOf({ database, sheets }, sheetId) {
  const { sheet, columns, margin, sql } = await sheets.snapshot(sheetId);
  const cells = columns.map(
    ({ index }) => `${valueOf(index)}::VARCHAR, ${textOf(index)}`,
  );

  return {
    name: sheet.name,
    columns: columns.map(({ name, sqlType, isUtc }) => [name, sqlType, isUtc]),
    rows: await database.rows(`SELECT ${cells} FROM (${sql()})`),
    margin: margin.map(({ row, col, text }) => [row, col, text]),
  };
}

async function importedContents(guest, importing) {
  const { sheetIds } = await (await importing).finished;
  return contentsOf(guest, sheetIds[0]);
}

test('a copy has every cell as its owner sees it', async () => {
  const owner = await openOwner();
  const orders = await importText(owner, ORDERS, 'orders.csv');
  await share(owner, orders);
  await owner.editor.columns.save(orders.id, {
    name: 'twice',
    formula: '=B1*2',
  });
  await owner.editor.setCells(orders.id, [
    { row: 2, col: 0, input: '00002' },
    { row: 2, col: 2, input: 'soon' },
    { row: 3, col: 1, input: '=SUM(B1:B3)' },
    { row: 0, col: 8, input: "'=checked" },
  ]);

  const guest = await connectGuest(owner);
  const listed = await guest.device.list();
  expect(listed.map(sheet => sheet.name)).toEqual(['sales', 'orders']);

  const offer = await approving(owner, guest.device.askFor(listed[1]));
  const copy = await importedContents(guest, guest.device.import(offer));

  expect(copy).toEqual(await contentsOf(owner, orders.id));
  expect(copy.rows[0].slice(0, 4)).toEqual([
    '00501',
    '00501',
    '1234.50',
    '$1,234.50',
  ]);
  expect(copy.rows.map(row => row.at(-1))).toEqual(['2469', '#VALUE!', '14']);
  expect(copy.margin).toHaveLength(2);
});

test('a sheet with no rows is copied too', async () => {
  const owner = await openOwner();
  const empty = await importText(owner, 'city,amount\n', 'empty.csv');
  await share(owner, empty);

  const guest = await connectGuest(owner);
  const offer = await approving(owner, guest.device.askFor(empty));

  expect(await importedContents(guest, guest.device.import(offer))).toEqual(
    await contentsOf(owner, empty.id),
  );
});

test('no copy is made of a sheet that is unshared, declined or no longer wanted', async () => {
  const owner = await openOwner();
  const { device } = await connectGuest(owner);

  await expect(device.askFor(owner.payroll)).rejects.toThrow('isn’t shared');

  const declined = device.askFor(owner.sales);
  owner.sharing.approvals.decline((await requestsShown(owner))[0].id);
  await expect(declined).rejects.toThrow('declined');

  const controller = new AbortController();
  const withdrawn = device.askFor(owner.sales, controller.signal);
  await requestsShown(owner);
  controller.abort();

  await expect(withdrawn).rejects.toThrow();
  await requestsShown(owner, 0);
});

describe('a copy of many slices', () => {
  let owner, guest, sheet, offer, offsets;

  /** Runs once, as the owner is about to read its third slice. */
  function midway(interrupt) {
    const { files } = owner.ports;
    const { readBytes } = files;

    offsets = [];
    files.readBytes = async (path, offset, length) => {
      if (offsets.push(offset) === 3) {
        await until(guest.downloads.state, ([file]) => file.receivedBytes > 0);
        await interrupt();
      }
      return readBytes(path, offset, length);
    };
  }

  beforeEach(async () => {
    const rows = Array.from(
      { length: 20_000 },
      (_, n) => `${n},k${randomBytes(32).toString('hex')}`,
    );

    owner = await openOwner();
    sheet = await importText(owner, `n,key\n${rows.join('\n')}`, 'keys.csv');
    await share(owner, sheet);

    guest = await connectGuest(owner);
    offer = await approving(owner, guest.device.askFor(sheet));
  });

  test('resumes after a cut, with no second approval', async () => {
    midway(() => Promise.reject(new Error('Cut')));
    const importing = guest.device.import(offer);

    guest.downloads.retry((await halted(guest)).id);

    expect(await importedContents(guest, importing)).toEqual(
      await contentsOf(owner, sheet.id),
    );
    expect(offsets.filter(offset => offset === 0)).toHaveLength(1);
  });

  test('stops for good when its sheet is unshared', async () => {
    midway(() => share(owner, sheet, false));
    void guest.device.import(offer);

    guest.downloads.retry((await halted(guest)).id);

    expect((await halted(guest)).message).toContain('no longer available');
    expect(offsets).toHaveLength(3);
    expect(guest.library.state.get().sheets).toEqual([]);
  });
});

test('a copy over the plan’s limit opens Upgrade and makes no sheet', async () => {
  const owner = await openOwner();
  const billing = createStandInBilling({
    tier: 'pro',
    isOnline: async () => true,
  });
  const guest = await connectGuest(owner, testPorts({ billing }));

  const offer = await approving(owner, guest.device.askFor(owner.sales));
  const importing = guest.device.import({ ...offer, size: 1_000_000_001 });

  await until(guest.plans.state, plan => plan.blocked);
  guest.plans.decline();

  expect(await importing).toBeNull();
  expect(guest.library.state.get().sheets).toEqual([]);
});

test('a pairing is remembered until either side ends it', async () => {
  const owner = await openOwner();
  const before = await connectGuest(owner);
  await before.close();

  const device = (await openCore(before.ports)).sharing.otherDevice;
  await device.recall();
  expect(await device.list()).toHaveLength(1);

  await device.disconnect();
  await until(owner.sharing.session.state, ({ peers }) => peers.length === 0);

  const revoked = await connectGuest(owner);
  await owner.sharing.session.revoke(sessionOf(owner).peers[0]);
  await expect(revoked.device.list()).rejects.toThrow(Unpaired);

  const code = wrongCode(sessionOf(owner).pairingCode);
  await expect(device.connect({ address: urlOf(owner), code })).rejects.toThrow(
    '4 attempts are left',
  );
});

test.each([
  ['192.168.1.20', 'http://192.168.1.20:8470'],
  [' HTTP://100.70.1.2:9000/ ', 'http://100.70.1.2:9000'],
  ['Tablet.local', 'http://tablet.local:8470'],
  ['example.com', undefined],
  ['203.0.113.5:8470', undefined],
  ['192.168.1.300', undefined],
])('the typed address "%s" is read as %s', (address, origin) => {
  const { data } = connectSchema.safeParse({ address, code: '123456' });
  expect(data?.address).toBe(origin);
});

test('the copy of a log sheet is a log sheet', async () => {
  const owner = await openOwner();
  await share(owner, await importText(owner, accessLine(1), 'access.log'));
  const guest = await connectGuest(owner);
  const [, log] = await guest.device.list();

  const offer = await approving(owner, guest.device.askFor(log));
  await (
    await guest.device.import(offer)
  )?.finished;

  const [copy] = guest.library.state.get().sheets;
  expect(isLogSheet(copy.columns)).toBe(true);
});
