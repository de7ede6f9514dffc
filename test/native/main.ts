import { byteMoverContract } from '../contracts/byteMover';
import type { Contract } from '../contracts/Contract';
import { engineContract } from '../contracts/engine';
import { buildGuest } from './buildGuest';
import type { Cases } from './cases/Cases';
import { coreCases } from './cases/core';
import { moduleCases } from './cases/module';
import { sameCutsCases } from './cases/sameCuts';
import { withGuest, type Guest } from './withGuest';

function inGuest(contract: Contract): Cases {
  return Object.fromEntries(
    Object.keys(contract).map(name => [
      name,
      (guest: Guest) => guest.runContract(name, guest.folder),
    ]),
  );
}

const GROUPS: Record<string, Cases> = {
  engine: inGuest(engineContract),
  bytes: { ...inGuest(byteMoverContract), ...sameCutsCases },
  module: moduleCases,
  core: coreCases,
};

/** Runs the cases whose titles hold `filter`. */
async function main(filter = ''): Promise<void> {
  buildGuest();

  const cases = Object.entries(GROUPS)
    .flatMap(([group, named]) =>
      Object.entries(named).map(([name, run]) => ({
        title: `${group}: ${name}`,
        run,
      })),
    )
    .filter(({ title }) => title.includes(filter));

  let failed = 0;
  for (const { title, run } of cases) {
    try {
      await withGuest(run);
      console.log(`ok      ${title}`);
    } catch (error) {
      failed++;
      console.log(`FAILED  ${title}\n`, error);
    }
  }

  console.log(`${cases.length - failed} passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
}

void main(process.argv[2]);
