import { Buffer } from 'buffer';
import type { Database } from '../../engine/Database';
import { sqlName, sqlText } from '../../engine/sql';
import type { TableColumn } from '../scope/Scope';
import { ownNodesOf, textConstant } from './parseTree';
import { resolveColumn, type Select } from './selects';

/** The query with its texts spelled as the cells spell them. */
export interface Correction {
  sql: string;
  changes: { column: string; written: string; found: string }[];
}

interface ComparedText extends TableColumn {
  written: string;
  byteOffset: number;
}

const EQUALITIES = [
  'COMPARE_EQUAL',
  'COMPARE_NOTEQUAL',
  'COMPARE_IN',
  'COMPARE_NOT_IN',
];

const MAX_CHECKED_TEXTS = 12;

/** Offers `'cash'` where the query says `'Cash'` and no cell does. */
export async function findCorrection(
  database: Database,
  sql: string,
  selects: Select[],
  signal?: AbortSignal,
): Promise<Correction | null> {
  const correction: Correction = { sql, changes: [] };

  // From the end, so that a change never moves the ones still to be made.
  const texts = selects
    .flatMap(comparedTexts)
    .slice(0, MAX_CHECKED_TEXTS)
    .sort((a, b) => b.byteOffset - a.byteOffset);

  for (const text of texts) {
    const { written, byteOffset, column } = text;
    const at = Buffer.from(sql).toString('utf8', 0, byteOffset).length;
    const literal = sqlText(written);

    const found =
      sql.startsWith(literal, at) && (await respell(database, text, signal));

    if (found) {
      correction.sql =
        sql.slice(0, at) +
        sqlText(found) +
        correction.sql.slice(at + literal.length);
      correction.changes.unshift({ column: column.name, written, found });
    }
  }

  return correction.changes.length > 0 ? correction : null;
}

function comparedTexts({ node, sources }: Select): ComparedText[] {
  return ownNodesOf(node)
    .filter(({ type = '' }) => EQUALITIES.includes(type))
    .flatMap(({ left, right, children }) => {
      const operands = children ?? [left, right];
      const [subject] = operands.flatMap(
        operand => resolveColumn(operand, sources) ?? [],
      );

      const { column } = subject ?? {};
      const table = subject?.source.table;
      if (!table || column?.type !== 'text') {
        return [];
      }

      return operands.flatMap(operand => {
        const written = textConstant(operand);
        const byteOffset = operand?.query_location ?? 0;
        return written ? [{ table, column, written, byteOffset }] : [];
      });
    });
}

async function respell(
  database: Database,
  { table, column, written }: ComparedText,
  signal?: AbortSignal,
): Promise<string | undefined> {
  const cell = sqlName(column.name);
  const text = sqlText(written);

  const exact = await database.rows(
    `SELECT 1 FROM (${table.sql}) WHERE ${cell} = ${text} LIMIT 1`,
    { signal },
  );
  if (exact.length > 0) {
    return undefined;
  }

  const [commonest] = await database.rows<[string]>(
    `SELECT ${cell} FROM (${table.sql}) WHERE ${loosely(cell)} = ${loosely(text)}
     GROUP BY 1 ORDER BY count(*) DESC, 1 LIMIT 1`,
    { signal },
  );
  return commonest?.[0];
}

function loosely(text: string): string {
  return `lower(strip_accents(trim(replace(${text}, '_', ' '))))`;
}
