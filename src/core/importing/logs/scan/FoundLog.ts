import type { SourceFile } from '../../../../ports/Files';
import type { KnownLog } from '../../../../ports/records/log';
import { hasSignature } from '../../archives/signatures';
import type { Input } from '../../Format';
import { detectLog, type LogHead } from '../detectLog';
import { fingerprintOf } from './fingerprint';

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
}

const BYTE_ORDER_MARKS = ['\xef\xbb\xbf', '\xff\xfe', '\xfe\xff'];
const DECODED_MARK_BYTES = 3;

/** `files` are those of the folder that the inputs came from, if they did. */
export function foundLogs(
  inputs: Input[],
  files: SourceFile[] = [],
): FoundLog[] {
  const paths = new Map(files.map(({ uri, name }) => [uri, name]));

  return inputs.flatMap(input => {
    const { range, size, headBytes } = input;
    const head = detectLog(input);
    const path = paths.get(range.uri);

    const name = nameOf(input, path);
    const identity = {
      path: path ?? name,
      name,
      size,
      isCompressed: range.compression !== 'none',
      fingerprint: fingerprintOf(headBytes),
    };
    const start = BYTE_ORDER_MARKS.some(mark => hasSignature(headBytes, mark))
      ? DECODED_MARK_BYTES
      : 0;

    return head ? { identity, input, head, start } : [];
  });
}

/** An input's own name has lost its `.gz`, and does not name its archive. */
function nameOf({ name, range }: Input, path: string | undefined): string {
  const own = range.compression === 'gzip' ? `${name}.gz` : name;
  const isInArchive = range.offset > 0 || range.within !== undefined;

  return path && isInArchive ? `${path}/${own}` : (path ?? own);
}
