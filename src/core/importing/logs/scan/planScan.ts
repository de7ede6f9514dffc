import pLimit from 'p-limit';
import type { KnownLog } from '../../../../ports/records/log';
import { t } from '../../../../i18n';
import type { Container, ImportTools, SkippedFile } from '../../Format';
import type { LogSettings } from '../LogSettings';
import { dateLog } from './dateLog';
import { findSeam, type Seam } from './findSeam';
import type { FoundLog } from './FoundLog';
import { matchLogs } from './matchLogs';
import { planColumns } from './planColumns';

export interface Scan {
  /** The logs in files that are new or have changed. */
  found: FoundLog[];
  /** The files among those that proved to hold no log. */
  skipped: SkippedFile[];
  container?: Container;
  known?: KnownLog[];
  unchangedPaths?: Set<string>;
}

/** A log that has something to read. */
export interface Update {
  log: KnownLog;
  found: FoundLog;
  began: number;
  isNew: boolean;
  completed?: Seam['completed'];
}

const LOGS_AT_ONCE = 8;

const byName = new Intl.Collator('en', { numeric: true }).compare;

/** What to read so that each line is in the sheet once. A first import knows nothing. */
export async function planScan(
  { found, skipped, container, known = [], unchangedPaths }: Scan,
  tools: ImportTools,
): Promise<{ settings: LogSettings; updates: Update[] }> {
  const settled = new Set(known.filter(log => unchangedPaths?.has(log.path)));
  const { continued, fresh, copies } = matchLogs(found, known, settled);

  const inTurn = pLimit(LOGS_AT_ONCE);
  const seen = await Promise.all([
    ...[...continued].map(([log, now]) => inTurn(carryOn, log, now, tools)),
    ...fresh.map(now => inTurn(begin, now, tools)),
  ]);
  seen.sort(oldestFirst);

  const untouched = known
    .filter(log => !continued.has(log))
    .map(log => (settled.has(log) ? log : { ...log, path: '' }));
  const updates = seen.filter(({ hasMore }) => hasMore);
  const reads = seen.flatMap(
    ({ hasMore, found: { input, paddingBytes } }, index) =>
      hasMore
        ? { log: untouched.length + index, range: input.range, paddingBytes }
        : [],
  );

  // A copy stays unknown, since it may be all that is left at the next scan.
  const copyPaths = copies.map(({ copy }) => copy.identity.path);
  const knownFiles = (container?.files ?? [])
    .filter(({ name }) => !copyPaths.includes(name))
    .map(({ name, size, mtime }) => ({ path: name, size, mtime }));

  const settings: LogSettings = {
    logs: [...untouched, ...seen.map(({ log }) => log)],
    reads,
    columns: await planColumns(
      updates.map(update => update.found),
      tools,
    ),
    passedOver: [
      ...skipped,
      ...copies.map(({ copy, original }) => ({
        name: copy.identity.name,
        reason: t('logs.copyOf', { name: original }),
      })),
    ],
    keepsDamaged: container !== undefined,
    ...(container?.files && {
      folder: { folderUri: container.uri, knownFiles },
    }),
  };
  return { settings, updates };
}

type Sighting = Update & { hasMore: boolean };

async function begin(found: FoundLog, tools: ImportTools): Promise<Sighting> {
  const { identity, head, input, start } = found;
  const { began, yearStart } = await dateLog(found, tools);

  const log = {
    ...identity,
    format: head.format,
    yearStart,
    end: { offset: start, line: 1, encoding: input.encoding },
    lastRow: { file: identity.name },
  };
  return { log, found, began, isNew: true, hasMore: true };
}

async function carryOn(
  known: KnownLog,
  found: FoundLog,
  tools: ImportTools,
): Promise<Sighting> {
  const { identity } = found;
  const anew = await begin(found, tools);

  // Half of a first line says too little about the format.
  const wasUnderstood = known.format !== 'lines' && known.end.line > 1;
  const { format, yearStart } = wasUnderstood ? known : anew.log;
  const log = { ...known, ...identity, format, yearStart };

  const isAsBefore =
    identity.size === known.size &&
    identity.isCompressed === known.isCompressed;
  const seam = isAsBefore ? null : await findSeam(log, found, tools);

  return {
    ...anew,
    log: { ...log, end: seam?.end ?? log.end },
    isNew: false,
    hasMore: seam !== null,
    completed: seam?.completed,
  };
}

/** Among logs that begin together, rotation gives the older the higher number. */
function oldestFirst(a: Update, b: Update): number {
  const turns = ({ log }: Update) =>
    Number(/\.(\d{1,4})(\.gz)?$/.exec(log.name)?.[1] ?? 0);

  return (
    a.began - b.began || turns(b) - turns(a) || byName(a.log.name, b.log.name)
  );
}
