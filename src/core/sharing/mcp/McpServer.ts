import { t } from '../../../i18n';
import type { Peer } from '../../../ports/records/share';
import { Cancelled, userMessage } from '../../common/errors';
import { stoppable, type Stop } from '../access/stoppable';
import type { ServingDeps } from '../SharingDeps';
import {
  checkVersion,
  HANDSHAKE_VERSIONS,
  parseMessage,
  RpcError,
  STATELESS_VERSION,
  versionOf,
  VERSIONS,
  type Message,
} from './messages';
import { PeerQueries } from './PeerQueries';
import { INSTRUCTIONS, TOOLS } from './tools';

const SERVER_INFO = { name: 'longsheet', title: 'Longsheet', version: '1' };
const OFFER = { capabilities: { tools: {} }, instructions: INSTRUCTIONS };
const CACHING = { ttlMs: 60 * 60 * 1000, cacheScope: 'private' };

const PROGRESS_EVERY_MS = 5000;

/** What a transport tells the server of the message that it carries. */
interface Caller {
  peer: Peer;
  signal: AbortSignal;
  /** Sends a notification ahead of the response. */
  notify(notification: object): void;
  /** May throw an RpcError at a request that breaks the transport's rules. */
  check?(request: Message): void;
}

interface Answer {
  response: object;
  status: number;
}

/** The Model Context Protocol, with no session: each message stands alone. */
export class McpServer {
  private readonly running = new Map<string, Stop>();

  constructor(private readonly deps: ServingDeps) {}

  /** Null for a notification. Rejects when the request is cancelled. */
  async answer(text: string, caller: Caller): Promise<Answer | null> {
    let id: Message['id'];

    try {
      const message = parseMessage(text);
      id = message.id;

      if (id === undefined) {
        this.heed(message, caller);
        return null;
      }

      caller.check?.(message);
      const result = await this.resultOf(message, caller);
      return { status: 200, response: { jsonrpc: '2.0', id, result } };
    } catch (failure) {
      if (!(failure instanceof RpcError)) {
        throw failure;
      }

      const { status, code, message, data } = failure;
      const error = { code, message, data };
      return { status, response: { jsonrpc: '2.0', id, error } };
    }
  }

  private heed({ method, params }: Message, { peer }: Caller): void {
    if (method === 'notifications/cancelled') {
      this.running.get(callKey(peer, params.requestId))?.(new Cancelled());
    }
  }

  private async resultOf(request: Message, caller: Caller): Promise<object> {
    const version = versionOf(request);
    checkVersion(version);

    if (version !== STATELESS_VERSION) {
      return this.handshakeResult(request, caller);
    }
    if (!request.params._meta['io.modelcontextprotocol/clientCapabilities']) {
      throw new RpcError('Invalid params');
    }

    return {
      ...(await this.statelessResult(request, caller)),
      resultType: 'complete',
      _meta: { 'io.modelcontextprotocol/serverInfo': SERVER_INFO },
    };
  }

  private async statelessResult(request: Message, caller: Caller) {
    switch (request.method) {
      case 'server/discover':
        return { ...OFFER, ...CACHING, supportedVersions: VERSIONS };
      case 'tools/list':
        return { ...listTools(), ...CACHING };
      case 'tools/call':
        return this.callTool(request, caller);
      default:
        throw new RpcError('Method not found', 404);
    }
  }

  private async handshakeResult(request: Message, caller: Caller) {
    switch (request.method) {
      case 'initialize':
        return greeting(request);
      case 'ping':
        return {};
      case 'tools/list':
        return listTools();
      case 'tools/call':
        return this.callTool(request, caller);
      default:
        throw new RpcError('Method not found', 200);
    }
  }

  /** A tool's failure is a result, so that the model can read it and try again. */
  private async callTool(request: Message, caller: Caller): Promise<object> {
    const { id, params } = request;
    const tool = TOOLS.find(({ name }) => name === params.name);
    if (!tool) {
      throw new RpcError('Unknown tool', 200);
    }

    const key = callKey(caller.peer, id);
    const stopReporting = reportProgress(request, caller);

    try {
      const value = await stoppable(caller.signal, (signal, stop) => {
        this.running.set(key, stop);

        const queries = new PeerQueries(this.deps, caller.peer, signal);
        return tool.call(queries, params.arguments);
      });

      return { ...asText(JSON.stringify(value)), structuredContent: value };
    } catch (error) {
      if (error instanceof Cancelled) {
        throw error;
      }
      return { ...asText(userMessage(error)), isError: true };
    } finally {
      stopReporting();
      this.running.delete(key);
    }
  }
}

function greeting({ params }: Message) {
  const protocolVersion =
    HANDSHAKE_VERSIONS.find(version => version === params.protocolVersion) ??
    HANDSHAKE_VERSIONS[0];

  return { ...OFFER, protocolVersion, serverInfo: SERVER_INFO };
}

function listTools() {
  return { tools: TOOLS.map(tool => tool.listing()) };
}

function asText(text: string) {
  return { content: [{ type: 'text', text }] };
}

function callKey(peer: Peer, requestId: Message['id']): string {
  return JSON.stringify([peer.id, requestId]);
}

/** Keeps a client that asked for progress from giving up on the owner. */
function reportProgress({ params }: Message, { notify }: Caller): () => void {
  const { progressToken } = params._meta;
  if (progressToken === undefined) {
    return () => {};
  }

  let progress = 0;
  const timer = setInterval(() => {
    notify({
      jsonrpc: '2.0',
      method: 'notifications/progress',
      params: {
        progressToken,
        progress: ++progress,
        message: t('sharing.waiting'),
      },
    });
  }, PROGRESS_EVERY_MS);

  return () => clearInterval(timer);
}
