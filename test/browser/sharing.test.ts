import { button, importFiles, see } from '../../dev/driver/actions';
import { seeCells } from '../../dev/driver/grid';
import {
  approving,
  connectClient,
  openOwner,
  sessionOf,
  urlOf,
  wrongCode,
} from '../core/sharing/support';
import { openApp } from '../support/browser/openApp';
import { scratchFile } from '../support/scratch';

async function openSharing(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Sharing').click();
}

/** Turns sharing on, and opens the address that it shows in a second browser. */
async function openPeer(page) {
  await page.getByRole('switch', { name: 'Share on this network' }).click();

  const peer = await page.context().browser().newPage();
  await peer.goto(await shownAddress(page));
  return peer;
}

async function shownAddress(page) {
  return `http://${await page.getByText(/^127\.0\.0\.1:\d+$/).innerText()}`;
}

async function shownCode(page) {
  const digits = page.getByRole('img', { name: /^Pairing code/ });
  return (await digits.innerText()).replace(/\D/g, '');
}

async function enterCode(peer, code) {
  await peer.getByLabel('Pairing code').fill(code);
  await Promise.all([peer.waitForEvent('load'), button(peer, 'Pair').click()]);
}

test('Acceptance check 11: five wrong codes from a peer lock the code', async () => {
  const { page } = await openApp();
  await openSharing(page);
  const peer = await openPeer(page);
  const code = await shownCode(page);

  for (let attempt = 0; attempt < 5; attempt++) {
    await enterCode(peer, wrongCode(code));
  }
  await see(page, 'Code locked');

  await enterCode(peer, code);
  expect(await peer.getByRole('alert').innerText()).toContain('is locked');
  await see(page, 'No devices yet');

  await page.reload();
  await openSharing(page);
  await see(page, 'Code locked');

  await button(page, 'New code').click();
  await peer.goto(await shownAddress(page));
  await enterCode(peer, await shownCode(page));
  await button(page, 'Revoke Assistant').waitFor();
  await see(page, 'Paired devices see nothing until');
});

test('an assistant set up from the pairing page queries until it is revoked', async () => {
  const { page } = await openApp();
  await importFiles(
    page,
    scratchFile('sales.csv', 'city,amount\nOslo,10\nLima,4\n'),
    scratchFile('payroll.csv', 'person,salary\nAda,91000\n'),
  );

  await openSharing(page);
  await button(page, 'Choose sheets and folders').click();
  await page.getByRole('checkbox', { name: 'sales' }).click();
  await button(page, 'Done').click();

  const peer = await openPeer(page);
  await peer.getByLabel('Name for this device').fill('Laptop');
  await enterCode(peer, await shownCode(page));

  const settings = JSON.parse(await peer.locator('pre').first().innerText());
  const { url, headers } = settings.mcpServers.longsheet;
  const { call } = await connectClient(url, headers);
  expect((await call('list_sheets')).sheets).toMatchObject([{ name: 'sales' }]);

  const answer = call('run_query', { sql: 'SELECT sum(amount) FROM sales' });
  await see(page, 'Asked by Laptop');
  await button(page, 'Run').click();
  expect((await answer).rows).toEqual([[14]]);
  await see(page, 'Answer sent to “Laptop”');

  await button(page, 'Revoke Laptop').click();
  await see(page, 'No devices yet');
  expect((await fetch(url, { method: 'POST', headers })).status).toBe(401);
});

test('Connect to another device imports a sheet once its owner approves', async () => {
  const [owner, { page }] = await Promise.all([openOwner(), openApp()]);
  const code = sessionOf(owner).pairingCode;

  await openSharing(page);
  await button(page, 'Connect to another device').click();
  await page.getByRole('textbox', { name: 'Address' }).fill(urlOf(owner));

  await page.getByLabel('Pairing code').fill(wrongCode(code));
  await button(page, 'Connect').click();
  await see(page, '4 attempts are left');

  await page.getByLabel('Pairing code').fill(code);
  await button(page, 'Connect').click();
  await button(page, 'sales').click();
  await see(page, 'Waiting for its owner');

  await approving(owner, seeCells(page, 'amount', ['10.50', '4.25', '1.00']));
});

async function connectToDevice(owner, code) {
  const { page } = await openApp();

  await openSharing(page);
  await button(page, 'Connect to another device').click();
  await page.getByRole('textbox', { name: 'Address' }).fill(urlOf(owner));
  await page.getByLabel('Pairing code').fill(code);
  await button(page, 'Connect').click();
  return page;
}

test('a second tap on Connect does not resubmit a refused code', async () => {
  const owner = await openOwner();
  const page = await connectToDevice(
    owner,
    wrongCode(sessionOf(owner).pairingCode),
  );
  await see(page, '4 attempts are left');

  await button(page, 'Connect').click();
  await see(page, 'Enter the code’s six digits.');

  expect(sessionOf(owner).wrongAttempts).toBe(1);
});

test('a revoked device is offered to pair again at the same address', async () => {
  const owner = await openOwner();
  const page = await connectToDevice(owner, sessionOf(owner).pairingCode);
  await button(page, 'sales').waitFor();

  await owner.sharing.session.revoke(sessionOf(owner).peers[0]);
  await button(page, 'sales').click();
  await button(page, 'Pair again').click();

  const address = page.getByRole('textbox', { name: 'Address' });
  expect(await address.inputValue()).toBe(new URL(urlOf(owner)).host);
});
