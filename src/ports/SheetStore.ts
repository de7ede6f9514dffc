import type { AskRequest, ModelConfig, SheetKnowledge } from './records/ask';
import type { CloudConnection } from './records/cloud';
import type { CellEdit, FormulaColumn, WorkingCopy } from './records/edit';
import type { Folder } from './records/folder';
import type { LogSource } from './records/log';
import type { PivotSpec } from './records/pivot';
import type { Entitlement } from './records/plan';
import type { ShareSession } from './records/share';
import type { Chunk, ImportRecipe, Sheet } from './records/sheet';
import type { SavedView } from './records/view';

/** The library's records. Rows of sheets live in chunk files, not here. */
export interface SheetStore {
  /** Migrates the stored format. Rejects one that a newer release wrote. */
  open(): Promise<void>;
  /** In key order. */
  list<T extends TableName>(table: T, where?: Where<T>): Promise<Records[T][]>;
  /** Makes all of the changes, in order, or none. */
  commit(changes: Change[]): Promise<void>;
  close(): Promise<void>;
}

export interface Records {
  askRequests: AskRequest;
  cellEdits: CellEdit;
  chunks: Chunk;
  cloudConnections: CloudConnection;
  entitlement: Entitlement;
  folders: Folder;
  formulaColumns: FormulaColumn;
  importRecipes: ImportRecipe;
  logSources: LogSource;
  modelConfig: ModelConfig;
  pivotSpecs: PivotSpec;
  savedViews: SavedView;
  shareSession: ShareSession;
  sheetKnowledge: SheetKnowledge;
  sheets: Sheet;
  workingCopies: WorkingCopy;
}

export type TableName = keyof Records;

/**
 * The fields that identify a record. A table with none holds one record, and
 * records keyed by `sheetId` are deleted with their sheet.
 */
export const TABLE_KEYS = {
  askRequests: ['id'],
  cellEdits: ['sheetId', 'row', 'col'],
  chunks: ['sheetId', 'index'],
  cloudConnections: ['id'],
  entitlement: [],
  folders: ['id'],
  formulaColumns: ['sheetId', 'col'],
  importRecipes: ['sheetId'],
  logSources: ['sheetId'],
  modelConfig: [],
  pivotSpecs: ['sheetId', 'id'],
  savedViews: ['sheetId'],
  shareSession: [],
  sheetKnowledge: ['sheetId'],
  sheets: ['id'],
  workingCopies: ['sheetId', 'index'],
} as const satisfies { [T in TableName]: readonly (keyof Records[T])[] };

export type Where<T extends TableName> = Partial<
  Pick<Records[T], (typeof TABLE_KEYS)[T][number] & keyof Records[T]>
>;

export type Change = {
  [T in TableName]:
    { put: T; record: Records[T] } | { remove: T; where: Where<T> };
}[TableName];
