import type { Column } from '../../../ports/records/sheet';
import { t } from '../../../i18n';
import { sqlText } from '../../engine/sql';
import { FLAG, LINE, ROW, textOf, valueOf } from '../../storage/rowColumns';
import type { SheetBuild } from './SheetBuild';

/** Notes may follow a table's totals. */
const LAST_ROWS = 20;

/** Totals are often worked out before their rows are rounded. */
const TOLERANCE = 1e-4;

type FoundRow = [row: number, line: number | null, ...texts: (string | null)[]];

/**
 * Keeps a closing row of totals from counting twice. Its label is not enough,
 * since `Total` is also a name: it must add up the rows above it.
 */
export async function setTotalsAside(build: SheetBuild): Promise<void> {
  const { judge } = build.writer;
  const columns = judge.columns();

  const found = await findTotals(build, columns);
  if (!found) {
    return;
  }

  const [row, line, ...texts] = found;
  if (await addsUp(build, row, columns)) {
    await build.replaceRow(row, {
      from: 'range(1)',
      flag: sqlText(t('importing.flags.totalsAside')),
      line: String(line),
      columns: texts.map((text, index) => ({
        key: judge.evidence[index].key,
        name: '',
        text: text === null ? 'NULL::VARCHAR' : sqlText(text),
      })),
    });
  }
}

async function findTotals(build: SheetBuild, columns: Column[]) {
  const rows = { start: build.rowCount - LAST_ROWS, end: build.rowCount };
  const endsFlagged = build.chunks.some(
    ({ flaggedCount, firstRow, rowCount }) =>
      flaggedCount > 0 && firstRow + rowCount > rows.start,
  );
  if (!endsFlagged) {
    return undefined;
  }

  const texts = columns.map(({ index }) => textOf(index));
  const [found] = await build.query<FoundRow>(
    stored => `SELECT ${[ROW, LINE, ...texts].join(', ')} FROM (${stored})
      WHERE ${isTotalsSql()} ORDER BY ${ROW} DESC LIMIT 1`,
    { rows },
  );
  return found;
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
