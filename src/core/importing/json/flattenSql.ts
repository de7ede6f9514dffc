import { sqlText } from '../../engine/sql';
import type { CellColumn } from '../../storage/Cells';
import { MAX_COLUMNS } from '../limits';
import { FLATTENED_LEVELS, type Field, type Shape } from './Shape';

export interface Flattened {
  from: string;
  columns: CellColumn[];
  /** Whether the shape has a place for everything in a record. */
  isCovered: string;
}

const keysOf = ({ id }: Field) => `keys_${id}`;
const itemsOf = ({ id }: Field) => `items_${id}`;
const placeOf = ({ id }: Field) => `place_${id}`;
const contentOf = ({ id }: Field) => (id === 0 ? 'record' : `content_${id}`);

/**
 * Takes apart the JSON objects in the `record` column of `records`, a level at
 * a time. Of a repeated key the first counts, unless `lastCounts`, which is slower.
 */
export function flattenSql(
  records: string,
  shape: Shape,
  lastCounts: boolean,
): Flattened {
  const checks: string[] = [];
  let from = `(${records})`;

  for (let objects = [shape.root]; objects.length > 0;) {
    const layers = [
      objects.map(object => entriesSql(object, lastCounts)),
      objects.flatMap(placesSql),
      objects.flatMap(contentsSql),
    ];

    for (const layer of layers) {
      from = `(SELECT ${['*', ...layer].join(', ')} FROM ${from})`;
    }
    checks.push(...objects.flatMap(checksSql));
    objects = objects
      .flatMap(membersOf)
      .filter(({ members }) => members.size > 0);
  }

  return {
    from,
    columns: shape.columns.map(columnOf),
    isCovered: checks.join(' AND '),
  };
}

/** Every path in the records, as a JSON list, and whether it holds a value. */
export function sightingsSql(records: string): string {
  return `
    WITH RECURSIVE members(path, place, content) AS (
      SELECT []::VARCHAR[], [number], record FROM (${records})
      UNION ALL
      SELECT list_append(path, entry.key), list_append(place, position), entry.value::VARCHAR
      FROM (
        SELECT path, place, unnest(entries) AS entry, generate_subscripts(entries, 1) AS position
        FROM (
          SELECT path, place, map_entries(json_transform(content, '"MAP(VARCHAR, JSON)"')) AS entries
          FROM members
          WHERE len(path) = 0 OR (starts_with(content, '{') AND len(path) < ${FLATTENED_LEVELS}))))
    SELECT to_json(path)::VARCHAR, bool_or(content <> 'null' AND NOT starts_with(content, '{')) IS TRUE
    FROM members WHERE len(path) > 0
    GROUP BY path ORDER BY min(place) LIMIT ${(MAX_COLUMNS + 1) * FLATTENED_LEVELS}`;
}

function membersOf(object: Field): Field[] {
  return [...object.members.values()];
}

function entriesSql(object: Field, lastCounts: boolean): string {
  const text =
    object.path.length === 0
      ? contentOf(object)
      : `CASE WHEN ${isObjectSql(object)} THEN ${contentOf(object)} END`;

  const map = `json_transform(${text}, '"MAP(VARCHAR, VARCHAR)"')`;
  const ordered = (list: string) =>
    lastCounts ? `list_reverse(${list})` : list;

  return `${ordered(`map_keys(${map})`)} AS ${keysOf(object)},
    ${ordered(`map_values(${map})`)} AS ${itemsOf(object)}`;
}

/** Keys nearly always come in the same order, which saves the search. */
function placesSql(object: Field): string[] {
  const keys = keysOf(object);

  return [...object.members].map(
    ([key, member], at) =>
      `CASE WHEN ${keys}[${at + 1}] = ${sqlText(key)} THEN ${at + 1}
        ELSE list_position(${keys}, ${sqlText(key)}) END AS ${placeOf(member)}`,
  );
}

function contentsSql(object: Field): string[] {
  return membersOf(object).map(
    member => `${itemsOf(object)}[${placeOf(member)}] AS ${contentOf(member)}`,
  );
}

function checksSql(object: Field): string[] {
  const members = membersOf(object);
  const found = members.map(
    member => `(${placeOf(member)} IS NOT NULL)::INTEGER`,
  );

  return [
    `coalesce(len(${keysOf(object)}), 0) = ${sumSql(found)}`,
    ...members.map(memberCheckSql),
  ];
}

function memberCheckSql(member: Field): string {
  const content = contentOf(member);

  if (!member.isColumn) {
    return `(${content} IS NULL OR ${isObjectSql(member)})`;
  }
  return member.members.size > 0
    ? 'true'
    : `CASE WHEN ${isObjectSql(member)} THEN ${content} = '{}' ELSE true END`;
}

/** As text, an object looks like a string that holds one. Only then is the record asked. */
function isObjectSql(field: Field): string {
  if (field.path.length >= FLATTENED_LEVELS) {
    return 'false';
  }

  const pointer = field.path
    .map(key => `/${key.replaceAll('~', '~0').replaceAll('/', '~1')}`)
    .join('');

  return `CASE WHEN starts_with(${contentOf(field)}, '{') THEN
    CASE WHEN contains(record, '"{') THEN json_type(record, ${sqlText(pointer)}) = 'OBJECT' ELSE true END
    ELSE false END`;
}

function columnOf(field: Field): CellColumn {
  const content = contentOf(field);

  return {
    key: JSON.stringify(field.path),
    name: field.path.join('.'),
    text: `CASE WHEN ${content} <> '' AND NOT ${isObjectSql(field)} THEN ${content} END`,
  };
}

/** Balanced, since the engine limits how deeply an expression may nest. */
function sumSql(terms: string[]): string {
  if (terms.length < 2) {
    return terms[0] ?? '0';
  }

  const half = Math.ceil(terms.length / 2);
  return `(${sumSql(terms.slice(0, half))} + ${sumSql(terms.slice(half))})`;
}
