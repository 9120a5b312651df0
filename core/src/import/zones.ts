import ICAL from 'ical.js';

/** A wall-clock time, as the milliseconds at which UTC shows it. */
export type WallTime = number;
/** Gives the moment at which a zone's clocks show a time. */
export type Zone = (wall: WallTime) => number;

export const DAY_MS = 86_400_000;

export function wallTimeOf({ year, month, day, hour, minute }: ICAL.Time): WallTime {
  return Date.UTC(year, month - 1, day, hour, minute);
}

const wallText = (wall: WallTime): string => new Date(wall).toISOString().slice(0, 19);

export function floatingTime(wall: WallTime): ICAL.Time {
  return ICAL.Time.fromDateTimeString(wallText(wall));
}

export const UTC: Zone = (wall) => wall;
export const DEVICE_ZONE: Zone = (wall) => new Date(wallText(wall)).getTime();

/**
 * A zone of the system's own database. It reads plain formatted digits, because the phone's engine lacks
 * the `longOffset` names on which the time zone libraries rely.
 */
function systemZone(timeZone: string): Zone | undefined {
  let formatter: Intl.DateTimeFormat;
  try {
    const digits = 'numeric';
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: digits,
      month: digits,
      day: digits,
      hour: digits,
      minute: digits,
    });
  } catch {
    return undefined;
  }
  const offsets = new Map<number, number>();
  function offsetAt(epoch: number): number {
    if (!offsets.has(epoch)) {
      const [month, day, year, hour, minute] = formatter.format(epoch).match(/\d+/g)!.map(Number);
      offsets.set(epoch, Date.UTC(year!, month! - 1, day, hour! % 24, minute) - epoch);
    }
    return offsets.get(epoch)!;
  }
  return (wall) => {
    const midnight = wall - (wall % DAY_MS);
    const [before, after] = [offsetAt(midnight - DAY_MS), offsetAt(midnight + 2 * DAY_MS)];
    // A skipped or repeated time takes the offset from before the change, as RFC 5545 says.
    const changed = before !== after && offsetAt(wall - before) === after && offsetAt(wall - after) === after;
    return wall - (changed ? after : before);
  };
}

/** Finds a zone by name. The system's comes first, as a file's own definition often lacks summer time. */
export function zoneFinder(definitions: readonly ICAL.Component[]): (name: string) => Zone | undefined {
  function definedZone(name: string): Zone | undefined {
    const definition = definitions.find((zone) => zone.getFirstPropertyValue('tzid') === name);
    const zone = definition && new ICAL.Timezone(definition);
    return zone && ((wall) => wall - zone.utcOffset(floatingTime(wall)) * 1000);
  }
  const known = new Map<string, Zone | undefined>();
  return (name) => {
    if (!known.has(name)) known.set(name, systemZone(name) ?? definedZone(name));
    return known.get(name);
  };
}
