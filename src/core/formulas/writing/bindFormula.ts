import { t } from '../../../i18n';
import type {
  BoundFormula,
  Reference,
  ReferencedRows,
} from '../../../ports/records/edit';
import type { View } from '../../../ports/records/view';
import { UserError } from '../../common/errors';
import { newEditFileName } from '../../editing/editFiles';
import type { EditStore } from '../../editing/EditStore';
import type { OverlaidSheet } from '../../editing/Overlay';
import type { Foundation } from '../../Foundation';
import type { SheetTable } from '../../sheets/SheetTable';
import { Workspace } from '../../sheets/Workspace';
import { ignoresOrder } from '../ignoresOrder';
import {
  extent,
  findReferences,
  type WrittenReference,
} from '../syntax/references';
import { checkFormula } from './checkFormula';

/** The circumstances in which a formula is written. */
export interface Writing {
  /** The view on screen, which the formula's row numbers count in. File order without. */
  table?: SheetTable;
  signal?: AbortSignal;
}

type Deps = Foundation & { overlays: { store: EditStore } };

const NOWHERE: Reference = { sheetId: '', cols: [0, 0], rows: { kind: 'all' } };

/** Fixes which cells each reference means, so that no later sort or filter changes it. */
export async function bindFormula(
  deps: Deps,
  home: OverlaidSheet,
  typed: string,
  use: 'cell' | 'column',
  { table, signal }: Writing = {},
): Promise<BoundFormula> {
  const formula = checkFormula(typed);
  const written = findReferences(formula);
  const following = use === 'column' ? followingTheRow(written) : [];
  const seen =
    table && reorders(table.view) && new SeenRows(deps, home, table, signal);
  const isOrderFree = ignoresOrder(formula);

  const references: Reference[] = [];
  for (const each of written) {
    const sheet =
      each.sheetName === null
        ? home
        : await sheetNamed(deps, home, each.sheetName);
    if (!sheet) {
      references.push(NOWHERE);
      continue;
    }

    const { layout } = sheet;
    const [left, right] =
      each.cols.length > 0 ? extent(each.cols) : [0, layout.columnCount - 1];

    let rows = inFileOrder(sheet, each);
    if (following.includes(each)) {
      rows = { kind: 'current' };
    } else if (seen && each.sheetName === null) {
      rows = await seen.rowsOf(each, isOrderFree);
    }

    references.push({
      sheetId: sheet.sheet.id,
      cols: [layout.lastingCol(left), layout.lastingCol(right)],
      rows,
    });
  }

  return { formula, references };
}

export function reorders({ sort, filters }: View): boolean {
  return sort.length + filters.length > 0;
}

/** In a formula column, a row number without `$` stands for the row being filled. */
function followingTheRow(written: WrittenReference[]): WrittenReference[] {
  const following = written.filter(
    ({ sheetName, rows }) =>
      sheetName === null && rows.some(edge => !edge.fixed),
  );
  const edges = following.flatMap(({ rows }) => rows);

  if (edges.some(({ index, fixed }) => fixed || index !== edges[0].index)) {
    throw new UserError(t('formulas.oneRowAtATime'));
  }
  return following;
}

function sheetNamed(
  { library, overlays }: Deps,
  home: OverlaidSheet,
  name: string,
) {
  const namesakes = library
    .sheetsIn(home.sheet.folderId)
    .filter(sheet => sheet.name.toLowerCase() === name.toLowerCase());

  if (namesakes.some(sheet => sheet.id === home.sheet.id)) {
    return home;
  }
  if (namesakes.length > 1) {
    throw new UserError(t('formulas.twoSheets', { name }));
  }
  return namesakes.length > 0 ? overlays.store.open(namesakes[0].id) : null;
}

function inFileOrder(
  { layout }: OverlaidSheet,
  { rows }: WrittenReference,
): ReferencedRows {
  const [first, last] = extent(rows).map(row => layout.lastingRow(row));
  return rows.length === 0 ? { kind: 'all' } : { kind: 'span', first, last };
}

/** Turns positions in a sorted or filtered view into the rows that stand there. */
class SeenRows {
  private readonly files = new Map<string, string>();

  constructor(
    private readonly deps: Foundation,
    private readonly sheet: OverlaidSheet,
    private readonly table: SheetTable,
    private readonly signal?: AbortSignal,
  ) {}

  async rowsOf(
    written: WrittenReference,
    isOrderFree: boolean,
  ): Promise<ReferencedRows> {
    const { sheet, table, signal } = this;
    const shown = await table.rowCount(signal);
    const isWholeColumn = written.rows.length === 0;
    const [start, last] = isWholeColumn ? [0, shown - 1] : extent(written.rows);
    const end = Math.min(last + 1, shown);

    if (isOrderFree && end - start === sheet.layout.rowCount) {
      return inFileOrder(sheet, written);
    }
    if (!isWholeColumn && start >= shown) {
      return { kind: 'span', first: shown - 1 - start, last: shown - 1 - last };
    }
    if (written.rows.length === 1) {
      const [row] = await table.sourceRows({ start, end }, signal);
      return { kind: 'span', first: row, last: row };
    }

    return {
      kind: 'pinned',
      fileName: await this.pin(start, end),
      count: end - start,
      below: last + 1 - end,
      view: table.view,
    };
  }

  /** Ranges over the same rows share a file, and so are read in one scan. */
  private async pin(start: number, end: number): Promise<string> {
    const { deps, sheet, table, signal } = this;
    const key = `${start} ${end}`;
    const known = this.files.get(key);
    if (known) {
      return known;
    }

    const fileName = newEditFileName('rows');
    await Workspace.during(deps, signal, async work => {
      const { path } = await work.write(
        await table.orderSql({ start, end }, signal),
      );

      await deps.ports.files.sync(path);
      await deps.ports.files.move(path, `${sheet.folder}/${fileName}`);
    });

    this.files.set(key, fileName);
    return fileName;
  }
}
