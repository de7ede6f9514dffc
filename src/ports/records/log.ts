export type LogFormatName = 'w3c' | 'nginx' | 'apache' | 'syslog' | 'plain';

export interface LogSource {
  sheetId: string;
  folderUri: string;
  knownFiles: KnownFile[];
  format: LogFormatName;
}

export interface KnownFile {
  path: string;
  size: number;
  mtime: number;
}
