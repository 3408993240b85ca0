const DECIMAL_PATTERN = /^(\d+[.,]?\d{0,2}|[.,]\d{1,2})$/;

/**
 * Returns the non-negative number in `text`, or null. The decimal keypad shows a comma in many
 * regions, so `65,5` is 65.5. Three decimals are refused, since `1,000` may mean a thousand.
 */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}
