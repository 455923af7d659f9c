-- Up Migration

-- The phone chooses conversation and message ids, so each key includes the user.
CREATE TABLE ai_conversations (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  title text NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON ai_conversations (user_id, updated_at);

CREATE TABLE ai_messages (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  conversation_id uuid NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  role text NOT NULL CHECK (role IN ('user', 'assistant')),
  text text NOT NULL,
  via_voice boolean NOT NULL,
  risk text NOT NULL
    CHECK (risk IN ('self_harm', 'medical_emergency', 'medication_request', 'none')),
  next_step text,
  follow_ups text[] NOT NULL,
  -- The id of the user's message, on that message and on its reply.
  exchange_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, exchange_id, role),
  FOREIGN KEY (user_id, conversation_id) REFERENCES ai_conversations ON DELETE CASCADE
);
CREATE INDEX ON ai_messages (user_id, conversation_id, sequence_number);

CREATE TABLE ai_usage (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  count integer NOT NULL DEFAULT 0 CHECK (count >= 0),
  resets_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, date)
);

-- A model call that is running or has failed. It holds one message of the allowance until
-- reserved_until, so an instance that dies during the call costs the user nothing.
CREATE TABLE ai_attempts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  message_id uuid NOT NULL,
  reserved_until timestamptz NOT NULL
);
CREATE INDEX ON ai_attempts (user_id, reserved_until);
