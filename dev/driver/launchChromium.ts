import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium(): Promise<Browser> {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => PROGRAM_NAMES.map(name => join(folder, name)))
    .find(existsSync);

  const executablePath = process.env.CHROMIUM_PATH ?? onPath;
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Put it on PATH or set CHROMIUM_PATH.',
    );
  }

  return chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic'],
  });
}
