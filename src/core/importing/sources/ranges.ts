import type { ByteRange } from '../../../ports/ByteMover';
import type { SourceRange } from '../../../ports/records/sheet';

export function wholeFile(uri: string, size: number): SourceRange {
  return { uri, offset: 0, length: size, compression: 'none' };
}

/** A stretch of a range's inflated bytes, such as an entry of an archive. */
export function partOf(
  outer: SourceRange,
  part: Omit<ByteRange, 'uri'>,
): SourceRange {
  return outer.compression === 'none'
    ? {
        uri: outer.uri,
        within: outer.within,
        ...part,
        offset: outer.offset + part.offset,
      }
    : { uri: outer.uri, ...part, within: outer };
}
