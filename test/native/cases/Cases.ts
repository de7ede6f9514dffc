import type { Guest } from '../withGuest';

/** Each runs against a process of its own, and fails by throwing. */
export type Cases = Record<string, (guest: Guest) => Promise<void>>;
