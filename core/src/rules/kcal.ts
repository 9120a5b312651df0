import { roundHalfUp } from '../numbers';

export function foodKcal(kcalPer100g: number, grams: number): number {
  return roundHalfUp((kcalPer100g * grams) / 100);
}

export function activityKcal(met: number, kg: number, minutes: number): number {
  return roundHalfUp((met * kg * minutes) / 60);
}
