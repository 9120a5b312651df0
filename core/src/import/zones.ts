import ICAL from 'ical.js';
import { deviceZone, namedZone, wallText, type WallTime } from '../time/zones';

/** Gives the moment at which a zone's clocks show a time. */
export type Zone = (wall: WallTime) => number;

export function wallTimeOf({ year, month, day, hour, minute }: ICAL.Time): WallTime {
  return Date.UTC(year, month - 1, day, hour, minute);
}

export function floatingTime(wall: WallTime): ICAL.Time {
  return ICAL.Time.fromDateTimeString(wallText(wall));
}

export const UTC: Zone = (wall) => wall;
export const DEVICE_ZONE: Zone = (wall) => deviceZone().momentOf(wall);

/** Finds a zone by name. The system's comes first, as a file's own definition often lacks summer time. */
export function zoneFinder(definitions: readonly ICAL.Component[]): (name: string) => Zone | undefined {
  function definedZone(name: string): Zone | undefined {
    const definition = definitions.find((zone) => zone.getFirstPropertyValue('tzid') === name);
    const zone = definition && new ICAL.Timezone(definition);
    return zone && ((wall) => wall - zone.utcOffset(floatingTime(wall)) * 1000);
  }
  const known = new Map<string, Zone | undefined>();
  return (name) => {
    if (!known.has(name)) known.set(name, namedZone(name)?.momentOf ?? definedZone(name));
    return known.get(name);
  };
}
