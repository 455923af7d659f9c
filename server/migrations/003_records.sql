-- Up Migration

-- The latest version of each record. An entry whose record has no row is a tombstone.
CREATE TABLE sync_entries (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  collection text NOT NULL,
  record_id text NOT NULL,
  updated_at timestamptz NOT NULL,
  sequence_number bigint NOT NULL,
  PRIMARY KEY (user_id, collection, record_id),
  UNIQUE (user_id, sequence_number)
);

CREATE DOMAIN intensity AS smallint CHECK (VALUE BETWEEN 0 AND 10);
CREATE DOMAIN rating AS smallint CHECK (VALUE BETWEEN 1 AND 5);
CREATE DOMAIN utc_offset AS smallint CHECK (VALUE BETWEEN -720 AND 840);
CREATE DOMAIN time_of_day AS text CHECK (VALUE ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$');
CREATE DOMAIN text_list AS text[] CHECK (cardinality(VALUE) <= 40);
CREATE DOMAIN plan_item_list AS text[] CHECK (cardinality(VALUE) <= 200);

-- One table per collection, with a column per field of its schema. Records can arrive in any
-- order, so no foreign key joins two of these tables.

CREATE TABLE profiles (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL CHECK (id = 'current'),
  role text NOT NULL CHECK (role IN ('member', 'supporter')),
  focus text NOT NULL CHECK (focus IN ('anxiety', 'cravings', 'both')),
  behaviours text_list NOT NULL,
  display_name varchar(40),
  disclaimer_accepted_at timestamptz,
  onboarding_completed_at timestamptz,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE preferences (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL CHECK (id = 'current'),
  triggers text_list NOT NULL,
  warning_signs text_list NOT NULL,
  goals text_list NOT NULL,
  coaching_style text NOT NULL CHECK (coaching_style IN ('gentle', 'direct', 'motivational')),
  response_depth text NOT NULL CHECK (response_depth IN ('brief', 'standard', 'detailed')),
  voice_id text NOT NULL,
  background text NOT NULL,
  color_scheme text NOT NULL CHECK (color_scheme IN ('system', 'light', 'dark')),
  ai_consent boolean NOT NULL,
  ai_consent_changed_at timestamptz,
  ai_data_sharing boolean NOT NULL,
  ai_data_sharing_changed_at timestamptz,
  sound boolean NOT NULL,
  haptics boolean NOT NULL,
  quiet_start time_of_day,
  quiet_end time_of_day,
  breathing_pace jsonb NOT NULL CHECK (breathing_pace ?& '{inhaleSec,holdSec,exhaleSec}'),
  breathing_duration_sec smallint NOT NULL CHECK (breathing_duration_sec > 0),
  is_streak_visible boolean NOT NULL,
  region_code text CHECK (region_code ~ '^[A-Z]{2}$'),
  PRIMARY KEY (user_id, id)
);

CREATE TABLE flow_sessions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  device_id uuid NOT NULL,
  started_at timestamptz NOT NULL,
  utc_offset_minutes utc_offset NOT NULL,
  local_date date NOT NULL,
  ended_at timestamptz,
  state text NOT NULL CHECK (state IN ('active', 'completed', 'abandoned')),
  steps text_list NOT NULL,
  intensity_start intensity,
  intensity_end intensity,
  outcome text CHECK (outcome IN ('better', 'same', 'worse')),
  triggers text_list NOT NULL,
  note varchar(1000),
  exercise_id text,
  source text NOT NULL CHECK (source IN ('app', 'widget', 'watch')),
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON flow_sessions (local_date);

CREATE TABLE watch_feedback (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL CHECK (id = session_id),
  session_id text NOT NULL,
  rating rating,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE daily_signals (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  date date NOT NULL,
  created_at timestamptz NOT NULL,
  utc_offset_minutes utc_offset NOT NULL,
  mood rating NOT NULL,
  craving intensity NOT NULL,
  sleep rating NOT NULL,
  body_signals text_list NOT NULL,
  note varchar(1000),
  focus_action_id text NOT NULL,
  is_focus_done boolean NOT NULL,
  UNIQUE (date, user_id),
  PRIMARY KEY (user_id, id)
);

CREATE TABLE quit_plans (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL CHECK (id = behaviour),
  behaviour text NOT NULL,
  custom_name varchar(40),
  quit_at timestamptz NOT NULL,
  daily_cost numeric CHECK (daily_cost > 0),
  currency text CHECK (currency ~ '^[A-Z]{3}$'),
  PRIMARY KEY (user_id, id)
);

CREATE TABLE lapses (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  quit_plan_id text NOT NULL,
  occurred_at timestamptz NOT NULL,
  utc_offset_minutes utc_offset NOT NULL,
  local_date date NOT NULL,
  note varchar(1000),
  PRIMARY KEY (user_id, id)
);

CREATE TABLE milestones (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('days', 'flows', 'checkins')),
  threshold integer NOT NULL CHECK (threshold > 0),
  quit_plan_id text,
  reached_at timestamptz NOT NULL,
  is_celebrated boolean NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE achievements (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  code text NOT NULL,
  unlocked_at timestamptz NOT NULL,
  is_celebrated boolean NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE saved_quotes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  text varchar(4000) NOT NULL,
  saved_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE reminders (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  time time_of_day NOT NULL,
  days smallint[] NOT NULL CHECK (days <@ '{0,1,2,3,4,5,6}' AND cardinality(days) > 0),
  kind text NOT NULL CHECK (kind IN ('checkin', 'focus', 'custom')),
  label varchar(80),
  enabled boolean NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE helplines (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  name varchar(80) NOT NULL,
  number varchar(30) NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE safety_plans (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL CHECK (id = 'current'),
  warning_signs plan_item_list NOT NULL,
  coping_strategies plan_item_list NOT NULL,
  contacts jsonb NOT NULL CHECK (jsonb_typeof(contacts) = 'array'),
  reasons plan_item_list NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE bookmarks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  saved_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE urge_plans (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  created_at timestamptz NOT NULL,
  situation varchar(300) NOT NULL,
  action varchar(300) NOT NULL,
  fallback_action varchar(300),
  PRIMARY KEY (user_id, id)
);

CREATE TABLE thought_records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  created_at timestamptz NOT NULL,
  situation varchar(1000),
  thought varchar(1000) NOT NULL,
  evidence_for varchar(1000),
  evidence_against varchar(1000),
  balanced_thought varchar(1000) NOT NULL,
  belief_before intensity,
  belief_after intensity,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE urge_projections (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  created_at timestamptz NOT NULL,
  urge varchar(300) NOT NULL,
  short_term_outcome varchar(1000) NOT NULL,
  next_day_outcome varchar(1000) NOT NULL,
  resisted_outcome varchar(1000) NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE breathing_patterns (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  created_at timestamptz NOT NULL,
  name varchar(40) NOT NULL,
  inhale_sec smallint NOT NULL CHECK (inhale_sec BETWEEN 2 AND 8),
  hold_sec smallint NOT NULL CHECK (hold_sec BETWEEN 0 AND 8),
  exhale_sec smallint NOT NULL CHECK (exhale_sec BETWEEN 2 AND 12),
  PRIMARY KEY (user_id, id)
);
