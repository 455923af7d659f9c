-- Up Migration

CREATE TABLE circles (
  id uuid PRIMARY KEY,
  name varchar(40) NOT NULL,
  invite_code text NOT NULL UNIQUE CHECK (invite_code ~ '^[2-9A-HJKMNP-Z]{8}$'),
  invite_expires_at timestamptz NOT NULL,
  -- Writers increment it under the row's lock, so messages commit in sequence order.
  last_sequence_number bigint NOT NULL DEFAULT 0,
  -- Increments with every change other than a new message.
  revision bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);

CREATE TABLE circle_members (
  circle_id uuid NOT NULL REFERENCES circles ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('owner', 'member', 'supporter')),
  shares_progress boolean NOT NULL DEFAULT false,
  joined_at timestamptz NOT NULL,
  -- The member's own member_joined message, which is the first that they can read.
  first_sequence_number bigint NOT NULL,
  read_sequence_number bigint NOT NULL,
  -- Changes when the member's phones must discard the messages that they hold.
  history_revision uuid NOT NULL DEFAULT gen_random_uuid(),
  PRIMARY KEY (circle_id, user_id)
);
CREATE INDEX ON circle_members (user_id);
CREATE UNIQUE INDEX ON circle_members (circle_id) WHERE role = 'owner';

CREATE TABLE circle_messages (
  circle_id uuid NOT NULL REFERENCES circles ON DELETE CASCADE,
  sequence_number bigint NOT NULL,
  -- The client chooses it, so that a resend is recognised.
  id uuid NOT NULL CONSTRAINT circle_messages_id_key UNIQUE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('text', 'progress_card', 'member_joined', 'member_left')),
  text varchar(2000) CHECK ((text IS NOT NULL) = (kind = 'text')),
  card jsonb CHECK ((card IS NOT NULL) = (kind = 'progress_card')),
  -- The progress card that a text answers. The text outlives the card.
  card_id uuid,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (circle_id, sequence_number)
);
CREATE INDEX ON circle_messages (author_id, circle_id);
CREATE INDEX ON circle_messages (circle_id, sequence_number) WHERE kind = 'progress_card';
CREATE INDEX ON circle_messages (card_id) WHERE card_id IS NOT NULL;

CREATE TABLE user_blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON user_blocks (blocked_id);

CREATE TABLE community_rule_acceptances (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  accepted_at timestamptz NOT NULL
);
