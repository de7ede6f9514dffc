import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

// Names keep their spaces and are never read as numbers.
const parser = new XMLParser({
  parseTagValue: false,
  trimValues: false,
  htmlEntities: true,
  ignoreAttributes: name => name !== 'Encoded',
});

/** Null when the text is not XML of that shape. */
export function parseXml<T>(text: string, shape: z.ZodType<T>): T | null {
  try {
    return shape.parse(parser.parse(text));
  } catch {
    return null;
  }
}

/** An element that occurs any number of times. */
export function many<T>(shape: z.ZodType<T>) {
  return z
    .preprocess(found => [found ?? []].flat(), z.array(shape))
    .default([]);
}

/** An element that holds others. Empty, it is parsed as text. */
export function group<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.preprocess(
    found => (typeof found === 'string' ? {} : found),
    z.object(shape),
  );
}
