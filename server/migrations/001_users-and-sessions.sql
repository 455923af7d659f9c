-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The normalised email address. Deletion clears it at once.
  auth_subject text UNIQUE,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  CHECK ((auth_subject IS NULL) = (deleted_at IS NOT NULL))
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  device_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE rate_limits (
  key_hash bytea PRIMARY KEY,
  attempt_count integer NOT NULL,
  resets_at timestamptz NOT NULL
);
