import { Buffer } from 'buffer';
import { HTTPParser } from 'http-parser-js';
import { t } from '../../../i18n';
import type { HttpHeaders } from '../../../ports/Network';
import { onAbort } from '../../common/cancellation';
import { Cancelled } from '../../common/errors';
import type { Connection } from './Connection';
import { Refusal } from './replies';

export const MAX_REQUEST_BYTES = 100_000;
const MAX_REQUEST_MS = 10_000;

export interface Request {
  method: string;
  path: string;
  /** Names are in lower case. */
  headers: HttpHeaders;
  body: string;
}

/** The connection's one request. Refuses a broken, oversized or slow one. */
export function readRequest(connection: Connection): Promise<Request> {
  let timer: ReturnType<typeof setTimeout>;

  return new Promise<Request>((resolve, reject) => {
    const parser = requestParser(resolve);
    let received = 0;

    connection.onData = bytes => {
      received += bytes.length;

      if (received > MAX_REQUEST_BYTES) {
        connection.onData = connection.close;
        reject(new Refusal(413, t('sharing.refusal.tooLarge')));
      } else if (typeof parser.execute(bytes) !== 'number') {
        reject(new Refusal(400, t('sharing.refusal.malformed')));
      }
    };

    onAbort(connection.signal, () => reject(new Cancelled()));
    timer = setTimeout(
      () => reject(new Refusal(408, t('sharing.refusal.tooSlow'))),
      MAX_REQUEST_MS,
    );
  }).finally(() => clearTimeout(timer));
}

function requestParser(onRequest: (request: Request) => void) {
  const parser = new HTTPParser(HTTPParser.REQUEST);

  parser[HTTPParser.kOnHeadersComplete] = ({ method, url, headers }) => {
    const pieces: Uint8Array[] = [];

    parser[HTTPParser.kOnBody] = (piece, start, length) =>
      pieces.push(piece.slice(start, start + length));

    parser[HTTPParser.kOnMessageComplete] = () =>
      onRequest({
        method: HTTPParser.methods[method],
        path: url.split('?')[0],
        headers: byName(headers),
        body: Buffer.concat(pieces).toString(),
      });
  };

  return parser;
}

/** The parser lists names and values by turns. */
function byName(list: string[]): HttpHeaders {
  return Object.fromEntries(
    list.flatMap((name, at) =>
      at % 2 === 0 ? [[name.toLowerCase(), list[at + 1]]] : [],
    ),
  );
}
