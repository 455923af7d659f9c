-- Up Migration

-- An export reads a user's messages in pages, in the order of these indexes.
CREATE INDEX ON ai_messages (user_id, sequence_number);
CREATE INDEX ON circle_messages (author_id, circle_id, sequence_number);
DROP INDEX circle_messages_author_id_circle_id_idx;
