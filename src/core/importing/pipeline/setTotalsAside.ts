import type { Column } from '../../../ports/records/sheet';
import { t } from '../../../i18n';
import { sqlText } from '../../engine/sql';
import { FLAG, LINE, ROW, textOf, valueOf } from '../../storage/rowColumns';
import { findUnlabelledTotals } from './findUnlabelledTotals';
import type { SheetBuild } from './SheetBuild';

/** Notes may follow a table's totals. */
const LAST_ROWS = 20;

/** Totals are often worked out before their rows are rounded. */
const TOLERANCE = 1e-4;

type StoredRow = [line: number | null, ...texts: (string | null)[]];

/**
 * Keeps a closing row of totals from counting twice. Its label is not enough,
 * since `Total` is also a name: it must add up the rows above it.
 */
export async function setTotalsAside(build: SheetBuild): Promise<void> {
  const { judge } = build.writer;
  const columns = judge.columns();
  const firstRow = build.rowCount - LAST_ROWS;

  const labelledRow = await findLabelledTotals(build, firstRow);
  if (labelledRow !== null) {
    if (await addsUp(build, labelledRow, columns)) {
      await flagRow(build, labelledRow, t('importing.flags.totalsAside'));
    }
    return;
  }

  // Formats with types of their own, such as logs and Parquet, hold only records.
  if (judge.evidence.some(({ given }) => given)) {
    return;
  }

  const totals = await findUnlabelledTotals(build, columns, firstRow);
  if (totals) {
    const flag = totals.isCertain ? 'totalsAside' : 'totals';
    await flagRow(build, totals.row, t(`importing.flags.${flag}`));
  }
}

async function findLabelledTotals(
  build: SheetBuild,
  firstRow: number,
): Promise<number | null> {
  const endsFlagged = build.chunks.some(
    chunk =>
      chunk.flaggedCount > 0 && chunk.firstRow + chunk.rowCount > firstRow,
  );
  if (!endsFlagged) {
    return null;
  }

  const [[row]] = await build.query<[number | null]>(
    stored => `SELECT max(${ROW}) FROM (${stored}) WHERE ${isTotalsSql()}`,
    { rows: { start: firstRow, end: build.rowCount }, columns: [] },
  );
  return row;
}

async function flagRow(
  build: SheetBuild,
  row: number,
  flag: string,
): Promise<void> {
  const { evidence } = build.writer.judge;
  const selected = [LINE, ...evidence.map((_, index) => textOf(index))];

  const [[line, ...texts]] = await build.query<StoredRow>(
    stored => `SELECT ${selected.join(', ')} FROM (${stored})`,
    { rows: [row] },
  );
  await build.replaceRow(row, {
    from: 'range(1)',
    flag: sqlText(flag),
    line: String(line),
    columns: texts.map((text, index) => ({
      key: evidence[index].key,
      name: '',
      text: text === null ? 'NULL::VARCHAR' : sqlText(text),
    })),
  });
}

/** Subtotals among the rows above do not count. */
async function addsUp(build: SheetBuild, row: number, columns: Column[]) {
  const tests = columns
    .filter(({ type }) => type === 'number')
    .map(({ index }) => {
      const sum = (rows: string) =>
        `sum(CASE WHEN ${rows} THEN ${valueOf(index)}::DOUBLE END)`;
      const total = sum(`${ROW} = ${row}`);

      return `abs(${sum(`NOT (${isTotalsSql()})`)} - ${total}) < abs(${total}) * ${TOLERANCE}`;
    });

  const [[isSum]] = await build.query<[boolean | null, number]>(
    stored =>
      `SELECT ${tests.join(' OR ') || 'false'}, count(*) FROM (${stored})`,
    { rows: { start: 0, end: row + 1 } },
  );
  return isSum;
}

function isTotalsSql(): string {
  return `${FLAG} IS NOT DISTINCT FROM ${sqlText(t('importing.flags.totals'))}`;
}
