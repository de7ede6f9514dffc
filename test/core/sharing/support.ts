import {
  Client,
  StreamableHTTPClientTransport,
} from '@modelcontextprotocol/client';
import { nodeListener } from '../../../dev/node/listener';
import { importText, openCore, testPorts, until } from '../../support/core';
import { cleanUpLater } from '../../support/scratch';

const SALES = 'city,amount\nOslo,10.50\nLima,4.25\nOslo,1.00\n';
const PAYROLL = 'person,salary\nAda,91000\n';

/** On a port of the system's choosing, so that no test meets another's. */
export function sharingPorts(overrides = {}) {
  const listener = { listen: (_, events) => nodeListener.listen(0, events) };
  return testPorts({ listener, ...overrides });
}

/** A core with sharing on: `sales` is shared, and `payroll` is not. */
export async function openOwner(ports = sharingPorts()) {
  const core = await openCore(ports);
  const sales = await importText(core, SALES, 'sales.csv');
  const payroll = await importText(core, PAYROLL, 'payroll.csv');

  await core.sharing.turnOn();
  await share(core, sales);
  return { ...core, sales, payroll };
}

export function share({ sharing }, sheet, isShared = true) {
  return sharing.session.setShared('sheetIds', sheet.id, isShared);
}

export const sessionOf = ({ sharing }) => sharing.session.state.get();

export function urlOf({ sharing }, path = '') {
  return `http://127.0.0.1:${sharing.endpoint.state.get().port}${path}`;
}

export function wrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

export async function tryCode(owner, code, name = 'Laptop') {
  const reply = await fetch(urlOf(owner, '/pair'), {
    method: 'POST',
    body: JSON.stringify({ code, name }),
  });
  return { status: reply.status, ...(await reply.json()) };
}

/** Gives the headers of a newly paired peer. */
export async function pair(owner) {
  const { token } = await tryCode(owner, sessionOf(owner).pairingCode);
  return { authorization: `Bearer ${token}` };
}

/** The official SDK's client. A call gives its value, or `{ error }`. */
export async function connectClient(url, headers, options = {}) {
  const client = new Client({ name: 'test', version: '1' }, options);
  await client.connect(
    new StreamableHTTPClientTransport(new URL(url), {
      requestInit: { headers },
    }),
  );
  cleanUpLater(() => client.close());

  async function call(name, input = {}, callOptions = {}) {
    const { isError, content, structuredContent } = await client.callTool(
      { name, arguments: input },
      callOptions,
    );
    return isError ? { error: content[0].text } : structuredContent;
  }

  return { client, call };
}

export async function pairAssistant(owner, options = {}) {
  return connectClient(urlOf(owner, '/mcp'), await pair(owner), options);
}

/** Resolves once exactly that many requests are on the owner's screen. */
export function requestsShown({ sharing }, count = 1) {
  return until(sharing.approvals.state, shown => shown.length === count);
}

/** Approves the request that is on its way, and gives its outcome. */
export async function approving(owner, outcome) {
  const [request] = await requestsShown(owner);
  owner.sharing.approvals.approve(request.id);
  return outcome;
}
