const MONTHS_PER_YEAR = 12;

export function calculateMonthlyEquivalent(yearlyPrice: number): number {
  return yearlyPrice / MONTHS_PER_YEAR;
}

/** Rounds down, so that the paywall never overstates the saving. */
export function calculateSavingPercent(yearlyPrice: number, monthlyPrice: number): number {
  return Math.max(
    0,
    Math.floor((1 - calculateMonthlyEquivalent(yearlyPrice) / monthlyPrice) * 100),
  );
}
