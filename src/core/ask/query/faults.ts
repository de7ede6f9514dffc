import { t } from '../../../i18n';
import { rawMessage, UserError } from '../../common/errors';
import { QueryRefused } from './QueryRefused';

const QUERY_FAULT =
  /^(Binder|Catalog|Parser|Conversion|Invalid Input|Not implemented|Out of Range|Mismatch Type|Invalid type) Error/i;

const NAMING_FAULTS = [
  [/Referenced column "?(.+?)"? (?:was )?not found/, 'ask.refusal.column'],
  [/does not have a column named "(.+?)"/, 'ask.refusal.column'],
  [/Column "(.+?)" does not exist/, 'ask.refusal.column'],
  [/Referenced table "(.+?)" not found/, 'ask.refusal.alias'],
  [/Ambiguous reference to \w+ (?:name )?"(.+?)"/, 'ask.refusal.ambiguous'],
  [/column "?(.+?)"? must appear in the GROUP BY/, 'ask.refusal.ungrouped'],
  [/(?:argument types '|function call ")(.+?)\(/, 'ask.refusal.arguments'],
] as const;

const OTHER_FAULTS = [
  [/Cannot (compare|mix) values/, 'ask.refusal.mixedTypes'],
  [/cannot contain (aggregates|window)|nested/, 'ask.refusal.misplacedTotal'],
] as const;

const RUN_FAULTS = [
  [/max_temp_directory_size/, 'ask.run.tooLarge'],
  [/^Conversion Error|Could not parse/, 'ask.run.conversion'],
  [/More than one row returned/, 'ask.run.manyRows'],
  [/^Out of Range Error/, 'ask.run.outOfRange'],
  [QUERY_FAULT, 'ask.run.invalid'],
] as const;

/**
 * The engine's message may quote anything, so only a name is taken from it,
 * and only a name that the query itself holds.
 */
export function explainBindFault(error: unknown, sql: string): unknown {
  const [message] = rawMessage(error).split('\n');
  if (!QUERY_FAULT.test(message)) {
    return error;
  }

  for (const [pattern, key] of NAMING_FAULTS) {
    const name = message.match(pattern)?.[1];

    if (name && sql.toLowerCase().includes(name.toLowerCase())) {
      return new QueryRefused(t(key, { name }));
    }
  }

  const fault = OTHER_FAULTS.find(([pattern]) => pattern.test(message));
  return new QueryRefused(t(fault?.[1] ?? 'ask.refusal.unbound'));
}

export function explainRunFault(error: unknown): unknown {
  const message = rawMessage(error);
  const fault = RUN_FAULTS.find(([pattern]) => pattern.test(message));

  return fault ? new UserError(t(fault[1])) : error;
}
