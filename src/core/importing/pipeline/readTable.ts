import type { Ports } from '../../../ports';
import type {
  ImportRecipe,
  Sheet,
  SourcePosition,
} from '../../../ports/records/sheet';
import { t } from '../../../i18n';
import { throwIfCancelled } from '../../common/cancellation';
import { UserError } from '../../common/errors';
import type { TableReader } from '../Format';
import { SPARE_DISK_BYTES } from '../limits';
import { convertBatches, type Conversion } from './convertBatches';
import { markAmbiguousColumns } from './markAmbiguousColumns';
import { setTotalsAside } from './setTotalsAside';
import type { SheetBuild } from './SheetBuild';

export interface TableSource {
  open(from: SourcePosition | null): Promise<TableReader>;
  /** Shows each chunk as it lands, rather than all of them or none. */
  isLive: boolean;
  /** Runs after the last chunk, and gives what else changes in the record. */
  finish?(reader: TableReader): Promise<Partial<Sheet>>;
  onProgress?(progress: number): void;
  /** Every batch's size. No result depends on it. */
  chunkBytes?: number;
}

const FIRST_BATCH_BYTES = 128_000;
const BATCH_GROWTH = 4;
const FULL_BATCH_BYTES = 8_000_000;

const CHUNKS_BETWEEN_SPACE_CHECKS = 8;

/** The one pipeline: adds a table's rows to a sheet, and leaves it ready. */
export async function readTable(
  build: SheetBuild,
  source: TableSource,
  ports: Ports,
): Promise<void> {
  const conversion = conversionInto(build, source, ports);
  let from = build.recipe.next;

  do {
    const start = from;
    const reader = await source.open(start);

    try {
      from = await convertBatches(reader, conversion);
      if (!from) {
        await complete(build, source, reader, start);
      }
    } finally {
      await reader.close();
    }
  } while (from);
}

function conversionInto(
  build: SheetBuild,
  source: TableSource,
  ports: Ports,
): Conversion {
  const chunksBefore = source.isLive ? 0 : build.chunks.length;

  return {
    writer: build.writer,
    signal: build.signal,
    cores: ports.device.cores,
    batchBytes: index =>
      source.chunkBytes ??
      Math.min(FIRST_BATCH_BYTES * BATCH_GROWTH ** index, FULL_BATCH_BYTES),

    previewOf: ({ start, progress }) =>
      source.isLive && build.rowCount === 0 && progress < 1
        ? draft => build.preview(draft, start)
        : undefined,

    async store({ start, end, progress }, file) {
      throwIfCancelled(build.signal);
      if (file) {
        build.add(file, start);
        await checkSpace(
          ports,
          build.writer.pathOf(file),
          build.chunks.length - chunksBefore,
          progress,
        );
      }

      if (source.isLive) {
        await build.publish(end);
      }
      source.onProgress?.(progress);
    },
  };
}

async function complete(
  build: SheetBuild,
  source: TableSource,
  reader: TableReader,
  start: SourcePosition | null,
): Promise<void> {
  await build.settle();
  // Before the totals check: an ambiguous column is text, so it has no sum.
  await markAmbiguousColumns(build);
  await setTotalsAside(build);

  const fields = {
    ...(await source.finish?.(reader)),
    ...(hasGuessedEncoding(build.recipe, start) && {
      hasGuessedEncoding: true,
    }),
  };
  const bookkeeping = await reader.bookkeeping?.(build.recipe.sheetId);

  throwIfCancelled(build.signal);
  await build.publish(null, { ...fields, status: 'ready' }, bookkeeping);
}

/** A late first accent changes the encoding of the position, not of the plan. */
function hasGuessedEncoding(
  { plan, options }: ImportRecipe,
  start: SourcePosition | null,
): boolean {
  const planned = plan.detected?.encoding;
  const used = planned && (start?.encodings?.[0] ?? planned);

  return used === 'windows-1252' && !options.encoding;
}

/** Stops early when even half of what the rest should need is not there. */
async function checkSpace(
  { files }: Ports,
  latestPath: string,
  chunkCount: number,
  progress: number,
): Promise<void> {
  if (
    chunkCount === 0 ||
    chunkCount % CHUNKS_BETWEEN_SPACE_CHECKS !== 0 ||
    progress === 0
  ) {
    return;
  }

  const [latest, free] = await Promise.all([
    files.stat(latestPath),
    files.freeBytes(),
  ]);
  const stillNeeded =
    ((latest?.size ?? 0) * chunkCount * (1 - progress)) / progress;

  if (free < SPARE_DISK_BYTES + stillNeeded / 2) {
    throw new UserError(t('importing.wouldFillDisk'));
  }
}
