import { MAX_ROWS } from '@borgar/fx';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import * as XLSX from 'xlsx';
import { userMessage } from '../../src/core/common/errors';
import { parseAddress } from '../../src/core/editing/address';
import { findFunction } from '../../src/core/formulas/functions';
import { functionsIn } from '../../src/core/formulas/syntax/parseFormula';
import {
  replaceReferences,
  writeReference,
} from '../../src/core/formulas/syntax/references';
import { openCore } from '../support/core';

const FOLDER = join(process.env.CORPUS_DIR ?? '', 'formulas/ironcalc');
const WIDEST_TAB = 60;
const TIME_LIMIT_MS = 900_000;

function savedValue({ t, v, w }) {
  const kind = { n: 'number', b: 'bool', s: 'text' }[t];
  return kind ? { kind, value: v } : { kind: 'error', code: w, reason: '' };
}

/** Whole columns and rows leave the margin out, so they are given Excel's rows. */
function withExcelSizes(formula) {
  const upTo = last => [0, last].map(index => ({ index, fixed: false }));

  return replaceReferences(formula, ({ sheetName, rows, cols }) =>
    writeReference({
      sheetName,
      rows: rows.length > 0 ? rows : upTo(MAX_ROWS),
      cols: cols.length > 0 ? cols : upTo(WIDEST_TAB),
    }),
  );
}

function agrees(ours, { t, v, w }) {
  if (t === 'e') {
    return ours.code === w;
  }
  if (t === 'n' && ours.kind === 'number') {
    return Math.abs(ours.value - v) <= 1e-12 + Math.abs(v) * 1e-10;
  }
  return ours.value === v;
}

/** A tab has no header row and mixes types freely, so it becomes the margin of an empty sheet. */
async function loadWorkbook({ library, overlays }, file) {
  const folder = await library.createFolder(file);
  const tabs = Object.entries(XLSX.readFile(join(FOLDER, file)).Sheets);
  const loaded = [];

  for (const [name, tab] of tabs) {
    const [{ id }] = await library.addSheets([
      {
        name,
        folderId: folder.id,
        sourceType: 'file',
        sourceUri: file,
        byteSize: 0,
        status: 'ready',
      },
    ]);
    const cells = Object.keys(tab)
      .filter(key => !key.startsWith('!'))
      .map(key => ({
        ...parseAddress(key),
        id,
        label: `${file} ${name}!${key}`,
        saved: tab[key],
      }));

    const { layout } = await overlays.store.open(id);
    await overlays.store.commit(id, () => ({
      cells: cells.map(cell => ({
        ...layout.placeOf(cell),
        sheetId: id,
        typed: savedValue(cell.saved),
        value: '',
        formula: null,
      })),
    }));
    loaded.push(...cells);
  }

  return { folder, cells: loaded };
}

test(
  'at least 95% of the cells that use only our functions equal what Excel saved',
  async () => {
    const services = await openCore();
    const differences = [];
    let total = 0;

    for (const file of readdirSync(FOLDER).filter(name =>
      name.endsWith('.xlsx'),
    )) {
      const { folder, cells } = await loadWorkbook(services, file);
      const ours = cells.filter(
        ({ saved }) =>
          saved.f && functionsIn(`=${saved.f}`).every(findFunction),
      );

      for (const { id, label, saved, row, col } of ours) {
        const { typed } = await services.editor
          .calculate(id, withExcelSizes(`=${saved.f}`), { row, col })
          .catch(error => ({ typed: userMessage(error) }));

        if (!agrees(typed, saved)) {
          const expected = saved.t === 'e' ? saved.w : JSON.stringify(saved.v);
          differences.push(
            `${label} =${saved.f}: ${JSON.stringify(typed)}, not ${expected}`,
          );
        }
      }

      total += ours.length;
      await services.library.deleteFolder(folder.id, 'delete');
    }

    const share = 1 - differences.length / total;
    console.log(
      [
        ...differences,
        `${total - differences.length} of ${total} agree (${(share * 100).toFixed(1)}%)`,
      ].join('\n'),
    );

    expect(total).toBeGreaterThan(5000);
    expect(share).toBeGreaterThanOrEqual(0.95);
  },
  TIME_LIMIT_MS,
);
