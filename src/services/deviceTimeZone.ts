import { getCalendars } from 'expo-localization';

/** Returns the phone's IANA time zone, or UTC where it reports only an offset such as `GMT+01:00`. */
export function getDeviceTimeZone(): string {
  const timeZone = getCalendars()[0]?.timeZone;
  return timeZone?.includes('/') ? timeZone : 'UTC';
}
