export const IMPORTS_MIGRATION: string[] = [
  `CREATE TABLE import_fingerprint (fingerprint TEXT NOT NULL PRIMARY KEY) STRICT, WITHOUT ROWID`,
];
