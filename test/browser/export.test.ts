import { readFileSync } from 'node:fs';
import * as XLSX from 'xlsx';
import { button, importFiles, see } from '../../dev/driver/actions';
import { chooseFromColumnMenu, seeCells, tapCell } from '../../dev/driver/grid';
import { expectAccessible } from '../support/browser/accessibility';
import { openApp } from '../support/browser/openApp';
import { scratchFile } from '../support/scratch';

const BIRDS = 'name,seen,ring\nwren,14,007\ntern,3,008\nheron,20,009\n';

async function openBirds() {
  const { page } = await openApp();
  const source = scratchFile('birds.csv', BIRDS);

  await importFiles(page, source);
  await see(page, /^3 rows$/);
  return { page, source };
}

async function download(page, buttonName) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, buttonName).click(),
  ]);
  return {
    name: file.suggestedFilename(),
    content: readFileSync(await file.path()),
  };
}

test('Acceptance check 9: a CSV export contains the edited value', async () => {
  const { page, source } = await openBirds();

  await tapCell(page, 2, 'name');
  await button(page, 'Edit A2').click();
  await page.getByLabel('Cell value or formula').fill('arctic tern');
  await button(page, 'Save cell').click();
  await seeCells(page, 'name', ['wren', 'arctic tern']);

  await button(page, 'Export').click();
  const { name, content } = await download(page, 'Save file');

  expect([name, String(content)]).toEqual([
    'birds.csv',
    BIRDS.replace('tern', 'arctic tern'),
  ]);
  expect(readFileSync(source, 'utf8')).toBe(BIRDS);
  await see(page, 'Saved birds.csv');
});

test('shares the current view as a workbook, or the whole sheet', async () => {
  const { page } = await openBirds();
  await chooseFromColumnMenu(page, 'seen', 'Sort descending');
  await chooseFromColumnMenu(page, 'name', 'Hide');

  await button(page, 'Share').click();
  await see(page, '3 rows · 2 columns');
  await page.getByRole('radio', { name: 'Excel' }).click();
  await expectAccessible(page);

  const { birds } = XLSX.read(
    (await download(page, 'Share file')).content,
  ).Sheets;
  expect(XLSX.utils.sheet_to_json(birds)).toEqual([
    { seen: 20, ring: '009' },
    { seen: 14, ring: '007' },
    { seen: 3, ring: '008' },
  ]);

  await button(page, 'Export').click();
  await page.getByRole('radio', { name: 'Whole sheet' }).click();
  expect(String((await download(page, 'Save file')).content)).toBe(BIRDS);
});
