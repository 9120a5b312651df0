import { BLANK_PROFILE, withProfileChange } from '../src/rules/profile';
import { plusDays } from '../src/time/dates';

/** At 80 kg his target is 2600. */
export const MAN = {
  heightCm: 180,
  birthDate: '1987-01-01',
  gender: 'male',
  occupationGroup: 'bus',
  activityLevel: 'medium',
};

/** So many days after he registered. */
export const day = (days) => plusDays('2027-01-20', days);

export const driver = (fields) => withProfileChange(BLANK_PROFILE, { ...MAN, ...fields }, day(0));

export const withGoal = (kg, kgPerWeek, fields) => driver({ weightGoal: { kg, kgPerWeek }, ...fields });

export const weighed = (kgs, everyDays = 1, firstDay = 0) =>
  kgs.map((kg, index) => ({ date: day(firstDay + index * everyDays), kg }));
