import { button, importFiles, see } from '../../dev/driver/actions';
import { chooseFromColumnMenu, seeCells } from '../../dev/driver/grid';
import { openApp } from '../support/browser/openApp';
import { scratchFile } from '../support/scratch';

async function openSettings(page) {
  await button(page, 'Sheet menu').click();
  await button(page, 'Import settings').click();
}

test('one tap says which way round ambiguous dates are', async () => {
  const { page } = await openApp();
  await importFiles(
    page,
    scratchFile('rent.csv', 'paid,amount\n01/02/2024,5\n02/01/2024,7\n'),
  );

  await see(page, 'In “paid”, which day is 01/02/2024?');
  await button(page, '1 February').click();
  await button(page, '1 February').waitFor({ state: 'detached' });

  await chooseFromColumnMenu(page, 'paid', 'Sort ascending');
  await seeCells(page, 'paid', ['02/01/2024', '01/02/2024']);
});

test('a sheet says that its encoding is a guess, until that is dismissed', async () => {
  const { page } = await openApp();
  await importFiles(
    page,
    scratchFile('old.csv', Buffer.from('name,n\ncaf\xe9,1\n', 'latin1')),
  );

  await see(page, 'Read as Western European text.');
  await button(page, 'Dismiss').click();
  await page.getByText('Western European').waitFor({ state: 'detached' });
  await seeCells(page, 'name', ['café']);
});

test('Import settings overrule the separator, the header row and a type', async () => {
  const { page } = await openApp();
  await importFiles(
    page,
    scratchFile('codes.csv', 'x;y\ncode,note;more\n010,a;b\n9,c;d\n'),
  );
  await seeCells(page, 'y', ['more']);

  await openSettings(page);
  await button(page, 'Comma').click();
  await page.getByLabel('Header row').fill('0');
  await button(page, 'Read again').click();
  await see(page, 'Enter a row number from 1 to 100.');

  await page.getByLabel('Header row').fill('2');
  await button(page, 'Read again').click();
  await seeCells(page, 'code', ['010', '9']);

  await openSettings(page);
  await button(page, 'code').click();
  await button(page, 'True or false').click();
  await see(page, 'No cell in “code” can be read that way.');
  await button(page, 'Number').click();
  await see(page, 'Chosen');
  await button(page, 'Back').click();

  await chooseFromColumnMenu(page, 'code', 'Sort ascending');
  await seeCells(page, 'code', ['9', '010']);
});
