import { DAY_MS } from './dates';

/** A wall-clock time, as the milliseconds at which UTC shows it. */
export type WallTime = number;

export interface TimeZone {
  /** Milliseconds ahead of UTC. */
  offsetAt(epoch: number): number;
  /** The moment at which its clocks show a time. */
  momentOf: (wall: WallTime) => number;
}

export const wallText = (wall: WallTime): string => new Date(wall).toISOString().slice(0, 19);

/**
 * A zone of the system's own database. It reads plain formatted digits, because the phone's engine lacks
 * the `longOffset` names on which the time zone libraries rely.
 */
export function namedZone(timeZone: string): TimeZone | undefined {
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
  function offsetAt(moment: number): number {
    const epoch = new Date(moment).setUTCSeconds(0, 0);
    if (!offsets.has(epoch)) {
      const [month, day, year, hour, minute] = formatter.format(epoch).match(/\d+/g)!.map(Number);
      offsets.set(epoch, Date.UTC(year!, month! - 1, day, hour! % 24, minute) - epoch);
    }
    return offsets.get(epoch)!;
  }
  function momentOf(wall: WallTime): number {
    const midnight = wall - (wall % DAY_MS);
    const [before, after] = [offsetAt(midnight - DAY_MS), offsetAt(midnight + 2 * DAY_MS)];
    // A skipped or repeated time takes the offset from before the change, as in `Date` and RFC 5545.
    const changed = before !== after && offsetAt(wall - before) === after && offsetAt(wall - after) === after;
    return wall - (changed ? after : before);
  }
  return { offsetAt, momentOf };
}

const ENGINE_ZONE: TimeZone = {
  offsetAt: (epoch) => new Date(epoch).getTimezoneOffset() * -60_000,
  momentOf: (wall) => new Date(wallText(wall)).getTime(),
};

let followed: { name: string; zone: TimeZone | undefined } | null = null;

/** Names the device's zone where `Date` has it wrong. Null trusts `Date` again. */
export function followZone(name: string | null): void {
  if (name !== followed?.name) followed = name === null ? null : { name, zone: namedZone(name) };
}

export function deviceZone(): TimeZone {
  return followed?.zone ?? ENGINE_ZONE;
}
