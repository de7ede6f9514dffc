import { CutAction } from '../../../../ports/ByteMover';
import type { SourceRange } from '../../../../ports/records/sheet';
import { hasSignature } from '../../archives/signatures';
import type { ImportTools, Input } from '../../Format';
import { buildCutTable, CUT_ANYWHERE } from '../../sources/cutTables';
import { utf8Text } from '../../sources/encodings';
import { HEAD_BYTES, type SourceReader } from '../../sources/SourceReader';

/** More NUL bytes than UTF-16 or UTF-32 text can start with. */
const MIN_PADDING = '\0'.repeat(8);

const CUT_AFTER_FIRST_NON_NUL = buildCutTable(1, (_, byte) => ({
  next: 0,
  action: byte === 0 ? CutAction.None : CutAction.End,
  write: [],
}));

/**
 * A writer without O_APPEND keeps its offset when copytruncate empties its log,
 * so the file then starts with that many NUL bytes.
 */
export function hasNulPadding({ headBytes }: Input): boolean {
  return hasSignature(headBytes, MIN_PADDING);
}

/** Returns the padding's length, and `input` with the head that follows it. */
export async function skipNulPadding(
  input: Input,
  tools: ImportTools,
): Promise<{ input: Input; paddingBytes: number }> {
  if (!hasNulPadding(input)) {
    return { input, paddingBytes: 0 };
  }

  const { range } = input;
  const paddingBytes = await measurePadding(range, tools);
  const headBytes = await readLogHead(range, paddingBytes, tools.sources);
  const headText = utf8Text(headBytes);

  return {
    input: { ...input, headBytes, headText, encoding: 'utf-8' },
    paddingBytes,
  };
}

/** Reads, uncached, the inflated head that follows `paddingBytes`. */
export function readLogHead(
  range: SourceRange,
  paddingBytes: number,
  sources: SourceReader,
): Promise<Uint8Array> {
  if (paddingBytes === 0) {
    return sources.rereadHead(range, HEAD_BYTES);
  }

  return sources.readFirstCut(
    { range, encoding: 'utf-8', skip: paddingBytes, table: CUT_ANYWHERE },
    HEAD_BYTES,
    HEAD_BYTES,
  );
}

async function measurePadding(
  range: SourceRange,
  { sources, newScratch }: ImportTools,
): Promise<number> {
  const stream = await sources.openStream({
    range,
    encoding: 'utf-8',
    skip: 0,
    table: CUT_AFTER_FIRST_NON_NUL,
  });
  const cut = await stream
    .next({
      path: newScratch(),
      targetBytes: 1,
      maxBytes: Number.MAX_SAFE_INTEGER,
    })
    .finally(stream.close);

  const hasContent = cut.records > 0;
  return hasContent ? cut.bytes - 1 : cut.bytes;
}
