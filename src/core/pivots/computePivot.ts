import { t } from '../../i18n';
import { sqlText } from '../engine/sql';
import { groupName } from '../sheets/filters/describeFilter';
import {
  resultRows,
  resultTextSql,
  type ResultField,
  type ResultRows,
} from '../sheets/resultRows';
import type { ScratchFile, Workspace } from '../sheets/Workspace';
import { measureType } from './measureSql';
import { measureName } from './names';
import type { Measure, PivotInput, PivotPlan } from './PivotPlan';
import { cellOf, PivotSteps } from './PivotSteps';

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

/** The result lasts as long as the workspace. */
export async function computePivot(
  work: Workspace,
  input: PivotInput,
): Promise<Pivot> {
  const { plan } = input;
  const steps = new PivotSteps(work, input);

  const pairs = await steps.pairs();
  const slots =
    plan.cols.length > 0 ? await steps.slots(pairs, MAX_COLUMN_GROUPS) : null;
  const groups = slots ? await readGroups(work, steps, slots) : [];
  const wide = await steps.wide(pairs, slots);

  const labels = labelFields(plan, steps);
  const figures = [...groups, 'all' as const].flatMap((group, slot) =>
    plan.measures.map((measure, at) => ({
      index: labels.length + slot * plan.measures.length + at,
      measure,
      group,
      cell: cellOf(group === 'all' ? null : slot, at),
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

async function readGroups(
  work: Workspace,
  steps: PivotSteps,
  slots: ScratchFile,
) {
  const labels = steps.colKeys.fields.map(({ label }) => label);
  const found = await work.rows<Labels>(
    `SELECT ${labels.join(', ')} FROM ${slots.sql} ORDER BY own_slot`,
  );

  return found.map((group, slot) =>
    slot === MAX_COLUMN_GROUPS ? ('other' as const) : group,
  );
}

function labelFields(plan: PivotPlan, steps: PivotSteps): ResultField[] {
  if (plan.rows.length === 0) {
    const text = sqlText(t('pivot.allRows'));
    const name = t('pivot.zones.rows');
    return [{ name, sqlType: 'VARCHAR', value: text, text }];
  }

  return plan.rows.map(({ name, sqlType }, at) => {
    const { value, label } = steps.rowKeys.fields[at];
    const total = at === 0 ? sqlText(t('pivot.total')) : 'NULL';
    const text = `if(is_total, ${total}, ${label})`;

    return { name, sqlType, value, text };
  });
}

function figureField(
  plan: PivotPlan,
  figure: FigureColumn,
  value: string,
): ResultField {
  const sqlType = measureType(figure.measure);
  const text = resultTextSql(value, sqlType);

  return { ...figureNames(plan, figure), sqlType, value, text };
}

function figureNames(plan: PivotPlan, { measure, group }: FigureColumn) {
  const figure = measureName(measure.agg, measure.column?.name);
  if (plan.cols.length === 0) {
    return { name: figure };
  }

  const name = Array.isArray(group)
    ? groupName(group)
    : t(group === 'all' ? 'pivot.total' : 'pivot.other');

  return plan.measures.length > 1
    ? { name: `${name} · ${figure}`, heading: { above: figure, name } }
    : { name };
}
