export type ColumnType = 'text' | 'number' | 'date' | 'bool';

export interface Column {
  index: number;
  /** Never empty, and unique in its sheet whatever the letter case. */
  name: string;
  type: ColumnType;
  isFileColumn: boolean;
  /** The engine's type for the column's values. */
  sqlType: SqlType;
  /** Set when the source gave time zones, so the times are in UTC. */
  isUtc?: boolean;
}

export type SqlType =
  | 'VARCHAR'
  | 'BIGINT'
  | `DECIMAL(${number},${number})`
  | 'DOUBLE'
  | 'DATE'
  | 'TIMESTAMP'
  | 'BOOLEAN';

export type SourceType = 'file' | 'folder_logs' | 'url' | 'cloud' | 'sample';

export interface Sheet {
  id: string;
  name: string;
  folderId: string | null;
  sourceType: SourceType;
  sourceUri: string;
  byteSize: number;
  /** The rows indexed so far, until the sheet is ready. */
  rowCount: number;
  /** Rows that were kept although they were short, long or malformed. */
  flaggedCount: number;
  columns: Column[];
  status: 'importing' | 'ready' | 'failed';
  errorMessage: string | null;
  edited: boolean;
  createdAt: string;
  /** Grows whenever the stored rows or their types change. */
  dataRevision: number;
  /** Grows with every edit and recalculation. */
  editRevision: number;
}

/** One entry of the row-offset index. */
export interface Chunk {
  sheetId: string;
  index: number;
  /** Inside the sheet's own folder. */
  fileName: string;
  firstRow: number;
  rowCount: number;
  firstByte: number;
  firstLine: number;
}

/** How a sheet is read from its source, so that an import can carry on. */
export interface ImportRecipe {
  sheetId: string;
}
