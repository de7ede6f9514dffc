import { sum } from 'd3-array';
import pLimit from 'p-limit';
import type { CutTable } from '../../../ports/ByteMover';
import { t } from '../../../i18n';
import { rawMessage } from '../../common/errors';
import { sqlText } from '../../engine/sql';
import type { CellColumn } from '../../storage/Cells';
import type { ImportTools, WriteCells } from '../Format';
import type { Piece, SegmentRules } from '../sources/Segment';
import { checkRecords, checkStructure } from './faults';
import { flattenSql, sightingsSql } from './flattenSql';
import { RECORD_MACHINES } from './recordMachines';
import {
  carefulRecordsSql,
  quickRecordsSql,
  type JsonSegment,
} from './recordsSql';
import { Shape } from './Shape';

const NEW_KEY = 'A record has a new key';
const SURPRISE = new RegExp(`${NEW_KEY}|Malformed JSON|Maximum line size`);

/** Past this many columns, there is memory to take apart only one piece at a time. */
const MANY_COLUMNS = 400;

const SPARSE_BATCH_BYTES = 3_000_000;

type JsonPiece = Piece<JsonSegment>;

/**
 * Reads each piece in one pass, by the keys known so far. A piece that holds
 * anything else stops that pass, and is searched for its keys before another.
 */
export class JsonRules implements SegmentRules<JsonSegment> {
  /** The cut table's state after the latest piece. */
  lastState = 0;

  private readonly shape = new Shape();
  private readonly inTurn = pLimit(1);
  private isLastPieceSparse = false;
  /** Settles once no piece begun so far can add a key. */
  private keysSettled: Promise<unknown> = Promise.resolve();

  constructor(private readonly tools: ImportTools) {}

  table({ layout }: JsonSegment): CutTable {
    return RECORD_MACHINES[layout]().table;
  }

  getMaxBatchBytes(): number {
    return this.isLastPieceSparse ? SPARSE_BATCH_BYTES : Infinity;
  }

  check(piece: JsonPiece): Promise<void> {
    this.isLastPieceSparse = this.isSparse(piece);
    this.lastState = piece.cut.state;
    return checkStructure(piece, this.tools);
  }

  convert([piece]: JsonPiece[], write: WriteCells): Promise<void> {
    const work = () => this.convertPiece(piece, write);
    return this.shape.columns.length > MANY_COLUMNS
      ? this.inTurn(work)
      : work();
  }

  private async convertPiece(
    piece: JsonPiece,
    write: WriteCells,
  ): Promise<void> {
    const earlier = this.keysSettled;

    // Keys are learnt in file order, which is the order of the columns.
    const isWritten = this.writeQuickly(piece, write).then(async written => {
      if (!written) {
        await earlier;
        await this.learn(piece);
      }
      return written;
    });
    this.keysSettled = Promise.allSettled([earlier, isWritten]).then(() => {});

    if (!(await isWritten)) {
      await this.writeCarefully(piece, write);
    }
  }

  private async writeQuickly(
    piece: JsonPiece,
    write: WriteCells,
  ): Promise<boolean> {
    if (
      this.shape.columns.length === 0 ||
      piece.offset === piece.segment.skip
    ) {
      return false;
    }

    const isSparse = this.isSparse(piece);
    const { from, columns, isCovered } = flattenSql(
      quickRecordsSql(piece),
      this.shape,
      { isSparse },
    );

    try {
      await write({
        from,
        columns: named(columns, piece.segment),
        isSparse,
        assertion: { condition: isCovered, message: NEW_KEY },
      });
      return true;
    } catch (error) {
      if (SURPRISE.test(rawMessage(error))) {
        return false;
      }
      throw error;
    }
  }

  private async learn(piece: JsonPiece): Promise<void> {
    const { database, signal } = this.tools;
    await checkRecords(piece, this.tools);

    const { from, isCovered } = flattenSql(
      carefulRecordsSql(piece),
      this.shape,
      { isSparse: this.isSparse(piece) },
    );
    const uncovered = `SELECT number, CASE WHEN (${isCovered}) IS NOT TRUE THEN record END AS record FROM ${from}`;

    const rows = await database.rows<[string, boolean]>(
      sightingsSql(uncovered),
      {
        lane: 'chunk',
        signal,
      },
    );
    this.shape.learn(
      rows.map(([path, hasValue]) => ({ path: JSON.parse(path), hasValue })),
    );
  }

  private async writeCarefully(
    piece: JsonPiece,
    write: WriteCells,
  ): Promise<void> {
    const isSparse = this.isSparse(piece);
    const { from, columns } = flattenSql(carefulRecordsSql(piece), this.shape, {
      isSparse,
      mayRepeatKeys: true,
    });

    await write({
      from,
      columns: named(columns, piece.segment),
      isSparse,
      flag: `CASE WHEN NOT is_valid THEN ${sqlText(t('formats.json.unreadFlag'))} END`,
      line: 'line',
    });
  }

  /** Whether the average record is shorter than the known keys' names alone. */
  private isSparse({ cut }: JsonPiece): boolean {
    const keysLength = sum(this.shape.root.members.keys(), key => key.length);
    return cut.bytes < cut.records * keysLength;
  }
}

/** Cells of arrays are keyed by position, and take their names from the header. */
function named(columns: CellColumn[], { header }: JsonSegment): CellColumn[] {
  return columns.map(column =>
    header && /^\d+$/.test(column.name)
      ? { ...column, name: header.names[Number(column.name)] ?? '' }
      : column,
  );
}
