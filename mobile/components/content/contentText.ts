import { EXERCISE_GROUPS, isExerciseCategory } from '@driver-health/core/content/categories';
import { publishedEpoch } from '@driver-health/core/content/lists';
import type { Content } from '@driver-health/core/records';
import { dateOf, localInstant } from '@driver-health/core/time/instants';
import { dateText, durationText } from '@/utils/format';

/** `45 s`, `2 min`, `1 min 30 s`. */
export function secondsText(seconds: number): string {
  const [minutes, rest] = [Math.floor(seconds / 60), seconds % 60];
  return [minutes > 0 && durationText(minutes), rest > 0 && `${rest} s`].filter(Boolean).join(' ');
}

/** The server stamps it in its own zone, so it is shown in the reader's. */
export function publishedText(item: Content): string {
  return dateText(dateOf(localInstant(publishedEpoch(item))), 'd MMMM yyyy');
}

/** Joins the facts that an item has into one caption. */
export function captionOf(...facts: (string | false | null | undefined)[]): string | undefined {
  return facts.filter(Boolean).join(' · ') || undefined;
}

export function categoryText({ type, category }: Content): string {
  return type === 'exercise' && isExerciseCategory(category) ? EXERCISE_GROUPS[category] : category;
}
