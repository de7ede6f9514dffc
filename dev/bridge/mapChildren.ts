/** A list or plain object with each child changed. Anything else as it is. */
export function mapChildren(
  value: unknown,
  change: (child: unknown) => unknown,
): unknown {
  if (typeof value !== 'object' || !value || value instanceof Uint8Array) {
    return value;
  }

  return Array.isArray(value)
    ? value.map(change)
    : Object.fromEntries(
        Object.entries(value).map(([key, child]) => [key, change(child)]),
      );
}
