import type { Ports } from '../ports';
import { Paths } from './common/Paths';
import { Database } from './engine/Database';
import type { Foundation } from './Foundation';
import { Library } from './library/Library';
import { Checksums } from './storage/Checksums';

const ENGINE_MEMORY_MB = 256;

/** Opens the store and the engine, with an empty scratch folder. */
export async function openFoundation(
  ports: Ports,
): Promise<Foundation & { checksums: Checksums }> {
  const { device, files, store } = ports;
  const paths = new Paths(device.dataFolder);

  await files.remove(paths.scratch);
  await files.makeFolder(paths.scratch);
  await store.open();

  const library = new Library(store, files, paths);
  await library.load();

  const checksums = new Checksums({ ports, paths, library });
  const engine = checksums.guard(ports.engine);

  const database = await Database.openWithChunksApart(engine, {
    threads: device.cores,
    memoryMB: ENGINE_MEMORY_MB,
    spillFolder: paths.newScratch(),
  });

  return { ports: { ...ports, engine }, paths, database, library, checksums };
}
