import { sqlText } from '../../engine/sql';
import type { Calculation } from '../Calculation';
import { fail } from '../faults';
import { columnsOf, constant, requireNoError, type Operand } from '../Operand';
import { scanCells } from '../ranges/scanCells';
import { LOGICAL, noLogical, NUMBER, TEXT, WHOLE } from '../sql/coercions';
import type { Check } from '../sql/Value';
import { scalar, type FunctionTable } from './define';
import { FIRST_PROBLEM, itemColumns } from './reduce';

/** The most that an Excel cell holds. */
const MAX_TEXT_LENGTH = 32_767;

export const tooLong = (length: string): Check => [
  `${length} > ${MAX_TEXT_LENGTH}`,
  'textTooLong',
];

const changing = (change: (text: string) => string) =>
  scalar('text', [TEXT], ([text]) => ({ text: change(text) }));

const fromEnd = (end: 'left' | 'right') =>
  scalar('text, [count]', [TEXT, WHOLE], ([text, count = '1']) => ({
    text: `${end}(${text}, ${count})`,
    checks: [[`${count} < 0`, 'badArgument']],
  }));

const joinValues = scalar(
  'separator, skip_empty, text, …',
  [TEXT, LOGICAL, TEXT],
  ([separator, skipEmpty, ...texts], { bind }) => {
    const kept = texts.map(
      text => `CASE WHEN ${text} <> '' OR NOT ${skipEmpty} THEN ${text} END`,
    );
    const joined = bind(`concat_ws(${separator}, ${kept.join(', ')})`);

    return { text: joined, checks: [tooLong(`length(${joined})`)] };
  },
);

async function join(
  [separator, skipEmpty, ...texts]: Operand[],
  calculation: Calculation,
): Promise<Operand> {
  const parts: Operand[] = [];

  for (const text of texts) {
    parts.push(
      ...(text.height === 1
        ? columnsOf(await calculation.settle(text))
        : [await joinRange(calculation, text, [separator, skipEmpty])]),
    );
  }

  return joinValues.call([separator, skipEmpty, ...parts], calculation);
}

/** Measures first, so that a long column is refused before it is gathered. */
async function joinRange(
  calculation: Calculation,
  range: Operand,
  options: [separator: Operand, skipEmpty: Operand],
): Promise<Operand> {
  const separator = sqlText(await calculation.option(options[0], TEXT, ''));
  const skipEmpty = await calculation.option(options[1], LOGICAL, true);

  const { scope, cells } = scanCells([range]);
  const { sql, error } = TEXT(cells[0], scope);
  const item = skipEmpty ? `nullif(${sql}, '')` : sql;
  const items = scope.select(itemColumns(item, error));

  const length = `sum(length(item)) + (count(item) - 1) * length(${separator})`;
  const isTooLong = await calculation.total(
    { bool: tooLong(length)[0], error: FIRST_PROBLEM },
    items,
  );
  requireNoError(isTooLong);
  if (await calculation.option(isTooLong, LOGICAL, false)) {
    fail('textTooLong');
  }

  return calculation.total(
    {
      text: `string_agg(item, ${separator} ORDER BY place) FILTER (item || ${separator} <> '')`,
    },
    items,
  );
}

export const TEXTS: FunctionTable = {
  LEFT: fromEnd('left'),
  RIGHT: fromEnd('right'),

  MID: scalar('text, start, count', [TEXT, WHOLE], ([text, start, count]) => ({
    text: `substr(${text}, ${start}, ${count})`,
    checks: [[`${start} < 1 OR ${count} < 0`, 'badArgument']],
  })),

  LEN: scalar('text', [TEXT], ([text]) => ({ number: `length(${text})` })),
  UPPER: changing(text => `upper(${text})`),
  LOWER: changing(text => `lower(${text})`),
  TRIM: changing(text => `regexp_replace(trim(${text}, ' '), '  +', ' ', 'g')`),

  PROPER: changing(
    text => `coalesce(array_to_string(list_transform(
      regexp_extract_all(${text}, '\\pL+|\\PL+'),
      lambda word: upper(word[1]) || lower(word[2:])), ''), '')`,
  ),

  REPLACE: scalar(
    'text, start, count, new_text',
    [TEXT, WHOLE, WHOLE, TEXT],
    ([text, start, count, replacement]) => ({
      text: `left(${text}, ${start} - 1) || ${replacement} || substr(${text}, ${start} + ${count})`,
      checks: [[`${start} < 1 OR ${count} < 0`, 'badArgument']],
    }),
  ),

  REPT: scalar('text, times', [TEXT, WHOLE], ([text, times]) => ({
    text: `repeat(${text}, least(${times}, ${MAX_TEXT_LENGTH}))`,
    checks: [
      [`${times} < 0`, 'badArgument'],
      tooLong(`length(${text}) * ${times}`),
    ],
  })),

  EXACT: scalar('text, other_text', [TEXT], ([a, b]) => ({
    bool: `${a} = ${b}`,
  })),
  VALUE: scalar('text', [noLogical(NUMBER)], ([number]) => ({ number })),

  CONCATENATE: scalar('text, …', [TEXT], texts => ({
    text: `concat(${texts.join(', ')})`,
  })),

  CONCAT: {
    signature: 'text, …',
    readsOrder: true,
    call: (texts, calculation) =>
      join(
        [
          constant({ kind: 'text', value: '' }),
          constant({ kind: 'bool', value: true }),
          ...texts,
        ],
        calculation,
      ),
  },

  TEXTJOIN: { signature: joinValues.signature, readsOrder: true, call: join },
};
