import type { SqlType } from '../../ports/records/sheet';
import type { CellColumn } from './Cells';

/** A column of any engine type, as one of ours. `sql` selects it. */
export function typedColumn(
  name: string,
  sql: string,
  engineType: string,
): CellColumn {
  const named = { key: sql, name };
  const printed = `CAST(${sql} AS VARCHAR)`;
  const typed = (sqlType: SqlType, value = sql) => ({
    ...named,
    value: { sql: value, sqlType },
  });

  if (/^(BOOLEAN|BIGINT|DOUBLE|DATE|DECIMAL\(\d+,\d+\))$/.test(engineType)) {
    return typed(engineType as SqlType);
  }
  if (/^U?(TINYINT|SMALLINT|INTEGER)$/.test(engineType)) {
    return typed('BIGINT');
  }
  if (/^TIMESTAMP(_S|_MS)?$/.test(engineType)) {
    return typed('TIMESTAMP');
  }
  if (/^(STRUCT|MAP)\(|\]$/.test(engineType)) {
    return typed('VARCHAR', `to_json(${sql})`);
  }

  switch (engineType) {
    case 'UBIGINT':
    case 'HUGEINT':
    case 'UHUGEINT':
      return {
        ...typed('DECIMAL(38,0)', `TRY_CAST(${sql} AS DECIMAL(38,0))`),
        text: printed,
      };
    case 'FLOAT':
      // Widened directly, 0.1 would become 0.10000000149011612.
      return typed('DOUBLE', printed);
    case 'TIMESTAMP_NS':
      return { ...typed('TIMESTAMP'), text: printed };
    case 'TIMESTAMP WITH TIME ZONE':
      return {
        ...typed('TIMESTAMP', `make_timestamp(epoch_us(${sql}))`),
        isUtc: true,
      };
    default:
      return typed('VARCHAR', `nullif(${printed}, '')`);
  }
}
