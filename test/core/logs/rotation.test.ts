import { readdirSync } from 'node:fs';
import fc from 'fast-check';
import { openCore } from '../../support/core';
import {
  accessLine,
  clock,
  importLogs,
  logFolder,
  numbers,
  records,
} from './support';

const trace = id =>
  id % 3 ? `/${id}` : `/${id}\n\tat Run.java:1\n\tat Run.java:2`;

const WRITERS = [
  {
    name: 'access',
    column: 'url',
    cell: id => `/${id}`,
    entry: id => accessLine(id),
  },
  {
    name: 'plain',
    column: 'message',
    cell: trace,
    entry: id => `2025-03-14 ${clock(id)} INFO ${trace(id)}\n`,
  },
  {
    name: 'W3C',
    column: 'cs-uri-stem',
    cell: id => `/${id}`,
    heading: id =>
      `#Date: 2025-03-14 ${clock(id)}\r\n#Fields: time cs-uri-stem sc-status\r\n`,
    entry: id => `${clock(id)} /${id} 200\r\n`,
  },
];

const step = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.tuple(
      fc.constant('log'),
      fc.oneof(fc.integer({ min: 1, max: 150 }), fc.constant(4500)),
    ),
  },
  { weight: 3, arbitrary: fc.tuple(fc.constant('rescan')) },
  {
    weight: 4,
    arbitrary: fc.tuple(
      fc.constantFrom('rename', 'copyTruncate', 'compress'),
      fc.boolean(),
    ),
  },
);

/** A server that flushes at any byte, and a rotation that may be seen half done. */
function server({ entry, heading = _id => '' }, rescan) {
  const folder = logFolder();
  let [count, unflushed, isAtTop] = [0, '', true];

  function log(bytes) {
    while (unflushed.length < bytes) {
      unflushed += (isAtTop ? heading(count + 1) : '') + entry(++count);
      isAtTop = false;
    }
    folder.append('a.log', unflushed.slice(0, bytes));
    unflushed = unflushed.slice(bytes);
  }

  const finishEntry = () => log(unflushed.length);
  const turnOf = name => parseInt(name.slice('a.log.'.length), 10);
  const rotated = () =>
    readdirSync(folder.path)
      .filter(turnOf)
      .sort((a, b) => turnOf(b) - turnOf(a));

  async function rotate(moveAside, isSeenMidway) {
    finishEntry();
    rotated().forEach(name =>
      folder.rename(name, name.replace(/\d+/, turnOf(name) + 1)),
    );
    moveAside();
    await (isSeenMidway && rescan());
    folder.write('a.log', '');
    isAtTop = true;
  }

  return {
    path: folder.path,
    count: () => count,
    log,
    finishEntry,
    rescan,
    rename: isSeen => rotate(() => folder.rename('a.log', 'a.log.1'), isSeen),
    copyTruncate: isSeen =>
      rotate(() => folder.write('a.log.1', folder.read('a.log')), isSeen),

    async compress(isSeenMidway) {
      const plain = rotated().filter(name => !name.endsWith('.gz'));
      plain.forEach(folder.writeGzipOf);
      await (isSeenMidway && rescan());
      plain.forEach(folder.remove);
    },
  };
}

test.each(WRITERS)(
  'every $name entry appears once, however the logs are rotated',
  async writer => {
    const core = await openCore();

    const property = fc.asyncProperty(
      fc.array(step, { minLength: 12, maxLength: 20 }),
      async steps => {
        const logs = server(writer, async () =>
          expect(await core.logs.rescan(sheet.id)).toMatchObject({
            status: 'done',
          }),
        );
        logs.log(100);
        const sheet = await importLogs(core, logs.path);

        for (const [name, argument] of [
          ...steps,
          ['finishEntry'],
          ['rescan'],
        ]) {
          await logs[name](argument);
        }

        const rows = await records(core, sheet);
        expect(rows.map(row => row[writer.column]).sort()).toEqual(
          numbers(1, logs.count()).map(writer.cell).sort(),
        );
        expect(core.library.sheet(sheet.id).flaggedCount).toBe(0);
      },
    );

    await fc.assert(property, {
      seed: 6,
      numRuns: Number(process.env.ROTATION_RUNS ?? 4),
      endOnFailure: true,
    });
  },
  300_000,
);
