/** Entry N takes the database from version N to N + 1. Append only: schools have run the rest. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE rotations (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    isCore INTEGER NOT NULL,
    requiredCount INTEGER NOT NULL,
    active INTEGER NOT NULL,
    startDate TEXT NOT NULL,
    endDate TEXT NOT NULL,
    retired INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  CREATE TABLE encounterTypes (
    id TEXT PRIMARY KEY,
    rotationId TEXT NOT NULL REFERENCES rotations,
    name TEXT NOT NULL,
    domain TEXT NOT NULL,
    retired INTEGER NOT NULL DEFAULT 0
  ) STRICT;
  CREATE INDEX encounterTypesByRotation ON encounterTypes (rotationId);

  CREATE TABLE observers (
    id TEXT PRIMARY KEY,
    fullName TEXT NOT NULL,
    surname TEXT NOT NULL,
    role TEXT NOT NULL,
    rotationIds TEXT NOT NULL,
    retired INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  -- An index of the current observers' rotationIds, rebuilt by each import.
  CREATE TABLE rotationObservers (
    rotationId TEXT NOT NULL REFERENCES rotations,
    observerId TEXT NOT NULL REFERENCES observers,
    PRIMARY KEY (rotationId, observerId)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE learners (
    id TEXT PRIMARY KEY,
    displayName TEXT NOT NULL,
    programmeYear INTEGER NOT NULL,
    rotationIds TEXT NOT NULL,
    retired INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  CREATE TABLE observations (
    id TEXT PRIMARY KEY,
    learnerId TEXT NOT NULL REFERENCES learners,
    document TEXT NOT NULL
  ) STRICT;
  CREATE INDEX observationsByLearner ON observations (learnerId);

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    learnerId TEXT NOT NULL,
    expiresAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX sessionsByExpiry ON sessions (expiresAt);

  CREATE TABLE tickets (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    content TEXT NOT NULL,
    expiresAt INTEGER NOT NULL,
    PRIMARY KEY (kind, id)
  ) STRICT;
  CREATE INDEX ticketsByExpiry ON tickets (expiresAt);

  CREATE TABLE signingKey (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    secret TEXT NOT NULL
  ) STRICT;
  `,
  `
  ALTER TABLE encounterTypes ADD rotationIds TEXT NOT NULL DEFAULT '[]';
  UPDATE encounterTypes SET rotationIds = json_array(rotationId);
  DROP INDEX encounterTypesByRotation;
  ALTER TABLE encounterTypes DROP rotationId;
  CREATE INDEX currentEncounterTypes ON encounterTypes (name) WHERE NOT retired;
  `,
];
