import { createInterface } from 'node:readline';
import { z } from 'zod';
import { userMessage } from '../../src/core/common/errors';
import { readJson } from '../../src/core/common/readJson';
import type { Services } from '../../src/core/services';
import type { QueryResult } from '../../src/ports/Engine';
import { importPath } from './importPath';

const Line = z.object({ sql: z.string() });

/** Answers each `{"sql": …}` line of standard input with a line of its own. */
export async function sqlCommand(services: Services, [folder]: string[]) {
  const sheetIds = (await importPath(services, folder)).map(({ id }) => id);

  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim()) {
      console.log(JSON.stringify(await replyTo(line)));
    }
  }

  async function replyTo(line: string) {
    const asked = readJson(line, Line);
    if (!asked) {
      return { error: 'Each line must be JSON such as {"sql": "SELECT 1"}.' };
    }

    return guardedRows(services, sheetIds, asked.sql).catch(error => ({
      error: userMessage(error),
    }));
  }
}

/** Checks and runs a query as Ask does, and reads all of its result. */
export async function guardedRows(
  { ask: { queries }, ports }: Services,
  sheetIds: string[],
  sql: string,
): Promise<QueryResult> {
  const checked = await queries.check(sheetIds, sql);
  const result = await queries.run(sheetIds, checked.sql);

  try {
    return await queries.read(result, { start: 0, end: result.rowCount });
  } finally {
    await ports.files.remove(result.parquetPath);
  }
}
