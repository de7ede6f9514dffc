import type { SourcePosition } from '../../../ports/records/sheet';
import { throwIfCancelled } from '../../common/cancellation';
import type {
  ChunkFile,
  ChunkWriter,
  DraftListener,
} from '../../storage/ChunkWriter';
import type { Batch, TableReader } from '../Format';
import { checkColumnCount } from '../limits';

export interface Conversion {
  writer: ChunkWriter;
  cores: number;
  signal: AbortSignal;
  /** How much source to put in the nth batch of this run. */
  batchBytes(index: number): number;
  /** Asked of the first batch. */
  previewOf(batch: Batch): DraftListener | undefined;
  /** Called for each batch in order. A batch that wrote nothing has no file. */
  store(batch: Batch, file: ChunkFile | null): Promise<void>;
}

interface Started {
  /** Resolves once the batch can add no more columns ahead of the next one's. */
  admitted: Promise<unknown>;
  file: Promise<ChunkFile | null>;
}

/** Batches cut ahead, so that a core that finishes early has work waiting. */
const SPARE_BATCHES = 3;

/**
 * Converts batches side by side and stores them in order. Resolves with null at
 * the end of the table, or with a position that it must be opened again at.
 */
export async function convertBatches(
  reader: TableReader,
  conversion: Conversion,
): Promise<SourcePosition | null> {
  const { signal, batchBytes, store } = conversion;
  const started: Started[] = [];
  const stored: Promise<unknown>[] = [];
  const failures: { error: unknown; batch?: Batch }[] = [];

  function storeInTurn(work: () => Promise<void>, batch?: Batch): void {
    stored.push(
      Promise.resolve(stored[stored.length - 1])
        .then(() => (failures.length === 0 ? work() : undefined))
        .catch(error => failures.push({ error, batch })),
    );
  }

  try {
    for (let index = 0; failures.length === 0; index++) {
      throwIfCancelled(signal);
      const batch = await reader.next(batchBytes(index));
      if (!batch) {
        break;
      }

      const converting = startBatch(batch, conversion, started[index - 1]);
      started.push(converting);
      storeInTurn(async () => store(batch, await converting.file), batch);

      // The first batch shows the user rows, and the others what types to try.
      await stored[index === 0 ? 0 : index + 1 - batchesAtOnce(conversion)];
    }
  } catch (error) {
    storeInTurn(() => Promise.reject(error));
  }

  await Promise.allSettled([...stored, ...started.map(({ file }) => file)]);
  if (failures.length === 0) {
    return null;
  }

  const [first] = failures;
  return (
    (await first.batch?.recover?.(first.error)) ?? Promise.reject(first.error)
  );
}

function batchesAtOnce({ cores, writer }: Conversion): number {
  const atOnce = writer.chunksAtOnce(cores);
  return atOnce < cores ? atOnce : cores + SPARE_BATCHES;
}

function startBatch(
  batch: Batch,
  { writer, previewOf }: Conversion,
  previous?: Started,
): Started {
  let written: ChunkFile | null = null;
  let markAdmitted = () => {};
  const admitted = new Promise<void>(resolve => (markAdmitted = resolve));

  const converting = batch.convert(async cells => {
    await previous?.admitted;
    checkColumnCount(writer.judge.countWith(cells.columns));

    const writing = writer.write(
      cells,
      previous ? undefined : previewOf(batch),
    );
    markAdmitted();
    return (written = await writing);
  });

  const file = converting.then(() => written);
  void Promise.allSettled([file, previous?.admitted]).then(markAdmitted);

  return { admitted, file };
}
