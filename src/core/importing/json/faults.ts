import { Buffer } from 'buffer';
import { t } from '../../../i18n';
import { rawMessage, UserError } from '../../common/errors';
import { formatCount } from '../../common/format';
import { sqlText } from '../../engine/sql';
import type { ImportTools } from '../Format';
import type { Piece } from '../sources/Segment';
import { isTooDeepSql } from './nestingSql';
import { isComplete, LINE_MARK, RECORD_MACHINES } from './recordMachines';
import { lineMarksSql, numberedTextsSql, type JsonSegment } from './recordsSql';
import { MAX_NESTING } from './syntax';

/** How far into a broken record the fault is looked for. */
const SEARCHED_CHARACTERS = 1_000_000;

/** Refuses a piece at which the cut table lost its way, or the file ended early. */
export async function checkStructure(
  piece: Piece<JsonSegment>,
  tools: ImportTools,
): Promise<void> {
  const { cut, segment } = piece;
  const state = RECORD_MACHINES[segment.layout]().states[cut.state];
  const isCutOff = cut.stop === 'end' && !isComplete(state, segment.layout);

  if (state !== 'tooDeep' && state !== 'broken' && !isCutOff) {
    return;
  }

  const lastLine = await lastLineOf(piece, tools);
  if (state === 'tooDeep') {
    throw createJsonError('tooDeep', lastLine);
  }

  // A missing bracket also leaves the file unfinished, so look for an earlier cause.
  const line = (await firstFaultyLine(piece, tools)) ?? lastLine;
  throw createJsonError(
    state === 'broken' || line < lastLine ? 'broken' : 'cutOff',
    line,
  );
}

/**
 * Refuses a piece with an invalid record. A bad line of JSON Lines is flagged
 * instead, but its cut table tracks no depth, so that limit is checked here.
 */
export async function checkRecords(
  piece: Piece<JsonSegment>,
  tools: ImportTools,
): Promise<void> {
  if (piece.segment.layout === 'lines') {
    return checkNesting(piece, tools);
  }

  const line = await firstFaultyLine(piece, tools);
  if (line) {
    throw createJsonError('broken', line);
  }
}

export function createJsonError(
  kind: 'broken' | 'cutOff' | 'tooDeep',
  line: number,
): UserError {
  return new UserError(
    t(`formats.json.${kind}`, { line: formatCount(line), limit: MAX_NESTING }),
  );
}

async function checkNesting(
  piece: Piece<JsonSegment>,
  { database, signal }: ImportTools,
): Promise<void> {
  const [[line]] = await database.rows<[number | null]>(
    `SELECT min(line) FILTER (${isTooDeepSql('text')}) FROM (${numberedTextsSql(piece)})`,
    { lane: 'chunk', signal },
  );
  if (line !== null) {
    throw createJsonError('tooDeep', line);
  }
}

async function lastLineOf(piece: Piece, { database, signal }: ImportTools) {
  const [[passed]] = await database.rows<[number]>(
    `SELECT ${lineMarksSql('content')} FROM read_text(${sqlText(piece.path)})`,
    { lane: 'chunk', signal },
  );
  return piece.firstLine + passed;
}

async function firstFaultyLine(
  piece: Piece<JsonSegment>,
  { database, signal }: ImportTools,
): Promise<number | null> {
  const options = { lane: 'chunk', signal } as const;
  const [faulty] = await database.rows<[number, string]>(
    `SELECT line, left(text, ${SEARCHED_CHARACTERS}) FROM (${numberedTextsSql(piece)})
    WHERE NOT json_valid(text) ORDER BY number LIMIT 1`,
    options,
  );
  if (!faulty) {
    return null;
  }

  // Only the engine's complaint says where in the record it gave up.
  const [line, text] = faulty;
  const complaint = await database
    .query(`SELECT json_type(${sqlText(text)})`, options)
    .then(() => '', rawMessage);

  const byte = Number(/at byte (\d+)/.exec(complaint)?.[1] ?? 0);
  const before = Buffer.from(text).toString('utf8', 0, byte);
  return line + before.split(LINE_MARK).length - 1;
}
