import { sum } from 'd3-array';
import { t } from '../../../../i18n';
import { sqlText, sqlTextList } from '../../../engine/sql';
import type { ImportTools } from '../../Format';
import { checkColumnCount } from '../../limits';
import type { Segment } from '../../sources/Segment';
import { SPLIT_KEYS, type Orientation } from './guessOrientations';
import { stageFrame } from './stageFrame';

/** A staged frame, from which any range of rows can be read as JSON records. */
export interface Frame {
  rowCount: number;
  /** The approximate size of all the records. */
  byteCount: number;
  /** Set when each record is an array of cells. */
  columnNames?: string[];
  /** The table that `stageFrame` made. */
  entriesSql: string;
  /** An aggregate that makes a record of the entries at one position. */
  recordSql: string;
}

/** One column's entries or, in a frame of rows, all of them. */
interface Series {
  index: number;
  /** As JSON. */
  key: string;
  length: number;
  byteCount: number;
  /** Equal for series that have the same row labels in the same order. */
  labelsHash: string;
  /** The entries have keys other than 0, 1, 2… */
  hasLabels: boolean;
  /** The values are 0, 1, 2… */
  isRange: boolean;
  isNestedList: boolean;
}

type SeriesRow = [string, number, number, string, boolean, boolean, boolean];
type Records = Pick<Frame, 'rowCount' | 'columnNames' | 'recordSql'>;

/** Stages the frame once per job. Resolves with null if the source is no such frame. */
export function loadFrame(
  segment: Segment,
  orientation: Orientation,
  tools: ImportTools,
): Promise<Frame | null> {
  const cacheKey = JSON.stringify(['frame', segment.range, orientation]);

  return tools.shared(cacheKey, async () => {
    const entriesSql = await stageFrame(segment, orientation, tools);
    if (!entriesSql) {
      return null;
    }

    const series = await describeSeries(entriesSql, tools);
    const byteCount = sum(
      series,
      each => each.byteCount + each.key.length * each.length,
    );
    const records =
      orientation === 'rows'
        ? planRows(series)
        : ((await planSplit(series, entriesSql, tools)) ?? planColumns(series));

    return records?.rowCount ? { ...records, byteCount, entriesSql } : null;
  });
}

async function describeSeries(
  entriesSql: string,
  { database, signal }: ImportTools,
): Promise<Series[]> {
  const rows = await database.rows<SeriesRow>(
    `SELECT
      coalesce(any_value(key) FILTER (position < 0), ''),
      count(value),
      coalesce(sum(strlen(value)), 0)::BIGINT,
      bit_xor(hash(concat(position, CASE WHEN position >= 0 THEN key END)))::VARCHAR,
      bool_or(position >= 0 AND key <> concat('"', position, '"')) IS TRUE,
      bool_and(replace(value, ' ', '') = position::VARCHAR) FILTER (key IS NULL) IS TRUE,
      bool_or(key IS NULL AND (value LIKE '{%' OR value LIKE '[%')) IS TRUE
    FROM ${entriesSql} GROUP BY series ORDER BY series`,
    { lane: 'chunk', signal },
  );

  return rows.map((row, index) => {
    const [
      key,
      length,
      byteCount,
      labelsHash,
      hasLabels,
      isRange,
      isNestedList,
    ] = row;
    return {
      index,
      key,
      length,
      byteCount,
      labelsHash,
      hasLabels,
      isRange,
      isNestedList,
    };
  });
}

/** `{"0": {"a": 1}, "1": {"a": 2}}` */
function planRows([rows, ...others]: Series[]): Records | null {
  if (others.length > 0) {
    return null;
  }

  const value = 'first(value)';
  const valueKey = sqlText(
    `,${JSON.stringify(t('formats.json.valueColumn'))}:`,
  );
  const labelledRecord = String.raw`'{' || ${buildLabelSql()} || CASE
    WHEN regexp_matches(${value}, '^\{ *"') THEN ',' || substr(${value}, 2)
    ELSE ${valueKey} || ${value} || '}' END`;

  return {
    rowCount: rows.length,
    recordSql: rows.hasLabels ? labelledRecord : value,
  };
}

/** `{"a": {"0": 1, "1": 2}}` or `{"a": [1, 2]}` */
function planColumns(columns: Series[]): Records | null {
  const [{ length, labelsHash, hasLabels }] = columns;
  const isRectangular = columns.every(
    column => column.labelsHash === labelsHash,
  );

  // Lists of records can have the length of another list by chance.
  const nestedCount = columns.filter(column => column.isNestedList).length;
  if (!isRectangular || nestedCount * 2 >= columns.length) {
    return null;
  }

  const label = hasLabels ? `${buildLabelSql()} || ','` : "''";
  const key = `${sqlTextList(columns.map(column => column.key))}[series + 1]`;
  // The `chunk` lane scans in file order, and ORDER BY would be many times slower.
  const cells = `string_agg(${key} || ':' || value, ',')`;

  return { rowCount: length, recordSql: `'{' || ${label} || ${cells} || '}'` };
}

/** `{"columns": ["a"], "index": [0, 1], "data": [[1], [2]]}` */
async function planSplit(
  series: Series[],
  entriesSql: string,
  { database, signal }: ImportTools,
): Promise<Records | null> {
  const [names, labels, data] = SPLIT_KEYS.map(key =>
    series.find(each => each.key === JSON.stringify(key)),
  );
  const isSplit =
    series.length === SPLIT_KEYS.length &&
    names &&
    labels &&
    data?.isNestedList;
  if (!isSplit || labels.length !== data.length) {
    return null;
  }

  checkColumnCount(names.length);
  const nameRows = await database.rows<[string]>(
    `SELECT coalesce(value ->> '$', '') FROM ${entriesSql}
    WHERE series = ${names.index} AND position >= 0 ORDER BY position`,
    { lane: 'chunk', signal },
  );
  const [label, cells] = [labels, data].map(
    ({ index }) => `first(value) FILTER (series = ${index})`,
  );

  return labels.isRange
    ? { rowCount: data.length, columnNames: nameRows.flat(), recordSql: cells }
    : {
        rowCount: data.length,
        columnNames: [t('formats.json.labelColumn'), ...nameRows.flat()],
        recordSql: `'[' || ${label} || ',' || substr(${cells}, 2)`,
      };
}

/** A row's label as a member. Column names are trimmed, so the space only keeps the key unique. */
function buildLabelSql(): string {
  const key = JSON.stringify(`${t('formats.json.labelColumn')} `);
  return `${sqlText(`${key}:`)} || first(key)`;
}
