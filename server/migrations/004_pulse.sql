-- Up Migration

-- Each row totals the seven days that end on `date`.
CREATE TABLE pulse_stats (
  date date PRIMARY KEY,
  checkins integer NOT NULL,
  flows_completed integer NOT NULL,
  better_pct double precision CHECK (better_pct BETWEEN 0 AND 100),
  contributor_count integer NOT NULL
);
