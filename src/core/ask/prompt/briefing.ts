import { t } from '../../../i18n';
import type {
  ColumnName,
  ModelQuestion,
  ModelSchema,
  SampleRows,
} from '../../../ports/ModelRunner';
import { UserError } from '../../common/errors';
import type { Database } from '../../engine/Database';
import { sqlName } from '../../engine/sql';
import { mainTables, type Scope, type ScopeTable } from '../scope/Scope';
import { chatMessages, CONTEXT_TOKENS, REPLY_TOKENS } from './chat';
import { byRelevance } from './relevance';
import { estimateTokens } from './tokens';

/** Everything that a model is told. */
export interface Briefing {
  schema: ModelSchema;
  sampleRows: SampleRows[];
  question: ModelQuestion;
  /** Sheets that there was no room to mention. */
  unfitSheets: string[];
}

const MAX_SAMPLE_ROWS = 20;
const MAX_CELL_LENGTH = 60;

// A runner adds its chat template, and may add the reply's schema.
const TEMPLATE_TOKENS = 120;
const PROMPT_TOKENS = CONTEXT_TOKENS - REPLY_TOKENS - TEMPLATE_TOKENS;

/** Fits the smallest model: samples go first, then the least relevant columns. */
export async function briefModel(
  database: Database,
  scope: Scope,
  question: ModelQuestion,
  signal?: AbortSignal,
): Promise<Briefing> {
  const all = mainTables(scope.tables);
  const ranked = byRelevance(all, scope.links, question);

  const fits = (tables: ScopeTable[], sampleRows: SampleRows[]) => {
    const schema = schemaOf(tables, scope);
    const text = briefingText({ schema, sampleRows, question });
    return estimateTokens(text) <= PROMPT_TOKENS;
  };

  function withColumns(count: number): ScopeTable[] {
    const kept = ranked.slice(0, count);
    const columns = new Set(kept.map(({ column }) => column));

    return [...new Set(kept.map(({ table }) => table))].map(table => ({
      ...table,
      columns: table.columns.filter(
        (column, at) =>
          columns.has(column) || (at === 0 && table.unionOf.length > 0),
      ),
    }));
  }

  const tables = withColumns(
    mostThatFit(ranked.length, count => fits(withColumns(count), [])),
  );
  if (tables.length === 0) {
    throw new UserError(t('ask.draft.noRoom'));
  }

  const isWhole = fits(all, []);
  const samples = isWhole
    ? await Promise.all(tables.map(table => firstRows(database, table, signal)))
    : [];
  const rowCount = mostThatFit(samples.length * MAX_SAMPLE_ROWS, count =>
    fits(tables, dealRows(samples, count)),
  );

  return {
    schema: schemaOf(tables, scope),
    sampleRows: dealRows(samples, rowCount),
    question,
    unfitSheets: all
      .filter(({ name }) => !tables.some(table => table.name === name))
      .flatMap(({ name, unionOf }) => (unionOf.length > 0 ? unionOf : name)),
  };
}

/** Word for word what a chat model is sent. */
export function briefingText({
  schema,
  sampleRows,
  question,
}: Omit<Briefing, 'unfitSheets'>): string {
  return chatMessages(schema, sampleRows, question)
    .map(message => message.content)
    .join('\n\n');
}

function schemaOf(tables: ScopeTable[], { links }: Scope): ModelSchema {
  const isListed = (end: ColumnName) =>
    tables.some(
      ({ name, columns }) =>
        name === end.table && columns.some(own => own.name === end.column),
    );

  return {
    tables: tables.map(table => ({
      name: table.name,
      columns: table.columns.map(({ name, sqlType }) => ({ name, sqlType })),
      unionOf: table.unionOf,
    })),
    links: links.filter(({ from, to }) => isListed(from) && isListed(to)),
  };
}

/** Always the same rows, so that many questions reveal no more than one. */
async function firstRows(
  database: Database,
  { name, columns, headSql }: ScopeTable,
  signal?: AbortSignal,
): Promise<SampleRows> {
  const cells = columns.map(
    column => `left(${sqlName(column.name)}::VARCHAR, ${MAX_CELL_LENGTH})`,
  );

  const rows = await database.rows<(string | null)[]>(
    `SELECT ${cells.join()} FROM (${headSql(MAX_SAMPLE_ROWS)})`,
    { signal },
  );
  return { table: name, rows };
}

/** Shares out `count` rows evenly, with the spare ones to the first sheets. */
function dealRows(samples: SampleRows[], count: number): SampleRows[] {
  return samples.map(({ table, rows }, at) => ({
    table,
    rows: rows.slice(0, Math.ceil((count - at) / samples.length)),
  }));
}

function mostThatFit(limit: number, fits: (count: number) => boolean): number {
  let low = 0;
  let high = Math.min(limit, PROMPT_TOKENS);

  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (fits(middle)) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }

  return low;
}
