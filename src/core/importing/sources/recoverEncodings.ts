import type { SourcePosition } from '../../../ports/records/sheet';
import { rawMessage } from '../../common/errors';
import { sqlText } from '../../engine/sql';
import type { ImportTools } from '../Format';
import { encodingAfterFault } from './encodings';
import type { Piece, Segment } from './Segment';

interface FailedBatch {
  start: SourcePosition;
  pieces: Piece[];
  segments: readonly Segment[];
}

const NOT_UTF8 = /invalid unicode|(?:in)?valid utf-?8/i;

/** For a batch that failed on text that is not UTF-8, its start in the right encodings. */
export async function recoverEncodings(
  error: unknown,
  { start, pieces, segments }: FailedBatch,
  tools: ImportTools,
): Promise<SourcePosition | null> {
  if (!NOT_UTF8.test(rawMessage(error))) {
    return null;
  }

  const corrected: SourcePosition['encodings'] = {};
  for (const { segment, encoding, path } of pieces) {
    if (encoding === 'utf-8' && !(await isUtf8(path, tools))) {
      corrected[segments.indexOf(segment)] = await encodingAfterFault(
        segment.range,
        tools.sources,
      );
    }
  }

  return Object.keys(corrected).length > 0
    ? { ...start, encodings: { ...start.encodings, ...corrected } }
    : null;
}

function isUtf8(
  path: string,
  { database, signal }: ImportTools,
): Promise<boolean> {
  return database
    .query(`SELECT strlen(content) FROM read_text(${sqlText(path)})`, {
      lane: 'chunk',
      signal,
    })
    .then(
      () => true,
      error => !NOT_UTF8.test(rawMessage(error)),
    );
}
