import { spanMinutes } from '@driver-health/core/shifts/blocks';
import { RHYTHM, type ActiveDays, type Rhythm } from '@driver-health/core/rules/rhythm';
import { datedSpanText } from '@/components/shifts/blockLooks';
import { countText, durationText, kcalText, oneDecimal } from '@/utils/format';
import type { Finding } from './FindingCard';

// These are health hints. None may read as a legal finding, or say whether someone is fit to drive.

function sleepFinding({ sleep }: Rhythm): Finding {
  const title = 'Average sleep';
  if (!sleep) return { title, figure: 'No sleep logged', basis: 'Log a sleep to see your average.' };
  return {
    title,
    figure: `${oneDecimal(sleep.hours)} h`,
    basis: `Per 24 hours, naps included, from ${countText(sleep.days, 'day')}.`,
    warning: sleep.low ? `Low sleep: under ${RHYTHM.lowSleepHours} hours on average.` : undefined,
    advice: sleep.low
      ? 'Most adults need 7 to 8 hours, so make room for a longer sleep or a nap before your shift.'
      : 'Most adults need 7 to 8 hours, on work days too.',
  };
}

function afterNightsFinding({ afterNights: { shifts, withSleep, latest, mean } }: Rhythm): Finding {
  const title = 'Sleep after a night shift';
  if (shifts === 0) {
    return {
      title,
      figure: 'No night shifts',
      basis: `None ended between 00:00 and ${RHYTHM.nightShiftEndsBy}.`,
    };
  }
  const average =
    mean === null
      ? ''
      : ` On average ${durationText(mean)}, from ${withSleep} of ${countText(shifts, 'night shift')}.`;
  return {
    title,
    figure: latest === null ? 'No sleep logged' : durationText(latest),
    basis: `${latest === null ? 'After your latest night shift.' : 'From the end of your latest night shift to sleep.'}${average}`,
    advice: 'Have your last coffee at least 6 hours before you sleep; earlier is better.',
  };
}

function nightEatingFinding({ nightEating }: Rhythm): Finding {
  const title = 'Night eating';
  const hours = `between ${RHYTHM.nightEatingFrom} and ${RHYTHM.nightEatingUntil}`;
  if (!nightEating)
    return { title, figure: 'No meals logged', basis: `Log meals to see the share eaten ${hours}.` };
  const { percent, nightKcal, kcal, high } = nightEating;
  return {
    title,
    figure: `${percent} %`,
    basis: `${nightKcal} of ${kcalText(kcal)} were eaten ${hours}.`,
    warning: high ? `More than ${RHYTHM.nightEatingPercent} % of your energy comes at night.` : undefined,
    advice:
      'Eat your main meal before a night shift, and keep to light food such as soup, fruit or yoghurt during it.',
  };
}

function longShiftsFinding({ longShifts: { count, shifts } }: Rhythm): Finding {
  const title = 'Long shifts';
  if (shifts === 0)
    return { title, figure: 'No shifts logged', basis: 'Log your shifts to see the long ones.' };
  return {
    title,
    figure: count === 0 ? 'None' : countText(count, 'shift'),
    basis: `Longer than ${RHYTHM.longShiftHours} hours without a gap, out of ${shifts}.`,
    advice:
      'Tiredness builds late in a long shift: if you are sleepy after one, rest before you travel home.',
  };
}

function shortRestFinding({ shortGaps: { rest, splitBreak }, longShifts }: Rhythm): Finding {
  const title = 'Short rest';
  if (!rest && longShifts.shifts === 0) {
    return { title, figure: 'No shifts logged', basis: 'Log your shifts to see the rest between them.' };
  }
  const limit = `under ${RHYTHM.shortRestHours} hours between duties`;
  const restText = rest ? `Your latest rest ${limit}: ${datedSpanText(rest)}.` : `No rest ${limit}.`;
  const breakText = splitBreak
    ? `\nLatest break in a split duty: ${durationText(spanMinutes(splitBreak))}, ${datedSpanText(splitBreak)}.`
    : '';
  return {
    title,
    figure: rest ? durationText(spanMinutes(rest)) : 'None',
    basis: restText + breakText,
    advice: 'When duties lie close together, put sleep first and prepare your meals ahead.',
  };
}

function activityFinding({ activity }: Rhythm): Finding {
  const title = 'Activity';
  const advice = 'Aim for 150 active minutes a week; a brisk walk in a break counts.';
  if (!activity)
    return {
      title,
      figure: 'No activity logged',
      basis: 'Log a walk or a sport to see your minutes.',
      advice,
    };
  const { workDays, daysOff } = activity;
  const line = ({ meanMinutes }: ActiveDays, when: string): string[] =>
    meanMinutes === null ? [] : [`${durationText(meanMinutes)} ${when}`];
  return {
    title,
    figure: [...line(workDays, 'on work days'), ...line(daysOff, 'on days off')].join('\n'),
    basis: `Per day, from ${countText(workDays.days, 'work day')} and ${countText(daysOff.days, 'day off', 'days off')} with entries.`,
    advice,
  };
}

export function rhythmFindings(rhythm: Rhythm): Finding[] {
  return [
    sleepFinding,
    afterNightsFinding,
    nightEatingFinding,
    longShiftsFinding,
    shortRestFinding,
    activityFinding,
  ].map((finding) => finding(rhythm));
}
