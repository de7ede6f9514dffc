import { sum } from 'd3-array';
import type { Files, SourceFile } from '../../../ports/Files';
import { t } from '../../../i18n';
import { onAbort } from '../../common/cancellation';
import { Cancelled, UserError } from '../../common/errors';
import type { Foundation } from '../../Foundation';
import type { Plans } from '../../plans/Plans';
import type { Format, ImportTools, Input } from '../Format';
import { FORMATS } from '../formats';
import { inspectFile, inspectFiles, type Inspection } from '../sources/inspect';
import { lastingUri } from '../sources/lastingUris';
import type { ImportRequest } from './ImportJob';
import type { Job } from './Job';

/** What one survey reads: a file, or all the files that make one sheet. */
export interface Candidate {
  format: Format;
  inputs: Input[];
  name: string;
  /** The picked files that it lies in. */
  files: SourceFile[];
}

export interface Admitted {
  candidates: Candidate[];
  pickedUri: string;
  container: 'folder' | 'archive' | null;
  /** For a folder, every file in it that could be opened. */
  opened?: SourceFile[];
}

/** The plan does not cover the import, and the user left Upgrade. */
export class Refused extends Error {}

export interface Admission {
  deps: Foundation & { plans: Plans };
  job: Job;
  tools: ImportTools;
  /** Keeps several picked files in the order that they were picked. */
  inOrder<T>(work: () => Promise<T>): Promise<T>;
}

/** All that may need the user, done before queueing: the plan, then the choice. */
export function admit(
  source: ImportRequest['source'],
  admission: Admission,
): Promise<Admitted> {
  return 'file' in source
    ? admitFile(source.file, admission)
    : admitFolder(source.folder.uri, admission);
}

async function admitFile(
  picked: SourceFile,
  admission: Admission,
): Promise<Admitted> {
  const { deps, job, tools, inOrder } = admission;
  if (
    !(await requirePlan({ bytes: picked.size, name: picked.name }, admission))
  ) {
    throw new Refused();
  }

  const file = { ...picked, uri: lastingUri(picked.uri, deps.paths) };
  const inspection = await inOrder(async () => {
    if (!(await tools.files.stat(picked.uri))) {
      throw new UserError(t('importing.sourceGone', { name: picked.name }));
    }
    return inspectFile(file, tools);
  });

  const found = recognise(inspection, [file], job);
  const candidates = found.length > 1 ? await chooseAmong(found, job) : found;

  return {
    candidates,
    pickedUri: file.uri,
    container: inspection.isArchive ? 'archive' : null,
  };
}

async function admitFolder(
  pickedUri: string,
  admission: Admission,
): Promise<Admitted> {
  const { deps, job, tools, inOrder } = admission;
  const files = await listFolder(tools.files, pickedUri);

  job.show({ byteSize: totalSize(files) });
  const inspection = await inOrder(() => inspectFiles(files, tools));
  const found = recognise(inspection, files, job);
  const opened = openedAmong(files, inspection);

  const needOf = ({ name, files: own }: Candidate) => ({
    name,
    bytes: totalSize(own),
  });
  const [largest] = found.map(needOf).sort((a, b) => b.bytes - a.bytes);
  if (!largest || (await requirePlan(largest, admission))) {
    return { candidates: found, pickedUri, container: 'folder', opened };
  }

  const candidates = found.filter(candidate =>
    deps.plans.allows(needOf(candidate)),
  );
  if (candidates.length === 0) {
    throw new Refused();
  }

  job.skip(
    found
      .filter(candidate => !candidates.includes(candidate))
      .map(({ name }) => ({ name, reason: t('importing.overPlan') })),
  );
  return { candidates, pickedUri, container: 'folder', opened };
}

/** Hidden files and folders are no part of what the user picked. */
export async function listFolder(files: Files, uri: string) {
  const listed = await files.listTree(uri);
  return listed.filter(({ name }) => !/(^|\/)\./.test(name));
}

export function openedAmong(files: SourceFile[], { skipped }: Inspection) {
  const unopened = new Set(skipped.map(({ name }) => name));
  return files.filter(({ name }) => !unopened.has(name));
}

export function requirePlan(
  need: { bytes: number; name: string },
  { deps, job }: Pick<Admission, 'deps' | 'job'>,
): Promise<boolean> {
  return new Promise((resolve, reject) => {
    onAbort(job.signal, () => reject(new Cancelled()));
    deps.plans.require(need).then(resolve, reject);
  });
}

function recognise(
  { inputs, skipped }: Inspection,
  files: SourceFile[],
  job: Job,
): Candidate[] {
  const groups = new Map<Format | Input, { format: Format; inputs: Input[] }>();
  const unread = [...skipped];

  for (const input of inputs) {
    const isEmpty =
      input.headBytes.length === 0 && input.range.compression !== 'gzip';
    const format = !isEmpty && FORMATS.find(known => known.recognises(input));

    if (format) {
      const key = format.surveyTogether ? format : input;
      const group = groups.get(key) ?? { format, inputs: [] };

      group.inputs.push(input);
      groups.set(key, group);
    } else {
      unread.push({
        name: input.name,
        reason: t(isEmpty ? 'importing.empty' : 'importing.binary'),
      });
    }
  }

  job.skip(unread);
  return [...groups.values()].map(group => {
    const uris = new Set(group.inputs.map(({ range }) => range.uri));
    const name =
      group.inputs.length > 1 ? job.shown.name : group.inputs[0].name;

    return { ...group, name, files: files.filter(({ uri }) => uris.has(uri)) };
  });
}

async function chooseAmong(
  candidates: Candidate[],
  job: Job,
): Promise<Candidate[]> {
  const names = await job.ask(
    candidates.map(({ name, inputs }) => ({ name, size: totalSize(inputs) })),
  );
  if (names.length === 0) {
    throw new Cancelled();
  }

  return candidates.filter(({ name }) => names.includes(name));
}

export function totalSize(items: readonly { size: number }[]): number {
  return sum(items, ({ size }) => size);
}
