import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { BrowserContextOptions } from 'playwright-core';
import { startHost } from '../host/startHost';
import { launchChromium } from './launchChromium';

export interface DriveOptions extends BrowserContextOptions {
  /** Such as `?plan=free`. */
  query?: string;
  /** A scratch library unless given. */
  dataFolder?: string;
}

/** Opens the built app in Chromium at phone size, on a host of its own. */
export async function driveApp(
  appFolder: string,
  { query = '', dataFolder, ...context }: DriveOptions = {},
) {
  const scratch = await mkdtemp(join(tmpdir(), 'longsheet-'));
  const browser = await launchChromium();
  const host = await startHost({
    port: 0,
    dataFolder: dataFolder ?? scratch,
    appFolder,
  });

  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    ...context,
  });

  const consoleProblems: string[] = [];
  page.on('pageerror', error =>
    consoleProblems.push(error.stack ?? error.message),
  );
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      consoleProblems.push(message.text());
    }
  });

  await page.goto(`${host.url}/${query}`);

  async function close(): Promise<void> {
    await browser.close();
    await host.close();
    await rm(scratch, { recursive: true, force: true });
  }

  return { page, host, consoleProblems, close };
}
