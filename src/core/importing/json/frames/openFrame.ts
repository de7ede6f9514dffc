import type { SourcePosition } from '../../../../ports/records/sheet';
import { sqlText } from '../../../engine/sql';
import type { ImportTools, TableReader } from '../../Format';
import type { Piece } from '../../sources/Segment';
import { createJsonError } from '../faults';
import { JsonRules } from '../JsonRules';
import type { JsonSegment } from '../recordsSql';
import type { Orientation } from './guessOrientations';
import { loadFrame, type Frame } from './loadFrame';

interface RowRange {
  start: number;
  end: number;
}

/** Rewrites a frame as JSON Lines a batch at a time, so its cells are read like any record's. */
export async function openFrame(
  segment: JsonSegment,
  orientation: Orientation,
  tools: ImportTools,
  from: SourcePosition | null,
): Promise<TableReader> {
  const frame = await loadFrame(segment, orientation, tools);
  if (!frame) {
    throw createJsonError('broken', segment.firstLine);
  }

  const { rowCount, byteCount } = frame;
  const rules = new JsonRules(tools);
  let nextRow = from?.offset ?? 0;

  return {
    async next(targetBytes) {
      const start = nextRow;
      if (start >= rowCount) {
        return null;
      }

      const batchRowCount = Math.ceil((targetBytes / byteCount) * rowCount);
      const end = Math.min(start + batchRowCount, rowCount);
      const piece = await writePiece(frame, { start, end }, segment, tools);
      nextRow = end;

      return {
        start: getPosition(start),
        end: getPosition(end),
        progress: end / rowCount,
        async convert(write) {
          await rules.convert([piece], write);
          await tools.files.remove(piece.path);
        },
      };
    },

    close: async () => {},
  };
}

function getPosition(row: number): SourcePosition {
  return { segment: 0, offset: row, line: row + 1 };
}

async function writePiece(
  { entriesSql, recordSql }: Frame,
  { start, end }: RowRange,
  segment: JsonSegment,
  { database, files, signal, newScratch }: ImportTools,
): Promise<Piece<JsonSegment>> {
  const path = newScratch();

  await database.query(
    `COPY (
      SELECT ${recordSql} FROM ${entriesSql}
      WHERE position >= ${start} AND position < ${end}
      GROUP BY position ORDER BY position
    ) TO ${sqlText(path)} (FORMAT csv, HEADER false, QUOTE '', ESCAPE '')`,
    { lane: 'chunk', signal },
  );
  const bytes = (await files.stat(path))?.size ?? 0;
  const records = end - start;

  return {
    segment,
    path,
    offset: segment.skip + start,
    firstLine: start + 1,
    encoding: 'utf-8',
    cut: {
      bytes,
      records,
      lineFeeds: records,
      state: 0,
      storedBytesRead: bytes,
      stop: 'cut',
    },
  };
}
