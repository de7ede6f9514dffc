import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  conditionSchema,
  operandCount,
  testsFor,
} from '../../../core/sheets/filters/conditions';
import type { Column } from '../../../ports/records/sheet';
import type { ConditionFilter, Filter } from '../../../ports/records/view';
import type { PaneProps } from './PaneProps';

export interface ConditionHandle {
  isDirty: boolean;
  /** Puts the form in the draft. Null, with its errors shown, when it is invalid. */
  commit(): Promise<Filter[] | null>;
}

export function conditionsOn(
  filters: Filter[],
  column: number,
): ConditionFilter[] {
  return filters.filter(
    (filter): filter is ConditionFilter =>
      filter.kind === 'condition' && filter.column === column,
  );
}

/** Edits a column's last condition, or a new one. Left blank, it filters nothing. */
export function useConditionForm({ column, filters, onChange }: PaneProps) {
  const [edited, setEdited] = useState(() =>
    conditionsOn(filters, column.index).pop(),
  );
  const schema = conditionSchema(column);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: valuesOf(column, edited),
  });
  const others = filters.filter(filter => filter !== edited);

  function keep(condition: ConditionFilter | undefined): Filter[] {
    const next = condition ? [...others, condition] : others;
    setEdited(condition);
    onChange(next);
    return next;
  }

  async function commit(): Promise<Filter[] | null> {
    const { test, operands } = form.getValues();
    const needed = operands.slice(0, operandCount(test));
    if (needed.length > 0 && needed.every(operand => operand === '')) {
      return keep(undefined);
    }

    let committed: Filter[] | null = null;
    await form.handleSubmit(values => {
      committed = keep({ kind: 'condition', column: column.index, ...values });
    })();
    return committed;
  }

  async function addAnother(): Promise<void> {
    if (await commit()) {
      setEdited(undefined);
      form.reset(valuesOf(column));
    }
  }

  return {
    form,
    commit,
    addAnother,
    isDirty: form.formState.dirtyFields.operands?.some(Boolean) ?? false,
    earlier: conditionsOn(others, column.index),
  };
}

function valuesOf(column: Column, condition?: ConditionFilter) {
  const [first = '', second = ''] = condition?.operands ?? [];

  return {
    test: condition?.test ?? testsFor(column)[0],
    negated: condition?.negated ?? false,
    operands: [first, second],
  };
}
