import { importWhole } from '../../../dev/headless/importWhole';
import { plainSheet } from '../../../dev/headless/plainSheet';
import type { Steps } from '../../../dev/headless/timing/steps';
import { timeSteps } from '../../../dev/headless/timing/timeSteps';
import { standInBackground } from '../../../dev/standIns/background';
import { createStandInBilling } from '../../../dev/standIns/billing';
import { createServices } from '../../../src/core/services';
import type { Ports } from '../../../src/ports';
import type { SourceFile } from '../../../src/ports/Files';
import { bytes, engine, fileAccess } from './nativePorts';

/** The real core on the native module. Node lends what a phone's libraries give. */
export async function openCore(lent: Ports) {
  const services = await createServices({
    ...lent,
    background: standInBackground,
    billing: createStandInBilling({
      tier: 'unlimited',
      isOnline: lent.network.isOnline,
    }),
    bytes,
    engine,
    files: { ...lent.files, ...fileAccess },
  });

  return {
    importFile: (file: SourceFile) =>
      importWhole(services, { source: { file }, folderId: null }),
    plainSheet: (sheetId: string, rows: number) =>
      plainSheet(services, sheetId, rows),
    timeSteps: (file: SourceFile, steps: Steps) =>
      timeSteps(services, file, steps),
    close: services.close,

    /** The source rows at some positions of a descending sort. */
    async sortedRows(
      sheetId: string,
      column: number,
      start: number,
      end: number,
    ) {
      const sort = [{ column, descending: true }];
      const table = await services.sheets.open(sheetId, { sort, filters: [] });

      return table.sourceRows({ start, end }).finally(() => table.close());
    },
  };
}

export type GuestCore = Awaited<ReturnType<typeof openCore>>;
