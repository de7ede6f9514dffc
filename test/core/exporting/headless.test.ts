import { readFileSync, symlinkSync } from 'node:fs';
import { exportCommand } from '../../../dev/headless/export';
import { openCore } from '../../support/core';
import { scratchFile } from '../../support/scratch';

const BIRDS = 'name,seen,site\nwren,14,hedge\ntern,3,shore\nheron,20,shore\n';

let core;
beforeAll(async () => (core = await openCore()));

describe('the headless command', () => {
  test('makes the edits and writes the file', async () => {
    const source = scratchFile('birds.csv', BIRDS);
    await exportCommand(core, [
      source,
      `${source}.out.csv`,
      'B2=7',
      'C1==B1*2',
    ]);

    expect(readFileSync(`${source}.out.csv`, 'utf8')).toBe(
      'name,seen,site\nwren,14,28\ntern,7,shore\nheron,20,shore\n',
    );
  });

  test('never writes over the source, under any name', async () => {
    const source = scratchFile('birds.csv', BIRDS);
    symlinkSync(source, `${source}.link.csv`);

    await expect(
      exportCommand(core, [`${source}.link.csv`, source, 'B2=7']),
    ).rejects.toThrow('over the source');
    expect(readFileSync(source, 'utf8')).toBe(BIRDS);
  });
});
