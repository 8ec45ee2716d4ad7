/**
 * Entry N takes the database from version N to N + 1, inside one transaction.
 * A released entry never changes: add another, and a sample of it beside test/fixtures/storage-v1/.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE skins (id TEXT PRIMARY KEY, fields TEXT NOT NULL, created_at INTEGER NOT NULL);

  CREATE TABLE categories (
    id TEXT PRIMARY KEY DEFAULT (lower(hex(randomblob(8)))),
    name TEXT NOT NULL,
    position INTEGER NOT NULL
  );

  CREATE TABLE snippets (
    id TEXT PRIMARY KEY DEFAULT (lower(hex(randomblob(8)))),
    category_id TEXT REFERENCES categories ON DELETE SET NULL,
    position INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL
  );
  CREATE INDEX snippets_in_order ON snippets (position);
  CREATE INDEX snippets_by_category ON snippets (category_id, position);
  CREATE INDEX snippets_by_age ON snippets (created_at);

  -- SQLite leaves stale copies of rows behind when it rebalances pages, even with secure_delete.
  -- A page of padding puts each clip's text on overflow pages, which never move and are zeroed when freed.
  CREATE TABLE clips (
    id TEXT PRIMARY KEY DEFAULT (lower(hex(randomblob(8)))),
    sequence INTEGER NOT NULL UNIQUE,
    copied_at INTEGER NOT NULL,
    pinned INTEGER NOT NULL DEFAULT 0,
    capped INTEGER NOT NULL,
    length INTEGER NOT NULL,
    padding BLOB NOT NULL DEFAULT (zeroblob(1024)),
    preview TEXT NOT NULL,
    text_json TEXT NOT NULL
  );
  CREATE INDEX clips_in_order ON clips (pinned, sequence);
  CREATE INDEX clips_by_age ON clips (pinned, copied_at);
  CREATE INDEX clips_under_cap ON clips (capped, pinned, sequence);
  CREATE INDEX clips_by_length ON clips (length);

  CREATE TABLE learned_words (
    language TEXT NOT NULL,
    word TEXT NOT NULL,
    reading TEXT NOT NULL DEFAULT '',
    count INTEGER NOT NULL,
    last_used INTEGER NOT NULL,
    PRIMARY KEY (language, word, reading)
  );
  CREATE TABLE forgotten_words (language TEXT NOT NULL, word TEXT NOT NULL, PRIMARY KEY (language, word));

  CREATE TABLE kaomoji_favorites (kaomoji TEXT PRIMARY KEY, added_at INTEGER NOT NULL);
  CREATE TABLE recent_emoji (emoji TEXT PRIMARY KEY, used_at INTEGER NOT NULL);

  CREATE TABLE language_settings (
    code TEXT PRIMARY KEY,
    enabled INTEGER NOT NULL,
    layout TEXT,
    position INTEGER
  );
  `,
];
