-- Up Migration

CREATE TABLE content_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  content_kind text NOT NULL CHECK (content_kind IN ('ai_message', 'circle_message')),
  content_id uuid NOT NULL,
  -- A copy, so that the report can be reviewed after the message is deleted.
  content_text text NOT NULL,
  -- Null for a reply of the AI.
  author_id uuid REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL CHECK (reason IN ('unsafe', 'abusive', 'misleading', 'other')),
  created_at timestamptz NOT NULL,
  emailed_at timestamptz,
  UNIQUE (reporter_id, content_kind, content_id)
);
CREATE INDEX ON content_reports (author_id);
CREATE INDEX ON content_reports (created_at) WHERE emailed_at IS NULL;
