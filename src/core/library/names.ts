/** `name`, or `name 2`, `name 3`… when it is taken in any letter case. */
export function uniqueName(name: string, taken: Iterable<string>): string {
  const used = new Set(Array.from(taken, other => other.toLowerCase()));

  let candidate = name;
  for (let copy = 2; used.has(candidate.toLowerCase()); copy++) {
    candidate = `${name} ${copy}`;
  }

  return candidate;
}
