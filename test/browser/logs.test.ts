import { basename } from 'node:path';
import { gzipSync } from 'node:zlib';
import {
  button,
  chooseFromAddMenu,
  importFiles,
  importFolder,
  see,
} from '../../dev/driver/actions';
import {
  axisLabels,
  chooseChartType,
  drawnSeries,
  legendItems,
} from '../../dev/driver/chart';
import {
  findHeader,
  highlights,
  seeCells,
  tapCell,
} from '../../dev/driver/grid';
import { accessLine, logFolder, numbers } from '../core/logs/support';
import { expectAccessible } from '../support/browser/accessibility';
import { openApp } from '../support/browser/openApp';
import { scratchFile } from '../support/scratch';

const STATUSES = [200, 200, 404, 200, 500, 200, 200, 200, 500, 500, 200, 200];

/** Twelve requests over three hours, from two clients. */
const ACCESS_LOG = numbers(0, 11)
  .map(at =>
    accessLine(at * 900, {
      status: STATUSES[at],
      ip: at % 4 ? '192.0.2.1' : '192.0.2.9',
      url: at % 3 ? `/${at}` : `/${at}%40example.org`,
    }),
  )
  .join('');

async function press(page, ...names) {
  for (const name of names) {
    await button(page, name).click();
  }
}

async function openLog() {
  const { page } = await openApp({ query: '?plan=pro' });

  await importFiles(page, scratchFile('access.log.2.gz', gzipSync(ACCESS_LOG)));
  await seeCells(page, 'ip', ['192.0.2.9']);
  return page;
}

test('Acceptance check 4: a search for @ highlights and counts %40', async () => {
  const page = await openLog();

  await press(page, 'Search');
  await page.getByLabel('Search this sheet').fill('@example.org');
  await see(page, /^1 of 4$/);
  await findHeader(page, 'url');

  expect(await highlights(page).allTextContents()).toEqual(
    Array(4).fill('%40example.org'),
  );
});

test('Acceptance check 5: Rescan adds a fourth file, and a restart a fifth', async () => {
  const folder = logFolder({
    'a.log': accessLine(1),
    'b.log': accessLine(2),
    'c.log': accessLine(3),
  });
  const { page } = await openApp();
  await importFolder(page, folder.path);
  await see(page, 'Nothing new has been logged.');

  folder.write('d.log', accessLine(4));
  await press(page, 'Rescan');
  await see(page, 'Added 1 row from d.log.');

  folder.write('e.log', accessLine(5));
  await page.reload();
  await press(page, basename(folder.path));
  await see(page, 'Added 1 row from e.log.');

  await press(page, basename(folder.path));
  await seeCells(page, 'file', ['a.log', 'b.log', 'c.log', 'd.log', 'e.log']);

  folder.append('a.log', accessLine(6));
  await press(page, 'Rescan');
  await seeCells(page, 'file', ['a.log'], 6);
});

test('Acceptance check 6: status by hour is charted as a line for each status', async () => {
  const page = await openLog();

  await press(page, 'Count by', 'By hour', 'Chart');
  await chooseChartType(page, 'Line');

  expect(await axisLabels(page, 'x')).toEqual(
    expect.arrayContaining(['10:00', '11:00']),
  );
  expect(await legendItems(page).allTextContents()).toEqual([
    '200',
    '404',
    '500',
  ]);
  expect(await drawnSeries(page).count()).toBe(3);
});

test('Acceptance checks 7 and 8 on a log: Cancel runs nothing, and Run can be saved', async () => {
  const page = await openLog();

  await press(page, 'Ask');
  await page
    .getByRole('textbox', { name: 'Question' })
    .fill('count of 500s per hour');
  await press(page, 'Send');
  await see(page, 'WHERE status = 500');
  await press(page, 'Cancel');
  await see(page, 'Rejected. Nothing was run.');

  await press(page, 'Review again', 'Run', 'Save as sheet', 'Open sheet');
  await button(page, 'Sheet menu').waitFor();
  await seeCells(page, 'hour', ['2025-03-14 10:00:00', '2025-03-14 11:00:00']);
  await seeCells(page, 'errors', ['1', '2']);
});

test('an error is found, its client followed, and its row shown in context', async () => {
  const page = await openLog();

  await press(page, 'Next error');
  await see(page, /^E5$/);
  await press(page, 'Next error');
  await see(page, /^E9$/);

  await tapCell(page, 9, 'ip');
  await press(page, 'Cell menu', 'Follow this IP');
  await see(page, '3 of 12 rows');
  await see(page, /^A[39]$/);

  await press(page, 'Cell menu', 'Show in context');
  await see(page, /^12 rows$/);
  await see(page, /^A9$/);

  await press(page, 'Overview', '5xx server errors');
  await seeCells(page, 'status', ['500', '500', '500']);
});

test('the Server logs sample opens as a log, and its overview leads to the outage', async () => {
  const { page } = await openApp();

  await chooseFromAddMenu(page, 'Sample datasets');
  await press(page, 'Server logs');
  await see(page, /^12,000 rows$/);

  await press(page, 'Overview');
  await see(page, 'Top URLs');
  await expectAccessible(page);

  await press(page, /^Errors surged/);
  await seeCells(page, 'url', ['/api/checkout']);
});
