export interface Archives {
  /** Writes a ZIP of a folder's contents, with names relative to it. */
  zipFolder(folderPath: string, zipPath: string): Promise<void>;
}
