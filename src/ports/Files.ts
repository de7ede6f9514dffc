/**
 * The disk. A `path` is absolute and inside the app's own folders. A `uri` is
 * such a path, or a lasting reference to something the user picked, which is
 * only ever read.
 */
export interface Files {
  stat(uri: string): Promise<FileStat | null>;
  /** For heads and directories: up to a few megabytes. Short at the end. */
  readBytes(uri: string, offset: number, length: number): Promise<Uint8Array>;
  /** Every file in a picked folder and its subfolders. */
  listTree(folderUri: string): Promise<SourceFile[]>;
  /** Gives up the lasting right to read a picked file or folder. */
  release(uri: string): Promise<void>;

  /** The names in a folder; none when it is missing. */
  list(path: string): Promise<string[]>;
  /** Makes the parents too. */
  makeFolder(path: string): Promise<void>;
  writeText(path: string, text: string): Promise<void>;
  /** Adds one file's bytes to the end of another, which it makes if needed. */
  appendFile(path: string, fromPath: string): Promise<void>;
  /** Replaces the target in one step. */
  move(fromPath: string, toPath: string): Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  /** Resolves once the file would survive a power cut. */
  sync(path: string): Promise<void>;
  /** In lower-case hexadecimal. */
  sha256(path: string): Promise<string>;
  freeBytes(): Promise<number>;
}

export interface FileStat {
  size: number;
  /** Milliseconds since 1970, or 0 when the provider does not say. */
  mtime: number;
}

export interface SourceFile extends FileStat {
  uri: string;
  /** Inside a picked folder, the path below it, with forward slashes. */
  name: string;
}
