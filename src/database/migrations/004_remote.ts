export const REMOTE_MIGRATION: string[] = [
  `CREATE TABLE explanation (
    id TEXT NOT NULL PRIMARY KEY,
    quote_id TEXT NOT NULL UNIQUE REFERENCES quote (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    model TEXT NOT NULL,
    text_hash TEXT NOT NULL,
    created_at INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE audio_clip (
    id TEXT NOT NULL PRIMARY KEY,
    quote_id TEXT NOT NULL REFERENCES quote (id) ON DELETE CASCADE,
    voice_id TEXT NOT NULL,
    file_path TEXT NOT NULL,
    text_hash TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    UNIQUE (quote_id, voice_id)
  ) STRICT`,
];
