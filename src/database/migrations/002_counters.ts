/** Triggers keep these counts of the quotes that are not deleted, so no screen has to count rows. */

const ADD_TO_LIBRARY = `
  UPDATE library_counter SET
    quote_count = quote_count + 1,
    favorite_count = favorite_count + NEW.is_favorite,
    uncategorized_count = uncategorized_count + (NEW.category_id IS NULL);
  UPDATE category SET quote_count = quote_count + 1 WHERE id = NEW.category_id;`;

const SUBTRACT_FROM_LIBRARY = `
  UPDATE library_counter SET
    quote_count = quote_count - 1,
    favorite_count = favorite_count - OLD.is_favorite,
    uncategorized_count = uncategorized_count - (OLD.category_id IS NULL);
  UPDATE category SET quote_count = quote_count - 1 WHERE id = OLD.category_id;`;

// A group takes the spelling of the quote that was written last.
const ADD_TO_GROUPS = `
  INSERT INTO author_group (key, name, quote_count) VALUES (NEW.author_key, NEW.author, 1)
    ON CONFLICT (key) DO UPDATE SET quote_count = quote_count + 1, name = excluded.name;
  INSERT INTO source_group (key, name, author, quote_count)
    SELECT NEW.source_key, title, NEW.author, 1 FROM source
    WHERE id = NEW.source_id AND NEW.source_key IS NOT NULL
    ON CONFLICT (key) DO UPDATE SET
      quote_count = quote_count + 1, name = excluded.name, author = excluded.author;`;

const SUBTRACT_FROM_GROUPS = `
  DELETE FROM author_group WHERE key = OLD.author_key AND quote_count = 1;
  UPDATE author_group SET quote_count = quote_count - 1 WHERE key = OLD.author_key;
  DELETE FROM source_group WHERE key = OLD.source_key AND quote_count = 1;
  UPDATE source_group SET quote_count = quote_count - 1 WHERE key = OLD.source_key;`;

const UPDATE_OF_LIBRARY = 'UPDATE OF is_favorite, category_id, deleted_at';
const UPDATE_OF_GROUPS = 'UPDATE OF author_key, title_key, deleted_at';

function createTrigger(
  name: string,
  event: string,
  row: 'NEW' | 'OLD',
  body: string,
): string {
  return `CREATE TRIGGER ${name} AFTER ${event} ON quote WHEN ${row}.deleted_at IS NULL BEGIN ${body} END`;
}

export const COUNTERS_MIGRATION: string[] = [
  `CREATE TABLE library_counter (
    quote_count INTEGER NOT NULL,
    favorite_count INTEGER NOT NULL,
    uncategorized_count INTEGER NOT NULL
  ) STRICT`,
  `INSERT INTO library_counter VALUES (0, 0, 0)`,

  `CREATE TABLE author_group (
    key TEXT NOT NULL PRIMARY KEY,
    name TEXT,
    quote_count INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX author_group_by_count ON author_group (quote_count DESC, key)`,

  `CREATE TABLE source_group (
    key TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    author TEXT,
    quote_count INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX source_group_by_count ON source_group (quote_count DESC, key)`,

  createTrigger(
    'count_inserted_quote',
    'INSERT',
    'NEW',
    ADD_TO_LIBRARY + ADD_TO_GROUPS,
  ),
  createTrigger(
    'count_deleted_quote',
    'DELETE',
    'OLD',
    SUBTRACT_FROM_LIBRARY + SUBTRACT_FROM_GROUPS,
  ),
  createTrigger('add_to_library', UPDATE_OF_LIBRARY, 'NEW', ADD_TO_LIBRARY),
  createTrigger(
    'subtract_from_library',
    UPDATE_OF_LIBRARY,
    'OLD',
    SUBTRACT_FROM_LIBRARY,
  ),
  createTrigger('add_to_groups', UPDATE_OF_GROUPS, 'NEW', ADD_TO_GROUPS),
  createTrigger(
    'subtract_from_groups',
    UPDATE_OF_GROUPS,
    'OLD',
    SUBTRACT_FROM_GROUPS,
  ),
];
