import { fault } from '../faults';
import { LOGICAL, TEXT, WHOLE } from '../sql/coercions';
import type { Scope } from '../sql/Scope';
import {
  choose,
  errorWhen,
  literal,
  SLOTS,
  unless,
  type Value,
} from '../sql/Value';
import { hasWildcards, wildcardRegex } from '../sql/wildcards';
import { inspecting, scalar, type FunctionTable } from './define';
import { tooLong } from './text';

const ONE = literal({ kind: 'number', value: 1 });

/** `locate` gives a position from 1 in the rest of the text, or 0. */
const finding = (locate: (sought: string, rest: string) => string) =>
  scalar(
    'sought, text, [start]',
    [TEXT, TEXT, WHOLE],
    ([sought, text, start = '1'], { bind }) => {
      const found = bind(locate(sought, bind(`substr(${text}, ${start})`)));

      return {
        number: `${found} + ${start} - 1`,
        checks: [
          [`${start} NOT BETWEEN 1 AND length(${text}) + 1`, 'badArgument'],
          [`${found} = 0`, 'textNotFound'],
        ],
      };
    },
  );

/** How often a delimiter occurs, and how many characters precede its nth time. */
function occurrences(text: string, delimiter: string, bind: Scope['bind']) {
  const parts = bind(`string_split(${text}, ${delimiter})`);

  return {
    count: `(len(${parts}) - 1)`,
    offsetOf: (nth: string) =>
      bind(`length(array_to_string(${parts}[1:${nth}], ''))
        + (${nth} - 1) * length(${delimiter})`),
  };
}

function isOmitted(value: Value | undefined): boolean {
  return !SLOTS.some(slot => value?.[slot]);
}

const splitting = (side: 'before' | 'after') =>
  inspecting(
    'text, delimiter, [nth], [ignore_case], [match_end], [if_missing]',
    (values, scope) => {
      const { bind } = scope;
      const args = [
        TEXT(values[0], scope),
        TEXT(values[1], scope),
        WHOLE(isOmitted(values[2]) ? ONE : values[2], scope),
        LOGICAL(values[3] ?? {}, scope),
        LOGICAL(values[4] ?? {}, scope),
      ];
      const [text, delimiter, nth, ignoreCase, matchEnd] = args.map(
        arg => arg.sql,
      );

      const cased = (sql: string) =>
        bind(`CASE WHEN ${ignoreCase} THEN lower(${sql}) ELSE ${sql} END`);
      const { count, offsetOf } = occurrences(
        cased(text),
        cased(delimiter),
        bind,
      );
      const offset = offsetOf(
        bind(`CASE WHEN ${nth} > 0 THEN ${nth} ELSE ${count} + ${nth} + 1 END`),
      );

      const cutAt = (at: string, skipped = '0'): Value => ({
        text:
          side === 'before'
            ? `left(${text}, ${at})`
            : `substr(${text}, ${at} + ${skipped} + 1)`,
      });
      const endWhen = (test: string) =>
        cutAt(`CASE WHEN ${test} THEN length(${text}) ELSE 0 END`);

      const result = choose(
        [
          [`${delimiter} = ''`, endWhen(`${nth} < 0`)],
          [`abs(${nth}) <= ${count}`, cutAt(offset, `length(${delimiter})`)],
          [`${matchEnd} AND abs(${nth}) = ${count} + 1`, endWhen(`${nth} > 0`)],
        ],
        values[5] ?? literal(fault('noDelimiter')),
        scope,
      );
      const badNth = errorWhen([
        `${nth} = 0 OR (${text} <> '' AND abs(${nth}) > length(${text}))`,
        'badArgument',
      ]);

      return unless([...args.map(arg => arg.error), badNth], result, scope);
    },
  );

export const TEXT_SEARCH: FunctionTable = {
  FIND: finding((sought, rest) => `instr(${rest}, ${sought})`),

  SEARCH: finding((sought, rest) => {
    const regex = `'^((?s:.*?))' || ${wildcardRegex(`lower(${sought})`)}`;

    return `CASE
      WHEN NOT ${hasWildcards(sought)} THEN instr(lower(${rest}), lower(${sought}))
      WHEN regexp_matches(lower(${rest}), ${regex})
        THEN length(regexp_extract(lower(${rest}), ${regex}, 1)) + 1
      ELSE 0 END`;
  }),

  SUBSTITUTE: scalar(
    'text, old_text, new_text, [nth]',
    [TEXT, TEXT, TEXT, WHOLE],
    ([text, old, replacement, nth], { bind }) => {
      if (!nth) {
        const times = `(length(${text}) - length(replace(${text}, ${old}, '')))
          // greatest(length(${old}), 1)`;

        return {
          text: `replace(${text}, ${old}, ${replacement})`,
          checks: [
            tooLong(`${times} * (length(${replacement}) - length(${old}))`),
          ],
        };
      }

      const { count, offsetOf } = occurrences(text, old, bind);
      const offset = offsetOf(nth);

      return {
        text: `CASE WHEN ${old} = '' OR ${nth} > ${count} THEN ${text}
          ELSE left(${text}, ${offset}) || ${replacement}
            || substr(${text}, ${offset} + length(${old}) + 1) END`,
        checks: [[`${nth} < 1`, 'badArgument']],
      };
    },
  ),

  TEXTBEFORE: splitting('before'),
  TEXTAFTER: splitting('after'),
};
