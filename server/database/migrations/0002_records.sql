-- Up Migration

CREATE TABLE records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  -- The record's updatedAt, in milliseconds since 1970.
  stamp bigint NOT NULL,
  revision bigint NOT NULL,
  -- JSON kept as text: jsonb refuses a NUL or half a surrogate pair, which a note may hold.
  body text NOT NULL,
  PRIMARY KEY (user_id, id)
);

-- The condition is always true. It keeps look-ups by id off this index.
CREATE INDEX records_by_revision ON records (user_id, revision) WHERE revision > 0;

-- Down Migration

DROP TABLE records;
