import { deleteExpiredAttempts } from './quotaService.js';

export const aiJobs = [
  { name: 'delete_expired_ai_attempts', schedule: '35 * * * *', run: deleteExpiredAttempts },
];
