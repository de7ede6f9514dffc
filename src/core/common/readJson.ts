import type { ZodType } from 'zod';

/** The text's value, if it is JSON of the expected shape. */
export function readJson<T>(text: string, shape: ZodType<T>): T | undefined {
  try {
    return shape.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
