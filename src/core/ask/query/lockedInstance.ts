import { throwIfCancelled } from '../../common/cancellation';
import { Database } from '../../engine/Database';
import { sqlName, sqlTextList } from '../../engine/sql';
import type { Foundation } from '../../Foundation';
import type { ScopeTable } from '../scope/Scope';

const MEMORY_MB = 200;

interface Access {
  tables: ScopeTable[];
  /** The one folder that it writes to. Without one it can only bind. */
  workspace?: { folder: string; spillBytes: number; threads: number };
  signal?: AbortSignal;
}

/**
 * Opens an engine instance that knows only these tables and can reach only
 * their files. It lasts as long as `work`, so it holds no memory when idle.
 */
export async function withLockedInstance<T>(
  { ports, paths }: Foundation,
  { tables, workspace, signal }: Access,
  work: (locked: Database) => Promise<T>,
): Promise<T> {
  throwIfCancelled(signal);

  const folders = [
    ...tables.flatMap(table => table.sheetIds).map(id => paths.sheet(id)),
    ...(workspace ? [workspace.folder] : []),
  ];
  const views = tables.map(
    table => `CREATE VIEW ${sqlName(table.name)} AS ${table.sql};`,
  );

  const locked = await Database.open(ports.engine, {
    threads: workspace?.threads ?? 1,
    memoryMB: MEMORY_MB,
    spillFolder: workspace ? `${workspace.folder}/spill` : '',
  });

  try {
    await locked.query(
      `SET max_temp_directory_size = '${Math.floor(workspace?.spillBytes ?? 0)}B';
       SET allowed_directories = ${sqlTextList(folders.map(folder => `${folder}/`))};
       SET enable_external_access = false;
       SET lock_configuration = true;
       ${views.join('\n')}`,
      { signal },
    );

    return await work(locked);
  } finally {
    await locked.close();
  }
}
