import { t } from '../../i18n';
import { forPeers, type PeerExchange } from './access/forPeers';
import { SheetCopies } from './copies/SheetCopies';
import { emptyReply, Refusal } from './http/replies';
import type { Handler } from './http/Server';
import { McpServer } from './mcp/McpServer';
import { overHttp, overWebSocket } from './mcp/transports';
import { formPage } from './pairing/pages';
import { pairByForm, pairByJson } from './pairing/pair';
import type { ServingDeps } from './SharingDeps';

type Route = [path: RegExp, byMethod: Partial<Record<string, Handler>>];

/** Everything that the listener answers. Only pairing is open to strangers. */
function routesOf(deps: ServingDeps): Route[] {
  const { session } = deps;
  const mcp = new McpServer(deps);
  const copies = new SheetCopies(deps);

  const paired = (handle: Handler<PeerExchange>) => forPeers(session, handle);

  const page: Route[1] = {
    GET: async () => formPage(),
    POST: exchange => pairByForm(deps, exchange),
  };
  const pairing: Route[1] = {
    POST: exchange => pairByJson(deps, exchange),
    DELETE: paired(async ({ connection, peer }) => {
      // Revoking hangs up, so the reply goes first.
      await connection.reply(emptyReply()).finally(() => session.revoke(peer));
    }),
  };
  const assistant = {
    GET: paired(exchange => overWebSocket(mcp, exchange)),
    POST: paired(exchange => overHttp(mcp, exchange)),
  };
  const copy = { GET: paired(copies.send), DELETE: paired(copies.release) };

  return [
    [/^\/$/, page],
    [/^\/pair$/, pairing],
    [/^\/mcp\/?$/, assistant],
    [/^\/sheets$/, { GET: paired(copies.list) }],
    [/^\/sheets\/\w+\/copy$/, { POST: paired(copies.offer) }],
    [/^\/copies\/\w+$/, copy],
  ];
}

export function createRouter(deps: ServingDeps): Handler {
  const routes = routesOf(deps);

  return async exchange => {
    const byMethod = routes.find(([path]) => path.test(exchange.path))?.[1];
    if (!byMethod) {
      throw new Refusal(404, t('sharing.refusal.notFound'));
    }

    const handle = byMethod[exchange.method];
    if (!handle) {
      const allow = Object.keys(byMethod).join(', ');
      throw new Refusal(405, t('sharing.refusal.method'), { allow });
    }

    return handle(exchange);
  };
}
