import { createStandInBilling } from '../../../dev/standIns/billing';
import { FREE } from '../../../src/core/plans/tiers';
import { openCore, until } from '../../support/core';
import {
  openOwner,
  pair,
  sessionOf,
  sharingPorts,
  tryCode,
  urlOf,
  wrongCode,
} from './support';

async function openSharing(ports = sharingPorts()) {
  const core = await openCore(ports);
  await core.sharing.turnOn();
  return { ...core, code: sessionOf(core).pairingCode };
}

async function restart(core) {
  await core.close();

  const again = await openCore(core.ports);
  await until(again.sharing.endpoint.state, state => state.port);
  return again;
}

async function statusWith(owner, headers) {
  return (await fetch(urlOf(owner, '/sheets'), { headers })).status;
}

afterEach(() => jest.restoreAllMocks());

test('at first nothing listens and nothing is shared', async () => {
  const listen = jest.fn();
  const core = await openCore(sharingPorts({ listener: { listen } }));
  await core.close();

  expect(listen).not.toHaveBeenCalled();
  expect(sessionOf(core)).toMatchObject({
    enabled: false,
    sheetIds: [],
    folderIds: [],
  });
});

test('a code works once, and only a hash of its token is stored', async () => {
  const owner = await openSharing();
  const { token } = await tryCode(owner, owner.code, ' Work\nlaptop ');

  expect(token).toMatch(/^[0-9a-f]{64}$/);
  expect(sessionOf(owner).peers).toMatchObject([{ name: 'Work laptop' }]);
  expect((await tryCode(owner, owner.code)).token).toBeUndefined();

  const stored = JSON.stringify(await owner.ports.store.list('shareSession'));
  expect(stored).toContain('Work laptop');
  expect(stored).not.toContain(token);
});

test('five wrong attempts lock the code, through a restart, until a new one', async () => {
  const owner = await openSharing();

  const attempts = await Promise.all(
    Array.from({ length: 8 }, () => tryCode(owner, wrongCode(owner.code))),
  );
  expect(attempts.filter(({ error }) => /is wrong/.test(error))).toHaveLength(
    4,
  );

  const again = await restart(owner);
  expect((await tryCode(again, owner.code)).error).toContain('locked');

  await again.sharing.session.renewCode();
  expect(await statusWith(again, await pair(again))).toBe(200);
});

test('only six digits spend an attempt, and the fifth may be right', async () => {
  const owner = await openSharing();

  for (let attempt = 0; attempt < 4; attempt++) {
    await tryCode(owner, wrongCode(owner.code));
    expect((await tryCode(owner, '123')).status).toBe(400);
    await statusWith(owner, {
      authorization: `Bearer ${wrongCode(owner.code)}`,
    });
  }

  const spaced = `${owner.code.slice(0, 3)} ${owner.code.slice(3)}`;
  expect((await tryCode(owner, spaced)).status).toBe(200);
});

test('a code expires after ten minutes', async () => {
  const start = Date.now();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(start);
  const owner = await openSharing();

  clock.mockReturnValue(start + 599_999);
  expect((await tryCode(owner, wrongCode(owner.code))).error).toContain(
    'is wrong',
  );

  clock.mockReturnValue(start + 600_000);
  expect((await tryCode(owner, owner.code)).error).toContain('expired');
});

test('a token outlasts a restart, but not Revoke or switching off', async () => {
  const before = await openSharing();
  const [revoked, kept] = [await pair(before), await pair(before)];

  const owner = await restart(before);
  await owner.sharing.session.revoke(sessionOf(owner).peers[0]);
  expect(await statusWith(owner, revoked)).toBe(401);
  expect(await statusWith(owner, kept)).toBe(200);

  await owner.sharing.turnOff();
  expect(owner.sharing.endpoint.state.get().port).toBeNull();

  await owner.sharing.turnOn();
  expect(await statusWith(owner, kept)).toBe(401);
});

test('no request without a live token learns anything', async () => {
  const owner = await openOwner();
  const revoked = await pair(owner);
  await owner.sharing.session.revoke(sessionOf(owner).peers[0]);

  await pair(owner);
  const { pairingCode, peers } = sessionOf(owner);
  const strangers = [
    {},
    revoked,
    { authorization: `Bearer ${pairingCode}` },
    { authorization: `Bearer ${peers[0].tokenHash}` },
  ];

  const replies = new Set();
  for (const headers of strangers) {
    for (const [method, path] of [
      ['POST', '/mcp'],
      ['GET', '/mcp'],
      ['GET', '/sheets'],
      ['POST', `/sheets/${owner.sales.id}/copy`],
      ['POST', '/sheets/unknown/copy'],
      ['GET', '/copies/unknown'],
      ['DELETE', '/pair'],
    ]) {
      const reply = await fetch(urlOf(owner, path), { method, headers });
      replies.add(`${reply.status} ${await reply.text()}`);
    }
  }

  expect([...replies]).toEqual([expect.stringMatching(/^401 .*Not paired/)]);
  expect(await (await fetch(urlOf(owner))).text()).not.toMatch(
    new RegExp(`sales|Laptop|${pairingCode}|${owner.ports.device.name}`),
  );
});

test('the pairing page shows a typed name as text', async () => {
  const owner = await openSharing();
  const form = { code: wrongCode(owner.code), name: 'The "<b>" desk' };

  const reply = await fetch(urlOf(owner), {
    method: 'POST',
    body: new URLSearchParams(form),
  });

  expect(await reply.text()).toContain('"The &quot;&lt;b&gt;&quot; desk"');
});

test('on Free, turning sharing on asks for a better plan', async () => {
  const billing = createStandInBilling({
    tier: 'free',
    isOnline: async () => true,
  });
  const core = await openCore(sharingPorts({ billing }));

  const turningOn = core.sharing.turnOn();
  expect(core.plans.state.get().blocked).toEqual({ feature: 'sharing' });

  core.plans.decline();
  await turningOn;
  expect(sessionOf(core).enabled).toBe(false);
});

test('a lapsed plan stops sharing and ends its tokens', async () => {
  const owner = await openSharing();
  await pair(owner);

  jest.spyOn(owner.ports.billing, 'currentEntitlement').mockResolvedValue(FREE);
  await owner.plans.refresh();

  await until(owner.sharing.endpoint.state, state => state.port === null);
  expect(sessionOf(owner)).toMatchObject({ enabled: false, peers: [] });
});
