/** Returns `Home · 15:00`, leaving out the empty `details`. */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
