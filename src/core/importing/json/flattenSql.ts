import { replaceAllSql } from '../../engine/replaceAllSql';
import { sqlText, sqlTextList } from '../../engine/sql';
import type { CellColumn } from '../../storage/Cells';
import { MAX_COLUMNS } from '../limits';
import { FLATTENED_LEVELS, type Field, type Shape } from './Shape';

interface Flattened {
  from: string;
  columns: CellColumn[];
  /** Whether the shape has a place for everything in a record. */
  isCovered: string;
}

const POINTER_ESCAPES = [
  ['~', '~0'],
  ['/', '~1'],
];

const keysOf = ({ id }: Field) => `k${id}`;
const itemsOf = ({ id }: Field) => `i${id}`;
const placesOf = ({ id }: Field) => `p${id}`;
const cellOf = ({ id }: Field) => `c${id}`;

/** A field's JSON text, where it holds an object. */
const objectOf = ({ id }: Field) => (id === 0 ? 'record' : `o${id}`);

/**
 * Takes apart the JSON objects in the `record` column of `records`, a level at
 * a time. The work is done for whole objects, since each expression for a column
 * costs memory. Of a repeated key the first counts, unless `lastCounts`.
 */
export function flattenSql(
  records: string,
  shape: Shape,
  lastCounts: boolean,
): Flattened {
  const objects: Field[] = [];
  const layers: string[][] = [];

  for (
    let level = [shape.root];
    level.length > 0;
    level = level.flatMap(innerObjects)
  ) {
    objects.push(...level);
    layers.push(
      level.map(object => entriesSql(object, lastCounts)),
      level.map(placesSql),
      level.flatMap(innerObjectsSql),
    );
  }
  layers.push(objects.flatMap(cellsSql));

  return {
    from: layers.reduce(
      (from, layer) => `(SELECT ${['*', ...layer].join(', ')} FROM ${from})`,
      `(${records})`,
    ),
    columns: shape.columns.map(columnOf),
    isCovered: objects.flatMap(checksSql).join(' AND '),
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

/** Each known member, with an expression for what it holds, as text. */
function membersOf(object: Field) {
  return [...object.members].map(([key, field], at) => ({
    key,
    field,
    content: `${itemsOf(object)}[${placesOf(object)}[${at + 1}]]`,
  }));
}

function isObject(field: Field): boolean {
  return field.members.size > 0;
}

function innerObjects(object: Field): Field[] {
  return [...object.members.values()].filter(isObject);
}

function entriesSql(object: Field, lastCounts: boolean): string {
  const map = `json_transform(${objectOf(object)}, '"MAP(VARCHAR, VARCHAR)"')`;
  const ordered = (list: string) =>
    lastCounts ? `list_reverse(${list})` : list;

  return `${ordered(`map_keys(${map})`)} AS ${keysOf(object)},
    ${ordered(`map_values(${map})`)} AS ${itemsOf(object)}`;
}

/** Where each known key is. Keys nearly always come in the same order, which saves the search. */
function placesSql(object: Field): string {
  const known = [...object.members.keys()];
  const list = `${sqlTextList(known)}::VARCHAR[]`;

  return `CASE WHEN ${keysOf(object)} = ${list} THEN [${known.map((_, at) => at + 1)}]
    WHEN ${keysOf(object)} IS NOT NULL
    THEN list_transform(${list}, lambda known: list_position(${keysOf(object)}, known))
    END AS ${placesOf(object)}`;
}

function innerObjectsSql(object: Field): string[] {
  return membersOf(object)
    .filter(({ field }) => isObject(field))
    .map(
      ({ key, field, content }) =>
        `CASE WHEN ${holdsObjectSql(object, sqlText(key), content)} THEN ${content} END AS ${objectOf(field)}`,
    );
}

/** An empty object has no members to show, so it is shown as it stands. */
function cellsSql(object: Field): string[] {
  return membersOf(object).map(({ field, content }) =>
    isObject(field)
      ? `CASE WHEN ${objectOf(field)} IS NULL OR (${field.isColumn} AND ${objectOf(field)} = '{}')
        THEN ${content} END AS ${cellOf(field)}`
      : `${content} AS ${cellOf(field)}`,
  );
}

/** That no key is new, and that none holds a value or an object for the first time. */
function checksSql(object: Field): string[] {
  const keys = keysOf(object);
  const members = membersOf(object);
  const objectKeys = members
    .filter(({ field }) => isObject(field))
    .map(({ key }) => key);

  const isNewObject = `CASE WHEN starts_with(item, '{"')
    AND NOT list_contains(${sqlTextList(objectKeys)}::VARCHAR[], ${keys}[place])
    THEN ${holdsObjectSql(object, `${keys}[place]`, 'item')} END`;
  const mayNest = object.path.length + 1 < FLATTENED_LEVELS;

  return [
    `len(${keys}) IS NOT DISTINCT FROM list_count(${placesOf(object)})`,
    `CASE WHEN ${mayNest} AND ${objectOf(object)} LIKE '%{%{%'
      THEN len(list_filter(${itemsOf(object)}, lambda item, place: ${isNewObject})) = 0 ELSE true END`,
    ...members
      .filter(({ field }) => !field.isColumn)
      .map(({ field }) => `${cellOf(field)} IS NULL`),
  ];
}

/** As text, an object looks like a string that holds one. Only then is its parent asked. */
function holdsObjectSql(parent: Field, key: string, content: string): string {
  const json = objectOf(parent);
  const pointer = `'/' || ${replaceAllSql(key, POINTER_ESCAPES)}`;

  return `CASE WHEN starts_with(${content}, '{') THEN
    CASE WHEN contains(${json}, '"{') THEN json_type(${json}, ${pointer}) = 'OBJECT' ELSE true END END`;
}

function columnOf(field: Field): CellColumn {
  return {
    key: JSON.stringify(field.path),
    name: field.path.join('.'),
    text: `nullif(${cellOf(field)}, '')`,
  };
}
