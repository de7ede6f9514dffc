import { pipeline } from 'node:stream/promises';
import { setTimeout as delay } from 'node:timers/promises';
import { serveOnLoopback } from '../host/loopback';
import { DEMO_MODEL_FILE } from './models';

const CHUNK_COUNT = 24;

/** Serves a zero-filled model file, throttled so that progress is visible. */
export function startModelRegistry({
  chunkDelayMs = 120,
  isCorrupt = false,
} = {}) {
  const { size } = DEMO_MODEL_FILE;

  async function* generateChunks() {
    for (let index = 0; index < CHUNK_COUNT; index++) {
      yield Buffer.alloc(size / CHUNK_COUNT, isCorrupt ? 1 : 0);
      await delay(chunkDelayMs);
    }
  }

  return serveOnLoopback((_request, response) => {
    response.setHeader('Content-Length', size);
    pipeline(generateChunks, response).catch(() => response.destroy());
  });
}
