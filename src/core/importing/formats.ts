import { delimitedFormat } from './delimited/delimitedFormat';
import type { Format } from './Format';

/** A file is read by the first format that recognises it. */
export const FORMATS: Format[] = [delimitedFormat];
