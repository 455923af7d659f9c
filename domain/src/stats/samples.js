export const MIN_SAMPLE_SIZE = 5;
const MIN_STANDARD_ERROR_COUNT = 2;

export function calculateSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

function calculateMean(values) {
  return calculateSum(values) / values.length;
}

/** Returns the mean to one decimal place, or null when `values` is empty. */
export function calculateRoundedMean(values) {
  return values.length === 0 ? null : Math.round(calculateMean(values) * 10) / 10;
}

function calculateVarianceOfMean(values) {
  const mean = calculateMean(values);
  const variance = calculateSum(values.map((value) => (value - mean) ** 2)) / (values.length - 1);
  return variance / values.length;
}

function findDirection({ baselineValues, values, minDifference }) {
  if (Math.min(baselineValues.length, values.length) < MIN_SAMPLE_SIZE) return null;
  const difference = calculateMean(values) - calculateMean(baselineValues);
  const standardError = Math.sqrt(
    calculateVarianceOfMean(baselineValues) + calculateVarianceOfMean(values),
  );
  const threshold = Math.max(minDifference, MIN_STANDARD_ERROR_COUNT * standardError);
  if (Math.abs(difference) < threshold) return 'similar';
  return difference > 0 ? 'higher' : 'lower';
}

/**
 * Compares the mean of `values` with that of `baselineValues`. `direction` is "higher" or "lower"
 * only when the means differ by `minDifference` and by two standard errors, and otherwise
 * "similar". It is null when either sample is smaller than MIN_SAMPLE_SIZE.
 */
export function compareSamples({ baselineValues, values, minDifference }) {
  return {
    direction: findDirection({ baselineValues, values, minDifference }),
    baseline: { mean: calculateRoundedMean(baselineValues), size: baselineValues.length },
    sample: { mean: calculateRoundedMean(values), size: values.length },
  };
}

/** Compares the later half of the chronological `values` with the earlier half. */
export function compareHalves({ values, minDifference }) {
  const middleIndex = Math.floor(values.length / 2);
  return compareSamples({
    baselineValues: values.slice(0, middleIndex),
    values: values.slice(middleIndex),
    minDifference,
  });
}
