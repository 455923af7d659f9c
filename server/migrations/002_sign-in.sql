-- Up Migration

CREATE TABLE email_codes (
  email_hash bytea NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('sign_in', 'delete_account')),
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (email_hash, purpose)
);

-- These name no user. They outlive the account, so that its other phones learn of the deletion.
CREATE TABLE deleted_account_tokens (
  token_hash bytea PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON deleted_account_tokens (expires_at);
