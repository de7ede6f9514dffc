import { z } from 'zod';

// What one Longsheet says to another.

const wordSchema = z.string().regex(/^\w+$/);
const countSchema = z.int().nonnegative();

export const refusalShape = z.object({ error: z.string().max(300) });

export const pairingShape = z.object({
  token: wordSchema,
  deviceName: z.string(),
});

export const listingShape = z.object({
  sheets: z.array(
    z.object({
      id: wordSchema,
      name: z.string(),
      rowCount: countSchema,
      byteSize: countSchema,
    }),
  ),
});

export const offerShape = z.object({
  id: wordSchema,
  name: z.string(),
  size: countSchema,
  /** The index of a log sheet's `file` column. */
  fileColumn: countSchema.optional(),
  /** Totals and notes outside the data, which the file does not hold. */
  margin: z.array(
    z.object({ row: countSchema, col: countSchema, text: z.string() }),
  ),
});

export type Pairing = z.infer<typeof pairingShape>;
export type SharedSheet = z.infer<typeof listingShape>['sheets'][number];
export type Offer = z.infer<typeof offerShape>;
