import { sqlText, sqlTextList } from '../engine/sql';
import type { Workspace } from '../sheets/Workspace';
import { ROW, spellingOf, textOf, valueOf } from '../storage/rowColumns';
import type { ExportedTable } from './ExportedTable';
import { Margin, type CellSql } from './Margin';
import type { Output } from './Output';

const FORMULA_START = String.raw`^\s*[-=+@]`;

/** Signed numbers and bare dashes, which a spreadsheet takes as they are. */
const HARMLESS = String.raw`\s*(?:[-+][$£€¥]?[\d.,]+(?:[eE][-+]?\d+)?%?|[-+]+)\s*`;

const QUOTING = `DELIMITER ',', QUOTE '"'`;

export async function writeCsv(
  table: ExportedTable,
  path: string,
  output: Output,
): Promise<void> {
  const { work } = output;
  const { rowCells, belowCells, rowsBelow } = await Margin.around(
    table,
    cellSql,
    work,
  );

  const [header, needsMark] = await Promise.all([
    headerLine(table, rowCells.length, work),
    hasAccents(table, work),
    output.expect(
      table.rowCount,
      `concat(${rowCells.join(`, ',', `)})`,
      table.sampleSql,
    ),
  ]);

  // Excel misreads accents without a byte-order mark, and some tools trip on one.
  const prefix = `${needsMark ? '\uFEFF' : ''}${header}${table.rowCount > 0 ? '\n' : ''}`;
  await output.write(
    `SELECT ${named(rowCells)} FROM (${table.rowsSql})`,
    path,
    `${QUOTING}, PREFIX ${sqlText(prefix)}, SUFFIX e'\\n'`,
  );

  if (rowsBelow > 0) {
    const first = table.snapshot.sheet.rowCount;
    const rows = `range(${first}, ${first + rowsBelow}) AS below(${ROW})`;
    await output.append(
      `SELECT ${named(belowCells)} FROM ${rows}`,
      path,
      QUOTING,
    );
  }
}

const cellSql: CellSql = ({ index, type }) =>
  type === 'text'
    ? inertSql(textOf(index))
    : `CASE WHEN ${valueOf(index)} IS NULL THEN ${inertSql(textOf(index))} ELSE ${textOf(index)} END`;

/** An apostrophe keeps a spreadsheet from running text. Comparing first spares most cells the patterns. */
function inertSql(text: string): string {
  return `CASE WHEN (${text} < '0' OR (${text} >= '=' AND ${text} < 'A'))
    THEN CASE WHEN regexp_matches(${text}, '${FORMULA_START}') AND NOT regexp_full_match(${text}, '${HARMLESS}')
      THEN '''' || ${text} ELSE ${text} END
    ELSE ${text} END`;
}

function named(cells: string[]): string {
  return cells.map((cell, at) => `${cell} AS cell${at}`).join(', ');
}

async function headerLine(
  { columns }: ExportedTable,
  width: number,
  work: Workspace,
): Promise<string> {
  const names = await work.rows<[string]>(
    `SELECT ${inertSql('name')} FROM unnest(${sqlTextList(columns.map(({ name }) => name))}) AS names(name)`,
  );

  return names
    .map(([name]) =>
      /[",\r\n]/.test(name) ? `"${name.replaceAll('"', '""')}"` : name,
    )
    .concat(new Array(width - names.length).fill(''))
    .join(',');
}

/** Whether anything in these columns is outside ASCII. */
async function hasAccents(
  { snapshot, columns, margin }: ExportedTable,
  work: Workspace,
) {
  const around = [
    ...columns.map(({ name }) => name),
    ...margin.map(({ text }) => text),
  ];
  if (/[\u0080-\uffff]/.test(around.join(''))) {
    return true;
  }

  const tests = columns
    .map(({ index, type }) =>
      type === 'text' ? textOf(index) : spellingOf(index),
    )
    .map(text => `strlen(${text}) > length(${text})`);
  const rows = snapshot.sql({ columns: columns.map(({ index }) => index) });

  const found = await work.rows(
    `SELECT 1 FROM (${rows}) WHERE ${tests.join(' OR ')} LIMIT 1`,
  );
  return found.length > 0;
}
