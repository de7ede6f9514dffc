import { importPath } from '../../../dev/headless/importPath';
import { guardedRows } from '../../../dev/headless/sql';
import { newId } from '../../../src/core/common/ids';
import { openCore } from '../../support/core';
import { scratchFolder } from '../../support/scratch';

export const SHOP = {
  'customers.csv': `id,name,region,credit
1,Ada,North,100
2,Björn,South,200
3,Chen,North,300
`,
  'orders.csv': `order_id,customer_id,placed,payment,amount
101,1,2025-02-27,cash,10.10
102,1,2025-03-01,card,20.20
103,2,2025-03-02,cash,1000.05
104,3,2025-03-09,card,4.00
`,
};

/** Imports files as a folder, and gives short ways to ask about it. */
export async function openFolder(files, ports?) {
  const core = await openCore(ports);
  const sheets = await importPath(core, scratchFolder(files));

  const { id: sheetId, folderId } = sheets[0];
  const ids = sheets.map(sheet => sheet.id);
  const about = {
    threadId: newId(),
    subject: folderId ? { folderId } : { sheetId },
    scopeSheetIds: ids,
  };
  const latest = () => core.ask.history.requests.get().at(-1);

  return {
    core,
    ids,
    about,
    latest,
    sheet: name => sheets.find(sheet => sheet.name === name),
    scope: () => core.ask.queries.describe(ids),
    rows: async sql => (await guardedRows(core, ids, sql)).rows,
    ask: question => core.ask.ask({ ...about, question }).then(latest),
    offer: (sql, original = null) =>
      core.ask
        .offer({ ...about, question: 'A question' }, sql, original)
        .then(latest),
    run: () => core.ask.run(latest().id).then(latest),
  };
}

export function csv(header: string, count: number, row: (i: number) => string) {
  return [header, ...Array.from({ length: count }, (_, i) => row(i))].join(
    '\n',
  );
}
