import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createServices, type Services } from '../../src/core/services';
import { createHeadlessPorts } from './headlessPorts';

/** Runs `work` on a new library, which is removed afterwards. */
export async function withScratchLibrary<T>(
  work: (services: Services) => Promise<T>,
): Promise<T> {
  const folder = await mkdtemp(join(tmpdir(), 'longsheet-'));
  const services = await createServices(createHeadlessPorts(folder));

  try {
    return await work(services);
  } finally {
    await services.close();
    await rm(folder, { recursive: true, force: true });
  }
}
