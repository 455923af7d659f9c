import { wipeDeletedAccounts } from './deletionService.js';

export const accountJobs = [
  { name: 'wipe_deleted_accounts', schedule: '*/10 * * * *', run: wipeDeletedAccounts },
];
