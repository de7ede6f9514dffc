import { rmSync } from 'node:fs';
import { delimitedFormat } from '../../../src/core/importing/delimited/delimitedFormat';
import { inspectFile } from '../../../src/core/importing/sources/inspect';
import { openCore } from '../../support/core';
import { describeSheet, readBack, requestFor } from './support';

async function reread(core, sheetId, options) {
  const { file } = await core.imports.settingsOf(sheetId);
  return core.imports.reread(sheetId, file, options).finished;
}

describe('reading a file again', () => {
  const CSV = 'a;b,c\n1;2,3\n';

  test('replaces the sheet, by the chosen options', async () => {
    const core = await openCore();
    const { sheet } = await readBack(core, CSV);
    await core.library.updateSheet(sheet.id, { name: 'Renamed' });

    const { sheetIds } = await reread(core, sheet.id, {
      separator: ',',
      headerRow: 0,
    });

    expect(core.library.state.get().sheets).toMatchObject([
      { id: sheetIds[0], name: 'Renamed' },
    ]);
    expect((await describeSheet(core, sheetIds[0])).texts).toEqual([
      ['a;b', 'c'],
      ['1;2', '3'],
    ]);
    expect((await core.imports.settingsOf(sheetIds[0])).options).toEqual({
      separator: ',',
      quoting: 'doubled',
      encoding: 'utf-8',
      headerRow: 0,
    });
  });

  test.each([
    ['the same columns', { quoting: 'none' }, 1],
    ['other columns', { headerRow: 0 }, 0],
  ])('keeps the view and pivots that suit %s', async (_, options, count) => {
    const core = await openCore();
    const { sheet } = await readBack(core, 'a,b\n1,x\n');
    const view = { sort: [{ column: 1, descending: true }], filters: [] };
    const pivot = {
      id: 'p',
      sheetId: sheet.id,
      rows: ['b'],
      cols: [],
      values: [],
      dateBucket: 'none',
      recency: 1,
    };

    await core.sheets.saveView({
      ...(await core.sheets.savedView(sheet.id)),
      view,
    });
    await core.ports.store.commit([{ put: 'pivotSpecs', record: pivot }]);
    const {
      sheetIds: [id],
    } = await reread(core, sheet.id, options);

    expect((await core.sheets.savedView(id)).view.sort).toHaveLength(count);
    expect(await core.pivots.remembered(id)).toHaveLength(count);
  });

  test('keeps a sheet that has edits beside the new one', async () => {
    const core = await openCore();
    const { sheet } = await readBack(core, CSV);
    await core.editor.setCell(sheet.id, { row: 0, col: 0 }, '9');

    await reread(core, sheet.id, { separator: ',' });

    expect(core.library.state.get().sheets.map(({ name }) => name)).toEqual([
      'table',
      'table 2',
    ]);
    expect((await describeSheet(core, sheet.id)).rows).toEqual([[9, 2.3]]);
  });

  test('leaves the sheet as it was when that fails', async () => {
    const core = await openCore();
    const { sheet, rows } = await readBack(core, 'a,b\n1,x;"y\n');

    const outcome = await reread(core, sheet.id, { separator: ';' });

    expect(outcome).toMatchObject({
      status: 'failed',
      message: expect.stringContaining('line 2'),
    });
    expect(core.library.state.get().sheets).toEqual([sheet]);
    expect((await describeSheet(core, sheet.id)).rows).toEqual(rows);
  });
});

test('a column changes type and back with its source gone, losing nothing', async () => {
  const core = await openCore();
  const { sheet, texts } = await readBack(
    core,
    'code\n007\n1.50\nabout 3\n',
    4,
  );
  rmSync(sheet.sourceUri);

  await core.imports.retype({
    sheetId: sheet.id,
    columns: [0],
    choice: 'point',
  });
  expect(await describeSheet(core, sheet.id)).toMatchObject({
    texts,
    rows: [[7], [1.5], ['about 3']],
  });
  expect(await core.imports.settingsOf(sheet.id)).toMatchObject({
    file: null,
    choices: ['point'],
  });

  await expect(
    core.imports.retype({ sheetId: sheet.id, columns: [0], choice: 'dmy' }),
  ).rejects.toThrow('No cell in “code”');

  await core.imports.retype({ sheetId: sheet.id, columns: [0], choice: null });
  expect(await describeSheet(core, sheet.id)).toMatchObject({
    types: ['text'],
    rows: texts,
  });
});

test('an addition is appended whole or not at all', async () => {
  const core = await openCore();
  const { sheet } = await readBack(core, 'n,word\n1,one\n');
  const append = csv =>
    core.imports.append(sheet.id, async tools => {
      const { inputs } = await inspectFile(
        (await requestFor(csv)).source.file,
        tools,
      );
      const [{ settings }] = await delimitedFormat.survey(inputs[0], tools, {});
      return { settings, byteSize: 99 };
    });

  await expect(append(`n,word\n${'x,y\n'.repeat(50_000)}"`)).rejects.toThrow(
    'never closes',
  );
  expect(core.library.sheet(sheet.id)).toEqual(sheet);

  expect(await append('n,word\n2.5,more\n')).toBe(1);
  expect((await describeSheet(core, sheet.id)).rows).toEqual([
    [1, 'one'],
    [2.5, 'more'],
  ]);
});

test('a saved result keeps its types and its exact values', async () => {
  const core = await openCore();
  const parquetPath = core.paths.newScratch();
  await core.database.query(`COPY (
    SELECT '007' AS code, 1.50 AS price, unnest([9223372036854775807, -9223372036854775807]) AS big,
      DATE '2024-01-05' AS day) TO '${parquetPath}' (FORMAT parquet)`);

  const { id } = await core.imports.saveResult({
    parquetPath,
    name: 'Totals',
    folderId: null,
  });

  expect(await describeSheet(core, id)).toMatchObject({
    sheet: { name: 'Totals', status: 'ready' },
    types: ['text', 'number', 'number', 'date'],
    texts: [
      ['007', '1.50', '9223372036854775807', '2024-01-05'],
      ['007', '1.50', '-9223372036854775807', '2024-01-05'],
    ],
  });
});
