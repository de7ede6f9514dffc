import {
  button,
  chooseFromAddMenu,
  control,
  importFolder,
  see,
} from '../../dev/driver/actions';
import { seeCells } from '../../dev/driver/grid';
import { SHOP } from '../core/ask/support';
import { expectAccessible } from '../support/browser/accessibility';
import { openApp } from '../support/browser/openApp';
import { scratchFolder } from '../support/scratch';

test('axe finds nothing serious from the empty Library to an answer and Settings', async () => {
  const { page } = await openApp({
    query: '?plan=free',
    viewport: { width: 360, height: 640 },
    reducedMotion: 'reduce',
  });

  const tap = name => button(page, name).click();

  async function check(text) {
    await see(page, text);
    await expectAccessible(page);
  }

  async function visit(name, text) {
    await tap(name);
    await check(text);
  }

  await check('No sheets yet');
  await visit('Add', 'Add to Library');
  await visit('Guide', '1 of 5');
  await tap('Back');
  await visit('Sample', 'Taxi trips');
  await tap('Back');
  await visit('A link', 'Share links work too');
  await tap('Back');

  await chooseFromAddMenu(page, 'Cloud bucket');
  await check('Pro yearly');
  await visit('Start 7-day free trial', 'Demo bucket');
  await visit('Azure Blob', 'Storage account');
  await tap('Back');
  await see(page, 'Demo bucket');
  await tap('Back');

  await importFolder(page, scratchFolder(SHOP));
  await check('How the sheets link up');
  await visit('Options for orders', 'Create & Move');
  await tap('Cancel');

  await visit('Ask this folder', 'Suggested questions');
  await visit('Total amount by region', 'Check the query');
  await visit('Edit', 'Tap a name');
  await tap('Close');
  await tap('Run');
  await seeCells(page, 'region', ['South', 'North']);
  await expectAccessible(page);

  await tap(/^Model:/);
  await control(page, 'radio', 'Custom server').click();
  await check('Base URL');

  await page.goto(page.url().replace('free', 'pro'));
  await control(page, 'tab', 'Ask').click();
  await check('Answered');
  await control(page, 'tab', 'Settings').click();
  await check('Theme');
  await visit('Storage', 'used by 2 sheets');
  await tap('Back');
  await visit('Privacy', 'Never leaves');
});
