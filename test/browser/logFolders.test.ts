import { rmSync, truncateSync } from 'node:fs';
import { basename, join } from 'node:path';
import { button, importFolder, see } from '../../dev/driver/actions';
import {
  chooseFromColumnMenu,
  grid,
  seeCells,
  tapCell,
} from '../../dev/driver/grid';
import { SIZE_LIMITS } from '../../src/core/plans/tiers';
import { accessLine, accessLines, logFolder } from '../core/logs/support';
import { openApp } from '../support/browser/openApp';

const MIXED_LOGS = {
  'access.log':
    accessLine(1) +
    accessLine(3, { status: 502, ip: '192.0.2.9' }) +
    accessLine(5),
  'error.log':
    '2025/03/14 09:00:02 [error] 54#0: *1 timed out, client: 192.0.2.9, server: shop\n',
};

async function openFolder(files, query = '') {
  const folder = logFolder(files);
  const { page } = await openApp({ query });

  await importFolder(page, folder.path);
  await see(page, 'Nothing new has been logged.');

  const openSheet = () => button(page, basename(folder.path)).click();
  return { page, folder, openSheet };
}

test('from an error, Follow this IP includes the lines of the error log', async () => {
  const { page, openSheet } = await openFolder(MIXED_LOGS);
  await openSheet();

  await button(page, 'Next error').click();
  await button(page, 'Cell menu').click();
  await button(page, 'Follow this IP').click();

  await see(page, '2 of 4 rows');
  await seeCells(page, 'file', ['error.log', 'access.log']);
});

test('a tap on a row of mixed logs shows its message', async () => {
  const { page, openSheet } = await openFolder(MIXED_LOGS);
  await openSheet();

  await tapCell(page, 4, 'time');

  await button(page, /^error · .* timed out/).waitFor();
});

test('Next error keeps its cell on screen when that row widens a column', async () => {
  const failure = accessLine(901, { status: 500, url: `/${'x'.repeat(30)}` });
  const { page, openSheet } = await openFolder({
    'a.log': accessLines(1, 900) + failure,
  });
  await openSheet();

  await button(page, 'Next error').click();
  await button(page, /^500 · /).waitFor();

  const statusCell = grid(page).getByText('500', { exact: true });
  await (await statusCell.elementHandle())!.waitForElementState('stable');

  const cell = await statusCell.boundingBox();
  expect(cell!.x + cell!.width).toBeLessThanOrEqual(page.viewportSize()!.width);
});

test('an open sort stays on its formula column when Rescan adds columns', async () => {
  const { page, folder, openSheet } = await openFolder({
    'access.log': MIXED_LOGS['access.log'],
  });
  await openSheet();
  await button(page, 'Sheet menu').click();
  await button(page, /formula column/).click();
  await page.getByLabel('Column formula').fill('=E1*2');
  await button(page, 'Fill column').click();
  await page.getByLabel('Column name').fill('twice');
  await button(page, 'Add column').click();
  await page.getByLabel('Column formula').waitFor({ state: 'detached' });
  await chooseFromColumnMenu(page, 'twice', 'Sort descending');

  folder.write('error.log', MIXED_LOGS['error.log']);
  await button(page, 'Rescan').click();
  await see(page, /^4 rows/);

  await seeCells(page, 'twice', ['1004', '400', '400', '0']);
});

test('a sheet that opens says when its folder cannot be rescanned', async () => {
  const { page, folder, openSheet } = await openFolder(MIXED_LOGS);

  rmSync(folder.path, { recursive: true });
  await openSheet();
  await button(page, 'Next error').waitFor();

  await see(page, 'The folder can no longer be reached');
});

test('the Rescan card offers the plans once the logs exceed the size limit', async () => {
  const { page, folder } = await openFolder(MIXED_LOGS, '?plan=free');

  folder.write('large.log', accessLines(10, 200));
  truncateSync(join(folder.path, 'large.log'), SIZE_LIMITS.free);
  await page.reload();
  await button(page, basename(folder.path)).click();
  await button(page, 'See plans').click();

  await button(page, 'Restore purchases').waitFor();
});
