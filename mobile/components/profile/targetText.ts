import { weeklyKgOf, type TargetWorking } from '@driver-health/core/rules/target';
import { kcalText } from '@/utils/format';

const NOTICEABLE_KG = 0.05;

function effectText(kgPerWeek: number): string {
  if (Math.abs(kgPerWeek) < NOTICEABLE_KG) return 'keeps your weight as it is';
  return `${kgPerWeek < 0 ? 'takes off' : 'puts on'} about ${Math.abs(kgPerWeek)} kg a week`;
}

/** What eating to the target in force does to the weight. */
export function targetText({ upkeep, calculated, own, goalKcal, floored }: TargetWorking): string {
  const effect = effectText(weeklyKgOf(own || floored ? (own ?? calculated) - upkeep : goalKcal));
  if (own)
    return `Your own target of ${kcalText(own)} applies${goalKcal ? ', not the goal’s' : ''}. It ${effect}.`;
  if (floored)
    return `That pace would leave too little to eat, so your target stops at ${kcalText(calculated)}. It ${effect}.`;
  return `Your target of ${kcalText(calculated)} ${effect}.`;
}
