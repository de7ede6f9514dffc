/** Enough of a file's start for every signature here. */
export const SIGNATURE_BYTES = 512;

const OTHER_ARCHIVES: [kind: string, signature: string, offset?: number][] = [
  ['.7z', '7z\xbc\xaf'],
  ['.rar', 'Rar!\x1a'],
  ['.xz', '\xfd7zXZ'],
  ['.zst', '\x28\xb5\x2f\xfd'],
  ['.bz2', '1AY&SY', 4],
  ['.tar', '\0ustar', 256],
];

/** Whether a file has these bytes, given as Latin-1 text. */
export function hasSignature(
  head: Uint8Array,
  signature: string,
  offset = 0,
): boolean {
  return [...signature].every(
    (char, at) => head[offset + at] === char.charCodeAt(0),
  );
}

export function isGzip(head: Uint8Array): boolean {
  return hasSignature(head, '\x1f\x8b');
}

/** The second signature is that of an archive with no entries. */
export function isZip(head: Uint8Array): boolean {
  return hasSignature(head, 'PK\x03\x04') || hasSignature(head, 'PK\x05\x06');
}

/** The kind of an archive that cannot be opened here. */
export function otherArchiveKind(head: Uint8Array): string | undefined {
  return OTHER_ARCHIVES.find(([, signature, offset]) =>
    hasSignature(head, signature, offset),
  )?.[0];
}
