import type { OutgoingFile } from '../../ports/Documents';
import type { View } from '../../ports/records/view';
import { t } from '../../i18n';
import { throwIfCancelled } from '../common/cancellation';
import { UserError } from '../common/errors';
import type { Overlays } from '../editing/Overlays';
import type { Foundation } from '../Foundation';
import type { Sheets } from '../sheets/Sheets';
import { PLAIN_VIEW } from '../sheets/viewSql';
import { Workspace } from '../sheets/Workspace';
import { exportedTable } from './ExportedTable';
import { Output, type ExportProgress } from './Output';
import { tabsFor, writeWorkbook } from './workbook/writeWorkbook';
import { writeCsv } from './writeCsv';

export type ExportFormat = 'csv' | 'xlsx';

export interface ExportRequest {
  sheetId: string;
  format: ExportFormat;
  /** Every row, in file order, unless given. */
  view?: View;
  /** Every column unless given. */
  columns?: readonly number[];
}

export interface ExportOptions {
  signal?: AbortSignal;
  onProgress?(progress: ExportProgress): void;
}

export interface ExportedFile extends OutgoingFile {
  rowCount: number;
}

const FORMATS = {
  csv: { write: writeCsv, mimeType: 'text/csv' },
  xlsx: {
    write: writeWorkbook,
    mimeType:
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
};

// At four bytes a character, this stays within a file name's 255.
const LONGEST_NAME = 60;

type Deps = Foundation & { overlays: Overlays; sheets: Sheets };

/** Writes a sheet, with its edits, to a file that can then be saved or shared. */
export class Exporter {
  constructor(private readonly deps: Deps) {}

  /** The file is whole or absent. It stays until it is discarded or the app restarts. */
  async write(
    request: ExportRequest,
    options: ExportOptions = {},
  ): Promise<ExportedFile> {
    const { library, paths, ports } = this.deps;
    const { name, status } = library.sheet(request.sheetId);
    if (status !== 'ready') {
      throw new UserError(t(`export.notReady.${status}`));
    }

    const { format } = request;
    const path = paths.newScratch(`.${format}`);

    try {
      const rowCount = await ports.background.keepWorking(() =>
        this.writeTo(path, request, options),
      );
      const { mimeType } = FORMATS[format];

      throwIfCancelled(options.signal);
      return { path, name: fileName(name, format), mimeType, rowCount };
    } catch (error) {
      await ports.files.remove(path);
      throwIfCancelled(options.signal);
      throw error;
    }
  }

  /** How much an export would hold, and how many of Excel's tabs it would take. */
  async measure(
    { sheetId, view = PLAIN_VIEW, columns }: Omit<ExportRequest, 'format'>,
    signal?: AbortSignal,
  ) {
    const snapshot = await this.deps.sheets.snapshot(sheetId);
    const table = await Workspace.during(this.deps, signal, work =>
      exportedTable(work, snapshot, view, columns),
    );

    return {
      rows: table.rowCount,
      columns: table.columns.length,
      sheetColumns: snapshot.columns.length,
      tabs: tabsFor(table.rowCount),
    };
  }

  discard(file: ExportedFile): Promise<void> {
    return this.deps.ports.files.remove(file.path);
  }

  private async writeTo(
    path: string,
    { sheetId, format, view = PLAIN_VIEW, columns }: ExportRequest,
    options: ExportOptions,
  ): Promise<number> {
    const { deps } = this;

    await deps.overlays.settled(options.signal, [sheetId]);
    const snapshot = await deps.sheets.snapshot(sheetId);

    return Workspace.during(deps, options.signal, async work => {
      const table = await exportedTable(work, snapshot, view, columns);

      await Output.during({ ...deps, ...options, work }, output =>
        FORMATS[format].write(table, path, output),
      );
      return table.rowCount;
    });
  }
}

function fileName(sheetName: string, format: ExportFormat): string {
  const safe = sheetName.replace(/[\\/:*?"<>|\s]+/g, ' ').replace(/^[. ]+/, '');
  const short = [...safe].slice(0, LONGEST_NAME).join('').trim();

  return `${short || t('export.unnamed')}.${format}`;
}
