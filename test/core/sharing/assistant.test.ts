import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import WebSocket from 'ws';
import { importText } from '../../support/core';
import {
  approving,
  openOwner,
  pair,
  pairAssistant,
  requestsShown,
  sessionOf,
  share,
  urlOf,
} from './support';

const BY_CITY =
  'select city, sum(amount) as total from sales group by 1 order by 1';

const STATELESS = { versionNegotiation: { mode: { pin: '2026-07-28' } } };

describe.each([
  ['2025-11-25', {}],
  ['2026-07-28', STATELESS],
])('the official client, speaking %s,', (version, options) => {
  let owner, assistant;

  beforeAll(async () => {
    owner = await openOwner();
    assistant = await pairAssistant(owner, options);
  });

  test('finds tools that only read', async () => {
    const { tools } = await assistant.client.listTools();

    expect(assistant.client.getNegotiatedProtocolVersion()).toBe(version);
    expect(
      tools.map(tool => [tool.name, tool.annotations.readOnlyHint]),
    ).toEqual([
      ['list_sheets', true],
      ['describe_sheet', true],
      ['run_query', true],
      ['next_page', true],
    ]);
  });

  test('lists and describes what is shared, with no cell or path', async () => {
    const sales = {
      name: 'sales',
      sqlName: 'sales',
      rowCount: 3,
      columnCount: 2,
    };

    expect(await assistant.call('list_sheets')).toEqual({ sheets: [sales] });
    expect(await assistant.call('describe_sheet', { name: 'Sales' })).toEqual({
      ...sales,
      columns: [
        { name: 'city', sqlName: 'city', type: 'VARCHAR' },
        {
          name: 'amount',
          sqlName: 'amount',
          type: expect.stringMatching(/^DECIMAL/),
        },
      ],
      links: [],
    });
  });

  test('gets an answer once the owner approves the query shown', async () => {
    const run = jest.spyOn(owner.ask.queries, 'run');
    const answer = assistant.call('run_query', { sql: BY_CITY });

    const [request] = await requestsShown(owner);
    expect(request.peer.name).toBe('Laptop');
    expect(run).not.toHaveBeenCalled();

    expect(await approving(owner, answer)).toEqual({
      columns: ['city', 'total'],
      rows: [
        ['Lima', 4.25],
        ['Oslo', 11.5],
      ],
      totalRows: 2,
      nextCursor: null,
    });
    expect(run.mock.calls.map(([, sql]) => sql)).toEqual([request.sql]);
    run.mockRestore();
  });

  test('is told when the owner declines', async () => {
    const answer = assistant.call('run_query', { sql: BY_CITY });

    const [request] = await requestsShown(owner);
    owner.sharing.approvals.decline(request.id);

    expect(await answer).toEqual({ error: 'The owner declined this request.' });
  });

  test('takes its request off the screen by cancelling', async () => {
    const controller = new AbortController();
    const { signal } = controller;
    const answer = assistant.call('run_query', { sql: BY_CITY }, { signal });

    await requestsShown(owner);
    controller.abort();

    await expect(answer).rejects.toBeDefined();
    await requestsShown(owner, 0);
  });

  test('is told what is wrong with a call', async () => {
    expect((await assistant.call('run_query', {})).error).toContain('sql');
    await expect(assistant.call('drop_sheet')).rejects.toThrow('Unknown tool');
  });
});

describe('with one sheet shared', () => {
  let owner, assistant;

  beforeAll(async () => {
    owner = await openOwner();
    assistant = await pairAssistant(owner);
  });

  test('a query that writes or reads elsewhere never reaches the owner', async () => {
    for (const sql of [
      'DELETE FROM sales',
      'SELECT * FROM payroll',
      'SELECT * FROM sales WHERE city IN (SELECT person FROM payroll)',
      `SELECT * FROM read_parquet('${owner.paths.sheet(owner.payroll.id)}/*')`,
      'SELECT * FROM duckdb_tables',
    ]) {
      const answer = await assistant.call('run_query', { sql });

      expect(Object.keys(answer)).toEqual(['error']);
      expect(answer.error).not.toMatch(/salary|Ada|91000/);
    }
  });

  test('an unshared sheet looks like one that does not exist', async () => {
    const ask = async name =>
      JSON.stringify([
        await assistant.call('describe_sheet', { name }),
        await assistant.call('run_query', { sql: `FROM ${name}` }),
      ]).replaceAll(name, '');

    expect(await ask('payroll')).toBe(await ask('unheard_of'));
  });

  test('a number too large for JSON comes as its exact digits', async () => {
    const sql = 'SELECT 9007199254740990 + count(*), count(*) FROM sales';
    const answer = await approving(owner, assistant.call('run_query', { sql }));

    expect(answer.rows).toEqual([['9007199254740993', 3]]);
  });

  test('a peer can keep only four requests waiting', async () => {
    const ask = () => assistant.call('run_query', { sql: BY_CITY });
    const waiting = [ask(), ask(), ask(), ask()];

    const shown = await requestsShown(owner, 4);
    expect((await ask()).error).toContain('Too many requests are waiting');

    shown.forEach(({ id }) => owner.sharing.approvals.decline(id));
    await Promise.all(waiting);
  });

  test('a client that asks for progress hears it while it waits', async () => {
    let onprogress;
    const heard = new Promise(resolve => (onprogress = resolve));
    const answer = assistant.call(
      'run_query',
      { sql: BY_CITY },
      { onprogress },
    );

    expect((await heard).message).toContain('approve');
    expect((await approving(owner, answer)).totalRows).toBe(2);
  });

  test('the stateless version gets the errors that it specifies', async () => {
    const paired = await pair(owner);

    async function errorFor(method, version, headerMethod = method) {
      const _meta = {
        'io.modelcontextprotocol/protocolVersion': version,
        'io.modelcontextprotocol/clientCapabilities': {},
      };
      const reply = await fetch(urlOf(owner, '/mcp'), {
        method: 'POST',
        headers: {
          ...paired,
          'mcp-protocol-version': version,
          'mcp-method': headerMethod,
        },
        body: JSON.stringify({
          jsonrpc: '2.0',
          id: 1,
          method,
          params: { _meta },
        }),
      });
      return [reply.status, (await reply.json()).error.code];
    }

    expect(await errorFor('tools/list', '1999-01-01')).toEqual([400, -32022]);
    expect(await errorFor('tools/list', '2026-07-28', 'ping')).toEqual([
      400, -32020,
    ]);
    expect(await errorFor('ping', '2026-07-28')).toEqual([404, -32601]);
  });

  test('a WebSocket carries the same calls, until its peer is revoked', async () => {
    const headers = await pair(owner);
    const socket = new WebSocket(urlOf(owner, '/mcp'), 'mcp', { headers });
    await once(socket, 'open');

    socket.ping('there?');
    expect(String(await once(socket, 'pong'))).toBe('there?');

    const params = { name: 'run_query', arguments: { sql: BY_CITY } };
    const text = JSON.stringify({
      jsonrpc: '2.0',
      id: 7,
      method: 'tools/call',
      params,
    });
    socket.send(text.slice(0, 9), { fin: false });
    socket.send(text.slice(9));

    const [reply] = await approving(owner, once(socket, 'message'));
    expect(JSON.parse(reply)).toMatchObject({
      id: 7,
      result: { structuredContent: { totalRows: 2 } },
    });

    await Promise.all([
      once(socket, 'close'),
      owner.sharing.session.revoke(sessionOf(owner).peers.at(-1)),
    ]);
  });
});

describe('between asking and approval', () => {
  let owner, answer, request;

  beforeEach(async () => {
    owner = await openOwner();
    await share(owner, owner.payroll);

    const assistant = await pairAssistant(owner);
    answer = assistant
      .call('run_query', { sql: 'FROM sales' })
      .catch(() => 'cut off');
    [request] = await requestsShown(owner);
  });

  test('unsharing the sheet ends the request', async () => {
    const unsharing = share(owner, owner.sales, false);
    owner.sharing.approvals.approve(request.id);
    await unsharing;

    expect(await answer).toEqual({ error: 'That sheet isn’t shared.' });
    await requestsShown(owner, 0);
  });

  test('revoking the peer ends the request', async () => {
    await owner.sharing.session.revoke(request.peer);

    expect(await answer).toBe('cut off');
    await requestsShown(owner, 0);
  });

  test('giving its name to another sheet does not hand that one over', async () => {
    await owner.library.updateSheet(owner.sales.id, { name: 'old' });
    await owner.library.updateSheet(owner.payroll.id, { name: 'sales' });

    expect((await approving(owner, answer)).error).toContain('sheets changed');
  });
});

describe('a long answer', () => {
  const ROWS = Array.from({ length: 450 }, (_, n) => [
    n,
    n < 300 ? 'short' : 'long '.repeat(200).trim(),
  ]);

  let owner, assistant, sheet, first;

  beforeEach(async () => {
    owner = await openOwner();
    assistant = await pairAssistant(owner);

    const folder = await owner.library.createFolder('Shared');
    await owner.sharing.session.setShared('folderIds', folder.id, true);
    sheet = await importText(
      owner,
      `n,note\n${ROWS.join('\n')}`,
      'notes.csv',
      folder.id,
    );

    const sql = 'FROM notes ORDER BY n';
    first = await approving(owner, assistant.call('run_query', { sql }));
  });

  test('comes whole, in pages of bounded size, on one approval', async () => {
    const pages = [first];
    while (pages.at(-1).nextCursor) {
      const cursor = pages.at(-1).nextCursor;
      pages.push(await assistant.call('next_page', { cursor }));
    }

    expect(first.rows).toHaveLength(200);
    expect(pages.flatMap(page => page.rows)).toEqual(ROWS);
    expect(pages.filter(page => JSON.stringify(page).length > 41_000)).toEqual(
      [],
    );
  });

  test('is closed to any other peer', async () => {
    const other = await pairAssistant(owner);
    const page = await other.call('next_page', { cursor: first.nextCursor });

    expect(page.error).toContain('no longer available');
  });

  test('is gone for good once its sheet leaves the shared folder', async () => {
    await owner.library.moveSheets([sheet.id], null);
    await owner.library.moveSheets([sheet.id], sheet.folderId);
    const page = await assistant.call('next_page', {
      cursor: first.nextCursor,
    });

    expect(page.error).toContain('no longer available');

    await owner.close();
    expect(readdirSync(owner.paths.scratch).join()).not.toContain('.parquet');
  });
});

test('an empty listing says how to share a sheet', async () => {
  const owner = await openOwner();
  await share(owner, owner.sales, false);
  const assistant = await pairAssistant(owner);

  expect(await assistant.call('list_sheets')).toEqual({
    sheets: [],
    note: expect.stringContaining('choose sheets or folders'),
  });
});

test('the owner is told when an approved query fails', async () => {
  const owner = await openOwner();
  const assistant = await pairAssistant(owner);

  const sql = 'SELECT city::INT FROM sales';
  const { error } = await approving(
    owner,
    assistant.call('run_query', { sql }),
  );

  expect(owner.sharing.approvals.latestOutcome.get()).toEqual({
    kind: 'query',
    peerName: 'Laptop',
    errorMessage: error,
  });
});
