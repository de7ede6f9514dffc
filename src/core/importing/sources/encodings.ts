import { Buffer } from 'buffer';
import { analyse } from 'chardet';
import { CutAction, type TextEncoding } from '../../../ports/ByteMover';
import type { SourceRange } from '../../../ports/records/sheet';
import { buildCutTable } from './cutTables';
import type { SourceReader } from './SourceReader';

const READABLE: TextEncoding[] = ['utf-8', 'utf-16le', 'utf-16be'];
const OTHER_SCRIPTS = /^(Shift_JIS|EUC-|GB18030|Big5|KOI8|windows-1251)/;
const SURE_ENOUGH = 25;
const SAMPLE_BYTES = 512;
const LINE_FEED = 10;
const FIRST_NON_ASCII = 128;

/** Writes nothing until a byte outside ASCII, then the rest of that line. */
const FIRST_ACCENTED_LINE = buildCutTable(2, (found, byte) =>
  found || byte >= FIRST_NON_ASCII
    ? { next: 1, action: byte === LINE_FEED ? CutAction.End : CutAction.None }
    : { next: 0, write: [] },
);

/** Text that is in no Unicode encoding is read as Windows-1252. */
export function encodingOf(sample: Uint8Array): TextEncoding {
  const names = likelyEncodings(sample).map(name => name.toLowerCase());
  return READABLE.find(name => names.includes(name)) ?? 'windows-1252';
}

/** The name of an old encoding of another script, which would come out garbled. */
export function otherScriptEncoding(sample: Uint8Array): string | undefined {
  return OTHER_SCRIPTS.exec(likelyEncodings(sample)[0])?.input;
}

/** Detection is slow, so it sees only a little, and only what is not UTF-8. */
function likelyEncodings(head: Uint8Array): string[] {
  const first = head.findIndex(byte => byte >= FIRST_NON_ASCII);
  const sample = head.subarray(first, first + SAMPLE_BYTES);

  return first < 0 || !utf8Text(sample).includes('\ufffd')
    ? ['UTF-8']
    : analyse(sample)
        .filter(match => match.confidence >= SURE_ENOUGH)
        .map(match => match.name);
}

/**
 * For a source that began as UTF-8 and turned out not to be. Its first accent
 * decides, so all that was read before the fault reads the same either way.
 */
export async function encodingAfterFault(
  range: SourceRange,
  sources: SourceReader,
): Promise<TextEncoding> {
  const sample = await sources.readFirstCut(
    { range, encoding: 'utf-8', skip: 0, table: FIRST_ACCENTED_LINE },
    1,
    SAMPLE_BYTES,
  );

  return encodingOf(sample) === 'utf-8' ? 'utf-8-repaired' : 'windows-1252';
}

export function utf8Text(bytes: Uint8Array | number[]): string {
  return Buffer.from(bytes).toString('utf8');
}
