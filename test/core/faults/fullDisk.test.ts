import { openCore } from '../../support/core';
import { ACTIVITIES, openShop } from './activities';
import { withFullDisk } from './faultyPorts';
import { rehearse, seededAmong } from './rehearse';
import {
  askFolder,
  complaintOf,
  expectNoOrphans,
  named,
  portsAt,
} from './support';

// Raise it to try every moment.
const FAULTS_EACH = Number(process.env.FAULTS_EACH ?? 1);

async function deleteFailedSheets({ library }) {
  for (const { id, status } of library.state.get().sheets) {
    if (status === 'failed') {
      await library.deleteSheet(id);
    }
  }
}

test.each(ACTIVITIES.filter(({ name }) => name !== 'deleting'))(
  'a disk that fills while $name is named as the cause, and costs nothing',
  async activity => {
    const rehearsed = await rehearse(activity, withFullDisk);

    for (const moment of seededAmong(
      [...rehearsed.moments.keys()],
      FAULTS_EACH,
    )) {
      const ended = await rehearsed.run(moment);

      // A step that deletes a sheet makes room, and may then succeed.
      if (ended.hasStruck || ended.complaint) {
        expect(ended.complaint).toContain('out of space');
      }
      await rehearsed.expectRecovery(ended, deleteFailedSheets);
    }
  },
);

test('an import whose failure could not be stored starts over', async () => {
  const { moments, run, expectRecovery } = await rehearse(
    ACTIVITIES[0],
    withFullDisk,
  );

  await expectRecovery(await run(moments.length - 1));
});

test('on a full disk the app starts, reads, and deletes a sheet to make room', async () => {
  const earlier = await openCore(portsAt());
  await openShop(earlier);
  await askFolder(earlier, 'FROM orders');
  await earlier.close();

  const { ports, fault } = withFullDisk(portsAt(earlier.paths.root));
  fault.hasStruck = true;
  const core = await openCore(ports);
  const customers = named(core, 'customers');

  expect(await complaintOf(customers.set('B1', 'Adah'))).toContain(
    'out of space',
  );
  expect(await customers.texts('B')).toEqual(['Ada', 'Björn', 'Chen']);

  await core.library.deleteSheet(named(core, 'orders').id);
  await customers.set('B1', 'Adah');

  expect(await customers.texts('B')).toEqual(['Adah', 'Björn', 'Chen']);
  await expectNoOrphans(core);
});
