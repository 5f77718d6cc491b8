export interface ImportTables {
  import_fingerprint: { fingerprint: string };
}
