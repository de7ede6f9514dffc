import { sqlText } from '../../engine/sql';

/**
 * A table of a file's lines, in a column named `line`; an empty one is NULL.
 * A carriage return ends a line too. No line may be longer than `longest` bytes.
 */
export function readLinesSql(path: string, longest: number): string {
  const buffer = longest + 16;

  return `read_csv(${sqlText(path)}, columns = {line: 'VARCHAR'},
    auto_detect = false, header = false, strict_mode = false, parallel = false,
    hive_partitioning = false, delim = chr(28) || chr(1), quote = '', escape = '',
    new_line = '\\n', buffer_size = ${buffer}, max_line_size = ${buffer})`;
}
