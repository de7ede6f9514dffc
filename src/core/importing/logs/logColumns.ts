import type { SqlType } from '../../../ports/records/sheet';

/** A column of a log sheet. With no `sqlType`, its cells decide its type. */
export interface LogColumn {
  key: string;
  name: string;
  sqlType?: SqlType;
}

export const TIME = 'time';
export const FILE = 'file';
export const MESSAGE = 'message';

/** Never shown. A sheet that has it gave time zones, so its times are in UTC. */
export const ZONE = 'zone';

const TYPES: Record<string, SqlType | undefined> = {
  [TIME]: 'TIMESTAMP',
  status: 'BIGINT',
  bytes: 'BIGINT',
};

const W3C_STAMP_FIELD = /^(date|time)(-local)?$/i;
const W3C_TEXT_FIELD = /\(|-(ip|uri|method|username|host|version)\b/i;

export function logColumn(key: string): LogColumn {
  const name = key === TIME ? 'timestamp' : key;
  return { key, name, sqlType: TYPES[key] ?? 'VARCHAR' };
}

/** The column for each field of a `#Fields` line. Date and time have none. */
export function w3cColumns(fields: string[]): (LogColumn | null)[] {
  const folded = fields.map(field => field.toLowerCase());

  return fields.map((name, at) => {
    const copy = folded.slice(0, at).filter(other => other === folded[at]);
    const key = `w3c ${copy.length} ${folded[at]}`;

    return W3C_STAMP_FIELD.test(name)
      ? null
      : { key, name, ...(W3C_TEXT_FIELD.test(name) && { sqlType: 'VARCHAR' }) };
  });
}

export function splitFields(fields = ''): string[] {
  return fields.match(/\S+/g) ?? [];
}

/** The first of each key. */
export function distinctColumns(columns: (LogColumn | null)[]): LogColumn[] {
  const byKey = new Map<string, LogColumn>();

  for (const column of columns) {
    if (column && !byKey.has(column.key)) {
      byKey.set(column.key, column);
    }
  }
  return [...byKey.values()];
}
