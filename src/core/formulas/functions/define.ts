import type { Calculation } from '../Calculation';
import type { Operand } from '../Operand';
import type { Coercion } from '../sql/coercions';
import type { Scope } from '../sql/Scope';
import { errorWhen, unless, type Check, type Value } from '../sql/Value';

export interface FunctionDefinition {
  /** The arguments as suggestions show them: `[x]` is optional, and `…` repeats. */
  signature: string;
  /** Whether the order of a range's rows can change the result. */
  readsOrder?: boolean;
  call(args: Operand[], calculation: Calculation): Promise<Operand>;
}

export type FunctionTable = Record<string, FunctionDefinition>;

/** A result, which is computed only in rows that pass its checks. */
export interface Outcome extends Value {
  checks?: Check[];
}

interface Call {
  bind: Scope['bind'];
  /** The arguments before coercion. */
  values: Value[];
}

/** A function of single values that sees their types and errors for itself. */
export function inspecting(
  signature: string,
  apply: (values: Value[], scope: Scope) => Value,
): FunctionDefinition {
  return {
    signature,
    call: (args, calculation) => calculation.map(args, apply),
  };
}

/**
 * A function of single values, each coerced to one type. The last coercion
 * repeats. An error in any argument is the result.
 */
export function scalar(
  signature: string,
  coercions: Coercion[],
  compute: (args: string[], call: Call) => Outcome,
): FunctionDefinition {
  return inspecting(signature, (values, scope) => {
    const args = values.map((value, index) =>
      coercions[Math.min(index, coercions.length - 1)](value, scope),
    );
    const outcome = compute(
      args.map(arg => arg.sql),
      { bind: scope.bind, values },
    );

    return checked(
      outcome,
      args.map(arg => arg.error),
      scope,
    );
  });
}

export function checked(
  { checks = [], ...value }: Outcome,
  errors: (string | undefined)[],
  scope: Pick<Scope, 'bind'>,
): Value {
  return unless(
    [...errors, errorWhen(...checks)],
    { neverBlank: true, ...value },
    scope,
  );
}

export function argumentNames({ signature }: FunctionDefinition): string[] {
  return signature ? signature.split(', ') : [];
}

export function takes(definition: FunctionDefinition, count: number): boolean {
  const names = argumentNames(definition);
  const required = names.filter(name => /^\w/.test(name));

  return (
    count >= required.length && (names.includes('…') || count <= names.length)
  );
}

export function pairsOf<T>(items: T[]): [T, T][] {
  return items.flatMap((item, index) =>
    index % 2 === 1 ? [[items[index - 1], item] as [T, T]] : [],
  );
}
