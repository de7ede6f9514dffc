import { findHeader, type Header } from '../findHeader';
import { isFilled } from '../headLines';

const ID_NAME = /^(#|no\.?|nr\.?|number|row|index|rank|year)$|id$/i;

/** How the first rows are written, which their parsed cells no longer show. */
export interface RowSyntax {
  separator: string;
  /** Whether the first cell below the header is in quotes. */
  isFirstCellQuoted: boolean;
}

/**
 * R's `write.table` gives the column of row names no header cell, which leaves
 * every name one column to the left. Returns `header` with that corrected.
 */
export function alignHeaderWithRowNames(
  header: Header,
  rows: string[][],
  { separator, isFirstCellQuoted }: RowSyntax,
): Header {
  const { headerRow, firstDataRow } = header;
  const names = rows[headerRow - 1];
  const records = rows.slice(firstDataRow).filter(row => row.some(isFilled));
  if (!names || !mayHaveRowNames(names, records)) {
    return header;
  }

  // An unquoted comma in every row also adds a cell, but quotes and tabs rule that out.
  const hasRowNumbers = startsWithRowNumbers(records);
  const hasRowNames =
    isFirstCellQuoted ||
    (!ID_NAME.test(names[0]) && (hasRowNumbers || separator === '\t'));
  if (!hasRowNames) {
    return header;
  }

  const alignedRows = rows.map(row => (row === names ? ['', ...names] : row));
  const aligned = findHeader(alignedRows, headerRow);

  // The header could lack its last name instead, so anything but R's default is flagged.
  const isCertain =
    isFirstCellQuoted && hasRowNumbers && !ID_NAME.test(names[0]);
  return isCertain
    ? aligned
    : { ...aligned, traits: { ...aligned.traits, firstRowFlag: 'rowNames' } };
}

/** Every record has one cell more than `names`, and starts with a unique one. */
function mayHaveRowNames(names: string[], records: string[][]): boolean {
  return (
    records.every(row => row.length === names.length + 1 && isFilled(row[0])) &&
    records.some(row => isFilled(row[names.length])) &&
    names.every(isFilled) &&
    new Set(records.map(([rowName]) => rowName)).size === records.length
  );
}

function startsWithRowNumbers(records: string[][]): boolean {
  return records.every(([rowName], index) => rowName === String(index + 1));
}
