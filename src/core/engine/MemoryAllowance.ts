import pLimit from 'p-limit';
import type { EngineConnection, EngineInstance } from '../../ports/Engine';
import { isOutOfMemory } from './isOutOfMemory';

/** The names of a sheet's columns in a query, such as `v12`. */
const COLUMN_MENTION = /\b[a-z]\d+\b/g;

const MENTIONS_WITHIN_LIMIT = 1000;
const MB_PER_MENTION = 0.08;

const SORT_LIMIT_RATIO = 0.625;

/** Adjusts an instance's memory limit to the statements that are running. */
export class MemoryAllowance {
  private readonly inTurn = pLimit(1);
  private extraMB = 0;
  private runningSortCount = 0;

  constructor(
    private readonly instance: EngineInstance,
    private readonly baseMB: number,
  ) {}

  /**
   * The engine reserves a whole vector for every expression, and counts it against
   * its limit even where little of it is touched. A statement over thousands of
   * columns could never start, so the limit is raised while one runs.
   */
  async query(connection: EngineConnection, sql: string) {
    const mentions = sql.match(COLUMN_MENTION)?.length ?? 0;
    const extraMB = Math.ceil(
      (mentions - MENTIONS_WITHIN_LIMIT) * MB_PER_MENTION,
    );
    if (extraMB <= 0) {
      return connection.query(sql);
    }

    this.extraMB += extraMB;
    await this.applyLimit();
    try {
      return await connection.query(sql);
    } finally {
      this.extraMB -= extraMB;
      await this.applyLimit();
    }
  }

  /**
   * A sort that spills fills any limit, and is as fast under a lower one. It is
   * retried under the full limit if it has too many runs to merge.
   */
  async runLargeSort(connection: EngineConnection, sql: string) {
    this.runningSortCount++;
    await this.applyLimit();
    try {
      return await this.query(connection, sql);
    } catch (error) {
      if (!isOutOfMemory(error)) {
        throw error;
      }
    } finally {
      this.runningSortCount--;
      await this.applyLimit();
    }

    return this.query(connection, sql);
  }

  /** A locked instance refuses, and so does one that holds more than the new limit. */
  private async applyLimit(): Promise<void> {
    await Promise.allSettled([this.inTurn(() => this.setLimit())]);
  }

  /** Uses its own connection, since a cancelled statement's is being interrupted. */
  private async setLimit(): Promise<void> {
    const connection = await this.instance.connect();

    await connection
      .query(`SET GLOBAL memory_limit = '${this.getLimitMB()}MB'`)
      .finally(() => connection.close());
  }

  private getLimitMB(): number {
    const ratio = this.runningSortCount > 0 ? SORT_LIMIT_RATIO : 1;
    return Math.round(this.baseMB * ratio) + this.extraMB;
  }
}
