import { sqlText, sqlTextList } from '../engine/sql';
import type { Workspace } from '../sheets/Workspace';
import { ROW, spellingOf, textOf, valueOf } from '../storage/rowColumns';
import { anyOf } from '../storage/typing/matchesSql';
import type { ExportedTable } from './ExportedTable';
import { marginOf, type CellSql } from './Margin';
import type { Output } from './Output';

const FORMULA_START = String.raw`^\s*[-=+@]`;

/** Signed numbers, bare dashes and spaced phone numbers, which cannot call anything. */
const HARMLESS = String.raw`\s*${anyOf(
  String.raw`[-+][$£€¥]?[\d.,]+(?:[eE][-+]?\d+)?%?`,
  '[-+](?i:inf|infinity)',
  '[-+]+',
  String.raw`\+[\d().-]+ [(\d][\d ().-]*`,
)}\s*`;

const QUOTING = `DELIMITER ',', QUOTE '"'`;

export async function writeCsv(
  table: ExportedTable,
  path: string,
  output: Output,
): Promise<void> {
  const { work } = output;
  const { right, below, rowsBelow } = await marginOf(table, cellSql, work);

  const own = table.columns.map(({ index, ...types }) =>
    cellSql({
      ...types,
      value: valueOf(index),
      text: textOf(index),
      spelling: spellingOf(index),
    }),
  );
  const rowCells = [...own, ...right];

  const [header, needsMark] = await Promise.all([
    headerLine(table, rowCells.length, work),
    hasAccents(table, work),
    output.expect(
      table,
      `SELECT concat_ws(',', ${rowCells.join(', ')}) FROM (${table.sampleSql})`,
    ),
  ]);

  const [firstPartition, ...laterPartitions] = (
    await output.partitionRows(table)
  ).map(rows => `SELECT ${named(rowCells)} FROM (${rows})`);

  // Excel misreads accents without a byte-order mark, and some tools trip on one.
  const prefix = `${needsMark ? '\uFEFF' : ''}${header}${table.rowCount > 0 ? '\n' : ''}`;
  await output.write(
    firstPartition,
    path,
    `${QUOTING}, PREFIX ${sqlText(prefix)}, SUFFIX e'\\n'`,
  );

  for (const partition of laterPartitions) {
    await output.append(partition, path, QUOTING);
  }

  if (rowsBelow > 0) {
    const first = table.snapshot.sheet.rowCount;
    const rows = `range(${first}, ${first + rowsBelow}) AS below(${ROW})`;
    await output.append(`SELECT ${named(below)} FROM ${rows}`, path, QUOTING);
  }
}

/** A typed cell is printed last of all, since a sort carries less that way. */
const cellSql: CellSql = ({ type, value, text, spelling }) =>
  type === 'text'
    ? inertSql(text)
    : `CASE WHEN ${spelling} IS NULL THEN ${value}::VARCHAR
        WHEN ${value} IS NULL THEN ${inertSql(spelling)} ELSE ${spelling} END`;

/** An apostrophe keeps a spreadsheet from running text. Comparing first spares most cells the patterns. */
function inertSql(text: string): string {
  return `CASE WHEN ${text} >= 'A' OR ${text} BETWEEN '0' AND ';' THEN ${text}
    WHEN regexp_full_match(${text}, '${HARMLESS}') THEN ${text}
    ELSE regexp_replace(${text}, '${FORMULA_START}', '''\\0') END`;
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
