import { range } from 'd3-array';
import { loadOverview } from '../../../src/core/logs/overview/loadOverview';
import { openCore } from '../../support/core';
import { scratchFile } from '../../support/scratch';
import { accessLine, clock, importLogs } from './support';

/** In seconds after 09:00: an error every 20 minutes, for 12 hours. */
const USUAL_ERRORS = range(0, 43_200, 1200);
const OUTAGE_ERRORS = range(18_427, 21_000, 7);

let core;
beforeAll(async () => {
  core = await openCore();
});

async function importErrors(seconds) {
  const lines = seconds.map(second => accessLine(second, { status: 502 }));
  const { id } = await importLogs(core, scratchFile('a.log', lines.join('')));

  return core.sheets.snapshot(id);
}

const toEpochMs = second => Date.parse(`2025-03-14T${clock(second)}Z`);

test('a surge is bounded to the second, although it spans several bars', async () => {
  const snapshot = await importErrors([...USUAL_ERRORS, ...OUTAGE_ERRORS]);

  expect((await loadOverview(core, snapshot, [])).surge).toMatchObject({
    start: toEpochMs(Math.min(...OUTAGE_ERRORS)),
    end: toEpochMs(Math.max(...OUTAGE_ERRORS)),
  });
});

test('the filters of a surge select as many rows as it counts', async () => {
  const snapshot = await importErrors([...USUAL_ERRORS, ...OUTAGE_ERRORS]);
  const { surge } = await loadOverview(core, snapshot, []);

  const { rowCount } = await loadOverview(core, snapshot, surge!.filters);

  expect(rowCount).toBe(surge!.errorCount);
});

test('a steady error rate is no surge', async () => {
  const snapshot = await importErrors(range(0, 43_200, 30));

  expect((await loadOverview(core, snapshot, [])).surge).toBeNull();
});
