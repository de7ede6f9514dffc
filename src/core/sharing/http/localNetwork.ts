import ipaddr from 'ipaddr.js';
import type { HttpHeaders } from '../../../ports/Network';
import { parseWebAddress } from '../../common/webAddress';

/** Private meshes hand out addresses from the carrier range, 100.64.0.0/10. */
const LOCAL_RANGES = [
  'private',
  'carrierGradeNat',
  'uniqueLocal',
  'linkLocal',
  'loopback',
];

/** Names that no web site can own, and so cannot point at this device. */
const LOCAL_NAME = /^[^.]+$|\.(local|lan|internal|home\.arpa|ts\.net)$/;

export function isLocalAddress(address: string): boolean {
  return (
    ipaddr.isValid(address) &&
    LOCAL_RANGES.includes(ipaddr.process(address).range())
  );
}

export function isLocalHost({ hostname }: URL): boolean {
  const name = hostname.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(name) ? isLocalAddress(name) : LOCAL_NAME.test(name);
}

/** How a request names this device. Null when a foreign web page may have sent it. */
export function ownOrigin({ host = '', origin }: HttpHeaders): string | null {
  const url = parseWebAddress(`http://${host}`);

  return url && isLocalHost(url) && (origin ?? url.origin) === url.origin
    ? url.origin
    : null;
}
