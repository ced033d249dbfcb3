/**
 * Migration N (counting from 1) brings the database to `user_version` N.
 * A released migration is never edited: append a new one.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE seasons (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (name <> '' AND length(name) <= 60),
    startedAt TEXT NOT NULL,
    archivedAt TEXT,
    isActive INTEGER NOT NULL CHECK (isActive IN (0, 1)),
    CHECK (isActive = 0 OR archivedAt IS NULL)
  ) STRICT;
  CREATE UNIQUE INDEX seasons_active ON seasons (isActive) WHERE isActive = 1;

  CREATE TABLE batches (
    id TEXT PRIMARY KEY NOT NULL,
    seasonId TEXT NOT NULL REFERENCES seasons (id),
    variety TEXT NOT NULL CHECK (variety <> '' AND length(variety) <= 80),
    location TEXT NOT NULL CHECK (length(location) <= 80),
    seedSource TEXT NOT NULL CHECK (length(seedSource) <= 80),
    seedQuantity INTEGER NOT NULL CHECK (seedQuantity BETWEEN 1 AND 10000),
    sowDate TEXT,
    germStartDays INTEGER NOT NULL CHECK (germStartDays BETWEEN 0 AND 365),
    germEndDays INTEGER NOT NULL
      CHECK (germEndDays BETWEEN germStartDays AND 365),
    transplantDays INTEGER CHECK (transplantDays BETWEEN 0 AND 730),
    nextStep TEXT NOT NULL CHECK (length(nextStep) <= 140),
    notes TEXT NOT NULL CHECK (length(notes) <= 2000),
    status TEXT NOT NULL
      CHECK (status IN ('planned', 'sown', 'germinating', 'ready', 'done')),
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX batches_season ON batches (seasonId);

  CREATE TABLE observations (
    id TEXT PRIMARY KEY NOT NULL,
    batchId TEXT NOT NULL REFERENCES batches (id),
    observedAt TEXT NOT NULL,
    sproutedCount INTEGER NOT NULL CHECK (sproutedCount BETWEEN 0 AND 10000),
    heightMm REAL CHECK (heightMm BETWEEN 0 AND 5000),
    notes TEXT NOT NULL CHECK (length(notes) <= 2000),
    photoPath TEXT,
    createdAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX observations_batch
    ON observations (batchId, observedAt, createdAt, id);
  -- Unique, because deleting an observation deletes its photo file.
  CREATE UNIQUE INDEX observations_photo ON observations (photoPath)
    WHERE photoPath IS NOT NULL;

  CREATE TABLE tasks (
    id TEXT PRIMARY KEY NOT NULL,
    batchId TEXT REFERENCES batches (id),
    seasonId TEXT NOT NULL REFERENCES seasons (id),
    title TEXT NOT NULL CHECK (title <> '' AND length(title) <= 100),
    type TEXT NOT NULL CHECK (type IN ('care', 'observation')),
    dueAt TEXT NOT NULL,
    repeatEveryDays INTEGER CHECK (repeatEveryDays BETWEEN 1 AND 60),
    reminderOn INTEGER NOT NULL CHECK (reminderOn IN (0, 1)),
    notificationId TEXT,
    completedAt TEXT
  ) STRICT;
  CREATE INDEX tasks_batch ON tasks (batchId);
  CREATE INDEX tasks_season ON tasks (seasonId, dueAt);
  CREATE INDEX tasks_open ON tasks (seasonId, dueAt) WHERE completedAt IS NULL;
  CREATE INDEX tasks_notification ON tasks (dueAt, id)
    WHERE notificationId IS NOT NULL;

  CREATE TABLE starterOffsets (
    id TEXT PRIMARY KEY NOT NULL,
    label TEXT NOT NULL CHECK (label <> '' AND length(label) <= 60),
    germStartDays INTEGER NOT NULL CHECK (germStartDays BETWEEN 0 AND 365),
    germEndDays INTEGER NOT NULL
      CHECK (germEndDays BETWEEN germStartDays AND 365),
    transplantDays INTEGER CHECK (transplantDays BETWEEN 0 AND 730)
  ) STRICT;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    reminderDefaultTime TEXT NOT NULL,
    backupSchemaVersion INTEGER NOT NULL
  ) STRICT;
  `,
];
