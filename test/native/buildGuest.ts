import { spawnSync } from 'node:child_process';
import { dirname, join, resolve } from 'node:path';

const BUILD_FOLDER = join(__dirname, '../../build/native');

export const HOST_PROGRAM = join(BUILD_FOLDER, 'host');
export const GUEST_SCRIPT = join(BUILD_FOLDER, 'guest.js');

/** Compiles what has changed of the module and its host, and bundles the script. */
export function buildGuest(): void {
  run('cmake', [
    `-S${join(__dirname, 'host')}`,
    `-B${BUILD_FOLDER}`,
    '-GNinja',
    `-DDUCKDB_LIBRARY=${duckdbLibrary()}`,
  ]);
  run('cmake', ['--build', BUILD_FOLDER]);

  // Metro, so that the core is resolved and compiled as it is for a phone.
  run(process.execPath, [
    join(packageFolder('react-native'), 'cli.js'),
    'bundle',
    '--platform=android',
    `--entry-file=${join(__dirname, 'guest/main.ts')}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${GUEST_SCRIPT}`,
  ]);
}

function duckdbLibrary(): string {
  const binding = `@duckdb/node-bindings-linux-${process.arch}`;

  return resolve(
    process.env.DUCKDB_LIBRARY ?? join(packageFolder(binding), 'libduckdb.so'),
  );
}

function packageFolder(name: string): string {
  return dirname(require.resolve(`${name}/package.json`));
}

function run(program: string, args: string[]): void {
  const { error, status, stdout, stderr } = spawnSync(program, args, {
    maxBuffer: Infinity,
  });

  if (status !== 0) {
    throw error ?? new Error(`${program} failed:\n${stdout}${stderr}`);
  }
}
