const { raw } = String;

/** The ways that logs write a time, as the engine's `strptime` spells them. */
export const DATED_STAMPS = [
  '%Y-%m-%d %H:%M:%S',
  '%Y-%m-%dT%H:%M:%S',
  '%Y/%m/%d %H:%M:%S',
  '%d/%b/%Y:%H:%M:%S',
  '%d/%b/%Y %H:%M:%S',
  '%d-%b-%Y %H:%M:%S',
  '%d %b %Y %H:%M:%S',
  '%d.%m.%Y %H:%M:%S',
  '%Y%m%d.%H%M%S',
];

export const YEARLESS_STAMP = '%b %-d %H:%M:%S';

export const STAMPS = [...DATED_STAMPS, YEARLESS_STAMP];

export const STAMP_PART = /%-?\w/g;

const PART_PATTERNS: Record<string, string | undefined> = {
  '%Y': raw`\d{4}`,
  '%b': '[A-Z][a-z]{2}',
  '%-d': raw` ?\d\d?`,
};

const FRACTION = raw`(?:[.,](?<fraction>\d+))?`;
const ZONE = raw`(?:(?<zone>Z)\b| ?(?<zone>[-+][01]\d:?[0-5]\d|UTC|GMT)\b)?`;
const LATE_YEAR = raw`(?: (?<year>(?:19|20)\d\d)\b)?`;

const DATED = DATED_STAMPS.map(stamp => stampPattern(stamp)).join('|');

/** Any stamp, in the groups `time`, `fraction`, `zone` and `year`. */
export const ANY_STAMP = `(?:(?<time>${DATED})${FRACTION}${ZONE}|(?<time>${stampPattern(YEARLESS_STAMP)})${FRACTION}${LATE_YEAR})`;

export function stampPattern(
  stamp: string,
  wrap = (pattern: string) => pattern,
): string {
  return stamp
    .replaceAll('.', raw`\.`)
    .replace(STAMP_PART, part => wrap(PART_PATTERNS[part] ?? raw`\d\d`));
}
