/** Returns the whole seconds from `now` to `deadlineMs`, rounded up so that 0 means it has passed. */
export function calculateRemainingSeconds(deadlineMs: number, now: Date): number {
  return Math.max(0, Math.ceil((deadlineMs - now.getTime()) / 1000));
}
