import type { Column } from '../../ports/records/sheet';
import { mayHaveStrays, straySql } from '../sheets/cellSql';
import { writePercentiles } from '../sheets/percentiles';
import { withinMemory, type Feed } from '../sheets/withinMemory';
import type { ScratchFile, Workspace } from '../sheets/Workspace';
import { valueOf } from '../storage/rowColumns';
import { groupKeys, type GroupKeys } from './groupKeys';
import { mergeableSql } from './measureSql';
import type { Measure, PivotPlan } from './PivotPlan';

/** The slot of the figures for all of a row's column groups together. */
export const TOTAL_SLOT = -1;

/** The column of the wide table that holds one measure of one slot. */
export const cellOf = (slot: number, measure: number): string =>
  `cell${slot - TOTAL_SLOT}_${measure}`;

const figureOf = (measure: number) => `figure${measure}`;

const list = (...parts: (string | string[])[]) => parts.flat().join(', ');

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
    private readonly plan: PivotPlan,
    private readonly rows: string,
  ) {
    this.rowKeys = groupKeys('row', plan.rows, plan.dateBucket);
    this.colKeys = groupKeys('col', plan.cols, plan.dateBucket);
  }

  pairs(): Promise<ScratchFile> {
    const parts = this.plan.measures.flatMap(
      (measure, at) => mergeableSql(measure, figureOf(at))?.parts ?? [],
    );

    return this.write(
      feed => `SELECT ${list(this.selectedKeys(), 'count(*) AS amount', parts)}
        FROM ${feed(this.rows)} GROUP BY ALL HAVING amount > 0`,
    );
  }

  /** Has one row more than `limit` when some groups are left over. */
  slots(pairs: ScratchFile, limit: number): Promise<ScratchFile> {
    const { names, order } = this.colKeys;
    const byAmount = list('amount DESC', order);

    return this.write(
      feed => `
        WITH counted AS (SELECT ${list(names)}, sum(amount) AS amount FROM ${feed(`FROM ${pairs.sql}`)} GROUP BY ALL),
          commonest AS (FROM counted ORDER BY ${byAmount} LIMIT ${limit + 1}),
          ranked AS (SELECT *, row_number() OVER (ORDER BY ${byAmount}) > ${limit} AS is_spare FROM commonest)
        SELECT ${list(names)}, row_number() OVER (ORDER BY ${list('is_spare', order)}) - 1 AS own_slot
        FROM ranked`,
    );
  }

  /** A row for each row group, in order, then the totals. */
  async wide(pairs: ScratchFile, slots: ScratchFile | null) {
    const { names, order } = this.rowKeys;
    const slotted = this.withSlots(`FROM ${pairs.sql}`, slots);

    const inputs = [`SELECT false AS is_total, * FROM (${slotted})`];
    if (names.length > 0) {
      inputs.push(
        `SELECT true AS is_total, * EXCLUDE (${list(names)}) FROM (${slotted})`,
      );
    }

    for (const [at, measure] of this.plan.measures.entries()) {
      inputs.push(
        ...(await this.figuresFromRows(measure, figureOf(at), slots)),
      );
    }

    const union = inputs.map(sql => `(${sql})`).join(' UNION ALL BY NAME ');
    const cells = [...Array(slots?.rowCount ?? 0).keys(), TOTAL_SLOT].flatMap(
      slot => this.cellsSql(slot),
    );

    return this.write(
      feed => `FROM (SELECT ${list('is_total', names, cells)} FROM ${feed(union)} GROUP BY ALL HAVING sum(amount) > 0)
        ORDER BY ${list('is_total', order)}`,
    );
  }

  private cellsSql(slot: number): string[] {
    const inSlot = (name: string) =>
      `CASE WHEN slot = ${slot} THEN ${name} END`;
    const part = slot === TOTAL_SLOT ? (name: string) => name : inSlot;

    return this.plan.measures.map((measure, at) => {
      const merged = mergeableSql(measure, figureOf(at))?.merged(part);
      return `${merged ?? `max(${inSlot(figureOf(at))})`} AS ${cellOf(slot, at)}`;
    });
  }

  /** SELECTs of a figure that cannot be merged, for the cells and each kind of total. */
  private async figuresFromRows(
    measure: Measure,
    name: string,
    slots: ScratchFile | null,
  ) {
    const { column, agg } = measure;
    if (!column || mergeableSql(measure, name)) {
      return [];
    }

    const values =
      agg === 'distinct' && mayHaveStrays(column)
        ? ['value', 'stray']
        : ['value'];
    const finest = await this.valueCounts(column, values, slots);
    const selects: string[] = [];

    for (const [at, { keys, marks }] of this.levels(slots).entries()) {
      const counts =
        at === 0 ? finest : await this.regrouped(finest, [...keys, ...values]);

      const figures = await (agg === 'distinct'
        ? this.distinctCounts(counts, keys, values)
        : writePercentiles(
            this.work,
            `FROM ${counts.sql}`,
            keys,
            agg === 'median' ? 0.5 : 0.95,
          ));
      selects.push(
        `SELECT ${list(keys, marks)}, figure AS ${name} FROM ${figures.sql}`,
      );
    }

    return selects;
  }

  /** What the cells are grouped by, then each kind of total. */
  private levels(slots: ScratchFile | null) {
    const { names } = this.rowKeys;

    const down = [
      { keys: names, marks: ['false AS is_total'] },
      ...(names.length > 0 ? [{ keys: [], marks: ['true AS is_total'] }] : []),
    ];

    return down.flatMap(({ keys, marks }) => [
      ...(slots ? [{ keys: [...keys, 'slot'], marks }] : []),
      { keys, marks: [...marks, `${TOTAL_SLOT} AS slot`] },
    ]);
  }

  /** How often each value occurs in each cell. */
  private valueCounts(
    column: Column,
    values: string[],
    slots: ScratchFile | null,
  ) {
    const cells = [
      `${valueOf(column.index)} AS value`,
      `${straySql(column)} AS stray`,
    ];
    const rows = this.withSlots(
      `SELECT ${list(this.selectedKeys(), cells)} FROM (${this.rows})`,
      slots,
    );

    return this.write(
      feed => `SELECT ${list(this.rowKeys.names, slots ? 'slot' : [], values)}, count(*) AS amount
        FROM ${feed(rows)} GROUP BY ALL`,
    );
  }

  private regrouped(counts: ScratchFile, keys: string[]) {
    return this.write(
      feed => `SELECT ${list(keys)}, sum(amount)::BIGINT AS amount
        FROM ${feed(`FROM ${counts.sql}`)} GROUP BY ALL`,
    );
  }

  private distinctCounts(
    counts: ScratchFile,
    keys: string[],
    values: string[],
  ) {
    const figure = values.map(value => `count(${value})`).join(' + ');

    return this.write(
      feed => `SELECT ${list(keys, `${figure} AS figure`)}
        FROM ${feed(`FROM ${counts.sql}`)} GROUP BY ALL`,
    );
  }

  private withSlots(select: string, slots: ScratchFile | null): string {
    if (!slots) {
      return `SELECT *, ${TOTAL_SLOT} AS slot FROM (${select})`;
    }

    const isSame = this.colKeys.names.map(
      name => `given.${name} IS NOT DISTINCT FROM slots.${name}`,
    );

    return `SELECT given.*, coalesce(own_slot, ${slots.rowCount - 1})::INTEGER AS slot
      FROM (${select}) AS given LEFT JOIN ${slots.sql} AS slots ON ${isSame.join(' AND ')}`;
  }

  private selectedKeys(): string[] {
    return [...this.rowKeys.selected, ...this.colKeys.selected];
  }

  private write(select: (feed: Feed) => string): Promise<ScratchFile> {
    return withinMemory(feed => this.work.write(select(feed)));
  }
}
