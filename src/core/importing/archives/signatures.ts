/** Whether a file's first bytes are these, given as Latin-1 text. */
export function startsWith(head: Uint8Array, signature: string): boolean {
  return [...signature].every((char, at) => head[at] === char.charCodeAt(0));
}

export function isGzip(head: Uint8Array): boolean {
  return startsWith(head, '\x1f\x8b');
}

/** The second signature is that of an archive with no entries. */
export function isZip(head: Uint8Array): boolean {
  return startsWith(head, 'PK\x03\x04') || startsWith(head, 'PK\x05\x06');
}
