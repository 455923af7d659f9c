import { MINUTE_MS } from '@leeward/domain/localDate';

// The only query whose duration grows with the number of users.
const AGGREGATION_TIMEOUT_MS = 10 * MINUTE_MS;

/** Stores the totals of the local dates from `firstDate` to `lastDate` under `lastDate`. */
export async function upsertPulseStat(database, { firstDate, lastDate }) {
  await database.query({
    text: `WITH activity AS (
       SELECT user_id, 'checkin' AS kind, NULL AS outcome
       FROM daily_signals WHERE date BETWEEN $1 AND $2
       UNION ALL
       SELECT user_id, 'flow', outcome
       FROM flow_sessions WHERE local_date BETWEEN $1 AND $2 AND state = 'completed'
     )
     INSERT INTO pulse_stats (date, checkins, flows_completed, better_pct, contributor_count)
     SELECT $2, count(*) FILTER (WHERE kind = 'checkin'), count(*) FILTER (WHERE kind = 'flow'),
       round(100 * avg((outcome = 'better')::int)), count(DISTINCT user_id)
     FROM activity
     WHERE user_id NOT IN (SELECT id FROM users WHERE deleted_at IS NOT NULL)
     ON CONFLICT (date) DO UPDATE SET
       checkins = excluded.checkins, flows_completed = excluded.flows_completed,
       better_pct = excluded.better_pct, contributor_count = excluded.contributor_count`,
    values: [firstDate, lastDate],
    query_timeout: AGGREGATION_TIMEOUT_MS,
  });
}

export async function findLatestPulseStat(database, { minDate }) {
  const { rows } = await database.query({
    name: 'findLatestPulseStat',
    text: `SELECT date, checkins, flows_completed AS "flowsCompleted", better_pct AS "betterPct",
             contributor_count AS "contributorCount"
           FROM pulse_stats WHERE date >= $1 ORDER BY date DESC LIMIT 1`,
    values: [minDate],
  });
  return rows[0] ?? null;
}
