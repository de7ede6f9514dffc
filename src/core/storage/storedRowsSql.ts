import { sum } from 'd3-array';
import type { Chunk, Column } from '../../ports/records/sheet';
import { readFilesSql, ROWS_PER_GROUP } from './chunkFiles';
import { layoutOf, slotsOf } from './layouts';
import { FLAG, LINE, ROW } from './rowColumns';
import { storedCellSql } from './storedCellSql';

/** Narrows a query to part of a sheet, so that only its chunks are opened. */
export interface SheetPart {
  /** Every column unless given. */
  columns?: readonly number[];
  /** Source rows: a range that excludes `end`, or a list. All unless given. */
  rows?: RowRange | readonly number[];
}

type RowRange = { start: number; end: number };

type ChunkFile = Pick<Chunk, 'fileName' | 'firstRow' | 'rowCount' | 'layout'>;

interface StoredRows {
  sheet: { columns: readonly Column[] };
  chunks: readonly ChunkFile[];
  folder: string;
}

/** Files that store the wanted columns alike, read together. */
interface Scan {
  chunks: ChunkFile[];
  where?: string;
}

type LayoutKey = (chunk: ChunkFile) => string;

const EVERY_ROW = { start: 0, end: Infinity };

/** A SELECT of the rows as imported, in file order, with the `rowColumns`. */
export function storedRowsSql(
  { sheet, chunks, folder }: StoredRows,
  { columns: wanted, rows = EVERY_ROW }: SheetPart = {},
): string {
  const columns = wanted
    ? [...new Set(wanted)].map(index => sheet.columns[index])
    : sheet.columns;

  const isRange = 'start' in rows;
  const scans = isRange
    ? rangeScans(chunks, rows, layoutKey(columns))
    : scatteredScans(chunks, rows, layoutKey(columns));
  if (scans.length === 0) {
    return noRowsSql(columns);
  }

  // The engine keeps the order of a flat union, but not of a nested one or of IN.
  const union = scans
    .map(scan => scanSql(scan, columns, folder))
    .join(' UNION ALL ');
  return `SELECT * FROM (${union})${isRange ? '' : ` ORDER BY ${ROW}`}`;
}

function rangeScans(
  chunks: readonly ChunkFile[],
  { start, end }: RowRange,
  keyOf: LayoutKey,
): Scan[] {
  const scans: Scan[] = [];

  for (const chunk of chunks) {
    const first = Math.max(start - chunk.firstRow, 0);
    const last = Math.min(end - chunk.firstRow, chunk.rowCount) - 1;
    const previous = scans[scans.length - 1];

    if (first > last) {
      continue;
    }
    if (last - first + 1 < chunk.rowCount) {
      scans.push({
        chunks: [chunk],
        where: `file_row_number BETWEEN ${first} AND ${last}`,
      });
    } else if (
      previous &&
      !previous.where &&
      keyOf(previous.chunks[0]) === keyOf(chunk)
    ) {
      previous.chunks.push(chunk);
    } else {
      scans.push({ chunks: [chunk] });
    }
  }

  return scans;
}

/**
 * A scan's filter holds for all of its files, so rows share a scan when they
 * lie in the same row group of each. That takes few scans and skips the rest.
 */
function scatteredScans(
  chunks: readonly ChunkFile[],
  rows: readonly number[],
  keyOf: LayoutKey,
): Scan[] {
  const bands = new Map<string, { chunk: ChunkFile; row: number }[]>();
  let at = 0;

  for (const row of [...rows].sort((a, b) => a - b)) {
    while (chunks[at] && row >= chunks[at].firstRow + chunks[at].rowCount) {
      at++;
    }

    const chunk = chunks[at];
    if (chunk && row >= chunk.firstRow) {
      const key = `${Math.floor((row - chunk.firstRow) / ROWS_PER_GROUP)} ${keyOf(chunk)}`;
      const band = bands.get(key) ?? [];

      band.push({ chunk, row });
      bands.set(key, band);
    }
  }

  return [...bands.values()].map(band => {
    const offsets = band
      .map(({ chunk, row }) => row - chunk.firstRow)
      .sort((a, b) => a - b);

    return {
      chunks: [...new Set(band.map(({ chunk }) => chunk))],
      where: `file_row_number BETWEEN ${offsets[0]} AND ${offsets[offsets.length - 1]}
        AND file_row_number IN (${[...new Set(offsets)].join(', ')})
        AND ${ROW} IN (${band.map(({ row }) => row).join(', ')})`,
    };
  });
}

function layoutKey(columns: readonly Column[]): LayoutKey {
  const keys = new Map<string, string>();

  return chunk => {
    let key = keys.get(chunk.layout);
    if (key === undefined) {
      const slots = slotsOf(chunk);
      key = layoutOf(columns.flatMap(({ index }) => slots[index] ?? []));
      keys.set(chunk.layout, key);
    }
    return key;
  };
}

function scanSql(
  { chunks, where }: Scan,
  columns: readonly Column[],
  folder: string,
): string {
  const slots = slotsOf(chunks[0]);
  const firstRow =
    chunks.length === 1
      ? chunks[0].firstRow
      : `[${chunks.map(chunk => chunk.firstRow).join(', ')}][file_index::BIGINT + 1]`;

  const selected = [
    `${firstRow} + file_row_number AS ${ROW}`,
    FLAG,
    LINE,
    ...columns.map(column => storedCellSql(column, slots[column.index])),
  ];
  const files = readFilesSql(
    chunks.map(chunk => `${folder}/${chunk.fileName}`),
    sum(chunks, chunk => chunk.rowCount),
  );

  return `SELECT ${selected.join(', ')} FROM ${files}${where ? ` WHERE ${where}` : ''}`;
}

function noRowsSql(columns: readonly Column[]): string {
  const selected = [
    `NULL::BIGINT AS ${ROW}`,
    `NULL::VARCHAR AS ${FLAG}`,
    `NULL::BIGINT AS ${LINE}`,
    ...columns.map(column => storedCellSql(column, undefined)),
  ];

  return `SELECT ${selected.join(', ')} WHERE false`;
}
