import type { ColumnFacts } from '../../../ports/records/ask';
import { uniqueName } from '../../library/names';
import type { SheetSnapshot } from '../../sheets/SheetSnapshot';
import { namedSql } from '../../sheets/viewSql';
import { isSavedResult } from './savedResults';
import type { ScopeTable } from './Scope';
import { groupByShape, unionTable, type Member } from './unions';

export interface StudiedSheet {
  snapshot: SheetSnapshot;
  facts: ColumnFacts[];
}

const FILE_ENDINGS =
  /(.)(\.(csv|tsv|txt|jsonl?|ndjson|xlsx|parquet|log|gz))+$/i;

/** A table for each sheet, then one for each set of same-shaped sheets. */
export function tablesOf(sheets: StudiedSheet[]): ScopeTable[] {
  const taken: string[] = [];

  function claim(wanted: string): string {
    const name = uniqueName(wanted, taken);
    taken.push(name);
    return name;
  }

  const members = sheets.map(({ snapshot, facts }): Member => {
    const { id, name, rowCount } = snapshot.sheet;
    const table = {
      name: claim(name.replace(FILE_ENDINGS, '$1')),
      sheetIds: [id],
      rowCount,
      columns: snapshot.columns.map((column, at) => ({
        ...column,
        facts: facts[at],
      })),
      unionOf: [],
      sql: namedSql(snapshot),
      headSql: (end: number) => namedSql(snapshot, { start: 0, end }),
    };

    return { table, snapshot };
  });

  // Rows saved from a sheet have its shape, and a union would count them twice.
  const originals = members.filter(
    ({ snapshot }) => !isSavedResult(snapshot.sheet),
  );

  return [
    ...members.map(member => member.table),
    ...groupByShape(originals).map(group => unionTable(group, claim)),
  ];
}
