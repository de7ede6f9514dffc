import type { SourceFile } from './Files';

/** The system's pickers and share sheet. */
export interface Documents {
  /** Empty when the user backs out. */
  pickFiles(): Promise<SourceFile[]>;
  pickFolder(): Promise<SourceFolder | null>;
  /** Files sent by "Open with", the one that launched the app included. */
  onOpened(listener: (files: SourceFile[]) => void): () => void;
  /** Both resolve to false when the user backs out. */
  save(file: OutgoingFile): Promise<boolean>;
  share(file: OutgoingFile): Promise<boolean>;
}

export interface SourceFolder {
  uri: string;
  name: string;
}

export interface OutgoingFile {
  path: string;
  name: string;
  mimeType: string;
}
