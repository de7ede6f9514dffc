import { UTCDate } from '@date-fns/utc';
import { add } from 'date-fns/add';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { Duration } from 'date-fns';
import type { Reading } from '../../../ports/records/sheet';

/** A stretch of time. `end` is excluded. */
export interface Period {
  start: Date;
  end: Date;
}

const PLAIN_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const GROUPED_BY_COMMAS = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const GROUPED_BY_POINTS = /^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;

// Two-digit years run from 1950 to 2049, as they do in an import.
const CENTURY_MIDDLE = 2000;

type PeriodFormat = [format: string, unit: keyof Duration];

const LONG_PERIODS: PeriodFormat[] = [
  ['yyyy', 'years'],
  ['yyyy-M', 'months'],
  ['MMMM yyyy', 'months'],
];

const DAYS = [
  'yyyy-M-d',
  'yyyy/M/d',
  'd.M.yyyy',
  'd MMMM yyyy',
  'd-MMM-yyyy',
  'MMMM d, yyyy',
];

const CLOCKS: PeriodFormat[] = [
  ['', 'days'],
  [' H', 'hours'],
  [' H:mm', 'minutes'],
  [' H:mm:ss', 'seconds'],
  [' h:mm a', 'minutes'],
  [' h:mm:ss a', 'seconds'],
];

/**
 * A typed number as digits, so that none is lost: `1,500`, `1,5` or `15%`.
 * Its marks mean what they mean in a column with this reading.
 */
export function parseNumber(typed: string, reading?: Reading): string | null {
  const percent = /^([^%e]+)%\s*$/i.exec(typed);
  if (percent) {
    const hundredths = parseNumber(percent[1], reading);
    return hundredths && String(Number(`${hundredths}e-2`));
  }

  const [grouped, separator] = reading?.startsWith('comma')
    ? [GROUPED_BY_POINTS, '.']
    : [GROUPED_BY_COMMAS, ','];

  const bare = typed.replace(/[\s$€£¥]/g, '').replace('−', '-');
  const ungrouped = grouped.test(bare) ? bare.replaceAll(separator, '') : bare;
  const digits = ungrouped.replace(',', '.');

  return PLAIN_NUMBER.test(digits) && Number.isFinite(Number(digits))
    ? digits
    : null;
}

/** A typed date stands for all of its last unit: `2025-03` is the whole month. */
export function parsePeriod(typed: string, reading?: Reading): Period | null {
  const text = typed.trim().replace(/(\d)T(\d)/, '$1 $2');
  const moments = [...getColumnDateFormats(reading), ...DAYS].flatMap(day =>
    CLOCKS.map(([clock, unit]): PeriodFormat => [day + clock, unit]),
  );

  for (const [format, unit] of [...LONG_PERIODS, ...moments]) {
    const start = parse(text, format, new UTCDate(CENTURY_MIDDLE, 0));

    // A short year, as in 3/4/25, would be read as one of the first century.
    if (isValid(start) && start.getFullYear() >= 1000) {
      return { start, end: add(start, { [unit]: 1 }) };
    }
  }

  return null;
}

/** `03/04/2025` has a meaning only where the column's own dates settle it. */
function getColumnDateFormats(reading: Reading = 'text'): string[] {
  const formats = {
    mdy: ['M d yyyy', 'M d yy'],
    dmy: ['d M yyyy', 'd M yy'],
    ymd: ['yyyy M d', 'yy M d'],
  }[reading.slice(0, 3)];

  return (formats ?? []).flatMap(format =>
    ['/', '-', '.'].map(separator => format.replaceAll(' ', separator)),
  );
}
