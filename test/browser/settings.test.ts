import {
  button,
  chooseFromAddMenu,
  importFiles,
  see,
} from '../../dev/driver/actions';
import { openApp } from '../support/browser/openApp';
import { scratchFile } from '../support/scratch';

test('Settings keeps the theme, frees storage and shows licences', async () => {
  const { page } = await openApp({ colorScheme: 'light' });
  const settings = page.getByRole('tab', { name: 'Settings' });
  await importFiles(
    page,
    scratchFile('a.csv', 'x,y\n1,2\n'),
    scratchFile('b.csv', 'x,y\n3,4\n'),
  );

  await settings.click();
  await page.getByRole('radio', { name: 'Dark' }).click();

  await button(page, 'Storage').click();
  await see(page, /[1-9][\d.]* K?B used by 2 sheets/);
  await button(page, 'Delete a').click();
  await button(page, 'Delete').click();
  await see(page, 'used by 1 sheet');

  await page.reload();
  await settings.click();
  const title = page.getByRole('heading', { name: 'Settings' });
  expect(await title.evaluate(node => getComputedStyle(node).color)).toBe(
    'rgb(249, 250, 251)',
  );

  await button(page, 'Licences').click();
  await page.getByRole('searchbox').fill('duck');
  await button(page, 'DuckDB').click();
  await see(page, 'Permission is hereby granted');
});

test('the Guide leads to the taxi sample', async () => {
  const { page } = await openApp();

  await chooseFromAddMenu(page, 'Guide');
  for (let step = 1; step < 5; step++) {
    await see(page, `${step} of 5`);
    await button(page, 'Next').click();
  }
  await button(page, 'Get the taxi sample').click();

  expect(
    await page.getByRole('checkbox', { name: 'Taxi trips' }).isChecked(),
  ).toBe(true);
});
