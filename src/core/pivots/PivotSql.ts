import type { Column } from '../../ports/records/sheet';
import { straySql } from '../sheets/cellSql';
import { percentileSql } from '../sheets/percentileSql';
import { valueOf } from '../storage/rowColumns';
import { groupKeys, type GroupKeys } from './groupKeys';
import { mergeableSql } from './measureSql';
import type { Measure, PivotPlan } from './PivotPlan';

/** The slot of the figures for all of a row's column groups together. */
export const TOTAL_SLOT = -1;

const figureOf = (measure: number) => `figure${measure}`;

/** The column of `PivotSql.wide` that holds one measure of one slot. */
export const cellOf = (slot: number, measure: number): string =>
  `cell${slot - TOTAL_SLOT}_${measure}`;

const list = (...parts: (string | string[])[]) => parts.flat().join(', ');

/**
 * The steps of a pivot. One scan sums up each pair of a row group and a column
 * group. The commonest column groups get numbered slots, and the rest share the
 * next one. Cells and totals are then merged from the pairs, or for medians and
 * distinct counts taken from the rows again, so that every one is exact.
 */
export class PivotSql {
  readonly rowKeys: GroupKeys;
  readonly colKeys: GroupKeys;

  constructor(
    private readonly plan: PivotPlan,
    private readonly rows: string,
  ) {
    this.rowKeys = groupKeys('row', plan.rows, plan.dateBucket);
    this.colKeys = groupKeys('col', plan.cols, plan.dateBucket);
  }

  pairs(): string {
    const parts = this.mergeable().flatMap(sql => sql?.parts ?? []);

    return `SELECT ${list(this.selectedKeys(), 'count(*) AS amount', parts)}
      FROM (${this.rows}) GROUP BY ALL HAVING amount > 0`;
  }

  /** Has one row more than `limit` when some groups are left over. */
  slots(pairs: string, limit: number): string {
    const { names, order } = this.colKeys;
    const byAmount = list('amount DESC', order);

    const commonest = `
      FROM (SELECT ${list(names)}, sum(amount) AS amount FROM ${pairs} GROUP BY ALL)
      ORDER BY ${byAmount} LIMIT ${limit + 1}`;

    return `
      SELECT ${list(names)}, row_number() OVER (ORDER BY ${list('is_spare', order)}) - 1 AS own_slot
      FROM (SELECT *, row_number() OVER (ORDER BY ${byAmount}) > ${limit} AS is_spare FROM (${commonest}))`;
  }

  /** A row for each row group, in order, then the totals. */
  wide(pairs: string, slots: Slots | null): string {
    const { measures } = this.plan;
    const { names, order } = this.rowKeys;

    const figures = [
      this.mergedFigures(pairs, slots),
      ...measures.flatMap((measure, at) =>
        this.figuresFromRows(measure, figureOf(at), slots),
      ),
    ];

    const cells = [...Array(slots?.count ?? 0).keys(), TOTAL_SLOT].flatMap(
      slot =>
        measures.map(
          (_, at) =>
            `max(CASE WHEN slot = ${slot} THEN ${figureOf(at)} END) AS ${cellOf(slot, at)}`,
        ),
    );

    return `FROM (
        SELECT ${list('is_total', names, cells)}
        FROM (${figures.map(sql => `(${sql})`).join(' UNION ALL BY NAME ')}) GROUP BY ALL
      ) ORDER BY ${list('is_total', order)}`;
  }

  private selectedKeys(): string[] {
    return [...this.rowKeys.selected, ...this.colKeys.selected];
  }

  private mergeable() {
    return this.plan.measures.map((measure, at) =>
      mergeableSql(measure, figureOf(at)),
    );
  }

  private mergedFigures(pairs: string, slots: Slots | null): string {
    const figures = this.mergeable().flatMap((sql, at) =>
      sql ? `${sql.merged} AS ${figureOf(at)}` : [],
    );
    return this.withTotals(pairs, slots, [], figures);
  }

  private figuresFromRows(measure: Measure, name: string, slots: Slots | null) {
    const { column, agg } = measure;
    if (!column || mergeableSql(measure, name)) {
      return [];
    }

    const counts = this.valueCounts(column, agg === 'distinct', slots);
    const keys = ['is_total', ...this.rowKeys.names, 'slot'];

    return agg === 'distinct'
      ? `SELECT ${list(keys)}, count(value) + count(stray) AS ${name} FROM (${counts}) GROUP BY ALL`
      : `SELECT ${list(keys)}, percentile AS ${name}
        FROM (${percentileSql(counts, keys, agg === 'median' ? 0.5 : 0.95)})`;
  }

  /** How often each value occurs, in every cell and total. */
  private valueCounts(column: Column, strays: boolean, slots: Slots | null) {
    const values = `(SELECT ${list(this.selectedKeys(), `${valueOf(column.index)} AS value`)},
      ${straySql(column)} AS stray FROM (${this.rows}))`;

    const kept = strays ? ['value', 'stray'] : ['value'];
    return this.withTotals(values, slots, kept, ['count(*) AS amount']);
  }

  /** Aggregates by cell, by row group, by slot and overall, and by `kept` in each. */
  private withTotals(
    from: string,
    slots: Slots | null,
    kept: string[],
    aggregates: string[],
  ): string {
    const { names } = this.rowKeys;

    const rowSets = names.length > 0 ? [names, []] : [[]];
    const slotSets = slots ? [['any_slot'], []] : [[]];
    const sets = rowSets.flatMap(rows =>
      slotSets.map(slot => `(${list(rows, slot, kept)})`),
    );

    const isTotal = names.length > 0 ? `grouping(${names[0]})` : '0';
    const slot = slots ? `coalesce(any_slot, ${TOTAL_SLOT})` : TOTAL_SLOT;

    return `SELECT ${list(`${isTotal} AS is_total`, names, `${slot} AS slot`, kept, aggregates)}
      FROM ${slots ? this.withSlots(from, slots) : from}
      GROUP BY GROUPING SETS (${list(sets)}) HAVING count(*) > 0`;
  }

  private withSlots(from: string, slots: Slots): string {
    const isSame = this.colKeys.names.map(
      name => `given.${name} IS NOT DISTINCT FROM slots.${name}`,
    );

    return `(SELECT given.*, coalesce(own_slot, ${slots.count - 1})::SMALLINT AS any_slot
      FROM ${from} AS given LEFT JOIN ${slots.sql} AS slots ON ${isSame.join(' AND ')})`;
  }
}

/** The stored result of `PivotSql.slots`. */
interface Slots {
  sql: string;
  count: number;
}
