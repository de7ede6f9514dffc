import { createStandInBilling } from '../../../dev/standIns/billing';
import { linkedFile } from '../../../src/core/remote/webLink';
import { SAMPLE_DATASETS } from '../../../src/core/samples/catalog';
import { openCore } from '../../support/core';
import { halted } from '../../support/downloads';
import { accessLines, importLogs, logFolder } from '../logs/support';
import { openShop } from './activities';
import { refusingNetwork } from './faultyPorts';
import { RIGHT_RESULTS, tryEveryFeature } from './features';
import { portsAt } from './support';

/** A library whose owner bought a plan, on a device that is now cut off. */
async function openOffline({ seemsOnline }) {
  const earlier = await openCore(portsAt());
  await earlier.plans.require({ feature: 'ask' });
  await earlier.close();

  const { network, requests } = refusingNetwork({ seemsOnline });
  const core = await openCore({
    ...portsAt(earlier.paths.root),
    billing: createStandInBilling({
      tier: 'free',
      store: 'unreachable',
      isOnline: async () => false,
    }),
    network,
    samples: SAMPLE_DATASETS,
  });
  return { core, requests };
}

test.each([false, true])(
  'every feature works and makes no request (device seems online: %s)',
  async seemsOnline => {
    const { core, requests } = await openOffline({ seemsOnline });
    await openShop(core);

    expect(await tryEveryFeature(core)).toEqual(RIGHT_RESULTS);
    expect(requests).toEqual([]);
  },
);

test('a download says that there is no connection', async () => {
  const { core, requests } = await openOffline({ seemsOnline: false });
  const link = linkedFile(core.ports.files, 'https://example.org/table.csv');

  void core.remote.import(link, async () => null);

  expect((await halted(core)).message).toBe('No connection');
  expect(requests).toEqual([]);
});

test('only a question for the model server tries to reach it', async () => {
  const { core, requests } = await openOffline({ seemsOnline: true });
  const logs = logFolder({ 'access.log': accessLines(1, 3) });
  const { id: sheetId } = await importLogs(core, logs.path);

  async function ask() {
    await core.ask.ask({
      threadId: 'thread',
      subject: { sheetId },
      scopeSheetIds: [sheetId],
      question: 'Top 10 URLs',
    });
    return core.ask.history.requests.get().at(-1);
  }
  expect((await ask()).state).toBe('awaiting_approval');

  const serverUrl = 'https://models.example.org/v1';
  await core.models.saveServer({ serverUrl, modelName: 'small', key: '' });
  await core.models.agreeTo(serverUrl);
  expect(requests).toEqual([]);

  expect((await ask()).failure.reason).toContain(serverUrl);
  expect(requests).toEqual([expect.stringContaining(serverUrl)]);
});
