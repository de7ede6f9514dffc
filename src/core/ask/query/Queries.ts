import pLimit from 'p-limit';
import type { QueryResult } from '../../../ports/Engine';
import type { QueryOutline } from '../../../ports/records/ask';
import { onAbort } from '../../common/cancellation';
import { Cancelled } from '../../common/errors';
import type { Overlays } from '../../editing/Overlays';
import { sqlName, sqlText } from '../../engine/sql';
import type { Foundation } from '../../Foundation';
import type { Sheets } from '../../sheets/Sheets';
import { Knowledge } from '../knowledge/Knowledge';
import type { Scope, ScopeTable } from '../scope/Scope';
import { bindQuery } from './bindQuery';
import { findCorrection, type Correction } from './corrections';
import { doubleCountWarnings } from './doubleCounting';
import { guard } from './guard';
import { withLockedInstance } from './lockedInstance';
import { outlineSteps } from './outline';
import { parseAsWritten, parseQuery, type ParsedQuery } from './parseQuery';
import { runQuery, type ResultFile } from './runQuery';
import { selectsOf } from './selects';

export type QueryDeps = Foundation & { overlays: Overlays; sheets: Sheets };

/** A query that has passed the guard, with the tables that it reads. */
export interface CheckedQuery extends ParsedQuery {
  tables: ScopeTable[];
}

/** The one way to run SQL that a model, a peer or the user wrote. */
export class Queries {
  private readonly knowledge: Knowledge;

  // Each run has a memory limit of its own, so only one goes at a time.
  private readonly inTurn = pLimit(1);

  constructor(private readonly deps: QueryDeps) {
    this.knowledge = new Knowledge(deps);
  }

  /** The tables and links of those of the sheets that are ready. */
  describe(sheetIds: string[]): Promise<Scope> {
    return this.knowledge.scopeOf(sheetIds);
  }

  /** Formats, guards and binds a query, or rejects with QueryRefused. */
  async check(
    sheetIds: string[],
    text: string,
    signal?: AbortSignal,
  ): Promise<CheckedQuery> {
    const parsed = await parseQuery(this.deps.database, text);
    const query = await this.guarded(sheetIds, parsed);

    await withLockedInstance(
      this.deps,
      { tables: query.tables, signal },
      locked => bindQuery(locked, query.sql, signal),
    );
    return query;
  }

  async outline(
    { tree, tables }: CheckedQuery,
    signal?: AbortSignal,
  ): Promise<QueryOutline> {
    const selects = selectsOf(tree, tables);

    return {
      steps: outlineSteps(tree, tables, selects),
      warnings: await doubleCountWarnings(this.deps.database, selects, signal),
    };
  }

  /** Guards the approved text again, then runs it on the sheets as they are now. */
  run(
    sheetIds: string[],
    sql: string,
    signal?: AbortSignal,
  ): Promise<ResultFile & { query: CheckedQuery }> {
    return new Promise((resolve, reject) => {
      const stopWaiting = onAbort(signal, () => reject(new Cancelled()));

      this.inTurn(async () => {
        await this.deps.overlays.settled(signal, sheetIds);
        const parsed = await parseAsWritten(this.deps.database, sql);
        const query = await this.guarded(sheetIds, parsed);

        // From here on, a stop is reported only once the engine has let go.
        stopWaiting();
        return { ...(await runQuery(this.deps, query, signal)), query };
      }).then(resolve, reject);
    });
  }

  correct(
    { sql, tree, tables }: CheckedQuery,
    signal?: AbortSignal,
  ): Promise<Correction | null> {
    const selects = selectsOf(tree, tables);
    return findCorrection(this.deps.database, sql, selects, signal);
  }

  /** Rows of a result as JSON values. Dates are text; `end` is excluded. */
  async read(
    { parquetPath }: ResultFile,
    { start, end }: { start: number; end: number },
  ): Promise<QueryResult> {
    const { database } = this.deps;
    const file = `read_parquet(${sqlText(parquetPath)})`;

    const described = await database.rows<[string, string]>(
      `SELECT column_name, column_type FROM (DESCRIBE FROM ${file})`,
      { lane: 'page' },
    );
    const cells = described.map(([name, type]) =>
      type === 'DATE' || type === 'TIMESTAMP'
        ? `${sqlName(name)}::VARCHAR AS ${sqlName(name)}`
        : sqlName(name),
    );

    return database.query(
      `SELECT ${cells.join()} FROM ${file} LIMIT ${end - start} OFFSET ${start}`,
    );
  }

  private async guarded(
    sheetIds: string[],
    parsed: ParsedQuery,
  ): Promise<CheckedQuery> {
    const scope = await this.describe(sheetIds);
    return { ...parsed, tables: guard(parsed.tree, scope.tables) };
  }
}
