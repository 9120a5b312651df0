import { roundHalfUp } from '../numbers';
import type { Activity } from '../records';
import { favourites } from '../rules/favourites';
import { activityKcal } from '../rules/kcal';
import type { PlainDate } from '../time/dates';
import type { ActivityKind } from './catalog';

/** An activity that is on offer. Without a MET value, its kcal are the driver's own. */
export type WorkoutOffer = Pick<Activity, 'type' | 'met' | 'minutes'> & Partial<Pick<Activity, 'kcal'>>;

export interface UsualWorkout {
  offer: WorkoutOffer;
  times: number;
}

export const DEFAULT_MINUTES = 30;
const MOST_FAMILIAR = 6;

const timeOf = ({ doneAt }: Activity): Activity['doneAt'] => doneAt;

/** Each activity at the duration that it usually has, the likeliest first, with how often it was done. */
export function usualWorkouts(activities: readonly Activity[], today: PlainDate): UsualWorkout[] {
  return favourites(activities, today, { keyOf: ({ type }) => type, timeOf }).map(({ type }) => {
    const alike = activities.filter((activity) => activity.type === type);
    const { minutes, kcal } = favourites(alike, today, { keyOf: (done) => String(done.minutes), timeOf })[0]!;
    // One figure from a watch does not stop an activity from being worked out.
    const met = alike.find((done) => done.met !== null)?.met ?? null;
    return { offer: { type, met, minutes, kcal }, times: alike.length };
  });
}

/** The same for another duration. Kcal that were typed grow with it. */
export function lasting(offer: WorkoutOffer, minutes = offer.minutes): WorkoutOffer {
  return { ...offer, minutes, kcal: offer.kcal && roundHalfUp((offer.kcal * minutes) / offer.minutes) };
}

/** Undefined where it needs a weight and there is none. */
export function offerKcal({ met, minutes, kcal }: WorkoutOffer, kg: number | undefined): number | undefined {
  return met === null ? kcal : kg && activityKcal(met, kg, minutes);
}

/** What a search offers: the driver's own activities that fit it, then the rest of what it found. */
export function workoutOffers(
  usual: readonly WorkoutOffer[],
  { name, minutes, kinds }: { name: string; minutes?: number; kinds: readonly ActivityKind[] },
): { familiar: WorkoutOffer[]; others: WorkoutOffer[] } {
  const familiar = usual
    .flatMap((offer) => {
      const kind = kinds.find((found) => found.name === offer.type);
      const fits = kind || offer.type.toLowerCase().includes(name.toLowerCase());
      return fits ? lasting({ ...offer, met: offer.met ?? kind?.met ?? null }, minutes) : [];
    })
    .slice(0, MOST_FAMILIAR);
  const others = kinds
    .filter((kind) => !familiar.some(({ type }) => type === kind.name))
    .map((kind) => ({ type: kind.name, met: kind.met, minutes: minutes ?? DEFAULT_MINUTES }));
  return { familiar, others };
}
