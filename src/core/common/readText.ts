import { Buffer } from 'buffer';
import type { Files } from '../../ports/Files';

/** The start of a small UTF-8 file. */
export async function readText(
  files: Files,
  uri: string,
  maxBytes: number,
): Promise<string> {
  return Buffer.from(await files.readBytes(uri, 0, maxBytes)).toString();
}
