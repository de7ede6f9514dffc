import { createHeadlessPorts } from '../../dev/headless/headlessPorts';
import { importPath } from '../../dev/headless/importPath';
import type { Watchable } from '../../src/core/common/Watched';
import { createServices, type Services } from '../../src/core/services';
import type { Ports } from '../../src/ports';
import { createMemorySheetStore } from './memorySheetStore';
import { cleanUpLater, scratchFile, scratchFolder } from './scratch';

/** The real engine and disk, with the library's records in memory. */
export function testPorts(overrides: Partial<Ports> = {}): Ports {
  const ports = createHeadlessPorts(scratchFolder());
  cleanUpLater(ports.store.close);

  return { ...ports, store: createMemorySheetStore(), ...overrides };
}

/** Open the same ports again, after closing, to restart the app. */
export async function openCore(ports = testPorts()): Promise<Services> {
  const services = await createServices(ports);

  let closing;
  const close = () => (closing ??= services.close());
  cleanUpLater(close);

  return { ...services, close };
}

export async function importText(
  services: Services,
  content: string | Uint8Array,
  name = 'table.csv',
  folderId: string | null = null,
) {
  const [sheet] = await importPath(
    services,
    scratchFile(name, content),
    folderId,
  );
  return sheet;
}

/** Resolves with the first state that passes the test. */
export function until<T>(watched: Watchable<T>, passes: (state: T) => unknown) {
  return new Promise<T>(resolve => {
    const unsubscribe = watched.subscribe(check);

    function check() {
      if (passes(watched.get())) {
        unsubscribe();
        resolve(watched.get());
      }
    }

    check();
  });
}
