import { spansOn } from '../src/shifts/blockTimes';
import { instantAt } from '../src/time/instants';

// Times are given in the zone that the tests run in. February 2027 has no clock change in any of them.

let made = 0;

/** `at('02-08 14:00')`, in 2027. */
export const at = (text) => instantAt(`2027-${text.slice(0, 5)}`, text.slice(6));

/** `times('06:00-09:30 14:00-18:00')` */
export const times = (text) =>
  text.split(' ').map((part) => ({ start: part.slice(0, 5), end: part.slice(6) }));

const blocks = (kind, day, text) =>
  spansOn(kind, `2027-${day}`, times(text)).map((span) => ({ id: `block-${++made}`, kind, ...span }));

/** The parts of a duty that starts on a day. */
export const work = (day, text) => blocks('work', day, text);

/** A sleep that ends on a day, as a list of one. */
export const sleep = (day, text) => blocks('sleep', day, text);

export const meal = (text, kcal) => ({ eatenAt: at(text), kcal });

export const diaryOf = (parts) => ({
  foodLogs: [],
  activities: [],
  timeBlocks: [],
  nightShiftAsOneDay: false,
  ...parts,
});
