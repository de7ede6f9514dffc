import { format as formatDate } from 'date-fns/format';
import { DAY, MOMENT, noLogical, TEXT, WHOLE } from '../sql/coercions';
import { serialFromText } from '../sql/numberText';
import {
  LAST_SERIAL,
  monthStart,
  partsOf,
  SECONDS_A_DAY,
  serialOf,
} from '../sql/serials';
import { scalar, type FunctionTable, type Outcome } from './define';

function asDate(serial: string): Outcome {
  return {
    number: serial,
    format: 'date',
    checks: [[`${serial} NOT BETWEEN 0 AND ${LAST_SERIAL}`, 'dateOutOfRange']],
  };
}

/** Months since year 0. */
function monthsAt(serial: string): string {
  const { year, month } = partsOf(serial);
  return `(${year} * 12 + ${month} - 1)`;
}

const datePart = (part: 'year' | 'month' | 'day') =>
  scalar('date', [DAY], ([serial]) => ({ number: partsOf(serial)[part] }));

const timePart = (seconds: number, limit: number) =>
  scalar('time', [MOMENT], ([serial]) => ({
    number: `round(${serial} * ${SECONDS_A_DAY})::BIGINT // ${seconds} % ${limit}`,
  }));

/** By the device's own clock and time zone. */
const present = (format: 'date' | 'datetime', pattern: string) =>
  scalar('', [], () => ({
    number: serialOf(`TIMESTAMP '${formatDate(new Date(), pattern)}'`),
    format,
  }));

export const DATES: FunctionTable = {
  DATE: scalar('year, month, day', [WHOLE], ([year, month, day], { bind }) => {
    const fullYear = `${year} + CASE WHEN ${year} < 1900 THEN 1900 ELSE 0 END`;
    const months = bind(`(${fullYear}) * 12 + ${month} - 1`);

    return asDate(
      bind(`CASE WHEN ${year} BETWEEN 0 AND 9999
        THEN ${monthStart(months)} + ${day} - 1 ELSE -1 END`),
    );
  }),

  TIME: scalar(
    'hour, minute, second',
    [WHOLE],
    ([hour, minute, second], { bind }) => {
      const seconds = bind(`${hour} * 3600 + ${minute} * 60 + ${second}`);

      return {
        number: `${seconds} % ${SECONDS_A_DAY} / ${SECONDS_A_DAY}`,
        format: 'time',
        checks: [
          [
            `${seconds} < 0 OR greatest(${hour}, ${minute}, ${second}) > 32767`,
            'outOfDomain',
          ],
        ],
      };
    },
  ),

  TODAY: present('date', 'yyyy-MM-dd'),
  NOW: present('datetime', 'yyyy-MM-dd HH:mm:ss'),

  YEAR: datePart('year'),
  MONTH: datePart('month'),
  DAY: datePart('day'),
  HOUR: timePart(3600, 24),
  MINUTE: timePart(60, 60),
  SECOND: timePart(1, 60),

  DATEVALUE: scalar('text', [TEXT], ([text], { bind, values: [value] }) => {
    // A date column was text in its file, so it is taken as well.
    const stored = (value.format && value.number) ?? 'NULL';
    const serial = bind(`coalesce(${stored}, ${serialFromText(text)})`);

    return {
      number: `floor(${serial})`,
      format: 'date',
      checks: [[`${serial} IS NULL`, 'notDate']],
    };
  }),

  DAYS: scalar('end, start', [DAY], ([end, start]) => ({
    number: `${end} - ${start}`,
  })),

  EDATE: scalar(
    'start, months',
    [noLogical(DAY), noLogical(WHOLE)],
    ([start, months], { bind }) => {
      const month = bind(`${monthsAt(start)} + ${months}`);
      const sameDay = `${monthStart(month)} + ${partsOf(start).day}`;

      return asDate(
        bind(`least(${sameDay}, ${monthStart(`${month} + 1`)}) - 1`),
      );
    },
  ),

  EOMONTH: scalar(
    'start, months',
    [noLogical(DAY), noLogical(WHOLE)],
    ([start, months], { bind }) => {
      const nextMonth = bind(`${monthsAt(start)} + ${months} + 1`);
      return asDate(bind(`${monthStart(nextMonth)} - 1`));
    },
  ),

  DATEDIF: scalar(
    'start, end, unit',
    [DAY, DAY, TEXT],
    ([start, end, unit], { bind }) => {
      const [firstDay, lastDay] = [start, end].map(each =>
        bind(partsOf(each).day),
      );
      const firstMonth = bind(monthsAt(start));
      const months = bind(
        `${monthsAt(end)} - ${firstMonth} - (${lastDay} < ${firstDay})::INTEGER`,
      );
      const daysAfter = (whole: string) =>
        `${end} - (${monthStart(bind(`${firstMonth} + ${whole}`))} + ${firstDay} - 1)`;

      const result = bind(`CASE upper(${unit})
      WHEN 'D' THEN ${end} - ${start}
      WHEN 'M' THEN ${months}
      WHEN 'Y' THEN ${months} // 12
      WHEN 'YM' THEN ${months} % 12
      WHEN 'MD' THEN ${daysAfter(months)}
      WHEN 'YD' THEN ${daysAfter(`${months} // 12 * 12`)} END`);

      return {
        number: result,
        checks: [
          [`${start} > ${end}`, 'datesReversed'],
          [`${result} IS NULL`, 'outOfDomain'],
        ],
      };
    },
  ),
};
