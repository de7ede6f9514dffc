import { sum } from 'd3-array';
import type { Cut } from '../../../ports/ByteMover';
import type { SourceRange } from '../../../ports/records/sheet';
import { sqlText } from '../../engine/sql';
import { readFilesSql } from '../../storage/chunkFiles';
import type { ImportTools } from '../Format';
import { MAX_RECORD_BYTES } from '../limits';
import { readLinesSql } from '../sources/readLinesSql';
import { damagedWorkbook } from './WorkbookParts';
import { hasFinished, xmlMachine } from './xmlMachine';
import { xmlTextSql } from './xmlTextSql';

/** Lookups name the blocks of ids that they need, so that other files stay shut. */
export const STRINGS_PER_BLOCK = 16_384;

const XML_BYTES_PER_FILE = 4_000_000;
const FILES_AT_ONCE = 4;

interface StringsFile {
  path: string;
  firstId: number;
  count: number;
}

/** A workbook's shared strings, as Parquet files: they need not fit in memory. */
export class SharedStrings {
  private constructor(private readonly files: StringsFile[]) {}

  /** Read once for all of a workbook's tabs. */
  static of(
    range: SourceRange | null,
    tools: ImportTools,
  ): Promise<SharedStrings> {
    return tools.shared(
      `strings ${JSON.stringify(range)}`,
      async () => new SharedStrings(range ? await store(range, tools) : []),
    );
  }

  get count(): number {
    return sum(this.files, file => file.count);
  }

  /** A table of `id` and `string` that holds at least these blocks. */
  tableSql(blocks: number[]): string {
    const needed = this.files.filter(({ firstId, count }) =>
      blocks.some(
        block =>
          block * STRINGS_PER_BLOCK < firstId + count &&
          (block + 1) * STRINGS_PER_BLOCK > firstId,
      ),
    );

    return needed.length > 0
      ? readFilesSql(needed.map(file => file.path))
      : `(SELECT 0 AS id, '' AS string WHERE false)`;
  }
}

async function store(
  range: SourceRange,
  tools: ImportTools,
): Promise<StringsFile[]> {
  const { table } = xmlMachine();
  const stream = await tools.sources.openStream({
    range,
    encoding: 'utf-8-repaired',
    skip: 0,
    table,
  });

  const files: Promise<StringsFile>[] = [];
  let firstId = 0;
  let cut: Cut;

  try {
    do {
      const path = tools.newScratch();
      cut = await stream.next({
        path,
        targetBytes: XML_BYTES_PER_FILE,
        maxBytes: XML_BYTES_PER_FILE + MAX_RECORD_BYTES,
      });

      const file = convert(path, cut, firstId, tools);
      // Its failure is thrown by one of the two waits below.
      file.catch(() => {});
      files.push(file);

      firstId += cut.records;
      await files[files.length - FILES_AT_ONCE];
    } while (cut.stop === 'cut');

    if (cut.stop !== 'end' || (firstId > 0 && !hasFinished(cut.state))) {
      throw damagedWorkbook();
    }
    return await Promise.all(files);
  } finally {
    await Promise.allSettled([...files, stream.close()]);
  }
}

async function convert(
  linesPath: string,
  cut: Cut,
  firstId: number,
  { database, files, newScratch, signal }: ImportTools,
): Promise<StringsFile> {
  const path = newScratch();

  const [[count]] = await database.rows<[number]>(
    `COPY (
      SELECT (${firstId} + row_number() OVER () - 1)::INTEGER AS id, ${xmlTextSql('written')} AS string
      FROM (SELECT line[2:] AS written FROM ${readLinesSql(linesPath, cut.bytes)})
    ) TO ${sqlText(path)} (FORMAT parquet, COMPRESSION lz4_raw, DICTIONARY_SIZE_LIMIT 0,
      ROW_GROUP_SIZE ${STRINGS_PER_BLOCK})`,
    { lane: 'chunk', signal },
  );

  await files.remove(linesPath);
  return { path, firstId, count };
}
