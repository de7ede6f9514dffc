import { readFileSync, rmSync } from 'node:fs';
import { until } from './core';

/** Queues a download. Gives the file's name and bytes, or null if cancelled. */
export function download({ downloads }, url, overrides = {}) {
  return new Promise(resolve => {
    downloads.add({
      id: url,
      name: 'file',
      size: null,
      target: async () => ({ url, headers: {} }),
      onCancelled: () => resolve(null),
      async deliver({ uri, name }) {
        resolve({ name, bytes: readFileSync(uri) });
        rmSync(uri);
      },
      ...overrides,
    });
  });
}

/** The first download that is waiting for the user. */
export async function halted({ downloads }) {
  const isHalted = ({ status }) => !['queued', 'running'].includes(status);
  const queue = await until(downloads.state, all => all.some(isHalted));

  return queue.find(isHalted);
}

/** The library's sheets, once that many have finished importing. */
export async function importedSheets({ library }, count) {
  const { sheets } = await until(
    library.state,
    state =>
      state.sheets.filter(sheet => sheet.status !== 'importing').length >=
      count,
  );

  return sheets;
}
