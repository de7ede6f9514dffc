export type AskState =
  'drafting' | 'awaiting_approval' | 'running' | 'done' | 'rejected' | 'failed';

export interface AskRequest {
  id: string;
  scopeSheetIds: string[];
  question: string;
  proposedQuery: string;
  state: AskState;
  resultSheetId: string | null;
  answerText: string | null;
}

export interface ModelConfig {
  kind: 'system' | 'downloaded' | 'server';
  serverUrl: string | null;
  modelName: string | null;
  /** Relative to the data folder, which moves. */
  downloadedPath: string | null;
  downloadState: 'none' | 'downloading' | 'ready' | 'failed';
}

/** What Ask has worked out about a sheet. It can always be worked out again. */
export interface SheetKnowledge {
  sheetId: string;
}
