import { depthChange } from '../syntax';

/**
 * What each member of a frame is. A frame is a table that is stored as one
 * object, as pandas stores a DataFrame, instead of as a list of records.
 */
export type Orientation = 'columns' | 'rows';

type JsonObject = Record<string, unknown>;

/** The members of pandas' `orient="split"`. */
export const SPLIT_KEYS = ['columns', 'index', 'data'];

/** The first member is an object or an array of scalars, or has a numeric key. */
const FRAME_START = /^\{\s*"(\d|([^"\\]|\\.)*"\s*:\s*(\{|\[\s*[^\s{[\]]))/;
const NESTED_LIST = /\[\s*[{[]/;
const ROW_LABEL = /^\d+$|^\d{4}-\d\d/;

/** A string, which the sample may cut short, or a bracket or comma. */
const TOKEN = /"[^"\\]*(?:\\.[^"\\]*)*"?|[[\]{},]/g;
const SAMPLE_LENGTH = 32_000;

/** An object with this many values of one type is a column, whatever its keys. */
const LONG_COLUMN_LENGTH = 100;

/** The orientations that the object starting with `text` may have, likeliest first. */
export function guessOrientations(text: string): Orientation[] {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const root = FRAME_START.test(sample) ? parseSample(sample) : null;
  if (!root) {
    return [];
  }

  const members = Object.values(root);
  if (members.every(Array.isArray)) {
    return mayBeSplit(root) || mayBeColumns(members) ? ['columns'] : [];
  }

  // With so few members, and no row 0, it is a wrapper around its lists.
  const hasRowZero = members.every(member => isObject(member) && '0' in member);
  if (members.length <= 2 && !hasRowZero && NESTED_LIST.test(sample)) {
    return [];
  }
  if (members.every(isObject)) {
    return orientObjects(root, members);
  }

  const isSeries = hasRowLabels(root) && !members.some(Array.isArray);
  return isSeries ? ['rows'] : [];
}

function mayBeSplit(root: JsonObject): boolean {
  const keys = Object.keys(root);
  return keys.includes('index') && keys.every(key => SPLIT_KEYS.includes(key));
}

/** The sample may cut one of `arrays` short. */
function mayBeColumns(arrays: unknown[][]): boolean {
  const rowCount = Math.max(...arrays.map(({ length }) => length));
  const shortCount = arrays.filter(({ length }) => length < rowCount).length;
  const nestedCount = arrays.filter(
    ([item]) => isObject(item) || Array.isArray(item),
  ).length;

  return shortCount <= 1 && nestedCount * 2 < arrays.length;
}

function orientObjects(root: JsonObject, members: JsonObject[]): Orientation[] {
  const keys = members.flatMap(Object.keys);
  const sharesKeys = new Set(keys).size < keys.length * (2 / 3);
  const asRows: Orientation[] =
    sharesKeys || hasRowLabels(root) ? ['rows'] : [];

  if (members.every(hasRowLabels)) {
    return ['columns', ...asRows];
  }
  if (hasRowLabels(root) || members.some(member => countTypes([member]) > 1)) {
    return asRows;
  }

  // Both axes have names. A column has one type, and a table is usually longer than wide.
  const length = Object.keys(members[0]).length;
  const looksLikeColumns = length > members.length || countTypes(members) > 1;

  return (sharesKeys && looksLikeColumns) || length >= LONG_COLUMN_LENGTH
    ? ['columns', ...asRows]
    : asRows;
}

function hasRowLabels(object: JsonObject): boolean {
  return Object.keys(object).every(key => ROW_LABEL.test(key));
}

function countTypes(objects: JsonObject[]): number {
  const values = objects.flatMap(Object.values).filter(value => value !== null);
  return new Set(values.map(value => typeof value)).size;
}

function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Null unless `sample` is the start of a single valid object. */
function parseSample(sample: string): JsonObject | null {
  // The engine accepts these. Replacing them inside strings too changes no structure.
  const strictJson = closeBrackets(sample)
    .replace(/NaN|Infinity/g, '0')
    .replace(/,(?=\s*[\]}])/g, '');

  try {
    return JSON.parse(strictJson);
  } catch {
    return null;
  }
}

/** Ends truncated JSON at its last comma, and closes the brackets that are open there. */
function closeBrackets(sample: string): string {
  let closers = '';
  let lastComma = { index: 0, closers };

  for (const { 0: token, index } of sample.matchAll(TOKEN)) {
    if (token === ',') {
      lastComma = { index, closers };
    } else if (depthChange(token) > 0) {
      closers = (token === '{' ? '}' : ']') + closers;
    } else if (depthChange(token) < 0) {
      closers = closers.slice(1);
    }
  }

  return closers
    ? sample.slice(0, lastComma.index) + lastComma.closers
    : sample;
}
