import { followZone } from '@driver-health/core/time/zones';
import { getCalendars } from 'expo-localization';

const systemZoneName = (): string | null => getCalendars()[0].timeZone;
const nameAtStart = systemZoneName();

/** The phone's engine keeps the zone in which the app started, so any other has to be followed by name. */
export function noticeZone(): void {
  const name = systemZoneName();
  followZone(name === nameAtStart ? null : name);
}
