import type { Notation, NotationFit } from '../../../ports/records/sheet';
import type { Database, QueryOptions } from '../../engine/Database';
import { FLAG } from '../rowColumns';
import { datePrecisionSql } from './dateSql';
import { numberSizeSql } from './numberSql';
import { isDateNotation } from './readings';
import { tellsTypeSql, valueSql } from './valueSql';

/** How the different texts of one column fare under each notation. */
export interface Census {
  column: number;
  texts: number;
  /** The texts that look like dates of some kind. */
  dateLike: number;
  /** Only the notations that read at least one text. */
  fits: Partial<Record<Notation, NotationFit & { texts: number }>>;
  /** A text that two notations read differently. */
  doubt: string | null;
}

export interface CensusRequest {
  from: string;
  /** Each column's index and the expression for its text. */
  texts: [column: number, text: string][];
  notations: readonly Notation[];
}

type CensusRow = [number, number, number, string | null, ...number[]];

/** Columns that hold only blanks and placeholders are left out. */
export async function takeCensus(
  database: Database,
  request: CensusRequest,
  options: QueryOptions,
): Promise<Census[]> {
  const { notations, texts } = request;
  if (!notations.includes('iso')) {
    return count(database, request, options);
  }

  // Spelled dates take longest to plan, and read whatever `iso` reads as it does.
  const quick = notations.filter(
    notation => notation !== 'dmy' && notation !== 'mdy',
  );
  const censuses = await count(
    database,
    { ...request, notations: quick },
    options,
  );
  const settled = censuses
    .filter(
      census =>
        census.dateLike < census.texts ||
        census.fits.iso?.texts === census.texts,
    )
    .map(({ fits, ...census }) => ({
      ...census,
      fits: { ...fits, dmy: fits.iso, mdy: fits.iso },
    }));
  if (settled.length === censuses.length) {
    return settled;
  }

  const done = new Set(settled.map(({ column }) => column));
  const rest = texts.filter(([column]) => !done.has(column));
  return [
    ...settled,
    ...(await count(database, { ...request, texts: rest }, options)),
  ];
}

async function count(
  database: Database,
  request: CensusRequest,
  options: QueryOptions,
): Promise<Census[]> {
  const rows = await database.rows<CensusRow>(censusSql(request), options);

  return rows.map(([column, texts, dateLike, doubt, ...measures]) => {
    const fits: Census['fits'] = {};

    request.notations.forEach((notation, at) => {
      const [fitting, precision, digits] = measures.slice(at * 3);
      if (fitting > 0) {
        fits[notation] = { texts: fitting, precision, digits };
      }
    });

    return { column, texts, dateLike, doubt, fits };
  });
}

/** Stacks the columns, so that the patterns are compiled once for them all. */
function censusSql({ from, texts, notations }: CensusRequest): string {
  // Listed first, or `unnest` would carry every column along with each cell.
  const listed = `SELECT ${FLAG}, [${texts.map(([, text]) => text).join(', ')}] AS cells FROM ${from}`;
  const stacked = `SELECT DISTINCT ${FLAG},
    unnest([${texts.map(([column]) => column).join(', ')}]) AS col, unnest(cells) AS cell
    FROM (${listed})`;

  const sorted = String.raw`SELECT col, cell,
    regexp_matches(cell, '^\D{0,24}[0-9０-９]') AS has_digit,
    regexp_matches(cell, '(?i)^\D{0,24}\d+(?:[-/.年년] ?\d+[-/.月월] ?|[-/.,a-z ]{2,16}|[-/ ])\d') AS has_date_parts
    FROM (${stacked}) WHERE ${tellsTypeSql('cell')}`;

  const values = notations.map(
    notation => `${widestSql(notation)} AS as_${notation}`,
  );

  return `SELECT col, count(*), count(*) FILTER (has_date_parts),
    min(cell) FILTER (${doubtSql(notations)}),
    ${notations.flatMap(measuresSql).join(', ')}
    FROM (SELECT col, cell, has_date_parts, ${values.join(', ')} FROM (${sorted}))
    GROUP BY col`;
}

function widestSql(notation: Notation): string {
  if (notation === 'bool') {
    return `CASE WHEN NOT has_digit THEN ${valueSql('cell', notation)} END`;
  }

  return isDateNotation(notation)
    ? `CASE WHEN has_date_parts THEN ${valueSql('cell', `${notation}:zoned`)} END`
    : `CASE WHEN has_digit THEN ${valueSql('cell', `${notation}:float`)} END`;
}

function measuresSql(notation: Notation): string[] {
  const { precision, digits } = sizeSql(notation);
  const most = (measure: string) =>
    `max(CASE WHEN as_${notation} IS NOT NULL THEN ${measure} END)`;

  return [`count(as_${notation})`, most(precision), most(digits)];
}

function sizeSql(notation: Notation) {
  if (notation === 'bool') {
    return { precision: '0', digits: '0' };
  }

  return isDateNotation(notation)
    ? { precision: datePrecisionSql('cell'), digits: '0' }
    : numberSizeSql('cell', notation);
}

function doubtSql(notations: readonly Notation[]): string {
  const differ = (a: Notation, b: Notation) =>
    notations.includes(a) && notations.includes(b)
      ? `as_${a} <> as_${b}`
      : 'false';

  // Everyone who writes dates with dots puts the day first.
  return String.raw`${differ('point', 'comma')}
    OR (${differ('dmy', 'mdy')} AND NOT regexp_matches(cell, '^\D*\d+\.'))`;
}
