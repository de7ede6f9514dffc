import { newId } from '../../common/ids';
import type { Database } from '../../engine/Database';
import { sqlName } from '../../engine/sql';
import { uniqueName } from '../../library/names';
import { typedColumn } from '../../storage/typedColumn';
import { explainBindFault } from './faults';

/**
 * Resolves a guarded query's names and types, without running it. Gives a
 * SELECT of its result in the types that a sheet has.
 */
export async function bindQuery(
  locked: Database,
  sql: string,
  signal?: AbortSignal,
): Promise<string> {
  const view = `answer_${newId()}`;

  // As the tail of a statement, the text needs no change, whatever it ends in.
  await locked
    .query(`CREATE VIEW ${view} AS\n${sql}`, { signal })
    .catch(error => {
      throw explainBindFault(error, sql);
    });

  const described = await locked.rows<[string, string]>(
    `SELECT column_name, column_type FROM (DESCRIBE ${view})`,
    { signal },
  );

  const names: string[] = [];
  const outputs = described.map(([written, type], at) => {
    names.push(uniqueName(written.replace('count_star()', 'count(*)'), names));

    const { value } = typedColumn(names[at], `#${at + 1}`, type);
    return `CAST(${value?.sql} AS ${value?.sqlType}) AS ${sqlName(names[at])}`;
  });

  return `SELECT ${outputs.join(', ')} FROM ${view}`;
}
