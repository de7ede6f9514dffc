import { t } from '../../i18n';
import type { Column } from '../../ports/records/sheet';
import type { Filter } from '../../ports/records/view';
import { exactText, groupDigits, roundedText } from '../sheets/figures';
import { onlyValue } from '../sheets/filters/editFilters';
import { ResultTable } from '../sheets/ResultTable';
import type { CellRange, PageRow } from '../sheets/Table';
import type { Workspace } from '../sheets/Workspace';
import {
  isTotalColumn,
  type FigureColumn,
  type Labels,
  type Pivot,
} from './computePivot';
import { measuredColumn } from './PivotPlan';

export interface PivotCell {
  row: number;
  column: number;
}

const ROUNDED = ['avg', 'median', 'p95'];

/** A computed pivot, with its figures written for reading. */
export class PivotTable extends ResultTable {
  constructor(
    work: Workspace,
    readonly pivot: Pivot,
    private readonly filters: Filter[],
  ) {
    super(work, pivot.rows);
  }

  get isClosed(): boolean {
    return this.work.signal.aborted;
  }

  /** Whether some column groups were gathered under "Other". */
  get hasOther(): boolean {
    return this.pivot.figures.some(({ group }) => group === 'other');
  }

  readonly isTotal = ({ row, column }: PivotCell): boolean => {
    const figure = this.figureAt(column);

    return (
      row >= this.pivot.groupCount ||
      (figure !== undefined && isTotalColumn(this.pivot.plan, figure))
    );
  };

  override async page(
    range: CellRange,
    signal?: AbortSignal,
  ): Promise<PageRow[]> {
    const rows = await super.page(range, signal);

    return rows.map(({ sourceRow, cells }) => ({
      sourceRow,
      cells: cells.map((text, at) =>
        this.shown(text, { row: sourceRow, column: range.columns[at] }),
      ),
    }));
  }

  /** The filters that leave just the sheet's rows behind a cell. */
  async filtersBehind({ row, column }: PivotCell): Promise<Filter[]> {
    const { plan, groupCount, figures } = this.pivot;
    const group = this.figureAt(column)?.group ?? 'all';

    const ofRow =
      row < groupCount
        ? this.narrowed(this.filters, plan.rows, await this.labelsOf(row))
        : this.filters;

    if (group !== 'other') {
      return group === 'all' ? ofRow : this.narrowed(ofRow, plan.cols, group);
    }

    const named = figures.map(figure => figure.group).filter(Array.isArray);
    return [
      ...ofRow,
      this.groupFilter('except', plan.cols, [...new Set(named)]),
    ];
  }

  private async labelsOf(row: number): Promise<Labels> {
    const columns = [...this.pivot.plan.rows.keys()];
    const [{ cells }] = await super.page({ start: row, end: row + 1, columns });
    return cells;
  }

  private narrowed(filters: Filter[], fields: Column[], labels: Labels) {
    return fields.reduce(
      (sofar, field, at) =>
        field.type === 'text'
          ? onlyValue(sofar, field.index, labels[at])
          : [...sofar, this.groupFilter('only', [field], [[labels[at]]])],
      filters,
    );
  }

  private groupFilter(
    mode: 'only' | 'except',
    fields: Column[],
    groups: Labels[],
  ): Filter {
    const { dateBucket } = this.pivot.plan;
    const columns = fields.map(({ index }) => index);

    return { kind: 'groups', mode, columns, groups, dateBucket };
  }

  private figureAt(column: number): FigureColumn | undefined {
    const { figures } = this.pivot;
    return figures[column - figures[0].index];
  }

  private shown(text: string | null, cell: PivotCell): string | null {
    const measure = this.figureAt(cell.column)?.measure;

    if (!measure) {
      return this.isTotal(cell) ? text : (text ?? t('query.blank'));
    }
    if (text === null || this.columns[cell.column].type !== 'number') {
      return text;
    }

    const column = measuredColumn(measure);
    if (!column) {
      return groupDigits(text);
    }
    return ROUNDED.includes(measure.agg)
      ? roundedText(Number(text), column)
      : exactText(text, column);
  }
}
