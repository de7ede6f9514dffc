import {
  button,
  importFiles,
  importFolder,
  see,
} from '../../dev/driver/actions';
import { seeCells } from '../../dev/driver/grid';
import { startModelServer } from '../core/ask/modelServer';
import { SHOP } from '../core/ask/support';
import { openApp } from '../support/browser/openApp';
import { scratchFile, scratchFolder } from '../support/scratch';

const REQUESTS = `time,status
2025-03-14 09:05:00,500
2025-03-14 09:40:00,500
2025-03-14 09:41:00,200
2025-03-14 10:15:00,500
`;

const QUESTION = 'count of 500s per hour';

async function ask(page, question) {
  await page.getByRole('textbox', { name: 'Question' }).fill(question);
  await button(page, 'Send').click();
}

async function askForErrors() {
  const { page } = await openApp({ query: '?plan=pro' });

  await importFiles(page, scratchFile('requests.csv', REQUESTS));
  await button(page, 'Ask').click();
  await see(page, 'Suggested questions');

  await ask(page, QUESTION);
  await see(page, 'WHERE status = 500');
  return page;
}

async function backToLibrary(page) {
  await button(page, 'Back').click();
  await page
    .getByRole('textbox', { name: 'Question' })
    .waitFor({ state: 'hidden' });
  await button(page, 'Back').click();
}

test('Acceptance check 7: the query is shown, and Cancel rejects it unrun', async () => {
  const page = await askForErrors();

  await button(page, 'Cancel').click();
  await see(page, 'Rejected. Nothing was run.');
  expect(await page.getByText('Answer', { exact: true }).count()).toBe(0);

  await backToLibrary(page);
  await page.reload();
  await page.getByRole('tab', { name: 'Ask' }).click();
  await see(page, 'requests · Rejected');

  await button(page, QUESTION).click();
  await button(page, 'Review again').click();
  await see(page, 'WHERE status = 500');
});

test('Acceptance check 8: Run gives a table, and Save makes it a sheet', async () => {
  const page = await askForErrors();

  await button(page, 'Run').click();
  await seeCells(page, 'errors', ['2', '1']);

  await button(page, 'Save as sheet').click();
  await button(page, 'Open sheet').waitFor();

  await backToLibrary(page);
  await button(page, QUESTION).click();
  await seeCells(page, 'hour', ['2025-03-14 09:00:00', '2025-03-14 10:00:00']);
});

test('a folder is asked about through a custom server', async () => {
  const server = await startModelServer([
    "SELECT sum(amount) FROM orders WHERE payment = 'Cash'",
  ]);
  const { page } = await openApp();

  await importFolder(page, scratchFolder(SHOP));
  await button(page, /^Ask this folder/).click();
  await button(page, 'Total amount by region').click();
  await button(page, 'Run').click();
  await seeCells(page, 'total_amount', ['1,000.05', '34.30']);
  await button(page, 'Save as sheet').click();
  await button(page, 'Open sheet').waitFor();

  await ask(page, 'only cash');
  await see(page, "Couldn't build a query");
  await button(page, 'Model settings').click();

  await page.getByRole('radio', { name: 'Custom server' }).click();
  await page.getByLabel('Base URL').fill(`${server.url}/v1`);
  await page.getByLabel('Key (optional)').fill('s3cret');
  await button(page, 'Test connection').click();
  await button(page, 'gemma3').click();
  await button(page, 'Save').click();
  await see(page, 'Ask will use this server');
  await button(page, 'Back').click();

  await button(page, 'Ask again').click();
  await see(page, 'Send this to your server?');
  expect(server.chats()).toEqual([]);

  await button(page, 'Send to server').click();
  await button(page, 'Run').click();
  await button(page, 'Use the corrected query').click();
  await button(page, 'Run').click();
  await see(page, '1,010.15');

  // The follow-up builds on the first query, and knows nothing of its answer.
  const [{ model, messages }] = server.chats();
  expect(model).toBe('gemma3');
  expect(messages[1].content).toContain('Earlier query: SELECT b.region');
  expect(messages[1].content).not.toContain('34.3');

  await button(page, /^Model:/).click();
  await page.locator('input[value=s3cret]').waitFor();
  await page.getByLabel('Base URL').fill(`${server.url}/another`);
  await page.locator('input[value=s3cret]').waitFor({ state: 'detached' });
});

test('a past query that no longer fits its sheet can be mended', async () => {
  const page = await askForErrors();
  await button(page, 'Run').click();
  await button(page, 'Save as sheet').click();
  await button(page, 'Open sheet').waitFor();

  await page.reload();
  await button(page, 'Options for requests').click();
  await button(page, 'Rename').click();
  await page.getByLabel('Sheet name').fill('March traffic');
  await button(page, 'Save').click();

  await page.getByRole('tab', { name: 'Ask' }).click();
  await button(page, /March traffic · Answered/).click();
  await button(page, /^Saved as/).waitFor();
  await button(page, 'Run again').click();
  await see(page, 'The query no longer fits these sheets');

  await button(page, 'Edit the query').click();
  await page
    .getByRole('textbox', { name: 'Query' })
    .fill('SELECT sum(status) FROM');
  await button(page, 'March traffic').click();
  await button(page, 'Review query').click();
  await button(page, 'Run').click();
  await see(page, '1,700');
});
