import { grouped, writeGroups } from '../sheets/grouped';
import type { ScratchFile, Workspace } from '../sheets/Workspace';
import { spellingOf, valueOf } from '../storage/rowColumns';
import { figuresFromRows } from './figuresFromRows';
import { groupKeys, type GroupKeys } from './groupKeys';
import { mergeableSql } from './measureSql';
import type { PivotInput } from './PivotPlan';

/** The column of the wide table that holds a measure of a slot, or of all. */
export const cellOf = (slot: number | null, measure: number): string =>
  `cell_${slot ?? 'all'}_${measure}`;

const figureOf = (measure: number) => `figure${measure}`;

/**
 * The queries of a pivot. One scan sums up each pair of a row group and a column
 * group. The commonest column groups get numbered slots, and the rest share the
 * next one. Cells and totals are then merged from the pairs, or for medians and
 * distinct counts taken from the rows again, so that every one is exact.
 */
export class PivotSteps {
  readonly rowKeys: GroupKeys;
  readonly colKeys: GroupKeys;

  constructor(
    private readonly work: Workspace,
    private readonly input: PivotInput,
  ) {
    const { rows, cols, dateBucket } = input.plan;

    this.rowKeys = groupKeys('row', rows, dateBucket);
    this.colKeys = groupKeys('col', cols, dateBucket);
  }

  pairs(): Promise<ScratchFile> {
    const parts = this.input.plan.measures.flatMap(
      (measure, at) => mergeableSql(measure, figureOf(at))?.parts ?? [],
    );

    return writeGroups(this.work, {
      input: this.keyedRowsSql(),
      rowCount: this.input.rowCount,
      keys: [...this.rowKeys.names, ...this.colKeys.names],
      aggregates: ['count(*) AS amount', ...parts],
    });
  }

  /** Has one row more than `limit` when some groups are left over. */
  slots(pairs: ScratchFile, limit: number): Promise<ScratchFile> {
    const names = this.colKeys.names.join(', ');
    const order = this.colKeys.order.join(', ');

    const grouping = {
      input: `SELECT ${names}, amount FROM ${pairs.sql}`,
      rowCount: pairs.rowCount,
      keys: this.colKeys.names,
      aggregates: ['sum(amount) AS size'],
    };

    return grouped(this.work, grouping, groups =>
      this.work.write(`
        WITH commonest AS (FROM (${groups}) ORDER BY size DESC, ${order} LIMIT ${limit + 1}),
          ranked AS (SELECT *, row_number() OVER (ORDER BY size DESC, ${order}) AS place FROM commonest)
        SELECT ${names}, row_number() OVER (ORDER BY place > ${limit}, ${order}) - 1 AS own_slot
        FROM ranked`),
    );
  }

  /** A row for each row group, in order, then the totals. */
  async wide(pairs: ScratchFile, slots: ScratchFile | null) {
    const { names, order } = this.rowKeys;
    const bySize = this.input.plan.largestFirst
      ? [`${cellOf(null, 0)} DESC`]
      : [];

    const parts = [
      ...this.mergeableParts(pairs, slots),
      ...(await this.partsFromRows(slots)),
    ];
    const cells = [...Array(slots?.rowCount ?? 0).keys(), null].flatMap(slot =>
      this.cellsSql(slot),
    );

    const grouping = {
      input: parts.map(sql => `(${sql})`).join(' UNION ALL BY NAME '),
      rowCount: pairs.rowCount * parts.length,
      keys: ['is_total', ...names],
      aggregates: ['max(amount) > 0 AS has_rows', ...cells],
    };

    return grouped(this.work, grouping, groups =>
      this.work.write(
        `FROM (${groups}) WHERE has_rows ORDER BY ${['is_total', ...bySize, ...order].join(', ')}`,
      ),
    );
  }

  private cellsSql(slot: number | null): string[] {
    const inSlot = (name: string) =>
      `CASE WHEN slot ${slot === null ? 'IS NULL' : `= ${slot}`} THEN ${name} END`;
    const pick = slot === null ? (name: string) => name : inSlot;

    return this.input.plan.measures.map((measure, at) => {
      const merged = mergeableSql(measure, figureOf(at))?.merged(pick);
      return `${merged ?? `max(${inSlot(figureOf(at))})`} AS ${cellOf(slot, at)}`;
    });
  }

  /** Each pair counts in its own row, and again in the row of totals. */
  private mergeableParts(pairs: ScratchFile, slots: ScratchFile | null) {
    const names = this.rowKeys.names.join(', ');
    const slotted = this.withSlots(`FROM ${pairs.sql}`, slots);

    const own = `SELECT false AS is_total, * FROM (${slotted})`;
    const total = `SELECT true AS is_total, * EXCLUDE (${names}) FROM (${slotted})`;
    return names ? [own, total] : [own];
  }

  private async partsFromRows(slots: ScratchFile | null): Promise<string[]> {
    const rows = {
      sql: this.withSlots(this.keyedRowsSql(), slots),
      rowCount: this.input.rowCount,
      rowKeys: this.rowKeys.names,
      hasSlots: slots !== null,
    };

    const parts: string[] = [];
    for (const [at, measure] of this.input.plan.measures.entries()) {
      parts.push(
        ...(await figuresFromRows(this.work, rows, measure, figureOf(at))),
      );
    }
    return parts;
  }

  /** Each row's keys, and the cells that are measured. */
  private keyedRowsSql(): string {
    const { plan, rowsSql } = this.input;

    const cells = plan.measures.flatMap(({ column }) =>
      column ? [valueOf(column.index), spellingOf(column.index)] : [],
    );
    const selected = [
      ...this.rowKeys.selected,
      ...this.colKeys.selected,
      ...new Set(cells),
    ];

    return `SELECT ${selected.join(', ') || 'true'} FROM (${rowsSql})`;
  }

  private withSlots(select: string, slots: ScratchFile | null): string {
    if (!slots) {
      return `SELECT *, NULL::INTEGER AS slot FROM (${select})`;
    }

    const isSame = this.colKeys.names.map(
      name => `given.${name} IS NOT DISTINCT FROM slots.${name}`,
    );

    return `SELECT given.*, coalesce(own_slot, ${slots.rowCount - 1})::INTEGER AS slot
      FROM (${select}) AS given LEFT JOIN ${slots.sql} AS slots ON ${isSame.join(' AND ')}`;
  }
}
