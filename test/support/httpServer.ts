import type { IncomingMessage, RequestListener } from 'node:http';
import { serveOnLoopback } from '../../dev/host/loopback';
import { cleanUpLater } from './scratch';

/** A loopback server for this test file, which keeps the requests it gets. */
export async function httpServer(listener: RequestListener) {
  const requests: IncomingMessage[] = [];

  const { url, close } = await serveOnLoopback((request, response) => {
    requests.push(request);
    listener(request, response);
  });
  cleanUpLater(close);

  return { url, requests };
}
