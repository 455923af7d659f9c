import { toRecord } from '../sync/recordTables.js';

const MAX_FLOW_SESSION_COUNT = 500;

/** Resolves to the sessions that started after `since`, newest first. */
export async function listRecentFlowSessions(database, { userId, since }) {
  const { rows } = await database.query(
    `SELECT to_json(stored) AS row FROM flow_sessions stored
     WHERE user_id = $1 AND started_at > $2 ORDER BY started_at DESC LIMIT $3`,
    [userId, since, MAX_FLOW_SESSION_COUNT],
  );
  return rows.map(({ row }) => toRecord('flowSessions', row));
}

/** Resolves to the check-ins that were created after `since`, newest first. */
export async function listRecentDailySignals(database, { userId, since }) {
  const { rows } = await database.query(
    `SELECT to_json(stored) AS row FROM daily_signals stored
     WHERE user_id = $1 AND created_at > $2 ORDER BY date DESC`,
    [userId, since],
  );
  return rows.map(({ row }) => toRecord('dailySignals', row));
}

/** Resolves to the newest lapse of each QuitPlan. */
export async function listLatestLapses(database, userId) {
  const { rows } = await database.query(
    `SELECT DISTINCT ON (quit_plan_id) to_json(stored) AS row FROM lapses stored
     WHERE user_id = $1 ORDER BY quit_plan_id, occurred_at DESC`,
    [userId],
  );
  return rows.map(({ row }) => toRecord('lapses', row));
}
