import type { Change } from '../../ports/SheetStore';
import type { Cells } from '../storage/Cells';
import type { ImportTools, TableReader } from './Format';
import type { ImportDeps } from './jobs/fillSheets';
import { formatOf } from './pipeline/formatOf';
import { readTable } from './pipeline/readTable';
import { withTools } from './pipeline/withTools';

/** More rows for a ready sheet, in its own format. */
export interface Addition {
  settings: unknown;
  /** The size of the sheet's source once they are added. */
  byteSize: number;
  /** Single rows that take the place of stored ones. */
  replacements?: { row: number; cells: Cells }[];
  /** Records to store in the same transaction, given the final column count. */
  getChanges?(columnCount: number): Promise<Change[]>;
}

export interface Appending {
  sheetId: string;
  /** Runs when nothing else is changing the sheet. */
  plan(tools: ImportTools): Promise<Addition | null>;
  signal?: AbortSignal;
  onProgress?(progress: number): void;
}

/** Adds all of the planned rows, with the reader's bookkeeping, or none. */
export function append(
  { sheetId, plan, signal, onProgress }: Appending,
  deps: ImportDeps,
): Promise<number> {
  return deps.workshop.build(sheetId, signal, build =>
    withTools(deps, build.signal, async tools => {
      const rowsBefore = build.rowCount;
      const addition = await plan(tools);
      if (!addition) {
        return 0;
      }

      const { settings, byteSize, replacements = [] } = addition;
      for (const { row, cells } of replacements) {
        await build.replaceRow(row, cells);
      }

      const format = formatOf(build.recipe);
      const getChanges = async () =>
        addition.getChanges?.(build.writer.judge.columns().length) ?? [];

      await readTable(
        build,
        {
          open: async from =>
            extendBookkeeping(
              await format.open(settings, tools, from),
              getChanges,
            ),
          finish: async () => ({ byteSize }),
          isLive: false,
          onProgress,
        },
        deps.ports,
      );
      return build.rowCount - rowsBefore;
    }),
  );
}

function extendBookkeeping(
  reader: TableReader,
  getChanges: () => Promise<Change[]>,
): TableReader {
  return {
    next: targetBytes => reader.next(targetBytes),
    close: () => reader.close(),
    bookkeeping: async sheetId => [
      ...((await reader.bookkeeping?.(sheetId)) ?? []),
      ...(await getChanges()),
    ],
  };
}
