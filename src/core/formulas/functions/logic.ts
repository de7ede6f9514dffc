import { fault } from '../faults';
import { isBlank } from '../ranges/criteria';
import { LOGICAL, WHOLE } from '../sql/coercions';
import { compare } from '../sql/comparison';
import type { Scope } from '../sql/Scope';
import { choose, has, literal, slotOf, type Value } from '../sql/Value';
import { inspecting, pairsOf, scalar, type FunctionTable } from './define';

type Branch = [condition: string, value: Value];

const logical = (value: boolean) => literal({ kind: 'bool', value });

const isError = (value: Value) => has(value, 'error');

export const isNotAvailable = (value: Value) =>
  `(starts_with(${slotOf(value, 'error')}, '#N/A') IS TRUE)`;

const asking = (test: (value: Value) => string) =>
  inspecting('value', ([value], { bind }) => ({
    bool: bind(test(value)),
    neverBlank: true,
  }));

const catching = (test: (value: Value) => string) =>
  inspecting('value, fallback', ([value, fallback], scope) =>
    choose([[test(value), fallback]], value, scope),
  );

/** A branch that passes on the error of a test, if it can have one. */
function failing(error: string | undefined): Branch[] {
  return error ? [[`${error} IS NOT NULL`, { error, neverBlank: true }]] : [];
}

function when(test: Value, result: Value, scope: Scope): Branch[] {
  const { sql, error } = LOGICAL(test, scope);
  return [...failing(error), [sql, result]];
}

export const LOGIC: FunctionTable = {
  IF: inspecting(
    'test, if_true, [if_false]',
    ([test, ifTrue, ifFalse = logical(false)], scope) =>
      choose(when(test, ifTrue, scope), ifFalse, scope),
  ),

  IFS: inspecting('test, value, …', (values, scope) =>
    choose(
      pairsOf(values).flatMap(([test, result]) => when(test, result, scope)),
      literal(fault('noCase')),
      scope,
    ),
  ),

  SWITCH: inspecting('value, case, result, …', ([value, ...cases], scope) => {
    const branches = pairsOf(cases).flatMap(([option, result]): Branch[] => [
      ...failing(option.error),
      [compare(value, '=', option, scope), result],
    ]);
    const otherwise =
      cases.length % 2 === 1
        ? cases[cases.length - 1]
        : literal(fault('noCase'));

    return choose([...failing(value.error), ...branches], otherwise, scope);
  }),

  CHOOSE: inspecting('index, value, …', ([index, ...options], scope) => {
    const { sql, error } = WHOLE(index, scope);
    const branches = options.map((option, at): Branch => [
      `${sql} = ${at + 1}`,
      option,
    ]);

    return choose(
      [...failing(error), ...branches],
      literal(fault('badArgument')),
      scope,
    );
  }),

  IFERROR: catching(isError),
  IFNA: catching(isNotAvailable),

  NOT: scalar('test', [LOGICAL], ([test]) => ({ bool: `NOT ${test}` })),
  TRUE: inspecting('', () => logical(true)),
  FALSE: inspecting('', () => logical(false)),
  NA: inspecting('', () => literal(fault('notAvailable'))),

  ISBLANK: asking(isBlank),
  ISNUMBER: asking(value => has(value, 'number')),
  ISTEXT: asking(value => has(value, 'text')),
  ISERROR: asking(isError),
  ISNA: asking(isNotAvailable),
};
