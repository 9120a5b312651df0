import type { GoalOutlook } from '@driver-health/core/rules/weightProgress';
import { daysFromTo, type PlainDate } from '@driver-health/core/time/dates';
import type { IconName } from '@/components/ui/Icon';
import { dateText, kgText } from '@/utils/format';

/** Less than this is the swing of any weight. */
const REBOUND_KG = 2;

const OFF_TRACK = {
  slower: 'Slower than your pace.',
  faster: 'Faster than your pace: a steadier change is easier to keep.',
  steady: 'Not on track: your weight is not moving towards your goal.',
  away: 'Not on track: your weight is moving away from your goal.',
};

interface GoalNews {
  text: string;
  tone: 'accent' | 'caution';
  icon: IconName;
}

const good = (text: string): GoalNews => ({ text, tone: 'accent', icon: 'checkmark-circle-outline' });
const cautious = (text: string): GoalNews => ({ text, tone: 'caution', icon: 'information-circle-outline' });

/** Null while there is nothing to judge by. */
export function goalNews(
  { standing, reachedOn, expectedOn, trendKgToGo }: GoalOutlook,
  today: PlainDate,
): GoalNews | null {
  if (standing === 'untold') return null;
  if (standing === 'reached') {
    const reached = `You reached your goal on ${dateText(reachedOn!, 'd MMM yyyy')}.`;
    return trendKgToGo < REBOUND_KG
      ? good(reached)
      : cautious(`${reached} Your trend is now ${kgText(trendKgToGo)} from it: set a new goal to go back.`);
  }
  const pattern = expectedOn && daysFromTo(today, expectedOn) > 365 ? 'MMMM yyyy' : 'd MMM yyyy';
  const estimate = expectedOn ? ` Estimate: at your goal around ${dateText(expectedOn, pattern)}.` : '';
  return standing === 'onTrack' ? good(`On track.${estimate}`) : cautious(OFF_TRACK[standing] + estimate);
}
