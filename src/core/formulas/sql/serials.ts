// Excel counts days from 1900, and takes day 60 for a 29 February that never was.

export const EPOCH = "DATE '1899-12-30'";
export const UNIX_EPOCH_SERIAL = 25_569;

export const SECONDS_A_DAY = 86_400;

/** 31 December 9999. */
export const LAST_SERIAL = 2_958_465;

/** The DOUBLE for a DATE or TIMESTAMP. */
export function serialOf(moment: string): string {
  return `((epoch_us(${moment}) - epoch_us(${EPOCH})) / ${SECONDS_A_DAY}e6
    - (${moment} < DATE '1900-03-01')::INTEGER)`;
}

/** The DATE for a whole serial in range. */
function dateOf(serial: string): string {
  return `(${EPOCH} + (${serial} + (${serial} < 60)::INTEGER)::INTEGER)`;
}

/** The TIMESTAMP for a serial, to the millisecond. NULL outside years 1 to 9999. */
export function timestampOf(serial: string): string {
  const days = `${serial} + (${serial} < 60)::INTEGER - ${UNIX_EPOCH_SERIAL}`;

  return `CASE WHEN ${serial} > -693595 AND ${serial} < ${LAST_SERIAL + 1}
    THEN epoch_ms(((${days}) * ${SECONDS_A_DAY}e3)::BIGINT) END`;
}

export function partsOf(serial: string) {
  const date = dateOf(`greatest(${serial}, 1)`);

  return {
    year: `year(${date})`,
    month: `month(${date})`,
    day: `CASE ${serial} WHEN 0 THEN 0 WHEN 60 THEN 29 ELSE day(${date}) END`,
  };
}

/** The serial of a month's first day, counting months from year 0. */
export function monthStart(months: string): string {
  const month = `least(greatest(${months}, 12), 240000)`;
  return serialOf(`make_date(${month} // 12, ${month} % 12 + 1, 1)`);
}
