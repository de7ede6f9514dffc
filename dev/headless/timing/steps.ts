/** What to time after the import. Columns are given by name. */
export interface Steps {
  sort?: string;
  values?: string;
  filter?: { column: string; value: string };
  search?: string;
  pivot?: { row: string; column: string; value: string };
  export?: boolean;
}

export type StepName =
  | 'sortFirst'
  | 'sortMiddle'
  | 'sortLast'
  | 'sortJumps'
  | 'valueList'
  | 'filter'
  | 'search'
  | 'pivot'
  | 'export';

export interface Timings {
  /** `firstRows` and `ready` both count from the start of the import. */
  ms: { firstRows: number; ready: number } & Partial<Record<StepName, number>>;
  rowCount: number;
  sortMax?: string | number | boolean | null;
  matches?: number;
}

export const PAGE_ROWS = 60;

const JUMPS = [0.13, 0.87, 0.31, 0.69, 0.42];

/** Where the pages of each sort step start. */
export function sortedPages(rowCount: number): [StepName, number[]][] {
  const at = (fraction: number) => Math.floor(rowCount * fraction);

  return [
    ['sortFirst', [0]],
    ['sortMiddle', [at(0.5)]],
    ['sortLast', [Math.max(0, rowCount - PAGE_ROWS)]],
    ['sortJumps', JUMPS.map(at)],
  ];
}
