import pLimit from 'p-limit';
import type { EngineValue } from '../../ports/Engine';
import type { Files } from '../../ports/Files';
import type { Chunk } from '../../ports/records/sheet';
import type { Database } from '../engine/Database';
import type { Cells } from './Cells';
import {
  newChunkFileName,
  readFilesSql,
  sealFile,
  writeFileSql,
} from './chunkFiles';
import { layoutOf, slotsOf } from './layouts';
import { FLAG, LINE, valueOf } from './rowColumns';
import { storedTextSql } from './storedCellSql';
import {
  isSurprise,
  surprisesSql,
  typedRowsSql,
  type Expectation,
  type PlacedCells,
} from './typedRowsSql';
import { takeCensus } from './typing/census';
import type { ColumnJudge } from './typing/ColumnJudge';
import { sqlTypeOf } from './typing/readings';
import { valueSql } from './typing/valueSql';
import { remainingNotations, tellingSql } from './typing/verdict';

export type ChunkFile = Pick<
  Chunk,
  'fileName' | 'rowCount' | 'flaggedCount' | 'layout' | 'checksum'
>;

/**
 * Sees a chunk stored as plain text, while its types are still being judged.
 * For a wide table it is called twice, first with only the leading columns.
 */
export type DraftListener = (draft: ChunkFile) => Promise<void>;

interface Deps {
  database: Database;
  files: Files;
  folder: string;
  signal: AbortSignal;
}

const MAX_CONCURRENT_COLUMNS = { dense: 2000, sparse: 600 };

/** A statement's fixed cost grows with its columns, so a wide table shows a few first. */
const WIDE_TABLE_COLUMN_COUNT = 128;
const PREVIEW_COLUMN_COUNT = 48;

const AS_TEXT: Expectation = {
  reading: 'text',
  isSpelled: false,
  isJudged: false,
};

/**
 * Writes a chunk in one pass, by the types known so far. When a cell does not
 * fit them, the chunk is stored as text, judged, and written again from that.
 */
export class ChunkWriter {
  /** Every file begun, so that those left unused can be removed. */
  readonly fileNames: string[] = [];

  private readonly limitQueries = pLimit(1);
  private isSparse = false;

  constructor(
    readonly judge: ColumnJudge,
    private readonly deps: Deps,
  ) {}

  /** New columns are admitted before this returns, so calls fix their order. */
  async write(cells: Cells, onDraft?: DraftListener): Promise<ChunkFile> {
    this.isSparse ||= cells.isSparse === true;

    const placed: PlacedCells = { ...cells, columns: [] };
    for (const column of cells.columns) {
      placed.columns[this.judge.admit(column)] = column;
    }

    const expected = this.judge.expectations();
    const isUntyped = this.judge.knowsNothing();
    const typed = !isUntyped && (await this.storeIfFitting(placed, expected));
    if (typed) {
      return this.finish(typed);
    }

    const textSlots = expected.map(slot => (slot.isJudged ? AS_TEXT : slot));
    if (onDraft && isUntyped && expected.length > WIDE_TABLE_COLUMN_COUNT) {
      const previewSlots = textSlots.slice(0, PREVIEW_COLUMN_COUNT);
      await onDraft(await this.store(placed, previewSlots));
    }

    const draft = await this.store(placed, textSlots);
    await onDraft?.(draft);

    // With no type known, a query for the surprising columns would name them all.
    await (isUntyped
      ? this.judgeColumns(
          draft,
          [...expected.keys()].filter(index => expected[index].isJudged),
        )
      : this.judgeSurprises(draft));

    const file = await this.rewrite(draft);
    if (!onDraft) {
      await this.deps.files.remove(this.pathOf(draft));
    }
    return file;
  }

  /** A copy of a chunk, stored by types that fit all of its cells. */
  async rewrite(source: ChunkFile): Promise<ChunkFile> {
    for (;;) {
      const typed = await this.storeIfFitting(
        this.cellsOf(source),
        this.judge.expectations(),
      );
      if (typed) {
        return this.finish(typed);
      }

      await this.judgeSurprises(source);
    }
  }

  chunksAtOnce(cores: number): number {
    return Math.min(cores, this.getMaxConcurrency());
  }

  pathOf({ fileName }: { fileName: string }): string {
    return `${this.deps.folder}/${fileName}`;
  }

  /** The engine's memory for a chunk grows with its columns. */
  private getMaxConcurrency(): number {
    const maxColumns =
      MAX_CONCURRENT_COLUMNS[this.isSparse ? 'sparse' : 'dense'];
    return Math.max(1, Math.floor(maxColumns / this.judge.evidence.length));
  }

  private storeIfFitting(
    cells: PlacedCells,
    expected: Expectation[],
  ): Promise<ChunkFile | null> {
    return this.store(cells, expected).catch(error =>
      isSurprise(error) ? null : Promise.reject(error),
    );
  }

  private async store(
    cells: PlacedCells,
    expected: Expectation[],
  ): Promise<ChunkFile> {
    const fileName = newChunkFileName();
    const path = this.pathOf({ fileName });

    this.fileNames.push(fileName);
    const [rowCount] = await this.row<[number]>(
      writeFileSql(typedRowsSql(cells, expected), path, expected.length),
    );
    const [flaggedCount] = cells.flag
      ? await this.row<[number]>(
          `SELECT count(${FLAG}) FROM ${readFilesSql([path])}`,
        )
      : [0];

    return { fileName, rowCount, flaggedCount, layout: layoutOf(expected) };
  }

  private async finish(file: ChunkFile): Promise<ChunkFile> {
    const [checksum] = await Promise.all([
      sealFile(this.deps.files, this.pathOf(file)),
      this.judgeRivals(file),
    ]);
    return { ...file, checksum };
  }

  private async judgeSurprises(file: ChunkFile): Promise<void> {
    const expected = this.judge.expectations();
    await this.judgeColumns(file, await this.findSurprises(file, expected));
  }

  /** First the types give way, then spellings are kept, and last a column is text. */
  private async judgeColumns(
    file: ChunkFile,
    columns: number[],
  ): Promise<void> {
    await this.examine(file, columns);

    const columnSet = new Set(columns);
    const expected = this.judge
      .expectations()
      .map((slot, index) => (columnSet.has(index) ? slot : AS_TEXT));

    for (const index of await this.findSurprises(file, expected)) {
      this.judge.note(
        index,
        expected[index].isSpelled ? { fits: {} } : { isSpelled: true },
      );
    }
  }

  private async findSurprises(
    file: ChunkFile,
    expected: Expectation[],
  ): Promise<number[]> {
    const found = await this.row(surprisesSql(this.cellsOf(file), expected));
    return [...expected.keys()].filter(index => found[index]);
  }

  /** A cell that fits can still decide between day first and month first. */
  private async judgeRivals(file: ChunkFile): Promise<void> {
    const tests = slotsOf(file).flatMap((slot, index) => {
      const sql = tellingSql(
        this.judge.evidence[index],
        storedTextSql(index, slot),
      );
      return sql ? { index, sql: `bool_or(${sql})` } : [];
    });

    if (tests.length > 0) {
      const found = await this.row(
        `SELECT ${tests.map(({ sql }) => sql).join(', ')} FROM ${this.cellsOf(file).from}`,
      );
      await this.examine(
        file,
        tests.filter((_, at) => found[at]).map(({ index }) => index),
      );
    }
  }

  private async examine(file: ChunkFile, columns: number[]): Promise<void> {
    const { database, signal } = this.deps;
    const slots = slotsOf(file);
    const notations = new Set(
      columns.flatMap(index => remainingNotations(this.judge.evidence[index])),
    );
    if (notations.size === 0) {
      return;
    }

    const censuses = await takeCensus(
      database,
      {
        from: this.cellsOf(file).from,
        texts: columns.map(index => [
          index,
          storedTextSql(index, slots[index]),
        ]),
        notations: [...notations],
      },
      { lane: 'chunk', signal },
    );
    censuses.forEach(census => this.judge.weigh(census));
  }

  private cellsOf(file: ChunkFile): PlacedCells {
    const columns = slotsOf(file).map((slot, index) => {
      const { given = 'text' } = this.judge.evidence[index];
      const text = storedTextSql(index, slot);
      const sql =
        given === slot.reading ? valueOf(index) : valueSql(text, given);

      return { text, value: { sql, sqlType: sqlTypeOf(given) } };
    });

    return {
      from: readFilesSql([this.pathOf(file)]),
      columns,
      ...(file.flaggedCount > 0 && { flag: FLAG, line: LINE }),
    };
  }

  private async row<Row extends EngineValue[]>(sql: string): Promise<Row> {
    const { database, signal } = this.deps;

    // Batches that have already started can still add columns.
    this.limitQueries.concurrency = this.getMaxConcurrency();
    const [row] = await this.limitQueries(() =>
      database.rows<Row>(sql, { lane: 'chunk', signal }),
    );
    return row;
  }
}
