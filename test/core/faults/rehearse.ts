import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { createServices } from '../../../src/core/services';
import { openCore } from '../../support/core';
import type { Activity } from './activities';
import { refusingNetwork } from './faultyPorts';
import {
  complaintOf,
  contentsOf,
  copyOf,
  expectNoOrphans,
  portsAt,
  restartElsewhere,
  rowCounts,
} from './support';

/** So many of the moments, the same ones in every run. */
export function seededAmong(moments: number[], count: number) {
  const length = Math.min(count, moments.length);
  const some = fc.subarray(moments, { minLength: length, maxLength: length });

  return fc.sample(some, { seed: 7, numRuns: 1 })[0];
}

/** Runs an activity undisturbed, to learn its moments and what each step leaves. */
export async function rehearse(activity: Activity, withFault) {
  const { prepare, steps, ends, needsNetwork } = activity;
  const { network, requests } = refusingNetwork();

  const first = await openCore(portsAt());
  const prepared = await prepare?.(first);
  const states = [await contentsOf(first)];
  await first.close();

  /** Runs it on a copy of the library, until it ends or the fault ends it. */
  async function run(moment, afterStep = core => core.overlays.settled()) {
    const dataFolder = copyOf(first.paths.root);
    const { ports, fault, atRest } = withFault({
      ...portsAt(dataFolder),
      ...(!needsNetwork && { network }),
    });
    const core = await createServices(ports);
    let confirmed = 0;

    async function takeSteps() {
      for (const step of steps) {
        await step(core, prepared);
        confirmed++;
        await afterStep(core);
      }
    }

    await core.overlays.settled();
    fault.strikeAt(moment);
    const complaint = await complaintOf(takeSteps());

    await core.close().catch(async () => {
      await core.database.close();
      await ports.store.close();
    });
    await atRest?.();

    return { dataFolder, confirmed, complaint, ...fault };
  }

  /** Confirmed steps hold, the next is whole or absent, and the rest can follow. */
  async function expectRecovery({ dataFolder, confirmed }, tidy?) {
    const core = await restartElsewhere(dataFolder);
    await tidy?.(core);

    const found = await contentsOf(core);
    const landed = isDeepStrictEqual(found, states[confirmed + 1]);
    const done = confirmed + Number(landed);

    expect(found).toEqual(states[done]);
    await expectNoOrphans(core);

    for (const step of steps.slice(done)) {
      await step(core, prepared);
    }
    expect(await contentsOf(core)).toEqual(states.at(-1));
    await core.close();
  }

  const { complaint, moments } = await run(Infinity, async core =>
    states.push(await contentsOf(core)),
  );

  expect(complaint).toBeNull();
  expect(requests).toEqual([]);
  expect(rowCounts(states.at(-1))).toEqual(ends);
  return { moments, run, expectRecovery };
}
