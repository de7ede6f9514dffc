import { t } from '../../i18n';
import { sqlText } from '../engine/sql';
import { groupName } from '../sheets/filters/describeFilter';
import {
  resultRows,
  resultTextSql,
  type ResultField,
  type ResultRows,
} from '../sheets/resultRows';
import type { Workspace } from '../sheets/Workspace';
import { measureType } from './measureSql';
import { measureName } from './names';
import type { Measure, PivotPlan } from './PivotPlan';
import { cellOf, PivotSql, TOTAL_SLOT } from './PivotSql';

export const MAX_COLUMN_GROUPS = 50;

/** The text of each field that makes a group. Null stands for blank cells. */
export type Labels = (string | null)[];

/** What one of a pivot's columns of figures stands for. */
export interface FigureColumn {
  index: number;
  measure: Measure;
  group: Labels | 'other' | 'all';
}

export interface Pivot {
  plan: PivotPlan;
  /** Columns of labels, then of figures. A row for each group, then any total. */
  rows: ResultRows;
  groupCount: number;
  figures: FigureColumn[];
}

/** Pivots a SELECT of `rowColumns`. The result lasts as long as the workspace. */
export async function computePivot(
  work: Workspace,
  plan: PivotPlan,
  rowsSql: string,
): Promise<Pivot> {
  const sql = new PivotSql(plan, rowsSql);

  const pairs = await work.write(sql.pairs());
  const slots =
    plan.cols.length > 0 ? await findSlots(work, sql, pairs.sql) : null;
  const wide = await work.write(sql.wide(pairs.sql, slots));

  const labels = labelFields(plan, sql);
  const figures = [...(slots?.groups ?? []), 'all' as const].flatMap(
    (group, slot) =>
      plan.measures.map((measure, at) => ({
        index: labels.length + slot * plan.measures.length + at,
        measure,
        group,
        cell: cellOf(group === 'all' ? TOTAL_SLOT : slot, at),
      })),
  );

  const fields = figures.map(figure => figureField(plan, figure, figure.cell));
  const hasTotalRow = plan.rows.length > 0 && wide.rowCount > 0;

  return {
    plan,
    rows: resultRows(wide.sql, wide.rowCount, [...labels, ...fields]),
    groupCount: wide.rowCount - Number(hasTotalRow),
    figures,
  };
}

/** Whether a column sums up the columns beside it. */
export function isTotalColumn(plan: PivotPlan, figure: FigureColumn): boolean {
  return figure.group === 'all' && plan.cols.length > 0;
}

async function findSlots(work: Workspace, sql: PivotSql, pairs: string) {
  const file = await work.write(sql.slots(pairs, MAX_COLUMN_GROUPS));

  const labels = sql.colKeys.fields.map(({ label }) => label);
  const found = await work.rows<Labels>(
    `SELECT ${labels.join(', ')} FROM ${file.sql} ORDER BY own_slot`,
  );

  const groups = found.map((group, slot) =>
    slot === MAX_COLUMN_GROUPS ? ('other' as const) : group,
  );
  return { sql: file.sql, count: groups.length, groups };
}

function labelFields(plan: PivotPlan, sql: PivotSql): ResultField[] {
  if (plan.rows.length === 0) {
    const text = sqlText(t('pivot.allRows'));
    const name = t('pivot.zones.rows');
    return [{ name, engineType: 'VARCHAR', value: text, text }];
  }

  return plan.rows.map(({ name, sqlType }, at) => {
    const { value, label } = sql.rowKeys.fields[at];
    const total = at === 0 ? sqlText(t('pivot.total')) : 'NULL';
    const text = `if(is_total = 1, ${total}, ${label})`;

    return { name, engineType: sqlType, value, text };
  });
}

function figureField(
  plan: PivotPlan,
  figure: FigureColumn,
  value: string,
): ResultField {
  const engineType = measureType(figure.measure);
  const text = resultTextSql(value, engineType);

  return { name: figureName(plan, figure), engineType, value, text };
}

function figureName(plan: PivotPlan, { measure, group }: FigureColumn) {
  const figure = measureName(measure.agg, measure.column?.name);
  if (plan.cols.length === 0) {
    return figure;
  }

  const name = Array.isArray(group)
    ? groupName(group)
    : t(group === 'all' ? 'pivot.total' : 'pivot.other');

  return plan.measures.length > 1 ? `${name} · ${figure}` : name;
}
