import type { W3cDirectives } from '../../../../ports/records/log';
import { buildNestedSelectSql } from '../../../engine/buildNestedSelectSql';
import { sqlName, sqlText } from '../../../engine/sql';
import type { ImportTools } from '../../Format';
import {
  distinctColumns,
  logColumn,
  MESSAGE,
  splitFields,
  TIME,
  w3cColumns,
  ZONE,
} from '../logColumns';
import { entriesSql } from './entriesSql';
import type { LogRows, LogText, W3cSection } from './LogRows';

const { raw } = String;

const TOKENS = raw`list_transform(regexp_extract_all(entry, '("(?:[^"]|"")*"|\S+)(?:\s|$)', 1),
  lambda token: if(token LIKE '"%"', replace(token[2:-2], '""', '"'), token))`;

/** For each text, the `#Fields` and `#Date` lines in it. */
export async function findDirectives(
  texts: LogText[],
  { database, signal }: ImportTools,
): Promise<W3cSection[][]> {
  const rows = await database.rows<[number, number, string]>(
    `SELECT piece, place, entry FROM ${entriesSql(texts)}
    WHERE starts_with(entry, '#Fields:') OR starts_with(entry, '#Date:') ORDER BY ALL`,
    // The next batch waits for this, so it must not queue behind conversions.
    { lane: 'page', signal },
  );

  const found = texts.map((): W3cSection[] => []);
  for (const [piece, place, line] of rows) {
    const value = line.slice(line.indexOf(':') + 1).trim();

    found[piece - 1].push(
      line.startsWith('#Date:')
        ? { place, date: value.split(' ')[0] }
        : { place, fields: value },
    );
  }
  return found;
}

/** Each line is read by the `#Fields` line above it. */
export function w3cRows(texts: LogText[]): LogRows {
  const layouts = [
    ...new Set(
      texts.flatMap(({ sections = [] }) => sections.map(fieldsLineOf)),
    ),
  ];
  const fields = layouts.map(splitFields);
  const placed = fields.map(w3cColumns);
  const columns = distinctColumns(placed.flat());

  const byLayout = (values: (number | string)[]) =>
    values.length === 1 ? values[0] : `[${values.join(', ')}][layout]`;
  const placeOf = (name: RegExp) =>
    byLayout(fields.map(own => own.findIndex(field => name.test(field)) + 1));

  const [date, time] = [/^date(-local)?$/i, /^time(-local)?$/i].map(placeOf);
  const width = byLayout(fields.map(own => own.length));

  const steps = [
    `${sectionSql(texts, own => layouts.indexOf(fieldsLineOf(own)) + 1)} AS layout,
      string_split(entry, if(contains(entry, chr(9)), chr(9), ' ')) AS words`,
    `if(len(words) = ${width} AND NOT contains(entry, '"'), words, ${TOKENS}) AS tokens`,
    `TRY_CAST(coalesce(tokens[${date}], ${sectionSql(texts, daySql)})
      || ' ' || coalesce(tokens[${time}], '00:00:00') AS TIMESTAMP) AS moment`,
    `len(tokens) = ${width} AND (moment IS NOT NULL OR ${date} + ${time} = 0) AS fits`,
  ];
  const parsed = buildNestedSelectSql(
    `${entriesSql(texts)} WHERE NOT starts_with(entry, '#')`,
    steps,
  );

  const cells = columns.map(({ key }) => {
    const places = placed.map(own => own.findIndex(at => at?.key === key) + 1);
    const token = `tokens[${byLayout(places)}]`;

    return `CASE WHEN fits AND ${token} NOT IN ('', '-') THEN ${token} END AS ${sqlName(key)}`;
  });
  const own = [
    `moment AS "${TIME}"`,
    `if(fits, NULL, entry) AS ${MESSAGE}`,
    `CASE WHEN ${placeOf(/^time$/i)} > 0 THEN 'UTC' END AS ${ZONE}`,
  ];

  return {
    sql: `SELECT piece, place, line, file, fits, ${[...own, ...cells].join(', ')} FROM ${parsed}`,
    always: [logColumn(TIME), ...columns],
    optional: [MESSAGE, ZONE].map(logColumn),
  };
}

function fieldsLineOf({ fields = '' }: W3cDirectives): string {
  return fields;
}

/** The standard writes `12-Jan-1996`, and IIS `1996-01-12`. */
function daySql({ date = '' }: W3cDirectives): string {
  return `try_strptime(${sqlText(date)}, ['%Y-%m-%d', '%d-%b-%Y'])::DATE::VARCHAR`;
}

/** A value of the section that each line is in, testing only where it changes. */
function sectionSql(
  texts: LogText[],
  valueOf: (section: W3cSection) => string | number,
): string {
  const [first, ...changes] = texts
    .flatMap(({ sections = [] }, index) =>
      sections.map(section => ({
        from: `piece > ${index + 1} OR piece = ${index + 1} AND place >= ${section.place}`,
        value: valueOf(section),
      })),
    )
    .filter(({ value }, at, all) => value !== all[at - 1]?.value);

  const tests = changes.map(({ from, value }) => `WHEN ${from} THEN ${value}`);
  return tests.length === 0
    ? String(first.value)
    : `CASE ${tests.reverse().join(' ')} ELSE ${first.value} END`;
}
