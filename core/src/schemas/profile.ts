import { z } from 'zod';
import { EVERYDAY_LEVELS, GENDERS, OCCUPATION_GROUPS, ROLES } from '../choices';
import { LIMITS } from '../limits';
import type { Profile } from '../records';
import { clock, instant, numberWithin, oneOf, plainDate, wholeWithin } from './fields';

const heightCm = numberWithin(LIMITS.heightCm);
const gender = oneOf('Gender', GENDERS);
const occupationGroup = oneOf('The occupational group', OCCUPATION_GROUPS);
const activityLevel = oneOf('The activity level', EVERYDAY_LEVELS);
const kcalTargetOverride = wholeWithin(LIMITS.kcalTargetOverride).nullable();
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
  ...switches,
  dailyKcalTarget: z.number().nullable(),
  history: z.array(
    z.object({ from: plainDate, activityLevel: activityLevel.nullable(), kcalTargetOverride }),
  ),
  createdAt: instant,
});
