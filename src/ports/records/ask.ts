export type AskState =
  'drafting' | 'awaiting_approval' | 'running' | 'done' | 'rejected' | 'failed';

export type AskSubject = { sheetId: string } | { folderId: string };

export interface AskRequest {
  id: string;
  /** Shared by a question and its follow-ups. */
  threadId: string;
  createdAt: string;
  subject: AskSubject;
  scopeSheetIds: string[];
  question: string;
  /** Shown for approval, and run letter for letter. */
  proposedQuery: string;
  /**
   * The query as a model or a suggestion wrote it. Follow-ups carry this one,
   * since an edited or corrected query may hold values from cells.
   */
  originalQuery: string | null;
  outline: QueryOutline | null;
  /** Sheets that the model was not told of, for want of room. */
  unfitSheets: string[];
  state: AskState;
  failure: AskFailure | null;
  resultSheetId: string | null;
  answerText: string | null;
}

export interface AskFailure {
  stage: 'drafting' | 'running';
  reason: string;
}

/** A query in plain words. */
export interface QueryOutline {
  steps: { kind: OutlineStepKind; lines: string[] }[];
  warnings: string[];
}

export type OutlineStepKind =
  'sheets' | 'links' | 'filters' | 'grouping' | 'figures' | 'order';

export type ModelKind = 'system' | 'downloaded' | 'server';

export interface ModelConfig {
  kind: ModelKind;
  serverUrl: string | null;
  modelName: string | null;
  /** The server that the user has agreed to send sample rows to. */
  agreedServerUrl: string | null;
  /** The user has accepted that the system model reports its use. */
  agreedToUsageReports: boolean;
  /** Relative to the models folder, which moves. */
  downloadedPath: string | null;
  downloadState: 'none' | 'downloading' | 'ready' | 'failed';
  /** Names the download in the queue, so that it resumes after a restart. */
  downloadId: string | null;
}

/** What Ask has worked out about a sheet. It can always be worked out again. */
export interface SheetKnowledge {
  sheetId: string;
  revision: string;
  columns: ColumnFacts[];
}

/** Counted over a sample of the rows. None of it is ever sent to a model. */
export interface ColumnFacts {
  filled: number;
  distinct: number;
  /** The share of the sampled rows that hold the commonest value or none. */
  commonestShare: number;
  meanLength: number;
  /** The range without its outliers, in text order, which suits dates too. */
  low: string | null;
  high: string | null;
  /** A few of the distinct values, to look for in other sheets. */
  values: string[];
  /** Every cell, not only in the sample, is empty or the likes of `N/A`. */
  isBlank: boolean;
}
