import { buildSync } from 'esbuild';
import { spawnSync } from 'node:child_process';
import { dirname, join, resolve } from 'node:path';

const BUILD_FOLDER = join(__dirname, '../../build/native');

export const HOST_PROGRAM = join(BUILD_FOLDER, 'host');
export const GUEST_SCRIPT = join(BUILD_FOLDER, 'guest.js');

/** Compiles what has changed of the module and its host, and bundles the script. */
export function buildGuest(): void {
  const source = join(__dirname, 'host');
  cmake(
    '-S',
    source,
    '-B',
    BUILD_FOLDER,
    '-GNinja',
    `-DDUCKDB_LIBRARY=${duckdbLibrary()}`,
  );
  cmake('--build', BUILD_FOLDER);

  buildSync({
    entryPoints: [join(__dirname, 'guest/main.ts')],
    outfile: GUEST_SCRIPT,
    bundle: true,
    target: 'es2022',
    conditions: ['react-native'],
    define: {
      __DEV__: 'false',
      global: 'globalThis',
      self: 'globalThis',
      window: 'globalThis',
    },
  });
}

function duckdbLibrary(): string {
  if (process.env.DUCKDB_LIBRARY) {
    return resolve(process.env.DUCKDB_LIBRARY);
  }

  const binding = `@duckdb/node-bindings-linux-${process.arch}/package.json`;
  return join(dirname(require.resolve(binding)), 'libduckdb.so');
}

function cmake(...args: string[]): void {
  const { error, status, stdout, stderr } = spawnSync('cmake', args, {
    maxBuffer: Infinity,
  });

  if (status !== 0) {
    throw error ?? new Error(`CMake failed:\n${stdout}${stderr}`);
  }
}
