import { replaceAllSql } from '../../engine/replaceAllSql';
import { EPOCH, UNIX_EPOCH_SERIAL } from '../../formulas/sql/serials';
import { ROW } from '../../storage/rowColumns';
import type { CellSql } from '../Margin';
import { STYLES } from './packageParts';

export const MAX_CELL_CHARACTERS = 32_767;

/** The engine's error for a cell past that limit. Its source row follows. */
export const TOO_LONG = 'Too long for Excel in row';

const CURRENCIES = ['$', '€', '£'] as const;
const MAX_DIGITS = 15;

const NOT_XML = String.raw`\x00-\x08\x0b\x0c\x0e-\x1f\x{fffe}\x{ffff}`;

const ENTITIES = [
  ['&', '&amp;'],
  ['<', '&lt;'],
  ['>', '&gt;'],
  ['\r', '&#13;'],
];

/** A cell's XML after `<c r="A1"`. What Excel cannot hold exactly goes as text. */
export const cellXmlSql: CellSql = cell => {
  const { type, sqlType, value, spelling } = cell;
  const text = textXmlSql(cell.text);

  const either = (fits: string, attributes: string, content: string) =>
    `CASE WHEN ${fits} THEN concat(${attributes}, ${content}, '</v></c>') ELSE ${text} END`;

  switch (type) {
    case 'text':
      return text;
    case 'bool':
      return either(
        `${value} IS NOT NULL`,
        `' t="b"><v>'`,
        `${value}::TINYINT`,
      );
    case 'date': {
      // Before March 1900, spreadsheets disagree about what a serial means.
      const fits = `${value} >= '1900-03-01' AND ${value} < '10000-01-01'`;

      return sqlType === 'DATE'
        ? either(fits, styled('date'), `${value} - ${EPOCH}`)
        : either(
            fits,
            styled('moment'),
            `epoch_us(${value}) / 86400e6 + ${UNIX_EPOCH_SERIAL}`,
          );
    }
    case 'number':
      return either(
        keepsDigitsSql(value, sqlType),
        numberStyleSql(spelling, sqlType),
        value,
      );
  }
};

function styled(style: keyof typeof STYLES): string {
  return `' s="${STYLES[style]}"><v>'`;
}

/** Percentages and money keep their look, unless that would hide a digit of money. */
function numberStyleSql(spelling: string, sqlType: string): string {
  const percent = `WHEN ends_with(${spelling}, '%') THEN ${styled('percent')}`;
  if (sqlType !== 'BIGINT' && !sqlType.endsWith(',2)')) {
    return `CASE ${percent} ELSE '><v>' END`;
  }

  const usual = styled(sqlType === 'BIGINT' ? 'whole' : 'cents');

  // A letter makes it another currency, as in R$.
  const money = CURRENCIES.map(
    sign =>
      `WHEN contains(${spelling}, '${sign}') AND NOT regexp_matches(${spelling}, '[A-Z]') THEN ${styled(sign)}`,
  );
  return `CASE WHEN ${spelling} IS NULL THEN ${usual} ${percent} ${money.join(' ')} ELSE ${usual} END`;
}

/** A text's XML after `<c r="A1"`. Inline text is never run as a formula. */
export function textXmlSql(text: string): string {
  const isPlain = String.raw`strlen(${text}) <= ${MAX_CELL_CHARACTERS}
    AND NOT regexp_matches(${text}, '[&<>\t\n\r${NOT_XML}]|_x')
    AND NOT starts_with(${text}, ' ') AND NOT ends_with(${text}, ' ')`;

  // Excel counts an emoji as two.
  const length = String.raw`length(regexp_replace(${text}, '[^\x00-\x{ffff}]', '..', 'g'))`;

  return `CASE
    WHEN ${isPlain} THEN concat(' t="inlineStr"><is><t>', ${text}, '</t></is></c>')
    WHEN ${length} > ${MAX_CELL_CHARACTERS} THEN error(concat('${TOO_LONG} ', ${ROW}))
    ELSE ' t="inlineStr"><is><t xml:space="preserve">' || ${escapedSql(text)} || '</t></is></c>' END`;
}

function keepsDigitsSql(value: string, sqlType: string): string {
  if (sqlType === 'DOUBLE') {
    return `isfinite(${value})`;
  }

  const places = Number(/,(\d+)/.exec(sqlType)?.[1] ?? 0);
  const digits = `strlen(trim(replace(${value}::VARCHAR, '.', ''), '-0'))`;

  return `CASE WHEN abs(${value}::DOUBLE) < 1e${MAX_DIGITS - places} THEN true
    ELSE ${digits} <= ${MAX_DIGITS} AND abs(${value}::DOUBLE) < 1e${MAX_DIGITS} END`;
}

/** Excel spells what XML forbids as `_x0001_`, so text that looks like that is escaped too. */
function escapedSql(text: string): string {
  const guarded = String.raw`regexp_replace(${text}, '_(x[0-9A-Fa-f]{4})', '_x005F_\1', 'g')`;
  const escaped = replaceAllSql(guarded, ENTITIES);

  return `CASE WHEN NOT regexp_matches(${text}, '[${NOT_XML}]') THEN ${escaped}
    ELSE array_to_string(list_transform(
      regexp_extract_all(${escaped}, '[${NOT_XML}]|[^${NOT_XML}]+'),
      lambda part: if(regexp_matches(part, '^[${NOT_XML}]'), printf('_x%04X_', unicode(part)), part)), '') END`;
}
