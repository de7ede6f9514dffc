import { createReadStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { once, type EventEmitter } from 'node:events';
import { basename, dirname, join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { WebSocket } from 'ws';
import { Bridge } from '../bridge/Bridge';
import type {
  FolderListing,
  HostApi,
  StandInAddresses,
} from '../bridge/HostApi';
import { createMachinePorts } from '../node/machinePorts';
import { Lease } from './Lease';
import type { OneTimeRoutes } from './OneTimeRoutes';
import { PickedFiles } from './PickedFiles';

export interface PageContext {
  dataFolder: string;
  routes: OneTimeRoutes;
  standIns: StandInAddresses;
  builds: EventEmitter;
  /** Resolves when the page before this one has let go of the library. */
  turn: Promise<void>;
}

/** Serves one page until it closes, then lets go of all that it had open. */
export async function servePage(
  socket: WebSocket,
  context: PageContext,
): Promise<void> {
  const lease = new Lease();
  const api = context.turn.then(() => createHostApi(context, lease));
  const bridge = new Bridge(
    bytes => socket.send(bytes),
    () => api,
  );

  socket.on('message', (bytes: Buffer) => bridge.receive(bytes));
  await Promise.allSettled([once(socket, 'close'), api]);

  context.builds.removeAllListeners();
  bridge.disconnect();
  await lease.end();
}

function createHostApi(
  { dataFolder, routes, standIns, builds }: PageContext,
  lease: Lease,
): HostApi {
  const picked = new PickedFiles(routes);

  return {
    ports: lease.watch(createMachinePorts(dataFolder, picked)),
    standIns,
    offerFile: async file => picked.offer(file),
    browseFolder,

    async publishFile(path) {
      // Opened now, since the app may remove the file before it is fetched.
      const file = createReadStream(path);
      await once(file, 'open');
      return routes.add((_request, response) => pipeline(file, response));
    },

    async onFileWanted(ask) {
      picked.askAgain = ask;
    },

    async onRebuilt(listener) {
      builds.on('rebuilt', listener);
    },
  };
}

async function browseFolder(wanted: string | null): Promise<FolderListing> {
  const path = resolve(wanted ?? '.');
  const entries = await readdir(path, { withFileTypes: true });
  const visible = entries.filter(entry => !entry.name.startsWith('.'));

  return {
    path,
    name: basename(path),
    parent: dirname(path),
    folders: visible
      .filter(entry => entry.isDirectory())
      .map(({ name }) => ({ name, path: join(path, name) })),
    fileCount: visible.filter(entry => entry.isFile()).length,
  };
}
