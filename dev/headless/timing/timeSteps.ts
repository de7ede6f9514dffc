import type { Services } from '../../../src/core/services';
import { columnNamed } from '../../../src/core/sheets/columnNamed';
import { onlyValue } from '../../../src/core/sheets/filters/editFilters';
import type { Table } from '../../../src/core/sheets/Table';
import { PLAIN_VIEW } from '../../../src/core/sheets/viewSql';
import { valueOf } from '../../../src/core/storage/rowColumns';
import type { SourceFile } from '../../../src/ports/Files';
import type { PivotLayout } from '../../../src/ports/records/pivot';
import type { Column, Sheet } from '../../../src/ports/records/sheet';
import { importWhole } from '../importWhole';
import {
  PAGE_ROWS,
  sortedPages,
  type StepName,
  type Steps,
  type Timings,
} from './steps';

/** Imports a file and times each step, through the calls that the screens make. */
export async function timeSteps(
  services: Services,
  file: SourceFile,
  steps: Steps,
): Promise<Timings> {
  const { sheet, ms } = await timeImport(services, file);
  const run = new Run(services, sheet, { ms, rowCount: sheet.rowCount });

  if (steps.sort !== undefined) {
    await run.sort(steps.sort);
  }
  if (steps.values !== undefined) {
    await run.valueList(steps.values);
  }
  if (steps.filter) {
    await run.filter(steps.filter);
  }
  if (steps.search !== undefined) {
    await run.search(steps.search);
  }
  if (steps.pivot) {
    await run.pivot(steps.pivot);
  }
  if (steps.export) {
    await run.export();
  }

  return run.timings;
}

async function timeImport(services: Services, file: SourceFile) {
  const { library, sheets } = services;
  const start = performance.now();

  async function showFirstRows({ id }: Sheet): Promise<number> {
    const table = await sheets.open(id, PLAIN_VIEW);
    await pageAt(table, 0).finally(() => table.close());
    return performance.now() - start;
  }

  let early: Promise<number | null> | undefined;
  const stopWatching = library.state.subscribe(() => {
    const begun = library.state
      .get()
      .sheets.find(
        ({ status, rowCount }) => status === 'importing' && rowCount > 0,
      );

    // If the import goes on to fail, its own failure is the one to report.
    early ??= begun && showFirstRows(begun).catch(() => null);
  });

  const request = { source: { file }, folderId: null };
  const [sheet] = await importWhole(services, request).finally(stopWatching);
  const ready = performance.now() - start;
  const firstRows = (await early) ?? (await showFirstRows(sheet));

  return { sheet, ms: { firstRows, ready } };
}

function pageAt(table: Table, start: number) {
  const columns = [...table.columns.keys()];
  return table.page({ start, end: start + PAGE_ROWS, columns });
}

/** Each step starts from the plain sheet, and gains nothing from the one before. */
class Run {
  constructor(
    private readonly services: Services,
    private readonly sheet: Sheet,
    readonly timings: Timings,
  ) {}

  async sort(name: string): Promise<void> {
    const column = columnNamed(this.sheet.columns, name);
    const view = {
      sort: [{ column: column.index, descending: true }],
      filters: [],
    };
    const table = await this.time('sortFirst', () =>
      this.services.sheets.open(this.sheet.id, view),
    );

    for (const [step, starts] of sortedPages(this.sheet.rowCount)) {
      for (const start of starts) {
        await this.time(step, () => pageAt(table, start));
      }
    }

    const top = await table.sourceRows({ start: 0, end: 1 });
    this.timings.sortMax = await this.firstValue(column, top);
    await table.close();
  }

  async valueList(name: string): Promise<void> {
    const { id, columns } = this.sheet;
    const request = { column: columnNamed(columns, name).index, filters: [] };

    await this.time('valueList', () =>
      this.services.sheets.valueList(id, request),
    );
  }

  async filter({ column, value }: Required<Steps>['filter']): Promise<void> {
    const { id, columns } = this.sheet;
    const filters = onlyValue(
      [],
      columnNamed(columns, column).index,
      value || null,
    );

    const table = await this.time('filter', async () => {
      const opened = await this.services.sheets.open(id, { sort: [], filters });
      await Promise.all([pageAt(opened, 0), opened.rowCount()]);
      return opened;
    });
    await table.close();
  }

  async search(text: string): Promise<void> {
    const table = await this.services.sheets.open(this.sheet.id, PLAIN_VIEW);
    const search = table.search({ text, columns: [...table.columns.keys()] });

    this.timings.matches = await this.time('search', () => search.total());
    await Promise.all([search.close(), table.close()]);
  }

  async pivot({ row, column, value }: Required<Steps>['pivot']): Promise<void> {
    const layout: PivotLayout = {
      rows: [row],
      cols: [column],
      values: [{ field: value, agg: 'sum' }],
      dateBucket: 'hour',
    };
    const request = { sheetId: this.sheet.id, filters: [], layout };

    const table = await this.time('pivot', async () => {
      const opened = await this.services.pivots.open(request);
      await pageAt(opened, 0);
      return opened;
    });
    await table.close();
  }

  async export(): Promise<void> {
    const { exporter } = this.services;

    const file = await this.time('export', () =>
      exporter.write({ sheetId: this.sheet.id, format: 'csv' }),
    );
    await exporter.discard(file);
  }

  /** Adds the work's time to the step's. */
  private async time<T>(step: StepName, work: () => Promise<T>): Promise<T> {
    const { ms } = this.timings;
    const start = performance.now();
    const result = await work();

    ms[step] = (ms[step] ?? 0) + performance.now() - start;
    return result;
  }

  private async firstValue({ index, type }: Column, rows: number[]) {
    const snapshot = await this.services.sheets.snapshot(this.sheet.id);
    const value = valueOf(index) + (type === 'date' ? '::VARCHAR' : '');

    const [first] = await this.services.database.rows(
      `SELECT ${value} FROM (${snapshot.sql({ columns: [index], rows })})`,
    );
    return first?.[0] ?? null;
  }
}
