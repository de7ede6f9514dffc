import type { Background } from '../../src/ports/Background';

/** A computer never pauses the app. */
export const standInBackground: Background = { keepWorking: work => work() };
