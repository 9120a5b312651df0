import type { Weighing } from '../records';
import type { DatedWeight } from './readWeights';

export interface WeightChange extends DatedWeight {
  status: 'new' | 'same' | 'differs';
  logged?: Weighing;
}

/** A weight that went through pounds comes back this close. */
const SAME_WITHIN_KG = 0.051;

export function planWeights(weights: readonly DatedWeight[], stored: readonly Weighing[]): WeightChange[] {
  const loggedOn = new Map(stored.map((weighing) => [weighing.date, weighing]));
  return weights.map((weight) => {
    const logged = loggedOn.get(weight.date);
    if (!logged) return { ...weight, status: 'new' };
    return {
      ...weight,
      logged,
      status: Math.abs(logged.kg - weight.kg) < SAME_WITHIN_KG ? 'same' : 'differs',
    };
  });
}
