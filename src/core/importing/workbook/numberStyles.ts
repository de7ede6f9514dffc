import { getFormatInfo } from 'numfmt';
import type { WorkbookParts } from './WorkbookParts';

/** What a style makes of a number. `padded:5` is an id with leading zeros. */
export type NumberStyle =
  'date' | 'datetime' | 'time' | 'duration' | `padded:${number}`;

/** By a cell's style number. A plain number has no entry. */
export type NumberStyles = Record<number, NumberStyle | undefined>;

/** Formats that a workbook uses by number alone (ECMA-376, part 1, 18.8.30). */
const BUILT_IN: [first: number, last: number, NumberStyle][] = [
  [14, 17, 'date'],
  [18, 21, 'time'],
  [22, 22, 'datetime'],
  [27, 36, 'date'],
  [45, 45, 'time'],
  [46, 46, 'duration'],
  [47, 47, 'time'],
  [50, 58, 'date'],
  [71, 81, 'date'],
];

export async function readNumberStyles(
  parts: WorkbookParts,
  stylesPart: string,
): Promise<NumberStyles> {
  const formats = await parts.elements(stylesPart, 'numFmt', 'numFmts');
  const cellStyles = await parts.elements(stylesPart, 'xf', 'cellXfs');

  const custom = new Map(
    formats.map(({ numFmtId, formatCode = '' }) => [
      numFmtId,
      styleOfCode(formatCode),
    ]),
  );

  const styles = cellStyles.map(({ numFmtId }) =>
    custom.has(numFmtId)
      ? custom.get(numFmtId)
      : builtInStyle(Number(numFmtId)),
  );
  return Object.fromEntries([...styles.entries()].filter(([, style]) => style));
}

function builtInStyle(id: number): NumberStyle | undefined {
  return BUILT_IN.find(([first, last]) => id >= first && id <= last)?.[2];
}

function styleOfCode(code: string): NumberStyle | undefined {
  if (/^00+$/.test(code)) {
    return `padded:${code.length}`;
  }
  if (/\[(h+|m+|s+)\]/i.test(code)) {
    return 'duration';
  }

  const { type } = getFormatInfo(code);
  return type === 'date' || type === 'datetime' || type === 'time'
    ? type
    : undefined;
}
