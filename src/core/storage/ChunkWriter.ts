import type { Files } from '../../ports/Files';
import type { Chunk, Reading } from '../../ports/records/sheet';
import type { EngineValue } from '../../ports/Engine';
import type { Database } from '../engine/Database';
import { sqlText } from '../engine/sql';
import type { CellColumn, Cells } from './Cells';
import {
  chunkCopy,
  newChunkFileName,
  readFilesSql,
  writeFileSql,
} from './chunkFiles';
import { layoutOf } from './layouts';
import { FLAG, spellingOf, valueOf } from './rowColumns';
import { storedTextSql } from './storedCellSql';
import { storedRowsSql } from './storedRowsSql';
import { typedRowsSql } from './typedRowsSql';
import { takeCensus } from './typing/census';
import { columnReadAs, type ColumnJudge } from './typing/ColumnJudge';
import { tellsTypeSql } from './typing/valueSql';
import { remainingNotations, tellingPattern } from './typing/verdict';

export type ChunkFile = Pick<
  Chunk,
  'fileName' | 'rowCount' | 'flaggedCount' | 'layout'
>;

interface Deps {
  database: Database;
  files: Files;
  folder: string;
  signal?: AbortSignal;
}

/**
 * Writes chunk files in one pass, by the types known so far. A cell that does
 * not fit keeps its text, and only such cells make the judge look again.
 */
export class ChunkWriter {
  /** Every file begun, so that those left unused can be removed. */
  readonly fileNames: string[] = [];

  constructor(
    readonly judge: ColumnJudge,
    private readonly deps: Deps,
  ) {}

  /** New columns are admitted before this returns, so calls fix their order. */
  write(cells: Cells): Promise<ChunkFile> {
    const placed: CellColumn[] = [];
    for (const column of cells.columns) {
      placed[this.judge.admit(column)] = column;
    }

    const readings = this.judge.readings();
    return this.store(readings, path =>
      writeFileSql(typedRowsSql(cells, placed, readings), path),
    );
  }

  /** A copy of a chunk, stored by the types known now. */
  rewrite(chunk: Chunk): Promise<ChunkFile> {
    const readings = this.judge.readings();
    const columns = readings.map((reading, index) =>
      columnReadAs(index, reading),
    );
    const rows = storedRowsSql({
      sheet: { columns },
      chunks: [chunk],
      folder: this.deps.folder,
    });

    return this.store(readings, path => chunkCopy(rows, columns, path).sql);
  }

  private async store(
    readings: Reading[],
    copySql: (path: string) => string,
  ): Promise<ChunkFile> {
    const fileName = newChunkFileName();
    const path = `${this.deps.folder}/${fileName}`;

    this.fileNames.push(fileName);
    const [[rowCount]] = await this.rows<[number]>(copySql(path));

    const filled = await this.countFilled(path);
    const surprising = await this.findSurprises(path, readings, filled);
    await Promise.all([
      this.examine(path, readings, surprising),
      this.deps.files.sync(path),
    ]);

    const stored = readings.map((reading, index) =>
      reading === 'blank' && surprising.has(index) ? 'text' : reading,
    );
    return {
      fileName,
      rowCount,
      flaggedCount: filled.get(FLAG) ?? 0,
      layout: layoutOf(stored),
    };
  }

  /** How many cells each stored column holds, from the file's footer alone. */
  private async countFilled(path: string): Promise<Map<string, number>> {
    return new Map(
      await this.rows<[string, number]>(`
        SELECT path_in_schema, sum(num_values - coalesce(stats_null_count, 0))::DOUBLE AS filled
        FROM parquet_metadata(${sqlText(path)}) GROUP BY ALL HAVING filled > 0`),
    );
  }

  /** The columns with a cell that could change their verdict. */
  private async findSurprises(
    path: string,
    readings: Reading[],
    filled: Map<string, number>,
  ): Promise<Set<number>> {
    const tests = readings.flatMap((reading, index) =>
      this.surpriseTests(index, reading, filled).map(test => ({ index, test })),
    );
    if (tests.length === 0) {
      return new Set();
    }

    const [found] = await this.rows(
      `SELECT ${tests.map(({ test }) => `bool_or(${test})`).join(', ')} FROM ${readFilesSql([path])}`,
    );
    return new Set(
      tests.filter((_, at) => found[at]).map(({ index }) => index),
    );
  }

  private surpriseTests(
    index: number,
    reading: Reading,
    filled: Map<string, number>,
  ): string[] {
    const evidence = this.judge.evidence[index];
    const [v, s] = [valueOf(index), spellingOf(index)];

    if (evidence.chosen || evidence.given || reading === 'text') {
      return [];
    }
    if (reading === 'blank') {
      return filled.has(v) ? [`${tellsTypeSql(v)}`] : [];
    }

    const telling = tellingPattern(evidence);
    const isMisfit = `CASE WHEN ${v} IS NULL THEN ${tellsTypeSql(s)} END`;

    return [
      ...(filled.has(s) ? [isMisfit] : []),
      ...(telling
        ? [
            `regexp_matches(${storedTextSql(index, reading)}, ${sqlText(telling)})`,
          ]
        : []),
    ];
  }

  private async examine(
    path: string,
    readings: Reading[],
    columns: Set<number>,
  ): Promise<void> {
    const { database, signal } = this.deps;
    const notations = new Set(
      [...columns].flatMap(index =>
        remainingNotations(this.judge.evidence[index]),
      ),
    );
    if (notations.size === 0) {
      return;
    }

    const censuses = await takeCensus(
      database,
      {
        from: readFilesSql([path]),
        texts: [...columns].map(index => [
          index,
          storedTextSql(index, readings[index]),
        ]),
        notations: [...notations],
      },
      { lane: 'chunk', signal },
    );
    censuses.forEach(census => this.judge.weigh(census));
  }

  private rows<Row extends EngineValue[]>(sql: string): Promise<Row[]> {
    return this.deps.database.rows<Row>(sql, {
      lane: 'chunk',
      signal: this.deps.signal,
    });
  }
}
