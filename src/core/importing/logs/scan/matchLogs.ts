import type { KnownLog } from '../../../../ports/records/log';
import { beginsWith, isSameFingerprint } from './fingerprint';
import type { FoundLog } from './FoundLog';

export interface Matches {
  /** The found logs that carry on a known one, whatever they are called now. */
  continued: Map<KnownLog, FoundLog>;
  fresh: FoundLog[];
  /** Second files of one log, as there are while it is copied or compressed. */
  copies: { copy: FoundLog; original: string }[];
}

type Identity = FoundLog['identity'];
type Likeness = (known: KnownLog, found: FoundLog) => boolean;

/** What rotation adds to a name: `.1`, `-20250314`, `.2.gz`. */
const ROTATION = /([._-]\d[\d._-]*)?(\.gz)?$/;

const isSame: Likeness = (known, { identity }) =>
  isSameFingerprint(known.fingerprint, identity.fingerprint);

/** The surest first. */
const LIKENESSES: Likeness[] = [
  (known, found) => isSame(known, found) && isRelated(known, found.identity),
  isSame,
  ({ fingerprint }, { identity, input }) =>
    fingerprint.length < identity.fingerprint.length &&
    beginsWith(input.headBytes, fingerprint),
];

/** `settled` are the known logs whose files have not changed. */
export function matchLogs(
  found: FoundLog[],
  known: KnownLog[],
  settled: Set<KnownLog>,
): Matches {
  const waiting = new Set([...found].sort(byCompleteness));
  const unclaimed = known
    .filter(log => !settled.has(log))
    .sort((a, b) => b.fingerprint.length - a.fingerprint.length);
  const continued = new Map<KnownLog, FoundLog>();

  for (const isLike of LIKENESSES) {
    for (const log of waiting) {
      const at = unclaimed.findIndex(other => isLike(other, log));
      if (at >= 0) {
        continued.set(unclaimed.splice(at, 1)[0], log);
        waiting.delete(log);
      }
    }
  }

  const present = [...continued.values()].map(({ identity }) => identity);
  const isCopyName = known.length > 0 ? isRelated : isGzipped;

  return {
    continued,
    ...sortOutCopies(waiting, [...settled, ...present], isCopyName),
  };
}

function sortOutCopies(
  found: Set<FoundLog>,
  present: Identity[],
  isCopyName: (copy: Identity, original: Identity) => boolean,
) {
  const fresh: FoundLog[] = [];
  const copies: Matches['copies'] = [];
  const byHash = new Map<string, Identity[]>();

  const alike = ({ fingerprint }: Identity) =>
    byHash.get(fingerprint.hash) ?? [];
  const add = (log: Identity) =>
    byHash.set(log.fingerprint.hash, [...alike(log), log]);
  present.forEach(add);

  for (const log of found) {
    const original = alike(log.identity).find(other =>
      isCopyName(log.identity, other),
    );

    if (original) {
      copies.push({ copy: log, original: original.name });
    } else {
      fresh.push(log);
      add(log.identity);
    }
  }

  return { fresh, copies };
}

/** A first import takes all else that the user picked, alike or not. */
function isGzipped(copy: Identity, original: Identity): boolean {
  return copy.name === `${original.name}.gz`;
}

function isRelated(a: Identity, b: Identity): boolean {
  return a.name.replace(ROTATION, '') === b.name.replace(ROTATION, '');
}

function byCompleteness(
  { identity: a }: FoundLog,
  { identity: b }: FoundLog,
): number {
  return Number(a.isCompressed) - Number(b.isCompressed) || b.size - a.size;
}
