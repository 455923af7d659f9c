import { checkDueSubscriptions } from './subscriptionService.js';

export const billingJobs = [
  { name: 'check_due_subscriptions', schedule: '* * * * *', run: checkDueSubscriptions },
];
