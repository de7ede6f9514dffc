import type { Foundation } from '../../Foundation';
import type { ImportTools } from '../Format';
import { SourceReader } from '../sources/SourceReader';

/** Lends a format its tools, then clears away whatever it made with them. */
export async function withTools<T>(
  { ports, paths, database }: Foundation,
  signal: AbortSignal,
  work: (tools: ImportTools) => Promise<T>,
): Promise<T> {
  const { bytes, files } = ports;
  const folder = paths.newScratch();
  const made = new Map<string, Promise<unknown>>();
  const disposals: (() => Promise<unknown>)[] = [];

  let scratchCount = 0;
  const newScratch = () => `${folder}/${scratchCount++}`;

  function shared<Made>(
    key: string,
    make: () => Promise<Made>,
    dispose?: (value: Made) => Promise<unknown>,
  ): Promise<Made> {
    if (!made.has(key)) {
      const making = make();
      made.set(key, making);
      disposals.push(() => making.then(dispose));
    }
    return made.get(key) as Promise<Made>;
  }

  const sources = new SourceReader({ bytes, files, paths, signal, newScratch });
  await files.makeFolder(folder);

  try {
    return await work({ sources, database, files, signal, newScratch, shared });
  } finally {
    await Promise.allSettled(disposals.map(dispose => dispose()));
    await files.remove(folder);
  }
}
