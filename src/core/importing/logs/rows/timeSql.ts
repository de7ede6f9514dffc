import { sqlTextList } from '../../../engine/sql';
import { YEARLESS_STAMP } from '../definitions/stamps';

/** A stamp with no year is first read in a leap year. */
const LEAP_YEAR = 2000;

/** The TIMESTAMP that the captured parts of a stamp spell, in UTC if zoned. */
export function timeSql(stamps: string[], mayLackYear: boolean): string {
  // Each format that fails is slow, so both of ISO's spellings take the first.
  const text = stamps.length > 1 ? `replace("time", 'T', ' ')` : '"time"';
  const dated = `try_strptime(${text}, ${sqlTextList(stamps)})`;
  const local = mayLackYear
    ? `CASE WHEN "time" < 'A' THEN ${dated} ELSE ${yearlessSql()} END`
    : dated;

  const fraction = `coalesce(rpad(fraction, 6, '0')::BIGINT, 0)`;
  const offset = 'zone_number // 100 * 60 + zone_number % 100';

  return `make_timestamp(epoch_us(${local}) + ${fraction} - (${offset}) * 60000000)`;
}

/** `-0330` as -330. A named zone is UTC. `timeSql` reads it as `zone_number`. */
export const ZONE_NUMBER_SQL = `CASE WHEN zone < 'A'
  THEN TRY_CAST(replace(zone, ':', '') AS BIGINT) ELSE 0 END AS zone_number`;

function yearlessSql(): string {
  const stamp = `try_strptime('${LEAP_YEAR} ' || "time", '%Y ${YEARLESS_STAMP}')`;
  const year = `coalesce("year"::INT,
    year(year_start) + (dayofyear(${stamp}) < dayofyear(year_start))::INT)`;

  return `${stamp} + to_years((${year} - ${LEAP_YEAR})::INT)`;
}
