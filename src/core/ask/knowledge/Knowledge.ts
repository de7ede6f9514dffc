import { LRUCache } from 'lru-cache';
import type { ColumnFacts } from '../../../ports/records/ask';
import type { Foundation } from '../../Foundation';
import type { Sheets } from '../../sheets/Sheets';
import type { SheetSnapshot } from '../../sheets/SheetSnapshot';
import type { Scope } from '../scope/Scope';
import { tablesOf } from '../scope/sheetTables';
import { findLinks } from './findLinks';
import { studySheet } from './studySheet';

/** Works out what sheets hold and how they link up, once for each revision. */
export class Knowledge {
  private readonly scopes = new LRUCache<string, Promise<Scope>>({ max: 8 });

  constructor(private readonly deps: Foundation & { sheets: Sheets }) {}

  /** Sheets that are gone or not ready are left out. */
  async scopeOf(sheetIds: string[]): Promise<Scope> {
    const { library, sheets } = this.deps;

    const snapshots = await Promise.all(
      sheetIds
        .flatMap(id => library.findSheet(id) ?? [])
        .filter(sheet => sheet.status === 'ready' && sheet.columns.length > 0)
        .map(sheet => sheets.snapshot(sheet.id)),
    );
    const key = JSON.stringify(
      snapshots.map(({ sheet, revision }) => [sheet.id, sheet.name, revision]),
    );

    const scope = this.scopes.get(key) ?? this.workOut(snapshots);
    this.scopes.set(key, scope);
    scope.catch(() => this.scopes.delete(key));

    return scope;
  }

  private async workOut(snapshots: SheetSnapshot[]): Promise<Scope> {
    const studied = await Promise.all(
      snapshots.map(async snapshot => ({
        snapshot,
        facts: await this.factsOf(snapshot),
      })),
    );

    const tables = tablesOf(studied);
    return { tables, links: await findLinks(this.deps.database, tables) };
  }

  private async factsOf(snapshot: SheetSnapshot): Promise<ColumnFacts[]> {
    const { database, library, ports } = this.deps;
    const { revision } = snapshot;
    const sheetId = snapshot.sheet.id;

    const [known] = await ports.store.list('sheetKnowledge', { sheetId });
    if (known?.revision === revision) {
      return known.columns;
    }

    const columns = await studySheet(database, snapshot);
    if (library.findSheet(sheetId)) {
      await ports.store.commit([
        { put: 'sheetKnowledge', record: { sheetId, revision, columns } },
      ]);
    }

    return columns;
  }
}
