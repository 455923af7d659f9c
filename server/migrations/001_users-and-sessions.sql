-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The normalised email address. Deletion clears it at once.
  auth_subject text UNIQUE,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  -- Writers increment it under the row's lock, so a user's changes commit in sequence order.
  last_sequence_number bigint NOT NULL DEFAULT 0,
  CHECK ((auth_subject IS NULL) = (deleted_at IS NOT NULL))
);
CREATE INDEX ON users (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  -- A refreshed token replaces token_hash on its first use, which proves that the phone has it.
  next_token_hash bytea UNIQUE,
  device_id uuid NOT NULL,
  device_name varchar(80),
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE rate_limits (
  key_hash bytea PRIMARY KEY,
  attempt_count integer NOT NULL,
  resets_at timestamptz NOT NULL
);
