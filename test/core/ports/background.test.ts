import { sourceAt } from '../../../dev/headless/importPath';
import { createStandInBilling } from '../../../dev/standIns/billing';
import { importText, openCore, testPorts, until } from '../../support/core';
import { download } from '../../support/downloads';
import { httpServer } from '../../support/httpServer';
import { scratchFile } from '../../support/scratch';
import { accessLine, importLogs, logFolder } from '../logs/support';

async function openCounting(overrides = {}) {
  const background = {
    running: 0,
    keepWorking(work) {
      background.running++;
      return work().finally(() => background.running--);
    },
  };

  /** Notes, for each call of a method, whether the app was kept running. */
  function watch(target, method) {
    const original = target[method].bind(target);
    const kept = new Set();

    jest.spyOn(target, method).mockImplementation((...args) => {
      kept.add(background.running > 0);
      return original(...args);
    });
    return kept;
  }

  const core = await openCore(testPorts({ background, ...overrides }));
  return { core, background, watch };
}

const ALWAYS = new Set([true]);

afterEach(() => jest.restoreAllMocks());

test('an import and a rescan go on in the background', async () => {
  const { core, background, watch } = await openCounting();
  const folder = logFolder({ 'a.log': accessLine(1) });
  const kept = watch(core.ports.bytes, 'open');

  const sheet = await importLogs(core, folder.path);
  folder.write('b.log', accessLine(2));

  expect(await core.logs.rescan(sheet.id)).toMatchObject({ addedRows: 1 });
  expect(kept).toEqual(ALWAYS);
  expect(background.running).toBe(0);
});

test('an export goes on in the background', async () => {
  const { core, watch } = await openCounting();
  const sheet = await importText(core, 'a,b\n1,2\n');
  const kept = watch(core.ports.archives, 'zipFolder');

  await core.exporter.write({ sheetId: sheet.id, format: 'xlsx' });

  expect(kept).toEqual(ALWAYS);
});

test('a download goes on in the background', async () => {
  const { core, watch } = await openCounting();
  const server = await httpServer((_, response) => response.end('a,b\n'));
  const kept = watch(core.ports.network, 'download');

  await download(core, server.url);

  expect(kept).toEqual(ALWAYS);
});

test('an import that waits for Upgrade lets the device sleep', async () => {
  const { core, background } = await openCounting({
    billing: createStandInBilling({ tier: 'free', isOnline: async () => true }),
  });
  const { file } = await sourceAt(scratchFile('big.csv', 'a,b\n1,2\n'));

  core.imports.start({
    source: { file: { ...file, size: 200_000_000 } },
    folderId: null,
  });
  await until(core.plans.state, state => state.blocked);

  expect(background.running).toBe(0);
});
