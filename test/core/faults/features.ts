import { readFileSync } from 'node:fs';
import * as XLSX from 'xlsx';
import { loadChart } from '../../../src/core/charts/loadChart';
import { UserError, userMessage } from '../../../src/core/common/errors';
import { filteredTo, sortedBy } from '../editing/openSheet';
import { BY_PAYMENT } from './activities';
import { askFolder, cellsIn, named } from './support';

export const RIGHT_RESULTS = {
  grid: ['10.10', '20.20', '1000.05', '4.00'],
  sort: ['104', '101', '102', '103'],
  filter: ['101', '103'],
  search: 2,
  valueList: [
    { value: 'card', count: 2 },
    { value: 'cash', count: 2 },
  ],
  pivot: ['card', '24.20'],
  chart: expect.objectContaining({ notes: [] }),
  ask: '1,034.35',
  formulaElsewhere: '1034.35',
  formulaColumnElsewhere: [2, 1, 1],
  csv: expect.stringContaining('103,2,2025-03-02,cash,1000.05'),
  workbook: 1000.05,
};

/** Uses each feature on the shop's orders. Gives its result, or what the user is told. */
export async function tryEveryFeature(core) {
  const results = {};

  for (const [name, attempt] of Object.entries(featuresOf(core))) {
    results[name] = await attempt().catch(userMessage);
  }
  return results;
}

function featuresOf(core) {
  const { exporter, pivots, sheets } = core;
  const [orders, customers] = ['orders', 'customers'].map(name =>
    named(core, name),
  );
  const sheetId = orders.id;

  const pivot = { sheetId, filters: [], layout: BY_PAYMENT };
  const idsIn = async view => orders.texts('A', await orders.view(view));
  const exported = async format =>
    readFileSync((await exporter.write({ sheetId, format })).path);
  const refuse = reason => Promise.reject(new UserError(reason));

  return {
    grid: () => orders.texts('E'),
    sort: () => idsIn(sortedBy(4)),
    filter: () => idsIn(filteredTo(3, 'cash')),
    search: async () =>
      (await orders.view()).search({ text: 'CARD', columns: [3] }).total(),
    valueList: async () =>
      (await sheets.valueList(sheetId, { column: 3, filters: [] })).values,
    pivot: async () => (await cellsIn(await pivots.open(pivot)))[0],
    chart: () => loadChart(core, { kind: 'pivot', ...pivot }),
    csv: async () => String(await exported('csv')),
    workbook: async () => XLSX.read(await exported('xlsx')).Sheets.orders.E4.v,

    async ask() {
      const { failure, answerText } = await askFolder(
        core,
        'SELECT sum(amount) FROM orders',
      );
      return failure ? refuse(failure.reason) : answerText;
    },

    async formulaElsewhere() {
      await customers.set('D4', '=SUM(orders!E:E)');

      const { typed, value } = await customers.edit('D4');
      return typed.kind === 'error' ? refuse(typed.reason) : value;
    },

    async formulaColumnElsewhere() {
      await customers.addColumn('=COUNTIF(orders!B:B,A1)');
      return customers.values('E');
    },
  };
}
