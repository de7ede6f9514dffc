import { delimitedFormat } from './delimited/delimitedFormat';
import type { Format } from './Format';
import { jsonFormat } from './json/jsonFormat';
import { logFormat } from './logs/logFormat';
import { parquetFormat } from './parquet/parquetFormat';
import { workbookFormat } from './workbook/workbookFormat';

/** A file is read by the first format that recognises it. */
export const FORMATS: Format[] = [
  workbookFormat,
  parquetFormat,
  jsonFormat,
  logFormat,
  delimitedFormat,
];
