import type { ActiveDays, Rhythm } from '@driver-health/core/rules/rhythm';
import { RHYTHM } from '@driver-health/core/rules/rhythmDays';
import { spanMinutes } from '@driver-health/core/shifts/blocks';
import { LONG_DUTY_HOURS, SHORT_REST_HOURS } from '@driver-health/core/shifts/strain';
import { datedSpanText } from '@/components/shifts/blockLooks';
import { countText, durationText, kcalText, oneDecimal } from '@/utils/format';
import type { Finding } from './FindingCard';

// These are health hints. None may read as a legal finding, or say whether someone is fit to drive.

/** A finding, or a few words on why there is none. */
type Outcome = Finding | string | null;

function sleepFinding({ sleep, napDays }: Rhythm): Outcome {
  if (!sleep) return napDays > 0 ? 'only naps logged' : 'no sleep logged';
  const naps = napDays > 0 ? ` Left out: ${countText(napDays, 'day')} with only naps.` : '';
  return {
    title: 'Average sleep',
    figure: `${oneDecimal(sleep.hours)} h`,
    basis: `Per 24 hours, from ${countText(sleep.days, 'day')}.${naps}`,
    ...(sleep.low && { warning: `Low sleep: under ${RHYTHM.lowSleepHours} hours on average.` }),
    ...(sleep.hours < RHYTHM.enoughSleepHours && {
      advice: 'Most adults need 7 to 8 hours, so make room for a longer sleep where you can.',
    }),
  };
}

function afterNightsFinding({ afterNights: { shifts, withSleep, latest, mean, awaited } }: Rhythm): Outcome {
  if (shifts === 0) return awaited ? 'the sleep after your night shift is still to come' : 'no night shifts';
  const average =
    mean === null
      ? ''
      : ` On average ${durationText(mean)}, from ${withSleep} of ${countText(shifts, 'shift')} past midnight.`;
  const night = awaited ? 'your night shift before last' : 'your latest night shift';
  return {
    title: 'Sleep after a night shift',
    figure: latest === null ? '–' : durationText(latest),
    basis:
      (latest === null ? `No sleep logged after ${night}.` : `From the end of ${night} to sleep.`) + average,
    ...((mean ?? 0) > RHYTHM.lateToBedHours * 60 && {
      advice: 'To get to sleep sooner, have your last coffee at least 6 hours before bed.',
    }),
  };
}

function nightEatingFinding({ nightEating }: Rhythm): Outcome {
  if (!nightEating) return 'no meals logged';
  const { percent, nightKcal, kcal, high } = nightEating;
  if (percent === 0) return 'no night eating';
  return {
    title: 'Night eating',
    figure: `${percent} %`,
    basis: `${nightKcal} of ${kcalText(kcal)}, between ${RHYTHM.nightEatingFrom} and ${RHYTHM.nightEatingUntil}.`,
    ...(high && {
      warning: `More than ${RHYTHM.nightEatingPercent} % of your energy comes at night.`,
      advice: 'Eat your main meal earlier, and keep to light food such as soup, fruit or yoghurt at night.',
    }),
  };
}

function longShiftsFinding({ longShifts: { count, duties } }: Rhythm): Outcome {
  if (count === 0) return `no long shift out of ${duties}`;
  return {
    title: 'Long shifts',
    figure: `${count} out of ${duties}`,
    basis: `Duties with over ${LONG_DUTY_HOURS} hours of work.`,
    advice: 'If you are sleepy after one, rest before you travel home.',
  };
}

function shortRestFinding({ shortGaps: { rest } }: Rhythm): Outcome {
  if (!rest) return 'no short rest';
  return {
    title: 'Short rest',
    figure: durationText(spanMinutes(rest)),
    basis: `Your latest rest under ${SHORT_REST_HOURS} hours: ${datedSpanText(rest)}.`,
    advice: 'When duties lie close together, put sleep first and prepare your meals ahead.',
  };
}

function splitBreakFinding({ shortGaps: { splitBreak } }: Rhythm): Outcome {
  if (!splitBreak) return null;
  return {
    title: 'Break in a split duty',
    figure: durationText(spanMinutes(splitBreak)),
    basis: `The latest: ${datedSpanText(splitBreak)}.`,
  };
}

function activityFinding({ activity }: Rhythm): Outcome {
  if (!activity) return 'no activity logged';
  const { workDays, daysOff, weeklyMinutes } = activity;
  const mean = ({ meanMinutes }: ActiveDays, when: string): string[] =>
    meanMinutes === null ? [] : [`${durationText(meanMinutes)} ${when}`];
  return {
    title: 'Activity per week',
    figure: `${weeklyMinutes} min`,
    basis: `At ${[...mean(workDays, 'on work days'), ...mean(daysOff, 'on days off')].join(' and ')}.`,
    ...(weeklyMinutes < RHYTHM.weeklyActiveMinutes && {
      advice: `Aim for ${RHYTHM.weeklyActiveMinutes} minutes a week; a brisk walk in a break counts.`,
    }),
  };
}

/** `nothing` is one sentence for all that has no figure to show, or empty. */
export function rhythmFindings(rhythm: Rhythm): { findings: Finding[]; nothing: string } {
  const ofWork =
    rhythm.longShifts.duties > 0
      ? [afterNightsFinding, longShiftsFinding, shortRestFinding, splitBreakFinding]
      : [(): Outcome => 'no shifts worked'];
  const outcomes = [sleepFinding, nightEatingFinding, ...ofWork, activityFinding].map((find) => find(rhythm));
  const reasons = outcomes.filter((outcome) => typeof outcome === 'string');
  return {
    findings: outcomes.filter((outcome) => outcome !== null && typeof outcome !== 'string'),
    nothing: reasons.length > 0 ? `Nothing to report: ${reasons.join(', ')}.` : '',
  };
}
