/** Null for anything but an HTTP or HTTPS address. */
export function parseWebAddress(text: string, base?: string): URL | null {
  try {
    const url = new URL(text, base);
    return /^https?:$/.test(url.protocol) ? url : null;
  } catch {
    return null;
  }
}

/** The same, for what a person types: the scheme may be left out. */
export function parseTypedAddress(typed: string): URL | null {
  const text = typed.trim();
  const startsWithHost = /^[^\s/:@]+\.[^\s/:@]+(:\d+)?([/?]|$)/.test(text);

  return parseWebAddress(startsWithHost ? `https://${text}` : text);
}

export function decodeLeniently(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** The last part of the path, or failing that the host. */
export function nameInAddress(address: string): string {
  const { pathname, hostname } = new URL(address);
  return decodeLeniently(
    pathname.split('/').filter(Boolean).at(-1) ?? hostname,
  );
}

/** The address with no login, query or trailing slash: nothing secret is left. */
export function withoutQuery({ origin, pathname }: URL): string {
  return origin + pathname.replace(/\/+$/, '');
}
