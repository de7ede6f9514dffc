import { t } from '../../../i18n';
import { throwIfCancelled } from '../../common/cancellation';
import { Cancelled, UserError, userMessage } from '../../common/errors';
import type { ImportTools } from '../Format';
import { formatOf } from '../pipeline/formatOf';
import { readTable } from '../pipeline/readTable';
import type { SheetBuild, StorageDeps } from '../pipeline/SheetBuild';
import type { SheetWorkshop } from '../pipeline/SheetWorkshop';
import { carriedOver } from './carriedOver';
import { addLaterSheets } from './createSheets';
import type { Job } from './Job';
import type { SourceKeeper } from './SourceKeeper';

export type ImportDeps = StorageDeps & {
  workshop: SheetWorkshop;
  keeper: SourceKeeper;
};

export interface Filling {
  deps: ImportDeps;
  job: Job;
  tools: ImportTools;
  isResumed?: boolean;
  chunkBytes?: number;
}

/** Reads each of a job's sheets in turn. One that fails does not stop the rest. */
export async function fillSheets(filling: Filling): Promise<void> {
  const { deps, job } = filling;
  const failures: unknown[] = [];

  // Reading a sheet may add more to the job.
  for (let at = 0; at < job.shown.sheetIds.length; at++) {
    const { sheetIds } = job.shown;
    const sheetId = sheetIds[at];

    try {
      await deps.workshop.build(sheetId, job.signal, build =>
        fill(build, filling),
      );
    } catch (error) {
      throwIfCancelled(job.signal);

      // Only deleting the sheet cancels it without its job.
      if (!(error instanceof Cancelled)) {
        const named = {
          name: deps.library.sheet(sheetId).name,
          reason: userMessage(error),
        };

        failures.push(
          sheetIds.length > 1
            ? new UserError(t('importing.inFile', named))
            : error,
        );
        await markFailed(sheetId, named.reason, deps);
      }
      continue;
    }

    await replaceEarlierReading(sheetId, deps);
  }

  if (failures.length > 0) {
    throw failures[0];
  }
}

async function fill(build: SheetBuild, filling: Filling): Promise<void> {
  const { deps, tools, isResumed, chunkBytes } = filling;
  const { recipe } = build;
  const format = formatOf(recipe);
  const checkStillThere = () =>
    deps.keeper.verify(recipe.files, { mayGrow: true });

  if (isResumed) {
    await deps.keeper.verify(recipe.files, {
      mayGrow: format.surveyTogether !== undefined,
    });
  }

  try {
    await readTable(
      build,
      {
        open: from => format.open(recipe.plan.settings, tools, from),
        async finish(reader) {
          await checkStillThere();
          filling.job.skip(reader.passedOver?.() ?? []);
          await addLaterSheets(
            recipe,
            (await reader.laterTables?.()) ?? [],
            deps.library,
            filling.job,
          );
          return {};
        },
        onProgress: progress => showProgress(recipe.sheetId, progress, filling),
        isLive: true,
        chunkBytes,
      },
      deps.ports,
    );
  } catch (error) {
    // A file that went away is the cause, however the fault showed itself.
    throwIfCancelled(build.signal);
    await checkStillThere();
    throw error;
  }
}

function showProgress(
  sheetId: string,
  progress: number,
  { deps, job }: Filling,
): void {
  const sheets = job.shown.sheetIds.flatMap(
    id => deps.library.findSheet(id) ?? [],
  );
  let [rows, doneBytes, allBytes] = [0, 0, 0];

  for (const { id, status, rowCount, byteSize } of sheets) {
    rows += rowCount;
    doneBytes +=
      byteSize * (id === sheetId ? progress : Number(status !== 'importing'));
    allBytes += byteSize;
  }

  job.showProgress(doneBytes / Math.max(allBytes, 1), rows);
}

/** Part of a table would give wrong totals, so a failed sheet keeps no rows. */
async function markFailed(
  sheetId: string,
  errorMessage: string,
  deps: ImportDeps,
): Promise<void> {
  await (deps.library.sheet(sheetId).replaces
    ? deps.library.deleteSheet(sheetId)
    : deps.chunks.clear(sheetId, { status: 'failed', errorMessage }));
}

/**
 * Edits belong to cells of the earlier reading, so a sheet that has any stays.
 * Each step can be taken again after a kill.
 */
export async function replaceEarlierReading(
  sheetId: string,
  { library, ports }: ImportDeps,
): Promise<void> {
  const replaces = library.findSheet(sheetId)?.replaces;
  if (!replaces) {
    return;
  }

  const earlier = library.findSheet(replaces);
  if (earlier && !earlier.edited) {
    const { name, createdAt } = earlier;
    const kept = await carriedOver(
      earlier,
      library.sheet(sheetId),
      ports.store,
    );

    await library.updateSheet(sheetId, { name, createdAt }, kept);
    await library.deleteSheet(earlier.id);
  }
  await library.updateSheet(sheetId, { replaces: undefined });
}
