import { Buffer } from 'buffer';
import { analyse } from 'chardet';
import { CutAction, type TextEncoding } from '../../../ports/ByteMover';
import type { SourceRange } from '../../../ports/records/sheet';
import { t } from '../../../i18n';
import { UserError } from '../../common/errors';
import { buildCutTable } from './cutTables';
import type { SourceReader } from './SourceReader';

const READABLE: TextEncoding[] = ['utf-8', 'utf-16le', 'utf-16be'];
const WESTERN = /^(ISO-8859-1|windows-1252)$/;
const OTHER_SCRIPTS =
  /^(Shift_JIS|EUC-|GB18030|Big5|KOI8|ISO-8859-[5-8]|windows-(874|125[1356]))/;

const SURE_ENOUGH = 25;
const MERELY_POSSIBLE = 10;
const SAMPLE_BYTES = 512;
const SAMPLE_LINES = 12;
const LINE_FEED = 10;
const FIRST_NON_ASCII = 128;

/** Fewer different bytes, as from `°C` on every line, would fit any encoding. */
const FEWEST_LETTERS = 7;

/** Text that is in no Unicode encoding is read as Windows-1252. */
export function encodingOf(head: Uint8Array): TextEncoding {
  const first = head.findIndex(
    (byte, at) => byte >= FIRST_NON_ASCII || (byte === 0 && at < 2),
  );
  const start = first - (first % 2);
  const sample = head.subarray(start, start + SAMPLE_BYTES);

  // The last character may be one that the end of the head or sample cut in two.
  const whole = utf8Text(sample);
  const text =
    head.length < SAMPLE_BYTES ? whole : whole.replace(/\ufffd{1,3}$/, '');

  // Detection is slow, so it sees only a little, and only what is not UTF-8.
  if (first < 0 || !/[\0\ufffd]/.test(text)) {
    return 'utf-8';
  }

  const [best = 'windows-1252'] = analyse(sample)
    .filter(({ confidence }) => confidence >= SURE_ENOUGH)
    .flatMap(({ name }) =>
      READABLE.filter(known => known === name.toLowerCase()),
    );
  return best;
}

/** Stops at an old encoding of another script, of which no word would be legible. */
export async function refuseOtherScripts(
  range: SourceRange,
  sources: SourceReader,
): Promise<void> {
  const lines = await accentedLines(range, SAMPLE_LINES, sources);

  // The library knows prose, so figures and plain words would only mislead it.
  const words = Buffer.from(lines)
    .toString('latin1')
    .match(/[@-~]*[\x80-\xff][@-\xff]*/g);
  const sample = Buffer.from(words?.join(' ') ?? '', 'latin1').subarray(
    0,
    SAMPLE_BYTES,
  );
  const letters = new Set(sample.filter(byte => byte >= FIRST_NON_ASCII));

  const matches = letters.size < FEWEST_LETTERS ? [] : analyse(sample);
  const western = matches.find(({ name }) => WESTERN.test(name));
  const least = Math.max(MERELY_POSSIBLE, 2 * (western?.confidence ?? 0));

  if (matches[0]?.confidence > least && OTHER_SCRIPTS.test(matches[0].name)) {
    throw new UserError(
      t('importing.otherEncoding', { encoding: matches[0].name }),
    );
  }
}

/**
 * For a source that began as UTF-8 and turned out not to be. Its first accent
 * decides, so all that was read before the fault reads the same either way.
 */
export async function encodingAfterFault(
  range: SourceRange,
  sources: SourceReader,
): Promise<TextEncoding> {
  const sample = await accentedLines(range, 1, sources);
  return encodingOf(sample) === 'utf-8' ? 'utf-8-repaired' : 'windows-1252';
}

/** The lines from the first byte outside ASCII on. A state is a line's number. */
function accentedLines(
  range: SourceRange,
  count: number,
  sources: SourceReader,
) {
  const table = buildCutTable(count + 1, (line, byte) => {
    if (line === 0) {
      return byte < FIRST_NON_ASCII ? { next: 0, write: [] } : { next: 1 };
    }

    const next = line + Number(byte === LINE_FEED);
    return next > count ? { next: line, action: CutAction.End } : { next };
  });

  return sources.readFirstCut(
    { range, encoding: 'utf-8', skip: 0, table },
    1,
    count * SAMPLE_BYTES,
  );
}

export function utf8Text(bytes: Uint8Array | number[]): string {
  return Buffer.from(bytes).toString('utf8');
}
