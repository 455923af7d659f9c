export const billingJobs = [];
