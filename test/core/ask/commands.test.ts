import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { scratchFolder } from '../../support/scratch';
import { startModelServer } from './modelServer';
import { SHOP } from './support';

const jsonLines = values =>
  values.map(value => JSON.stringify(value)).join('\n');

async function npmRun(script, args, input = '') {
  const running = promisify(execFile)('npm', [
    'run',
    '-s',
    script,
    '--',
    ...args,
  ]);
  running.child.stdin.end(input);

  const { stdout } = await running;
  return stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}

test('headless sql answers each line through the guard', async () => {
  const input = jsonLines([
    { sql: 'SELECT min(placed) AS first, sum(amount) AS total FROM orders' },
    { sql: 'DROP VIEW orders' },
    'not a request',
  ]);

  expect(await npmRun('headless', ['sql', scratchFolder(SHOP)], input)).toEqual(
    [
      { columns: ['first', 'total'], rows: [['2025-02-27', 1034.35]] },
      { error: 'Only one SELECT can be run.' },
      { error: expect.stringContaining('Each line must be JSON') },
    ],
  );
});

test('eval:ask scores a server on a question set', async () => {
  const answer = { columns: ['name'], rows: [['Chen'], ['Ada']] };
  const folder = scratchFolder({
    'shop/customers.csv': SHOP['customers.csv'],
    'questions.jsonl': jsonLines(
      [1, 2, 3].map(id => ({
        id,
        folder: 'shop',
        question: 'Who is in the north?',
        answer,
      })),
    ),
  });
  const server = await startModelServer([
    "SELECT id, name FROM customers WHERE region = 'North'",
    'SELECT name FROM customers',
    '',
  ]);

  const lines = await npmRun('eval:ask', [
    join(folder, 'questions.jsonl'),
    '--server',
    server.url,
  ]);

  expect(lines.at(-1)).toEqual({
    model: 'qwen3:4b',
    right: 1,
    wrong: 1,
    failed: 1,
  });
});
