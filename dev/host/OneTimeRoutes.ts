import { randomUUID } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';

type Handler = (
  request: IncomingMessage,
  response: ServerResponse,
) => Promise<void>;

/** Unguessable addresses that answer once. Bulk bytes travel through these. */
export class OneTimeRoutes {
  private readonly handlers = new Map<string | undefined, Handler>();

  add(handler: Handler): string {
    const url = `/host/${randomUUID()}`;
    this.handlers.set(url, handler);
    return url;
  }

  /** False when the request is not for one of these addresses. */
  serve(request: IncomingMessage, response: ServerResponse): boolean {
    this.handlers
      .get(request.url)?.(request, response)
      .catch(() => response.destroy());

    return this.handlers.delete(request.url);
  }
}
