import type { Records, TableName } from '../../ports/SheetStore';
import type { SqlRow, SqlValue } from './SqlDriver';

/** Fields with a column of their own, stored as they are or as JSON text. */
type Layout<T> = { plain: (keyof T & string)[]; json?: (keyof T & string)[] };

const LAYOUTS: { [T in TableName]: Layout<Records[T]> } = {
  askRequests: {
    plain: [
      'id',
      'question',
      'proposedQuery',
      'state',
      'resultSheetId',
      'answerText',
    ],
    json: ['scopeSheetIds'],
  },
  cellEdits: { plain: ['sheetId', 'row', 'col'], json: ['value', 'formula'] },
  chunks: { plain: ['sheetId', 'index', 'firstRow', 'rowCount'] },
  cloudConnections: {
    plain: ['id', 'provider', 'label', 'region', 'bucket', 'secretRef'],
  },
  entitlement: { plain: ['tier', 'source', 'expiresAt'] },
  folders: { plain: ['id', 'name', 'createdAt'] },
  formulaColumns: { plain: ['sheetId', 'col', 'name', 'formula'] },
  importRecipes: { plain: ['sheetId'] },
  logSources: {
    plain: ['sheetId', 'folderUri', 'format'],
    json: ['knownFiles'],
  },
  modelConfig: {
    plain: [
      'kind',
      'serverUrl',
      'modelName',
      'downloadedPath',
      'downloadState',
    ],
  },
  pivotSpecs: {
    plain: ['sheetId', 'id', 'dateBucket'],
    json: ['rows', 'cols', 'values'],
  },
  savedViews: { plain: ['sheetId'] },
  shareSession: { plain: ['pairingCode'], json: ['enabled', 'peers'] },
  sheetKnowledge: { plain: ['sheetId'] },
  sheets: {
    plain: [
      'id',
      'name',
      'folderId',
      'sourceType',
      'sourceUri',
      'byteSize',
      'rowCount',
      'status',
      'errorMessage',
      'createdAt',
    ],
    json: ['columns', 'edited'],
  },
  workingCopies: { plain: ['sheetId', 'index'] },
};

function layoutOf(table: TableName): { plain: string[]; json: string[] } {
  return { json: [], ...LAYOUTS[table] };
}

export function toRow(table: TableName, record: object): SqlRow {
  const { plain, json } = layoutOf(table);
  const details: Record<string, unknown> = { ...record };
  const row: SqlRow = {};

  for (const field of [...plain, ...json]) {
    const value = details[field] ?? null;
    row[field] = json.includes(field)
      ? JSON.stringify(value)
      : (value as SqlValue);
    delete details[field];
  }

  return { ...row, details: JSON.stringify(details) };
}

export function toRecord<T extends TableName>(
  table: T,
  row: SqlRow,
): Records[T] {
  const { plain, json } = layoutOf(table);

  return {
    ...JSON.parse(String(row.details)),
    ...Object.fromEntries(plain.map(field => [field, row[field]])),
    ...Object.fromEntries(
      json.map(field => [field, JSON.parse(String(row[field]))]),
    ),
  };
}
