import { createHeadlessPorts } from '../../dev/headless/headlessPorts';
import { sourceAt } from '../../dev/headless/importPath';
import type { Steps } from '../../dev/headless/timing/steps';
import type { SourceFile } from '../../src/ports/Files';
import { buildGuest } from './buildGuest';
import type { GuestCore } from './guest/core';
import { withGuest, type Guest } from './withGuest';

export async function withNativeCore<T>(
  guest: Guest,
  work: (core: GuestCore) => Promise<T>,
): Promise<T> {
  const core = await guest.openCore(createHeadlessPorts(guest.folder));
  return work(core).finally(core.close);
}

export async function fileAt(path: string): Promise<SourceFile> {
  const { file } = await sourceAt(path);
  if (!file) {
    throw new Error(`${path} is a folder`);
  }
  return file;
}

/** `headless time` through the native module. With no steps, a plain import. */
export async function timeNatively(path: string, steps: Steps = {}) {
  const file = await fileAt(path);
  buildGuest();

  return withGuest(async guest => {
    const value = await withNativeCore(guest, core =>
      core.timeSteps(file, steps),
    );
    return { value, peakMB: guest.peakMB() };
  });
}
