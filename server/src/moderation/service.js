import { HOUR_MS } from '@leeward/domain/localDate';
import { enforceRateLimit } from '../http/rateLimit.js';
import { insertReport, listUnsentReports, markReportEmailed } from './repository.js';

const REPORT_LIMIT = { name: 'content_report', maxAttemptCount: 20, windowMs: HOUR_MS };
const EMAIL_BATCH_SIZE = 50;

/**
 * Stores a ContentReport `{ reporterId, contentKind, contentId, contentText, authorId, reason }`.
 * A second report of the same content by the same user changes nothing.
 */
export async function createContentReport(services, report) {
  await enforceRateLimit(services, { limit: REPORT_LIMIT, subject: report.reporterId });
  await insertReport(services.database, { ...report, createdAt: services.clock.getNow() });
}

// The reported text can name a behaviour or a symptom, so it stays in the database.
function buildReportEmail({ id, contentKind, reason, createdAt }) {
  return {
    subject: `Content report: ${contentKind}, ${reason}`,
    text: [
      `A message was reported at ${createdAt}. To review it, run:`,
      `SELECT * FROM content_reports WHERE id = '${id}';`,
    ].join('\n\n'),
  };
}

/** Emails each new report to SUPPORT_EMAIL. After an SMTP failure, the next call resumes. */
export async function emailContentReports({ clock, config, database, mailer }) {
  for (const report of await listUnsentReports(database, { limit: EMAIL_BATCH_SIZE })) {
    await mailer.sendMail({ to: config.SUPPORT_EMAIL, ...buildReportEmail(report) });
    await markReportEmailed(database, { reportId: report.id, now: clock.getNow() });
  }
}
