import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Builds the app once for all browser tests, outside Jest's module loader. */
export default function buildForBrowserTests() {
  const folder = mkdtempSync(join(tmpdir(), 'longsheet-app-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));

  execFileSync(
    process.execPath,
    ['--import', 'tsx', join(__dirname, 'build.ts'), folder],
    { stdio: 'inherit' },
  );
  process.env.LONGSHEET_APP = folder;
}
