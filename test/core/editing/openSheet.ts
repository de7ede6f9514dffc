import { sourceAt } from '../../../dev/headless/importPath';
import { importWhole } from '../../../dev/headless/importWhole';
import { plainSheet } from '../../../dev/headless/plainSheet';
import { parseAddress } from '../../../src/core/editing/address';
import { placeKey } from '../../../src/core/editing/SheetEdits';
import { showFormula } from '../../../src/core/formulas/writing/showFormula';
import type { Services } from '../../../src/core/services';
import { scratchFile } from '../../support/scratch';

export const ORDERS = `item,units,price,day
Lamp,3,19.99,2024-01-05
Desk,1,250.00,2024-02-29
lamp,10,0.10,2023-12-31
Vase,2,7.25,2024-07-14
`;

export const sortedBy = (column, descending = false) => ({
  sort: [{ column, descending }],
  filters: [],
});

export const filteredTo = (column, ...values) => ({
  sort: [],
  filters: [{ kind: 'values', column, mode: 'only', values }],
});

/** Imports in chunks of a few rows, so that work spans several. */
export async function openSheet(
  services: Services,
  csv = ORDERS,
  name = 'orders',
  folderId = null,
) {
  const source = await sourceAt(scratchFile(`${name}.csv`, csv));
  const chunkBytes = Math.max(60, Math.ceil(csv.length / 4));
  const [{ id }] = await importWhole(services, {
    source,
    folderId,
    chunkBytes,
  });

  return sheetIn(services, id);
}

/** Works a sheet by A1 addresses. Reads wait for formulas to settle. */
export function sheetIn(services: Services, id: string) {
  const { editor, overlays, sheets } = services;

  async function snapshot() {
    await overlays.settled();
    return sheets.snapshot(id);
  }

  async function edit(address) {
    const { edits, layout } = await snapshot();
    return edits.cells.get(placeKey(layout.placeOf(parseAddress(address))));
  }

  async function values(letter) {
    await overlays.settled();
    const { rows } = await plainSheet(services, id);
    return rows.map(row => row[parseAddress(`${letter}1`).col]);
  }

  async function texts(letter, table?) {
    await overlays.settled();
    const shown = table ?? (await view());
    const columns = [parseAddress(`${letter}1`).col];
    const page = await shown.page({ start: 0, end: 1000, columns });

    return page.map(row => row.cells[0]);
  }

  const view = (wanted = { sort: [], filters: [] }) => sheets.open(id, wanted);

  return {
    id,
    snapshot,
    edit,
    values,
    texts,
    view,
    shown: async address => (await edit(address))?.value,
    calculate: async formula => (await editor.calculate(id, formula)).value,
    set: (address, input, table?) =>
      editor.setCell(id, parseAddress(address), input, { table }),
    putBack: address => editor.putBack(id, parseAddress(address)),
    addColumn: (formula, name = 'result') =>
      editor.columns.save(id, { name, formula }),

    formulaIn: async (address, table?) =>
      showFormula(await edit(address), {
        table: table ?? (await view()),
        openSheet: overlays.store.find,
      }),
  };
}
