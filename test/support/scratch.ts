import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const cleanUps: (() => unknown)[] = [];

/** Runs when the test file ends, latest first. */
export function cleanUpLater(cleanUp: () => unknown) {
  cleanUps.unshift(cleanUp);
}

afterAll(async () => {
  for (const cleanUp of cleanUps) {
    await cleanUp();
  }
});

/** A new folder holding the given files. */
export function scratchFolder(files: Record<string, string | Uint8Array> = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'longsheet-test-'));
  cleanUpLater(() => rmSync(folder, { recursive: true, force: true }));

  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), content);
  }

  return folder;
}

export function scratchFile(name: string, content: string | Uint8Array) {
  return join(scratchFolder({ [name]: content }), name);
}
