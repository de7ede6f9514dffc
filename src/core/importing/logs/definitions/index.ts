import type { LogFormatName } from '../../../../ports/records/log';
import { access } from './access';
import type { LogDefinition } from './LogDefinition';
import { lines, plain } from './plain';
import { syslog } from './syslog';
import { w3c } from './w3c';

/** In a sheet of several formats, columns come in this order. */
export const DEFINITIONS = {
  access,
  w3c,
  syslog,
  plain,
  lines,
} satisfies Record<LogFormatName, LogDefinition>;

/** Undefined for a format in which each line is an entry. */
export function leadsOf(format: LogFormatName): string[] | undefined {
  return format === 'w3c' ? undefined : DEFINITIONS[format].leads;
}
