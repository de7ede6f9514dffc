import { truncateSync } from 'node:fs';
import {
  button,
  chooseFromAddMenu,
  importFiles,
  see,
} from '../../dev/driver/actions';
import { seeCells } from '../../dev/driver/grid';
import { openApp } from '../support/browser/openApp';
import { scratchFile } from '../support/scratch';

test('Acceptance check 1: a 200 MB file on Free opens Upgrade and makes no sheet', async () => {
  const { page } = await openApp({ query: '?plan=free' });
  const path = scratchFile('big.csv', 'city,total\nOslo,3\n');
  truncateSync(path, 200_000_000);

  await importFiles(page, path);
  await page.getByRole('heading', { name: 'Upgrade' }).waitFor();
  await see(page, '“big.csv” is 200 MB. Free opens files up to 150 MB.');

  await button(page, 'Close').click();
  await see(page, 'No sheets yet');
  await page.reload();
  await see(page, 'No sheets yet');
});

test('a purchase carries on with the import that was waiting', async () => {
  const { page } = await openApp({ query: '?plan=free' });
  const rows = Buffer.alloc(150_000_000, `Oslo,${'7'.repeat(9)}\n`);

  await importFiles(
    page,
    scratchFile('big.csv', Buffer.concat([Buffer.from('city,total\n'), rows])),
  );
  await see(page, 'Free for 7 days, then $29.99 a year.');
  await button(page, 'Start 7-day free trial').click();

  await seeCells(page, 'city', ['Oslo', 'Oslo']);
});

test.each([
  ['store=refuse', 'The store refused the purchase.'],
  ['store=pending', 'Waiting for approval'],
])('with %s, Upgrade stays open and says so', async (query, message) => {
  const { page } = await openApp({ query: `?plan=free&${query}` });

  await chooseFromAddMenu(page, 'Cloud bucket');
  await page.getByRole('radio', { name: 'Unlimited' }).click();
  await button(page, 'Buy Unlimited for $119.99').click();

  await see(page, message);
  await see(page, 'Cloud buckets come with Pro');
});
