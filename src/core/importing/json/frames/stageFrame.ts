import type { CutTable } from '../../../../ports/ByteMover';
import type { SourcePosition } from '../../../../ports/records/sheet';
import { sqlText } from '../../../engine/sql';
import { readFilesSql, writeFileSql } from '../../../storage/chunkFiles';
import type { ImportTools } from '../../Format';
import { MAX_COLUMNS } from '../../limits';
import { readLinesSql } from '../../sources/readLinesSql';
import type { Piece, Segment, SegmentRules } from '../../sources/Segment';
import { SegmentReader } from '../../sources/SegmentReader';
import { createJsonError } from '../faults';
import { ENTRY_MACHINES, KEY_END } from './entryMachines';
import type { Orientation } from './guessOrientations';

const PIECE_BYTES = 8_000_000;
const STAGED_COLUMN_COUNT = 4;

/** The source is not a valid frame of the orientation that was tried. */
class NotAFrameError extends Error {}

/**
 * Copies a frame's entries to scratch Parquet files, so that rows can be put
 * together in bounded memory. Resolves with null if the source is no such frame.
 *
 * The result is a table of `series` and `position`, both from 0, and `key` and
 * `value`, both as JSON. Position -1 has the key of the series itself.
 */
export async function stageFrame(
  segment: Segment,
  orientation: Orientation,
  tools: ImportTools,
): Promise<string | null> {
  const rules = new StagingRules(orientation, tools);

  try {
    await stageEntries(null, segment, rules, tools);
    return readFilesSql(rules.paths);
  } catch (error) {
    if (error instanceof NotAFrameError) {
      return null;
    }
    throw error;
  }
}

async function stageEntries(
  position: SourcePosition | null,
  segment: Segment,
  rules: StagingRules,
  tools: ImportTools,
): Promise<void> {
  const reader = new SegmentReader([segment], rules, tools, position);
  let batch = null;

  try {
    while ((batch = await reader.next(PIECE_BYTES))) {
      await batch.convert(async () => ({ rowCount: 0 }));
    }
  } catch (error) {
    const retryPosition = await batch?.recover?.(error);
    if (!retryPosition) {
      throw error;
    }
    await stageEntries(retryPosition, segment, rules, tools);
  } finally {
    await reader.close();
  }
}

/** Writes each piece to a scratch file instead of a chunk. Pieces must come in order. */
class StagingRules implements SegmentRules<Segment> {
  readonly paths: string[] = [];

  private lastEntry = { series: -1, position: -1 };

  constructor(
    private readonly orientation: Orientation,
    private readonly tools: ImportTools,
  ) {}

  table(): CutTable {
    return ENTRY_MACHINES[this.orientation]().table;
  }

  check({ cut, firstLine }: Piece): void {
    const state = ENTRY_MACHINES[this.orientation]().states[cut.state];

    if (state === 'invalid' || cut.stop === 'tooLong') {
      throw new NotAFrameError();
    }
    if (cut.stop === 'end' && state !== 'closed') {
      throw createJsonError('cutOff', firstLine + cut.lineFeeds);
    }
  }

  async convert([piece]: Piece[]): Promise<void> {
    const { database, signal, newScratch } = this.tools;
    const options = { lane: 'chunk', signal } as const;
    const path = newScratch();

    await database.query(
      writeFileSql(this.buildEntriesSql(piece), path, STAGED_COLUMN_COUNT),
      options,
    );
    const [[series, position, isValid]] = await database.rows<
      [number, number, boolean] | [null, null, null]
    >(
      `SELECT last(series), last(position), bool_and(${isValidSql('key')} AND ${isValidSql('value')})
      FROM ${readFilesSql([path])}`,
      options,
    );
    if (series === null) {
      return;
    }
    if (!isValid || series >= MAX_COLUMNS) {
      throw new NotAFrameError();
    }

    this.paths.push(path);
    this.lastEntry = { series, position };
  }

  private buildEntriesSql({ path, cut }: Piece): string {
    const { series, position } = this.lastEntry;
    const entries = `SELECT row_number() OVER () AS number,
        nullif(trim(parts[-2]), '') AS key, nullif(ltrim(parts[-1]), '') AS value
      FROM (
        SELECT string_split(line, ${sqlText(KEY_END)}) AS parts
        FROM ${readLinesSql(path, cut.bytes)} WHERE ltrim(line) <> '')`;

    return `SELECT
        ${series} + count(CASE WHEN value IS NULL THEN 1 END) OVER earlier AS series,
        coalesce(number - 1 - max(CASE WHEN value IS NULL THEN number END) OVER earlier,
          number + ${position}) AS position,
        key, value
      FROM (${entries}) WINDOW earlier AS (ROWS UNBOUNDED PRECEDING)`;
  }
}

/** An unpaired surrogate escape counts as valid, since reading the records repairs it. */
function isValidSql(json: string): string {
  return String.raw`CASE WHEN ${json} IS NULL OR json_valid(${json}) THEN true
    ELSE json_valid(regexp_replace(${json}, '\\u[dD]', '\\u0', 'g')) END`;
}
