export async function insertReport(database, report) {
  const { reporterId, contentKind, contentId, contentText, authorId, reason, createdAt } = report;
  await database.query(
    `INSERT INTO content_reports
       (reporter_id, content_kind, content_id, content_text, author_id, reason, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (reporter_id, content_kind, content_id) DO NOTHING`,
    [reporterId, contentKind, contentId, contentText, authorId, reason, createdAt],
  );
}

export async function listUnsentReports(database, { limit }) {
  const { rows } = await database.query(
    `SELECT id, content_kind AS "contentKind", reason, created_at AS "createdAt"
     FROM content_reports WHERE emailed_at IS NULL ORDER BY created_at LIMIT $1`,
    [limit],
  );
  return rows;
}

export async function markReportEmailed(database, { reportId, now }) {
  await database.query('UPDATE content_reports SET emailed_at = $2 WHERE id = $1', [reportId, now]);
}

export async function listReportsByReporter(database, reporterId) {
  const { rows } = await database.query(
    `SELECT id, content_kind AS "contentKind", content_id AS "contentId",
       content_text AS "contentText", reason, created_at AS "createdAt"
     FROM content_reports WHERE reporter_id = $1 ORDER BY created_at`,
    [reporterId],
  );
  return rows;
}
