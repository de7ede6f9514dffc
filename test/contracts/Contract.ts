import type { Ports } from '../../src/ports';
import type { EngineConnection } from '../../src/ports/Engine';

// Contracts also run in JavaScriptCore, so they use neither Jest nor Node.

export interface ContractSubject extends Pick<Ports, 'bytes' | 'engine'> {
  /** A folder that the cases may write in. */
  folder: string;
}

/** Named cases that every adapter of a port must pass. A case fails by throwing. */
export type Contract = Record<
  string,
  (subject: ContractSubject) => Promise<void>
>;

export function same(actual: unknown, expected: unknown) {
  const [got, wanted] = [actual, expected].map(value => JSON.stringify(value));

  if (got !== wanted) {
    throw new Error(
      `Wanted ${wanted?.slice(0, 400)}, got ${got?.slice(0, 400)}`,
    );
  }
}

export async function rejects(work: Promise<unknown>, pattern = /./) {
  const message = await work.then(
    () => '',
    error => String(error.message),
  );

  if (!pattern.test(message)) {
    throw new Error(`Wanted a rejection matching ${pattern}, got "${message}"`);
  }
}

/** Runs `work` on a new engine instance, and closes all that it opened. */
export async function withEngine<T>(
  { engine }: ContractSubject,
  work: (...connections: EngineConnection[]) => Promise<T>,
  settings: Record<string, string> = { threads: '2' },
) {
  const instance = await engine.open(settings);
  const connections = [await instance.connect(), await instance.connect()];

  try {
    return await work(...connections);
  } finally {
    await Promise.all(connections.map(connection => connection.close()));
    await instance.close();
  }
}
