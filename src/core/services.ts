import type { Ports } from '../ports';
import { Ask } from './ask/Ask';
import { Models } from './ask/models/Models';
import { Cloud } from './cloud/Cloud';
import { Paths } from './common/Paths';
import { Downloads } from './downloads/Downloads';
import { Editor } from './editing/Editor';
import { Overlays } from './editing/Overlays';
import { Database } from './engine/Database';
import { Exporter } from './exporting/Exporter';
import type { Foundation, Service } from './Foundation';
import { Importer } from './importing/Importer';
import { Library } from './library/Library';
import { Logs } from './logs/Logs';
import { Pivots } from './pivots/Pivots';
import { Plans } from './plans/Plans';
import { Remote } from './remote/Remote';
import { Sharing } from './sharing/Sharing';
import { Sheets } from './sheets/Sheets';
import { Checksums } from './storage/Checksums';
import { ChunkIndex } from './storage/ChunkIndex';

const ENGINE_MEMORY_MB = 300;

export type Services = Awaited<ReturnType<typeof createServices>>;

/** Builds the core on the given ports. Screens, tests and tools all start here. */
export async function createServices(ports: Ports) {
  const base = await openFoundation(ports);

  const plans = new Plans(base);
  const chunks = new ChunkIndex(base);
  const downloads = new Downloads(base);
  const stored = { ...base, plans, chunks, downloads };

  const overlays = new Overlays(stored);
  const imports = new Importer(stored);
  const models = new Models(stored);
  const overlaid = { ...stored, overlays, imports, models };

  const sheets = new Sheets(overlaid);
  const readable = { ...overlaid, sheets };

  const features = {
    ask: new Ask(readable),
    cloud: new Cloud(readable),
    editor: new Editor(readable),
    exporter: new Exporter(readable),
    logs: new Logs(readable),
    pivots: new Pivots(readable),
    remote: new Remote(readable),
  };
  const shareable = { ...readable, ...features };
  const sharing = new Sharing(shareable);

  const inOrder: Service[] = [
    plans,
    chunks,
    downloads,
    overlays,
    imports,
    models,
    sheets,
    ...Object.values(features),
    sharing,
  ] as object[];
  for (const service of inOrder) {
    await service.load?.();
  }

  async function close(): Promise<void> {
    for (const service of [...inOrder].reverse()) {
      await service.close?.();
    }
    await base.database.close();
    await ports.store.close();
  }

  return { ...shareable, sharing, close };
}

async function openFoundation(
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
