/** Turns a question into a query. Its arguments are all that a model sees. */
export interface ModelRunner {
  propose(
    schema: ModelSchema,
    sampleRows: SampleRows[],
    question: ModelQuestion,
    signal: AbortSignal,
  ): Promise<string>;
}

export interface ModelSchema {
  tables: ModelTable[];
  links: Link[];
}

export interface ModelTable {
  name: string;
  columns: { name: string; sqlType: string }[];
  /** The tables that this one stacks. Its first column names them. */
  unionOf: string[];
}

/** The values of `from` are found in `to`. */
export interface Link {
  from: ColumnName;
  to: ColumnName;
}

export interface ColumnName {
  table: string;
  column: string;
}

export interface SampleRows {
  table: string;
  rows: (string | null)[][];
}

export interface ModelQuestion {
  text: string;
  /** What a follow-up builds on. */
  earlier?: { question: string; query: string };
  /** The model's first try, when it is asked to repair it. */
  refused?: { query: string; reason: string };
}

/** The models that run on the device. The server runner is core, over Network. */
export interface DeviceModels {
  system: SystemModel;
  downloadable: DownloadableModel;
}

export interface SystemModel extends ModelRunner {
  name: string;
  /** Its maker is sent usage metrics, so nothing is called without consent. */
  reportsUsage?: boolean;
  status(): Promise<SystemModelStatus>;
  /** Has the system fetch its model, where the status can be `notInstalled`. */
  install?(): Promise<void>;
}

export type SystemModelStatus =
  | 'ready'
  | 'systemTooOld'
  | 'unsupportedDevice'
  | 'switchedOff'
  | 'notInstalled'
  | 'installing';

export interface DownloadableModel {
  name: string;
  /** A GGUF file. `size` is in bytes and `sha256` is hexadecimal. */
  file: { url: string; size: number; sha256: string };
  runnerFor(path: string): ModelRunner;
}
