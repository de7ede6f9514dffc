import { buildNestedSelectSql } from '../../../engine/buildNestedSelectSql';
import { sqlName, sqlText, sqlTextList } from '../../../engine/sql';
import type { PatternDefinition, Shortcut } from '../definitions/LogDefinition';
import { logColumn, MESSAGE, TIME, ZONE } from '../logColumns';
import { compile } from '../patterns';
import { entriesSql } from './entriesSql';
import type { LogRows, LogText } from './LogRows';
import { timeSql, ZONE_NUMBER_SQL } from './timeSql';

const NO_SHORTCUT: Shortcut = { steps: [], applies: 'false', captures: {} };

export function patternRows(
  texts: LogText[],
  definition: PatternDefinition,
): LogRows {
  const { columns, leads, stamps, shortcut = NO_SHORTCUT } = definition;
  const { source, names } = compile(definition);
  const groups = ['whole', ...names.map((_, at) => `group_${at}`)];

  const steps = [
    ...shortcut.steps,
    `${shortcut.applies} AS is_usual`,
    `CASE WHEN is_usual THEN NULL
      ELSE regexp_extract(entry, ${sqlText(`^(${source})`)}, ${sqlTextList(groups)}) END AS found`,
    capturesSql(definition, shortcut),
    ZONE_NUMBER_SQL,
    `${timeSql(stamps, names.includes('year'))} AS moment`,
  ];
  const parsed = buildNestedSelectSql(entriesSql(texts, leads), steps);

  const optional = [...definition.optional, ZONE];
  const cells = [...columns, ZONE].map(
    key => `${cellSql(key, definition)} AS ${sqlName(key)}`,
  );

  return {
    sql: `SELECT piece, place, line, file, moment IS NOT NULL AS fits, ${cells.join(', ')} FROM ${parsed}`,
    always: columns.filter(key => !optional.includes(key)).map(logColumn),
    optional: optional.map(logColumn),
  };
}

function capturesSql(definition: PatternDefinition, shortcut: Shortcut) {
  const { names } = compile(definition);
  const { rest } = definition;

  return [...new Set([...names, rest])]
    .map(name => {
      const parts = [
        ...names.flatMap((own, at) =>
          own === name ? `found.group_${at}` : [],
        ),
        ...(name === rest
          ? [`if(found.whole = '', '', substr(entry, length(found.whole) + 1))`]
          : []),
      ];

      return `CASE WHEN is_usual THEN ${shortcut.captures[name] ?? 'NULL'}
        ELSE nullif(${parts.join(' || ')}, '') END AS ${sqlName(name)}`;
    })
    .join(', ');
}

/** An entry that does not fit is kept whole, as its message. */
function cellSql(key: string, { rest, decode }: PatternDefinition): string {
  switch (key) {
    case TIME:
      return 'moment';
    case MESSAGE:
      return `if(moment IS NULL, entry, ${rest === MESSAGE ? MESSAGE : 'NULL'})`;
    default:
      return decode?.[key]?.(sqlName(key)) ?? sqlName(key);
  }
}
