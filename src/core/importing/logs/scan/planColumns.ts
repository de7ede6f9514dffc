import { CutAction } from '../../../../ports/ByteMover';
import type { ImportTools } from '../../Format';
import { buildCutTable } from '../../sources/cutTables';
import { utf8Text } from '../../sources/encodings';
import { DEFINITIONS } from '../definitions';
import {
  distinctColumns,
  FILE,
  logColumn,
  splitFields,
  TIME,
  w3cColumns,
  ZONE,
  type LogColumn,
} from '../logColumns';
import type { FoundLog } from './FoundLog';

/** How much of a file is searched for its last `#Fields` before any row shows. */
const SEARCHED_BYTES = 8_000_000;
const DIRECTIVE_BYTES = 1_000_000;

enum Place {
  LineStart,
  InDirective,
  InEntry,
}

/** Writes only the lines that start with `#`. */
const DIRECTIVES_ONLY = buildCutTable(3, (place, byte) => {
  const char = String.fromCharCode(byte);
  const isKept =
    place === Place.LineStart ? char === '#' : place === Place.InDirective;
  const write = isKept ? [byte] : [];

  return char === '\n'
    ? { next: Place.LineStart, action: CutAction.End, write }
    : { next: isKept ? Place.InDirective : Place.InEntry, write };
});

/** The columns that the heads of these logs, oldest first, are known to fill. */
export async function planColumns(
  logs: FoundLog[],
  tools: ImportTools,
): Promise<LogColumn[]> {
  const header = await w3cHeader(
    logs.filter(({ head }) => head.format === 'w3c'),
    tools,
  );

  const columns = Object.values(DEFINITIONS).flatMap(definition => {
    const own = logs.filter(({ head }) => head.format === definition.name);
    const isShown = (key: string) =>
      [...definition.optional, ZONE].includes(key)
        ? own.some(({ head }) => head.entries.some(entry => entry[key]))
        : own.length > 0;

    return [...definition.columns, ZONE].filter(isShown).flatMap(key => {
      const column = logColumn(key);

      if (key === TIME && definition.name === 'access') {
        return { ...column, name: TIME };
      }
      return key === TIME && definition.name === 'w3c'
        ? [column, ...header]
        : column;
    });
  });

  return distinctColumns([...columns, logColumn(FILE)]);
}

/** The fields of the last `#Fields` line, then those that only earlier ones have. */
async function w3cHeader(logs: FoundLog[], { sources }: ImportTools) {
  if (logs.length === 0) {
    return [];
  }

  const {
    input: { range, encoding },
    paddingBytes,
  } = logs[logs.length - 1];
  const canSeek = range.compression === 'none' && encoding === 'utf-8';
  const skip = Math.max(
    paddingBytes,
    canSeek ? range.length - SEARCHED_BYTES : 0,
  );
  const latest = await sources.readFirstCut(
    { range, encoding, skip, table: DIRECTIVES_ONLY },
    SEARCHED_BYTES,
    DIRECTIVE_BYTES,
  );

  const lines = [...logs.map(({ input }) => input.headText), utf8Text(latest)]
    .flatMap(text => [...text.matchAll(/^#Fields:(.*)[\r\n]/gm)])
    .map(([, fields]) => fields);

  return [...new Set(lines.reverse())].map(splitFields).flatMap(w3cColumns);
}
