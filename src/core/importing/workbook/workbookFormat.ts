import { Buffer } from 'buffer';
import { t } from '../../../i18n';
import { UserError } from '../../common/errors';
import type { Cells } from '../../storage/Cells';
import { hasSignature, isZip } from '../archives/signatures';
import { flagBranchesSql } from '../flagSql';
import type { Format, ImportTools, Input } from '../Format';
import type { SegmentRules } from '../sources/Segment';
import { SegmentReader } from '../sources/SegmentReader';
import type { Tab } from './surveyTab';
import { surveyWorkbook } from './surveyWorkbook';
import { withTabRows, type TabRows } from './tabRows';
import { damagedWorkbook } from './WorkbookParts';
import { hasFinished, xmlMachine } from './xmlMachine';

/** The container of an old workbook, and of a new one that has a password. */
const COMPOUND_FILE = '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1';
const LOCKED_STREAM = Buffer.from('EncryptedPackage', 'utf16le');
const SEARCHED_BYTES = 1_000_000;

/** Smaller than other formats' batches, since a batch's cells are all held at once. */
const BATCH_BYTES = 4_000_000;

export const workbookFormat: Format<Tab> = {
  name: 'workbook',

  recognises: ({ headBytes }) =>
    isZip(headBytes) || hasSignature(headBytes, COMPOUND_FILE),

  async survey(input, tools, options) {
    if (isZip(input.headBytes)) {
      return surveyWorkbook(input, tools, options);
    }

    const kind = (await isLocked(input, tools)) ? 'locked' : 'old';
    throw new UserError(t(`formats.workbook.${kind}`));
  },

  async open(tab, tools, from) {
    return new SegmentReader([tab], rulesFor(tab, tools), tools, from);
  },
};

function rulesFor(tab: Tab, tools: ImportTools): SegmentRules<Tab> {
  return {
    table: () => xmlMachine().table,
    getMaxBatchBytes: () => BATCH_BYTES,
    countLines: cut => cut.records,

    check({ cut }) {
      if (cut.stop === 'end' && !hasFinished(cut.state)) {
        throw damagedWorkbook();
      }
    },

    async convert([piece], write) {
      await withTabRows(piece, tab.firstDataLine, tab.workbook, tools, rows =>
        write(cellsOf(tab, rows)),
      );
    },
  };
}

function cellsOf(tab: Tab, rows: TabRows): Cells {
  const { firstColumn, names } = tab;
  const textOf = (column: number) => `c${column}`;

  const columns = new Set([
    ...names.map((_, at) => firstColumn + at),
    ...rows.columns,
  ]);

  const cells = [...columns].map(
    column => `texts[list_position(cols, ${column})] AS ${textOf(column)}`,
  );

  return {
    from: `(SELECT ${['line', ...cells].join(', ')} FROM (
      SELECT line, list(col) AS cols, list(text) AS texts FROM (${rows.cellsSql})
      GROUP BY line HAVING count(text) > 0) ORDER BY line)`,

    columns: [...columns].map(column => ({
      key: String(column),
      name: names[column - firstColumn] ?? '',
      text: textOf(column),
      hasDecimalPoint: rows.decimalColumns.includes(column),
    })),

    flag: `CASE ${flagBranchesSql(tab, at => textOf(firstColumn + at))} END`,
  };
}

/** The container's directory lies near one of its two ends. */
async function isLocked(
  { range, size }: Input,
  { sources }: ImportTools,
): Promise<boolean> {
  const ends = await Promise.all(
    [0, Math.max(size - SEARCHED_BYTES, 0)].map(offset =>
      sources.readBytes(range, offset, SEARCHED_BYTES),
    ),
  );

  return ends.some(bytes => Buffer.from(bytes).includes(LOCKED_STREAM));
}
