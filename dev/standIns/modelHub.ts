import { createHash } from 'node:crypto';
import { pipeline } from 'node:stream/promises';
import { setTimeout as delay } from 'node:timers/promises';
import { serveOnLoopback } from '../host/loopback';
import { DEMO_MODEL_FILE } from './models';

const PIECES = 24;

/** Stands in for the model's host, with a file of zeros sent slowly enough to watch. */
export function startModelHub({ msPerPiece = 120, damaged = false } = {}) {
  const { repository, fileName, size } = DEMO_MODEL_FILE;

  function listing() {
    const oid = createHash('sha256').update(Buffer.alloc(size)).digest('hex');
    return [{ type: 'file', path: fileName, size, lfs: { oid, size } }];
  }

  async function* pieces() {
    for (let piece = 0; piece < PIECES; piece++) {
      yield Buffer.alloc(size / PIECES, damaged ? 1 : 0);
      await delay(msPerPiece);
    }
  }

  return serveOnLoopback(({ url }, response) => {
    if (url === `/api/models/${repository}/tree/main`) {
      response.end(JSON.stringify(listing()));
    } else if (url === `/${repository}/resolve/main/${fileName}`) {
      response.setHeader('Content-Length', size);
      pipeline(pieces, response).catch(() => response.destroy());
    } else {
      response.writeHead(404).end();
    }
  });
}
