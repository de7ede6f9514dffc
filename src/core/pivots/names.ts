import { t } from '../../i18n';
import type { Aggregation, PivotLayout } from '../../ports/records/pivot';

/** `Sum of amount` */
export function measureName(agg: Aggregation, field?: string): string {
  return field === undefined
    ? t('pivot.countOfRows')
    : t('pivot.measure', { figure: t(`pivot.aggregations.${agg}`), field });
}

/** `Sum of amount by region, status` */
export function pivotTitle({ rows, cols, values }: PivotLayout): string {
  const figures =
    values.map(({ agg, field }) => measureName(agg, field)).join(', ') ||
    measureName('count');
  const groups = [...rows, ...cols].join(', ');

  return groups ? t('pivot.figuresBy', { figures, groups }) : figures;
}
