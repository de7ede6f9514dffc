import { buildNestedSelectSql } from '../../engine/buildNestedSelectSql';
import { replaceAllSql } from '../../engine/replaceAllSql';
import { sqlText, sqlTextList } from '../../engine/sql';
import type { CellColumn } from '../../storage/Cells';
import { MAX_COLUMNS } from '../limits';
import { buildDenseLookup, buildSparseLookup } from './keyLookups';
import { isTooDeepSql } from './nestingSql';
import { FLATTENED_LEVELS, type Field, type Shape } from './Shape';

interface Flattened {
  from: string;
  columns: CellColumn[];
  /** Whether the shape has a place for everything in a record. */
  isCovered: string;
}

interface FlattenOptions {
  /** The last value of a repeated key counts. */
  mayRepeatKeys?: boolean;
  /** Records hold few of the known keys. This affects only speed. */
  isSparse: boolean;
}

/** What one part of a record adds to each level of the query. */
interface Part {
  objects: string[];
  lists: string[];
  cells: string[];
  /** That no key is new, and that none holds a value or an object for the first time. */
  checks: string[];
}

const POINTER_ESCAPES = [
  ['~', '~0'],
  ['/', '~1'],
];

const cellOf = ({ id }: Field) => `c${id}`;
const getTextAlias = ({ id }: Field) => `n${id}`;
const textListSql = (texts: string[]) => `${sqlTextList(texts)}::VARCHAR[]`;

/**
 * Takes apart the JSON objects in the `record` column of `records`. The work is
 * done on lists, since each expression for a single column costs memory. A record
 * that repeats a key is not covered.
 */
export function flattenSql(
  records: string,
  shape: Shape,
  { mayRepeatKeys = false, isSparse }: FlattenOptions,
): Flattened {
  const knownKeys = [...shape.root.members.keys()];
  const lookup = isSparse
    ? buildSparseLookup(knownKeys)
    : buildDenseLookup(knownKeys);

  const members = [...shape.root.members.values()];
  const parts = members.map((field, at) =>
    memberPart(field, `items[${lookup.getPositionSql(at + 1)}]`),
  );

  const layers = [
    entriesSql(mayRepeatKeys),
    ...lookup.projections.map(projection => [projection]),
    parts.flatMap(part => part.objects),
    parts.flatMap(part => part.lists),
    parts.flatMap(part => part.cells),
    shape.columns.map(
      field => `nullif(${cellOf(field)}, '') AS ${getTextAlias(field)}`,
    ),
  ];

  return {
    from: buildNestedSelectSql(
      `(${records})`,
      layers.filter(layer => layer.length > 0).map(layer => layer.join(', ')),
    ),
    columns: shape.columns.map(columnOf),
    isCovered: [
      `len(keys) = ${lookup.matchCountSql}`,
      buildNoNewObjectSql(members),
      `NOT ${isTooDeepSql('record')}`,
      ...parts.flatMap(part => part.checks),
    ].join(' AND '),
  };
}

/** Every path in the records, as a JSON list, and whether it holds a value. */
export function sightingsSql(records: string): string {
  return `
    WITH RECURSIVE members(path, place, content) AS (
      SELECT []::VARCHAR[], [number], record FROM (${records})
      UNION ALL
      SELECT list_append(path, key), list_append(place, position), item::VARCHAR
      FROM (
        SELECT path, place, unnest(keys) AS key, unnest(items) AS item, generate_subscripts(keys, 1) AS position
        FROM (
          SELECT path, place, json_keys(content) AS keys, json_extract(content, '$.*') AS items
          FROM members
          WHERE len(path) = 0 OR (starts_with(content, '{') AND len(path) < ${FLATTENED_LEVELS}))))
    SELECT to_json(path)::VARCHAR, bool_or(content <> 'null' AND NOT starts_with(content, '{')) IS TRUE
    FROM members WHERE len(path) > 0
    GROUP BY path ORDER BY min(place) LIMIT ${(MAX_COLUMNS + 1) * FLATTENED_LEVELS}`;
}

/** A map takes one parse for both keys and values, but may refuse a repeated key. */
function entriesSql(mayRepeatKeys: boolean): string[] {
  const map = `json_transform(record, '"MAP(VARCHAR, VARCHAR)"')`;

  return mayRepeatKeys
    ? [
        'list_reverse(json_keys(record)) AS keys',
        `list_reverse(json_extract_string(record, '$.*')) AS items`,
      ]
    : [`map_keys(${map}) AS keys`, `map_values(${map}) AS items`];
}

function buildNoNewObjectSql(members: Field[]): string {
  const objectKeys = members.filter(isObject).map(({ path }) => path[0]);
  const isNewObject = `CASE
    WHEN starts_with(item, '{"') AND NOT list_contains(${textListSql(objectKeys)}, keys[place])
    THEN ${holdsObjectSql('keys[place]', 'item')} END`;

  return `CASE WHEN record LIKE '%{%{%'
    THEN len(list_filter(items, lambda item, place: ${isNewObject})) = 0 ELSE true END`;
}

/** `content` is what the record holds under the member's key, as text. */
function memberPart(member: Field, content: string): Part {
  const cell = cellOf(member);
  if (!isObject(member)) {
    return {
      objects: [],
      lists: [],
      cells: [`${content} AS ${cell}`],
      checks: [],
    };
  }

  const object = `o${member.id}`;
  const { lists, cells, checks } = innerPart(member, object);
  const holdsObject = holdsObjectSql(sqlText(member.path[0]), content);

  // An empty object has no members to show, so it is shown as it stands.
  const own = `CASE WHEN coalesce(${object}, '{}') = '{}' THEN ${content} END AS ${cell}`;

  return {
    objects: [`CASE WHEN ${holdsObject} THEN ${content} END AS ${object}`],
    lists,
    cells: [own, ...cells],
    checks: [
      ...checks,
      `(${member.isColumn} OR ${object} IS NOT NULL OR ${cell} IS NULL)`,
    ],
  };
}

/** Everything inside a member, at any depth, from its JSON in the column `object`. */
function innerPart(member: Field, object: string): Omit<Part, 'objects'> {
  const [keys, values] = [`k${member.id}`, `i${member.id}`];
  const fields = withDescendants(member);
  const columns = fields.slice(1).filter(field => field.isColumn);

  const objects = fields.filter(isObject);
  const leaves = fields.filter(
    field => !isObject(field) && field.path.length < FLATTENED_LEVELS,
  );
  const pointers = sqlTextList([...objects, ...leaves].map(pointerOf));
  const keysOf = (field: Field) => `${keys}[${objects.indexOf(field) + 1}]`;

  const cellSql = (field: Field, at: number) =>
    isObject(field)
      ? `CASE WHEN len(${keysOf(field)}) = 0 THEN ${values}[${at + 1}] END`
      : `${values}[${at + 1}]`;

  // `list_has_all` builds a hash set for each row, so equality is tested first.
  const getKnownKeysSql = (field: Field) =>
    textListSql([...field.members.keys()]);
  const checkSql = (field: Field) => `CASE
    WHEN ${keysOf(field)} = ${getKnownKeysSql(field)} THEN true
    WHEN len(${keysOf(field)}) > 0
    THEN list_has_all(${getKnownKeysSql(field)}, ${keysOf(field)})
    WHEN len(${keysOf(field)}) = 0 AND ${!field.isColumn}
    THEN json_type(${object}, ${sqlText(pointerOf(field))}) IN ('NULL', 'OBJECT')
    ELSE true END`;

  return {
    lists: [
      `json_keys(${object}, ${pointers}) AS ${keys}`,
      `json_extract_string(${object}, ${sqlTextList(columns.map(pointerOf))}) AS ${values}`,
    ],
    cells: columns.map(
      (field, at) => `${cellSql(field, at)} AS ${cellOf(field)}`,
    ),
    checks: [
      ...objects.map(checkSql),
      `coalesce(len(flatten(${keys}[${objects.length + 1}:])), 0) = 0`,
    ],
  };
}

/** As text, an object looks like a string that holds one. Only then is the record asked. */
function holdsObjectSql(key: string, content: string): string {
  const pointer = `'/' || ${replaceAllSql(key, POINTER_ESCAPES)}`;

  return `CASE WHEN starts_with(${content}, '{') THEN
    CASE WHEN contains(record, '"{') THEN json_type(record, ${pointer}) = 'OBJECT' ELSE true END END`;
}

function isObject(field: Field): boolean {
  return field.members.size > 0;
}

function withDescendants(field: Field): Field[] {
  return [field, ...[...field.members.values()].flatMap(withDescendants)];
}

/** From the record's member that the field is in. */
function pointerOf({ path }: Field): string {
  const escaped = (key: string) =>
    POINTER_ESCAPES.reduce(
      (text, [from, to]) => text.replaceAll(from, to),
      key,
    );

  return (
    path
      .slice(1)
      .map(key => `/${escaped(key)}`)
      .join('') || '$'
  );
}

function columnOf(field: Field): CellColumn {
  return {
    key: JSON.stringify(field.path),
    name: field.path.join('.'),
    text: getTextAlias(field),
  };
}
