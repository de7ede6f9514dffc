import { blankForm } from '../../src/core/cloud/connectionForm';
import { newId } from '../../src/core/common/ids';
import { parseAddress } from '../../src/core/editing/address';
import type { Services } from '../../src/core/services';
import type { Sheet } from '../../src/ports/records/sheet';
import { sourceAt } from '../headless/importPath';
import { importWhole } from '../headless/importWhole';

const BY_UNITS = [{ column: 1, descending: true }];

/** Uses every feature that stores something. */
export async function fillLibrary(services: Services, sourceFolder: string) {
  const open = async (name: string, chunkBytes?: number) =>
    importWhole(services, {
      source: await sourceAt(`${sourceFolder}/${name}`),
      folderId: null,
      chunkBytes,
    });

  const [readings] = await open('readings.tsv');
  await services.imports.retype({
    sheetId: readings.id,
    columns: [readings.columns.findIndex(({ name }) => name === 'padded')],
    choice: 'point',
  });

  await open('ragged.csv');
  await open('events.jsonl');
  await open('web');
  const [orders, rates] = await open('Shop', 25);

  await edit(services, orders, rates);
  await arrange(services, orders);
  await askQuestions(services, orders, rates);
  await changeSettings(services, orders);
}

async function edit(
  { editor, overlays, sheets }: Services,
  orders: Sheet,
  rates: Sheet,
) {
  await editor.setCell(orders.id, parseAddress('B1'), '4');
  await editor.setCell(orders.id, parseAddress('C3'), '=C2/50');
  await editor.setCell(orders.id, parseAddress('A5'), 'Top two');
  await editor.columns.save(orders.id, {
    name: 'tax',
    formula: '=B1*C1*VLOOKUP(A1,rates!A:B,2,FALSE)',
  });

  const table = await sheets.open(orders.id, { sort: BY_UNITS, filters: [] });
  await editor.setCell(orders.id, parseAddress('B5'), '=SUM(B1:B2)', { table });
  await table.close();

  await editor.setCell(rates.id, parseAddress('C1'), '=SUM(orders!D:D)');
  await editor.setCell(rates.id, parseAddress('C2'), '=1/B3');
  await overlays.settled();
}

async function arrange({ pivots, sheets }: Services, { id: sheetId }: Sheet) {
  await sheets.saveView({
    sheetId,
    view: {
      sort: BY_UNITS,
      filters: [
        { kind: 'values', column: 0, mode: 'except', values: ['Desk'] },
        {
          kind: 'condition',
          column: 2,
          test: 'between',
          negated: false,
          operands: ['10', '300'],
        },
      ],
    },
    widths: { 0: 180 },
    hiddenColumns: [2],
    frozenColumns: [0],
    position: { row: 1, x: 0 },
  });

  await pivots.remember(sheetId, newId(), {
    rows: ['item'],
    cols: [],
    values: [{ field: 'units', agg: 'sum' }],
    dateBucket: 'none',
  });
}

async function askQuestions({ ask }: Services, orders: Sheet, rates: Sheet) {
  async function answer(question: string, sql: string): Promise<string> {
    const subject = { folderId: orders.folderId ?? '' };
    const scopeSheetIds = [orders.id, rates.id];
    await ask.offer(
      { threadId: newId(), subject, scopeSheetIds, question },
      sql,
      sql,
    );

    const [{ id }] = ask.history.requests.get().slice(-1);
    await ask.run(id);
    return id;
  }

  await answer('Units sold', 'SELECT sum(units) FROM orders');
  await ask.save(
    await answer(
      'Summary',
      `SELECT min(item) AS item, count(*) AS orders, sum(price) AS total,
        avg(units) AS mean, true AS paid, DATE '2025-03-14' AS due,
        TIMESTAMP '2025-03-14 09:30:00' AS sent FROM orders`,
    ),
  );
}

async function changeSettings(
  { cloud, models, sharing }: Services,
  orders: Sheet,
) {
  await cloud.connections.save('s3', {
    ...blankForm('s3'),
    region: 'eu-west-1',
    bucket: 'reports',
  });
  await models.saveServer({
    serverUrl: 'https://models.example.org/v1',
    modelName: 'small',
    key: '',
  });
  await sharing.session.setShared('sheetIds', orders.id, true);
}
