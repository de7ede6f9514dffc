import { rawMessage } from '../common/errors';

/** Wraps the SELECT that a GROUP BY reads, for use in its FROM clause. */
export type Feed = (select: string) => string;

const onAllThreads: Feed = select => `(${select})`;

// Numbering rows as they stream by keeps the whole pipeline on one thread.
const onOneThread: Feed = select =>
  `(FROM (${select}) QUALIFY row_number() OVER () > 0)`;

/**
 * Runs a query that may make millions of groups. To spill them, the engine needs
 * up to 128 MB for each thread that feeds it, so they are then fed by just one.
 */
export async function withinMemory<T>(
  run: (feed: Feed) => Promise<T>,
): Promise<T> {
  try {
    return await run(onAllThreads);
  } catch (error) {
    if (!rawMessage(error).includes('Out of Memory Error')) {
      throw error;
    }
    return run(onOneThread);
  }
}
