import { grouped } from '../../../src/core/sheets/grouped';
import { Workspace } from '../../../src/core/sheets/Workspace';
import { openCore } from '../../support/core';

const GROUPING = {
  input: `SELECT i % 30000 AS id, if(i < 450000, NULL, 'late') AS part FROM range(900000) AS numbers(i)`,
  keys: ['id', 'part'],
  aggregates: ['count(*) AS amount'],
};

test.each([
  ['a sample shows too many', { rowCount: 50_000_000, failures: 0 }],
  ['the engine runs out of memory', { rowCount: 900_000, failures: 1 }],
])(
  'groups are made whole, in slices, when %s',
  async (_, { rowCount, failures }) => {
    const given = [];

    const [summary] = await Workspace.during(
      await openCore(),
      undefined,
      work =>
        grouped(work, { ...GROUPING, rowCount }, async groups => {
          if (given.push(groups) <= failures) {
            throw new Error('Out of Memory Error: could not allocate block');
          }
          return work.rows(
            `SELECT count(*), min(amount), max(amount) FROM (${groups})`,
          );
        }),
    );

    expect(summary).toEqual([60_000, 15, 15]);
    expect(given.at(-1).match(/\.parquet/g)).toHaveLength(3);
  },
);
