import { t } from '../../../i18n';
import type { Peer } from '../../../ports/records/share';
import type { CheckedQuery } from '../../ask/query/Queries';
import { findNamed, readableName } from '../../ask/scope/identifiers';
import type { Scope, ScopeTable } from '../../ask/scope/Scope';
import { UserError } from '../../common/errors';
import { NotShared, type Claim } from '../access/Access';
import type { ServingDeps } from '../SharingDeps';
import { readPage } from './readPage';

/** What one peer can learn of the shared sheets, in one call. */
export class PeerQueries {
  constructor(
    private readonly deps: ServingDeps,
    private readonly peer: Peer,
    private readonly signal: AbortSignal,
  ) {}

  async list() {
    const { tables } = await this.scope();
    return {
      sheets: tables.map(summaryOf),
      ...(tables.length === 0 && { note: t('sharing.refusal.nothingShared') }),
    };
  }

  /** Names and types only: no cell leaves without approval. */
  async describe(name: string) {
    const { tables, links } = await this.scope();
    const table = findNamed(tables, name);
    if (!table) {
      throw new NotShared();
    }

    return {
      ...summaryOf(table),
      columns: table.columns.map(column => ({
        name: column.name,
        sqlName: readableName(column.name),
        type: column.sqlType,
      })),
      links: links
        .filter(({ from, to }) => [from.table, to.table].includes(table.name))
        .map(({ from, to }) => ({ from, to })),
    };
  }

  run(text: string) {
    const { access, approvals, ask } = this.deps;
    const { peer } = this;

    return approvals.handle(peer, this.signal, async (askOwner, outer) => {
      const shared = this.everythingShared();
      const query = await access.during(shared, outer, signal =>
        ask.queries.check(shared.sheetIds, text, signal),
      );

      const read = { peer, sheetIds: sheetsReadBy(query) };
      return access.during(read, outer, async signal => {
        const outline = await ask.queries.outline(query, signal);
        await askOwner({ kind: 'query', sql: query.sql, outline }, signal);

        return this.runApproved(query, shared.sheetIds, signal);
      });
    });
  }

  async nextPage(cursor: string) {
    const [, id = '', start] = /^(\w+)-(\d{1,12})$/.exec(cursor) ?? [];
    return this.page(id, Number(start));
  }

  private async runApproved(
    approved: CheckedQuery,
    scopeIds: string[],
    signal: AbortSignal,
  ) {
    const { ask, handouts } = this.deps;
    const { peer } = this;

    const { query, ...file } = await ask.queries.run(
      scopeIds,
      approved.sql,
      signal,
    );
    const sheetIds = sheetsReadBy(query);
    const id = handouts.keep({ ...file, peer, sheetIds });

    // After a rename, the same words can name a sheet that was not approved.
    if (sheetIds.join() !== sheetsReadBy(approved).join()) {
      handouts.release(peer, id);
      throw new UserError(t('sharing.refusal.changed'));
    }

    const page = await this.page(id, 0);
    if (!page.nextCursor) {
      handouts.release(peer, id);
    }
    return page;
  }

  private async page(id: string, start: number) {
    const { access, handouts } = this.deps;
    const handout = handouts.get(this.peer, id);

    const { columns, rows } = await access.during(handout, this.signal, () =>
      readPage(this.deps, handout, start),
    );
    const end = start + rows.length;

    return {
      columns,
      rows,
      totalRows: handout.rowCount,
      nextCursor: end < handout.rowCount ? `${id}-${end}` : null,
    };
  }

  private scope(): Promise<Scope> {
    const { access, ask } = this.deps;
    const shared = this.everythingShared();

    return access.during(shared, this.signal, () =>
      ask.queries.describe(shared.sheetIds),
    );
  }

  private everythingShared(): Claim {
    const sheets = this.deps.access.sharedSheets();
    return { peer: this.peer, sheetIds: sheets.map(sheet => sheet.id) };
  }
}

function summaryOf({ name, rowCount, columns, unionOf }: ScopeTable) {
  return {
    name,
    sqlName: readableName(name),
    rowCount,
    columnCount: columns.length,
    ...(unionOf.length > 0 && { unionOf }),
  };
}

function sheetsReadBy({ tables }: CheckedQuery): string[] {
  return tables.flatMap(table => table.sheetIds);
}
