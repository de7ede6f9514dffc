import { format as formatWithPattern } from 'numfmt';
import type { CellValue } from '../../../ports/records/edit';
import { sqlText } from '../../engine/sql';
import { fail, fault } from '../faults';
import { constant, requireFixed, requireNoError } from '../Operand';
import { NUMBER, TEXT } from '../sql/coercions';
import { toFifteenDigits } from '../sql/numberText';
import type { Scope } from '../sql/Scope';
import { LAST_SERIAL, SECONDS_A_DAY, timestampOf } from '../sql/serials';
import { choose, has, type Value } from '../sql/Value';
import { checked, type FunctionTable, type Outcome } from './define';

/** Writes a number in one pattern, in SQL. */
type Writer = (number: string, scope: Scope) => Outcome;

const DATE_CODES: Partial<Record<string, string>> = {
  yyyy: '%Y',
  yy: '%y',
  mmmm: '%B',
  mmm: '%b',
  mm: '%m',
  m: '%-m',
  dddd: '%A',
  ddd: '%a',
  dd: '%d',
  d: '%-d',
  hh: '%H',
  h: '%-H',
  ss: '%S',
  s: '%-S',
  'am/pm': '%p',
};

const DATE_CODE = /am\/pm|y+|m+|d+|h+|s+/g;
const DIGIT_PATTERN = /^([$€£]?)(#,##0|0+)(?:\.(0{1,9}))?(%?)$/;

/** For patterns such as `yyyy-mm` and `h:mm AM/PM`. */
function dateWriter(written: string): Writer | null {
  const pattern = written.toLowerCase();
  const codes: string[] = pattern.match(DATE_CODE) ?? [];
  const isPlain = /^[-/:, .]*$/.test(pattern.replace(DATE_CODE, ''));

  if (
    !isPlain ||
    codes.length === 0 ||
    !codes.every(code => DATE_CODES[code])
  ) {
    return null;
  }

  const specifiers = codes.map((code, at) => {
    const specifier = DATE_CODES[code] ?? '';
    const isMinutes = codes[at - 1]?.[0] === 'h' || codes[at + 1]?.[0] === 's';
    const timed = isMinutes ? specifier.replace('m', 'M') : specifier;

    return codes.includes('am/pm') ? timed.replace('H', 'I') : timed;
  });
  const template = sqlText(
    pattern.replace(DATE_CODE, () => specifiers.shift() ?? ''),
  );

  return (serial, { bind }) => {
    const rounded = bind(
      `round(${serial} * ${SECONDS_A_DAY}) / ${SECONDS_A_DAY}`,
    );

    return {
      text: `strftime(${timestampOf(rounded)}, ${template})`,
      checks: [
        [`${serial} < 0 OR ${rounded} >= ${LAST_SERIAL + 1}`, 'notDate'],
      ],
    };
  };
}

/** For patterns such as `00000`, `0.0%` and `$#,##0.00`. */
function digitWriter(pattern: string): Writer | null {
  const [, currency, whole, decimals = '', percent] =
    DIGIT_PATTERN.exec(pattern) ?? [];
  if (!whole) {
    return null;
  }

  const places = decimals.length;
  const width = whole.length + (places > 0 ? places + 1 : 0);
  const layout = whole.includes(',') ? ',' : `0${width}`;

  return (number, { bind }) => {
    const scaled = bind(`${number} * 1e${places + (percent ? 2 : 0)}`);
    const rounded = bind(`round(${toFifteenDigits(scaled)}) / 1e${places}`);

    return {
      text: `CASE WHEN ${rounded} < 0 THEN '-' ELSE '' END
        || format('${currency}{:${layout}.${places}f}${percent}', abs(${rounded}))`,
    };
  };
}

/** Text that spells a number is formatted as one. Other text and logicals are not. */
function formattable(value: Value, scope: Scope): Value {
  const { sql, error } = NUMBER(value, scope);
  const isText = `${has(value, 'bool')} OR ${has({ error }, 'error')}`;

  return choose(
    [
      [has(value, 'error'), { error: value.error }],
      [isText, { text: TEXT(value, scope).sql }],
    ],
    { number: sql },
    scope,
  );
}

function withNumfmt(
  pattern: string,
  input: string | number | boolean,
): CellValue {
  const options = { dateSpanLarge: false, dateErrorThrows: true };

  try {
    return {
      kind: 'text',
      value: pattern && formatWithPattern(pattern, input, options),
    };
  } catch {
    return fault('badArgument');
  }
}

export const TEXT_FORMAT: FunctionTable = {
  /** Plain patterns run in the engine. The rest need numfmt, one value at a time. */
  TEXT: {
    signature: 'value, pattern',
    async call([operand, written], calculation) {
      const input = await calculation.map([operand], ([value], scope) =>
        formattable(value, scope),
      );
      requireNoError(input);

      const pattern = await calculation.option<string>(written, TEXT, '');
      const write = dateWriter(pattern) ?? digitWriter(pattern);

      if (write) {
        return calculation.map([input], ([{ number, ...others }], scope) =>
          number
            ? choose(
                [
                  [
                    `${number} IS NOT NULL`,
                    checked(write(number, scope), [], scope),
                  ],
                ],
                others,
                scope,
              )
            : others,
        );
      }

      requireFixed(input);
      const { known } = input;
      if (!known || !('value' in known)) {
        fail('manyValues');
      }
      return constant(withNumfmt(pattern, known.value));
    },
  },
};
