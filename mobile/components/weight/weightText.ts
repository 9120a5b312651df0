import { roundHalfUp } from '@driver-health/core/numbers';
import { bmiCategory } from '@driver-health/core/rules/body';
import { isSteady } from '@driver-health/core/rules/weightRate';
import type { Tone } from '@/constants/palette';
import { kgText, oneDecimal } from '@/utils/format';

/** `+0.4 kg`, `−0.4 kg`, `0.0 kg`. */
export function changeText(kg: number): string {
  const size = roundHalfUp(Math.abs(kg), 1);
  return size === 0 ? kgText(0) : `${kg < 0 ? '−' : '+'}${kgText(size)}`;
}

/** `welcome` is the sign of the change that the driver is after, or 0. */
export function changeTone(kg: number, welcome: number): Tone {
  if (isSteady(kg) || welcome === 0) return 'ink';
  return Math.sign(kg) === welcome ? 'accent' : 'caution';
}

/** `Down 0.45 kg a week`, `Holding steady`. */
export function rateText(kgPerWeek: number): string {
  return isSteady(kgPerWeek)
    ? 'Holding steady'
    : `${kgPerWeek < 0 ? 'Down' : 'Up'} ${Math.abs(kgPerWeek)} kg a week`;
}

/** For a goal that is not reached: the weight can be there before its trend is. */
export function toGoText(kg: number): string {
  return kg > 0 ? `${kgText(kg)} to go` : 'Nearly there';
}

export function bmiText(bmi: number): string {
  return `BMI ${oneDecimal(bmi)}, ${bmiCategory(bmi)}`;
}

/** A weight as the field shows it. A second decimal is kept, so that opening and saving changes nothing. */
export function kgFieldText(kg: number): string {
  return roundHalfUp(kg, 1) === kg ? oneDecimal(kg) : String(kg);
}
