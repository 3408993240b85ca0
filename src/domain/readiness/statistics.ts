/** `values` must not be empty. */
export function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the sample standard deviation. `values` must hold at least two numbers. */
export function calculateStandardDeviation(values: number[]): number {
  const mean = calculateMean(values);
  const sumOfSquares = values.reduce((sum, value) => sum + (value - mean) ** 2, 0);
  return Math.sqrt(sumOfSquares / (values.length - 1));
}

/** Returns null for an empty `values`. */
export function calculateMedian(values: number[]): number | null {
  const sorted = [...values].sort((first, second) => first - second);
  const lower = sorted[Math.ceil(sorted.length / 2) - 1];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}
