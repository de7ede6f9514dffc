import { sum } from 'd3-array';
import pLimit from 'p-limit';
import { throwIfCancelled } from '../../core/common/cancellation';
import type { Foundation } from '../../core/Foundation';

const FOLDERS_AT_ONCE = 8;

/** The bytes that each sheet takes on disk, and the bytes still free. */
export async function measureStorage(
  { ports: { files }, paths }: Foundation,
  sheetIds: string[],
  signal: AbortSignal,
) {
  const inTurn = pLimit(FOLDERS_AT_ONCE);

  async function measure(sheetId: string): Promise<[string, number]> {
    throwIfCancelled(signal);

    const folder = paths.sheet(sheetId);
    const names = await files.list(folder);
    const stats = await Promise.all(
      names.map(name => files.stat(`${folder}/${name}`)),
    );
    return [sheetId, sum(stats, stat => stat?.size ?? 0)];
  }

  return {
    bytesBySheet: new Map(
      await Promise.all(sheetIds.map(id => inTurn(measure, id))),
    ),
    freeBytes: await files.freeBytes(),
  };
}
