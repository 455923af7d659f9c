-- Up Migration

-- Each item is [after, before]: the cursors between them were issued by a history that a restore
-- from a backup discarded.
ALTER TABLE users ADD COLUMN lost_cursor_ranges jsonb NOT NULL DEFAULT '[]';

-- Call it after a restore, before any instance starts. The counter moves to the time in
-- microseconds, which exceeds every number issued so far, so that none is issued twice.
CREATE FUNCTION invalidate_lost_sync_cursors() RETURNS void LANGUAGE sql AS $$
  UPDATE users SET
    lost_cursor_ranges = lost_cursor_ranges
      || jsonb_build_array(jsonb_build_array(last_sequence_number, next_sequence_number)),
    last_sequence_number = next_sequence_number
  FROM (SELECT (extract(epoch FROM now()) * 1e6)::bigint AS next_sequence_number) clock;
$$;
