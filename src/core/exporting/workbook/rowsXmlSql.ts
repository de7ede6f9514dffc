import type { Column } from '../../../ports/records/sheet';
import { columnLetter } from '../../editing/address';
import { sqlTextList } from '../../engine/sql';
import { ROW, spellingOf, valueOf } from '../../storage/rowColumns';
import { cellXmlSql } from './cellXmlSql';

/**
 * A SELECT of XML for rows that have their `rowColumns` and Excel's `number`.
 * `written` are further cells, already XML. Each row closes the one before it.
 *
 * Cells come one to a line, through one expression for each type. With an
 * expression for each column, a wide sheet would need gigabytes.
 */
export function rowsXmlSql(
  rows: string,
  columns: Column[],
  written: string[],
): string {
  const kinds = [
    ...new Map(columns.map(({ sqlType, type }) => [sqlType, type])),
  ];
  const kindOf = (column: Column) =>
    kinds.findIndex(([sqlType]) => sqlType === column.sqlType);

  const printed = [
    ...columns.map(({ index }) => `${valueOf(index)}::VARCHAR`),
    ...written,
  ];
  const spellings = columns.map(({ index }) => spellingOf(index));

  const cells = `
    SELECT ${ROW}, number,
      unnest(${sqlTextList(printed.map((_, at) => columnLetter(at)))}) AS letter,
      unnest([${columns.map(kindOf).join(', ')}]::INTEGER[]) AS kind,
      unnest([${printed.join(', ')}]) AS printed,
      unnest([${spellings.join(', ')}]::VARCHAR[]) AS spelling
    FROM (${rows})`;

  const values = kinds.map(
    ([sqlType], kind) =>
      `CASE WHEN kind = ${kind} THEN printed::${sqlType} END AS value_${kind}`,
  );
  const branches = kinds.map(([sqlType, type], kind) => {
    const cell = {
      type,
      sqlType,
      value: `value_${kind}`,
      text: 'text',
      spelling: 'spelling',
    };
    return `WHEN kind = ${kind} THEN ${cellXmlSql(cell)}`;
  });

  return `
    SELECT concat(
      CASE WHEN letter = 'A' THEN concat('</row><row r="', number, '">') END,
      '<c r="', letter, number, '"',
      CASE WHEN text IS NULL THEN '/>' ${branches.join(' ')} ELSE text END)
    FROM (
      SELECT ${['*', 'coalesce(spelling, printed) AS text', ...values].join(', ')}
      FROM (${cells}) WHERE printed IS NOT NULL OR spelling IS NOT NULL OR letter = 'A')`;
}
