import { z } from 'zod';
import { EVERYDAY_LEVELS, GENDERS, OCCUPATION_GROUPS, ROLES } from '../choices';
import { GOAL_PACES, LIMITS } from '../limits';
import type { Profile, PacedGoal } from '../records';
import { clock, instant, numberWithin, oneOf, plainDate, wholeWithin } from './fields';

const heightCm = numberWithin(LIMITS.heightCm);
const gender = oneOf('Gender', GENDERS);
const occupationGroup = oneOf('The occupational group', OCCUPATION_GROUPS);
const activityLevel = oneOf('The activity level', EVERYDAY_LEVELS);
const kcalTargetOverride = wholeWithin(LIMITS.kcalTargetOverride).nullable();
const weightGoal: z.ZodType<PacedGoal, PacedGoal> = z.object(
  {
    kg: numberWithin(LIMITS.kg),
    kgPerWeek: z.literal(GOAL_PACES, `The pace must be one of: ${GOAL_PACES.join(', ')} kg a week.`),
  },
  'weightGoal must be {kg, kgPerWeek} or null.',
);
const switches = {
  tipReminder: clock.nullable(),
  newsletterPush: z.boolean('newsletterPush must be true or false.'),
  nightShiftAsOneDay: z.boolean('nightShiftAsOneDay must be true or false.'),
};

/** The body of `PUT /profile`. The age needs today's date, so `birthDateProblem` checks it. */
export const profileChangeSchema = z
  .object({
    heightCm,
    birthDate: plainDate,
    gender,
    occupationGroup,
    activityLevel,
    kcalTargetOverride,
    weightGoal: weightGoal.nullable(),
    ...switches,
    changedOn: plainDate,
  })
  .partial();

export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const profileSchema: z.ZodType<Profile> = z.object({
  uid: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  heightCm: heightCm.nullable(),
  birthDate: plainDate.nullable(),
  gender: gender.nullable(),
  occupationGroup: occupationGroup.nullable(),
  activityLevel: activityLevel.nullable(),
  kcalTargetOverride,
  weightGoal: weightGoal.nullish(),
  ...switches,
  dailyKcalTarget: z.number().nullable(),
  history: z.array(
    z.object({
      from: plainDate,
      activityLevel: activityLevel.nullable(),
      kcalTargetOverride,
      weightGoal: weightGoal.optional(),
    }),
  ),
  createdAt: instant,
  edits: z.record(z.string(), z.array(z.number())).nullish(),
});
