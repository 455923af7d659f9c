import { deleteExpiredRows } from './repository.js';

export const authJobs = [
  {
    name: 'delete_expired_credentials',
    schedule: '20 * * * *',
    run: ({ database, clock }) => deleteExpiredRows(database, clock.getNow()),
  },
];
