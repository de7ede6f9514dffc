import { duckdb, formatDialect } from 'sql-formatter';
import { t } from '../../../i18n';
import { formatCount } from '../../common/format';
import type { Database } from '../../engine/Database';
import { sqlText } from '../../engine/sql';
import type { SqlNode } from './parseTree';
import { QueryRefused } from './QueryRefused';
import { reviveNode } from './reviveNode';

export interface ParsedQuery {
  sql: string;
  tree: SqlNode;
}

interface Serialized {
  statements?: { node: SqlNode }[];
  error_type?: string;
  error_message?: string;
}

const MAX_QUERY_LENGTH = 20_000;

/** Parses one SELECT and lays it out for reading. Nothing is bound or run. */
export async function parseQuery(
  database: Database,
  text: string,
): Promise<ParsedQuery> {
  const written = await parseAsWritten(database, text.trim().replace(/;$/, ''));

  // The formatter has a parser of its own, so the engine checks its work.
  try {
    const laidOut = await parseAsWritten(database, layOut(written.sql));

    return meaningOf(laidOut) === meaningOf(written) ? laidOut : written;
  } catch {
    return written;
  }
}

/** For a narrow screen, a one-line clause joins its keyword and ON starts a line. */
function layOut(sql: string): string {
  return formatDialect(sql, { dialect: duckdb })
    .replace(/^( *)([a-z][a-z ]*)\n\1 {2}(\S.*)$(?!\n\1 )/gim, '$1$2 $3')
    .replace(/^( *)([a-z ]*join .+?) (on .*)$/gim, '$1$2\n$1$3');
}

export async function parseAsWritten(
  database: Database,
  sql: string,
): Promise<ParsedQuery> {
  if (sql.length > MAX_QUERY_LENGTH) {
    const limit = formatCount(MAX_QUERY_LENGTH);
    throw new QueryRefused(t('ask.refusal.tooLong', { limit }));
  }
  if (sql.includes('\0')) {
    throw new QueryRefused(t('ask.refusal.syntax'));
  }

  const [[json]] = await database.rows<[string]>(
    `SELECT json_serialize_sql(${sqlText(sql)}, skip_null := true, skip_empty := true)::VARCHAR`,
    { lane: 'page' },
  );
  const parsed: Serialized = JSON.parse(json, reviveNode);

  if (parsed.statements?.length !== 1) {
    throw new QueryRefused(whyNotOneSelect(sql, parsed));
  }
  return { sql, tree: parsed.statements[0].node };
}

function whyNotOneSelect(sql: string, parsed: Serialized): string {
  if (parsed.error_type === 'parser') {
    const near = parsed.error_message?.match(/at or near "(.{1,40})"/)?.[1];
    return near
      ? t('ask.refusal.syntaxNear', { near })
      : t('ask.refusal.syntax');
  }

  return parsed.error_type && /\bpivot\b/i.test(sql)
    ? t('ask.refusal.openPivot')
    : t('ask.refusal.notOneSelect');
}

function meaningOf({ tree }: ParsedQuery): string {
  return JSON.stringify(tree, (key, value) =>
    key.startsWith('query_location') ? undefined : value,
  );
}
