import { UTCDate } from '@date-fns/utc';
import { add } from 'date-fns/add';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { Duration } from 'date-fns';

/** A stretch of time. `end` is excluded. */
export interface Period {
  start: Date;
  end: Date;
}

const PLAIN_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

const DAY_FORMATS = [
  'yyyy-M-d',
  'yyyy/M/d',
  'd.M.yyyy',
  'd MMMM yyyy',
  'MMMM d, yyyy',
];

const PERIOD_FORMATS: [string, keyof Duration][] = [
  ['yyyy', 'years'],
  ['yyyy-M', 'months'],
  ['MMMM yyyy', 'months'],
  ...DAY_FORMATS.flatMap((day): [string, keyof Duration][] => [
    [day, 'days'],
    [`${day} H`, 'hours'],
    [`${day} H:mm`, 'minutes'],
    [`${day} H:mm:ss`, 'seconds'],
  ]),
];

/** A typed number as digits, so that none is lost: `1,500`, `1,5` or `15%`. */
export function parseNumber(typed: string): string | null {
  const percent = /^([^%e]+)%\s*$/i.exec(typed);
  if (percent) {
    const hundredths = parseNumber(percent[1]);
    return hundredths && String(Number(`${hundredths}e-2`));
  }

  const bare = typed.replace(/[\s$€£¥]/g, '').replace('−', '-');
  const digits = GROUPED_NUMBER.test(bare)
    ? bare.replaceAll(',', '')
    : bare.replace(',', '.');

  return PLAIN_NUMBER.test(digits) && Number.isFinite(Number(digits))
    ? digits
    : null;
}

/** A typed date stands for all of its last unit: `2025-03` is the whole month. */
export function parsePeriod(typed: string): Period | null {
  const text = typed.trim().replace(/(\d)T(\d)/, '$1 $2');

  for (const [format, unit] of PERIOD_FORMATS) {
    const start = parse(text, format, new UTCDate(0));

    // A short year, as in 3/4/25, would be read as one of the first century.
    if (isValid(start) && start.getFullYear() >= 1000) {
      return { start, end: add(start, { [unit]: 1 }) };
    }
  }

  return null;
}
