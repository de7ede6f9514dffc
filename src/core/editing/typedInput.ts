import type { CellEdit } from '../../ports/records/edit';
import type { Column, Reading } from '../../ports/records/sheet';
import type { Database } from '../engine/Database';
import { sqlTextList } from '../engine/sql';
import { serialOf } from '../formulas/sql/serials';
import { partsOf, readingOf } from '../storage/typing/readings';
import { valueSql } from '../storage/typing/valueSql';

export type TypedInput = Pick<CellEdit, 'value' | 'typed' | 'canonical'>;

/** SQL over `input` for what it spells. NULL where it does not. */
interface Attempt {
  number?: string;
  moment?: string;
  bool?: string;
}

type Found = [
  string,
  number | null,
  string | null,
  number | null,
  boolean | null,
];

/** As in Excel, an apostrophe keeps what would be a formula or a number as text. */
const KEEP_AS_TEXT = /^'(?==|[\d.]+$)/;

const readAs = (reading: Reading) => valueSql('input', reading);

const NUMBER_READINGS: Reading[] = [
  'plain:float',
  'point:float',
  'comma:float',
];

/** Each is tried only on what is still unread, since the later ones are slow to plan. */
const ATTEMPTS: Attempt[] = [
  {
    number: readAs('plain:float'),
    moment: readAs('iso:zoned'),
    bool: readAs('bool'),
  },
  {
    number: `coalesce(${NUMBER_READINGS.map(readAs).join(', ')})`,
    moment: `list_transform([[${readAs('dmy:zoned')}, ${readAs('mdy:zoned')}]],
      lambda two: CASE WHEN two[1] <> two[2] THEN NULL ELSE coalesce(two[1], two[2]) END)[1]`,
  },
];

/** Reads texts by the import's rules, first in the notation of the column they go in. */
export async function readInputs(
  database: Database,
  inputs: string[],
  column: Column | undefined,
): Promise<TypedInput[]> {
  const read = new Map<string, TypedInput | undefined>();
  const attempts =
    column?.type === 'text' ? [] : [...ownAttempts(column), ...ATTEMPTS];

  for (const attempt of attempts) {
    const unread = [...new Set(inputs)].filter(
      input => /\d|true|false/i.test(input) && !read.get(input),
    );
    if (unread.length > 0) {
      const found = await database.rows<Found>(attemptSql(attempt, unread), {
        lane: 'page',
      });
      found.forEach(row => read.set(row[0], typedFrom(row)));
    }
  }

  return inputs.map(input => read.get(input) ?? asText(input));
}

/** What to type to get this text in a cell. */
export function inputForText(text: string): string {
  return text.startsWith('=') ? `'${text}` : text;
}

function ownAttempts(column: Column | undefined): Attempt[] {
  const parts = column && partsOf(readingOf(column));

  if (parts?.kind === 'number' && parts.notation !== 'plain') {
    return [{ number: readAs(`${parts.notation}:float`) }];
  }
  if (parts?.kind === 'date' && parts.notation !== 'iso') {
    return [{ moment: readAs(`${parts.notation}:zoned`) }];
  }
  return [];
}

function attemptSql(
  { number = 'NULL', moment = 'NULL', bool = 'NULL' }: Attempt,
  inputs: string[],
) {
  return `SELECT input, CASE WHEN isfinite(number) THEN number END, moment::VARCHAR,
      ${serialOf('moment')}, bool
    FROM (
      SELECT input, (${number})::DOUBLE AS number, (${moment})::TIMESTAMP AS moment,
        (${bool})::BOOLEAN AS bool
      FROM unnest(${sqlTextList(inputs)}) AS inputs(input))`;
}

function typedFrom([value, number, moment, serial, bool]: Found):
  TypedInput | undefined {
  if (number !== null) {
    return {
      value,
      typed: { kind: 'number', value: number },
      canonical: String(number),
    };
  }
  if (bool !== null) {
    return {
      value,
      typed: { kind: 'bool', value: bool },
      canonical: String(bool),
    };
  }
  if (moment === null || serial === null) {
    return undefined;
  }

  const canonical = moment.replace(/ 00:00:00$/, '');
  const format = canonical === moment ? 'datetime' : 'date';
  return { value, typed: { kind: 'number', value: serial, format }, canonical };
}

function asText(input: string): TypedInput {
  const value = input.replace(KEEP_AS_TEXT, '');
  return {
    value,
    typed: value ? { kind: 'text', value } : { kind: 'blank' },
    canonical: value,
  };
}
