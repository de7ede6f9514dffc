import { parseTypedAddress, withoutQuery } from '../../common/webAddress';

export type AzureAccount = { endpoint: string; container?: string } & (
  { name: string; key: string } | { sas: string }
);

export function accountWithKey(name: string, key: string): AzureAccount {
  return { endpoint: endpointOf(name), name, key };
}

/** Null when the text holds neither a key nor a signature. */
export function parseConnectionString(text: string): AzureAccount | null {
  const settings = new Map(
    Array.from(text.matchAll(/(\w+)=([^;]*)/g), ([, name, value]) => [
      name.toLowerCase(),
      value.trim(),
    ]),
  );

  const name = settings.get('accountname');
  const key = settings.get('accountkey');
  const sas = settings.get('sharedaccesssignature');
  const url = parseTypedAddress(
    settings.get('blobendpoint') ??
      (name ? endpointOf(name, settings.get('endpointsuffix')) : ''),
  );
  if (!url) {
    return null;
  }

  const endpoint = withoutQuery(url);
  if (name && key) {
    return { endpoint, name, key };
  }
  return sas ? { endpoint, sas: sas.replace(/^\?/, '') } : null;
}

/** Null unless the address carries the signature of an account or a container. */
export function parseSasUrl(text: string): AzureAccount | null {
  const url = parseTypedAddress(text);
  if (!url?.searchParams.has('sig')) {
    return null;
  }

  const address = withoutQuery(url);
  const sas = url.search.slice(1);

  // Azure names the account in the host, and its emulator in the path.
  const namesContainer =
    url.searchParams.has('sr') ||
    (url.hostname.includes('.blob.') && address !== url.origin);
  if (!namesContainer) {
    return { endpoint: address, sas };
  }
  if ((url.searchParams.get('sr') ?? 'c') !== 'c' || address === url.origin) {
    return null;
  }

  const cut = address.lastIndexOf('/');
  return {
    endpoint: address.slice(0, cut),
    sas,
    container: address.slice(cut + 1),
  };
}

function endpointOf(name: string, suffix = 'core.windows.net'): string {
  return `https://${name}.blob.${suffix}`;
}
