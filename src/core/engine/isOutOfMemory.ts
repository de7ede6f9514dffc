import { rawMessage } from '../common/errors';

export function isOutOfMemory(error: unknown): boolean {
  return rawMessage(error).includes('Out of Memory Error');
}
