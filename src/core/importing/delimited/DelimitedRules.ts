import type { CutTable } from '../../../ports/ByteMover';
import { t } from '../../../i18n';
import { rawMessage, UserError } from '../../common/errors';
import { formatCount, formatSize } from '../../common/format';
import type { Heading } from '../flagSql';
import type { ImportTools, WriteCells } from '../Format';
import { checkColumnCount, MAX_RECORD_BYTES } from '../limits';
import { refuseOtherScripts } from '../sources/encodings';
import type { Piece, Segment, SegmentRules } from '../sources/Segment';
import { irregularCells, regularCells, shapeSql } from './delimitedCells';
import {
  countLines,
  cutTableOf,
  isInQuotes,
  mayBeMalformed,
  type Dialect,
} from './dialect';
import { lineOfLastField } from './lineOfLastField';

/** How the engine begins any complaint about the shape of a row. */
const REFUSED = /^(Invalid Input|Conversion) Error/;

export class DelimitedRules implements SegmentRules<Segment> {
  readonly countLines = countLines;

  /** Irregular rows come in runs, and a refused try wastes a pass. */
  private wasRegular = true;
  private scriptCheck?: Promise<void>;

  constructor(
    private readonly dialect: Dialect,
    private readonly heading: Heading,
    private readonly tools: ImportTools,
  ) {}

  table(): CutTable {
    return cutTableOf(this.dialect);
  }

  async check(piece: Piece): Promise<void> {
    const { stop, state } = piece.cut;

    if (piece.encoding === 'windows-1252') {
      await (this.scriptCheck ??= refuseOtherScripts(
        piece.segment.range,
        this.tools.sources,
      ));
    }

    if (isInQuotes(state) && (stop === 'end' || stop === 'tooLong')) {
      const line = formatCount(await lineOfLastField(piece, this.tools));
      const limit = formatSize(MAX_RECORD_BYTES);

      throw new UserError(t(`importing.openQuote.${stop}`, { line, limit }));
    }
  }

  async convert([piece]: Piece[], write: WriteCells): Promise<void> {
    const { names, firstRowFlag, firstDataLine } = this.heading;
    const mayBeRegular =
      this.wasRegular &&
      !(firstRowFlag && piece.firstLine === firstDataLine) &&
      !mayBeMalformed(piece.cut.state);

    if (
      mayBeRegular &&
      (await write(regularCells(piece, this.heading)).catch(unlessRefused))
    ) {
      return;
    }

    const { database, signal } = this.tools;
    const [[fewest, width]] = await database.rows<[number, number]>(
      shapeSql(piece),
      { lane: 'chunk', signal },
    );
    this.wasRegular = fewest >= names.length && width <= names.length;

    checkColumnCount(width);
    await write(irregularCells(piece, this.heading, width));
  }
}

function unlessRefused(error: unknown): null {
  if (!REFUSED.test(rawMessage(error))) {
    throw error;
  }
  return null;
}
