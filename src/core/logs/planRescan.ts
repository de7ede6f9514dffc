import type { KnownLog, LogSource } from '../../ports/records/log';
import { t } from '../../i18n';
import { UserError } from '../common/errors';
import { sqlText } from '../engine/sql';
import type { Addition } from '../importing/append';
import type { ImportTools, SkippedFile } from '../importing/Format';
import { FORMATS } from '../importing/formats';
import { listFolder, openedAmong, totalSize } from '../importing/jobs/admit';
import { isEmptyRotatedLog } from '../importing/logs/detectLog';
import { logFormat } from '../importing/logs/logFormat';
import { LogCells } from '../importing/logs/rows/LogCells';
import { unchangedPaths } from '../importing/logs/scan/checkNotRotated';
import { findLogs } from '../importing/logs/scan/FoundLog';
import { planScan, type Update } from '../importing/logs/scan/planScan';
import { inspectFiles } from '../importing/sources/inspect';
import type { StoredSheet } from '../storage/ChunkIndex';
import { ROW, textOf } from '../storage/rowColumns';
import { storedRowsSql } from '../storage/storedRowsSql';

export interface RescanPlan extends Addition {
  updates: Update[];
  passedOver: SkippedFile[];
}

/** Null, without opening any file, when the folder is as it was. */
export async function planRescan(
  stored: StoredSheet,
  { folderUri: uri, knownFiles, logs }: LogSource,
  tools: ImportTools,
): Promise<RescanPlan | null> {
  const files = await listFolder(tools.files, uri).catch(() => {
    throw new UserError(t('logs.rescan.folderGone'));
  });

  const unchanged = unchangedPaths(files, knownFiles);
  const changed = files.filter(
    ({ name, size }) => size && !unchanged.has(name),
  );
  if (changed.length === 0) {
    return null;
  }

  const inspection = await inspectFiles(changed, tools);
  const inputs = inspection.inputs.filter(input => !isEmptyRotatedLog(input));
  const others = inputs.filter(
    input => FORMATS.find(format => format.recognises(input)) !== logFormat,
  );
  const { found, skipped } = await findLogs(
    inputs.filter(input => !others.includes(input)),
    files,
    tools,
  );

  const known = logs.map(log => ({
    ...log,
    lastRow: { below: stored.sheet.rowCount, ...log.lastRow },
  }));
  const { settings, updates } = await planScan(
    {
      found,
      skipped,
      known,
      unchangedPaths: unchanged,
      container: { uri, files: openedAmong(files, inspection) },
    },
    tools,
  );

  const logPaths = new Set([
    ...found.map(({ identity }) => identity.path),
    ...logs.map(({ path }) => path).filter(path => unchanged.has(path)),
  ]);
  const cells = new LogCells(settings.columns, tools);

  return {
    settings,
    updates,
    byteSize: totalSize(files.filter(({ name }) => logPaths.has(name))),
    replacements: await replacementsFor(updates, { stored, cells, tools }),
    passedOver: [
      ...inspection.skipped,
      ...others.map(({ name }) => ({ name, reason: t('logs.notALog') })),
      ...settings.passedOver,
    ],
  };
}

/** An entry that has been completed takes the place of its half-written row. */
async function replacementsFor(
  updates: Update[],
  using: { stored: StoredSheet; cells: LogCells; tools: ImportTools },
) {
  const { stored, cells, tools } = using;
  const replacements: Addition['replacements'] = [];

  for (const { log, completed } of updates) {
    if (completed) {
      const path = tools.newScratch();
      const sections = [{ ...log.end.directives, place: 0 }];
      const text = { path, log, sections, firstLine: completed.line };

      await tools.files.writeText(path, completed.text);
      replacements.push({
        row: await lastRowOf(log, stored, tools),
        cells: await cells.examine([text]),
      });
    }
  }

  return replacements;
}

async function lastRowOf(
  { lastRow }: KnownLog,
  stored: StoredSheet,
  { database, signal }: ImportTools,
): Promise<number> {
  const column = stored.sheet.columns.findIndex(own => own.isFileColumn);
  const rows = { start: 0, end: lastRow.below ?? Infinity };

  const [[row]] = await database.rows<[number]>(
    `SELECT max(${ROW}) FROM (${storedRowsSql(stored, { columns: [column], rows })})
    WHERE ${textOf(column)} = ${sqlText(lastRow.file)}`,
    { signal },
  );
  return row;
}
