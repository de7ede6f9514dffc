import { truncateSync } from 'node:fs';
import { dirname } from 'node:path';
import { gzipSync } from 'node:zlib';
import { createStandInBilling } from '../../../dev/standIns/billing';
import type { Services } from '../../../src/core/services';
import { PLAIN_VIEW } from '../../../src/core/sheets/viewSql';
import type { Tier } from '../../../src/ports/records/plan';
import { importText, openCore, testPorts, until } from '../../support/core';
import { scratchFile } from '../../support/scratch';

const ASK = { feature: 'ask' } as const;
const HEAD = `a,b\n${'1,2\n'.repeat(500_000)}`;
const HUGE = { bytes: 5_000_000_000, name: 'huge.csv' };

const billingFor = (tier: Tier, store?: string) =>
  createStandInBilling({ tier, store, isOnline: async () => true });

const openOn = (tier: Tier, store?: string) =>
  openCore(testPorts({ billing: billingFor(tier, store) }));

/** A sparse file: rows at its head, and the stated size without the bytes. */
function sourceOfSize(way: string, size: number) {
  const name = way === 'archive' ? 'big.csv.gz' : 'big.csv';
  const uri = scratchFile(
    name,
    way === 'archive' ? gzipSync(HEAD, { level: 0 }) : HEAD,
  );
  truncateSync(uri, size);

  return way === 'folder'
    ? { folder: { uri: dirname(uri), name: 'exports' } }
    : { file: { uri, name, size, mtime: 0 } };
}

/** Whether the import got past the plan and made a sheet. It is then stopped. */
async function isLetIn(
  { imports, plans }: Services,
  source: ReturnType<typeof sourceOfSize>,
) {
  const { jobId, finished } = imports.start({ source, folderId: null });

  const refused = until(plans.state, state => state.blocked).then(() => false);
  const admitted = until(
    imports.state,
    ({ jobs }) => jobs.find(({ id }) => id === jobId)?.sheetIds.length,
  ).then(() => true);
  const verdict = await Promise.race([refused, admitted, finished]);

  plans.decline();
  await (verdict ? imports.cancel(jobId) : finished);
  return verdict;
}

describe.each([
  ['free', 150_000_000],
  ['pro', 1_000_000_000],
] as const)('the %s limit', (tier, limit) => {
  test.each(['file', 'archive', 'folder'])(
    'holds to the byte for each %s',
    async way => {
      const core = await openOn(tier);

      expect(await isLetIn(core, sourceOfSize(way, limit + 1))).toBe(false);
      expect(core.library.state.get()).toEqual({ sheets: [], folders: [] });

      expect(await isLetIn(core, sourceOfSize(way, limit))).toBe(true);
      expect(await isLetIn(core, sourceOfSize(way, limit - 1))).toBe(true);
    },
  );
});

test('Unlimited has no size limit', async () => {
  const core = await openOn('unlimited');

  expect(await isLetIn(core, sourceOfSize('file', 1_000_000_001))).toBe(true);
});

test.each(['ask', 'cloud', 'sharing', 'model'] as const)(
  '%s waits on Free and carries on after buying Pro',
  async feature => {
    const { plans } = await openOn('free');

    const allowed = plans.require({ feature });
    expect(plans.state.get().blocked).toEqual({ feature });

    await plans.purchase('pro_yearly');
    expect(await allowed).toBe(true);
    expect(plans.state.get()).toMatchObject({
      blocked: null,
      entitlement: { tier: 'pro', source: 'trial' },
    });
  },
);

test('a purchase frees only the work that it covers', async () => {
  const { plans } = await openOn('free');
  const [ask, huge] = [plans.require(ASK), plans.require(HUGE)];
  expect(plans.state.get().blocked).toEqual(HUGE);

  await plans.purchase('pro_lifetime');
  expect(await ask).toBe(true);
  expect(plans.state.get().blocked).toEqual(HUGE);

  plans.decline();
  expect(await huge).toBe(false);
});

test.each([
  ['refuse', expect.stringContaining('refused')],
  ['unreachable', 'No connection'],
  ['cancel', null],
])('a store set to %s leaves a new user on Free', async (store, storeError) => {
  const { plans } = await openOn('free', store);

  await plans.purchase('unlimited');

  expect(plans.state.get()).toMatchObject({
    entitlement: { tier: 'free' },
    storeError,
  });
});

test('a refusal stays in sight when the store’s sheet closes', async () => {
  const billing = billingFor('free', 'refuse');
  const onChanged = jest.spyOn(billing, 'onChanged');
  const { plans } = await openCore(testPorts({ billing }));
  const [[returnToApp]] = onChanged.mock.calls;

  await plans.purchase('unlimited');
  await returnToApp();
  expect(plans.state.get().storeError).toContain('refused');

  plans.decline();
  await returnToApp();
  expect(plans.state.get().storeError).toBeNull();
});

test('a pending purchase gives nothing until it is approved', async () => {
  const { plans } = await openOn('free', 'pending');
  const allowed = plans.require(ASK);

  jest.useFakeTimers();
  await plans.purchase('pro_lifetime');
  const waiting = plans.state.get();
  jest.runAllTimers();
  jest.useRealTimers();

  expect(waiting).toMatchObject({
    entitlement: { tier: 'free' },
    pending: 'pro_lifetime',
  });
  expect(await allowed).toBe(true);
  expect(plans.state.get().pending).toBeNull();
});

test('the last known plan outlasts an unreachable store', async () => {
  const ports = testPorts({ billing: billingFor('pro') });
  await (await openCore(ports)).close();

  const { plans } = await openCore({
    ...ports,
    billing: billingFor('free', 'unreachable'),
  });

  expect(await until(plans.state, state => state.storeError)).toMatchObject({
    entitlement: { tier: 'pro' },
    storeError: 'No connection',
  });
});

test('a lapsed plan leaves imported sheets open', async () => {
  const ports = testPorts({ billing: billingFor('unlimited') });
  const before = await openCore(ports);
  const { id } = await importText(before, 'a,b\n1,2\n3,4\n');
  await before.library.updateSheet(id, { byteSize: HUGE.bytes });
  await before.close();

  const { plans, sheets } = await openCore({
    ...ports,
    billing: billingFor('free'),
  });

  expect(plans.allows(HUGE)).toBe(false);
  const table = await sheets.open(id, PLAIN_VIEW);
  expect(await table.rowCount(new AbortController().signal)).toBe(2);
});
