import type { Ports } from '../ports';
import { Ask } from './ask/Ask';
import { Models } from './ask/models/Models';
import { Cloud } from './cloud/Cloud';
import { Downloads } from './downloads/Downloads';
import { Editor } from './editing/Editor';
import { Overlays } from './editing/Overlays';
import { Exporter } from './exporting/Exporter';
import type { Service } from './Foundation';
import { Importer } from './importing/Importer';
import { Logs } from './logs/Logs';
import { openFoundation } from './openFoundation';
import { Pivots } from './pivots/Pivots';
import { Plans } from './plans/Plans';
import { Remote } from './remote/Remote';
import { Sharing } from './sharing/Sharing';
import { Sheets } from './sheets/Sheets';
import { ChunkIndex } from './storage/ChunkIndex';

export type Services = Awaited<ReturnType<typeof createServices>>;

/** Builds the core on the given ports. Screens, tests and tools all start here. */
export async function createServices(ports: Ports) {
  const base = await openFoundation(ports);

  // Each layer is given everything that was built before it.
  const stored = {
    ...base,
    plans: new Plans(base),
    chunks: new ChunkIndex(base),
    downloads: new Downloads(base),
  };

  const overlaid = {
    ...stored,
    overlays: new Overlays(stored),
    imports: new Importer(stored),
    models: new Models(stored),
  };

  const readable = { ...overlaid, sheets: new Sheets(overlaid) };

  const shareable = {
    ...readable,
    ask: new Ask(readable),
    cloud: new Cloud(readable),
    editor: new Editor(readable),
    exporter: new Exporter(readable),
    logs: new Logs(readable),
    pivots: new Pivots(readable),
    remote: new Remote(readable),
  };

  const services = { ...shareable, sharing: new Sharing(shareable) };

  // Those with something to load or close. They close in reverse.
  const inOrder: Service[] = [
    services.plans,
    services.chunks,
    services.downloads,
    services.overlays,
    services.imports,
    services.models,
    services.ask,
    services.cloud,
    services.sharing,
  ];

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

  return { ...services, close };
}
