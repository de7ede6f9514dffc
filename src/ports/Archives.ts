export interface Archives {
  /** Writes a ZIP of a folder's contents, with names relative to it. Rejects on abort. */
  zipFolder(
    folderPath: string,
    zipPath: string,
    signal?: AbortSignal,
  ): Promise<void>;
}
