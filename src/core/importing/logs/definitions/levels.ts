/** The words that logs rank their entries by. */
export const LEVELS = {
  error: [
    'error',
    'err',
    'critical',
    'crit',
    'alert',
    'emerg',
    'fatal',
    'panic',
    'severe',
  ],
  warning: ['warning', 'warn'],
  other: ['notice', 'info', 'debug', 'trace', 'verbose', 'fine'],
};

export const ALL_LEVELS = Object.values(LEVELS).flat();
