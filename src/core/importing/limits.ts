export const MAX_COLUMNS = 5000;

/** The most that one row, and so one cell, may hold. */
export const MAX_RECORD_BYTES = 16_000_000;
