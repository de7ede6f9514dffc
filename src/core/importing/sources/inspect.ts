import pLimit from 'p-limit';
import type { SourceFile } from '../../../ports/Files';
import type { SourceEntry } from '../../../ports/records/sheet';
import { throwIfCancelled } from '../../common/cancellation';
import { unpack } from '../archives/unpack';
import type { ImportTools, Input, SkippedFile } from '../Format';
import { passedOver } from '../jobs/Job';
import { encodingOf, utf8Text } from './encodings';
import { wholeFile } from './ranges';
import { HEAD_BYTES } from './SourceReader';

export interface Inspection {
  inputs: Input[];
  skipped: SkippedFile[];
  isArchive: boolean;
}

const FILES_AT_ONCE = 8;

/** Opens a picked file, and reads the head of everything in it. */
export async function inspectFile(
  file: SourceFile,
  tools: ImportTools,
): Promise<Inspection> {
  const { name, size, mtime, uri } = file;
  const { entries, skipped, isArchive } = await unpack(
    { name, size, mtime, range: wholeFile(uri, size) },
    tools,
  );

  const inspect = async (entry: SourceEntry) => ({
    inputs: [await readInput(entry, tools)],
    skipped: [],
    isArchive,
  });
  if (!isArchive) {
    return inspect(entries[0]);
  }

  const inside = await inspectEach(entries, inspect);
  return {
    inputs: inside.inputs,
    skipped: [...skipped, ...inside.skipped],
    isArchive,
  };
}

/** As `inspectFile`, but a file that cannot be opened is passed over. */
export function inspectFiles(
  files: SourceFile[],
  tools: ImportTools,
): Promise<Inspection> {
  return inspectEach(files, file => inspectFile(file, tools));
}

export async function readInput(
  entry: SourceEntry,
  { sources, signal }: ImportTools,
): Promise<Input> {
  throwIfCancelled(signal);

  const headBytes = await sources.readHead(entry.range, HEAD_BYTES);
  const encoding = encodingOf(headBytes);
  const decoded =
    encoding === 'utf-8'
      ? headBytes
      : await sources.readHead(entry.range, HEAD_BYTES, encoding);

  return {
    ...entry,
    headBytes,
    encoding,
    headText: utf8Text(decoded).replace(/^\ufeff/, ''),
  };
}

async function inspectEach<T extends { name: string }>(
  items: T[],
  inspect: (item: T) => Promise<Inspection>,
): Promise<Inspection> {
  const inTurn = pLimit(FILES_AT_ONCE);
  const found = await Promise.all(
    items.map(item =>
      inTurn(inspect, item).catch(error => ({
        inputs: [],
        skipped: [passedOver(item.name, error)],
      })),
    ),
  );

  return {
    inputs: found.flatMap(({ inputs }) => inputs),
    skipped: found.flatMap(({ skipped }) => skipped),
    isArchive: false,
  };
}
