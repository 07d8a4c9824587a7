-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- Counts the user's writes. A sync locks this row, so revisions commit in order.
  revision bigint NOT NULL DEFAULT 0,
  record_count integer NOT NULL DEFAULT 0,
  record_bytes bigint NOT NULL DEFAULT 0
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE sign_in_codes (
  address_hash text PRIMARY KEY,
  sent_at timestamptz[] NOT NULL DEFAULT '{}',
  last_sent_at timestamptz NOT NULL DEFAULT '-infinity',
  code_hash text,
  expires_at timestamptz,
  tries_left smallint
);
CREATE INDEX sign_in_codes_by_age ON sign_in_codes (last_sent_at);

-- Down Migration

DROP TABLE sign_in_codes, sessions, users;
