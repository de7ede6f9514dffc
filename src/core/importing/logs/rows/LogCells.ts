import { t } from '../../../../i18n';
import { rawMessage } from '../../../common/errors';
import { sqlName, sqlText } from '../../../engine/sql';
import type { CellColumn, Cells } from '../../../storage/Cells';
import type { ImportTools, WriteCells } from '../../Format';
import { DEFINITIONS } from '../definitions';
import {
  distinctColumns,
  FILE,
  TIME,
  ZONE,
  type LogColumn,
} from '../logColumns';
import type { LogRows, LogText } from './LogRows';
import { patternRows } from './patternRows';
import { w3cRows } from './w3cRows';

const NEW_COLUMN = 'a log line fills a new column';

/** Turns texts of any formats into cells, gaining columns as lines fill them. */
export class LogCells {
  constructor(
    private columns: LogColumn[],
    private readonly tools: ImportTools,
  ) {}

  /** Takes one pass, unless a line fills a column that none did before. */
  async write(texts: LogText[], write: WriteCells): Promise<void> {
    try {
      await write(this.cellsOf(rowsOf(texts)));
    } catch (error) {
      if (!rawMessage(error).startsWith(`Invalid Input Error: ${NEW_COLUMN}`)) {
        throw error;
      }
      await write(await this.examine(texts));
    }
  }

  /** The texts' cells, with every column that they fill. */
  async examine(texts: LogText[]): Promise<Cells> {
    const { database, signal } = this.tools;
    const rows = rowsOf(texts);
    const counts = rows.optional.map(({ key }) => `count(${sqlName(key)})`);

    const [filled] = await database.rows<number[]>(
      `SELECT ${counts.join(', ')} FROM (${rows.sql})`,
      { lane: 'chunk', signal },
    );

    this.gain([...rows.always, ...rows.optional.filter((_, at) => filled[at])]);
    return this.cellsOf(rows);
  }

  private cellsOf({ sql, always, optional }: LogRows): Cells {
    this.gain(always);

    const selected = [FILE, ...[...always, ...optional].map(({ key }) => key)];
    const surprises = optional
      .filter(({ key }) => !this.has(key))
      .map(({ key }) => `${sqlName(key)} IS NOT NULL`);

    return {
      from: `(${sql})`,
      line: 'line',
      flag: `CASE WHEN ${surprises.join(' OR ') || 'false'} THEN error('${NEW_COLUMN}')
        WHEN NOT fits THEN ${sqlText(t('logs.unfitLine'))} END`,
      columns: this.columns
        .filter(({ key }) => key !== ZONE)
        .map(column => this.cellColumn(column, selected.includes(column.key))),
    };
  }

  private cellColumn(
    { key, name, sqlType }: LogColumn,
    isSelected: boolean,
  ): CellColumn {
    const sql = isSelected ? sqlName(key) : 'NULL::VARCHAR';

    return {
      key,
      name,
      ...(sqlType ? { value: { sql, sqlType } } : { text: sql }),
      isFileColumn: key === FILE,
      isUtc: key === TIME && this.has(ZONE),
    };
  }

  private gain(columns: LogColumn[]): void {
    this.columns = distinctColumns([...this.columns, ...columns]);
  }

  private has(key: string): boolean {
    return this.columns.some(column => column.key === key);
  }
}

function rowsOf(texts: LogText[]): LogRows {
  const formats = [...new Set(texts.map(({ log }) => log.format))];
  const parts = formats.map(format => {
    const own = texts.filter(({ log }) => log.format === format);
    const rows =
      format === 'w3c' ? w3cRows(own) : patternRows(own, DEFINITIONS[format]);

    return { ...rows, ranks: own.map(text => texts.indexOf(text)) };
  });
  if (parts.length === 1) {
    return parts[0];
  }

  const ranked = parts.map(
    ({ sql, ranks }) =>
      `SELECT *, [${ranks.join(', ')}][piece] AS rank FROM (${sql})`,
  );
  return {
    sql: `${ranked.join(' UNION ALL BY NAME ')} ORDER BY rank, place`,
    always: parts.flatMap(({ always }) => always),
    optional: distinctColumns(parts.flatMap(({ optional }) => optional)),
  };
}
