import { energyDays } from '../src/rules/energyPeriod';
import { rhythmOf } from '../src/rules/rhythm';
import { rhythmPeriod } from '../src/rules/rhythmDays';
import { dateOf } from '../src/time/instants';
import { at, diaryOf, meal } from './blockSamples';

// The period runs from Monday 8 to Sunday 21 February.
const NOW = at('02-21 20:00');
export const THREE_DAYS = ['02-17', '02-18', '02-19'];
export const lunches = THREE_DAYS.map((day) => meal(`${day} 12:00`, 500));

export const rhythm = (parts, now = NOW) => {
  const diary = diaryOf({ dayMarks: [], ...parts });
  return rhythmOf(
    diary,
    energyDays(rhythmPeriod(now), diary, () => 2600, dateOf(now)),
    now,
  );
};
export const withBlocks = (...blocks) => rhythm({ foodLogs: lunches, timeBlocks: blocks.flat(2) });

export const february = (first, count) => Array.from({ length: count }, (_, index) => `02-${first + index}`);
