import { emailContentReports } from './service.js';

export const moderationJobs = [
  { name: 'email_content_reports', schedule: '* * * * *', run: emailContentReports },
];
