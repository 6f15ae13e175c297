import type { Sql } from '../sql';

const TABLES = `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    schemaVersion INTEGER NOT NULL,
    onboardedOn TEXT,
    onboarded INTEGER GENERATED ALWAYS AS (onboardedOn IS NOT NULL),
    lockEnabled INTEGER NOT NULL DEFAULT 0,
    theme TEXT NOT NULL DEFAULT 'system',
    erasePending INTEGER NOT NULL DEFAULT 0
  );
  INSERT INTO settings (id, schemaVersion) VALUES (1, 0);

  CREATE TABLE routines (
    id TEXT PRIMARY KEY,
    slot TEXT NOT NULL UNIQUE CHECK (slot IN ('AM', 'PM')),
    starterKey TEXT NOT NULL,
    createdAt TEXT NOT NULL
  );

  CREATE TABLE steps (
    id TEXT PRIMARY KEY,
    routineId TEXT NOT NULL REFERENCES routines,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    kind TEXT,
    position INTEGER NOT NULL,
    activeDays TEXT NOT NULL,
    archived INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  );
  CREATE UNIQUE INDEX steps_name ON steps (routineId, nameKey) WHERE NOT archived;

  CREATE TABLE schedule (
    stepId TEXT NOT NULL REFERENCES steps ON DELETE CASCADE,
    fromDate TEXT NOT NULL,
    name TEXT NOT NULL,
    position INTEGER NOT NULL,
    activeDays TEXT NOT NULL,
    archived INTEGER NOT NULL,
    PRIMARY KEY (stepId, fromDate)
  ) WITHOUT ROWID;

  CREATE TABLE products (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    brand TEXT,
    type TEXT NOT NULL,
    openedOn TEXT,
    notes TEXT,
    createdAt TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    brandKey TEXT NOT NULL,
    searchKey TEXT NOT NULL,
    UNIQUE (nameKey, brandKey)
  );

  CREATE TABLE step_products (
    stepId TEXT NOT NULL REFERENCES steps ON DELETE CASCADE,
    productId TEXT NOT NULL REFERENCES products ON DELETE CASCADE,
    position INTEGER NOT NULL,
    PRIMARY KEY (stepId, productId)
  ) WITHOUT ROWID;

  CREATE TABLE completions (
    id TEXT PRIMARY KEY,
    stepId TEXT NOT NULL REFERENCES steps,
    stepNameSnapshot TEXT NOT NULL,
    slot TEXT NOT NULL,
    date TEXT NOT NULL,
    completedAt TEXT NOT NULL,
    addedLater INTEGER NOT NULL,
    UNIQUE (stepId, date)
  );
  CREATE INDEX completions_date ON completions (date);

  CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    body TEXT NOT NULL,
    mood TEXT,
    source TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );
  CREATE INDEX notes_order ON notes (date, createdAt, id);

  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    fileName TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    caption TEXT,
    area TEXT NOT NULL,
    source TEXT NOT NULL,
    createdAt TEXT NOT NULL
  );
  CREATE INDEX photos_order ON photos (date, createdAt, id);

  CREATE TABLE reminders (
    slot TEXT PRIMARY KEY,
    enabled INTEGER NOT NULL,
    time TEXT NOT NULL,
    notificationId TEXT
  );`;

export function toFormat1(sql: Sql): Promise<void> {
  return sql.execAsync(TABLES);
}
