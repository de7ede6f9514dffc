import { CutAction } from '../../../../ports/ByteMover';
import type { LogEnd } from '../../../../ports/records/log';
import type { SourceRange } from '../../../../ports/records/sheet';
import type { ImportTools } from '../../Format';
import { buildCutTable } from '../../sources/cutTables';
import { encodingAfterFault } from '../../sources/encodings';

/** Up to three bytes, each of which Windows-1252 decodes to up to three. */
const HALF_CHARACTER_BYTES = 9;

const TO_FIRST_ACCENT = buildCutTable(1, (_, byte) => ({
  next: 0,
  action: byte > 0x7f ? CutAction.End : CutAction.None,
  write: [],
}));

/** A UTF-8 log that ended inside its very first accent was taken for Windows-1252. */
export async function reviseEncoding(
  end: LogEnd,
  range: SourceRange,
  { sources, newScratch }: ImportTools,
): Promise<LogEnd> {
  if (
    end.encoding !== 'windows-1252' ||
    (await encodingAfterFault(range, sources)) === end.encoding
  ) {
    return end;
  }

  const encoding = 'utf-8';
  const stream = await sources.openStream({
    range,
    encoding,
    skip: 0,
    table: TO_FIRST_ACCENT,
  });
  const { bytes: offset } = await stream
    .next({ path: newScratch(), targetBytes: 1, maxBytes: end.offset })
    .finally(stream.close);

  return end.offset - offset < HALF_CHARACTER_BYTES
    ? { ...end, encoding, offset }
    : end;
}
