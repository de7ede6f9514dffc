import { t } from '../../../i18n';
import { rawMessage, UserError } from '../../common/errors';
import { formatCount } from '../../common/format';
import { columnLetter } from '../../editing/address';
import { sqlText, sqlTextList } from '../../engine/sql';
import { POSITION } from '../../sheets/order/RowOrder';
import type { RowRange } from '../../sheets/Table';
import type { Workspace } from '../../sheets/Workspace';
import { ROW, textOf } from '../../storage/rowColumns';
import type { ExportedTable } from '../ExportedTable';
import { marginOf, type Margin } from '../Margin';
import { streamed, type Output } from '../Output';
import {
  cellXmlSql,
  MAX_CELL_CHARACTERS,
  textXmlSql,
  TOO_LONG,
} from './cellXmlSql';
import {
  packageParts,
  STYLES,
  TAB_END,
  tabPart,
  tabStart,
} from './packageParts';
import { rowsXmlSql } from './rowsXmlSql';

/** Excel's limit, less the header that every tab repeats. */
const ROWS_PER_TAB = 1_048_575;

const NARROWEST = 10;
const WIDEST = 60;
const MOMENT_WIDTH = 20;

/** The engine's CSV writer, told to write each value as it is. */
const VERBATIM = `QUOTE '', ESCAPE ''`;

/** What all of a workbook's tabs are written from. */
interface Contents {
  table: ExportedTable;
  margin: Margin;
  header: string;
  widths: number[];
  /** The `rowColumns` and POSITION of the rows at these positions, in order. */
  rowsAt(range: RowRange): string;
}

export function tabsFor(rowCount: number): number {
  return Math.max(Math.ceil(rowCount / ROWS_PER_TAB), 1);
}

export async function writeWorkbook(
  table: ExportedTable,
  path: string,
  output: Output,
): Promise<void> {
  try {
    const contents = await gather(table, output);
    const rowCount = table.rowCount + contents.margin.rowsBelow;
    const tabCount = tabsFor(rowCount);

    for (const [part, xml] of packageParts(
      table.snapshot.sheet.name,
      tabCount,
    )) {
      await output.writeText(`${output.folder}/${part}`, xml);
    }

    for (let tab = 0; tab < tabCount; tab++) {
      const start = tab * ROWS_PER_TAB;
      const range = { start, end: Math.min(start + ROWS_PER_TAB, rowCount) };
      await writeTab(
        contents,
        range,
        `${output.folder}/xl/${tabPart(tab)}`,
        output,
      );
    }
  } catch (error) {
    throw inUsersWords(error);
  }

  await output.zip(path);
}

async function gather(table: ExportedTable, output: Output): Promise<Contents> {
  const { work } = output;
  const margin = await marginOf(table, cellXmlSql, work);

  const sample = `SELECT *, '${Math.min(table.rowCount, ROWS_PER_TAB / 2).toFixed()}' AS number FROM (${table.sampleSql})`;
  await output.expect(table, rowsXmlSql(sample, table.columns, margin.right));

  return {
    table,
    margin,
    header: await headerXml(table, work),
    widths: await columnWidths(table, work),
    rowsAt: await positioned(table, output),
  };
}

async function writeTab(
  { table, margin, header, widths, rowsAt }: Contents,
  { start, end }: RowRange,
  path: string,
  output: Output,
): Promise<void> {
  const lastCell = columnLetter(margin.below.length - 1) + (end - start + 1);
  const dataEnd = Math.max(Math.min(end, table.rowCount), start);
  const hasRowsBelow = dataEnd < end;

  const numbered = (rows: string) =>
    `SELECT *, (${POSITION} - ${start} + 2)::VARCHAR AS number FROM (${rows})`;
  const between = (prefix: string, suffix: string) =>
    `${VERBATIM}, PREFIX ${sqlText(prefix)}, SUFFIX ${sqlText(suffix)}`;

  await output.write(
    rowsXmlSql(
      numbered(rowsAt({ start, end: dataEnd })),
      table.columns,
      margin.right,
    ),
    path,
    between(tabStart(lastCell, widths) + header, hasRowsBelow ? '\n' : TAB_END),
  );

  if (hasRowsBelow) {
    const rows = `SELECT range AS ${POSITION},
      range + ${table.snapshot.sheet.rowCount - table.rowCount} AS ${ROW} FROM range(${dataEnd}, ${end})`;

    await output.append(
      rowsXmlSql(numbered(rows), [], margin.below),
      path,
      between('\n', TAB_END),
    );
  }
}

async function positioned(
  table: ExportedTable,
  output: Output,
): Promise<Contents['rowsAt']> {
  if (table.isFileOrder) {
    const columns = table.columns.map(({ index }) => index);
    return rows =>
      `SELECT *, ${ROW} AS ${POSITION} FROM (${table.snapshot.sql({ columns, rows })})`;
  }

  const partitions = await output.partitionRows(table);
  if (partitions.length === 1 && table.rowCount <= ROWS_PER_TAB) {
    return ({ start }) =>
      `SELECT *, row_number() OVER () - 1 AS ${POSITION} FROM (${partitions[0]}) WHERE ${start === 0}`;
  }

  // The view is written out once, so that each tab can take its part.
  const files: { sql: string; offset: number }[] = [];
  let rowCount = 0;

  for (const partition of partitions) {
    const file = await output.work.write(streamed(partition), {
      isLargeSort: table.isSorted,
    });
    files.push({ sql: file.sql, offset: rowCount });
    rowCount += file.rowCount;
  }

  return ({ start, end }) =>
    files
      .map(
        ({
          sql,
          offset,
        }) => `SELECT *, file_row_number + ${offset} AS ${POSITION} FROM ${sql}
          WHERE file_row_number >= ${start - offset} AND file_row_number < ${end - offset}`,
      )
      .join(' UNION ALL ');
}

/** It is left open, as every row is. */
async function headerXml(
  { columns }: ExportedTable,
  work: Workspace,
): Promise<string> {
  const names = await work.rows<[string]>(
    `SELECT ${textXmlSql('name')}
    FROM (SELECT unnest(${sqlTextList(columns.map(({ name }) => name))}) AS name, 0 AS ${ROW})`,
  );
  const cells = names.map(
    ([xml], at) => `<c r="${columnLetter(at)}1" s="${STYLES.header}"${xml}`,
  );

  return `<row r="1">${cells.join('')}`;
}

/** Excel shows #### for a date that its column is too narrow for. */
async function columnWidths(
  { columns, sampleSql }: ExportedTable,
  work: Workspace,
) {
  const lengths = columns.map(
    ({ index }) => `coalesce(max(length(${textOf(index)})), 0)`,
  );
  const [longest] = await work.rows<number[]>(
    `SELECT ${lengths.join(', ')} FROM (${sampleSql})`,
  );

  return columns.map(({ name, sqlType }, at) => {
    const least = sqlType === 'TIMESTAMP' ? MOMENT_WIDTH : NARROWEST;
    return Math.min(Math.max(least, name.length, longest[at]) + 2, WIDEST);
  });
}

function inUsersWords(error: unknown): unknown {
  const row = new RegExp(`${TOO_LONG} (\\d+)`).exec(rawMessage(error))?.[1];
  if (!row) {
    return error;
  }

  return new UserError(
    t('export.cellTooLong', {
      row: formatCount(Number(row) + 1),
      limit: formatCount(MAX_CELL_CHARACTERS),
    }),
  );
}
