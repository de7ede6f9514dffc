import type { Column, ColumnType } from '../../ports/records/sheet';

/** Each role's type, then the names that formats give it. */
const ROLES = {
  time: ['date', 'time', 'timestamp'],
  status: ['number', 'status', 'sc-status'],
  ip: ['text', 'ip', 'c-ip'],
  url: ['text', 'url', 'cs-uri-stem', 'cs-uri'],
  agent: ['text', 'agent', 'cs(user-agent)'],
  level: ['text', 'level'],
  program: ['text', 'program'],
  message: ['text', 'message'],
} satisfies Record<string, [ColumnType, ...string[]]>;

export type LogRole = keyof typeof ROLES;

export type LogRoles = Partial<Record<LogRole, Column>>;

export function isLogSheet(columns: Column[]): boolean {
  return columns.some(column => column.isFileColumn);
}

/** What a log sheet's columns stand for, whichever format named them. */
export function logRoles(columns: Column[]): LogRoles {
  const roles = Object.entries(ROLES).map(([role, [type, ...names]]) => [
    role,
    columns.find(
      column =>
        column.type === type && names.includes(column.name.toLowerCase()),
    ),
  ]);

  return Object.fromEntries(roles);
}

/** True when requests share the sheet with messages, so each row fills few columns. */
export function hasMixedFormats({ url, level, program }: LogRoles): boolean {
  return Boolean(url && (level || program));
}
