export const WIDGET_MIGRATION: string[] = [
  `CREATE TABLE widget_state (
    mode TEXT NOT NULL CHECK (mode IN ('pinned', 'rotate')),
    pinned_quote_id TEXT REFERENCES quote (id) ON DELETE SET NULL,
    current_quote_id TEXT REFERENCES quote (id) ON DELETE SET NULL,
    last_rotated_on TEXT
  ) STRICT`,
  `INSERT INTO widget_state (mode) VALUES ('rotate')`,
  `CREATE INDEX quote_by_shuffle ON quote (shuffle_key) WHERE deleted_at IS NULL`,
  `CREATE INDEX favorite_by_shuffle ON quote (shuffle_key) WHERE deleted_at IS NULL AND is_favorite = 1`,
];
