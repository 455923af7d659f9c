import { listReportsByReporter } from './repository.js';

export async function exportModerationData({ database }, userId) {
  return { reports: await listReportsByReporter(database, userId) };
}
