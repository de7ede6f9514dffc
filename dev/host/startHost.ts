import { EventEmitter } from 'node:events';
import type { IncomingMessage } from 'node:http';
import sirv from 'sirv';
import { WebSocketServer } from 'ws';
import { BRIDGE_PATH, REPLACED } from '../bridge/HostApi';
import { serveOnLoopback } from './loopback';
import { OneTimeRoutes } from './OneTimeRoutes';
import { servePage } from './servePage';
import { startStandInServers } from './standInServers';

export interface HostOptions {
  port: number;
  dataFolder: string;
  /** The built browser app. */
  appFolder: string;
}

/** Serves the browser app, and gives it this computer's engine and disk. */
export async function startHost({ port, dataFolder, appFolder }: HostOptions) {
  const routes = new OneTimeRoutes();
  const builds = new EventEmitter();
  const serveApp = sirv(appFolder, { dev: true });
  const standIns = await startStandInServers();

  const http = await serveOnLoopback((request, response) => {
    response.setHeader('X-Frame-Options', 'SAMEORIGIN');

    if (!isAddressedToLoopback(request)) {
      response.writeHead(403).end();
    } else if (!routes.serve(request, response)) {
      serveApp(request, response);
    }
  }, port);

  const sockets = new WebSocketServer({
    server: http.server,
    path: BRIDGE_PATH,
    verifyClient: ({ req }: { req: IncomingMessage }) => isFromOwnPage(req),
  });

  // The core runs in the page, so only one page may have the library open.
  let turn = Promise.resolve();
  sockets.on('connection', socket => {
    for (const other of sockets.clients) {
      if (other !== socket) {
        other.close(REPLACED);
      }
    }
    turn = servePage(socket, {
      dataFolder,
      routes,
      standIns: standIns.addresses,
      builds,
      turn,
    });
  });

  return {
    url: http.url,
    reloadPage: () => builds.emit('rebuilt'),
    async close() {
      sockets.clients.forEach(socket => socket.terminate());
      await turn;
      await Promise.all([http.close(), standIns.close()]);
    },
  };
}

/** A foreign name that resolves to loopback must not make a page our own. */
function isAddressedToLoopback({ headers }: IncomingMessage): boolean {
  return /^(localhost|127\.0\.0\.1)(:\d+)?$/.test(headers.host ?? '');
}

function isFromOwnPage(request: IncomingMessage): boolean {
  const { host, origin } = request.headers;
  return isAddressedToLoopback(request) && origin === `http://${host}`;
}
