import { roundHalfUp } from '@driver-health/core/numbers';
import { kgText, oneDecimal } from '@/utils/format';

/** `+0.4 kg`, `−0.4 kg`, `0.0 kg`. */
export function changeText(kg: number): string {
  const size = roundHalfUp(Math.abs(kg), 1);
  return size === 0 ? kgText(0) : `${kg < 0 ? '−' : '+'}${kgText(size)}`;
}

/** A weight as the field shows it. A second decimal is kept, so that opening and saving changes nothing. */
export function kgFieldText(kg: number): string {
  return roundHalfUp(kg, 1) === kg ? oneDecimal(kg) : String(kg);
}
