import { t } from '../../../i18n';
import { UserError } from '../../common/errors';
import { ROW, spellingOf, valueOf } from '../../storage/rowColumns';

/** BIGINT: where a row stands in its range, from 0. */
export const POSITION = 'pos';

/** Rows of a sheet that a formula reads. */
export interface RowSource {
  /** Equal for sources with the same rows, which are then read in one scan. */
  key: string;
  /** A SELECT with `POSITION` and the `rowColumns` of these columns. */
  sql(columns: number[]): string;
  /** A cheaper form whose positions mean nothing, for a source that is read alone. */
  unorderedSql?(columns: number[]): string;
}

interface Layer {
  selected: string[];
  joins: string[];
}

/** The engine limits how deeply a query may nest. */
const MAX_LAYERS = 150;

const NAME_OR_LITERAL = /^(\w+|'[^']*'|\([\d.e+-]+\))$/;

/**
 * One query being written. Each step gets a name and is computed once, in a
 * subquery below its users, so the SQL grows only in step with the formula.
 */
export class Scope {
  private readonly sources: { source: RowSource; columns: Set<number> }[] = [];
  private readonly layers: Layer[] = [];
  private readonly depths = new Map<string, number>();
  private readonly names = new Map<string, string>();

  /** Reads the sources that get used, side by side, or else `from`. */
  constructor(private readonly from: string) {}

  static ofHeight(height: number): Scope {
    return new Scope(`SELECT range AS ${POSITION} FROM range(${height})`);
  }

  /** Joins return rows in any order. */
  get keepsOrder(): boolean {
    return this.layers.every(layer => layer.joins.length === 0);
  }

  /** Names an expression. It runs on every row, so it must never raise. */
  readonly bind = (sql: string): string => {
    if (NAME_OR_LITERAL.test(sql)) {
      return sql;
    }

    const name = this.names.get(sql) ?? this.add(sql, this.depthAfter(sql));
    this.names.set(sql, name);
    return name;
  };

  /** Names columns of the table's one matching row. They are NULL without one. */
  join(
    kind: 'LEFT' | 'ASOF LEFT',
    table: string,
    on: (alias: string) => string,
  ): (column: string) => string {
    const alias = `joined${this.depths.size}`;
    const condition = on(alias);
    const depth = this.depthAfter(condition);

    this.depths.set(alias, depth);
    this.layer(depth).joins.push(
      `${kind} JOIN ${table} AS ${alias} ON ${condition}`,
    );
    return column => this.add(`${alias}.${column}`, depth);
  }

  /** The names under which a source's row number and one column are read. */
  read(source: RowSource, column: number | null) {
    let index = this.sources.findIndex(used => used.source.key === source.key);
    if (index < 0) {
      index = this.sources.push({ source, columns: new Set() }) - 1;
    }
    if (column !== null) {
      this.sources[index].columns.add(column);
    }

    return (name: string) => `source${index}_${name}`;
  }

  select(list: string): string {
    if (this.layers.length > MAX_LAYERS) {
      throw new UserError(t('formulas.tooDeep'));
    }

    const rows = this.layers.reduce(
      (below, { selected, joins }) =>
        `SELECT ${['below.*', ...selected].join(', ')}
         FROM (${below}) AS below ${joins.join(' ')}`,
      this.base(),
    );

    return `SELECT ${list} FROM (${rows})`;
  }

  private base(): string {
    if (this.sources.length === 0) {
      return this.from;
    }

    const selected = this.sources.flatMap(({ columns }, index) =>
      [
        ROW,
        ...[...columns].flatMap(col => [valueOf(col), spellingOf(col)]),
      ].map(name => `source${index}.${name} AS source${index}_${name}`),
    );
    const tables = this.sources.map(({ source, columns }, index) => {
      const read =
        (this.sources.length === 1 && source.unorderedSql) || source.sql;
      const table = `(${read([...columns])}) AS source${index}`;
      return index === 0 ? table : `JOIN ${table} USING (${POSITION})`;
    });

    return `SELECT ${POSITION}, ${selected.join(', ')} FROM ${tables.join(' ')}`;
  }

  private add(sql: string, depth: number): string {
    const name = `step${this.depths.size}`;

    this.depths.set(name, depth);
    this.layer(depth).selected.push(`${sql} AS ${name}`);
    return name;
  }

  private depthAfter(sql: string): number {
    const used = sql.match(/\bstep\d+\b/g) ?? [];
    return Math.max(-1, ...used.map(name => this.depths.get(name) ?? -1)) + 1;
  }

  private layer(depth: number): Layer {
    return (this.layers[depth] ??= { selected: [], joins: [] });
  }
}
