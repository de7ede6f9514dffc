import type { ReadOptions, TablePlan } from '../../../ports/records/sheet';
import { t } from '../../../i18n';
import { UserError } from '../../common/errors';
import type { ImportTools, Input } from '../Format';
import { utf8Text } from '../sources/encodings';
import type { Segment } from '../sources/Segment';
import { findArrayHeader, findDeclaredNames } from './arrayHeader';
import { findLists, type List, type Outline } from './findLists';
import type { Orientation } from './frames/guessOrientations';
import { surveyFrame } from './frames/surveyFrame';
import type { Layout } from './recordMachines';
import type { JsonSegment } from './recordsSql';

export interface JsonSettings {
  segment: JsonSegment;
  /** The object around the records, when it was not searched to its end. */
  unsearched?: Segment;
  /** Set when the source is a frame, which is rewritten as the segment's layout. */
  orientation?: Orientation;
}

type Plan = TablePlan<JsonSettings>;
type PlanOptions = ReadOptions & { declaredNames?: string[] };

const HEAD_BYTES = 64 * 1024;

/** As much as can be searched without holding up the first rows. */
const SEARCHED_BYTES = 16_000_000;

/** Beside a list ten times its size, a smaller one is a detail, such as page links. */
const SMALLEST_SIDE_TABLE_BYTES = 512;

/** The keys under which a wrapper that declares column names has its rows. */
const ROWS_KEYS = ['data', 'rows', 'values'];

const LINES_NAME = /\.(jsonl|ndjson)$/i;
const RECORD_PER_LINE = /^[{[].*[}\]][ \t]*[\r\n]\s*[{[]/;

export async function surveyJson(
  input: Input,
  tools: ImportTools,
  options: ReadOptions,
): Promise<Plan[]> {
  const { whole, text } = await findStart(input, tools, options);

  const layout = plainLayout(text, input.name);
  if (!layout) {
    return surveyObject(whole, text, tools, options);
  }

  const bracket = layout === 'array' ? 1 : 0;
  const segment = { ...whole, layout, skip: whole.skip + bracket };
  const holdsArrays = /^\s*\[/.test(text.slice(bracket));

  return [await planFor(segment, holdsArrays, tools, options)];
}

/** The lists behind one that was too long to search past at first. */
export async function laterTables(
  { segment, unsearched }: JsonSettings,
  tools: ImportTools,
): Promise<Plan[]> {
  if (!unsearched) {
    return [];
  }

  const outline = await findLists(unsearched, Number.MAX_SAFE_INTEGER, tools);
  const tables = findTables(outline);
  if (outline.stop !== 'end' || tables.length === 0) {
    throw new UserError(t('formats.json.tooManyLists'));
  }

  const later = tables.filter(list => list.segment.skip > segment.skip);

  return Promise.all(later.map(list => planForList(list, tools, {})));
}

/** The source from its first character that is not a space. */
async function findStart(
  input: Input,
  tools: ImportTools,
  options: ReadOptions,
) {
  const { range } = input;
  const encoding = options.encoding ?? input.encoding;
  const head = await tools.sources.readHead(range, HEAD_BYTES, encoding);

  const [, mark, spaces, text] =
    /^(\uFEFF?)([ \t\r\n]*)([^]*)/.exec(utf8Text(head)) ?? [];
  const whole: Segment = {
    range,
    encoding,
    skip: (mark ? 3 : 0) + spaces.length,
    firstLine: spaces.split('\n').length,
  };

  if (!/^[{[]/.test(text)) {
    throw new UserError(t('formats.json.broken', { line: whole.firstLine }));
  }
  if (/^(\[\s*\]|\{\s*\})\s*$/.test(text)) {
    throw new UserError(t('formats.json.empty'));
  }
  return { whole, text };
}

/** Null for an object, which may be a record or a wrapper. */
function plainLayout(text: string, name: string): Layout | null {
  if (/^\[\s*\{/.test(text)) {
    return 'array';
  }
  if (RECORD_PER_LINE.test(text)) {
    return 'lines';
  }
  if (text.startsWith('[')) {
    return 'array';
  }
  if (LINES_NAME.test(name)) {
    return /^\{\s*[\r\n]/.test(text) ? 'sequence' : 'lines';
  }
  return null;
}

async function surveyObject(
  whole: Segment,
  headText: string,
  tools: ImportTools,
  options: ReadOptions,
): Promise<Plan[]> {
  const frameSettings = await surveyFrame(whole, headText, tools);
  if (frameSettings) {
    const detected = { encoding: whole.encoding };
    return [{ name: null, settings: frameSettings, detected }];
  }

  const declaredNames = findDeclaredNames(headText);
  const outline = await findLists(whole, SEARCHED_BYTES, tools);
  const isWrapper = outline.stop === 'end' || outline.stop === 'tooLong';
  const tables = isWrapper ? findTables(outline, declaredNames.length > 0) : [];

  if (tables.length === 0) {
    return [
      await planFor({ ...whole, layout: 'sequence' }, false, tools, options),
    ];
  }

  return Promise.all(
    tables.map(async (list, at) => {
      const mayHideMore =
        outline.stop === 'tooLong' && at === tables.length - 1;
      const { name, settings, detected } = await planForList(
        list,
        tools,
        // With several tables, nothing says which one the names belong to.
        tables.length === 1 ? { ...options, declaredNames } : options,
      );

      return {
        name: tables.length > 1 ? name : null,
        settings: mayHideMore ? { ...settings, unsearched: whole } : settings,
        detected,
      };
    }),
  );
}

/** None when the lists are only a small part of the object. */
function findTables(
  { lists, bytes }: Outline,
  hasDeclaredNames = false,
): List[] {
  const largest = Math.max(...lists.map(list => list.bytes));
  const smallest = Math.min(largest / 10, SMALLEST_SIDE_TABLE_BYTES);

  const holdsRecords = (list: List) =>
    list.holdsObjects || (hasDeclaredNames && ROWS_KEYS.includes(list.key));
  const tables = lists.filter(
    list =>
      list.bytes >=
      (holdsRecords(list) ? smallest : Math.min(bytes, SEARCHED_BYTES) / 3),
  );

  // The same key again and again means that the lists are parts of records.
  const keys = new Set(tables.map(list => list.key));
  return tables.length > 2 * keys.size ? [] : tables;
}

async function planForList(
  list: List,
  tools: ImportTools,
  options: PlanOptions,
) {
  const segment = { ...list.segment, layout: 'wrapped' } as const;
  return {
    ...(await planFor(segment, !list.holdsObjects, tools, options)),
    name: list.key,
  };
}

async function planFor(
  segment: JsonSegment,
  holdsArrays: boolean,
  tools: ImportTools,
  options: PlanOptions,
): Promise<Plan> {
  const { encoding } = segment;
  if (!holdsArrays) {
    return { name: null, settings: { segment }, detected: { encoding } };
  }

  const { headerRow, firstDataRow, names } = await findArrayHeader(
    segment,
    options.declaredNames ?? [],
    options.headerRow,
    tools,
  );

  return {
    name: null,
    settings: { segment: { ...segment, header: { firstDataRow, names } } },
    detected: { encoding, headerRow },
  };
}
