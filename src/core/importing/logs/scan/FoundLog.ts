import type { SourceFile } from '../../../../ports/Files';
import type { KnownLog } from '../../../../ports/records/log';
import { t } from '../../../../i18n';
import { userMessage } from '../../../common/errors';
import { hasSignature } from '../../archives/signatures';
import type { ImportTools, Input, SkippedFile } from '../../Format';
import { detectLog, type LogHead } from '../detectLog';
import { fingerprintOf } from './fingerprint';
import { skipNulPadding } from './nulPadding';

/** A log as it lies on disk now. */
export interface FoundLog {
  identity: Pick<
    KnownLog,
    'path' | 'name' | 'size' | 'isCompressed' | 'fingerprint'
  >;
  input: Input;
  head: LogHead;
  /** Decoded bytes before the first line. */
  start: number;
  /** NUL bytes before the head that `input` holds. */
  paddingBytes: number;
}

const BYTE_ORDER_MARKS = ['\xef\xbb\xbf', '\xff\xfe', '\xfe\xff'];
const DECODED_MARK_BYTES = 3;

/** `files` are those of the folder that the inputs came from, if they did. */
export async function findLogs(
  inputs: Input[],
  files: SourceFile[],
  tools: ImportTools,
): Promise<{ found: FoundLog[]; skipped: SkippedFile[] }> {
  const paths = new Map(files.map(({ uri, name }) => [uri, name]));
  const found: FoundLog[] = [];
  const skipped: SkippedFile[] = [];

  for (const rawInput of inputs) {
    const { input, paddingBytes } = await skipNulPadding(rawInput, tools);
    const { range, size, headBytes } = input;
    const path = paths.get(range.uri);
    const name = nameOf(input, path);

    const head = detectLog(input);
    if (!head) {
      skipped.push({ name, reason: await getSkipReason(rawInput, tools) });
      continue;
    }

    const identity = {
      path: path ?? name,
      name,
      size,
      isCompressed: range.compression !== 'none',
      fingerprint: fingerprintOf(headBytes),
    };
    const hasMark = BYTE_ORDER_MARKS.some(mark =>
      hasSignature(headBytes, mark),
    );
    const start = paddingBytes + (hasMark ? DECODED_MARK_BYTES : 0);

    found.push({ identity, input, head, start, paddingBytes });
  }

  return { found, skipped };
}

async function getSkipReason(
  { headBytes, range }: Input,
  { sources }: ImportTools,
): Promise<string> {
  if (headBytes.length > 0) {
    return t('logs.notALog');
  }

  // Inflating it tells an empty gzip file from a damaged one.
  return sources.localPath(range).then(() => t('importing.empty'), userMessage);
}

/** An input's own name has lost its `.gz`, and does not name its archive. */
function nameOf({ name, range }: Input, path: string | undefined): string {
  const own = range.compression === 'gzip' ? `${name}.gz` : name;
  const isInArchive = range.offset > 0 || range.within !== undefined;

  return path && isInArchive ? `${path}/${own}` : (path ?? own);
}
