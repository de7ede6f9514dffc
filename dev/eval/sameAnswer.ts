import type { EngineValue, QueryResult } from '../../src/ports/Engine';

const SIGNIFICANT_DIGITS = 5;

/** Rows in a form that ignores their order, rounding noise and midnight. */
export function comparableRows(rows: EngineValue[][]): string[] {
  return rows.map(row => JSON.stringify(row.map(comparableCell))).sort();
}

function comparableCell(cell: EngineValue): EngineValue {
  if (typeof cell === 'number') {
    return String(
      Number.isInteger(cell)
        ? cell
        : Number(cell.toPrecision(SIGNIFICANT_DIGITS)),
    );
  }
  return typeof cell === 'string' ? cell.replace(/ 00:00:00$/, '') : cell;
}

/** True when some choice of the result's columns gives the expected rows. */
export function holdsAnswer(
  result: QueryResult,
  expected: QueryResult,
): boolean {
  const project = ({ rows }: QueryResult, columns: number[]) =>
    comparableRows(rows.map(row => columns.map(column => row[column]))).join();

  function extend(chosen: number[]): boolean {
    const matches =
      project(result, chosen) === project(expected, [...chosen.keys()]);

    return (
      matches &&
      (chosen.length === expected.columns.length ||
        result.columns.some(
          (_, next) => !chosen.includes(next) && extend([...chosen, next]),
        ))
    );
  }

  return extend([]);
}
