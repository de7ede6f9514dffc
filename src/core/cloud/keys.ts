/** `b.csv` of the key `a/b.csv`, and `b` of the prefix `a/b/`. */
export function lastPart(key: string): string {
  return key.replace(/\/$/, '').split('/').at(-1) || '/';
}

/** Every prefix from the bucket's root down to this one. */
export function prefixTrail(prefix: string): string[] {
  const below = Array.from(prefix.matchAll(/\//g), ({ index }) =>
    prefix.slice(0, index + 1),
  );

  return ['', ...below];
}
