import type { Calculation } from '../Calculation';
import { fail } from '../faults';
import { requireNoError, type Operand } from '../Operand';
import { isBlank } from '../ranges/criteria';
import { DAY, noLogical, WHOLE } from '../sql/coercions';
import { monthStart, partsOf } from '../sql/serials';
import { count } from './aggregates';
import { scalar, type FunctionTable } from './define';
import { itemsOf, reduce, type Take } from './reduce';

// Serial 0 is a Saturday, so a serial's remainder by 7 names its weekday.
const MONDAY = 2;

const ISO_WEEKS = 21;
const MAX_HOLIDAYS = 10_000;

/** The remainder of the day that starts the week, for Excel's numbered systems. */
function weekStart(system: string): string {
  return `CASE WHEN ${system} IN (1, 2) THEN ${system}
    WHEN ${system} BETWEEN 11 AND 17 THEN ${system} - 9 END`;
}

function daysIntoWeek(serial: string, start: string | number): string {
  return `((${serial} + 14 - ${start}) % 7)`;
}

function newYear(serial: string): string {
  return `${monthStart(`${partsOf(serial).year} * 12`)}::BIGINT`;
}

function weekdaysBefore(serial: string): string {
  return `(${serial} // 7 * 5 + greatest(${serial} % 7 - ${MONDAY}, 0))`;
}

const takeDays: Take = (value, _, scope) => {
  const { sql, error } = noLogical(DAY)(value, scope);
  return { sql: `CASE WHEN NOT ${isBlank(value)} THEN ${sql} END`, error };
};

/** The holidays that fall on weekdays, as an SQL list. */
async function holidayList(calculation: Calculation, holidays: Operand) {
  const { sql } = itemsOf([holidays], takeDays);
  requireNoError(await reduce(calculation, [holidays], takeDays, count));

  const days = await calculation.rows<[number]>(
    `SELECT DISTINCT item FROM (${sql})
     WHERE item % 7 >= ${MONDAY} LIMIT ${MAX_HOLIDAYS + 1}`,
  );
  return days.length > MAX_HOLIDAYS
    ? fail('badArgument')
    : `[${days.join(', ')}]`;
}

const workdaysWithout = (holidays: string) =>
  scalar('start, end', [noLogical(DAY)], ([start, end], { bind }) => {
    const first = bind(`least(${start}, ${end})`);
    const afterLast = bind(`greatest(${start}, ${end}) + 1`);
    const daysOff = `len(list_filter(${holidays}::BIGINT[],
      lambda holiday: holiday >= ${first} AND holiday < ${afterLast}))`;

    return {
      number: `(${weekdaysBefore(afterLast)} - ${weekdaysBefore(first)} - ${daysOff})
        * CASE WHEN ${start} > ${end} THEN -1 ELSE 1 END`,
    };
  });

export const WEEKS: FunctionTable = {
  WEEKDAY: scalar(
    'date, [system]',
    [DAY, WHOLE],
    ([serial, system = '1'], { bind }) => {
      const weekday =
        bind(`CASE WHEN ${system} = 3 THEN ${daysIntoWeek(serial, MONDAY)}
      ELSE ${daysIntoWeek(serial, weekStart(system))} + 1 END`);

      return {
        number: weekday,
        checks: [[`${weekday} IS NULL`, 'outOfDomain']],
      };
    },
  ),

  WEEKNUM: scalar(
    'date, [system]',
    [noLogical(DAY), noLogical(WHOLE)],
    ([serial, system = '1'], { bind }) => {
      const thursday = bind(`${serial} - ${daysIntoWeek(serial, MONDAY)} + 3`);
      const first = bind(newYear(serial));

      const days = bind(`CASE WHEN ${system} = ${ISO_WEEKS}
        THEN ${thursday} - ${newYear(thursday)}
        ELSE ${serial} - ${first} + ${daysIntoWeek(first, weekStart(system))} END`);

      return {
        number: `${days} // 7 + 1`,
        checks: [[`${days} IS NULL`, 'outOfDomain']],
      };
    },
  ),

  NETWORKDAYS: {
    signature: 'start, end, [holidays]',
    async call([start, end, holidays], calculation) {
      const daysOff = holidays
        ? await holidayList(calculation, holidays)
        : '[]';
      return workdaysWithout(daysOff).call([start, end], calculation);
    },
  },
};
