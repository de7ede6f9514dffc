import { t } from '../../i18n';
import { sqlText } from '../engine/sql';
import { matchesSql } from '../storage/typing/matchesSql';
import type { TableTraits } from './findHeader';

/** What the top of a table says about its rows. */
export interface Heading extends TableTraits {
  names: string[];
  firstDataLine: number;
}

type CellSql = (column: number) => string;
type FlagTest = [flag: 'totals' | 'header' | 'note', test: string];

const TOTALS =
  '(?i)(?:(?:grand |sub-?)?total(?:s|e|es|t| general| général)?|totaal|sum|summ[ae]|suma|gesamt(?:summe|ergebnis)?) ?:?';
const CELLS_LOOKED_AT = 12;
const SENTENCE = '[A-Za-z]{3}.* | .*[A-Za-z]{3}';

/** The WHEN branches that flag a well-formed row which is no record. */
export function flagBranchesSql(heading: Heading, cell: CellSql): string {
  const { firstRowFlag, firstDataLine } = heading;
  const first = firstRowFlag
    ? [[firstRowFlag, `line = ${firstDataLine}`] as const]
    : [];

  return [...first, ...flagTests(heading, cell)]
    .map(
      ([flag, test]) =>
        `WHEN ${test} THEN ${sqlText(t(`importing.flags.${flag}`))}`,
    )
    .join(' ');
}

/** Whether any row but the first would be flagged. */
export function needsFlagSql(heading: Heading, cell: CellSql): string {
  return flagTests(heading, cell)
    .map(([, test]) => `(${test})`)
    .join(' OR ');
}

/** These see every row, so a cheap comparison spares most rows each pattern. */
function flagTests(
  { names, startsWithFigures }: Heading,
  cell: CellSql,
): FlagTest[] {
  const [first = 'NULL', ...others] = names
    .slice(0, CELLS_LOOKED_AT)
    .map((_, column) => cell(column));
  const isTotals = `CASE WHEN ${first} BETWEEN 'G' AND 'H' OR ${first} BETWEEN 'S' AND 'U' OR ${first} = 'total'
    THEN ${matchesSql(first, TOTALS)} END`;
  const isNote = `CASE WHEN coalesce(${others.join(', ')}) IS NULL
    THEN regexp_matches(${first}, ${sqlText(SENTENCE)}) END`;

  return others.length === 0
    ? [['totals', isTotals]]
    : [
        ['totals', isTotals],
        ['header', isHeaderSql(names, cell)],
        ['note', startsWithFigures ? isNote : 'false'],
      ];
}

/** Files joined end to end repeat their header, and any byte-order mark. */
function isHeaderSql(names: string[], cell: CellSql): string {
  const named = [...names.keys()].filter(index => names[index]).slice(0, 3);
  const tests = named.map(index => {
    const name = names[index];
    const marked = index === 0 ? [`\ufeff${name}`, `\ufeff"${name}"`] : [];

    return `${cell(index)} IN (${[name, ...marked].map(sqlText).join(', ')})`;
  });

  return named.length > 1 ? tests.reverse().join(' AND ') : 'false';
}
