export const aiJobs = [];
