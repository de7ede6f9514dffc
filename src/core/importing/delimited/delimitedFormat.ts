import type { TextEncoding } from '../../../ports/ByteMover';
import type { ReadOptions, TablePlan } from '../../../ports/records/sheet';
import { t } from '../../../i18n';
import { UserError } from '../../common/errors';
import { findHeader } from '../findHeader';
import type { Heading } from '../flagSql';
import type { Format, ImportTools, Input } from '../Format';
import { isFilled } from '../headLines';
import { checkColumnCount } from '../limits';
import { encodingAfterFault } from '../sources/encodings';
import type { Segment } from '../sources/Segment';
import { SegmentReader } from '../sources/SegmentReader';
import { columnKey } from './delimitedCells';
import { DelimitedRules } from './DelimitedRules';
import { declaredSeparator, detectDialect } from './detectDialect';
import type { Dialect } from './dialect';
import { alignHeaderWithRowNames } from './rowNames';
import { createSplitter } from './splitHead';

interface Settings {
  dialect: Dialect;
  heading: Heading;
  segment: Segment;
}

/** Each is tried in turn until it holds enough rows to judge by. */
const HEAD_SIZES = [32_000, 128_000, 512_000, 2_000_000];
const ENOUGH_ROWS = 8;
const SAMPLE_ROWS = 120;

const QUOTE_BYTE = 0x22;

/** Compressed and other binary data is about one tenth control characters. */
const BINARY_SHARE = 0.04;
const STRAY_CONTROLS = 2;

// eslint-disable-next-line no-control-regex -- Escape and the separators occur in text.
const TEXT_CHARACTERS = /[\s\x1b-\uffff]+/g;

/** Pictures and documents that may have few control characters. */
const DOCUMENT_START = /^(%PDF-|%!PS|\{\\rtf|GIF8[79]a|[^ -~]PNG\r\n)/;

/** Many sites serve a web page under a name that ends in .xls or .csv. */
const MARKUP_START = /^\s*<(\?xml|!doctype|html|head|meta|style|table)[\s>]/i;

/** The last format to be tried: any text that is nothing else. */
export const delimitedFormat: Format<Settings> = {
  name: 'delimited',

  recognises({ headText }) {
    const controls = headText.replace(TEXT_CHARACTERS, '').length;

    return (
      controls <= Math.max(STRAY_CONTROLS, headText.length * BINARY_SHARE) &&
      !DOCUMENT_START.test(headText)
    );
  },

  async survey(input, tools, options) {
    if (MARKUP_START.test(input.headText)) {
      throw new UserError(t('importing.markup'));
    }

    // Once the user has said UTF-8, a bad byte must not change the encoding.
    const chosen =
      options.encoding === 'utf-8' ? 'utf-8-repaired' : options.encoding;
    return planTable(input, tools, options, chosen ?? input.encoding);
  },

  async open({ dialect, heading, segment }, tools, from) {
    return new SegmentReader(
      [segment],
      new DelimitedRules(dialect, heading, tools),
      tools,
      from,
    );
  },
};

async function planTable(
  input: Input,
  tools: ImportTools,
  options: ReadOptions,
  encoding: TextEncoding,
): Promise<TablePlan<Settings>[]> {
  const { range } = input;
  const { bytes, dialect, rows, starts, isAll } = await sample(
    input,
    tools,
    options,
    encoding,
  );

  if (encoding === 'utf-8' && rows.some(row => row.join().includes('\ufffd'))) {
    return planTable(
      input,
      tools,
      options,
      await encodingAfterFault(range, tools.sources),
    );
  }
  if (isAll && !rows.some(row => row.some(isFilled))) {
    throw new UserError(t('importing.empty'));
  }
  if ((options.headerRow ?? 0) > rows.length) {
    throw new UserError(
      t('importing.noSuchHeaderRow', { row: options.headerRow }),
    );
  }

  const writtenHeader = findHeader(rows, options.headerRow);
  const dataStart = starts[writtenHeader.firstDataRow];
  const header = alignHeaderWithRowNames(writtenHeader, rows, {
    separator: dialect.separator,
    isFirstCellQuoted: bytes[dataStart.skip] === QUOTE_BYTE,
  });
  const names = header.names.length > 0 ? header.names : [''];
  checkColumnCount(names.length);

  const segment = { range, encoding, ...dataStart };
  const heading = { ...header.traits, names, firstDataLine: segment.firstLine };

  return [
    {
      name: null,
      settings: { dialect, heading, segment },
      columns: names.map((name, index) => ({ key: columnKey(index), name })),
      detected: {
        separator: dialect.separator,
        quoting: dialect.quoting,
        encoding,
        headerRow: header.headerRow,
      },
      decimalPoint: [',', ' '].includes(dialect.separator)
        ? 'likely'
        : 'unknown',
    },
  ];
}

async function sample(
  input: Input,
  tools: ImportTools,
  options: ReadOptions,
  encoding: TextEncoding,
) {
  const { headerRow = 0 } = options;

  for (let attempt = 0; ; attempt++) {
    const size = HEAD_SIZES[attempt];
    const bytes = await tools.sources.readHead(input.range, size, encoding);
    const head = { bytes, isWhole: bytes.length < size };

    const splitBy = createSplitter(head, headerRow + SAMPLE_ROWS);
    const dialect = detectDialect(head, splitBy, options);
    const { rows, starts } = splitBy(dialect);
    if (declaredSeparator(head)) {
      rows[0] = [];
    }

    const isEnough =
      rows.slice(headerRow).filter(row => row.some(isFilled)).length >=
      ENOUGH_ROWS;
    if (isEnough || head.isWhole || attempt === HEAD_SIZES.length - 1) {
      const isAll =
        head.isWhole && starts[starts.length - 1].skip === bytes.length;
      return { bytes, dialect, rows, starts, isAll };
    }
  }
}
