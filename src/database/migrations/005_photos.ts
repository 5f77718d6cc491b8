export const PHOTOS_MIGRATION: string[] = [
  `CREATE TABLE photo_cache (
    id TEXT NOT NULL PRIMARY KEY,
    url TEXT NOT NULL,
    photographer TEXT NOT NULL,
    photographer_link TEXT NOT NULL,
    server_address TEXT NOT NULL,
    fetched_at INTEGER NOT NULL,
    use_order INTEGER
  ) STRICT`,
];
