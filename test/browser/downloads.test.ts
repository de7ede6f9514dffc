import { button, chooseFromAddMenu, see } from '../../dev/driver/actions';
import { seeCells } from '../../dev/driver/grid';
import { DEMO_LOGIN } from '../../dev/standIns/bucket/demoLogin';
import { openApp } from '../support/browser/openApp';
import { httpServer } from '../support/httpServer';

const field = (page, label) => page.getByLabel(label, { exact: true });

test('Acceptance check 10: a sample tapped offline shows "No connection" with Retry', async () => {
  const { page } = await openApp({
    query: '?offline=1',
    viewport: { width: 1280, height: 900 },
  });

  await chooseFromAddMenu(page, 'Sample datasets');
  await button(page, 'Taxi trips').click();
  await see(page, 'No connection');
  expect(await button(page, 'Retry').isVisible()).toBe(true);

  await page.getByRole('checkbox', { name: 'Offline' }).uncheck();
  await button(page, 'Retry').click();

  await page
    .getByRole('heading', { name: 'Taxi trips' })
    .waitFor({ timeout: 90_000 });
  await see(page, '1,000,000 rows');
  await see(page, 'Zones');

  await button(page, 'Back').click();
  await chooseFromAddMenu(page, 'Sample datasets');
  await button(page, /^Taxi trips In your Library/).click();
  await page
    .getByRole('heading', { name: 'Taxi trips', exact: true })
    .waitFor();
});

test('a web link explains a bad address and a 404, then opens its file', async () => {
  const server = await httpServer((request, response) => {
    response.statusCode = request.url === '/towns.csv' ? 200 : 404;
    response.end('town,people\nQuillby,120\nOssery,75\n');
  });
  const { page } = await openApp();

  async function submit(link) {
    await field(page, 'Link').fill(link);
    await button(page, 'Download and open').click();
  }

  await chooseFromAddMenu(page, 'Web link');
  await submit('my file');
  await see(page, 'not a web address');
  await submit(`${server.url}/missing.csv`);
  await see(page, 'no file at that address');
  await submit(`${server.url}/towns.csv`);

  await seeCells(page, 'town', ['Quillby', 'Ossery']);
  expect(server.requests.map(({ url }) => url)).toEqual([
    '/missing.csv',
    '/towns.csv',
  ]);

  await button(page, 'Back').click();
  await button(page, 'towns').waitFor();
  expect(await button(page, 'Retry').count()).toBe(0);
});

test('a wrong secret stays on the form, and the right one opens an object', async () => {
  const { page } = await openApp();

  async function connectWith(secret) {
    await field(page, 'Secret key').fill(secret);
    await button(page, 'Save and connect').click();
  }

  await chooseFromAddMenu(page, 'Cloud bucket');
  await button(page, 'Edit Demo bucket').click();
  await connectWith('wrong');
  await see(page, 'The secret does not match the key');
  await connectWith(DEMO_LOGIN.secret);

  for (const name of ['demo-exports', 'sales', '2025']) {
    await button(page, name).click();
  }
  await see(page, 'january.csv');
  await field(page, 'Filter by name').fill('FEB');
  await button(page, 'january.csv').waitFor({ state: 'hidden' });

  await button(page, 'february.csv').click();
  await button(page, /^Open · /).click();
  await seeCells(page, 'day', ['2025-02-01', '2025-02-02']);
});
