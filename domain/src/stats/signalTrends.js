import { MAX_INTENSITY } from '../limits.js';
import { calculateRoundedMean, compareHalves } from './samples.js';

export const MIN_TREND_SIGNAL_COUNT = 3;

/** The rated fields of a DailySignal. `minDifference` is the smallest change that is reported. */
export const SIGNAL_SCALES = {
  mood: { min: 1, max: 5, minDifference: 0.5 },
  craving: { min: 0, max: MAX_INTENSITY, minDifference: 1 },
  sleep: { min: 1, max: 5, minDifference: 0.5 },
};

/** Returns a trend for each key of SIGNAL_SCALES. A bucket without a check-in has a null value. */
export function listSignalTrends({ dailySignals, buckets }) {
  const sortedSignals = [...dailySignals].sort((first, second) =>
    first.date < second.date ? -1 : 1,
  );
  return Object.entries(SIGNAL_SCALES).map(([metric, { minDifference }]) => {
    const listValues = (signals) => signals.map((signal) => signal[metric]);
    const values = listValues(sortedSignals);
    return {
      metric,
      mean: calculateRoundedMean(values),
      comparison: compareHalves({ values, minDifference }),
      points: buckets.map((bucket) => ({
        startDate: bucket.startDate,
        value: calculateRoundedMean(listValues(bucket.dailySignals)),
      })),
    };
  });
}
