import { computePulse } from './service.js';

export const pulseJobs = [{ name: 'compute_pulse', schedule: '5 */6 * * *', run: computePulse }];
