export const circleJobs = [];
