import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { Fingerprint } from '../../../../ports/records/log';

// These are part of the stored format: other values would make every log look new.
const LONGEST = 4096;
const HASHED_AT_EACH_END = 250;
const HASH_DIGITS = 16;

/** Lines carry times, so the two ends of a head are enough to tell logs apart. */
export function fingerprintOf(
  head: Uint8Array,
  longest = LONGEST,
): Fingerprint {
  const bytes = head.subarray(0, longest);
  const digest = sha256
    .create()
    .update(bytes.subarray(0, HASHED_AT_EACH_END))
    .update(bytes.subarray(-HASHED_AT_EACH_END))
    .digest();

  return {
    length: bytes.length,
    hash: bytesToHex(digest).slice(0, HASH_DIGITS),
  };
}

export function isSameFingerprint(a: Fingerprint, b: Fingerprint): boolean {
  return a.length === b.length && a.hash === b.hash;
}

export function beginsWith(head: Uint8Array, known: Fingerprint): boolean {
  return (
    head.length >= known.length &&
    isSameFingerprint(fingerprintOf(head, known.length), known)
  );
}
