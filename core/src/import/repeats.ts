import ICAL from 'ical.js';
import type { PlainDate } from '../time/dates';
import { DAY_MS } from '../time/dates';
import type { WallTime } from '../time/zones';
import { refuse, TOO_MANY_DUTIES } from './outcome';
import { floatingTime, UTC, wallTimeOf, type Zone } from './zones';

const YEAR_MS = 365 * DAY_MS;
/** The year of a series that began long ago starts this far back. */
const LOOKBACK_MS = 28 * DAY_MS;
/** The dates that all the rules of one file may try. */
const MAX_STEPS = 50_000;
/** ical.js walks through an interval day by day. */
const MAX_INTERVAL = 1000;

export type RepeatExpander = (rule: string, first: WallTime, zone: Zone) => WallTime[];

/** Gives the starts of a series, for a year at most. One expander serves one file. */
export function repeatExpander(today: PlainDate): RepeatExpander {
  let steps = 0;

  return (text, first, zone) => {
    const rule = ICAL.Recur.fromString(text);
    if (/^(SECOND|MINUTE)LY$/.test(rule.freq) && !rule.isFinite()) refuse(TOO_MANY_DUTIES);
    if (rule.interval > MAX_INTERVAL) throw new RangeError('The interval is too long.');
    const { until } = rule;
    const untilZone = until?.zone === ICAL.Timezone.utcTimezone ? UTC : zone;
    const lastEpoch = until ? untilZone(wallTimeOf(until)) + (until.isDate ? DAY_MS - 1 : 0) : Infinity;
    const horizon = Math.min(
      Math.max(first, Date.parse(today) - LOOKBACK_MS) + YEAR_MS - 1,
      lastEpoch + DAY_MS,
    );

    const iterator = Object.assign(rule, { until: floatingTime(horizon) }).iterator(floatingTime(first));
    // ical.js looks at the end only after a match, and would search for 30 February for ever.
    const matches = iterator.check_contracting_rules.bind(iterator);
    iterator.check_contracting_rules = () => {
      if (++steps > MAX_STEPS) refuse(TOO_MANY_DUTIES);
      return wallTimeOf(iterator.last) > horizon || matches();
    };

    const starts: WallTime[] = [];
    for (let next = iterator.next(); next; next = iterator.next()) starts.push(wallTimeOf(next));
    return starts.filter((start) => start > starts.at(-1)! - YEAR_MS && zone(start) <= lastEpoch);
  };
}
