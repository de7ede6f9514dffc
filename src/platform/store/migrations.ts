/**
 * Entry n takes a library from format n to n + 1. A released entry never
 * changes. Android's own SQLite can be old: no UPSERT and no JSON functions.
 *
 * `details` holds, as JSON, any field of a record that has no column.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE folders (
      id TEXT PRIMARY KEY, name TEXT NOT NULL, createdAt TEXT NOT NULL,
      details TEXT NOT NULL)`,
    `CREATE TABLE sheets (
      id TEXT PRIMARY KEY, name TEXT NOT NULL, folderId TEXT,
      sourceType TEXT NOT NULL, sourceUri TEXT NOT NULL,
      byteSize REAL NOT NULL, rowCount REAL NOT NULL, columns TEXT NOT NULL,
      status TEXT NOT NULL, errorMessage TEXT, edited TEXT NOT NULL,
      createdAt TEXT NOT NULL, details TEXT NOT NULL)`,
    `CREATE TABLE chunks (
      sheetId TEXT, "index" INTEGER, firstRow REAL NOT NULL,
      rowCount REAL NOT NULL, details TEXT NOT NULL,
      PRIMARY KEY (sheetId, "index"))`,
    `CREATE TABLE importRecipes (
      sheetId TEXT PRIMARY KEY, details TEXT NOT NULL)`,
    `CREATE TABLE logSources (
      sheetId TEXT PRIMARY KEY, folderUri TEXT NOT NULL,
      knownFiles TEXT NOT NULL, format TEXT NOT NULL, details TEXT NOT NULL)`,
    `CREATE TABLE cellEdits (
      sheetId TEXT, "row" INTEGER, col INTEGER, value TEXT NOT NULL,
      formula TEXT, details TEXT NOT NULL, PRIMARY KEY (sheetId, "row", col))`,
    `CREATE TABLE formulaColumns (
      sheetId TEXT, col INTEGER, name TEXT NOT NULL, formula TEXT NOT NULL,
      details TEXT NOT NULL, PRIMARY KEY (sheetId, col))`,
    `CREATE TABLE workingCopies (
      sheetId TEXT, "index" INTEGER, details TEXT NOT NULL,
      PRIMARY KEY (sheetId, "index"))`,
    `CREATE TABLE savedViews (
      sheetId TEXT PRIMARY KEY, details TEXT NOT NULL)`,
    `CREATE TABLE pivotSpecs (
      sheetId TEXT, id TEXT, "rows" TEXT NOT NULL, cols TEXT NOT NULL,
      "values" TEXT NOT NULL, dateBucket TEXT NOT NULL, details TEXT NOT NULL,
      PRIMARY KEY (sheetId, id))`,
    `CREATE TABLE sheetKnowledge (
      sheetId TEXT PRIMARY KEY, details TEXT NOT NULL)`,
    `CREATE TABLE askRequests (
      id TEXT PRIMARY KEY, scopeSheetIds TEXT NOT NULL, question TEXT NOT NULL,
      proposedQuery TEXT NOT NULL, state TEXT NOT NULL, resultSheetId TEXT,
      answerText TEXT, details TEXT NOT NULL)`,
    `CREATE TABLE modelConfig (
      kind TEXT NOT NULL, serverUrl TEXT, modelName TEXT, downloadedPath TEXT,
      downloadState TEXT NOT NULL, details TEXT NOT NULL)`,
    `CREATE TABLE cloudConnections (
      id TEXT PRIMARY KEY, provider TEXT NOT NULL, label TEXT NOT NULL,
      region TEXT, bucket TEXT NOT NULL, secretRef TEXT NOT NULL,
      details TEXT NOT NULL)`,
    `CREATE TABLE entitlement (
      tier TEXT NOT NULL, source TEXT, expiresAt TEXT, details TEXT NOT NULL)`,
    `CREATE TABLE shareSession (
      enabled TEXT NOT NULL, pairingCode TEXT NOT NULL, peers TEXT NOT NULL,
      details TEXT NOT NULL)`,
  ],
];
