import pLimit from 'p-limit';
import type { EngineConnection } from '../../ports/Engine';

/** The names of a sheet's columns in a query, such as `v12`. */
const COLUMN_MENTION = /\b[a-z]\d+\b/g;

const MENTIONS_WITHIN_LIMIT = 1000;
const MB_PER_MENTION = 0.08;

/**
 * The engine reserves a whole vector for every expression, and counts it against
 * its limit even where little of it is touched. A statement over thousands of
 * columns could never start, so the limit is raised while one runs.
 */
export class MemoryAllowance {
  private readonly inTurn = pLimit(1);
  private extraMB = 0;

  constructor(private readonly baseMB: number) {}

  async query(connection: EngineConnection, sql: string) {
    const mentions = sql.match(COLUMN_MENTION)?.length ?? 0;
    const extraMB = Math.ceil(
      (mentions - MENTIONS_WITHIN_LIMIT) * MB_PER_MENTION,
    );
    if (extraMB <= 0) {
      return connection.query(sql);
    }

    await this.change(connection, extraMB);
    return connection
      .query(sql)
      .finally(() => this.change(connection, -extraMB));
  }

  /** A locked instance refuses, and so does one that holds more than the new limit. */
  private async change(
    connection: EngineConnection,
    byMB: number,
  ): Promise<void> {
    this.extraMB += byMB;

    await Promise.allSettled([
      this.inTurn(() =>
        connection.query(
          `SET GLOBAL memory_limit = '${this.baseMB + this.extraMB}MB'`,
        ),
      ),
    ]);
  }
}
