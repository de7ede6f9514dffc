import type { SourceEntry } from '../../../ports/records/sheet';
import { t } from '../../../i18n';
import { rawMessage, UserError } from '../../common/errors';
import { sqlText } from '../../engine/sql';
import { typedColumn } from '../../storage/typedColumn';
import { hasSignature } from '../archives/signatures';
import { localCopy } from '../archives/unpack';
import type { Format, ImportTools } from '../Format';
import { spelledColumn } from './spelledColumns';

type Settings = Pick<SourceEntry, 'range' | 'size'>;

/** What a cell is taken to weigh, however well the file has packed it. */
const LEAST_CELL_BYTES = 8;

const NOT_THE_FILES_FAULT = /^(IO|Out of Memory) Error/;

export const parquetFormat: Format<Settings> = {
  name: 'parquet',

  // The fifth byte starts a page or the footer, which tells it from text.
  recognises: ({ headBytes }) =>
    hasSignature(headBytes, 'PAR1') &&
    headBytes[4] < 0x20 &&
    headBytes[4] > 0x0d,

  survey: async ({ range, size }) => [
    { name: null, settings: { range, size } },
  ],

  async open(settings, tools, from) {
    const file = await describe(await localCopy(settings, tools), tools).catch(
      refuse,
    );
    const positionAt = (row: number) => ({
      segment: 0,
      offset: row,
      line: row + 1,
    });

    let next = from?.offset ?? 0;
    let isDone = from !== null && next >= file.rowCount;

    return {
      async next(targetBytes) {
        if (isDone) {
          return null;
        }

        const start = next;
        const end = Math.min(
          start + Math.ceil(targetBytes / file.rowBytes),
          file.rowCount,
        );
        const rows = `${file.from} WHERE file_row_number >= ${start} AND file_row_number < ${end}`;

        next = end;
        isDone = end === file.rowCount;

        return {
          start: positionAt(start),
          end: positionAt(end),
          progress: isDone ? 1 : end / file.rowCount,
          async convert(write) {
            await write({ from: rows, columns: file.columns }).catch(refuse);
          },
        };
      },

      close: async () => {},
    };
  },
};

async function describe(path: string, { database, signal }: ImportTools) {
  const options = { lane: 'chunk', signal } as const;

  // The engine reads a path as a pattern, and this one may be the user's own.
  const file = sqlText(path.replace(/[[*?]/g, '[$&]'));
  const table = `read_parquet(${file}, hive_partitioning = false)`;

  const described = await database.rows<[string, string]>(
    `SELECT column_name, column_type FROM (DESCRIBE FROM ${table})`,
    options,
  );
  const [[rowCount, bytes]] = await database.rows<[number, number]>(
    `SELECT num_rows, (SELECT coalesce(sum(total_uncompressed_size), 0) FROM parquet_metadata(${file}))
    FROM parquet_file_metadata(${file})`,
    options,
  );

  const aliases = described.map((_, at) => `cell${at}`);
  return {
    from: `${table} AS source(${aliases.join(', ')})`,
    columns: described.map(
      ([name, type], at) =>
        spelledColumn(name, aliases[at], type) ??
        typedColumn(name, aliases[at], type),
    ),
    rowCount,
    rowBytes: Math.max(
      bytes / (rowCount || 1),
      aliases.length * LEAST_CELL_BYTES,
    ),
  };
}

function refuse(error: unknown): never {
  const isEngines = /^[\w ]*Error:/.test(rawMessage(error));

  throw isEngines && !NOT_THE_FILES_FAULT.test(rawMessage(error))
    ? new UserError(t('formats.parquet.damaged'))
    : error;
}
