export const LIBRARY_MIGRATION: string[] = [
  `CREATE TABLE category (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    key TEXT NOT NULL UNIQUE,
    created_at INTEGER NOT NULL,
    quote_count INTEGER NOT NULL DEFAULT 0
  ) STRICT`,

  `CREATE TABLE source (
    id TEXT NOT NULL PRIMARY KEY,
    type TEXT NOT NULL CHECK (type IN ('book', 'magazine', 'website', 'sacred_text', 'other')),
    title TEXT,
    detail TEXT,
    url TEXT,
    external_ref TEXT
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE quote (
    row_id INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    text TEXT NOT NULL,
    author TEXT,
    category_id TEXT REFERENCES category (id) ON DELETE SET NULL,
    source_id TEXT REFERENCES source (id) ON DELETE SET NULL,
    notes TEXT,
    is_favorite INTEGER NOT NULL,
    is_pinned INTEGER GENERATED ALWAYS AS (pinned_at IS NOT NULL),
    pinned_at INTEGER,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    stored_at INTEGER NOT NULL,
    deleted_at INTEGER,
    text_key TEXT NOT NULL,
    author_key TEXT NOT NULL,
    title_key TEXT,
    source_key TEXT GENERATED ALWAYS AS (title_key || char(10) || author_key),
    page_key TEXT NOT NULL,
    shuffle_key INTEGER NOT NULL DEFAULT (random() & 0xFFFFFFFF)
  ) STRICT`,

  // Each of these five holds every column that a list filters or sorts by, so a list reads no table row.
  `CREATE INDEX quote_by_date ON quote (created_at, row_id, is_favorite, category_id, author_key)
    WHERE deleted_at IS NULL`,
  `CREATE INDEX quote_by_author ON quote (author_key, created_at DESC, row_id DESC, is_favorite, category_id, deleted_at)`,
  `CREATE INDEX quote_by_category ON quote (category_id, created_at, row_id, is_favorite, author_key, deleted_at)`,
  `CREATE INDEX quote_by_favorite ON quote (is_favorite, created_at, row_id, category_id, author_key)
    WHERE deleted_at IS NULL AND is_favorite = 1`,
  `CREATE INDEX quote_by_row ON quote (row_id, created_at, is_favorite, category_id, author_key)
    WHERE deleted_at IS NULL`,

  `CREATE INDEX quote_by_source ON quote (source_key, page_key, created_at) WHERE source_key IS NOT NULL`,
  `CREATE INDEX quote_by_source_id ON quote (source_id) WHERE source_id IS NOT NULL`,
  `CREATE INDEX quote_by_text ON quote (text_key)`,
  `CREATE INDEX quote_by_pin ON quote (pinned_at) WHERE pinned_at IS NOT NULL`,
  `CREATE INDEX quote_by_deletion ON quote (deleted_at) WHERE deleted_at IS NOT NULL`,

  `CREATE VIRTUAL TABLE quote_search USING fts5 (
    text, author, category, source_title, notes,
    tokenize = 'ascii', prefix = '1 2 3', columnsize = 0
  )`,

  `CREATE TABLE setting (key TEXT NOT NULL PRIMARY KEY, value_json TEXT NOT NULL) STRICT`,
];
