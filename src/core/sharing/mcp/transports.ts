import { Buffer } from 'buffer';
import { t } from '../../../i18n';
import type { HttpHeaders, HttpReply } from '../../../ports/Network';
import type { PeerExchange } from '../access/forPeers';
import type { Connection } from '../http/Connection';
import { emptyReply, jsonReply, Refusal } from '../http/replies';
import { WebSocketLink } from '../http/WebSocketLink';
import type { McpServer } from './McpServer';
import {
  checkVersion,
  RpcError,
  STATELESS_VERSION,
  versionOf,
  type Message,
} from './messages';

/** Streamable HTTP. The reply is plain JSON unless a notification goes first. */
export async function overHttp(
  mcp: McpServer,
  { body, headers, connection, peer }: PeerExchange,
): Promise<HttpReply | void> {
  const events = new EventStream(connection);

  const answer = await mcp.answer(body, {
    peer,
    signal: connection.signal,
    notify: notification => events.send(notification).catch(connection.close),
    check: request => checkHeaders(request, headers),
  });

  if (!answer) {
    return emptyReply(202);
  }
  return events.hasBegun
    ? events.send(answer.response)
    : jsonReply(answer.response, answer.status);
}

/** One JSON-RPC message in each WebSocket message. */
export async function overWebSocket(
  mcp: McpServer,
  exchange: PeerExchange,
): Promise<void> {
  const { headers, connection, peer } = exchange;
  if (headers.upgrade?.toLowerCase() !== 'websocket') {
    throw new Refusal(405, t('sharing.refusal.method'), { allow: 'POST' });
  }

  const send = (message: object) => link.send(JSON.stringify(message));
  const caller = { peer, signal: connection.signal, notify: send };

  const link: WebSocketLink = new WebSocketLink(exchange, async text => {
    // A cancelled request gets no response.
    const answer = await mcp.answer(text, caller).catch(() => null);
    if (answer) {
      await send(answer.response);
    }
  });

  await link.serve('mcp');
}

class EventStream {
  private head?: Promise<void>;

  constructor(private readonly connection: Connection) {}

  get hasBegun(): boolean {
    return this.head !== undefined;
  }

  async send(message: object): Promise<void> {
    this.head ??= this.connection.writeHead({
      status: 200,
      headers: { 'content-type': 'text/event-stream' },
    });

    await this.head;
    await this.connection.write(
      `event: message\ndata: ${JSON.stringify(message)}\n\n`,
    );
  }
}

/** The stateless version repeats parts of the body in headers, which must agree. */
function checkHeaders(request: Message, headers: HttpHeaders): void {
  const version = headers['mcp-protocol-version'];
  checkVersion(version);

  if (![version, versionOf(request)].includes(STATELESS_VERSION)) {
    return;
  }

  const agree =
    version === versionOf(request) &&
    headers['mcp-method'] === request.method &&
    (request.method !== 'tools/call' ||
      decodeHeader(headers['mcp-name']) === request.params.name);

  if (!agree) {
    throw new RpcError('Header mismatch');
  }
}

function decodeHeader(value = ''): string {
  return value.replace(/^=\?base64\?(.*)\?=$/, (_, encoded: string) =>
    Buffer.from(encoded, 'base64').toString(),
  );
}
