import { t } from '../../../i18n';
import type { Column } from '../../../ports/records/sheet';
import type {
  ConditionFilter,
  Filter,
  ValueFilter,
} from '../../../ports/records/view';
import { formatCount } from '../../common/format';
import { operandCount, testLabel } from './conditions';

const MAX_NAMED_VALUES = 2;

/** A filter in a few words, for its chip. */
export function describeFilter(filter: Filter, columns: Column[]): string {
  if (filter.kind === 'flagged') {
    return t('query.chips.flagged');
  }

  if (filter.kind === 'groups') {
    const names = filter.columns.map(index => columns[index]?.name);
    return describeList(
      filter.mode,
      names.join(' · '),
      filter.groups.map(groupName),
    );
  }

  const column = columns[filter.column];
  if (!column) {
    return t('query.chips.columnGone');
  }

  return filter.kind === 'values'
    ? describeList(filter.mode, column.name, filter.values)
    : describeCondition(filter, column);
}

/** The labels of a pivot's group, as one name. */
export function groupName(labels: (string | null)[]): string {
  return labels.map(label => label ?? t('query.blank')).join(' · ');
}

function describeList(
  mode: ValueFilter['mode'],
  name: string,
  values: (string | null)[],
) {
  const isShort = values.length > 0 && values.length <= MAX_NAMED_VALUES;
  const list = isShort
    ? values.map(value => value ?? t('query.blank')).join(', ')
    : t('query.chips.manyValues', { amount: formatCount(values.length) });

  return t(`query.chips.${mode}`, { name, list });
}

function describeCondition(filter: ConditionFilter, column: Column) {
  const { test, negated, operands } = filter;

  return t('query.chips.condition', {
    name: column.name,
    test: testLabel(test, negated, column).toLowerCase(),
    operands: operands.slice(0, operandCount(test)).join(t('query.chips.and')),
  }).trimEnd();
}
