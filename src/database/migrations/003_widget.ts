export const WIDGET_MIGRATION: string[] = [
  // The JSON columns have no foreign keys: they record what was shown, also after a quote is purged.
  `CREATE TABLE widget_state (
    mode TEXT NOT NULL CHECK (mode IN ('pinned', 'rotate')),
    pinned_quote_id TEXT REFERENCES quote (id) ON DELETE SET NULL,
    current_quote_id TEXT REFERENCES quote (id) ON DELETE SET NULL,
    last_rotated_on TEXT,
    shuffle_cursor INTEGER NOT NULL DEFAULT 0,
    plan_input_hash TEXT,
    plan_json TEXT NOT NULL DEFAULT '[]',
    recent_json TEXT NOT NULL DEFAULT '[]',
    history_json TEXT NOT NULL DEFAULT '[]'
  ) STRICT`,
  `INSERT INTO widget_state (mode) VALUES ('rotate')`,
  `CREATE INDEX quote_by_shuffle ON quote (shuffle_key) WHERE deleted_at IS NULL`,
  `CREATE INDEX favorite_by_shuffle ON quote (shuffle_key) WHERE deleted_at IS NULL AND is_favorite = 1`,
];
