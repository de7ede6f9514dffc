import { customAlphabet } from 'nanoid/non-secure';

/** Safe as a file name on any disk, and inside an SQL name. Not a secret. */
export const newId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 16);
