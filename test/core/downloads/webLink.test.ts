import { linkedFile, linkSchema } from '../../../src/core/remote/webLink';
import { createStandInBilling } from '../../../dev/standIns/billing';
import { openCore, testPorts, until } from '../../support/core';
import { halted, importedSheets } from '../../support/downloads';
import { httpServer } from '../../support/httpServer';

const CSV = 'town,people\nQuillby,120\nOssery,75\n';
const FREE_LIMIT = 150_000_000;

function importLink({ remote, ports }, typed) {
  const { link } = linkSchema.parse({ link: typed });
  return remote.import(linkedFile(ports.files, link), async () => null);
}

function openOnFree() {
  const billing = createStandInBilling({
    tier: 'free',
    isOnline: async () => true,
  });
  return openCore(testPorts({ billing }));
}

test('a link is followed, named by its reply, imported and tidied away', async () => {
  const server = await httpServer((request, response) => {
    if (request.url !== '/f81d4fae') {
      response.writeHead(307, { location: '/f81d4fae' }).end();
      return;
    }

    response.writeHead(200, {
      'content-type': 'text/html',
      'content-disposition':
        "attachment; filename*=UTF-8''..%2FSt%C3%A4dte.csv",
    });
    response.end(CSV);
  });
  const core = await openCore();

  await importLink(
    core,
    `${server.url.replace('//', '//user:p%40ss@')}/get?token=hush`,
  );
  const [sheet] = await importedSheets(core, 1);

  expect(sheet).toMatchObject({
    rowCount: 2,
    sourceType: 'url',
    sourceUri: `${server.url}/get`,
    byteSize: CSV.length,
  });
  expect(sheet.name).toMatch(/^Städte/);
  expect(server.requests[0].headers.authorization).toBe(
    `Basic ${Buffer.from('user:p@ss').toString('base64')}`,
  );

  await until(core.imports.state, ({ jobs }) =>
    jobs.every(job => job.status === 'done'),
  );
  expect(await core.ports.files.list(core.paths.downloads)).toEqual([]);
});

test.each([
  [200, '\n<!DOCTYPE html><title>Sign in</title>', /web page/],
  [401, '', /sign in/],
  [404, 'Not here', /no file at that address/],
  [503, '', /Try again later/],
  [302, '', /redirects without/],
])(
  'status %i has its own message and makes no sheet',
  async (status, body, message) => {
    const server = await httpServer((_, response) =>
      response.writeHead(status, { location: '/' }).end(body),
    );
    const core = await openCore();

    importLink(core, server.url);

    expect((await halted(core)).message).toMatch(message);
    expect(core.library.state.get().sheets).toEqual([]);
  },
);

test.each([
  'two words',
  'orders',
  'ftp://example.org/a.csv',
  'file:///a.csv',
  'https://',
])('"%s" is not a web address', link => {
  expect(linkSchema.safeParse({ link }).error.issues[0].message).toMatch(
    /not a web address/,
  );
});

test.each([
  [' example.org/a b.csv ', 'https://example.org/a%20b.csv'],
  [
    'https://github.com/o/r/blob/main/d/a.csv?plain=1',
    'https://github.com/o/r/raw/main/d/a.csv',
  ],
  [
    'https://www.dropbox.com/scl/fi/x/a.csv?rlkey=k&dl=0',
    'https://www.dropbox.com/scl/fi/x/a.csv?rlkey=k&dl=1',
  ],
  [
    'https://docs.google.com/spreadsheets/d/a-1/edit#gid=0',
    'https://docs.google.com/spreadsheets/d/a-1/export?format=xlsx',
  ],
])('"%s" is read as %s', async (typed, url) => {
  const { link } = linkSchema.parse({ link: typed });

  expect(await linkedFile(null, link).target({})).toEqual({ url, headers: {} });
});

describe.each([
  ['the reply', null],
  ['a listing or the catalog', 'known'],
])('a size given by %s', (_, isKnown) => {
  async function start(size) {
    const core = await openOnFree();
    const server = await httpServer((_request, response) => {
      response.writeHead(200, { 'content-length': size }).write(CSV);
    });
    const file = {
      ...linkedFile(core.ports.files, server.url),
      size: isKnown && size,
    };

    core.remote.import(file, async () => null);
    return { core, server };
  }

  test('downloads at the limit', async () => {
    const { core } = await start(FREE_LIMIT);

    await until(core.downloads.state, ([first]) => first.receivedBytes > 0);
    expect(core.plans.state.get().blocked).toBeNull();
  });

  test('opens Upgrade one byte over it', async () => {
    const { core, server } = await start(FREE_LIMIT + 1);

    const { blocked } = await until(core.plans.state, state => state.blocked);
    expect(blocked).toMatchObject({ bytes: FREE_LIMIT + 1 });
    expect(server.requests).toHaveLength(isKnown ? 0 : 1);
    expect(core.library.state.get().sheets).toEqual([]);
  });
});
