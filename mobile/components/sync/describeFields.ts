import { unitOf } from '@driver-health/core/foods/drinks';
import type { ProfileFields } from '@driver-health/core/records';
import { clockOf, dateOf, type Instant } from '@driver-health/core/time/instants';
import { countText, dateText, durationText, kcalText, kgText } from '@/utils/format';

const timeText = (time: Instant): string => `${dateText(dateOf(time))} ${clockOf(time)}`;
const onOrOff = (isOn: boolean): string => (isOn ? 'on' : 'off');
const nutrient = (name: string) => (grams: number | null) =>
  `${name} ${grams === null ? 'unknown' : `${grams} g`}`;

/** Words for a field's value. Null leaves the field out, as with ids. */
const WORDS: Record<string, (value: never, version: { foodId?: string | null }) => string | null> = {
  kg: kgText,
  kcal: kcalText,
  minutes: durationText,
  date: (date: string) => dateText(date),
  from: (date: string) => `from ${dateText(date)}`,
  until: (date: string) => `until ${dateText(date)}`,
  eatenAt: timeText,
  doneAt: timeText,
  start: (time: Instant) => `from ${timeText(time)}`,
  end: (time: Instant) => `until ${timeText(time)}`,
  grams: (grams: number | null, { foodId = null }) => (grams === null ? null : `${grams} ${unitOf(foodId)}`),
  cookedGrams: (grams: number | null) => (grams === null ? null : `${grams} g cooked`),
  servings: (count: number | null) => (count === null ? null : countText(count, 'serving')),
  kcalPer100g: (kcal: number | null) => (kcal === null ? null : `${kcal} kcal per 100 g`),
  proteinG: nutrient('protein'),
  fatG: nutrient('fat'),
  carbsG: nutrient('carbs'),
  portions: (portions: { name: string; grams: number }[] | null) =>
    portions?.map(({ name, grams }) => `${name} ${grams} g`).join(', ') ?? null,
  parts: (parts: { foodName: string; kcal: number }[]) =>
    parts.map(({ foodName, kcal }) => `${foodName} ${kcalText(kcal)}`).join(', '),
  days: (days: unknown[]) => `a cycle of ${countText(days.length, 'day')}`,
  counts: (counts: boolean) => (counts ? 'complete' : 'left out'),
  met: () => null,
  heightCm: (cm: number) => `height ${cm} cm`,
  birthDate: (date: string) => `born ${dateText(date, 'd MMM yyyy')}`,
  activityLevel: (level: string) => `${level} activity`,
  kcalTargetOverride: (kcal: number | null) =>
    kcal === null ? 'no own target' : `own target ${kcalText(kcal)}`,
  weightGoal: (goal: ProfileFields['weightGoal']) =>
    goal ? `goal ${kgText(goal.kg)} at ${goal.kgPerWeek} kg a week` : 'no weight goal',
  tipReminder: (clock: string | null) => `daily tip ${clock ?? 'off'}`,
  newsletterPush: (isOn: boolean) => `newsletter notifications ${onOrOff(isOn)}`,
  nightShiftAsOneDay: (isOn: boolean) => `night shift on one day ${onOrOff(isOn)}`,
};

/** What a version of a record or profile holds in some fields, such as "300 g, 156 kcal". Texts stand as they are. */
export function describeFields(version: object, fields: readonly string[]): string {
  // A meal carries its food's portions along, which say nothing beside the amount.
  const telling = fields.includes('kcal') ? fields.filter((field) => field !== 'portions') : fields;
  const words = telling.map((field) => {
    const value = (version as Record<string, unknown>)[field] ?? null;
    if (WORDS[field]) return WORDS[field](value as never, version);
    return typeof value === 'string' && !field.endsWith('Id') ? value : null;
  });
  return words.filter(Boolean).join(', ') || 'nothing entered';
}
