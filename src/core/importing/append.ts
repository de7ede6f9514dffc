import type { Cells } from '../storage/Cells';
import type { ImportTools } from './Format';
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

      await readTable(
        build,
        {
          open: from => formatOf(build.recipe).open(settings, tools, from),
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
