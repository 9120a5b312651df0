import type { Gender } from '../choices';
import { isWithin, LIMITS, limitMessage } from '../limits';
import { roundHalfUp } from '../numbers';
import type { Weighing } from '../records';
import type { PlainDate } from '../time/dates';

export type BmiCategory = 'under' | 'normal' | 'over' | 'obese';

export const LOWEST_NORMAL_BMI = 18.5;

/** A weight as the screens show it. What is said about a weight starts from this. */
export function shownKg(kg: number): number {
  return roundHalfUp(kg, 1);
}

export function bodyMassIndex(kg: number, heightCm: number): number {
  return roundHalfUp(shownKg(kg) / (heightCm / 100) ** 2, 1);
}

/** Takes the rounded BMI, so that the category never contradicts the figure beside it. */
export function bmiCategory(bmi: number): BmiCategory {
  if (bmi < LOWEST_NORMAL_BMI) return 'under';
  if (bmi < 25) return 'normal';
  return bmi < 30 ? 'over' : 'obese';
}

/** Completed years. Someone born on 29 February gains a year on 1 March. */
export function ageOn(birthDate: PlainDate, date: PlainDate): number {
  const years = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return date.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

/** Checked only when the birth date is set, so that turning 76 locks nobody out. */
export function birthDateProblem(birthDate: PlainDate, today: PlainDate): string | null {
  return isWithin(ageOn(birthDate, today), LIMITS.age) ? null : limitMessage(LIMITS.age);
}

export const GENDER_KCAL: Record<Gender, number> = { male: 5, female: -161, diverse: -78 };

export interface Body {
  kg: number;
  heightCm: number;
  age: number;
  gender: Gender;
}

/** The Mifflin-St Jeor basal metabolic rate, unrounded. */
export function restingKcal({ kg, heightCm, age, gender }: Body): number {
  return 10 * kg + 6.25 * heightCm - 5 * age + GENDER_KCAL[gender];
}

/** The weight in force on a date; days before the first weighing use the first. Takes weighings oldest first. */
export function weighingOn<T extends Pick<Weighing, 'date'>>(
  weighings: readonly T[],
  date: PlainDate,
): T | undefined {
  return weighings.findLast((weighing) => weighing.date <= date) ?? weighings[0];
}
