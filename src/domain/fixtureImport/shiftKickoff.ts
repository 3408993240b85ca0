const MINUTES_PER_DAY = 24 * 60;

/** Returns the `HH:MM` time that is `shiftMinutes` after `kickoffTime`, wrapping at midnight. */
export function shiftKickoff(kickoffTime: string, shiftMinutes: number): string {
  const [hours = 0, minutes = 0] = kickoffTime.split(':').map(Number);
  const total = (hours * 60 + minutes + shiftMinutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return [Math.floor(total / 60), total % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
