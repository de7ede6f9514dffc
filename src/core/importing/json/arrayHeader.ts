import { findHeader } from '../findHeader';
import type { ImportTools } from '../Format';
import { utf8Text } from '../sources/encodings';
import { RECORD_MACHINES } from './recordMachines';
import type { JsonSegment } from './recordsSql';

const SAMPLE_BYTES = 64 * 1024;
const SAMPLE_ROW_COUNT = 100;

const DECLARED_NAMES =
  /"(?:columns|column_names|fields|headers?)"\s*:\s*(\[(?:"(?:[^"\\]|\\.)*"|[^"[\]{}])+\])/;

/** The column names that a wrapper lists beside its rows, as in `"columns": ["a", "b"]`. */
export function findDeclaredNames(wrapperText: string): string[] {
  const [, list] = DECLARED_NAMES.exec(wrapperText) ?? [];
  return list ? parseCells(list).map(name => name ?? '') : [];
}

/** The header of a table whose records are arrays of cells. */
export async function findArrayHeader(
  segment: JsonSegment,
  declaredNames: string[],
  chosenRow: number | undefined,
  tools: ImportTools,
) {
  const rows = await readFirstRows(segment, tools);
  const usesDeclaredNames =
    !chosenRow &&
    declaredNames.length === rows[0]?.length &&
    declaredNames.some((name, index) => name !== rows[0][index]);

  if (usesDeclaredNames) {
    return { headerRow: 0, firstDataRow: 0, names: declaredNames };
  }

  // A null is a missing value. In a header, only the cell over row labels may be one.
  const startsWithRecord = rows[0]?.includes(null, 1);
  return findHeader(rows, chosenRow ?? (startsWithRecord ? 0 : undefined));
}

async function readFirstRows(segment: JsonSegment, { sources }: ImportTools) {
  const { table } = RECORD_MACHINES[segment.layout]();
  const head = await sources.readFirstCut(
    { ...segment, table },
    SAMPLE_BYTES,
    4 * SAMPLE_BYTES,
  );

  return utf8Text(head)
    .split('\n')
    .filter(line => line.trim())
    .slice(0, SAMPLE_ROW_COUNT)
    .map(parseCells);
}

/** No cells for a line that is broken or cut short: the import will say so. */
function parseCells(line: string): (string | null)[] {
  try {
    const cells: unknown[] = JSON.parse(line);
    return cells.map(cell => (cell === null ? null : String(cell)));
  } catch {
    return [];
  }
}
